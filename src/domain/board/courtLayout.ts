import { COURT_SIZE_M } from '../formations/courtGeometry';
import type { Format, Formation } from '../formations/formation';
import { getPresetDepthM, MAX_PRESET_DEPTH_M, MIN_PRESET_ROW_GAP_M } from '../formations/presets';
import { clamp } from '../math';
import {
  CARD_ASPECT_RATIO,
  getCardSize,
  MIN_CARD_WIDTH,
  type Point,
  type Rect,
  type Size,
} from './geometry';

/** Card width as a fraction of the court's width. */
const CARD_WIDTH_FRACTIONS: Record<Format, number> = { 6: 0.15, 5: 0.17, 4: 0.185, 3: 0.2 };
const MAX_CARD_WIDTH = 104;
const MIN_ROW_GAP = 3;
/** The depth of the deepest preset, in rows of cards. */
const ROW_COUNT = MAX_PRESET_DEPTH_M / MIN_PRESET_ROW_GAP_M;

export interface FormationRef {
  format: Format;
  formationId: string;
}

export interface CourtLayout {
  /** The visible floor. Its bottom edge is the goal line; the top is cropped if not square. */
  rect: Rect;
  cardSize: Size;
  /** Points per metre from the goal line for slots; below the floor's scale on a short court. */
  depthScale: number;
  /** No card is drawn within this distance of the top edge. */
  controlsHeight: number;
}

function getPreferredCardWidth(courtWidth: number, format: Format): number {
  return clamp(courtWidth * CARD_WIDTH_FRACTIONS[format], MIN_CARD_WIDTH, MAX_CARD_WIDTH);
}

/** Returns the height at which presets are to scale and leave clearHeight free at the top. */
export function getPreferredCourtHeight(
  width: number,
  format: Format,
  clearHeight: number,
): number {
  const cardHeight = getPreferredCardWidth(width, format) * CARD_ASPECT_RATIO;
  return Math.min(
    width,
    clearHeight + cardHeight / 2 + (width / COURT_SIZE_M) * MAX_PRESET_DEPTH_M,
  );
}

/** Returns the height below which the smallest cards of a preset would overlap. */
export function getMinCourtHeight(clearHeight: number): number {
  const cardHeight = MIN_CARD_WIDTH * CARD_ASPECT_RATIO;
  return clearHeight + cardHeight / 2 + (cardHeight + MIN_ROW_GAP) * ROW_COUNT;
}

/** Presets leave clearHeight free at the top; a freely placed card leaves controlsHeight. */
export function getCourtLayout(
  rect: Rect,
  { format, formationId }: FormationRef,
  clearHeight: number,
  controlsHeight: number,
): CourtLayout {
  const floorScale = rect.width / COURT_SIZE_M;
  const maxCardHeight = Math.min(
    floorScale * MIN_PRESET_ROW_GAP_M - MIN_ROW_GAP,
    (rect.height - clearHeight - MIN_ROW_GAP * ROW_COUNT) / (ROW_COUNT + 0.5),
  );
  const cardSize = getCardSize(
    clamp(
      maxCardHeight / CARD_ASPECT_RATIO,
      MIN_CARD_WIDTH,
      getPreferredCardWidth(rect.width, format),
    ),
  );
  const depthScale = clamp(
    (rect.height - clearHeight - cardSize.height / 2) / getPresetDepthM(format, formationId),
    (cardSize.height + MIN_ROW_GAP) / MIN_PRESET_ROW_GAP_M,
    floorScale,
  );
  return { rect, cardSize, depthScale, controlsHeight };
}

/** position is a slot's x and y, from 0 to 1. */
export function getSlotRect(
  { rect, cardSize, depthScale, controlsHeight }: CourtLayout,
  position: Point,
): Rect {
  const left = position.x * rect.width - cardSize.width / 2;
  const top = rect.height - (1 - position.y) * COURT_SIZE_M * depthScale - cardSize.height / 2;
  return {
    ...cardSize,
    left: Math.round(rect.left + clamp(left, 0, rect.width - cardSize.width)),
    top: Math.round(rect.top + clamp(top, controlsHeight, rect.height - cardSize.height)),
  };
}

/** The inverse of getSlotRect, for the centre of a card. */
export function getSlotPosition({ rect, depthScale }: CourtLayout, center: Point): Point {
  return {
    x: (center.x - rect.left) / rect.width,
    y: 1 - (rect.top + rect.height - center.y) / depthScale / COURT_SIZE_M,
  };
}

/** Returns the layout of a court that has no controls on it. */
export function getCourtPreviewLayout(width: number, { format, id }: Formation): CourtLayout {
  const height = Math.ceil(getPreferredCourtHeight(width, format, 24));
  return getCourtLayout({ left: 0, top: 0, width, height }, { format, formationId: id }, 24, 0);
}
