import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { findRosterEntry } from '@/domain/match/match';
import { getUnselectedPlayers } from '@/domain/match/proposals';
import { findPlayerState } from '@/domain/match/replay';
import { findShirtNumberConflict, type MatchPlayer, toMatchPlayer } from '@/domain/match/setup';
import { sortByShirtNumber } from '@/domain/squad/player';
import { type MatchProps, useMatch, useReplay } from '@/hooks/useMatch';
import { useSquad } from '@/hooks/useTeam';

import { PlayerPicker } from '../match/PlayerPicker';
import { ShirtNumberSheet } from '../match/ShirtNumberSheet';
import { PlayerSheet } from '../squad/PlayerSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PlusIcon } from '../ui/icons';
import { Sheet } from '../ui/Sheet';
import { useLiveCommands } from './useLiveCommands';

/** Lists the roster's absent players, and then the squad players who are not in the roster. */
export function ArrivalSheet({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const match = useMatch(matchId);
  const replay = useReplay(match);
  const squad = useSquad(match.teamId);
  const absentPlayers = sortByShirtNumber(
    match.roster.filter(({ playerId }) => !findPlayerState(replay, playerId)?.isAvailable),
  );
  const otherPlayers = getUnselectedPlayers(squad, replay).filter(
    ({ playerId }) => !findRosterEntry(match, playerId),
  );

  function addArrival(player: MatchPlayer): void {
    const logArrival = (shirtNumber: number) =>
      runLiveCommand({ type: 'logArrival', player: { ...player, shirtNumber } });
    if (findShirtNumberConflict(replay.players, player))
      openOverlay(
        <ShirtNumberSheet player={player} players={replay.players} onSave={logArrival} />,
      );
    else logArrival(player.shirtNumber);
  }

  const createOption = (player: MatchPlayer) => ({ ...player, onSelect: () => addArrival(player) });

  return (
    <Sheet title={t('live.lateArrival')}>
      {absentPlayers.length + otherPlayers.length === 0 && (
        <AppText color="textSecondary">{t('live.nobodyAbsent')}</AppText>
      )}
      <PlayerPicker
        options={absentPlayers.map((player) => ({
          ...createOption(player),
          caption: t(
            findPlayerState(replay, player.playerId)
              ? 'events.playerDeparture'
              : 'match.markAbsent',
          ),
        }))}
      />
      <PlayerPicker
        title={absentPlayers.length > 0 ? t('board.otherPlayers') : undefined}
        options={otherPlayers.map(createOption)}
      />
      <Button
        testID="add-match-player"
        icon={PlusIcon}
        label={t('squad.addPlayer')}
        onPress={() =>
          openOverlay(
            <PlayerSheet
              teamId={match.teamId}
              isSingleEntry
              onAdded={(player) => addArrival(toMatchPlayer(player))}
            />,
          )
        }
      />
    </Sheet>
  );
}
