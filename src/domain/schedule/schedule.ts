import type { Match } from '../match/match';

/** Sorts after every HH:mm. */
const NO_START_TIME = '24:00';

export function isInProgress({ state }: Match): boolean {
  return state !== 'setup' && state !== 'finished';
}

/** Orders matches soonest first. Within a day: as they were played, then by start time. */
export function compareSchedule(left: Match, right: Match): number {
  const [leftKey, rightKey] = [left, right].map(({ date, state, startTime }) =>
    state === 'setup' ? date + (startTime ?? NO_START_TIME) : date,
  );
  if (leftKey !== rightKey) return leftKey! < rightKey! ? -1 : 1;
  return (left.startedAt ?? left.createdAt) - (right.startedAt ?? right.createdAt);
}

/** matches are one team's, here and below. */
export function findNextPreparedMatch(matches: readonly Match[], date: string): Match | undefined {
  return matches
    .filter((match) => match.state === 'setup' && match.date === date)
    .sort(compareSchedule)[0];
}
