import { type Block, type BlockProblem, getBlockSec, MIN_BLOCK_SEC } from './blocks';

/** A plan should still fit when every change is made this late. */
const EXPECTED_DELAY_SEC = 30;
/** The cost of one second of each fault. */
const COSTS = {
  spread: 0.1,
  excessSpread: 3,
  disorder: 0.3,
  longBlock: 1,
  longWait: 0.15,
  lostDelay: 10,
  goalkeeperError: 2,
  belowMinimum: 50,
};

/** Plans whose spread is within this are about as even. */
export function getToleranceSec({ intervalSec }: BlockProblem): number {
  return intervalSec / 6;
}

/** Rises with each block, and with its difference from intervalSec. */
export function getLengthCost(lengthSec: number, intervalSec: number): number {
  const excessSec = Math.max(0, lengthSec - 1.4 * intervalSec);
  return 1 + 20 * (lengthSec / intervalSec - 1) ** 2 + COSTS.longBlock * excessSec;
}

/** Returns the most minus the least of the field players' owedSec. */
export function getSpreadSec({ candidates }: BlockProblem, owedSec: number[]): number {
  const fieldOwedSec = owedSec.filter((_, index) => candidates[index]!.weight === 1);
  return Math.max(0, Math.max(...fieldOwedSec) - Math.min(...fieldOwedSec));
}

/** Returns how much more a player whom the next change benches is owed than one who plays on. */
function getOrderInversionSec({ candidates, isAtBreak }: BlockProblem, blocks: Block[]): number {
  const nextBlock = blocks[isAtBreak ? 0 : 1];
  let benchSec = -Infinity;
  let courtSec = Infinity;
  candidates.forEach(({ weight, targetSec, isOnCourt }, index) => {
    if (!nextBlock || weight < 1) return;
    const owedSec = targetSec - (isOnCourt ? nextBlock.startSec - blocks[0]!.startSec : 0);
    if (nextBlock.candidateIndices.includes(index)) courtSec = Math.min(courtSec, owedSec);
    else benchSec = Math.max(benchSec, owedSec);
  });
  return Math.max(0, benchSec - courtSec);
}

/** Unevenness costs most. Among plans about as even, fewer changes and shorter waits cost less. */
export function getPlanCost(problem: BlockProblem, blocks: Block[], owedSec: number[]): number {
  const { candidates, segments, intervalSec } = problem;
  const spreadSec = getSpreadSec(problem, owedSec);
  let cost =
    COSTS.spread * spreadSec +
    COSTS.excessSpread * Math.max(0, spreadSec - getToleranceSec(problem));
  const turnEndsSec: number[] = [];
  let longestWaitSec = 1.5 * intervalSec;
  for (const block of blocks) {
    const segment = segments[block.segmentIndex]!;
    cost += getLengthCost(
      getBlockSec(block) + (block.startSec > segment.startSec ? 0 : segment.leadSec),
      intervalSec,
    );
    if (block.startSec > segment.startSec) {
      const laterCount = blocks.filter(
        ({ startSec }) => startSec > block.startSec && startSec < segment.endSec,
      ).length;
      const requiredSec = MIN_BLOCK_SEC + laterCount * (MIN_BLOCK_SEC + EXPECTED_DELAY_SEC);
      cost += COSTS.lostDelay * Math.max(0, block.startSec + requiredSec - segment.endSec);
    }
    for (const index of block.candidateIndices) {
      const { isOnCourt, changedAtSec } = candidates[index]!;
      const offSinceSec = turnEndsSec[index] ?? (isOnCourt ? blocks[0]!.startSec : changedAtSec);
      longestWaitSec = Math.max(longestWaitSec, block.startSec - offSinceSec);
      turnEndsSec[index] = block.endSec;
    }
  }
  cost += COSTS.disorder * getOrderInversionSec(problem, blocks);
  candidates.forEach(({ weight, targetSec, minSec }, index) => {
    if (weight < 1)
      cost += COSTS.goalkeeperError * Math.max(0, Math.abs(owedSec[index]!) - intervalSec / 2);
    cost += COSTS.belowMinimum * Math.max(0, minSec - targetSec + owedSec[index]!);
  });
  return cost + COSTS.longWait * (longestWaitSec - 1.5 * intervalSec);
}
