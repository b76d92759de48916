import { useState } from 'react';

import { useLocale } from '@/context/LocaleProvider';
import { getSlotIds, type SlotId } from '@/domain/formations/formation';
import { getEntryConflict, type PlayerState } from '@/domain/match/replayState';
import { formatDuration } from '@/domain/time';
import { getRosterNames } from '@/domain/match/rosterNames';
import { type MatchProps, useMatchValue } from '@/hooks/useMatch';
import { useGetOwedOrder } from '@/hooks/useRotation';
import { joinParts } from '@/locales/formatters';
import { getSlotLabel } from '@/locales/matchLabels';

import { type PlayerOption, PlayerPicker } from '../match/PlayerPicker';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { useLiveCommands } from './useLiveCommands';
import { useReplaySelection } from './useReplaySelection';

/** The order and the court times are those at opening, so that no option moves under a finger. */
function useLineupOptions(matchId: string) {
  const { t } = useLocale();
  const { runLiveCommand } = useLiveCommands(matchId);
  const format = useMatchValue(matchId, (match) => match.format);
  const shortNames = useMatchValue(matchId, getRosterNames);
  const [initialPlayers] = useState(useGetOwedOrder(matchId));
  // Follows the clock, so that a player becomes selectable when their suspension ends.
  const suspendedIds = useReplaySelection(matchId, (replay) =>
    replay.players.flatMap((player) => (player.suspensionRemainingSec > 0 ? player.playerId : [])),
  );
  const players = initialPlayers.map((player) =>
    suspendedIds.includes(player.playerId) ? player : { ...player, suspensionRemainingSec: 0 },
  );
  const movePlayer = (playerId: string, slotId: SlotId | null) =>
    runLiveCommand({ type: 'movePlayer', playerId, slotId });

  function createOption(player: PlayerState, onSelect: () => void): PlayerOption {
    const caption = joinParts(
      formatDuration(player.courtSec),
      player.slotId === 'goalkeeper' && t('match.goalkeeperShort'),
      player.isSentOff ? t('live.red') : player.suspensionRemainingSec > 0 && t('board.suspended'),
    );
    return {
      shirtNumber: player.shirtNumber,
      name: shortNames.get(player.playerId)!,
      caption,
      onSelect,
    };
  }

  /** The bench players, each to be moved into slotId. */
  const getBenchOptions = (slotId: SlotId) =>
    players
      .filter((player) => !player.slotId)
      .map((player) => ({
        ...createOption(player, () => movePlayer(player.playerId, slotId)),
        isDisabled: getEntryConflict(player) !== null,
      }));

  /** The court players, each to be moved into slotId. */
  const getCourtOptions = (slotId: SlotId) =>
    players
      .filter((player) => player.slotId)
      .map((player) => createOption(player, () => movePlayer(player.playerId, slotId)));

  /** The slots that playerId can move into: the empty ones, then the least owed player's first. */
  const getSlotOptions = (playerId: string): PlayerOption[] => [
    ...getSlotIds(format)
      .filter((slotId) => !players.some((player) => player.slotId === slotId))
      .map((slotId) => ({
        name: t('match.emptySlot'),
        caption: getSlotLabel(t, slotId),
        onSelect: () => movePlayer(playerId, slotId),
      })),
    ...players
      .filter((occupant) => occupant.slotId && occupant.playerId !== playerId)
      .reverse()
      .map((occupant) => createOption(occupant, () => movePlayer(playerId, occupant.slotId))),
  ];

  return { players, movePlayer, getBenchOptions, getCourtOptions, getSlotOptions };
}

/** Offers by taps every lineup change that dragging the player's card can make. */
export function SubstituteSheet({ matchId, playerId }: MatchProps & { playerId: string }) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  const { players, movePlayer, getBenchOptions, getSlotOptions } = useLineupOptions(matchId);
  const player = players.find((candidate) => candidate.playerId === playerId);
  if (!player) return null;
  const caption = `${t('playerCard.courtTime')} ${formatDuration(player.courtSec)}`;
  return (
    <Sheet title={player.name} caption={caption} leading={<Badge value={player.shirtNumber} />}>
      {player.slotId && (
        <>
          <PlayerPicker
            hasShortNames
            title={t('live.replaceWith')}
            options={getBenchOptions(player.slotId)}
          />
          <Button
            testID="move-to-bench"
            label={t('live.moveToBench')}
            onPress={() => closeAndRun(() => movePlayer(playerId, null))}
          />
        </>
      )}
      <PlayerPicker
        hasShortNames
        title={t(player.slotId ? 'live.swapWith' : 'live.comesOnFor')}
        options={getSlotOptions(playerId)}
      />
    </Sheet>
  );
}

export function EmptySlotSheet({ matchId, slotId }: MatchProps & { slotId: SlotId }) {
  const { t } = useLocale();
  const { getBenchOptions, getCourtOptions } = useLineupOptions(matchId);
  return (
    <Sheet title={getSlotLabel(t, slotId)}>
      <PlayerPicker hasShortNames title={t('live.replaceWith')} options={getBenchOptions(slotId)} />
      <PlayerPicker hasShortNames title={t('live.onCourt')} options={getCourtOptions(slotId)} />
    </Sheet>
  );
}
