import { getSlotIds } from '../formations/formation';
import type { Match } from '../match/match';
import type { MatchReplay } from '../match/replay';
import { clamp } from '../math';
import { getCandidates, getSegments } from './blockProblem';
import { proposeRefills, proposeStarters } from './lineupProposals';
import { getLiveDeficitsSec, getRotationPlayers } from './liveFairness';
import { applyPairs, getPairs } from './pairs';
import { getRemainingHalves, isBreakChangePending, type RemainingHalf } from './remainingHalves';
import type { RotationContext } from './rotationContext';
import type { Change, Pair } from './rotationSettings';
import { searchBlocks } from './search/searchBlocks';

/**
 * Returns the changes from the time of replay to full-time, in order. They follow fixedChange, which
 * is in the current half and has been through resolvePairs.
 */
export function planRotation(
  match: Match,
  replay: MatchReplay,
  context: RotationContext,
  fixedChange?: Change,
): Change[] {
  const { interval, excludedIds } = match.rotation;
  if (interval === 'off') return [];
  const halves = getRemainingHalves(match, replay);
  const currentHalf = halves[0]!;
  const players = getRotationPlayers(match, replay, context);

  const changes: Change[] = [];
  let { lineup } = replay;

  function addPairs({ half, originSec }: RemainingHalf, matchSec: number, pairs: Pair[]): void {
    const clockSec = matchSec - originSec;
    const change = changes.find((other) => other.half === half && other.clockSec === clockSec);
    if (change) change.pairs = [...change.pairs, ...pairs];
    else if (pairs.length > 0) changes.push({ half, clockSec, pairs });
    lineup = applyPairs(lineup, pairs);
  }

  const isAtBreak =
    !fixedChange && replay.matchSec === currentHalf.originSec && isBreakChangePending(match);
  const fixedSec = fixedChange && currentHalf.originSec + fixedChange.clockSec;
  if (fixedChange) {
    addPairs(currentHalf, fixedSec!, fixedChange.pairs);
    currentHalf.goalkeeperId = lineup.goalkeeper;
  } else if (match.state === 'setup' && context.dayTimes.length > 0) {
    addPairs(currentHalf, 0, proposeStarters(players, getLiveDeficitsSec(match, replay, context)));
  } else if (!isAtBreak) {
    addPairs(currentHalf, replay.matchSec, getPairs(lineup, currentHalf.goalkeeperId, [], []));
  }
  const refills = proposeRefills(match, replay, lineup, players).filter(({ pair, delaySec }) => {
    const matchSec = replay.matchSec + delaySec;
    const half = halves.find(({ endSec }) => matchSec < endSec || delaySec === 0);
    if (half) addPairs(half, matchSec, [pair]);
    return half;
  });
  for (const half of halves) {
    if (half.goalkeeperId === replay.lineup.goalkeeper) half.goalkeeperId = lineup.goalkeeper;
  }

  const slotIds = getSlotIds(match.format).filter(
    (slotId) => slotId !== 'goalkeeper' && lineup[slotId] && !excludedIds.includes(lineup[slotId]),
  );
  const startSec = clamp(fixedSec ?? 0, replay.matchSec, currentHalf.endSec);
  const start = { match, replay, halves, startSec, lineup, refills };
  const intervalSec = interval === 'breaks' ? match.halfLengthSec : interval;
  const blocks = searchBlocks({
    segments: getSegments(start, intervalSec, fixedSec),
    candidates: getCandidates(start, players, slotIds, context.dayTimes),
    slotCount: slotIds.length,
    intervalSec,
    isAtBreak,
  });
  for (const block of blocks) {
    const half = halves[block.segmentIndex]!;
    const fieldIds = block.candidateIndices.map((index) => players[index]!.playerId);
    addPairs(half, block.startSec, getPairs(lineup, half.goalkeeperId, fieldIds, slotIds));
  }
  return changes.sort((left, right) => left.half - right.half || left.clockSec - right.clockSec);
}
