import { isClockCommand } from './clockCommands';
import type { Command } from './commands';
import type { MatchEvent } from './events';
import type { Match } from './match';

/** Undoing a clock command that is older than this asks first. */
const CLOCK_CONFIRMATION_AGE_MS = 15_000;
const MAX_LOG_LENGTH = 500;

/** One action of the coach. Undo and Redo restore before and after whole. */
export interface Transaction {
  /** Null for a transaction that was reconstructed from the events, after a restart. */
  command: Command | null;
  before: Match;
  after: Match;
  /** The events that the action added, edited or deleted. */
  events: readonly MatchEvent[];
  appliedAtMs: number;
}

/** The last of applied is undone next, and the last of undone is redone next. */
export interface UndoLog {
  applied: readonly Transaction[];
  undone: readonly Transaction[];
}

export interface LoggedMatch {
  match: Match;
  log: UndoLog;
}

export const EMPTY_UNDO_LOG: UndoLog = { applied: [], undone: [] };

/** Returns log itself for a transaction that changed nothing. */
export function recordTransaction(log: UndoLog, transaction: Transaction): UndoLog {
  if (transaction.before === transaction.after) return log;
  return { applied: [...log.applied, transaction].slice(-MAX_LOG_LENGTH), undone: [] };
}

/** Returns the transaction that logged the latest shoot-out throw, or event and its group. */
function reconstructTransaction(match: Match, nowMs: number): Transaction | null {
  if (match.shootout) {
    const { throws } = match.shootout;
    const shootout = throws.length > 0 ? { ...match.shootout, throws: throws.slice(0, -1) } : null;
    return {
      command: null,
      before: { ...match, shootout },
      after: match,
      events: [],
      appliedAtMs: nowMs,
    };
  }
  const latest = match.events.reduce<MatchEvent | undefined>(
    (result, event) => (result && result.sequence > event.sequence ? result : event),
    undefined,
  );
  if (!latest) return null;
  const events = match.events.filter(
    (event) => event === latest || (latest.groupId && event.groupId === latest.groupId),
  );
  const before = { ...match, events: match.events.filter((event) => !events.includes(event)) };
  if (match.state === 'timeout' && latest.type === 'timeout' && latest === match.events.at(-1)) {
    before.state = match.wasPausedAtTimeout ? 'paused' : 'running';
    before.clockStartedAt = match.wasPausedAtTimeout ? null : match.timeoutStartedAt;
    before.timeoutStartedAt = null;
  }
  return { command: null, before, after: match, events, appliedAtMs: nowMs };
}

/** Returns the transaction that Undo reverses. */
export function findUndoTransaction({ match, log }: LoggedMatch, nowMs: number) {
  return log.applied.at(-1) ?? reconstructTransaction(match, nowMs);
}

export function hasClockCommand(command: Command): boolean {
  return command.type === 'batch'
    ? command.commands.some(hasClockCommand)
    : isClockCommand(command);
}

export function needsUndoConfirmation({ command, appliedAtMs }: Transaction, nowMs: number) {
  const ageMs = Math.abs(nowMs - appliedAtMs);
  return !command || (hasClockCommand(command) && ageMs > CLOCK_CONFIRMATION_AGE_MS);
}

/** transaction is the result of findUndoTransaction. */
export function undoTransaction(log: UndoLog, transaction: Transaction): LoggedMatch {
  return {
    match: transaction.before,
    log: { applied: log.applied.slice(0, -1), undone: [...log.undone, transaction] },
  };
}

/** transaction is the last of log.undone. */
export function redoTransaction(log: UndoLog, transaction: Transaction): LoggedMatch {
  return {
    match: transaction.after,
    log: { applied: [...log.applied, transaction], undone: log.undone.slice(0, -1) },
  };
}

/**
 * Applies a change that is no action on this match, such as a squad player's new name, to the match
 * and to every record in its log. Neither Undo nor Redo then reverses it.
 */
export function transformLoggedMatch(
  { match, log }: LoggedMatch,
  transform: (match: Match) => Match,
): LoggedMatch {
  const results = new Map<Match, Match>();
  function transformRecord(record: Match): Match {
    if (!results.has(record)) results.set(record, transform(record));
    return results.get(record)!;
  }
  const transformTransactions = (transactions: readonly Transaction[]) =>
    transactions.map((transaction) => ({
      ...transaction,
      before: transformRecord(transaction.before),
      after: transformRecord(transaction.after),
    }));
  return {
    match: transformRecord(match),
    log: { applied: transformTransactions(log.applied), undone: transformTransactions(log.undone) },
  };
}
