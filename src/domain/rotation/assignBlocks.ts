import { type Block, type BlockProblem, type Candidate, getBlockSec } from './blocks';

/** A second of waiting, or of the current turn, counts as this much time owed. */
const WAIT_WEIGHT = 0.05;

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
    const { isOnCourt, changedAtSec, needsFieldTurn } = candidate;
    return { candidate, index, isOnCourt, changedAtSec, needsFieldTurn, availableSec, priority: 0 };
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
      state.availableSec -= lengthSec;
      if (state.needsFieldTurn && state.availableSec < 1) state.priority = 1e6;
      if (isLocked(problem, blocks, block, state.candidate)) state.priority = -sign * 1e9;
    }
    fieldStates.sort((left, right) => right.priority - left.priority);
    block.candidateIndices = [];
    fieldStates.forEach((state, rank) => {
      const isOnCourt = rank < slotCount && state.priority > -1e9;
      if (isOnCourt !== state.isOnCourt) state.changedAtSec = startSec;
      state.isOnCourt = isOnCourt;
      if (!isOnCourt) return;
      state.needsFieldTurn = false;
      owedSec[state.index]! -= lengthSec;
      block.candidateIndices.push(state.index);
    });
  }
  return owedSec;
}

/**
 * Gives the most owed field player a block of another, alone or in return for a shorter one, where
 * that evens them out most. Updates owedSec, and returns false if no exchange helps.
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
  for (const otherIndex of otherIndices.slice(-4)) {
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
