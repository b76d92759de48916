import type { PlayerStats } from '@/domain/stats/seasonStats';
import {
  countGoals,
  countSevenThrows,
  getCourtShare,
  getSevenConversion,
  getShootingRatio,
} from '@/domain/stats/statLine';
import { type Formatters, NO_VALUE } from '@/locales/formatters';
import type { Translation } from '@/locales/translation';

export type ColumnKey = keyof Translation['columns'];

interface Column {
  /** The value to sort by; null is shown as a dash and sorts last. */
  getValue(row: PlayerStats): number | null;
  /** Defaults to the value itself. */
  format?: 'time' | 'percent' | ((row: PlayerStats) => string);
}

export const COLUMNS: Record<ColumnKey, Column> = {
  share: { getValue: getCourtShare, format: 'percent' },
  court: { getValue: (row) => row.courtSec, format: 'time' },
  goals: { getValue: countGoals },
  matches: { getValue: (row) => row.appearances.length },
  bench: { getValue: (row) => row.benchSec, format: 'time' },
  sevens: {
    // Sorts by goals, then by conversion.
    getValue(row) {
      const conversion = getSevenConversion(row);
      return conversion === null ? null : row.counts.sevenGoal + conversion / 2;
    },
    format: (row) => `${row.counts.sevenGoal}/${countSevenThrows(row)}`,
  },
  misses: { getValue: (row) => row.counts.miss },
  shooting: { getValue: getShootingRatio, format: 'percent' },
  saves: { getValue: (row) => row.counts.save },
  conceded: { getValue: (row) => row.concededCount },
  saveRatio: { getValue: (row) => row.saveRatio, format: 'percent' },
  twoMin: { getValue: (row) => row.counts.twoMin },
  yellow: { getValue: (row) => row.counts.yellow },
  red: { getValue: (row) => row.counts.red },
};

/** Omits the columns that hold nothing but dashes and counts of 0. */
export function omitEmptyColumns(keys: readonly ColumnKey[], rows: readonly PlayerStats[]) {
  return keys.filter((key) => {
    const { getValue, format } = COLUMNS[key];
    return rows.some((row) => (format ? getValue(row) !== null : getValue(row)));
  });
}

/** Returns formatters that give every time of rows the same unit. */
export function createCellFormatters(rows: readonly PlayerStats[], formatters: Formatters) {
  const maxSec = Math.max(...rows.map((row) => Math.max(row.courtSec, row.benchSec)));
  const formatTime = (totalSec: number) => formatters.formatTotalTime(totalSec, maxSec);
  function formatCell(key: ColumnKey, row: PlayerStats): string {
    const { getValue, format } = COLUMNS[key];
    const value = getValue(row);
    if (value === null) return NO_VALUE;
    if (format === 'time') return formatTime(value);
    return format === 'percent'
      ? formatters.formatPercent(value)
      : (format?.(row) ?? String(value));
  }
  return { formatTime, formatCell };
}
