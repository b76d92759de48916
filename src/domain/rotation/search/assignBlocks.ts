import { type Block, type BlockProblem, type Candidate, getBlockSec } from './blocks';

/** A second of waiting, or of the current turn, counts as this much time owed. */
const WAIT_WEIGHT = 0.05;
const GOALKEEPER_PRIORITY_FACTOR = 2.5;
const EXCHANGE_PARTNER_COUNT = 4;
const REQUIRED_PRIORITY = 1e6;
const LOCKED_PRIORITY = 1e9;

function isLocked(
  { isAtBreak }: BlockProblem,
  blocks: Block[],
  block: Block,
  candidate: Candidate,
) {
  return (block === blocks[0] && !isAtBreak) || block.startSec < candidate.lockedUntilSec;
}

/** Gives each block to the most owed. Returns the time that each candidate is then still owed. */
export function assignBlocks(problem: BlockProblem, blocks: Block[]): number[] {
  const { candidates, segments, slotCount } = problem;
  const owedSec = candidates.map((candidate) => candidate.targetSec);
  const states = candidates.map((candidate, index) => {
    let availableSec = 0;
    segments.forEach(({ startSec, endSec }, segmentIndex) => {
      if (!candidate.isGoalkeeper[segmentIndex]) availableSec += endSec - startSec;
    });
    const { isOnCourt, changedAtSec, minSec } = candidate;
    return { candidate, index, isOnCourt, changedAtSec, minSec, availableSec, priority: 0 };
  });
  for (const block of blocks) {
    const { segmentIndex, startSec } = block;
    const lengthSec = getBlockSec(block);
    const fieldStates = states.filter((state) => !state.candidate.isGoalkeeper[segmentIndex]);
    for (const state of fieldStates) {
      const sign = state.isOnCourt ? -1 : 1;
      state.priority =
        (owedSec[state.index]! + sign * WAIT_WEIGHT * (startSec - state.changedAtSec)) /
        (state.availableSec + 1);
      // A goalkeeper's one field turn should not depend on the half's last change.
      if (state.candidate.weight < 1 && state.minSec > 0)
        state.priority *= GOALKEEPER_PRIORITY_FACTOR;
      state.availableSec -= lengthSec;
      if (state.minSec > state.availableSec) state.priority = REQUIRED_PRIORITY;
      if (isLocked(problem, blocks, block, state.candidate))
        state.priority = -sign * LOCKED_PRIORITY;
    }
    fieldStates.sort((left, right) => right.priority - left.priority);
    block.candidateIndices = [];
    fieldStates.forEach((state, rank) => {
      const isOnCourt = rank < slotCount && state.priority > -LOCKED_PRIORITY;
      if (isOnCourt !== state.isOnCourt) state.changedAtSec = startSec;
      state.isOnCourt = isOnCourt;
      if (!isOnCourt) return;
      state.minSec -= lengthSec;
      owedSec[state.index]! -= lengthSec;
      block.candidateIndices.push(state.index);
    });
  }
  return owedSec;
}

/**
 * Moves one block, or exchanges two, between the most owed field player (the least owed if sign is
 * -1) and another. Updates owedSec, and returns false if no exchange helps.
 */
export function exchangeBlocks(
  problem: BlockProblem,
  blocks: Block[],
  owedSec: number[],
  sign: number,
): boolean {
  const { candidates } = problem;
  const indices = candidates.flatMap(({ weight }, index) => (weight === 1 ? index : []));
  const [index, ...otherIndices] = indices.sort(
    (left, right) => sign * (owedSec[right]! - owedSec[left]!),
  );
  let best = { gain: 1, otherIndex: -1, deltaSec: 0, blocks: [] as (Block | undefined)[] };
  for (const otherIndex of otherIndices.slice(-EXCHANGE_PARTNER_COUNT)) {
    const listBlocks = (onIndex: number, offIndex: number) =>
      blocks.filter(
        (block) =>
          block.candidateIndices.includes(onIndex) &&
          !block.candidateIndices.includes(offIndex) &&
          !isLocked(problem, blocks, block, candidates[onIndex]!) &&
          !isLocked(problem, blocks, block, candidates[offIndex]!),
      );
    const givenBlocks = [undefined, ...listBlocks(index!, otherIndex)];
    for (const taken of [undefined, ...listBlocks(otherIndex, index!)]) {
      for (const given of givenBlocks) {
        const deltaSec = (taken ? getBlockSec(taken) : 0) - (given ? getBlockSec(given) : 0);
        const gain = deltaSec * (owedSec[index!]! - owedSec[otherIndex]! - deltaSec);
        if (gain > best.gain) best = { gain, otherIndex, deltaSec, blocks: [taken, given] };
      }
    }
  }
  if (best.otherIndex < 0) return false;
  for (const block of best.blocks) {
    if (block)
      block.candidateIndices = block.candidateIndices.map((current) =>
        current === index ? best.otherIndex : current === best.otherIndex ? index! : current,
      );
  }
  owedSec[index!]! -= best.deltaSec;
  owedSec[best.otherIndex]! += best.deltaSec;
  return true;
}
