import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { resolveLanguage } from '@/domain/settings';
import { activateLanguage } from '@/locales/i18n';
import type { Services } from '@/services/services';

import { AppContext, createAppContextValue } from './appContext';
import { LocaleProvider } from './LocaleProvider';

interface AppProviderProps {
  services: Services;
  fallback?: ReactNode;
  children: ReactNode;
}

/** Loads the stored data, and renders children once that has succeeded or failed. */
export function AppProvider({ services, fallback, children }: AppProviderProps) {
  const [app] = useState(() => createAppContextValue(services));
  const { data, i18n, ticker, toasts } = app;
  const deviceLocales = useLocales();
  const isLoading = useSyncExternalStore(
    data.subscribe,
    () => data.getState().status === 'loading',
  );
  const hasWriteFailure = useSyncExternalStore(
    data.subscribe,
    () => data.getState().hasWriteFailure,
  );

  // A store listener runs before React renders the change, so no frame has the wrong language.
  useEffect(() => {
    const deviceTags = deviceLocales.map((locale) => locale.languageTag);
    function syncLanguage(): void {
      const { status, settings } = data.getState();
      if (status !== 'loading')
        activateLanguage(i18n, resolveLanguage(settings.language, deviceTags));
    }
    syncLanguage();
    return data.subscribe(syncLanguage);
  }, [data, i18n, deviceLocales]);

  useEffect(() => {
    const stopTicks = ticker.startTicks();
    void data.loadData().then(ticker.syncTime);
    return stopTicks;
  }, [data, ticker]);

  useEffect(() => {
    if (hasWriteFailure)
      toasts.showAnnouncement({ message: i18n.t('storage.writeFailed'), isError: true });
  }, [hasWriteFailure, i18n, toasts]);

  return (
    <AppContext value={app}>
      {isLoading ? fallback : <LocaleProvider>{children}</LocaleProvider>}
    </AppContext>
  );
}
