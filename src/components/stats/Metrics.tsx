import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

interface MetricProps {
  label: string;
  value: string | number;
  caption?: string;
  testID: string;
  /** Tiles share a wrapping row. */
  isTile?: boolean;
}

export function Metric({ label, value, caption, testID, isTile }: MetricProps) {
  return (
    <View accessible style={isTile ? [layout.box, styles.tile] : styles.metric}>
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
      {!!caption && (
        <AppText variant="caption" maxFontSizeMultiplier={fontScaleLimits.fixed}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, justifyContent: 'space-between', paddingVertical: 2 },
  tile: { flexGrow: 1, minWidth: '22%', padding: spacing.small },
});
