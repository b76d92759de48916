import type { Slot, SlotId } from '../formations/formation';
import type { BenchOrder } from './benchOrder';
import type { LineupCommand } from '../match/lineupCommands';
import type { Lineup } from '../match/match';
import { getBenchCellRect } from './benchLayout';
import type { BoardLayout } from './boardLayout';
import { type CourtLayout, getSlotPosition, getSlotRect } from './courtLayout';
import { containsPoint, getCenter, type Point, type Rect } from './geometry';

const CARD_HIT_MARGIN = 3;
const MIN_CARD_DISTANCE = 2;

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
  { court, bench }: BoardLayout,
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
    { kind: 'bench', rect: bench.rect },
  ];
}

export function findSourceSlotId(
  targets: readonly DropTarget[],
  playerId: string,
): SlotId | undefined {
  'worklet';
  return targets.find((target) => target.playerId === playerId)?.slotId;
}

/** Returns what releasing drag would act on, or undefined if the card would return. */
export function findDropTarget(targets: readonly DropTarget[], drag: Drag): DropTarget | undefined {
  'worklet';
  const isArea = (target: DropTarget) => target.kind === 'court' || target.kind === 'bench';
  const cards = targets.filter((target) => !isArea(target) && target.playerId !== drag.playerId);
  const hit =
    cards.find(({ rect }) => containsPoint(rect, drag.pointer, CARD_HIT_MARGIN)) ??
    cards.find(({ rect }) => containsPoint(rect, drag.cardCenter, 0)) ??
    targets.find((target) => isArea(target) && containsPoint(target.rect, drag.pointer, 0));
  if (findSourceSlotId(targets, drag.playerId) || hit?.kind === 'slot') return hit;
  if (hit?.kind !== 'court') return undefined;
  const getDistance = ({ rect }: DropTarget) =>
    Math.hypot(getCenter(rect).x - drag.pointer.x, getCenter(rect).y - drag.pointer.y);
  const emptySlots = cards.filter((target) => !target.playerId);
  return emptySlots.sort((left, right) => getDistance(left) - getDistance(right))[0] ?? hit;
}

/** Moves the dragged card's centre by the shortest distance out of each slot that it overlaps. */
function resolveOverlaps(targets: readonly DropTarget[], drag: Drag): Point {
  const otherSlots = targets.filter(({ slotId, playerId }) => slotId && playerId !== drag.playerId);
  return otherSlots.reduce(({ x, y }, { rect }) => {
    const center = getCenter(rect);
    const overlapX = rect.width + MIN_CARD_DISTANCE - Math.abs(x - center.x);
    const overlapY = rect.height + MIN_CARD_DISTANCE - Math.abs(y - center.y);
    if (overlapX <= 0 || overlapY <= 0) return { x, y };
    return overlapX < overlapY
      ? { x: x + (x < center.x ? -overlapX : overlapX), y }
      : { x, y: y + (y < center.y ? -overlapY : overlapY) };
  }, drag.cardCenter);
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
  return { type: 'moveSlot', slotId, ...getSlotPosition(court, resolveOverlaps(targets, drag)) };
}
