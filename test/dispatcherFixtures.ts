import { createAlertHandler } from '@/context/alertHandler';
import { createDataStore } from '@/context/dataStore';
import { createMatchActions } from '@/context/matchActions';
import { createTicker } from '@/context/ticker';
import { createToastStore } from '@/context/toastStore';
import { activateLanguage, createI18n } from '@/locales/i18n';
import type { KeyValueStorage } from '@/services/services';

/** Returns the match actions with their stores, in English. onAlert defaults to the app's. */
export function createDispatcherFixture(
  storage: KeyValueStorage,
  onAlert?: Parameters<typeof createTicker>[1],
) {
  const i18n = createI18n();
  activateLanguage(i18n, 'en');
  const data = createDataStore(storage);
  const toasts = createToastStore();
  const ticker = createTicker(data, onAlert ?? createAlertHandler(toasts, i18n));
  return { data, toasts, ticker, ...createMatchActions(data, ticker, toasts, i18n) };
}
