import { clamp } from '../math';
import { type BenchLayout, findBenchGrid, getBenchLayout } from './benchLayout';
import {
  type CourtLayout,
  type FormationRef,
  getCourtLayout,
  getMinCourtHeight,
  getPreferredCourtHeight,
} from './courtLayout';
import type { Rect, Size } from './geometry';

const MARGIN = 8;
const STRIP_INSET = 4;
/** The top of the court holds two strips: the court's buttons, then the notice or toast. */
const STRIP_HEIGHT = 46;
const CONTROLS_HEIGHT = STRIP_INSET + STRIP_HEIGHT + 2;
const CLEAR_HEIGHT = CONTROLS_HEIGHT + STRIP_HEIGHT + 2;
const MIN_GOAL_DEPTH = 8;
const MIN_TABLET_WIDTH = 600;
const MIN_LANDSCAPE_WIDTH = 560;

export interface BoardLayout {
  scoreboard: Rect;
  court: CourtLayout;
  /** The height of the goal, which is drawn below the court. */
  goalDepth: number;
  courtButtons: Rect;
  notice: Rect;
  bench: BenchLayout;
  controls: Rect;
  /** The space that remains below the court on a portrait tablet. */
  recentEvents?: Rect;
}

type Regions = Pick<BoardLayout, 'scoreboard' | 'goalDepth' | 'controls' | 'recentEvents'> &
  Record<'court' | 'bench', Rect>;

/** Splits column, from the top, into the scoreboard, a flexible middle and the controls. */
function splitColumn(column: Rect, scoreboardHeight: number, controlsHeight: number) {
  const middleTop = column.top + Math.round(scoreboardHeight);
  const controlsTop = column.top + column.height - Math.round(controlsHeight) - MARGIN;
  return {
    scoreboard: { ...column, height: middleTop - column.top },
    middle: { ...column, top: middleTop, height: controlsTop - middleTop - STRIP_INSET },
    controls: { ...column, top: controlsTop, height: Math.round(controlsHeight) },
  };
}

function getPhoneRegions(
  { width, height }: Size,
  formation: FormationRef,
  benchCellCount: number,
): Regions {
  const column = { left: MARGIN, top: 0, width: width - 2 * MARGIN, height };
  const { scoreboard, middle, controls } = splitColumn(
    column,
    clamp(height * 0.11, 62, 84),
    clamp(height * 0.082, 48, 64),
  );
  const getBenchHeight = (courtHeight: number) => middle.height - courtHeight - MIN_GOAL_DEPTH;
  const benchGrid = findBenchGrid(
    {
      width: middle.width,
      height: getBenchHeight(getPreferredCourtHeight(middle.width, formation.format, CLEAR_HEIGHT)),
    },
    benchCellCount,
    getCourtLayout(middle, formation, CLEAR_HEIGHT, CONTROLS_HEIGHT).cardSize.width,
  );
  const spareHeight = middle.height - benchGrid.height;
  const courtHeight = Math.ceil(
    clamp(spareHeight - MIN_GOAL_DEPTH, getMinCourtHeight(CLEAR_HEIGHT), middle.width),
  );
  const goalDepth = clamp(spareHeight - courtHeight, MIN_GOAL_DEPTH, 2 * MIN_GOAL_DEPTH);
  const benchOffset = courtHeight + goalDepth;
  return {
    scoreboard,
    controls,
    goalDepth,
    court: { ...middle, height: courtHeight },
    bench: { ...middle, top: middle.top + benchOffset, height: middle.height - benchOffset },
  };
}

function getLandscapeRegions({ width, height }: Size): Regions {
  const goalDepth = Math.round(clamp(height * 0.03, MIN_GOAL_DEPTH, 24));
  const maxCourtHeight = height - goalDepth - MARGIN - STRIP_INSET;
  const courtWidth = Math.floor(
    Math.min(width - Math.max(288, width * 0.34) - 3 * MARGIN, maxCourtHeight * 1.2),
  );
  const left = courtWidth + 2 * MARGIN;
  const column = { left, top: 0, width: width - left - MARGIN, height };
  const { scoreboard, middle, controls } = splitColumn(
    column,
    clamp(height * 0.14, 62, 100),
    clamp(height * 0.11, 48, 80),
  );
  const court = {
    left: MARGIN,
    top: MARGIN,
    width: courtWidth,
    height: Math.min(courtWidth, maxCourtHeight),
  };
  return { scoreboard, controls, goalDepth, court, bench: middle };
}

function getPortraitTabletRegions({ width, height }: Size): Regions {
  const margin = 2 * MARGIN;
  const goalDepth = 3 * MIN_GOAL_DEPTH;
  const courtWidth = Math.round(width * 0.66);
  const left = courtWidth + 2 * margin;
  const column = { left, top: 0, width: width - left - margin, height: height - MARGIN };
  const { scoreboard, middle, controls } = splitColumn(
    column,
    Math.min(height * 0.14, 128),
    clamp(height * 0.24, 156, 232),
  );
  const courtHeight = Math.min(courtWidth, height - middle.top - goalDepth - margin);
  const court = { left: margin, top: middle.top, width: courtWidth, height: courtHeight };
  const eventsTop = court.top + court.height + goalDepth + margin;
  return {
    scoreboard: { ...scoreboard, left: margin, width: width - 2 * margin },
    controls,
    goalDepth,
    court,
    bench: middle,
    recentEvents: { ...court, top: eventsTop, height: Math.max(0, height - eventsTop - margin) },
  };
}

/** Positions everything on Live Match within size, so that nothing scrolls. */
export function getBoardLayout(
  size: Size,
  formation: FormationRef,
  benchCellCount: number,
): BoardLayout {
  const getPortraitRegions =
    size.width >= MIN_TABLET_WIDTH ? getPortraitTabletRegions : getPhoneRegions;
  const isLandscape = size.width > size.height && size.width >= MIN_LANDSCAPE_WIDTH;
  const regions = isLandscape
    ? getLandscapeRegions(size)
    : getPortraitRegions(size, formation, benchCellCount);
  const court = getCourtLayout(regions.court, formation, CLEAR_HEIGHT, CONTROLS_HEIGHT);
  const getStrip = (offset: number) => ({
    left: court.rect.left + STRIP_INSET,
    top: court.rect.top + offset,
    width: court.rect.width - 2 * STRIP_INSET,
    height: STRIP_HEIGHT,
  });
  return {
    ...regions,
    court,
    courtButtons: getStrip(STRIP_INSET),
    notice: getStrip(CONTROLS_HEIGHT),
    bench: getBenchLayout(regions.bench, benchCellCount, court.cardSize.width),
  };
}
