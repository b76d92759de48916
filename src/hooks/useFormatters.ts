import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useData } from '@/context/appContext';
import { formatDuration, formatHoursAndMinutes, formatLocalDate } from '@/domain/time';

export const NO_VALUE = '–';

function createFormatters(t: TFunction, language: string, today: string) {
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return {
    language,
    /** The local YYYY-MM-DD date. */
    today,
    compareText: new Intl.Collator(language).compare,
    // Values are rounded first, because Intl rounds halves to even on Hermes.
    formatPercent: (ratio: number | null) =>
      ratio === null ? NO_VALUE : percentFormat.format(Math.round(ratio * 100) / 100),
    formatDecimal: (value: number | null) =>
      value === null ? NO_VALUE : decimalFormat.format(Math.round(value * 10) / 10),
    formatTotalTime(totalSec: number): string {
      if (totalSec < 3600) return formatDuration(totalSec);
      const [hours = '', minutes = ''] = formatHoursAndMinutes(totalSec).split(':');
      return t('formats.hours', { hours, minutes });
    },
    formatDate(date: string): string {
      if (date === today) return t('common.today');
      const isThisYear = dayjs(date).isSame(today, 'year');
      const pattern = t(isThisYear ? 'formats.date' : 'formats.dateWithYear');
      return dayjs(date).locale(language).format(pattern);
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

// Intl constructors are slow, so all components share the latest result.
let cachedFormatters: Formatters | undefined;

function getFormatters(t: TFunction, language: string, today: string): Formatters {
  if (cachedFormatters?.language !== language || cachedFormatters.today !== today) {
    cachedFormatters = createFormatters(t, language, today);
  }
  return cachedFormatters;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const today = useData((state) => formatLocalDate(state.nowMs));
  return getFormatters(t, i18n.language, today);
}

/** Joins the non-empty parts of a caption. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
