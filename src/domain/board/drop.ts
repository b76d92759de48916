import type { Slot, SlotId } from '../formations/formation';
import type { BenchOrder } from './benchOrder';
import type { LineupCommand } from '../match/lineupCommands';
import type { Lineup } from '../match/match';
import { getBenchCellRect } from './benchLayout';
import type { BoardLayout } from './boardLayout';
import { type CourtLayout, getSlotPosition, getSlotRect } from './courtLayout';
import {
  containsPoint,
  getCenter,
  getDistance,
  isOverlapping,
  type Point,
  type Rect,
} from './geometry';

const CARD_HIT_MARGIN = 3;
const MIN_CARD_GAP = 2;

export interface DropTarget {
  /** A "slot" is empty or holds a court card; "court" and "bench" are the free areas. */
  kind: 'slot' | 'benchCard' | 'court' | 'bench';
  rect: Rect;
  slotId?: SlotId;
  playerId?: string;
}

/** The state of a dragged card. */
export interface Drag {
  playerId: string;
  pointer: Point;
  cardCenter: Point;
}

export function getDropTargets(
  { court, bench, dropZone }: BoardLayout,
  slots: readonly Slot[],
  lineup: Lineup,
  benchOrder: BenchOrder,
): DropTarget[] {
  return [
    ...slots.map((slot): DropTarget => ({
      kind: 'slot',
      rect: getSlotRect(court, slot),
      slotId: slot.slotId,
      playerId: lineup[slot.slotId],
    })),
    ...benchOrder.flatMap((playerId, cellIndex): DropTarget[] =>
      playerId ? [{ kind: 'benchCard', rect: getBenchCellRect(bench, cellIndex), playerId }] : [],
    ),
    { kind: 'court', rect: court.rect },
    { kind: 'bench', rect: dropZone },
  ];
}

export function findSourceSlotId(
  targets: readonly DropTarget[],
  playerId: string,
): SlotId | undefined {
  'worklet';
  return targets.find((target) => target.playerId === playerId)?.slotId;
}

/** True once the card is half its size or more from rect; a shorter drag is an imprecise tap. */
function hasLeftOrigin(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  const origin = getCenter(rect);
  return Math.hypot((x - origin.x) / rect.width, (y - origin.y) / rect.height) >= 0.5;
}

/** Returns what releasing drag would act on, or undefined if the card would return. */
export function findDropTarget(targets: readonly DropTarget[], drag: Drag): DropTarget | undefined {
  'worklet';
  const source = targets.find((target) => target.playerId === drag.playerId);
  if (!source || !hasLeftOrigin(source.rect, drag.cardCenter)) return undefined;
  const isArea = (target: DropTarget) => target.kind === 'court' || target.kind === 'bench';
  const cards = targets.filter((target) => !isArea(target) && target !== source);
  const area = targets.find(
    (target) => isArea(target) && containsPoint(target.rect, drag.pointer, 0),
  );
  // In the drop zone only the pointer counts, since the card also covers the bench cards there.
  const hit =
    cards.find(({ rect }) => containsPoint(rect, drag.pointer, CARD_HIT_MARGIN)) ??
    (area?.kind === 'bench'
      ? area
      : (cards.find(({ rect }) => containsPoint(rect, drag.cardCenter, 0)) ?? area));
  if (source.slotId || hit?.kind === 'slot') return hit;
  if (hit?.kind !== 'court') return undefined;
  const getPointerDistance = ({ rect }: DropTarget) => getDistance(getCenter(rect), drag.pointer);
  const emptySlots = cards.filter((target) => !target.playerId);
  return (
    emptySlots.sort((left, right) => getPointerDistance(left) - getPointerDistance(right))[0] ?? hit
  );
}

/** Returns the slot position nearest to the dragged card at which it overlaps no other slot. */
function findFreePosition(
  targets: readonly DropTarget[],
  { playerId, cardCenter }: Drag,
  court: CourtLayout,
): Point | null {
  const otherRects = targets
    .filter((target) => target.slotId && target.playerId !== playerId)
    .map(({ rect }) => rect);
  const getCandidates = (axis: keyof Point, cardSide: number) => [
    cardCenter[axis],
    ...otherRects.flatMap((rect) =>
      [-1, 1].map((sign) => getCenter(rect)[axis] + sign * (cardSide + MIN_CARD_GAP)),
    ),
  ];
  const [center] = getCandidates('x', court.cardSize.width)
    .flatMap((x) =>
      getCandidates('y', court.cardSize.height).map((y) =>
        getSlotRect(court, getSlotPosition(court, { x, y })),
      ),
    )
    .filter((rect) => !otherRects.some((other) => isOverlapping(rect, other)))
    .map(getCenter)
    .sort((left, right) => getDistance(left, cardCenter) - getDistance(right, cardCenter));
  return center ? getSlotPosition(court, center) : null;
}

/** Returns the command for releasing drag, "courtFull" if it is refused, or null for no effect. */
export function resolveDrop(
  targets: readonly DropTarget[],
  drag: Drag,
  court: CourtLayout,
): LineupCommand | 'courtFull' | null {
  const target = findDropTarget(targets, drag);
  const slotId = findSourceSlotId(targets, drag.playerId);
  if (!target) return null;
  if (target.slotId || target.kind === 'bench') {
    return { type: 'movePlayer', playerId: drag.playerId, slotId: target.slotId ?? null };
  }
  if (!slotId) return 'courtFull';
  if (target.playerId) return { type: 'movePlayer', playerId: target.playerId, slotId };
  const position = findFreePosition(targets, drag, court);
  return position && { type: 'moveSlot', slotId, ...position };
}
