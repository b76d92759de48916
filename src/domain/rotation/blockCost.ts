import { type Block, type BlockProblem, getBlockSec, MIN_BLOCK_SEC } from './blocks';

/** A plan should still fit when every change is made this late. */
const EXPECTED_DELAY_SEC = 30;
const SL = 10,
  WAIT = 10,
  TOL = 8;

/** Plans whose spread is within this are about as even. */
export function getToleranceSec({ intervalSec }: BlockProblem): number {
  return intervalSec / TOL;
}

/** Rises with each block, and with its difference from intervalSec. */
export function getLengthCost(lengthSec: number, intervalSec: number): number {
  return 1 + 20 * (lengthSec / intervalSec - 1) ** 2;
}

/** Returns the most minus the least of the field players' owedSec. */
export function getSpreadSec({ candidates }: BlockProblem, owedSec: number[]): number {
  const fieldOwedSec = owedSec.filter((_, index) => candidates[index]!.weight === 1);
  return Math.max(0, Math.max(...fieldOwedSec) - Math.min(...fieldOwedSec));
}

/** Unevenness costs most. Among plans about as even, fewer changes and shorter waits cost less. */
export function getPlanCost(problem: BlockProblem, blocks: Block[], owedSec: number[]): number {
  const { candidates, segments, intervalSec } = problem;
  const spreadSec = getSpreadSec(problem, owedSec);
  let cost = spreadSec / 10 + 3 * Math.max(0, spreadSec - getToleranceSec(problem));
  const turnEndsSec: number[] = [];
  let longestWaitSec = 1.5 * intervalSec;
  for (const block of blocks) {
    const segment = segments[block.segmentIndex]!;
    cost += getLengthCost(getBlockSec(block), intervalSec);
    if (block.startSec > segment.startSec) {
      const laterCount = blocks.filter(
        ({ startSec }) => startSec > block.startSec && startSec < segment.endSec,
      ).length;
      const requiredSec = MIN_BLOCK_SEC + laterCount * (MIN_BLOCK_SEC + EXPECTED_DELAY_SEC);
      cost += SL * Math.max(0, block.startSec + requiredSec - segment.endSec);
    }
    for (const index of block.candidateIndices) {
      const { isOnCourt, changedAtSec } = candidates[index]!;
      const offSinceSec = turnEndsSec[index] ?? (isOnCourt ? blocks[0]!.startSec : changedAtSec);
      longestWaitSec = Math.max(longestWaitSec, block.startSec - offSinceSec);
      turnEndsSec[index] = block.endSec;
    }
  }
  candidates.forEach(({ weight, needsFieldTurn }, index) => {
    if (weight < 1) cost += 2 * Math.max(0, Math.abs(owedSec[index]!) - intervalSec / 2);
    if (needsFieldTurn && turnEndsSec[index] === undefined) cost += 1000;
  });
  return cost + (longestWaitSec - 1.5 * intervalSec) / WAIT;
}
