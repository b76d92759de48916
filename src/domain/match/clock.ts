import { clamp, sumValues } from '../math';
import type { Match, MatchState } from './match';
import { getHalfLengthSec } from './periods';

const TIMEOUT_SEC = 60;
/** Ending a half with more overtime than this offers to end it at the half length. */
const TRIM_OFFER_OVERTIME_SEC = 60;
/** Opening a match with more overtime than this makes the same offer. */
const EXCESSIVE_OVERTIME_SEC = 600;

/** An event logged this soon after Half-time belongs to the half just played. */
const LATE_EVENT_MS = 60_000;

export const IN_HALF_STATES: MatchState[] = ['running', 'paused', 'timeout'];

export function isHalfInProgress({ state }: Match): boolean {
  return IN_HALF_STATES.includes(state);
}

export function setClock(match: Match, state: MatchState, elapsedMs: number, nowMs: number): Match {
  return {
    ...match,
    state,
    clockSec: Math.floor(elapsedMs / 1000),
    clockRemainderMs: elapsedMs % 1000,
    clockStartedAt: state === 'running' ? nowMs : null,
    timeoutStartedAt: state === 'timeout' ? (match.timeoutStartedAt ?? nowMs) : null,
  };
}

/** Returns the clock fields' reading, which is too low if the device's time moved backwards. */
export function getRawElapsedMs(match: Match, nowMs: number): number {
  const runningMs = match.clockStartedAt === null ? 0 : nowMs - match.clockStartedAt;
  return match.clockSec * 1000 + match.clockRemainderMs + runningMs;
}

/** Returns the current half's elapsed time; never below clockSec or the half's latest event. */
export function getElapsedMs(match: Match, nowMs: number): number {
  const latestEvent = match.events.at(-1);
  return Math.max(
    getRawElapsedMs(match, Math.max(nowMs, match.clockStartedAt ?? nowMs)),
    latestEvent?.half === match.currentHalf ? latestEvent.clockSec * 1000 : 0,
  );
}

export function getElapsedSec(match: Match, nowMs: number): number {
  return Math.floor(getElapsedMs(match, nowMs) / 1000);
}

/** Returns the duration of a finished half, or the elapsed time of the current one. */
export function getHalfDurationSec(match: Match, half: number, nowMs: number): number {
  return match.halfDurationsSec[half - 1] ?? getElapsedSec(match, nowMs);
}

/** Returns the match time at which half began. */
export function getHalfStartSec(match: Match, half: number): number {
  return sumValues(match.halfDurationsSec.slice(0, half - 1));
}

/** Negative until the half length is reached. */
export function getOvertimeSec(match: Match, nowMs: number): number {
  return getElapsedSec(match, nowMs) - getHalfLengthSec(match);
}

export function shouldOfferTrim(match: Match, nowMs: number): boolean {
  return isHalfInProgress(match) && getOvertimeSec(match, nowMs) > TRIM_OFFER_OVERTIME_SEC;
}

/** Returns the duration of the current half without its overtime. */
export function getTrimmedSec(match: Match, nowMs: number): number {
  return Math.min(getElapsedSec(match, nowMs), getHalfLengthSec(match));
}

export function isHalfJustEnded({ halfEndedAt }: Match, nowMs: number): boolean {
  return halfEndedAt !== null && Math.abs(nowMs - halfEndedAt) <= LATE_EVENT_MS;
}

function getConfirmedSec(match: Match): number {
  return Math.max(getHalfLengthSec(match), match.confirmedClockSec);
}

/** Returns match as Stats counts it: excessive overtime ends at the half's length or last event. */
export function limitOvertime(match: Match, nowMs: number): Match {
  if (!isOvertimeExcessive(match, nowMs)) return match;
  return setClock(match, 'paused', getConfirmedSec(match) * 1000, nowMs);
}

export function isOvertimeExcessive(match: Match, nowMs: number): boolean {
  const excessSec = getElapsedSec(match, nowMs) - getConfirmedSec(match);
  return isHalfInProgress(match) && excessSec > EXCESSIVE_OVERTIME_SEC;
}

export function getTimeoutRemainingSec(match: Match, nowMs: number): number {
  if (match.timeoutStartedAt === null) return 0;
  return clamp(TIMEOUT_SEC - Math.floor((nowMs - match.timeoutStartedAt) / 1000), 0, TIMEOUT_SEC);
}

/** The match state, refined by the two conditions that arise from time alone. */
export type ClockPhase = Match['state'] | 'overtime' | 'timeoutExpired';

export function getClockPhase(match: Match, nowMs: number): ClockPhase {
  if (match.state === 'running' && getOvertimeSec(match, nowMs) >= 0) return 'overtime';
  if (match.state === 'timeout' && getTimeoutRemainingSec(match, nowMs) === 0) {
    return 'timeoutExpired';
  }
  return match.state;
}

/** Returns the delay until a displayed second changes, or Infinity if nothing is counting. */
export function getTickDelayMs(match: Match, nowMs: number): number {
  if (match.state === 'running') return 1000 - (getElapsedMs(match, nowMs) % 1000);
  if (match.timeoutStartedAt === null || getTimeoutRemainingSec(match, nowMs) === 0) {
    return Infinity;
  }
  return 1000 - (Math.max(0, nowMs - match.timeoutStartedAt) % 1000);
}
