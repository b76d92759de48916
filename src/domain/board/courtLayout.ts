import { COURT_SIZE_M } from '../formations/courtGeometry';
import type { Format, Formation } from '../formations/formation';
import { MAX_PRESET_DEPTH_M, MIN_PRESET_ROW_GAP_M } from '../formations/presets';
import { clamp } from '../math';
import {
  isOverlapping,
  MAX_CARD_ASPECT_RATIO,
  MAX_CARD_WIDTH,
  MIN_CARD_SIDE,
  type Point,
  type Rect,
  type Size,
} from './geometry';

/** Card width as a fraction of the court's width; every preset of the format has room for it. */
const CARD_WIDTH_FRACTIONS: Record<Format, number> = { 6: 0.183, 5: 0.188, 4: 0.215, 3: 0.23 };
const ROW_GAP = 2;
/** The depth of the deepest preset, in rows of cards. */
const ROW_COUNT = MAX_PRESET_DEPTH_M / MIN_PRESET_ROW_GAP_M;

export type CourtFormation = Pick<Formation, 'format' | 'slots'>;

export interface CourtLayout {
  /** The visible floor. Its bottom edge is the goal line; the top is cropped if not square. */
  rect: Rect;
  cardSize: Size;
  /** Points per metre from the goal line for slots; below the floor's scale on a short court. */
  depthScale: number;
  /** No card is drawn within this distance of the top edge. */
  topInset: number;
}

export function getMaxCardSize(courtWidth: number, format: Format): Size {
  const width = Math.min(courtWidth * CARD_WIDTH_FRACTIONS[format], MAX_CARD_WIDTH);
  const rowHeight = (courtWidth / COURT_SIZE_M) * MIN_PRESET_ROW_GAP_M - ROW_GAP;
  return {
    width: Math.floor(width),
    height: Math.floor(Math.min(width * MAX_CARD_ASPECT_RATIO, rowHeight)),
  };
}

/** Returns the court height that the deepest preset needs with cards of cardHeight. */
export function getCourtHeight(cardHeight: number, topInset: number): number {
  return Math.ceil(topInset + cardHeight / 2 + (cardHeight + ROW_GAP) * ROW_COUNT);
}

/** position is a slot's x and y, from 0 to 1. */
export function getSlotRect(
  { rect, cardSize, depthScale, topInset }: CourtLayout,
  position: Point,
): Rect {
  const left = position.x * rect.width - cardSize.width / 2;
  const top = rect.height - (1 - position.y) * COURT_SIZE_M * depthScale - cardSize.height / 2;
  return {
    ...cardSize,
    left: Math.round(rect.left + clamp(left, 0, rect.width - cardSize.width)),
    top: Math.round(rect.top + clamp(top, topInset, rect.height - cardSize.height)),
  };
}

/** The inverse of getSlotRect, for the centre of a card. */
export function getSlotPosition({ rect, depthScale }: CourtLayout, center: Point): Point {
  return {
    x: (center.x - rect.left) / rect.width,
    y: 1 - (rect.top + rect.height - center.y) / depthScale / COURT_SIZE_M,
  };
}

function hasOverlap(court: CourtLayout, slots: readonly Point[]): boolean {
  const rects = slots.map((slot) => getSlotRect(court, slot));
  return rects.some((rect) => rects.some((other) => other !== rect && isOverlapping(rect, other)));
}

/**
 * depthScale does not depend on slots, so moving a slot or saving a formation moves no other card.
 * Cards shrink only for slots that were positioned closer together on another screen size.
 */
export function fitCourtLayout(
  rect: Rect,
  { format, slots }: CourtFormation,
  topInset: number,
): CourtLayout {
  const maxSize = getMaxCardSize(rect.width, format);
  const slotAreaHeight = rect.height - topInset;
  const height = Math.min(
    maxSize.height,
    Math.floor((slotAreaHeight - ROW_GAP * ROW_COUNT) / (ROW_COUNT + 0.5)),
  );
  const depthScale = Math.min(
    (slotAreaHeight - height / 2) / MAX_PRESET_DEPTH_M,
    rect.width / COURT_SIZE_M,
  );
  for (let maxSide = Math.max(maxSize.width, height); ; maxSide -= 1) {
    const cardSize = { width: Math.min(maxSize.width, maxSide), height: Math.min(height, maxSide) };
    const court = { rect, cardSize, depthScale, topInset };
    if (maxSide <= MIN_CARD_SIDE || !hasOverlap(court, slots)) return court;
  }
}

/** Returns the layout of a court that has no controls on it. */
export function getCourtPreviewLayout(width: number, formation: CourtFormation): CourtLayout {
  const height = getCourtHeight(getMaxCardSize(width, formation.format).height, 12);
  return fitCourtLayout({ left: 0, top: 0, width, height }, formation, 0);
}
