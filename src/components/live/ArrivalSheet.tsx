import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getUnselectedPlayers } from '@/domain/match/proposals';
import { findShirtNumberConflict, type MatchPlayer, toMatchPlayer } from '@/domain/match/setup';
import { type MatchProps, useMatch, useReplay } from '@/hooks/useMatch';

import { PlayerPicker } from '../match/PlayerPicker';
import { ShirtNumberSheet } from '../match/ShirtNumberSheet';
import { PlayerSheet } from '../squad/PlayerSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PlusIcon } from '../ui/icons';
import { Sheet } from '../ui/Sheet';
import { useLiveCommands } from './useLiveCommands';

/** Lists the players who left the match and the squad players who are not in it. */
export function ArrivalSheet({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const replay = useReplay(useMatch(matchId));
  const squad = useData((state) => state.players);
  const absentPlayers: MatchPlayer[] = [
    ...replay.players.filter((player) => !player.isAvailable),
    ...getUnselectedPlayers(squad, replay),
  ];

  function addArrival(player: MatchPlayer): void {
    const logArrival = (shirtNumber: number) =>
      runLiveCommand({ type: 'logArrival', player: { ...player, shirtNumber } });
    if (findShirtNumberConflict(replay.players, player))
      openOverlay(
        <ShirtNumberSheet player={player} players={replay.players} onSave={logArrival} />,
      );
    else logArrival(player.shirtNumber);
  }

  return (
    <Sheet title={t('live.lateArrival')}>
      {absentPlayers.length === 0 && (
        <AppText color="textSecondary">{t('live.nobodyAbsent')}</AppText>
      )}
      <PlayerPicker
        options={absentPlayers.map((player) => ({ ...player, onSelect: () => addArrival(player) }))}
      />
      <Button
        testID="add-match-player"
        icon={PlusIcon}
        label={t('squad.addPlayer')}
        onPress={() =>
          openOverlay(
            <PlayerSheet isSingleEntry onAdded={(player) => addArrival(toMatchPlayer(player))} />,
          )
        }
      />
    </Sheet>
  );
}
