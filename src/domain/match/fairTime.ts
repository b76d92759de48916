import { isInFieldRotation, type PlayerState } from './replayState';

const LOW_SHARE_RATIO = 0.7;
const MIN_DEFICIT_SEC = 60;

/** True when field time is at most 70% of the even share and at least a minute short of it. */
export function isBelowEvenShare({ courtSec, goalkeeperSec, evenShareSec }: PlayerState): boolean {
  const fieldSec = courtSec - goalkeeperSec;
  return evenShareSec - fieldSec >= MIN_DEFICIT_SEC && fieldSec <= evenShareSec * LOW_SHARE_RATIO;
}

/** Sorts by court time, ascending, with sent-off players last. */
export function sortByLeastPlayed(players: readonly PlayerState[]): PlayerState[] {
  return [...players].sort(
    (left, right) =>
      Number(left.isSentOff) - Number(right.isSentOff) ||
      left.courtSec - right.courtSec ||
      left.shirtNumber - right.shirtNumber,
  );
}

export function getBenchPlayers(players: readonly PlayerState[]): PlayerState[] {
  return sortByLeastPlayed(players.filter((player) => player.isAvailable && !player.slotId));
}

export function getLeastPlayed(players: readonly PlayerState[], count: number): PlayerState[] {
  return sortByLeastPlayed(players.filter(isInFieldRotation)).slice(0, count);
}

/** The playerId at each bench index; null is a gap that a card left. */
export type BenchOrder = readonly (string | null)[];

/**
 * Updates order to hold exactly benchIds without moving a card that stays: a card that leaves
 * becomes a gap, and a card that joins takes an index vacated in this update, or else the first
 * gap. Returns order itself if unchanged.
 */
export function reconcileBenchOrder(order: BenchOrder, benchIds: readonly string[]): BenchOrder {
  const joiningIds = benchIds.filter((playerId) => !order.includes(playerId));
  const hasLeft = (playerId: string | null) => playerId !== null && !benchIds.includes(playerId);
  if (joiningIds.length === 0 && !order.some(hasLeft)) return order;
  const nextOrder = order
    .map((playerId) => (hasLeft(playerId) ? (joiningIds.shift() ?? null) : playerId))
    .map((playerId) => playerId ?? joiningIds.shift() ?? null);
  return [...nextOrder, ...joiningIds];
}
