import { getShortNames } from '../squad/shortNames';
import type { Match, RosterEntry } from './match';

const cache = new WeakMap<RosterEntry[], Map<string, string>>();

/** Returns the short names by playerId, computed once for each roster. */
export function getRosterNames({ roster }: Match): ReadonlyMap<string, string> {
  if (!cache.has(roster)) cache.set(roster, getShortNames(roster));
  return cache.get(roster)!;
}
