import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { getBenchCellRect, getBenchPage } from '@/domain/board/benchLayout';
import { getBoardLayout } from '@/domain/board/boardLayout';
import { type DropTarget, getDropTargets } from '@/domain/board/drop';
import type { Size } from '@/domain/board/geometry';
import type { PlayerState } from '@/domain/match/replayState';
import { countGoals } from '@/domain/stats/statLine';
import { useBenchOrder } from '@/hooks/useBenchOrder';
import { type MatchProps, useMatch, useReplay } from '@/hooks/useMatch';
import { useStableCallback } from '@/hooks/useStableCallback';

import { CourtFloor } from '../court/CourtFloor';
import { EmptySlot } from '../court/EmptySlot';
import { RecentEvents } from '../timeline/RecentEvents';
import { ToastOutlet } from '../ui/ToastOutlet';
import { Bench, BenchPager } from './Bench';
import { ClockControls } from './ClockControls';
import { ClockNotice } from './ClockNotice';
import { Countdown } from './Countdown';
import { CourtButtons } from './CourtButtons';
import { DropIndicators } from './DropIndicators';
import { EventSheet } from './EventSheet';
import { LineupCard } from './LineupCard';
import { EmptySlotSheet } from './LineupSheets';
import { Scoreboard } from './Scoreboard';
import { useDragController } from './useDragController';

/** Court and bench cards are siblings, so that no parent clips a card that is dragged across. */
export function Board({ matchId, size }: MatchProps & { size: Size }) {
  const { openOverlay } = useActions();
  const match = useMatch(matchId);
  const replay = useReplay(match);
  const { order, setIsTouched } = useBenchOrder(replay);
  const [requestedPageIndex, setPageIndex] = useState(0);

  // The extra cell keeps part of the bench free as its drop zone.
  const cellCount = order.length + 1;
  const { format, formationId } = match;
  const boardLayout = useMemo(
    () => getBoardLayout(size, { format, formationId }, cellCount),
    [size, format, formationId, cellCount],
  );
  const { court, bench } = boardLayout;
  const page = getBenchPage(bench, order, requestedPageIndex);
  const targets = getDropTargets(boardLayout, match.slots, replay.lineup, page.order);
  const { controller, sharedTargets, isBeingDropped } = useDragController({
    matchId,
    targets,
    court,
    onTouchChange: setIsTouched,
  });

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
          cardWidth={rect.width}
          testID={`slot-countdown-${slotId}`}
          selectRemainingSec={({ slotPenaltiesSec }) => slotPenaltiesSec[slotId]}
        />
      </EmptySlot>
    );
  }

  function renderCard(player: PlayerState) {
    const { playerId, slotId, counts } = player;
    const target = targets.find((candidate) => candidate.playerId === playerId);
    if (!target) return null;
    const fieldPosition = slotId ? 'field' : 'bench';
    const yellowCard = counts.yellow > 0 ? 'yellow' : null;
    return (
      <LineupCard
        key={playerId}
        matchId={matchId}
        playerId={playerId}
        shirtNumber={player.shirtNumber}
        name={player.name}
        position={slotId === 'goalkeeper' ? slotId : fieldPosition}
        goalCount={countGoals(player)}
        penaltyCard={player.isSentOff ? 'red' : yellowCard}
        controller={controller}
        onPress={openEventSheet}
        {...target.rect}
      />
    );
  }

  return (
    <>
      <Scoreboard matchId={matchId} rect={boardLayout.scoreboard} />
      <CourtFloor rect={court.rect} goalDepth={boardLayout.goalDepth} />
      <View testID="court" style={[styles.positioned, court.rect]} />
      <ClockNotice matchId={matchId} rect={boardLayout.notice} courtRect={court.rect} />
      <CourtButtons matchId={matchId} rect={boardLayout.courtButtons} />
      <ToastOutlet style={[styles.positioned, boardLayout.notice, styles.toast]} />
      <Bench matchId={matchId} rect={bench.rect} isEmpty={order.length === 0} />
      <DropIndicators drag={controller.drag} targets={sharedTargets} benchRect={bench.rect} />
      {page.pageCount > 1 && (
        <BenchPager
          {...page}
          rect={getBenchCellRect(bench, bench.capacity - 1)}
          onPress={() => setPageIndex(page.pageIndex + 1)}
        />
      )}
      {targets.map(renderEmptySlot)}
      {replay.players.map(renderCard)}
      <ClockControls matchId={matchId} rect={boardLayout.controls} />
      {boardLayout.recentEvents && (
        <RecentEvents match={match} replay={replay} rect={boardLayout.recentEvents} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  toast: { height: 'auto' },
});
