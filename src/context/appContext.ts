import { createContext, useContext, useSyncExternalStore } from 'react';

import type { MatchDraft } from '@/domain/forms/matchForm';
import type { SquadListDraft } from '@/domain/squadList/draft';
import { createI18n } from '@/locales/i18n';
import type { Services } from '@/services/services';

import { createAlertHandler } from './alertHandler';
import { createBackupActions } from './backupActions';
import { createDataStore, type DataState } from './dataStore';
import { createFormationActions } from './formationActions';
import { startDaySync } from './daySync';
import { createMatchActions } from './matchActions';
import { createOverlayStore, type Overlay } from './overlayStore';
import { createRotationStore } from './rotationStore';
import { selectTeam } from './selectors';
import { createSquadActions } from './squadActions';
import type { ReadableStore } from './store';
import { createTeamActions } from './teamActions';
import { createTicker } from './ticker';
import { createToastStore } from './toastStore';

/** The input of forms that were left without saving, kept while the app runs. */
interface Drafts {
  squadList: SquadListDraft | null;
  newMatch: MatchDraft | null;
}

/** Creates the stores and actions of one app instance. Every member has a stable identity. */
export function createAppContextValue(services: Services) {
  const i18n = createI18n();
  const data = createDataStore(services.storage);
  const toasts = createToastStore();
  const overlays = createOverlayStore();
  const ticker = createTicker(data, createAlertHandler(toasts, i18n));
  const rotation = createRotationStore(data);
  startDaySync(data);
  const drafts = new Map<string, unknown>();
  const getDraftKey = (name: keyof Drafts) => `${selectTeam(data.getState()).id}:${name}`;
  const actions = {
    /** Returns the current data, for an event handler or a state initialiser. */
    getData: data.getState,
    syncTime: ticker.syncTime,
    loadData: data.loadData,
    waitForHistory: data.waitForHistory,
    updateSettings: data.updateSettings,
    getDraft: <Name extends keyof Drafts>(name: Name) =>
      (drafts.get(getDraftKey(name)) ?? null) as Drafts[Name],
    setDraft: <Name extends keyof Drafts>(name: Name, draft: Drafts[Name]) =>
      void drafts.set(getDraftKey(name), draft),
    showToast: toasts.showToast,
    hideToast: toasts.hideToast,
    pressToast: toasts.pressToast,
    openOverlay: overlays.openOverlay,
    preloadOverlay: overlays.preloadOverlay,
    discardPreload: overlays.discardPreload,
    closeOverlay: overlays.closeOverlay,
    ...createMatchActions(data, ticker, toasts, i18n),
    ...createSquadActions(data),
    ...createTeamActions(data),
    ...createFormationActions(data),
    ...createBackupActions(data, services),
  };
  return { services, i18n, data, ticker, toasts, overlays, rotation, actions };
}

export type AppContextValue = ReturnType<typeof createAppContextValue>;
export type Actions = AppContextValue['actions'];

export const AppContext = createContext<AppContextValue | null>(null);

/** A copy of the data store that follows it only while the enclosing screen is focused. */
export const ScreenDataContext = createContext<ReadableStore<DataState> | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppContext');
  return value;
}

export const useActions = (): Actions => useAppContext().actions;
export const useServices = (): Omit<Services, 'storage'> => useAppContext().services;
export const useRotationStore = () => useAppContext().rotation;
export const useI18n = () => useAppContext().i18n;

type StoreName = 'data' | 'toasts' | 'overlays';

/** Returns the stores without their setters, for the components that host the screens. */
export function useStores(): {
  [Name in StoreName]: Pick<AppContextValue[Name], keyof ReadableStore<unknown>>;
} & { pressedToast: ReadableStore<unknown>; preloadedOverlay: ReadableStore<Overlay | null> } {
  const { data, toasts, overlays } = useAppContext();
  return {
    data,
    toasts,
    overlays,
    pressedToast: toasts.pressedToast,
    preloadedOverlay: overlays.preloadedOverlay,
  };
}

export function useDataStore(): ReadableStore<DataState> {
  const { data } = useAppContext();
  return useContext(ScreenDataContext) ?? data;
}

/** select must return a primitive or a value held by the state, never a new object. */
export function useData<T>(select: (state: DataState) => T): T {
  const store = useDataStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
