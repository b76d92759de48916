import { getElapsedSec, getHalfStartSec, isHalfInProgress, setClock } from '../match/clock';
import type { Command } from '../match/commands';
import { type EventType, getEventPlayerIds, type MatchEvent } from '../match/events';
import type { Match } from '../match/match';
import { type MatchReplay, replayMatch } from '../match/replay';
import { getCachedReplay } from '../match/replayCache';
import type { PlayerState } from '../match/replayState';
import { NOTICE_SEC } from './blockProblem';
import { proposeRefills } from './lineupProposals';
import { getRotationPlayers } from './liveFairness';
import { resolvePairs } from './pairs';
import { planRotation } from './planRotation';
import { isBreakChangePending } from './remainingHalves';
import type { RotationContext } from './rotationContext';
import type { Change, FixedChange, Pair } from './rotationSettings';

/** A change stays fixed until it is this much overdue. */
const MAX_OVERDUE_SEC = 60;
// prettier-ignore
const ROTATION_EVENT_TYPES: EventType[] = ['sub', 'slotSwap', 'twoMin', 'red', 'playerArrival', 'playerDeparture'];

/** A plan, with the record from which it was made. */
export interface Proposal {
  match: Match;
  changes: Change[];
}

const isRotationEvent = (event: MatchEvent) => ROTATION_EVENT_TYPES.includes(event.type);

/** False when only goals, shots or stops of the clock separate match from previous. */
export function needsReplanning(previous: Match, match: Match, nowMs: number): boolean {
  const listInputs = (record: Match) => [
    record.rotation,
    record.roster,
    record.startingLineup,
    record.suspensionSec,
    record.halfLengthsSec,
    record.halfDurationsSec,
    isHalfInProgress(record),
    ...record.events.filter(isRotationEvent),
  ];
  const [previousInputs, inputs] = [listInputs(previous), listInputs(match)];
  return (
    previousInputs.length !== inputs.length ||
    previousInputs.some((input, index) => input !== inputs[index]) ||
    Math.abs(getElapsedSec(previous, nowMs) - getElapsedSec(match, nowMs)) > 1
  );
}

/** Returns the pairs of change that are possible after delaySec and were not made by hand. */
function getOpenPairs(
  match: Match,
  replay: MatchReplay,
  { pairs, sequence }: FixedChange,
  delaySec = 0,
): Pair[] {
  const movedIds = match.events.flatMap((event) =>
    event.type === 'sub' && event.sequence >= sequence ? getEventPlayerIds(event) : [],
  );
  const unappliedPairs = pairs.filter(
    ({ inId, outId }) => !movedIds.includes(inId) || !movedIds.includes(outId ?? inId),
  );
  return resolvePairs(replay, unappliedPairs, delaySec);
}

function findNextChange({ match, changes: [change] }: Proposal): FixedChange | undefined {
  return change && { ...change, sequence: match.nextSequence };
}

/** Returns the next change of previous, if the coach may be about to tap Change for it. */
function findFrozenChange(previous: Proposal, match: Match, clockSec: number) {
  const change = findNextChange(previous);
  if (!change || previous.match.state === 'setup') return undefined;
  if (match.state === 'halftime' && isBreakChangePending(match)) return undefined;
  const isSamePlan =
    previous.match.rotation === match.rotation && previous.match.nextSequence <= match.nextSequence;
  const isDue =
    clockSec >= change.clockSec - NOTICE_SEC && clockSec <= change.clockSec + MAX_OVERDUE_SEC;
  return isSamePlan && isDue ? change : undefined;
}

/** Replays up to the half's last rotation event, so that a plan does not depend on when it is made. */
function replayToLastChange(match: Match, nowMs: number): MatchReplay {
  const last = match.events.filter(isRotationEvent).at(-1);
  const clockSec = last?.half === match.currentHalf ? last.clockSec : 0;
  const events = match.events.filter(
    (event) => event.half < match.currentHalf || event.clockSec <= clockSec,
  );
  return replayMatch(setClock({ ...match, events }, 'paused', clockSec * 1000, nowMs), nowMs);
}

/** Fills the slots that can be filled now, with a substitute of pairs if there is no other. */
function getRefillPairs(
  match: Match,
  replay: MatchReplay,
  context: RotationContext,
  pairs: Pair[],
): Pair[] {
  const isPaired = ({ playerId }: PlayerState) =>
    Number(pairs.some((pair) => pair.inId === playerId));
  const players = getRotationPlayers(match, replay, context).sort(
    (left, right) => isPaired(left) - isPaired(right),
  );
  return proposeRefills(match, replay, replay.lineup, players).flatMap(({ pair, delaySec }) =>
    delaySec === 0 && pairs.every(({ slotId }) => slotId !== pair.slotId) ? pair : [],
  );
}

/** Plans from the real lineup. The coach's edit, or a change of previous that is due, stays. */
export function proposeRotation(
  match: Match,
  context: RotationContext,
  nowMs: number,
  previous?: Proposal,
): Proposal {
  const replay = getCachedReplay(match, nowMs);
  const clockSec = getElapsedSec(match, nowMs);
  for (const change of [
    match.rotation.editedChange,
    previous && findFrozenChange(previous, match, clockSec),
  ]) {
    if (change?.half !== match.currentHalf) continue;
    const delaySec = Math.max(0, change.clockSec - clockSec);
    const openPairs = getOpenPairs(match, replay, change, delaySec);
    if (openPairs.length === 0) continue;
    const refillPairs =
      delaySec <= NOTICE_SEC ? getRefillPairs(match, replay, context, openPairs) : [];
    const pairs = resolvePairs(replay, [...refillPairs, ...openPairs], delaySec);
    return { match, changes: planRotation(match, replay, context, { ...change, pairs }) };
  }
  const { editedChange } = match.rotation;
  const skippedChange =
    editedChange?.half === match.currentHalf && editedChange.pairs.length === 0
      ? editedChange
      : undefined;
  return {
    match,
    changes: planRotation(match, replayToLastChange(match, nowMs), context, skippedChange),
  };
}

/** Returns the pairs that Change would make now. Off the clock, only a change at 0:00 is offered. */
export function getProposedPairs(proposal: Proposal, match: Match, replay: MatchReplay): Pair[] {
  const change = findNextChange(proposal);
  const isOffered =
    change?.half === match.currentHalf && (isHalfInProgress(match) || change.clockSec === 0);
  return isOffered ? getOpenPairs(match, replay, change) : [];
}

export function createChangeCommand({ rotation }: Match, pairs: readonly Pair[]): Command {
  const moves = pairs.map(({ inId, slotId }) => ({ playerId: inId, slotId }));
  const command: Command = { type: 'movePlayers', moves };
  if (!rotation.editedChange) return command;
  return {
    type: 'batch',
    commands: [{ type: 'setRotation', changes: { editedChange: null } }, command],
  };
}

/** Replaces the pairs of change. With no pairs it skips the change. */
export function createEditCommand(
  match: Match,
  change: Change,
  pairs: Pair[],
  nowMs: number,
): Command {
  const clockSec =
    pairs.length > 0 ? change.clockSec : Math.max(change.clockSec, getElapsedSec(match, nowMs));
  const editedChange = { half: change.half, clockSec, pairs, sequence: match.nextSequence };
  return { type: 'setRotation', changes: { editedChange } };
}

/** Returns the changes of proposal as they would follow if an overdue one were made now. */
export function getProjectedChanges(
  { match, changes }: Proposal,
  replay: MatchReplay,
  context: RotationContext,
): Change[] {
  const [change] = changes;
  const clockSec = replay.matchSec - getHalfStartSec(match, match.currentHalf);
  const isOverdue = change?.half === match.currentHalf && change.clockSec < clockSec;
  return isOverdue ? planRotation(match, replay, context, { ...change, clockSec }) : changes;
}
