import { clamp, sumValues } from '@/domain/math';
import type { PlayerStats } from '@/domain/stats/seasonStats';
import type { Formatters } from '@/locales/formatters';
import { sizes } from '@/theme';

import { type ColumnKey, createCellFormatters } from './columns';

const CELL_PADDING = 12;
const SORT_ICON_WIDTH = 9;
const MAX_NAME_WIDTH = 132;
export const NUMBER_WIDTH = 32;

/** An upper estimate for Inter; Hangul syllables are a full em wide. */
function estimateTextWidth(text: string, fontSize: number): number {
  const wideCount = text.match(/[\uac00-\ud7afmwMW%]/g)?.length ?? 0;
  const narrowCount = text.match(/[ :.,/fijlrt]/g)?.length ?? 0;
  return Math.ceil(fontSize * (0.65 * text.length + 0.35 * wideCount - 0.26 * narrowCount));
}

/** Formats every cell once, and sizes each column for its longest text. */
export function getTableLayout(
  players: readonly PlayerStats[],
  columnKeys: readonly ColumnKey[],
  formatters: Formatters,
  fontScale: number,
) {
  const { formatCell } = createCellFormatters(players, formatters);
  const rows = players.map((stats) => ({
    stats,
    texts: columnKeys.map((key) => formatCell(key, stats)),
  }));
  function measureTexts(texts: string[], fontSize: number): number {
    const longestText = texts.reduce(
      (left, right) => (right.length > left.length ? right : left),
      '',
    );
    return estimateTextWidth(longestText, fontSize * fontScale) + CELL_PADDING;
  }
  const measureTitle = (title: string) => measureTexts([title], 12) + SORT_ICON_WIDTH;
  const columns = columnKeys.map((key, columnIndex) => {
    const title = formatters.t(`columns.${key}`);
    const texts = rows.map((row) => row.texts[columnIndex]!);
    const width = Math.max(sizes.touchTarget, measureTitle(title), measureTexts(texts, 13));
    return { key, title, width };
  });
  const names = players.map(({ name }) => name);
  const nameWidth = clamp(
    NUMBER_WIDTH + measureTexts(names, 13),
    sizes.touchTarget + measureTitle(formatters.t('common.player')),
    MAX_NAME_WIDTH,
  );
  return {
    rows,
    columns,
    nameWidth,
    width: nameWidth + sumValues(columns.map(({ width }) => width)),
  };
}

export type TableLayout = ReturnType<typeof getTableLayout>;
