import { syncDayDepartures } from '@/domain/schedule/dayDepartures';

import type { DataState, DataStore } from './dataStore';
import { selectTeamMatches, selectUnfinishedMatches } from './selectors';

/** Applies syncDayDepartures to the prepared matches. Returns the function that stops it. */
export function startDaySync(data: DataStore): () => void {
  let syncedMatches: DataState['matches'] | undefined;
  return data.subscribe(() => {
    const state = data.getState();
    // Until the history is loaded, the match that holds a departure may be missing.
    if (state.matches === syncedMatches || !state.isHistoryLoaded) return;
    syncedMatches = state.matches;
    for (const { id, teamId, state: matchState } of selectUnfinishedMatches(state)) {
      if (matchState !== 'setup') continue;
      const teamMatches = selectTeamMatches(state, teamId);
      data.transformMatches([id], (match) => syncDayDepartures(match, teamMatches, state.nowMs));
    }
  });
}
