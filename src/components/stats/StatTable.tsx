import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useLocale } from '@/context/LocaleProvider';
import type { PlayerStats } from '@/domain/stats/seasonStats';
import { sortRows } from '@/domain/stats/sortRows';
import {
  BATCH_ROW_COUNT,
  useIncrementalCount,
  useVisibleRowCount,
} from '@/hooks/useIncrementalCount';
import { colors, fontScaleLimits, gradients, sizes } from '@/theme';

import { ChevronRightIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { type ColumnKey, COLUMNS } from './columns';
import { getTableLayout } from './tableLayout';
import { BodyRow, HeaderRow, type Sort } from './TableRows';

const DEFAULT_SORT: Sort = { key: 'number', direction: 'ascending' };
/** Lower bounds for what surrounds the rows in Stats, and for the average width of a column. */
const SURROUNDING_HEIGHT = 268;
const COLUMN_WIDTH = 58;

function getSortValue(key: Sort['key'], stats: PlayerStats) {
  if (key === 'number') return stats.shirtNumber;
  return key === 'player' ? stats.name : COLUMNS[key].getValue(stats);
}

interface StatTableProps {
  rows: readonly PlayerStats[];
  columnKeys: readonly ColumnKey[];
  /** The testID of a row is this prefix and the shirt number. */
  rowTestId: string;
  /** The table fills its parent and scrolls its rows under the header. */
  isScrollable?: boolean;
}

/** A sortable table whose name column stays in place while the other columns scroll. */
export function StatTable({ rows, columnKeys, rowTestId, isScrollable }: StatTableProps) {
  const formatters = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const [sort, setSort] = useState(DEFAULT_SORT);
  const bodyRef = useRef<ScrollView>(null);
  const scrollX = useSharedValue(0);
  const viewportWidth = useSharedValue(0);

  // React Compiler leaves this call unmemoised, and every sort would then render every cell.
  const tableLayout = useMemo(
    () =>
      getTableLayout(rows, columnKeys, formatters, Math.min(fontScale, fontScaleLimits.flowing)),
    [rows, columnKeys, formatters, fontScale],
  );
  const tableWidth = tableLayout.width;
  // The first frame has the cells within the window; the others follow in batches of rows.
  const completeRowCount = useIncrementalCount(rows.length, BATCH_ROW_COUNT);
  const visibleRowCount = useVisibleRowCount(SURROUNDING_HEIGHT, sizes.control);
  const initialRowCount = isScrollable ? visibleRowCount : 0;
  const initialCellCount = Math.floor((width - tableLayout.nameWidth) / COLUMN_WIDTH);

  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const edgeStyle = useAnimatedStyle(() => ({
    opacity: scrollX.get() + viewportWidth.get() < tableWidth - 4 ? 1 : 0,
  }));

  function changeSort(nextSort: Sort): void {
    setSort(nextSort);
    bodyRef.current?.scrollTo({ y: 0, animated: false });
  }

  const body = (
    <View style={{ minHeight: rows.length * sizes.control }}>
      {sortRows(
        tableLayout.rows,
        ({ stats }) => getSortValue(sort.key, stats),
        sort.direction,
        formatters.compareText,
      )
        .slice(0, Math.max(initialRowCount, completeRowCount))
        .map(({ stats, texts }, rowIndex) => (
          <BodyRow
            key={stats.playerId}
            testID={`${rowTestId}-${stats.isFormer ? 'former-' : ''}${stats.shirtNumber}`}
            stats={stats}
            texts={texts}
            cellCount={rowIndex < completeRowCount ? texts.length : initialCellCount}
            initialCellCount={initialCellCount}
            tableLayout={tableLayout}
            pinnedStyle={pinnedStyle}
          />
        ))}
    </View>
  );

  return (
    <View style={[styles.table, isScrollable ? layout.fill : layout.attached]}>
      <Animated.ScrollView
        testID="stat-table"
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={handleScroll}
        onLayout={(event) => viewportWidth.set(event.nativeEvent.layout.width)}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.content, { width: tableWidth }]}>
          <HeaderRow
            tableLayout={tableLayout}
            pinnedStyle={pinnedStyle}
            cellCount={completeRowCount > 0 ? columnKeys.length : initialCellCount}
            sort={sort}
            onSort={changeSort}
          />
          {isScrollable ? (
            <ScrollView ref={bodyRef} style={layout.fill}>
              {body}
            </ScrollView>
          ) : (
            body
          )}
        </View>
      </Animated.ScrollView>
      <Animated.View testID="more-columns" style={[styles.edge, edgeStyle]}>
        <LinearGradient
          colors={gradients.scrollEdge}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
        <View style={[layout.centered, styles.edgeIcon]}>
          <ChevronRightIcon size={sizes.smallIcon} color={colors.accent} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: sizes.border, borderColor: colors.border },
  content: { flexGrow: 1 },
  edge: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 20, pointerEvents: 'none' },
  edgeIcon: { height: sizes.touchTarget, backgroundColor: colors.headerSurface },
});
