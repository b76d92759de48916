import { clamp } from '../../math';
import { type Block, type BlockProblem, MIN_BLOCK_SEC } from './blocks';

const TIME_STEP_SEC = 5;
const FIT_PASS_COUNT = 8;
/** A variant's blocks differ from equal ones by up to this ratio. */
const LENGTH_VARIATION = 0.3;

/** Splits each segment into its count of blocks. A variant above 0 makes their lengths unequal. */
export function createBlocks(
  { segments }: BlockProblem,
  counts: number[],
  variant: number,
): Block[] {
  const blocks: Block[] = [];
  segments.forEach((segment, segmentIndex) => {
    let { startSec } = segment;
    for (let count = counts[segmentIndex]!; count > 0; count -= 1) {
      const factor = 1 + LENGTH_VARIATION * Math.sin(variant * (blocks.length + 1) ** 2);
      const minEndSec = Math.max(
        segment.earliestSec,
        startSec + (startSec > segment.startSec ? MIN_BLOCK_SEC : 0),
      );
      const maxEndSec = segment.endSec - (count - 1) * MIN_BLOCK_SEC;
      const fromSec = startSec - (startSec > segment.startSec ? 0 : segment.leadSec);
      const lengthSec = Math.round((factor * (segment.endSec - fromSec)) / count);
      const endSec = count === 1 ? maxEndSec : clamp(fromSec + lengthSec, minEndSec, maxEndSec);
      blocks.push({ segmentIndex, startSec, endSec, candidateIndices: [] });
      startSec = endSec;
    }
  });
  return blocks;
}

/** Moves the changes during play so as to minimise the squares of owedSec, which it updates. */
export function fitChangeTimes(problem: BlockProblem, blocks: Block[], owedSec: number[]): void {
  const weights = problem.candidates.map((candidate) => candidate.weight);
  const changes = blocks.flatMap((block, blockIndex) => {
    const next = blocks[blockIndex + 1];
    if (next?.segmentIndex !== block.segmentIndex) return [];
    const outgoing = block.candidateIndices.filter(
      (index) => !next.candidateIndices.includes(index),
    );
    const incoming = next.candidateIndices.filter(
      (index) => !block.candidateIndices.includes(index),
    );
    const segment = problem.segments[block.segmentIndex]!;
    const locksSec = [...outgoing, ...incoming].map(
      (index) => problem.candidates[index]!.lockedUntilSec,
    );
    return {
      block,
      next,
      outgoing,
      incoming,
      segment,
      earliestSec: Math.max(segment.earliestSec, ...locksSec),
    };
  });
  for (let pass = 1; pass <= FIT_PASS_COUNT; pass += 1) {
    let hasMoved = false;
    for (const { block, next, outgoing, incoming, segment, earliestSec } of changes) {
      let gradient = 0;
      let weight = 1e-9;
      for (let pairIndex = 0; pairIndex < outgoing.length; pairIndex += 1) {
        const outIndex = outgoing[pairIndex]!;
        const inIndex = incoming[pairIndex]!;
        gradient += weights[outIndex]! * owedSec[outIndex]! - weights[inIndex]! * owedSec[inIndex]!;
        weight += weights[outIndex]! + weights[inIndex]!;
      }
      // Overshooting converges in fewer passes; the last pass rounds.
      const isLast = pass === FIT_PASS_COUNT;
      const stepSec = isLast ? TIME_STEP_SEC : 1;
      const remainingSec = segment.endSec - block.endSec - ((isLast ? 1 : 1.5) * gradient) / weight;
      const endSec = clamp(
        segment.endSec - Math.round(remainingSec / stepSec) * stepSec,
        Math.max(
          earliestSec,
          block.startSec > segment.startSec ? block.startSec + MIN_BLOCK_SEC : 0,
        ),
        next.endSec - MIN_BLOCK_SEC,
      );
      if (endSec === block.endSec) continue;
      hasMoved = true;
      for (let pairIndex = 0; pairIndex < outgoing.length; pairIndex += 1) {
        owedSec[outgoing[pairIndex]!]! -= endSec - block.endSec;
        owedSec[incoming[pairIndex]!]! += endSec - block.endSec;
      }
      block.endSec = next.startSec = endSec;
    }
    if (!hasMoved) pass = Math.max(pass, FIT_PASS_COUNT - 1);
  }
}
