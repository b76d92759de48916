import { applyCommand, type Command } from '@/domain/match/commands';
import type { CountedEventType } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';
import { replayMatch } from '@/domain/match/replay';
import { createRange } from '@/domain/math';
import {
  createChangeCommand,
  getProposedPairs,
  needsReplanning,
  proposeRotation,
} from '@/domain/rotation/proposal';
import { getRotationContext } from '@/domain/rotation/rotationContext';

export const BREAK_SEC = 300;

const EVENT_WEIGHTS: [CountedEventType | 'oppGoal', number][] = [
  ['goal', 28],
  ['oppGoal', 28],
  ['save', 18],
  ['miss', 17],
  ['sevenGoal', 3],
  ['sevenMiss', 2],
  ['twoMin', 2],
  ['yellow', 2],
];
const WEIGHTED_TYPES = EVENT_WEIGHTS.flatMap(([type, weight]) =>
  createRange(weight).map(() => type),
);

export type PickItem = <Item>(items: readonly Item[]) => Item;

/** Draws from a Lehmer generator, so that a seed always gives the same season. */
export function createPicker(seed: number): PickItem {
  let state = seed;
  return (items) => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length]!;
  };
}

export interface PlayOptions {
  startMs: number;
  /** The match is left running if it has not ended by then. */
  nowMs: number;
  /** The number of shots and cards. The rotation adds its substitutions. */
  eventCount: number;
  pickItem: PickItem;
  earlierMatches?: readonly Match[];
  /** Levels the score, and settles the match by extra time and a shoot-out. */
  isKnockout?: boolean;
}

/** Plays match as a coach would who makes each proposed change a little late. */
export function playSampleMatch(preparedMatch: Match, options: PlayOptions): Match {
  const { pickItem } = options;
  const context = getRotationContext(preparedMatch, options.earlierMatches ?? [], options.startMs);
  let match = preparedMatch;
  let timeMs = options.startMs;
  let proposal = proposeRotation(match, context, timeMs);

  function runCommand(command: Command): void {
    const result = applyCommand(match, command, timeMs);
    if (!result.ok) throw new Error(`command "${command.type}" was refused: ${result.reason}`);
    match = result.match;
    if (needsReplanning(proposal.match, match, timeMs))
      proposal = proposeRotation(match, context, timeMs, proposal);
  }

  function applyChange(): void {
    const pairs = getProposedPairs(proposal, match, replayMatch(match, timeMs));
    if (pairs.length > 0) runCommand(createChangeCommand(match, pairs));
  }

  function logEvent(type: (typeof WEIGHTED_TYPES)[number]): void {
    const { goalkeeper, ...field } = replayMatch(match, timeMs).lineup;
    const playerId = type === 'save' ? goalkeeper! : pickItem(Object.values(field));
    runCommand({ type: 'logEvent', details: type === 'oppGoal' ? { type } : { type, playerId } });
  }

  /** Returns false if nowMs is reached before the half's end. */
  function playHalf(eventCount: number): boolean {
    const startMs = timeMs;
    const lengthMs = match.halfLengthsSec[match.currentHalf - 1]! * 1000;
    const durationMs = Math.min(lengthMs, options.nowMs - startMs);
    applyChange();
    runCommand({ type: 'start' });
    for (const eventNumber of createRange(eventCount + 1)) {
      const eventMs = startMs + Math.floor((durationMs * eventNumber) / (eventCount + 1));
      for (
        let [change] = proposal.changes;
        change?.half === match.currentHalf;
        [change] = proposal.changes
      ) {
        const dueMs = startMs + (change.clockSec + pickItem([0, 4, 9, 15])) * 1000;
        if (dueMs > eventMs) break;
        timeMs = Math.max(timeMs, dueMs);
        applyChange();
      }
      timeMs = eventMs;
      if (eventNumber <= eventCount) logEvent(pickItem(WEIGHTED_TYPES));
    }
    return durationMs === lengthMs;
  }

  function equalizeScore(): void {
    const { ownScore, oppScore } = replayMatch(match, timeMs);
    const type = ownScore < oppScore ? 'goal' : 'oppGoal';
    createRange(Math.abs(ownScore - oppScore)).forEach(() => logEvent(type));
  }

  function playTieBreak(): void {
    equalizeScore();
    runCommand({ type: 'addExtraTime', periodCount: 1, lengthSec: 180 });
    playHalf(3);
    equalizeScore();
    runCommand({ type: 'startShootout' });
    [true, true, true, false, false, true, true, false].forEach((isGoal, throwIndex) =>
      runCommand({ type: 'logThrow', isGoal, playerId: match.roster[throwIndex + 1]!.playerId }),
    );
  }

  for (const half of createRange(match.halves)) {
    if (!playHalf(Math.round(options.eventCount / match.halves))) break;
    if (options.isKnockout && half === match.halves) playTieBreak();
    runCommand({ type: 'endHalf' });
    timeMs += BREAK_SEC * 1000;
  }
  return match;
}
