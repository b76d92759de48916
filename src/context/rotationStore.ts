import { getElapsedSec } from '@/domain/match/clock';
import type { Match } from '@/domain/match/match';
import { needsReplanning, type Proposal, proposeRotation } from '@/domain/rotation/proposal';
import { getRotationContext, type RotationContext } from '@/domain/rotation/rotationContext';
import { playHaptic } from '@/services/haptics';

import type { DataState } from './dataStore';
import { selectTeam, selectTeamMatches } from './selectors';
import { createStore, type ReadableStore } from './store';

const SIGNAL_LEAD_SEC = 20;

/** Holds the plan of the match that was opened last. Plans are made after a command's paint. */
export function createRotationStore(data: ReadableStore<DataState>) {
  const store = createStore<Proposal | null>(null);
  // Undo restores a record, and with it the proposal that the coach saw for it.
  let proposals = new WeakMap<Match, Proposal>();
  let cache: { matchId: string; date: string; context: RotationContext } | null = null;
  let observed: { match: Match | undefined; matches: DataState['matches'] } | null = null;
  let isScheduled = false;
  let signalledKey = '';

  function getContext(match: Match): RotationContext {
    if (cache?.matchId !== match.id || cache.date !== match.date) {
      const state = data.getState();
      const context = getRotationContext(
        match,
        selectTeamMatches(state, match.teamId),
        state.nowMs,
      );
      cache = { matchId: match.id, date: match.date, context };
      proposals = new WeakMap();
    }
    return cache.context;
  }

  function updateProposal(): void {
    isScheduled = false;
    const match = observed?.match;
    if (!match || match.state === 'finished') return store.setState(null);
    const { nowMs } = data.getState();
    const context = getContext(match);
    const previous = store.getState()?.match.id === match.id ? store.getState()! : undefined;
    const isCurrent =
      previous && proposals.has(previous.match) && !needsReplanning(previous.match, match, nowMs);
    const proposal =
      proposals.get(match) ??
      (isCurrent ? { ...previous, match } : proposeRotation(match, context, nowMs, previous));
    proposals.set(match, proposal);
    store.setState(proposal);
  }

  function observeMatch(matchId: string): void {
    const { matches } = data.getState();
    observed = { match: matches.get(matchId), matches };
    if (!isScheduled) requestAnimationFrame(() => setTimeout(updateProposal, 0));
    isScheduled = true;
  }

  function signalChange(match: Match, state: DataState): void {
    const change = store.getState()?.match === match && store.getState()!.changes[0];
    if (!change || match.state !== 'running' || change.half !== match.currentHalf) return;
    const key = [match.id, change.half, change.clockSec].join();
    if (
      key === signalledKey ||
      change.clockSec - getElapsedSec(match, state.nowMs) > SIGNAL_LEAD_SEC
    )
      return;
    signalledKey = key;
    if (selectTeam(state, match.teamId).isChangeSignalEnabled) playHaptic('deadline');
  }

  data.subscribe(() => {
    const state = data.getState();
    if (!observed?.match) return;
    if (state.matches === observed.matches) return signalChange(observed.match, state);
    const match = state.matches.get(observed.match.id);
    // Another match has changed, the history has loaded, or a restore has replaced the data.
    if (!match || match === observed.match) cache = null;
    observeMatch(observed.match.id);
  });

  return { getState: store.getState, subscribe: store.subscribe, getContext, observeMatch };
}
