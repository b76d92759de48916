import { useLocale } from '@/context/LocaleProvider';
import { getSlotIds, type SlotId } from '@/domain/formations/formation';
import { getBenchPlayers } from '@/domain/rotation/fairTime';
import { findPlayerState } from '@/domain/match/replay';
import { getEntryConflict, type PlayerState } from '@/domain/match/replayState';
import { formatDuration } from '@/domain/time';
import { type MatchProps, useMatchValue, useReplayValue } from '@/hooks/useMatch';
import { joinParts } from '@/locales/formatters';

import { getSlotLabel } from '@/locales/matchLabels';
import { type PlayerOption, PlayerPicker } from '../match/PlayerPicker';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ArrowDownToLineIcon } from '../ui/icons';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { useLiveCommands } from './useLiveCommands';

function useLineupOptions(matchId: string) {
  const { t } = useLocale();
  const { runLiveCommand } = useLiveCommands(matchId);
  const format = useMatchValue(matchId, (match) => match.format);
  // Follows the clock, so that a player becomes selectable when their suspension ends.
  const replay = useReplayValue(matchId, (currentReplay) => currentReplay);
  const movePlayer = (playerId: string, slotId: SlotId | null) =>
    runLiveCommand({ type: 'movePlayer', playerId, slotId });

  function createOption(player: PlayerState, onSelect: () => void): PlayerOption {
    const caption = joinParts(
      formatDuration(player.courtSec),
      player.slotId === 'goalkeeper' && t('match.goalkeeperShort'),
      player.isSentOff ? t('live.red') : player.suspensionRemainingSec > 0 && t('events.twoMin'),
    );
    return { ...player, caption, onSelect };
  }

  /** The bench players, each to be moved into slotId. */
  const getBenchOptions = (slotId: SlotId) =>
    getBenchPlayers(replay.players).map((player) => ({
      ...createOption(player, () => movePlayer(player.playerId, slotId)),
      isDisabled: getEntryConflict(player) !== null,
    }));

  /** The court players, each to be moved into slotId. */
  const getCourtOptions = (slotId: SlotId) =>
    replay.players
      .filter((player) => player.slotId)
      .map((player) => createOption(player, () => movePlayer(player.playerId, slotId)));

  /** The slots that playerId can move into. */
  const getSlotOptions = (playerId: string) =>
    getSlotIds(format)
      .filter((slotId) => replay.lineup[slotId] !== playerId)
      .map((slotId): PlayerOption => {
        const occupant = findPlayerState(replay, replay.lineup[slotId]);
        const onSelect = () => movePlayer(playerId, slotId);
        return occupant
          ? createOption(occupant, onSelect)
          : { name: t('match.emptySlot'), caption: getSlotLabel(t, slotId), onSelect };
      });

  return { replay, movePlayer, getBenchOptions, getCourtOptions, getSlotOptions };
}

/** Offers by taps every lineup change that dragging the player's card can make. */
export function SubstituteSheet({ matchId, playerId }: MatchProps & { playerId: string }) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  const { replay, movePlayer, getBenchOptions, getSlotOptions } = useLineupOptions(matchId);
  const player = findPlayerState(replay, playerId);
  if (!player) return null;
  const caption = `${t('playerCard.courtTime')} ${formatDuration(player.courtSec)}`;
  return (
    <Sheet title={player.name} caption={caption} leading={<Badge value={player.shirtNumber} />}>
      {player.slotId && (
        <>
          <PlayerPicker title={t('live.replaceWith')} options={getBenchOptions(player.slotId)} />
          <Button
            testID="move-to-bench"
            icon={ArrowDownToLineIcon}
            label={t('live.moveToBench')}
            onPress={() => closeAndRun(() => movePlayer(playerId, null))}
          />
        </>
      )}
      <PlayerPicker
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
      <PlayerPicker title={t('live.replaceWith')} options={getBenchOptions(slotId)} />
      <PlayerPicker title={t('live.onCourt')} options={getCourtOptions(slotId)} />
    </Sheet>
  );
}
