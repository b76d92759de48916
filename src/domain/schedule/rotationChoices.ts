import { isDeepEqual } from '../equality';
import type { Match } from '../match/match';
import { compareSchedule } from './schedule';

/**
 * Carries a change of interval or excludedIds, from previous to source, into a later prepared match
 * that had the previous value. Returns match itself when nothing changes.
 */
export function syncRotationChoices(match: Match, previous: Match, source: Match): Match {
  if (
    match.state !== 'setup' ||
    match.teamId !== source.teamId ||
    compareSchedule(source, match) > 0
  )
    return match;
  const keys = (['interval', 'excludedIds'] as const).filter(
    (key) =>
      isDeepEqual(match.rotation[key], previous.rotation[key]) &&
      !isDeepEqual(match.rotation[key], source.rotation[key]),
  );
  if (keys.length === 0) return match;
  const changes = Object.fromEntries(keys.map((key) => [key, source.rotation[key]]));
  return { ...match, rotation: { ...match.rotation, ...changes } };
}
