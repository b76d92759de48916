import { useDeferredValue } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { useLocale } from '@/context/LocaleProvider';
import { sumValues } from '@/domain/math';
import { formatPlayer } from '@/domain/squad/player';
import type { PlayerStats } from '@/domain/stats/seasonStats';
import type { SortDirection } from '@/domain/stats/sortRows';
import { joinParts } from '@/locales/formatters';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, fontScaleLimits, sizes, spacing, textVariants } from '@/theme';

import { AppText } from '../ui/AppText';
import { ArrowDownIcon, ArrowUpIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import type { ColumnKey } from './columns';
import { NUMBER_WIDTH, type TableLayout } from './tableLayout';

export interface Sort {
  key: ColumnKey | 'number' | 'player';
  direction: SortDirection;
}

interface RowProps {
  tableLayout: TableLayout;
  /** The number of leading columns that are rendered. */
  cellCount: number;
  /** Cancels the table's horizontal scroll offset. */
  pinnedStyle: AnimatedStyle<ViewStyle>;
}

function getNextDirection(sort: Sort, key: Sort['key']): SortDirection {
  if (sort.key === key) return sort.direction === 'ascending' ? 'descending' : 'ascending';
  return key === 'number' || key === 'player' ? 'ascending' : 'descending';
}

/** Takes the width of the columns that are not rendered yet. */
function renderSpacer({ columns }: TableLayout, cellCount: number) {
  const width = sumValues(columns.slice(cellCount).map((column) => column.width));
  return width > 0 && <View style={{ width }} />;
}

export function HeaderRow({
  tableLayout,
  cellCount,
  pinnedStyle,
  sort,
  onSort,
}: RowProps & { sort: Sort; onSort(sort: Sort): void }) {
  const { t } = useLocale();

  function renderCell(key: Sort['key'], column: string, style: ViewStyle[], title = column) {
    const direction = sort.key === key ? sort.direction : null;
    const Icon = direction === 'ascending' ? ArrowUpIcon : ArrowDownIcon;
    return (
      <Tappable
        key={key}
        testID={`sort-${key}`}
        label={joinParts(t('stats.sortBy', { column }), direction && t(`stats.${direction}`))}
        onPress={() => onSort({ key, direction: getNextDirection(sort, key) })}
        style={[styles.headerCell, style]}
      >
        <AppText
          variant={direction ? 'smallLabel' : 'caption'}
          color={direction ? 'accent' : 'textSecondary'}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {direction && <Icon size={12} strokeWidth={3} color={colors.accent} />}
      </Tappable>
    );
  }

  return (
    <View style={[styles.row, styles.header]}>
      <Animated.View
        style={[styles.nameCell, styles.header, { width: tableLayout.nameWidth }, pinnedStyle]}
      >
        {renderCell('number', t('stats.shirtNumber'), [styles.numberHeader], '#')}
        {renderCell('player', t('common.player'), [layout.fill])}
      </Animated.View>
      {tableLayout.columns
        .slice(0, cellCount)
        .map(({ key, title, width }) => renderCell(key, title, [styles.valueCell, { width }]))}
      {renderSpacer(tableLayout, cellCount)}
    </View>
  );
}

interface CellsProps {
  tableLayout: TableLayout;
  /** One text per column. */
  texts: string[];
  startIndex: number;
  endIndex: number;
}

function Cells({ tableLayout, texts, startIndex, endIndex }: CellsProps) {
  return tableLayout.columns.slice(startIndex, endIndex).map(({ key, width }, index) => (
    // Text in place of AppText halves the number of components in a table.
    <Text
      key={key}
      testID={`cell-${key}`}
      maxFontSizeMultiplier={fontScaleLimits.flowing}
      style={[styles.valueCell, styles.value, { width }]}
    >
      {texts[startIndex + index]}
    </Text>
  ));
}

interface BodyRowProps extends RowProps, Pick<CellsProps, 'texts'> {
  testID: string;
  stats: PlayerStats;
  /** The number of columns within the window before it is scrolled. These are updated first. */
  initialCellCount: number;
}

export function BodyRow({
  tableLayout,
  pinnedStyle,
  testID,
  stats,
  texts,
  cellCount,
  initialCellCount,
}: BodyRowProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { columns, nameWidth } = tableLayout;
  const trailingCells = useDeferredValue(
    <>
      {cellCount > initialCellCount && (
        <Cells
          tableLayout={tableLayout}
          texts={texts}
          startIndex={initialCellCount}
          endIndex={cellCount}
        />
      )}
      {renderSpacer(tableLayout, cellCount)}
    </>,
  );
  return (
    <Tappable
      testID={testID}
      label={joinParts(
        formatPlayer(stats),
        stats.isFormer && t('stats.formerPlayer'),
        ...columns.map(({ title }, columnIndex) => `${title} ${texts[columnIndex]}`),
      )}
      onPress={() => navigation.navigate('PlayerCard', { playerId: stats.playerId })}
      style={[styles.row, styles.body]}
    >
      <Animated.View style={[styles.nameCell, { width: nameWidth }, pinnedStyle]}>
        <AppText
          variant="smallLabel"
          color="accent"
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={styles.number}
        >
          {`${stats.shirtNumber} `}
        </AppText>
        <View style={styles.name}>
          <AppText variant="label" numberOfLines={2} style={styles.nameText}>
            {stats.name}
          </AppText>
          {stats.isFormer && <AppText variant="caption">{t('stats.formerPlayer')}</AppText>}
        </View>
      </Animated.View>
      <Cells tableLayout={tableLayout} texts={texts} startIndex={0} endIndex={initialCellCount} />
      {trailingCells}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: sizes.border, borderColor: colors.border },
  header: { backgroundColor: colors.headerSurface },
  body: { minHeight: sizes.control, backgroundColor: colors.surface },
  headerCell: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 1 },
  nameCell: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
  },
  numberHeader: { width: sizes.touchTarget, paddingLeft: spacing.small },
  number: { width: NUMBER_WIDTH, paddingLeft: spacing.small },
  name: { flex: 1, padding: spacing.tiny, paddingLeft: 0 },
  nameText: { fontSize: 13 },
  valueCell: { flexGrow: 1, justifyContent: 'flex-end', paddingRight: spacing.small },
  value: {
    ...textVariants.body,
    fontSize: 13,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    color: colors.textPrimary,
    alignSelf: 'center',
    textAlign: 'right',
  },
});
