import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getParticipationConflict } from '@/domain/match/replayState';
import { getRosterNames } from '@/domain/match/rosterNames';
import type { Side } from '@/domain/match/shootout';
import { formatPlayer } from '@/domain/squad/player';
import { type MatchProps, useMatchValue, useReplayValue } from '@/hooks/useMatch';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { Grid } from '../ui/Grid';
import { VolleyballIcon, XIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';

interface ThrowerGridProps extends MatchProps {
  selectedId: string | null;
  onChange(playerId: string | null): void;
}

export function ThrowerGrid({ matchId, selectedId, onChange }: ThrowerGridProps) {
  const roster = useMatchValue(matchId, (match) => match.roster);
  const names = useMatchValue(matchId, getRosterNames);
  // A string, so that a throw does not re-render the grid. An id holds no space.
  const eligibleIds = useReplayValue(matchId, (replay) =>
    replay.players
      .flatMap((player) => (getParticipationConflict(player) ? [] : player.playerId))
      .join(' '),
  );
  const players = eligibleIds
    .split(' ')
    .flatMap((id) => roster.filter(({ playerId }) => playerId === id));
  return (
    <Grid columnCount={3}>
      {players.map(({ playerId, shirtNumber }) => {
        const isChecked = playerId === selectedId;
        const label = formatPlayer({ shirtNumber, name: names.get(playerId)! });
        return (
          <Choice
            key={playerId}
            testID={`thrower-${shirtNumber}`}
            role="radio"
            label={label}
            isChecked={isChecked}
            onPress={() => onChange(isChecked ? null : playerId)}
            style={layout.centered}
          >
            <AppText
              variant={label.length > 10 ? 'smallLabel' : 'label'}
              color={isChecked ? 'accent' : 'textPrimary'}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </Choice>
        );
      })}
    </Grid>
  );
}

interface ThrowButtonsProps {
  side: Side;
  testIdPrefix: string;
  onPress(isGoal: boolean): void;
}

export function ThrowButtons({ side, testIdPrefix, onPress }: ThrowButtonsProps) {
  const { t } = useLocale();

  function renderButton(isGoal: boolean) {
    const label = t(isGoal ? 'events.goal' : 'shootout.miss');
    const goalColor = side === 'own' ? 'accent' : 'opponent';
    const color = isGoal ? goalColor : 'textPrimary';
    const Icon = isGoal ? VolleyballIcon : XIcon;
    return (
      <Tappable
        testID={`${testIdPrefix}-${isGoal ? 'goal' : 'miss'}`}
        ignoresDoubleTap
        label={label}
        onPress={() => onPress(isGoal)}
        style={[layout.box, layout.centered, styles.button, isGoal && styles[side]]}
      >
        <Icon size={sizes.icon} color={colors[color]} />
        <AppText variant="metric" color={color} style={layout.shrink}>
          {label}
        </AppText>
      </Tappable>
    );
  }

  return (
    <View style={layout.columns}>
      {renderButton(false)}
      {renderButton(true)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', gap: spacing.small, minHeight: 68 },
  own: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  opponent: { borderColor: colors.opponent },
});
