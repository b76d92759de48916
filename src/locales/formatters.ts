import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { formatDuration, formatHoursAndMinutes } from '@/domain/time';

export const NO_VALUE = '–';
/** The times of one match or a cup day stay below this, and keep their seconds. */
const MIN_HOURS_FORMAT_SEC = 3 * 3600;

/** Caches the texts without placeholders, which every row of a list or table asks for again. */
function memoizeTranslations(translate: TFunction): TFunction {
  const texts: Partial<Record<string, string>> = {};
  const translateKey = translate as (key: string, values?: object) => string;
  const memoized: typeof translateKey = (key, values) =>
    values ? translateKey(key, values) : (texts[key] ??= translateKey(key));
  return memoized as TFunction;
}

export function createFormatters(translate: TFunction, language: string, today: string) {
  const t = memoizeTranslations(translate);
  // The Intl constructors are slow, and launch needs none of them.
  let percentFormat: Intl.NumberFormat | undefined;
  let decimalFormat: Intl.NumberFormat | undefined;
  let collator: Intl.Collator | undefined;
  const formatDay = (date: string, pattern: 'date' | 'shortDate' | 'dateWithYear') =>
    dayjs(date)
      .locale(language)
      .format(t(`formats.${pattern}`));
  const year = today.slice(0, 4);
  const yearAgoDate = `${Number(year) - 1}${today.slice(4)}`;
  return {
    t,
    language,
    /** The local YYYY-MM-DD date. */
    today,
    compareText: (left: string, right: string) =>
      (collator ??= new Intl.Collator(language)).compare(left, right),
    // Values are rounded first, because Intl rounds halves to even on Hermes.
    formatPercent(ratio: number | null): string {
      percentFormat ??= new Intl.NumberFormat(language, { style: 'percent' });
      return ratio === null ? NO_VALUE : percentFormat.format(Math.round(ratio * 100) / 100);
    },
    formatDecimal(value: number | null): string {
      decimalFormat ??= new Intl.NumberFormat(language, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      });
      return value === null ? NO_VALUE : decimalFormat.format(Math.round(value * 10) / 10);
    },
    /** maxSec is the longest of the times shown together, and selects the unit for all of them. */
    formatTotalTime(totalSec: number, maxSec = totalSec): string {
      if (maxSec < MIN_HOURS_FORMAT_SEC) return formatDuration(totalSec);
      const [hours = '', minutes = ''] = formatHoursAndMinutes(totalSec).split(':');
      return t('formats.hours', { hours, minutes });
    },
    formatDate(date: string): string {
      if (date === today) return t('common.today');
      return formatDay(date, date.startsWith(year) ? 'date' : 'dateWithYear');
    },
    /** Gives "1 Aug" within the last twelve months, today included, and adds the year otherwise. */
    formatShortDate: (date: string) =>
      formatDay(date, date > yearAgoDate && date <= today ? 'shortDate' : 'dateWithYear'),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Joins the non-empty parts of a caption. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
