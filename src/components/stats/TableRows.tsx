import { memo, useDeferredValue } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { useLocale } from '@/context/LocaleProvider';
import { sumValues } from '@/domain/math';
import { formatPlayer } from '@/domain/squad/player';
import type { SortDirection } from '@/domain/stats/sortRows';
import { joinParts } from '@/locales/formatters';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { ArrowDownIcon, ArrowUpIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { type ColumnKey, formatCell, type StatRow } from './columns';

const INITIAL_CELL_COUNT = 5;

export interface Sort {
  key: ColumnKey | 'player';
  direction: SortDirection;
}

export interface TableLayout {
  nameWidth: number;
  columns: { key: ColumnKey; width: number }[];
}

interface RowProps {
  tableLayout: TableLayout;
  /** Cancels the table's horizontal scroll offset. */
  pinnedStyle: AnimatedStyle<ViewStyle>;
}

function getNextDirection(sort: Sort | null, key: Sort['key']): SortDirection {
  if (sort?.key === key) return sort.direction === 'ascending' ? 'descending' : 'ascending';
  return key === 'player' ? 'ascending' : 'descending';
}

export function HeaderRow({
  tableLayout,
  pinnedStyle,
  sort,
  onSort,
}: RowProps & { sort: Sort | null; onSort(sort: Sort): void }) {
  const { t } = useLocale();

  function renderCell(key: Sort['key'], column: string, style: ViewStyle[]) {
    const direction = sort?.key === key ? sort.direction : null;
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
          {column}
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
        {renderCell('player', t('common.player'), [layout.fill])}
      </Animated.View>
      {tableLayout.columns.map(({ key, width }) =>
        renderCell(key, t(`columns.${key}`), [styles.valueCell, { width }]),
      )}
    </View>
  );
}

export const BodyRow = memo(function BodyRow({
  tableLayout,
  pinnedStyle,
  row,
  testID,
}: RowProps & { row: StatRow; testID: string }) {
  const formatters = useLocale();
  const { t } = formatters;
  const navigation = useAppNavigation();
  // The cells that start off screen on a phone follow the first frame.
  const cellCount = useDeferredValue(tableLayout.columns.length, INITIAL_CELL_COUNT);
  const cells = tableLayout.columns.map((column) => ({
    ...column,
    text: formatCell(column.key, row, formatters),
  }));
  return (
    <Tappable
      testID={testID}
      label={joinParts(
        formatPlayer(row),
        row.isFormer && t('stats.formerPlayer'),
        ...cells.map(({ key, text }) => `${t(`columns.${key}`)} ${text}`),
      )}
      onPress={() => navigation.navigate('PlayerCard', { playerId: row.playerId })}
      style={[styles.row, styles.body]}
    >
      <Animated.View
        style={[styles.nameCell, styles.body, { width: tableLayout.nameWidth }, pinnedStyle]}
      >
        <AppText variant="label" numberOfLines={1}>
          {formatPlayer(row)}
        </AppText>
        {row.isFormer && <AppText variant="caption">{t('stats.formerPlayer')}</AppText>}
      </Animated.View>
      {cells.slice(0, cellCount).map(({ key, width, text }) => (
        <AppText
          key={key}
          testID={`cell-${key}`}
          style={[styles.valueCell, styles.value, { width }]}
        >
          {text}
        </AppText>
      ))}
      {cellCount < cells.length && (
        <View style={{ width: sumValues(cells.slice(cellCount).map(({ width }) => width)) }} />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: sizes.border, borderColor: colors.border },
  header: { backgroundColor: colors.headerSurface },
  body: { minHeight: sizes.control, backgroundColor: colors.surface },
  headerCell: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 1 },
  nameCell: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.small,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
  },
  valueCell: { flexGrow: 1, justifyContent: 'flex-end', paddingRight: spacing.small },
  value: { alignSelf: 'center', textAlign: 'right', fontSize: 13 },
});
