import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';

import { colors, fonts } from '@/theme';

import { AppText } from '../ui/AppText';

export const FORM_MATCH_COUNT = 5;

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;
/** A lower maximum makes the chart shorter, not its bars taller. */
const MIN_SCALE_VALUE = 4;
const VALUE_HEIGHT = 22;
const BAR_WIDTH = 34;
const COLUMN_PERCENT = 100 / FORM_MATCH_COUNT;

/** Draws up to FORM_MATCH_COUNT columns, in the order given. */
export function FormChart({ columns }: { columns: { label: string; value: number }[] }) {
  const maxValue = Math.max(...columns.map(({ value }) => value));
  const getBarHeight = (value: number) =>
    Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / Math.max(MIN_SCALE_VALUE, maxValue));
  const chartHeight = VALUE_HEIGHT + getBarHeight(maxValue);
  return (
    <View
      testID="form-chart"
      accessible
      role="img"
      aria-label={columns.map(({ label, value }) => `${label}: ${value}`).join(', ')}
    >
      <Svg width="100%" height={chartHeight}>
        {columns.map(({ value }, columnIndex) => {
          const height = getBarHeight(value);
          const x = `${(columnIndex + 0.5) * COLUMN_PERCENT}%`;
          return (
            <Fragment key={columnIndex}>
              <Line
                x1={x}
                x2={x}
                y1={chartHeight}
                y2={chartHeight - height}
                strokeWidth={BAR_WIDTH}
                stroke={value > 0 ? colors.accent : colors.inputBorder}
              />
              <Text
                x={x}
                y={chartHeight - height - 6}
                textAnchor="middle"
                fill={colors.textPrimary}
                fontFamily={fonts.bold}
                fontSize={14}
              >
                {String(value)}
              </Text>
            </Fragment>
          );
        })}
      </Svg>
      <View style={styles.labels}>
        {columns.map(({ label }, columnIndex) => (
          <AppText key={columnIndex} variant="caption" style={styles.label}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', marginTop: 6 },
  label: { width: `${COLUMN_PERCENT}%`, paddingHorizontal: 2, textAlign: 'center' },
});
