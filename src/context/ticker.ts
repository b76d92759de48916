import { AppState } from 'react-native';

import { getAlerts, type MatchAlert } from '@/domain/match/alerts';
import { getTickDelayMs } from '@/domain/match/clock';
import { resyncClock } from '@/domain/match/clockCommands';
import type { Match } from '@/domain/match/match';
import { getCachedReplay } from '@/domain/match/replayCache';
import { syncMatchDate } from '@/domain/match/setup';
import { createDateReader } from '@/domain/time';

import type { DataStore } from './dataStore';
import { selectUnfinishedMatches } from './selectors';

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
  const sampleMatch = (match: Match, nowMs: number) => ({
    nowMs,
    replay: getCachedReplay(match, nowMs),
  });

  const getToday = createDateReader();

  function syncTime(): number {
    const previousMs = data.getState().nowMs;
    const nowMs = Date.now();
    const date = getToday(nowMs);
    const matches = selectUnfinishedMatches(data.getState());
    // Sampled before setNowMs, whose subscribers replace the cached replay of previousMs.
    const samples = matches
      .filter((match) => nowMs - previousMs >= getTickDelayMs(match, previousMs))
      .map((match) => ({ match, previous: sampleMatch(match, previousMs) }));
    data.setNowMs(nowMs);
    const syncMatch = (match: Match) => syncMatchDate(resyncClock(match, previousMs, nowMs), date);
    data.transformMatches(data.getState().unfinishedIds, syncMatch);
    for (const { match, previous } of samples) {
      for (const alert of getAlerts(match, previous, sampleMatch(match, nowMs))) {
        onAlert(alert, match);
      }
    }
    return nowMs;
  }

  function startTicks(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = data.subscribe(() => {
      const { nowMs } = data.getState();
      const delaysMs = selectUnfinishedMatches(data.getState()).map((match) =>
        getTickDelayMs(match, nowMs),
      );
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
