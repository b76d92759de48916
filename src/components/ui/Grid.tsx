import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const HALF_GAP = 3;
const WIDE_WINDOW_WIDTH = 600;

/** Lays children out in equal columns; a wide window gets one more than columnCount. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  // Rounded down, because a sum just above 100% would wrap the last column.
  const width = `${Math.floor(10_000 / (columnCount + Number(isWide))) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
