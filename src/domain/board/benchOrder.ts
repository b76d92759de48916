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
