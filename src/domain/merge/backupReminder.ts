import type { Match } from '../match/match';
import type { Settings } from '../settings';

const REMINDER_MATCH_COUNT = 5;

/**
 * Returns the number of matches finished since the last backup, or 0 while no reminder is due. A
 * dismissed reminder is due again after another REMINDER_MATCH_COUNT matches.
 */
export function getReminderMatchCount(
  matches: Iterable<Match>,
  { lastBackupAt, backupReminderDismissedAt }: Settings,
): number {
  const endTimesMs = [...matches]
    .filter(({ state }) => state === 'finished')
    .map((match) => match.halfEndedAt ?? match.startedAt ?? match.createdAt);

  function countSince(timestamp: string | null): number {
    const sinceMs = timestamp ? Date.parse(timestamp) : -Infinity;
    return endTimesMs.filter((endMs) => endMs > sinceMs).length;
  }

  const matchCount = countSince(lastBackupAt);
  return Math.min(matchCount, countSince(backupReminderDismissedAt)) >= REMINDER_MATCH_COUNT
    ? matchCount
    : 0;
}
