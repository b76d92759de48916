import type { PlayerStats } from '@/domain/stats/seasonStats';
import {
  countGoals,
  countSevenThrows,
  getCourtShare,
  getSevenConversion,
  getShootingRatio,
  type StatLine,
} from '@/domain/stats/statLine';
import { formatDuration } from '@/domain/time';
import { type Formatters, NO_VALUE } from '@/locales/formatters';
import type { English } from '@/locales/translation';

export type StatRow = StatLine &
  Pick<PlayerStats, 'playerId' | 'shirtNumber' | 'name'> &
  Partial<PlayerStats>;
export type ColumnKey = keyof English['columns'];

interface Column {
  /** The value to sort by; null is shown as a dash and sorts last. */
  getValue(row: StatRow): number | null;
  /** Defaults to the value itself. */
  formatValue?(row: StatRow, formatters: Formatters): string;
}

/** The time of a single match stays in minutes past an hour. */
function formatTime(totalSec: number, row: StatRow, formatters: Formatters): string {
  return row.appearances ? formatters.formatTotalTime(totalSec) : formatDuration(totalSec);
}

export const COLUMNS: Record<ColumnKey, Column> = {
  matches: { getValue: (row) => row.appearances?.length ?? null },
  goals: { getValue: countGoals },
  court: {
    getValue: (row) => row.courtSec,
    formatValue: (row, formatters) => formatTime(row.courtSec, row, formatters),
  },
  bench: {
    getValue: (row) => row.benchSec,
    formatValue: (row, formatters) => formatTime(row.benchSec, row, formatters),
  },
  share: {
    getValue: getCourtShare,
    formatValue: (row, { formatPercent }) => formatPercent(getCourtShare(row)),
  },

  sevens: {
    // Sorts by goals, then by conversion.
    getValue(row) {
      const conversion = getSevenConversion(row);
      return conversion === null ? null : row.counts.sevenGoal + conversion / 2;
    },
    formatValue: (row) => `${row.counts.sevenGoal}/${countSevenThrows(row)}`,
  },
  misses: { getValue: (row) => row.counts.miss },
  shooting: {
    getValue: getShootingRatio,
    formatValue: (row, { formatPercent }) => formatPercent(getShootingRatio(row)),
  },
  saves: { getValue: (row) => row.counts.save },
  twoMin: { getValue: (row) => row.counts.twoMin },
  yellow: { getValue: (row) => row.counts.yellow },
  red: { getValue: (row) => row.counts.red },
};

export function formatCell(columnKey: ColumnKey, row: StatRow, formatters: Formatters): string {
  const { getValue, formatValue } = COLUMNS[columnKey];
  const value = getValue(row);
  return value === null ? NO_VALUE : (formatValue?.(row, formatters) ?? String(value));
}
