import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { STATS_PERIODS } from '@/domain/teams/team';
import { useStatsPeriod } from '@/hooks/useStatsPeriod';
import { useTeam } from '@/hooks/useTeam';
import { fontScaleLimits, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { layout } from '../ui/layout';

/** teamId defaults to the current team's. */
export function PeriodSelector({ teamId }: { teamId?: string }) {
  const { updateTeam } = useActions();
  const { id } = useTeam(teamId);
  const { period, labels } = useStatsPeriod(teamId);
  return (
    <View role="radiogroup" style={styles.periods}>
      {STATS_PERIODS.map((statsPeriod) => (
        <Choice
          key={statsPeriod}
          testID={`period-${statsPeriod}`}
          role="radio"
          label={labels[statsPeriod]}
          isChecked={statsPeriod === period}
          onPress={() => updateTeam(id, { statsPeriod })}
          style={[layout.centered, styles.period]}
        >
          <AppText
            variant="label"
            color={statsPeriod === period ? 'accent' : 'textPrimary'}
            maxFontSizeMultiplier={fontScaleLimits.fixed}
            style={layout.centeredText}
          >
            {labels[statsPeriod]}
          </AppText>
        </Choice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row' },
  period: { flex: 1, paddingHorizontal: spacing.tiny },
});
