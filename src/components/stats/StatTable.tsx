import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useLocale } from '@/context/LocaleProvider';
import { clamp, sumValues } from '@/domain/math';
import { formatPlayer } from '@/domain/squad/player';
import { sortRows } from '@/domain/stats/sortRows';
import { colors, fontScaleLimits, gradients, sizes } from '@/theme';

import { ChevronRightIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { List } from '../ui/List';
import { type ColumnKey, COLUMNS, formatCell, type StatRow } from './columns';
import { BodyRow, HeaderRow, type Sort, type TableLayout } from './TableRows';

const CELL_PADDING = 12;
const SORT_ICON_WIDTH = 9;

/** An upper estimate for Inter; Hangul syllables are a full em wide. */
function estimateTextWidth(text: string, fontSize: number): number {
  const wideCount = text.match(/[\uac00-\ud7afmwMW%]/g)?.length ?? 0;
  const narrowCount = text.match(/[ :.,/fijlrt]/g)?.length ?? 0;
  return Math.ceil(fontSize * (0.65 * text.length + 0.35 * wideCount - 0.26 * narrowCount));
}

interface StatTableProps {
  rows: readonly StatRow[];
  columnKeys: readonly ColumnKey[];
  /** The testID of a row is this prefix and the shirt number. */
  rowTestId: string;
  /** The table fills its parent and scrolls its rows under the header. */
  isScrollable?: boolean;
}

/** A sortable table whose name column stays in place while the other columns scroll. */
export function StatTable({ rows, columnKeys, rowTestId, isScrollable }: StatTableProps) {
  const formatters = useLocale();
  const { t } = formatters;
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimits.flowing);
  const [sort, setSort] = useState<Sort | null>(null);
  const scrollX = useSharedValue(0);
  const viewportWidth = useSharedValue(0);

  const tableLayout = useMemo((): TableLayout => {
    const measureTexts = (texts: string[], fontSize: number) =>
      Math.max(0, ...texts.map((text) => estimateTextWidth(text, fontSize * fontScale))) +
      CELL_PADDING;
    const columns = columnKeys.map((key) => ({
      key,
      width: Math.max(
        sizes.touchTarget,
        measureTexts([t(`columns.${key}`)], 12) + SORT_ICON_WIDTH,
        measureTexts(
          rows.map((row) => formatCell(key, row, formatters)),
          13,
        ),
      ),
    }));
    return {
      columns,
      nameWidth: clamp(measureTexts(rows.map(formatPlayer), 14), 84 * fontScale, 132),
    };
  }, [rows, columnKeys, fontScale, formatters, t]);
  const tableWidth =
    tableLayout.nameWidth + sumValues(tableLayout.columns.map(({ width }) => width));

  const sortedRows = useMemo(() => {
    if (!sort) return rows;
    const getValue =
      sort.key === 'player' ? (row: StatRow) => row.name : COLUMNS[sort.key].getValue;
    return sortRows(rows, getValue, sort.direction, formatters.compareText);
  }, [rows, sort, formatters]);

  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const edgeStyle = useAnimatedStyle(() => ({
    opacity: scrollX.get() + viewportWidth.get() < tableWidth - 4 ? 1 : 0,
  }));

  const renderRow = (row: StatRow, key?: string) => (
    <BodyRow
      key={key}
      testID={`${rowTestId}-${row.isFormer ? 'former-' : ''}${row.shirtNumber}`}
      row={row}
      tableLayout={tableLayout}
      pinnedStyle={pinnedStyle}
    />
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
            sort={sort}
            onSort={setSort}
          />
          {isScrollable ? (
            <List
              data={sortedRows}
              keyExtractor={(row) => row.playerId}
              renderItem={({ item }) => renderRow(item)}
              contentContainerStyle={null}
            />
          ) : (
            sortedRows.map((row) => renderRow(row, row.playerId))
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
