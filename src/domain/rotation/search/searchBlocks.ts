import { clamp, createRange, sumValues } from '../../math';
import { assignBlocks, exchangeBlocks } from './assignBlocks';
import { getLengthCost, getPlanCost, getSpreadSec, getToleranceSec } from './blockCost';
import { type Block, type BlockProblem, MIN_BLOCK_SEC } from './blocks';
import { createBlocks, fitChangeTimes } from './blockTimes';

/** The search ends once the plans that it has tried hold this many blocks. */
const MAX_SEARCHED_BLOCK_COUNT = 240;
const MAX_VARIANT_COUNT = 20;
const MAX_EXCHANGE_COUNT = 2;
/** An exchange breaks the order in which the most owed come on. */
const EXCHANGE_COST = 25;
/** Unequal variants are tried only while they could lower the cost by this much. */
const MIN_VARIANT_GAIN = 20;

/** Returns the block counts to try, one count a segment, with the cost of their equal blocks. */
function listBlockCounts({ segments, intervalSec }: BlockProblem) {
  const ranges = segments.map(({ startSec, endSec, leadSec, earliestSec, maxBlockCount }) => {
    const maxCount = clamp(
      Math.floor((endSec - earliestSec) / MIN_BLOCK_SEC) + 1,
      1,
      maxBlockCount,
    );
    const minCount = clamp(
      Math.ceil((leadSec + endSec - startSec) / (1.5 * intervalSec)),
      1,
      maxCount,
    );
    return createRange(maxCount).slice(minCount - 1);
  });
  return ranges
    .reduce<number[][]>(
      // After the second segment, only counts that do not rise are tried.
      (lists, range, segmentIndex) =>
        lists.flatMap((list) =>
          range
            .filter((count) => segmentIndex < 2 || count === range[0] || count <= list.at(-1)!)
            .slice(segmentIndex < 2 ? 0 : -2)
            .map((count) => [...list, count]),
        ),
      [[]],
    )
    .map((counts) => ({
      counts,
      minCost: sumValues(
        segments.map(
          ({ startSec, endSec, leadSec }, index) =>
            counts[index]! *
            getLengthCost((leadSec + endSec - startSec) / counts[index]!, intervalSec),
        ),
      ),
    }))
    .sort((left, right) => left.minCost - right.minCost);
}

/** Searches over the number and the times of the changes for the most even blocks. */
export function searchBlocks(problem: BlockProblem): Block[] {
  const options = listBlockCounts(problem);
  let best = { cost: Infinity, blocks: [] as Block[] };
  let searchedCount = 0;
  for (let variant = 0; variant < MAX_VARIANT_COUNT; variant += 1) {
    for (const { counts, minCost } of options) {
      if (minCost + (variant > 0 ? MIN_VARIANT_GAIN : 0) >= best.cost) break;
      if (searchedCount >= MAX_SEARCHED_BLOCK_COUNT) return best.blocks;
      const blocks = createBlocks(problem, counts, variant);
      const owedSec = assignBlocks(problem, blocks);
      fitChangeTimes(problem, blocks, owedSec);
      for (let exchangeCount = 0; ; exchangeCount += 1) {
        const cost = getPlanCost(problem, blocks, owedSec) + exchangeCount * EXCHANGE_COST;
        if (cost < best.cost) best = { cost, blocks: blocks.map((block) => ({ ...block })) };
        const isEven = getSpreadSec(problem, owedSec) <= getToleranceSec(problem);
        if (isEven || exchangeCount === MAX_EXCHANGE_COUNT) break;
        if (exchangeBlocks(problem, blocks, owedSec, (-1) ** exchangeCount))
          fitChangeTimes(problem, blocks, owedSec);
      }
      searchedCount += blocks.length;
    }
  }
  return best.blocks;
}
