import type { BenchOrder } from './benchOrder';
import { clamp } from '../math';
import { getCardSize, MIN_CARD_WIDTH, type Rect, type Size } from './geometry';

export const BENCH_HEADER_HEIGHT = 24;
const CARD_GAP = 5;

interface BenchGrid {
  cardSize: Size;
  columnCount: number;
  /** The height that all cells need, the header included. */
  height: number;
}

export interface BenchLayout extends Omit<BenchGrid, 'height'> {
  rect: Rect;
  /** The number of cells that fit in rect. */
  capacity: number;
}

/** Returns the grid whose cards are nearest to cardWidth and fit size, or else the smallest. */
export function findBenchGrid(size: Size, cellCount: number, cardWidth: number): BenchGrid {
  const rowWidth = size.width + CARD_GAP;
  const maxColumnCount = Math.floor(rowWidth / (MIN_CARD_WIDTH + CARD_GAP));
  const minColumnCount = clamp(Math.round(rowWidth / (cardWidth + CARD_GAP)), 1, maxColumnCount);
  for (let columnCount = minColumnCount; ; columnCount += 1) {
    const cardSize = getCardSize(rowWidth / columnCount - CARD_GAP);
    const rowCount = Math.ceil(cellCount / columnCount);
    const height = BENCH_HEADER_HEIGHT + rowCount * (cardSize.height + CARD_GAP);
    if (height <= size.height || columnCount >= maxColumnCount)
      return { cardSize, columnCount, height };
  }
}

export function getBenchLayout(rect: Rect, cellCount: number, cardWidth: number): BenchLayout {
  const { cardSize, columnCount } = findBenchGrid(rect, cellCount, cardWidth);
  const rowCount = Math.floor(
    (rect.height - BENCH_HEADER_HEIGHT + CARD_GAP) / (cardSize.height + CARD_GAP),
  );
  return {
    rect,
    cardSize,
    columnCount,
    capacity: Math.max(2, Math.max(1, rowCount) * columnCount),
  };
}

export function getBenchCellRect(
  { rect, cardSize, columnCount }: BenchLayout,
  cellIndex: number,
): Rect {
  const columnWidth = (rect.width - cardSize.width) / Math.max(1, columnCount - 1);
  return {
    ...cardSize,
    left: Math.round(rect.left + (cellIndex % columnCount) * columnWidth),
    top:
      rect.top +
      BENCH_HEADER_HEIGHT +
      Math.floor(cellIndex / columnCount) * (cardSize.height + CARD_GAP),
  };
}

/** A bench that does not fit is split into pages, whose last cell holds the button to the next. */
export function getBenchPage({ capacity }: BenchLayout, order: BenchOrder, requestedIndex: number) {
  const pageSize = capacity - 1;
  const pageCount = Math.max(1, Math.ceil(order.length / pageSize));
  const pageIndex = requestedIndex % pageCount;
  return {
    pageIndex,
    pageCount,
    order: order.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  };
}
