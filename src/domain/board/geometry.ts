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

export const MIN_CARD_WIDTH = 44;
export const CARD_ASPECT_RATIO = 1.08;

export function getCardSize(width: number): Size {
  return { width: Math.floor(width), height: Math.floor(width * CARD_ASPECT_RATIO) };
}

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
