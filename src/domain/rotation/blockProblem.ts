import type { SlotId } from '../formations/formation';
import { findSlotId } from '../match/lineup';
import type { Lineup, Match } from '../match/match';
import type { MatchReplay } from '../match/replay';
import type { PlayerState } from '../match/replayState';
import { clamp, sumValues } from '../math';
import { type Candidate, MIN_BLOCK_SEC, type Segment } from './search/blocks';
import type { PlayingTime } from './fairShare';
import { getFieldTargets, hasGoalkeeperTime } from './fieldTargets';
import type { Refill } from './lineupProposals';
import type { RemainingHalf } from './remainingHalves';

const GOALKEEPER_WEIGHT = 0.15;
/** A change is fixed from this long before it is due, so a new plan gives at least this notice. */
export const NOTICE_SEC = 30;

/** The match as the search finds it: at startSec, with lineup, after the changes that are settled. */
export interface SearchStart {
  match: Match;
  replay: MatchReplay;
  halves: RemainingHalf[];
  startSec: number;
  lineup: Lineup;
  refills: Refill[];
}

/** A half may have a few more changes than the interval gives, where that evens out the time. */
function getMaxBlockCount(match: Match, half: number, lengthSec: number): number {
  const { interval } = match.rotation;
  if (typeof interval !== 'number') return 1;
  const groupIds = match.events.flatMap(
    (event) => (event.half === half && event.clockSec > 0 && event.groupId) || [],
  );
  // A match of one half has no break, which is a free change.
  const extraCount = interval > 300 ? 1 : 2 + Number(match.halves === 1);
  const halfCount = Math.round(match.halfLengthsSec[half - 1]! / interval) + extraCount;
  return Math.max(halfCount - new Set(groupIds).size, Math.round(lengthSec / interval));
}

/** Returns when the latest change was made: by Change, or by hand for half of the substitutes. */
function getLastChangeSec(match: Match, { entries, players }: MatchReplay): number {
  const substitutions = entries.filter(
    ({ event, playerId, outId }) => event.type === 'sub' && playerId && outId,
  );
  const benchCount = players.filter((player) => player.isAvailable && !player.slotId).length;
  return Math.max(
    substitutions.filter(({ event }) => event.groupId).at(-1)?.matchSec ?? 0,
    substitutions.at(-Math.ceil(clamp(benchCount, 1, match.format) / 2))?.matchSec ?? 0,
  );
}

/** fixedSec is the match time of a change that is fixed or skipped. */
export function getSegments(
  { match, replay, halves, startSec, refills }: SearchStart,
  intervalSec: number,
  fixedSec = 0,
): Segment[] {
  const refillsSec = refills.map(({ delaySec }) => replay.matchSec + delaySec);
  const lastChangeSec = Math.max(fixedSec, getLastChangeSec(match, replay));
  return halves.map(({ half, originSec, endSec }) => {
    const blockStartSec = Math.max(originSec, lastChangeSec);
    const leadSec = clamp(startSec - blockStartSec, 0, intervalSec);
    const segmentStartSec = Math.max(originSec, startSec);
    return {
      startSec: segmentStartSec,
      endSec,
      leadSec,
      earliestSec: Math.max(
        Math.max(blockStartSec, ...refillsSec) + MIN_BLOCK_SEC,
        startSec + NOTICE_SEC,
      ),
      maxBlockCount: getMaxBlockCount(match, half, leadSec + endSec - segmentStartSec),
    };
  });
}

export function getCandidates(
  { replay, halves, startSec, lineup, refills }: SearchStart,
  players: readonly PlayerState[],
  slotIds: readonly SlotId[],
  dayTimes: readonly PlayingTime[],
): Candidate[] {
  const nowSec = replay.matchSec;
  const starts = players.map((player) => {
    const slotId = findSlotId(lineup, player.playerId);
    const isOnCourt = slotIds.includes(slotId!);
    const refill = refills.filter(({ pair }) => pair.inId === player.playerId).at(-1);
    const delaySec = refill?.delaySec ?? player.suspensionRemainingSec;
    const sinceChangeSec = player.slotId ? player.turnSec : player.waitSec;
    return {
      isOnCourt,
      // The field time before startSec, less the time in a slot that is not played.
      offsetSec:
        (slotIds.includes(player.slotId!) ? startSec - nowSec : 0) - (isOnCourt ? delaySec : 0),
      changedAtSec: slotId === player.slotId ? nowSec - sinceChangeSec : startSec,
      lockedUntilSec: refill || delaySec > 0 ? nowSec + delaySec + NOTICE_SEC : 0,
      isGoalkeeper: halves.map(({ goalkeeperId }) => goalkeeperId === player.playerId),
      weight: hasGoalkeeperTime(player, halves) ? GOALKEEPER_WEIGHT : 1,
    };
  });
  const fieldSec =
    slotIds.length * (halves.at(-1)!.endSec - startSec) +
    sumValues(starts.map((start) => start.offsetSec));
  return getFieldTargets(players, halves, fieldSec, dayTimes).map(
    ({ targetSec, minSec }, index) => {
      const { offsetSec, ...start } = starts[index]!;
      return {
        ...start,
        targetSec: targetSec - offsetSec,
        minSec: minSec - Math.max(0, offsetSec),
      };
    },
  );
}
