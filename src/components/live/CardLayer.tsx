import { useActions } from '@/context/appContext';
import type { BoardLayout } from '@/domain/board/boardLayout';
import { getCardFontSizes } from '@/domain/board/cardText';
import type { DropTarget } from '@/domain/board/drop';
import type { RosterEntry } from '@/domain/match/match';
import { getRosterNames } from '@/domain/match/rosterNames';
import { type MatchProps, useMatchValue } from '@/hooks/useMatch';
import { useStableCallback } from '@/hooks/useStableCallback';

import { EmptySlot } from '../court/EmptySlot';
import { Countdown } from './Countdown';
import { DropIndicators } from './DropIndicators';
import { EventSheet } from './EventSheet';
import { LineupCard } from './LineupCard';
import { EmptySlotSheet } from './LineupSheets';
import { useDragController } from './useDragController';

interface CardLayerProps extends MatchProps {
  boardLayout: BoardLayout;
  targets: DropTarget[];
  onTouchChange(isAnyCardTouched: boolean): void;
}

function getPosition({ slotId }: DropTarget) {
  if (!slotId) return 'bench';
  return slotId === 'goalkeeper' ? slotId : 'onCourt';
}

/** Court and bench cards are siblings, so that no parent clips a card that is dragged across. */
export function CardLayer({ matchId, boardLayout, targets, onTouchChange }: CardLayerProps) {
  const { openOverlay, preloadOverlay } = useActions();
  const roster = useMatchValue(matchId, (match) => match.roster);
  const shortNames = useMatchValue(matchId, getRosterNames);
  const { controller, sharedTargets, isBeingDropped } = useDragController({
    matchId,
    targets,
    court: boardLayout.court,
    onTouchChange,
  });

  const preloadEventSheet = useStableCallback((playerId: string) =>
    preloadOverlay(<EventSheet matchId={matchId} playerId={playerId} />),
  );
  const openEventSheet = useStableCallback((playerId: string) => {
    if (!isBeingDropped(playerId))
      openOverlay(<EventSheet matchId={matchId} playerId={playerId} />);
  });

  function renderEmptySlot({ slotId, playerId, rect }: DropTarget) {
    if (!slotId || playerId) return null;
    return (
      <EmptySlot
        key={slotId}
        testID={`empty-slot-${slotId}`}
        slotId={slotId}
        rect={rect}
        onPress={() => openOverlay(<EmptySlotSheet matchId={matchId} slotId={slotId} />)}
      >
        <Countdown
          matchId={matchId}
          fontSize={getCardFontSizes(rect.width, rect.height).detail}
          testID={`slot-countdown-${slotId}`}
          selectRemainingSec={({ slotPenaltiesSec }) => slotPenaltiesSec[slotId]}
        />
      </EmptySlot>
    );
  }

  function renderCard({ playerId, shirtNumber, name }: RosterEntry) {
    const target = targets.find((candidate) => candidate.playerId === playerId);
    return (
      target && (
        <LineupCard
          key={playerId}
          matchId={matchId}
          playerId={playerId}
          shirtNumber={shirtNumber}
          name={name}
          shortName={shortNames.get(playerId)!}
          position={getPosition(target)}
          onTouchStart={preloadEventSheet}
          controller={controller}
          onPress={openEventSheet}
          {...target.rect}
        />
      )
    );
  }

  return (
    <>
      <DropIndicators
        drag={controller.drag}
        targets={sharedTargets}
        zoneRect={boardLayout.dropZone}
        benchRect={boardLayout.bench.rect}
      />
      {targets.map(renderEmptySlot)}
      {roster.map(renderCard)}
    </>
  );
}
