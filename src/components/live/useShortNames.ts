import type { RosterEntry } from '@/domain/match/match';
import { getShortNames } from '@/domain/squad/shortNames';
import { useMatchValue } from '@/hooks/useMatch';

const cache = new WeakMap<RosterEntry[], Map<string, string>>();

/** Returns the roster's short names by playerId. A sheet reuses those that the cards computed. */
export function useShortNames(matchId: string): Map<string, string> {
  return useMatchValue(matchId, ({ roster }) => {
    if (!cache.has(roster)) cache.set(roster, getShortNames(roster));
    return cache.get(roster)!;
  });
}
