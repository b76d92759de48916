import { isGoalType } from '../match/events';
import type { Match } from '../match/match';
import type { MatchReplay, Score, TimelineEntry } from '../match/replay';

/** Consecutive substitutions at most this far apart were made together. */
const GROUP_GAP_SEC = 20;

export type TimelineRow = { key: string } & (
  | { kind: 'half'; half: number; durationSec: number | null; score: Score }
  | { kind: 'event'; entry: TimelineEntry; isNested: boolean }
  | { kind: 'group'; entries: TimelineEntry[]; isExpanded: boolean }
  | { kind: 'empty' }
);

/** True for a flagged event and for a goal without a scorer. */
export function needsReview({ event, playerId, conflict }: TimelineEntry): boolean {
  return conflict !== null || (isGoalType(event.type) && playerId === null);
}

/** A flagged substitution is never folded, so that its reason stays visible. */
function isFoldable({ event, conflict }: TimelineEntry): boolean {
  return event.type === 'sub' && conflict === null;
}

function groupSubstitutions(entries: readonly TimelineEntry[]): TimelineEntry[][] {
  const groups: TimelineEntry[][] = [];
  entries.forEach((entry, index) => {
    const previous = entries[index - 1];
    const isContinuation =
      previous &&
      isFoldable(previous) &&
      isFoldable(entry) &&
      entry.matchSec - previous.matchSec <= GROUP_GAP_SEC;
    if (isContinuation) groups.at(-1)!.push(entry);
    else groups.push([entry]);
  });
  return groups;
}

/** Returns each half's header followed by its rows. expandedKeys holds keys of group rows. */
export function getTimelineRows(
  match: Match,
  replay: MatchReplay,
  order: 'newestFirst' | 'oldestFirst',
  expandedKeys: readonly string[],
): TimelineRow[] {
  const applyOrder = <T>(items: T[]) => (order === 'newestFirst' ? [...items].reverse() : items);

  function getGroupRows(entries: TimelineEntry[]): TimelineRow[] {
    const isNested = entries.length > 1;
    const eventRows = applyOrder(entries).map((entry): TimelineRow => ({
      kind: 'event',
      key: entry.event.id,
      entry,
      isNested,
    }));
    if (!isNested) return eventRows;
    const key = `group-${entries[0]!.event.id}`;
    const isExpanded = expandedKeys.includes(key);
    return [{ kind: 'group', key, entries, isExpanded }, ...(isExpanded ? eventRows : [])];
  }

  const sections = replay.halfScores.map((score, halfIndex): TimelineRow[] => {
    const half = halfIndex + 1;
    const durationSec = match.halfDurationsSec[halfIndex] ?? null;
    const groups = groupSubstitutions(replay.entries.filter(({ event }) => event.half === half));
    const rows = applyOrder(groups).flatMap(getGroupRows);
    if (rows.length === 0) rows.push({ kind: 'empty', key: `empty-${half}` });
    return [{ kind: 'half', key: `half-${half}`, half, durationSec, score }, ...rows];
  });
  return applyOrder(sections).flat();
}
