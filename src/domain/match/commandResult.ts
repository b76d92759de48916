import type { MatchEvent } from './events';
import { type Match, matchSchema } from './match';
import type { EventConflict } from './replayState';

export type RefusalReason =
  | EventConflict
  /** The command does not apply in this state or would change nothing; shown to nobody. */
  | 'notApplicable'
  | 'matchNotStarted'
  | 'halfNotStarted'
  | 'matchFull'
  | 'playerHasEvents'
  | 'halvesFixedByExtraTime'
  | 'timeOutsideHalf'
  | 'halvesBelowCurrent'
  | 'shirtNumberTaken';

export interface Refusal {
  ok: false;
  reason: RefusalReason;
  /** The player whom reason is about. */
  playerId: string | null;
}

export interface Acceptance {
  ok: true;
  match: Match;
  /** The events that the command added, edited or deleted. */
  events: MatchEvent[];
}

export type CommandResult = Acceptance | Refusal;

export function acceptCommand(match: Match, events: MatchEvent[] = []): Acceptance {
  return { ok: true, match, events };
}

export function refuseCommand(reason: RefusalReason, playerId: string | null = null): Refusal {
  return { ok: false, reason, playerId };
}

/** Refuses a result whose match could be saved but would be rejected by matchSchema when read. */
export function validateResult(result: CommandResult): CommandResult {
  const isUnreadable = result.ok && !matchSchema.safeParse(result.match).success;
  return isUnreadable ? refuseCommand('notApplicable') : result;
}

/** Applies each of steps to the result of the one before. The first refusal refuses them all. */
export function applyInSequence<Step>(
  match: Match,
  steps: readonly Step[],
  applyStep: (match: Match, step: Step) => CommandResult,
): CommandResult {
  if (steps.length === 0) return refuseCommand('notApplicable');
  let acceptance = acceptCommand(match);
  for (const step of steps) {
    const result = applyStep(acceptance.match, step);
    if (!result.ok) return result;
    acceptance = acceptCommand(result.match, [...acceptance.events, ...result.events]);
  }
  return acceptance;
}
