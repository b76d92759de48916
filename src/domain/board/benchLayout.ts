import { createRange } from '../math';
import type { BenchOrder } from './benchOrder';
import { MAX_CARD_ASPECT_RATIO, MIN_CARD_SIDE, type Rect, type Size } from './geometry';

export const BENCH_HEADER_HEIGHT = 22;
const CARD_GAP = 4;
/** The narrowest card that shows most first names at full size. */
const READABLE_CARD_WIDTH = 64;
const COMPACT_CARD_WIDTH = 54;

export interface BenchLayout {
  rect: Rect;
  cardSize: Size;
  columnCount: number;
  /** The number of cells on one page. */
  capacity: number;
}

function countCells(length: number, cellLength: number): number {
  return Math.max(1, Math.floor((length + CARD_GAP) / (cellLength + CARD_GAP)));
}

function getCellLength(length: number, cellCount: number): number {
  return (length + CARD_GAP) / cellCount - CARD_GAP;
}

/**
 * substituteCount is the number of cards while every slot is filled. Cards beyond it narrow the
 * others before they add a row, so that taking a player off rarely resizes the court.
 */
export function getBenchRowCounts(width: number, substituteCount: number, cellCount: number) {
  const countRows = (cardWidth: number) =>
    Math.max(
      1,
      Math.ceil(substituteCount / countCells(width, cardWidth)),
      Math.ceil(cellCount / countCells(width, MIN_CARD_SIDE)),
    );
  return { readable: countRows(READABLE_CARD_WIDTH), compact: countRows(COMPACT_CARD_WIDTH) };
}

export function getBenchHeight(rowCount: number, cardHeight: number): number {
  return BENCH_HEADER_HEIGHT + rowCount * (cardHeight + CARD_GAP) - CARD_GAP;
}

/** Returns the grid with the largest cards that holds cellCount in rect, or else the densest. */
export function getBenchLayout(rect: Rect, cellCount: number, maxCardWidth: number): BenchLayout {
  const gridHeight = rect.height - BENCH_HEADER_HEIGHT;
  const maxColumnCount = countCells(rect.width, MIN_CARD_SIDE);
  const maxRowCount = countCells(gridHeight, MIN_CARD_SIDE);
  const getTextScale = ({ cardSize }: BenchLayout) =>
    Math.min(cardSize.width, cardSize.height) + (cardSize.width + cardSize.height) / 8;
  return createRange(maxColumnCount)
    .filter((count) => count === maxColumnCount || count * maxRowCount >= cellCount)
    .map((columnCount) => {
      const rowCount = Math.min(maxRowCount, Math.ceil(Math.max(1, cellCount) / columnCount));
      const width = Math.floor(Math.min(maxCardWidth, getCellLength(rect.width, columnCount)));
      const height = Math.floor(
        Math.min(width * MAX_CARD_ASPECT_RATIO, getCellLength(gridHeight, rowCount)),
      );
      return { rect, cardSize: { width, height }, columnCount, capacity: rowCount * columnCount };
    })
    .reduce((best, layout) => (getTextScale(layout) >= getTextScale(best) ? layout : best));
}

export function getBenchCellRect(
  { rect, cardSize, columnCount }: BenchLayout,
  cellIndex: number,
): Rect {
  // Up to 1 pt a column restores what rounding the card width down removed.
  const columnWidth = Math.min(
    cardSize.width + CARD_GAP + 1,
    (rect.width - cardSize.width) / Math.max(1, columnCount - 1),
  );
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
  const pageSize = order.length > capacity ? Math.max(1, capacity - 1) : capacity;
  const pageCount = Math.max(1, Math.ceil(order.length / pageSize));
  const pageIndex = requestedIndex % pageCount;
  return {
    pageIndex,
    pageCount,
    order: order.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  };
}
