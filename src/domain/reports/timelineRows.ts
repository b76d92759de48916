import { CHANGE_GAP_SEC, isGoalType } from '../match/events';
import type { Match } from '../match/match';
import type { MatchReplay, Score, TimelineEntry } from '../match/replay';
import { getShootoutScore } from '../match/shootout';

export type TimelineRow = { key: string } & (
  | { kind: 'half'; half: number; durationSec: number | null; score: Score }
  | { kind: 'event'; entry: TimelineEntry; isNested: boolean }
  | { kind: 'group'; entries: TimelineEntry[]; isExpanded: boolean }
  | { kind: 'shootout'; score: Score }
  | { kind: 'empty' }
);

/** True for a flagged event and for a goal without a scorer. */
export function needsReview({ event, playerId, conflict }: TimelineEntry): boolean {
  return conflict !== null || (isGoalType(event.type) && playerId === null);
}

/** A flagged substitution is never folded, so that its reason stays visible. */
function isFoldable({ event, conflict }: TimelineEntry): boolean {
  return event.type === 'sub' && conflict === null && !event.groupId;
}

function isSameGroup(previous: TimelineEntry, entry: TimelineEntry): boolean {
  if (entry.event.groupId) return entry.event.groupId === previous.event.groupId;
  return (
    isFoldable(previous) &&
    isFoldable(entry) &&
    entry.matchSec - previous.matchSec <= CHANGE_GAP_SEC
  );
}

function groupEntries(entries: readonly TimelineEntry[]): TimelineEntry[][] {
  const groups: TimelineEntry[][] = [];
  for (const entry of entries) {
    const group = groups.at(-1);
    if (group && isSameGroup(group.at(-1)!, entry)) group.push(entry);
    else groups.push([entry]);
  }
  return groups;
}

export interface TimelineOptions {
  order: 'newestFirst' | 'oldestFirst';
  /** Keys of group rows. */
  expandedKeys?: readonly string[];
  /** Keeps only the entries that need review, and their halves. */
  isReview?: boolean;
}

/** Returns each half's header followed by its rows. */
export function getTimelineRows(
  match: Match,
  replay: MatchReplay,
  { order, expandedKeys = [], isReview }: TimelineOptions,
): TimelineRow[] {
  const applyOrder = <T>(items: T[]) => (order === 'newestFirst' ? [...items].reverse() : items);
  const getEventRows = (entries: TimelineEntry[], isNested = false) =>
    applyOrder(entries).map((entry): TimelineRow => ({
      kind: 'event',
      key: entry.event.id,
      entry,
      isNested,
    }));

  function getGroupRows(entries: TimelineEntry[]): TimelineRow[] {
    if (entries.length === 1) return getEventRows(entries);
    const key = `group-${entries[0]!.event.id}`;
    const isExpanded = expandedKeys.includes(key);
    const visibleEntries = isExpanded ? entries : entries.filter(needsReview);
    return [{ kind: 'group', key, entries, isExpanded }, ...getEventRows(visibleEntries, true)];
  }

  const sections = replay.halfScores.map((score, halfIndex): TimelineRow[] => {
    const half = halfIndex + 1;
    const durationSec = match.halfDurationsSec[halfIndex] ?? null;
    const entries = replay.entries.filter(({ event }) => event.half === half);
    const rows = isReview
      ? getEventRows(entries.filter(needsReview))
      : applyOrder(groupEntries(entries)).flatMap(getGroupRows);
    if (rows.length === 0 && isReview) return [];
    if (rows.length === 0) rows.push({ kind: 'empty', key: `empty-${half}` });
    return [{ kind: 'half', key: `half-${half}`, half, durationSec, score }, ...rows];
  });
  if (match.shootout && !isReview) {
    sections.push([{ kind: 'shootout', key: 'shootout', score: getShootoutScore(match.shootout) }]);
  }
  return applyOrder(sections).flat();
}
