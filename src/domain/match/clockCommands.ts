import { formatLocalDate } from '../time';
import { getElapsedMs, getRawElapsedMs, IN_HALF_STATES, setClock } from './clock';
import { acceptCommand, type CommandResult, refuseCommand, validateResult } from './commandResult';
import { correctEventTimes } from './corrections';
import { insertEvent } from './eventCommands';
import {
  closeHalf,
  correctClock,
  finishAtBreak,
  mergeIntoPreviousHalf,
  reopenMatch,
  stopAtEnd,
} from './halfCommands';
import { clockSecSchema } from './limits';
import type { Match, MatchState } from './match';
import { appendExtraTime, cancelExtraTime, isLastHalf } from './periods';
import { syncMatchDate } from './setup';

/** isTrimmed ends a half that ran over at its length. */
export type ClockCommand =
  | { type: 'start' | 'stop' | 'resume' | 'callTimeout' | 'returnToPreviousHalf' | 'reopen' }
  /** Records that the time on the clock was played, although the half has run far over. */
  | { type: 'confirmOvertime' }
  /** endHalf in the last half finishes the match. */
  | { type: 'endHalf' | 'endMatch' | 'startShootout'; isTrimmed?: boolean }
  | { type: 'addExtraTime'; periodCount: 1 | 2; lengthSec: number; isTrimmed?: boolean }
  | { type: 'adjustClock'; deltaSec: number }
  | { type: 'setHalfDuration'; half: number; durationSec: number };

const SOURCE_STATES: Record<ClockCommand['type'], MatchState[]> = {
  start: ['setup', 'halftime'],
  stop: ['running'],
  resume: ['paused', 'timeout'],
  callTimeout: ['running', 'paused'],
  adjustClock: IN_HALF_STATES,
  confirmOvertime: IN_HALF_STATES,
  endHalf: IN_HALF_STATES,
  addExtraTime: IN_HALF_STATES,
  startShootout: IN_HALF_STATES,
  endMatch: [...IN_HALF_STATES, 'halftime'],
  returnToPreviousHalf: [...IN_HALF_STATES, 'halftime'],
  reopen: ['finished'],
  setHalfDuration: [...IN_HALF_STATES, 'halftime', 'finished'],
};

const SHOOTOUT_COMMAND_TYPES = ['endHalf', 'endMatch', 'reopen', 'setHalfDuration'];

export function isClockCommand(command: { type: string }): command is ClockCommand {
  return command.type in SOURCE_STATES;
}

export function isClockCommandAllowed(type: ClockCommand['type'], match: Match): boolean {
  if (!SOURCE_STATES[type].includes(match.state)) return false;
  if (match.shootout) return SHOOTOUT_COMMAND_TYPES.includes(type);
  if (type === 'addExtraTime' || type === 'startShootout') {
    return isLastHalf(match) && match.isScoreKept;
  }
  return type !== 'returnToPreviousHalf' || match.currentHalf > 1;
}

function setHalfDuration(match: Match, half: number, endSec: number, nowMs: number): CommandResult {
  const previousSec = match.halfDurationsSec[half - 1];
  if (previousSec === undefined || previousSec === endSec) return refuseCommand('notApplicable');
  if (!clockSecSchema.safeParse(endSec).success) return refuseCommand('timeOutsideHalf');
  const nextMatch = {
    ...match,
    // The clock of a finished match shows the duration of its last half.
    clockSec: half === match.currentHalf ? endSec : match.clockSec,
    halfDurationsSec: match.halfDurationsSec.map((durationSec, halfIndex) =>
      halfIndex === half - 1 ? endSec : durationSec,
    ),
  };
  const deltaSec = endSec - previousSec;
  return acceptCommand(correctEventTimes(nextMatch, { half, deltaSec, endSec }, nowMs));
}

export function applyClockCommand(
  match: Match,
  command: ClockCommand,
  nowMs: number,
): CommandResult {
  if (!isClockCommandAllowed(command.type, match)) return refuseCommand('notApplicable');
  const elapsedMs = getElapsedMs(match, nowMs);
  const elapsedSec = Math.floor(elapsedMs / 1000);
  switch (command.type) {
    case 'start':
    case 'resume': {
      const startedMatch = {
        ...syncMatchDate(match, formatLocalDate(nowMs)),
        startedAt: match.startedAt ?? nowMs,
        isDateAutomatic: false,
        dayDepartures: null,
      };
      return acceptCommand(setClock(startedMatch, 'running', elapsedMs, nowMs));
    }
    case 'stop':
      return acceptCommand(setClock(match, 'paused', elapsedMs, nowMs));
    case 'callTimeout': {
      const wasPausedAtTimeout = match.state === 'paused';
      const stoppedMatch = setClock({ ...match, wasPausedAtTimeout }, 'timeout', elapsedMs, nowMs);
      const { currentHalf: half, clockSec } = stoppedMatch;
      return insertEvent(stoppedMatch, { type: 'timeout', half, clockSec }, nowMs);
    }
    case 'confirmOvertime':
      return acceptCommand({ ...match, confirmedClockSec: elapsedSec });
    case 'adjustClock': {
      // Whole seconds are applied, so that the opposite correction restores the milliseconds.
      const deltaSec = Math.max(command.deltaSec, -elapsedSec);
      if (deltaSec === 0 || !clockSecSchema.safeParse(elapsedSec + deltaSec).success) {
        return refuseCommand('notApplicable');
      }
      return acceptCommand(correctClock(match, elapsedMs + deltaSec * 1000, nowMs));
    }
    case 'endHalf':
    case 'endMatch': {
      if (match.state === 'halftime') return acceptCommand(finishAtBreak(match, nowMs));
      const isFinal = command.type === 'endMatch' || isLastHalf(match);
      const stoppedMatch = stopAtEnd(match, command.isTrimmed, nowMs);
      const shootout = match.shootout?.throws.length ? match.shootout : null;
      return acceptCommand(closeHalf({ ...stoppedMatch, shootout }, isFinal, nowMs));
    }
    case 'addExtraTime': {
      const extendedMatch = appendExtraTime(match, command.periodCount, command.lengthSec);
      const stoppedMatch = stopAtEnd(extendedMatch, command.isTrimmed, nowMs);
      return validateResult(acceptCommand(closeHalf(stoppedMatch, false, nowMs)));
    }
    case 'startShootout': {
      const stoppedMatch = stopAtEnd(match, command.isTrimmed, nowMs);
      return acceptCommand({
        ...stoppedMatch,
        confirmedClockSec: stoppedMatch.clockSec,
        shootout: { firstSide: 'own', throws: [] },
      });
    }
    case 'returnToPreviousHalf':
      return acceptCommand(cancelExtraTime(mergeIntoPreviousHalf(match, nowMs)));
    case 'reopen':
      return acceptCommand(reopenMatch(match, nowMs));
    case 'setHalfDuration':
      return setHalfDuration(match, command.half, command.durationSec, nowMs);
  }
}

/**
 * Re-anchors a counting clock after the device's time moved backwards, so that it continues
 * from its reading at previousNowMs. Returns match itself when no correction is needed.
 */
export function resyncClock(match: Match, previousNowMs: number, nowMs: number): Match {
  const latestNowMs = Math.max(previousNowMs, nowMs);
  if (match.timeoutStartedAt !== null) {
    const timeoutStartedAt = nowMs - Math.max(0, latestNowMs - match.timeoutStartedAt);
    return timeoutStartedAt === match.timeoutStartedAt ? match : { ...match, timeoutStartedAt };
  }
  const elapsedMs = getElapsedMs(match, latestNowMs);
  const isReadingTooLow = match.state === 'running' && getRawElapsedMs(match, nowMs) < elapsedMs;
  return isReadingTooLow ? setClock(match, 'running', elapsedMs, nowMs) : match;
}
