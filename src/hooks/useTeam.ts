import { useData } from '@/context/appContext';
import { selectSquad, selectTeam } from '@/context/selectors';
import type { Player } from '@/domain/squad/player';
import type { Team } from '@/domain/teams/team';

/** teamId defaults to the current team's. A screen of one match passes that match's teamId. */
export function useTeam(teamId?: string): Team {
  return useData((state) => selectTeam(state, teamId));
}

/** Returns the team's players, former ones included. */
export function useSquad(teamId?: string): Player[] {
  return useData((state) => selectSquad(state, teamId));
}
