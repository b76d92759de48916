import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateReader } from '@/domain/time';
import { createFormatters, type Formatters } from '@/locales/formatters';

import { useData, useI18n } from './appContext';

export const LocaleContext = createContext<Formatters | null>(null);

/** useTranslation and the Intl constructors are slow to set up, so all components share one result. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const i18n = useI18n();
  const { t } = useTranslation('translation', { i18n });
  const { language } = i18n;
  const [getToday] = useState(createDateReader);
  const today = useData((state) => getToday(state.nowMs));
  const formatters = useMemo(() => createFormatters(t, language, today), [t, language, today]);
  return <LocaleContext value={formatters}>{children}</LocaleContext>;
}

/** Returns t and the formatters of the active language. */
export function useLocale(): Formatters {
  const formatters = useContext(LocaleContext);
  if (!formatters) throw new Error('useLocale was called outside LocaleProvider');
  return formatters;
}
