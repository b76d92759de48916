import { syncDayDepartures } from '@/domain/schedule/dayDepartures';

import type { DataState, DataStore } from './dataStore';
import { selectTeamMatches, selectUnfinishedMatches } from './selectors';

function hasDeparture({ matches }: DataState, date: string): boolean {
  return [...matches.values()].some(
    (match) =>
      match.date === date &&
      match.events.concat(match.breakEvents ?? []).some(({ type }) => type === 'playerDeparture'),
  );
}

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
    // selectTeamMatches sorts the whole history, which a day without departures does not need.
    const departureDates = [...new Set(preparedMatches.map((match) => match.date))].filter((date) =>
      hasDeparture(state, date),
    );
    for (const { id, teamId, date, dayDepartures } of preparedMatches) {
      if (!dayDepartures && !departureDates.includes(date)) continue;
      const teamMatches = selectTeamMatches(state, teamId);
      data.transformMatches([id], (match) => syncDayDepartures(match, teamMatches, state.nowMs));
    }
  });
}
