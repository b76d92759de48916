import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getRatio } from '@/domain/stats/statLine';
import { fontScaleLimits, spacing } from '@/theme';

import { Bar } from '../charts/Bar';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

interface MetricProps {
  label: string;
  value: string | number;
  testID?: string;
  isTile?: boolean;
}

export function Metric({ label, value, testID, isTile }: MetricProps) {
  return (
    <View accessible style={[styles.metric, isTile && [layout.box, styles.tile]]}>
      <AppText variant="caption" maxFontSizeMultiplier={fontScaleLimits.fixed}>
        {label}
      </AppText>
      <AppText
        testID={testID}
        variant={isTile ? 'metric' : 'heading'}
        maxFontSizeMultiplier={fontScaleLimits.fixed}
      >
        {value}
      </AppText>
    </View>
  );
}

interface RatioMetricProps {
  label: string;
  part: number;
  total: number;
  testID: string;
}

export function RatioMetric({ label, part, total, testID }: RatioMetricProps) {
  const { t, formatPercent } = useLocale();
  const ratio = getRatio(part, total);
  return (
    <View accessible style={styles.ratio}>
      <View style={layout.row}>
        <AppText style={layout.fill}>
          <AppText>{label}</AppText>{' '}
          {total > 0 && (
            <AppText variant="caption">{t('playerCard.ratio', { part, total })}</AppText>
          )}
        </AppText>
        <AppText testID={testID} variant="heading">
          {formatPercent(ratio)}
        </AppText>
      </View>
      <Bar ratio={ratio} />
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, justifyContent: 'space-between' },
  tile: { flexShrink: 1, minWidth: '26%', padding: spacing.panel },
  ratio: { gap: spacing.tiny },
});
