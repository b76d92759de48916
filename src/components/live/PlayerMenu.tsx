import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { findPlayerState } from '@/domain/match/replay';
import { canMarkAbsent } from '@/domain/match/rosterCommands';
import { formatPlayer } from '@/domain/squad/player';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type MatchProps, useMatch, useReplay } from '@/hooks/useMatch';

import { useMarkAbsent } from '../match/MarkAbsentSheet';
import { ShirtNumberSheet } from '../match/ShirtNumberSheet';
import { ShirtIcon, UserMinusIcon, UserXIcon } from '../ui/icons';
import { MenuSheet } from '../ui/MenuSheet';
import { useLiveCommands } from './useLiveCommands';

export function PlayerMenu({ matchId, playerId }: MatchProps & { playerId: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { openOverlay } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const markAbsent = useMarkAbsent(matchId);
  const match = useMatch(matchId);
  const replay = useReplay(match);
  const player = findPlayerState(replay, playerId);
  if (!player) return null;

  const openShirtNumberSheet = () =>
    openOverlay(
      <ShirtNumberSheet
        player={player}
        players={replay.players}
        onSave={(shirtNumber) => runLiveCommand({ type: 'setShirtNumber', playerId, shirtNumber })}
      />,
    );

  return (
    <MenuSheet
      title={formatPlayer(player)}
      items={[
        {
          testID: 'change-number',
          icon: ShirtIcon,
          title: t('match.changeNumber'),
          onPress: openShirtNumberSheet,
        },
        canMarkAbsent(match, playerId) && {
          testID: 'mark-absent',
          icon: UserXIcon,
          title: t('match.markAbsent'),
          onPress: () => markAbsent(playerId),
        },
        !canMarkAbsent(match, playerId) &&
          !player.isLateArrival &&
          !Object.values(player.counts).some(Boolean) && {
            testID: 'review-absence',
            icon: UserXIcon,
            color: 'textSecondary',
            title: t('match.markAbsent'),
            caption: t('refusals.playerHasEvents', { player: player.name }),
            onPress: () => navigation.navigate('Timeline', { matchId }),
          },
        match.state !== 'setup' && {
          testID: 'event-playerDeparture',
          icon: UserMinusIcon,
          title: t('live.leavesMatch'),
          onPress: () => runLiveCommand({ type: 'logDeparture', playerId }),
        },
      ]}
    />
  );
}
