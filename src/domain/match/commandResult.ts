import type { MatchEvent } from './events';
import { type Match, matchSchema } from './match';
import type { EventConflict } from './replayState';

export type RefusalReason =
  | EventConflict
  /** The command does not apply in this state or would change nothing; shown to nobody. */
  | 'notApplicable'
  | 'matchNotStarted'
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
  /** The event that the command added, edited or deleted. */
  event?: MatchEvent;
}

export type CommandResult = Acceptance | Refusal;

export function acceptCommand(match: Match, event?: MatchEvent): Acceptance {
  return { ok: true, match, event };
}

export function refuseCommand(reason: RefusalReason, playerId: string | null = null): Refusal {
  return { ok: false, reason, playerId };
}

/** Refuses a result whose match could be saved but would be rejected by matchSchema when read. */
export function validateResult(result: CommandResult): CommandResult {
  const isUnreadable = result.ok && !matchSchema.safeParse(result.match).success;
  return isUnreadable ? refuseCommand('notApplicable') : result;
}
