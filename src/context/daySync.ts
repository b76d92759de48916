import { syncDayDepartures } from '@/domain/schedule/dayDepartures';
import { syncRotationChoices } from '@/domain/schedule/rotationChoices';

import type { DataState, DataStore } from './dataStore';
import { selectTeamMatches, selectUnfinishedMatches } from './selectors';

function hasDeparture({ matches }: DataState, date: string): boolean {
  return [...matches.values()].some(
    (match) =>
      match.date === date &&
      match.events.concat(match.breakEvents ?? []).some(({ type }) => type === 'playerDeparture'),
  );
}

/** Carries departures and rotation choices into prepared matches. Returns the function that stops it. */
export function startDaySync(data: DataStore): () => void {
  let syncedMatches: DataState['matches'] | undefined;
  return data.subscribe(() => {
    const state = data.getState();
    // Until the history is loaded, the match that holds a departure may be missing.
    if (state.matches === syncedMatches || !state.isHistoryLoaded) return;
    const previousMatches = syncedMatches;
    syncedMatches = state.matches;
    const unfinishedMatches = selectUnfinishedMatches(state);
    for (const source of unfinishedMatches) {
      const previous = previousMatches?.get(source.id);
      // A restore replaces the matches and clears the logs; it is no choice of the coach.
      if (!previous || previous.rotation === source.rotation || !state.undoLogs[source.id])
        continue;
      data.transformMatches(state.unfinishedIds, (match) =>
        syncRotationChoices(match, previous, source),
      );
    }
    const preparedMatches = unfinishedMatches.filter((match) => match.state === 'setup');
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
