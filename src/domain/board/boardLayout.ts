import { clamp } from '../math';
import { type BenchLayout, getBenchHeight, getBenchLayout, getBenchRowCounts } from './benchLayout';
import { type HeightRange, splitColumn, sumHeights } from './column';
import {
  type CourtFormation,
  type CourtLayout,
  getCourtHeight,
  fitCourtLayout,
  getMaxCardSize,
} from './courtLayout';
import { MAX_CARD_WIDTH, MIN_CARD_SIDE, type Rect, type Size } from './geometry';

const MARGIN = 8;
const STRIP_INSET = 2;
const BUTTONS_HEIGHT = 44;
const NOTICE_HEIGHT = 46;
/** The top of the court holds two strips: the court's buttons, then the notice or toast. */
const STRIPS_HEIGHT = BUTTONS_HEIGHT + NOTICE_HEIGHT + 2 * STRIP_INSET;
const MIN_COURT_HEIGHT = getCourtHeight(MIN_CARD_SIDE, STRIPS_HEIGHT);
const MAX_CHANGE_BAR_GROWTH = 36;
const MIN_SIDE_COLUMN_WIDTH = 288;
const MIN_TWO_COLUMN_WIDTH = 560;
const MIN_PORTRAIT_TWO_COLUMN_WIDTH = 660;

/** The parts below the bench, from the top. */
const FOOTER_RANGES = {
  benchGap: [2, 8, 12],
  changeBar: [46, 92, 96],
  changeBarGap: [3, 8, 12],
  controls: [44, 56, 76],
  bottomMargin: [3, MARGIN, 12],
} as const;

export interface BoardContent extends CourtFormation {
  /** The number of players who are present. */
  playerCount: number;
  benchCellCount: number;
  isScoreKept: boolean;
}

export interface BoardLayout {
  scoreboard: Rect;
  court: CourtLayout;
  /** The height of the goal, which is drawn below the court. */
  goalDepth: number;
  courtButtons: Rect;
  /** Absent on a court that is too short for it; the toast then covers changeBar. */
  notice?: Rect;
  toast: Rect;
  bench: BenchLayout;
  /** Where a court card is released to leave its slot empty. */
  dropZone: Rect;
  changeBar: Rect;
  controls: Rect;
  /** The space that remains below the court when the bench is beside it. */
  recentEvents?: Rect;
}

type Regions = Omit<BoardLayout, 'court' | 'bench' | 'courtButtons' | 'notice' | 'toast'> &
  Record<'court' | 'bench', Rect>;

function getScoreboardRange({ isScoreKept }: BoardContent): HeightRange {
  return isScoreKept ? [60, 80, 96] : [60, 62, 68];
}

function getOneColumnRegions({ width, height }: Size, content: BoardContent): Regions {
  const column = { left: MARGIN, top: 0, width: width - 2 * MARGIN, height };
  const cardHeight = getMaxCardSize(column.width, content.format).height;
  const courtHeight = Math.max(column.width, getCourtHeight(cardHeight, STRIPS_HEIGHT));
  const getRanges = (rowCount: number, minCourtHeight = MIN_COURT_HEIGHT) =>
    ({
      scoreboard: getScoreboardRange(content),
      court: [minCourtHeight, courtHeight, courtHeight],
      goal: [4, 12, 18],
      bench: [
        getBenchHeight(rowCount, MIN_CARD_SIDE),
        getBenchHeight(rowCount, cardHeight),
        getBenchHeight(rowCount + 1, cardHeight * 1.2),
      ],
      ...FOOTER_RANGES,
    }) as const;
  const substituteCount = content.playerCount - content.slots.length;
  const { readable, compact } = getBenchRowCounts(
    column.width,
    substituteCount,
    content.benchCellCount,
  );
  // Wider bench cards take another row only if the other parts can still grow.
  const remainingHeight = height - sumHeights(getRanges(readable), 0);
  let rowCount = remainingHeight >= 2 * MIN_CARD_SIDE ? readable : compact;
  const getOverflow = () => Math.max(0, sumHeights(getRanges(rowCount), 0) - height);
  // The court gives up its notice before the bench gives up its second row.
  while (rowCount > 1 && getOverflow() > (rowCount === 2 ? NOTICE_HEIGHT : 0)) rowCount -= 1;
  const ranges = getRanges(rowCount, MIN_COURT_HEIGHT - getOverflow());
  const { goal, ...rects } = splitColumn(column, ranges);
  const dropZone = { ...goal, height: goal.height + rects.bench.height };
  return { ...rects, goalDepth: goal.height, dropZone };
}

function getTwoColumnRegions({ width, height }: Size, content: BoardContent): Regions {
  const isPortrait = height > width;
  const scoreboardRange = getScoreboardRange(content);
  // In portrait the scoreboard spans both columns.
  const top = isPortrait ? scoreboardRange[2] + 4 * MARGIN : 0;
  const courtTop = Math.max(top, MARGIN);
  const goalDepth = Math.round(clamp(height * 0.025, 6, 24));
  const maxCourtHeight = height - courtTop - goalDepth - STRIP_INSET;
  const courtWidth = Math.floor(
    Math.min(
      width - Math.max(MIN_SIDE_COLUMN_WIDTH, width * 0.35) - 3 * MARGIN,
      maxCourtHeight * 1.2,
    ),
  );
  const court = {
    left: MARGIN,
    top: courtTop,
    width: courtWidth,
    height: Math.min(courtWidth, maxCourtHeight),
  };
  const left = courtWidth + 2 * MARGIN;
  const rects = splitColumn(
    { left, top, width: width - left - MARGIN, height: height - top },
    {
      scoreboard: isPortrait ? [0, 0, 0] : scoreboardRange,
      bench: [getBenchHeight(2, MIN_CARD_SIDE), getBenchHeight(3, 2 * MIN_CARD_SIDE), height],
      ...FOOTER_RANGES,
      // In portrait the controls are stacked.
      controls: isPortrait ? [156, 180, 240] : FOOTER_RANGES.controls,
    },
  );
  const eventsTop = court.top + court.height + goalDepth + MARGIN;
  const eventsHeight = rects.bottomMargin.top - eventsTop;
  return {
    ...rects,
    scoreboard: isPortrait
      ? { left: MARGIN, top: 0, width: width - 2 * MARGIN, height: top }
      : rects.scoreboard,
    court,
    goalDepth,
    dropZone: rects.bench,
    recentEvents: eventsHeight > 0 ? { ...court, top: eventsTop, height: eventsHeight } : undefined,
  };
}

/** Positions everything on Live Match within size. */
export function getBoardLayout(size: Size, content: BoardContent): BoardLayout {
  const hasTwoColumns =
    size.width >= (size.height > size.width ? MIN_PORTRAIT_TWO_COLUMN_WIDTH : MIN_TWO_COLUMN_WIDTH);
  const regions = (hasTwoColumns ? getTwoColumnRegions : getOneColumnRegions)(size, content);
  const { left, top, width, height } = regions.court;
  const inset = height < width ? STRIP_INSET : 3 * STRIP_INSET;
  const courtButtons = {
    left: left + inset,
    top: top + inset,
    width: width - 2 * inset,
    height: BUTTONS_HEIGHT,
  };
  const noticeOffset = BUTTONS_HEIGHT + 2 * inset;
  const notice =
    height >= MIN_COURT_HEIGHT
      ? { ...courtButtons, top: top + noticeOffset, height: NOTICE_HEIGHT }
      : undefined;
  const maxBenchCardWidth = Math.min(MAX_CARD_WIDTH, width * 0.29);
  const bench = getBenchLayout(regions.bench, content.benchCellCount, maxBenchCardWidth);
  // The change bar takes the height that the bench's cards cannot use.
  const gridHeight = getBenchHeight(bench.capacity / bench.columnCount, bench.cardSize.height);
  const extraHeight = clamp(bench.rect.height - gridHeight, 0, MAX_CHANGE_BAR_GROWTH);
  const shortenRect = (rect: Rect) => ({ ...rect, height: rect.height - extraHeight });
  const changeBar = {
    ...regions.changeBar,
    top: regions.changeBar.top - extraHeight,
    height: regions.changeBar.height + extraHeight,
  };
  return {
    ...regions,
    court: fitCourtLayout(regions.court, content, noticeOffset + (notice?.height ?? 0)),
    courtButtons,
    notice,
    toast: notice ?? changeBar,
    bench: { ...bench, rect: shortenRect(bench.rect) },
    dropZone: shortenRect(regions.dropZone),
    changeBar,
  };
}
