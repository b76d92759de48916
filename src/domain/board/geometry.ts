// All values are in points. The functions marked as worklets also run on the UI thread.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  left: number;
  top: number;
}

export const MIN_CARD_SIDE = 44;
export const MAX_CARD_WIDTH = 144;
/** The limit on a card's height divided by its width. */
export const MAX_CARD_ASPECT_RATIO = 1.18;

export function getCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.left + rect.width / 2, y: rect.top + rect.height / 2 };
}

export function containsPoint(rect: Rect, point: Point, margin: number): boolean {
  'worklet';
  const center = getCenter(rect);
  return (
    Math.abs(point.x - center.x) <= rect.width / 2 + margin &&
    Math.abs(point.y - center.y) <= rect.height / 2 + margin
  );
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}
