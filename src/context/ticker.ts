import { AppState } from 'react-native';

import { getAlerts, type MatchAlert } from '@/domain/match/alerts';
import { getTickDelayMs } from '@/domain/match/clock';
import { resyncClock } from '@/domain/match/clockCommands';
import type { Match } from '@/domain/match/match';
import { getCachedReplay } from '@/domain/match/replayCache';

import { type DataStore, selectMatch } from './dataStore';

/** With no clock counting, nowMs still advances this often, so that "Today" stays right. */
const IDLE_TICK_MS = 60_000;

export interface Ticker {
  /** Sets the store's nowMs to the device's time, and returns it. */
  syncTime(): number;
  /** Returns the function that stops the ticks. */
  startTicks(): () => void;
}

/** The app's one timer. It fires when a displayed second changes, and counts nothing itself. */
export function createTicker(
  data: DataStore,
  onAlert: (alert: MatchAlert, match: Match) => void,
): Ticker {
  function getUnfinishedMatches(): Match[] {
    const state = data.getState();
    return state.unfinishedIds.map((matchId) => selectMatch(state, matchId));
  }

  function syncTime(): number {
    const previousMs = data.getState().nowMs;
    const nowMs = Date.now();
    data.setNowMs(nowMs);
    for (const match of getUnfinishedMatches()) {
      const syncedMatch = resyncClock(match, previousMs, nowMs);
      if (syncedMatch !== match) {
        data.setMatch(match.id, syncedMatch);
      } else if (nowMs - previousMs >= getTickDelayMs(match, previousMs)) {
        const previous = { nowMs: previousMs, replay: getCachedReplay(match, previousMs) };
        const current = { nowMs, replay: getCachedReplay(match, nowMs) };
        for (const alert of getAlerts(match, previous, current)) onAlert(alert, match);
      }
    }
    return nowMs;
  }

  function startTicks(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = data.subscribe(() => {
      const { nowMs } = data.getState();
      const delaysMs = getUnfinishedMatches().map((match) => getTickDelayMs(match, nowMs));
      const ageMs = Math.abs(Date.now() - nowMs);
      clearTimeout(timer);
      timer = setTimeout(syncTime, Math.max(0, Math.min(IDLE_TICK_MS, ...delaysMs) - ageMs));
    });
    const subscription = AppState.addEventListener('change', syncTime);
    syncTime();
    return () => {
      unsubscribe();
      subscription.remove();
      clearTimeout(timer);
    };
  }

  return { syncTime, startTicks };
}
