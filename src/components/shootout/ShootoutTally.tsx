import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Match } from '@/domain/match/match';
import { hasExtraTime } from '@/domain/match/periods';
import { formatScore } from '@/domain/match/replay';
import { getNextSide, getShootoutScore, type Shootout, type Side } from '@/domain/match/shootout';
import { createRange } from '@/domain/math';
import { useReplay } from '@/hooks/useMatch';
import { useTeam } from '@/hooks/useTeam';
import { joinParts } from '@/locales/formatters';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { CheckIcon, XIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';

const THROWS_PER_ROW = 5;

interface ShootoutTallyProps {
  match: Match;
  shootout: Shootout;
  onSelectThrow(throwIndex: number, title: string): void;
}

export function ShootoutTally({ match, shootout, onSelectThrow }: ShootoutTallyProps) {
  const { t } = useLocale();
  const team = useTeam(match.teamId);
  const score = formatScore(useReplay(match));
  const tally = getShootoutScore(shootout);

  function renderSide(side: Side, name: string) {
    const throws = shootout.throws.flatMap((attempt, throwIndex) =>
      attempt.side === side ? { ...attempt, throwIndex } : [],
    );
    const isNext = match.state !== 'finished' && getNextSide(shootout) === side;
    const rowCount = Math.max(1, Math.ceil((throws.length + Number(isNext)) / THROWS_PER_ROW));
    return (
      <View style={[layout.box, layout.attached, styles.side]}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <View style={styles.throws}>
          {throws.map(({ isGoal, throwIndex }, index) => {
            const title = t(`shootout.${side}Throw`, { number: index + 1 });
            const Icon = isGoal ? CheckIcon : XIcon;
            return (
              <Tappable
                key={throwIndex}
                testID={`throw-${side}-${index + 1}`}
                label={joinParts(title, t(isGoal ? 'events.goal' : 'shootout.miss'))}
                onPress={() => onSelectThrow(throwIndex, title)}
              >
                <View style={[layout.centered, styles.cell, isGoal && styles[side]]}>
                  <Icon size={sizes.icon} color={isGoal ? colors.background : colors.textPrimary} />
                </View>
              </Tappable>
            );
          })}
          {createRange(rowCount * THROWS_PER_ROW - throws.length).map((number) => (
            <View key={-number} style={[styles.cell, isNext && number === 1 && styles.nextCell]} />
          ))}
        </View>
      </View>
    );
  }

  return (
    <View>
      <View style={[layout.box, layout.centered, styles.score]}>
        <AppText variant="caption">
          {t(hasExtraTime(match) ? 'shootout.afterExtraTime' : 'shootout.afterFullTime', { score })}
        </AppText>
        <AppText testID="shootout-score" variant="display">
          <AppText variant="display" color="accent">
            {tally.ownScore}
          </AppText>
          –
          <AppText variant="display" color="opponent">
            {tally.oppScore}
          </AppText>
        </AppText>
      </View>
      {renderSide('own', team.name || t('live.us'))}
      {renderSide('opponent', match.opponent || t('live.them'))}
    </View>
  );
}

const CELL_SIZE = sizes.touchTarget - 2 * spacing.tiny;

const styles = StyleSheet.create({
  score: { paddingTop: spacing.small, paddingBottom: spacing.tiny },
  // A name that does not fit beside the throws takes its own line.
  side: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.tiny,
  },
  name: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: spacing.small,
    paddingVertical: spacing.tiny,
  },
  throws: { width: THROWS_PER_ROW * sizes.touchTarget, flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    margin: spacing.tiny,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  nextCell: { borderColor: colors.textPrimary },
  own: { backgroundColor: colors.accent, borderColor: colors.accent },
  opponent: { backgroundColor: colors.opponent, borderColor: colors.opponent },
});
