import { syncDayDepartures } from '@/domain/schedule/dayDepartures';

import type { DataState, DataStore } from './dataStore';
import { selectUnfinishedMatches } from './selectors';

/** Applies syncDayDepartures to the prepared matches. Returns the function that stops it. */
export function startDaySync(data: DataStore): () => void {
  let syncedMatches: DataState['matches'] | undefined;
  return data.subscribe(() => {
    const state = data.getState();
    // Until the history is loaded, the match that holds a departure may be missing.
    if (state.matches === syncedMatches || !state.isHistoryLoaded) return;
    syncedMatches = state.matches;
    const preparedMatches = selectUnfinishedMatches(state).filter(
      (match) => match.state === 'setup',
    );
    if (preparedMatches.length === 0) return;
    const dates = new Set(preparedMatches.map((match) => match.date));
    const dayMatches = [...state.matches.values()].filter((match) => dates.has(match.date));
    for (const { id, teamId } of preparedMatches) {
      const teamMatches = dayMatches.filter((match) => match.teamId === teamId);
      data.transformMatch(id, (match) => syncDayDepartures(match, teamMatches, state.nowMs));
    }
  });
}
