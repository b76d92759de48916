import { createContext, useContext, useSyncExternalStore } from 'react';

import type { MatchDraft } from '@/domain/forms/matchForm';
import { findRosterEntry } from '@/domain/match/match';
import { formatPlayer } from '@/domain/squad/player';
import { createI18n } from '@/locales/i18n';
import { playHaptic } from '@/services/haptics';
import type { Services } from '@/services/services';

import { createBackupActions } from './backupActions';
import { createFormationActions, createSquadActions } from './collectionActions';
import { createDataStore, type DataState } from './dataStore';
import { createMatchActions } from './matchActions';
import { createOverlayStore } from './overlayStore';
import { createStore, type Store } from './store';
import { createTicker } from './ticker';
import { createToastStore } from './toastStore';

/** Creates the stores and actions of one app instance. Every member has a stable identity. */
export function createAppContextValue(services: Services) {
  const i18n = createI18n();
  const data = createDataStore(services.storage);
  const toasts = createToastStore();
  const overlays = createOverlayStore();
  const ticker = createTicker(data, (alert, match) => {
    playHaptic('deadline');
    const player = alert.type === 'suspensionEnded' && findRosterEntry(match, alert.playerId);
    // A visible toast stays, since the coach may be reaching for its Undo.
    if (player && !toasts.getState()) {
      toasts.showToast({
        message: i18n.t('live.suspensionEnded', { player: formatPlayer(player) }),
      });
    }
  });
  return {
    services,
    i18n,
    data,
    ticker,
    toasts,
    overlays,
    /** The input of forms that were left without saving, kept while the app runs. */
    drafts: { squadList: createStore(''), newMatch: createStore<MatchDraft | null>(null) },
    showToast: toasts.showToast,
    openOverlay: overlays.openOverlay,
    closeOverlay: overlays.closeOverlay,
    ...createMatchActions(data, ticker),
    ...createSquadActions(data),
    ...createFormationActions(data),
    ...createBackupActions(data, services),
  };
}

export type AppContextValue = ReturnType<typeof createAppContextValue>;

export const AppContext = createContext<AppContextValue | null>(null);

/** A copy of the data store that follows it only while the enclosing screen is focused. */
export const ScreenDataContext = createContext<Store<DataState> | null>(null);

export function useActions(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useActions was called outside AppContext');
  return value;
}

export function useDataStore(): Store<DataState> {
  const { data } = useActions();
  return useContext(ScreenDataContext) ?? data;
}

/** select must return a primitive or a value held by the state, never a new object. */
export function useData<T>(select: (state: DataState) => T): T {
  const store = useDataStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
