import { getSlotIds } from '../formations/formation';
import { findSlotId } from '../match/lineup';
import type { Lineup, Match } from '../match/match';
import type { MatchReplay } from '../match/replay';
import type { PlayerState } from '../match/replayState';
import { sumValues } from '../math';
import { getFieldTargetsSec, hasGoalkeeperTime, needsFieldTurn } from './fieldTargets';
import { getLiveDeficitsSec, getOwedOrder } from './liveFairness';
import { applyPairs, getPairs, getVacancySec } from './pairs';
import { getRemainingHalves, isBreakUnchanged, type RemainingHalf } from './remainingHalves';
import type { RotationContext } from './rotationContext';
import type { Change, Pair } from './rotationSettings';
import { MIN_BLOCK_SEC } from './blocks';
import { searchBlocks } from './searchBlocks';

/** A substitute is offered a starter's slot when owed this much more. */
const STARTER_MARGIN_SEC = 60;
const GOALKEEPER_WEIGHT = 0.15;
/** A change is fixed from this long before it is due, so a new plan gives at least this notice. */
export const NOTICE_SEC = 30;

/** players are the rotation's, most owed first, here and below. */
function proposeStarters(
  players: readonly PlayerState[],
  deficitsSec: Map<string, number>,
): Pair[] {
  const starters = players.filter(({ slotId }) => slotId && slotId !== 'goalkeeper');
  return players.flatMap(({ playerId: inId, slotId }) => {
    const starter = slotId ? undefined : starters.pop();
    const isOwedMore =
      starter && deficitsSec.get(inId)! - deficitsSec.get(starter.playerId)! >= STARTER_MARGIN_SEC;
    return isOwedMore ? { inId, outId: starter.playerId, slotId: starter.slotId! } : [];
  });
}

/** Gives each empty slot of lineup to the most owed substitute, from the time it may be filled. */
function proposeRefills(
  match: Match,
  replay: MatchReplay,
  lineup: Lineup,
  players: readonly PlayerState[],
) {
  const substitutes = players
    .filter(({ playerId, slotId }) => !slotId && !findSlotId(lineup, playerId))
    .sort((left, right) => left.suspensionRemainingSec - right.suspensionRemainingSec);
  return getSlotIds(match.format).flatMap((slotId) => {
    const goalkeeperIndex = substitutes.findIndex(
      ({ playerId, goalkeeperSec }) =>
        slotId === 'goalkeeper' &&
        (goalkeeperSec > 0 || match.rotation.goalkeeperIds.includes(playerId)),
    );
    const [player] = lineup[slotId] ? [] : substitutes.splice(Math.max(0, goalkeeperIndex), 1);
    if (!player) return [];
    const delaySec = Math.max(getVacancySec(replay, slotId), player.suspensionRemainingSec);
    return { pair: { inId: player.playerId, outId: null, slotId }, delaySec };
  });
}

/** A half may have a few more changes than the interval gives, where that evens out the time. */
function getMaxBlockCount(match: Match, { half, startSec, endSec }: RemainingHalf): number {
  const { interval } = match.rotation;
  if (typeof interval !== 'number') return 1;
  const groupIds = match.events.flatMap(
    (event) => (event.half === half && event.clockSec > 0 && event.groupId) || [],
  );
  const halfCount =
    Math.round(match.halfLengthsSec[half - 1]! / interval) + (interval > 300 ? 1 : 2);
  return Math.max(halfCount - new Set(groupIds).size, Math.round((endSec - startSec) / interval));
}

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
  const { originSec, startSec: nowSec } = halves[0]!;
  const players = getOwedOrder(match, replay, context).filter(
    ({ playerId, isSentOff }) => !isSentOff && !excludedIds.includes(playerId),
  );

  const changes: Change[] = [];
  let { lineup } = replay;
  function addPairs(
    matchSec: number,
    pairs: Pair[],
    remainingHalf = halves.find(({ endSec }) => matchSec < endSec || matchSec === nowSec),
  ): void {
    lineup = applyPairs(lineup, pairs);
    if (!remainingHalf || pairs.length === 0) return;
    const time = { half: remainingHalf.half, clockSec: matchSec - remainingHalf.originSec };
    const change = changes.find(
      ({ half, clockSec }) => half === time.half && clockSec === time.clockSec,
    );
    if (change) change.pairs = [...change.pairs, ...pairs];
    else changes.push({ ...time, pairs });
  }

  const fixedSec = fixedChange ? originSec + fixedChange.clockSec : nowSec;
  if (fixedChange) addPairs(fixedSec, fixedChange.pairs, halves[0]);
  else if (match.state === 'setup' && context.dayTimes.length > 0) {
    addPairs(nowSec, proposeStarters(players, getLiveDeficitsSec(match, replay, context)));
  }
  const startSec = Math.min(Math.max(nowSec, fixedSec), halves[0]!.endSec);
  const refills = proposeRefills(match, replay, lineup, players);
  for (const { pair, delaySec } of refills) addPairs(nowSec + delaySec, [pair]);
  for (const half of halves) {
    if (!half.goalkeeperId || (fixedChange && half === halves[0]))
      half.goalkeeperId = lineup.goalkeeper;
  }

  // The search starts from lineup at startSec. offsetsSec corrects for the time that differs from it.
  const fieldSlotIds = getSlotIds(match.format)
    .slice(1)
    .filter((slotId) => lineup[slotId] && !excludedIds.includes(lineup[slotId]));
  const isOnField = (source: Lineup, playerId: string) =>
    fieldSlotIds.some((slotId) => source[slotId] === playerId);
  const delaysSec = players.map(
    (player) =>
      refills.find(({ pair }) => pair.inId === player.playerId)?.delaySec ??
      player.suspensionRemainingSec,
  );
  const offsetsSec = players.map(
    ({ playerId }, index) =>
      (isOnField(replay.lineup, playerId) ? startSec - nowSec : 0) -
      (isOnField(lineup, playerId) ? delaysSec[index]! : 0),
  );
  const fieldSec = fieldSlotIds.length * (halves.at(-1)!.endSec - startSec) + sumValues(offsetsSec);
  const targetsSec = getFieldTargetsSec(players, halves, fieldSec, context.dayTimes);
  const lastChangeSec = Math.max(
    fixedChange ? startSec : originSec,
    ...replay.entries
      .flatMap(({ event, matchSec }) => (event.type === 'sub' ? matchSec : []))
      .slice(-1),
    ...refills.map(({ delaySec }) => nowSec + delaySec),
  );

  const blocks = searchBlocks({
    slotCount: fieldSlotIds.length,
    intervalSec: interval === 'breaks' ? match.halfLengthSec : interval,
    isAtBreak: !fixedChange && isBreakUnchanged(match),
    segments: halves.map((half) => ({
      startSec: Math.max(half.startSec, startSec),
      endSec: half.endSec,
      earliestSec: Math.max(
        Math.max(half.originSec, lastChangeSec) + MIN_BLOCK_SEC,
        startSec + NOTICE_SEC,
      ),
      maxBlockCount: getMaxBlockCount(match, half),
    })),
    candidates: players.map((player, index) => ({
      targetSec: targetsSec[index]! - offsetsSec[index]!,
      isOnCourt: isOnField(lineup, player.playerId),
      changedAtSec:
        findSlotId(lineup, player.playerId) === player.slotId
          ? nowSec - (player.slotId ? player.turnSec : player.waitSec)
          : startSec,
      lockedUntilSec:
        delaysSec[index]! > 0
          ? nowSec + delaysSec[index]! + NOTICE_SEC
          : refills.some(({ pair }) => pair.inId === player.playerId)
            ? nowSec + 1
            : 0,
      isGoalkeeper: halves.map(({ goalkeeperId }) => goalkeeperId === player.playerId),
      needsFieldTurn: needsFieldTurn(player, halves),
      weight: hasGoalkeeperTime(player, halves) ? GOALKEEPER_WEIGHT : 1,
    })),
  });
  for (const { segmentIndex, startSec: matchSec, candidateIndices } of blocks) {
    const half = halves[segmentIndex]!;
    const fieldIds = candidateIndices.map((index) => players[index]!.playerId);
    addPairs(matchSec, getPairs(lineup, half.goalkeeperId, fieldIds, fieldSlotIds), half);
  }
  return changes.sort((left, right) => left.half - right.half || left.clockSec - right.clockSec);
}
