import dayjs from 'dayjs';

import { formatScore, type Score } from '../match/replay';
import { getCsvFileName } from '../reports/matchCsv';

type TextKey =
  | 'common.matchCount'
  | 'formats.dateWithYear'
  | `match.${'unnamed' | 'versus'}`
  | `playerCard.${'minutes' | 'fairMinutes'}`
  | `share.${'opponent' | 'allPlayed' | 'squadSize' | 'scorerCount' | 'goalsNote' | 'latestMatches'}`
  | `stats.${'allMatches' | 'sinceDate'}`
  | `summary.${'halfTimeScore' | 'breakScores' | 'afterExtraTime' | 'shootout' | 'playingTime'}`;

export interface ReportContext {
  t(key: TextKey, values?: Record<string, string | number>): string;
  language: string;
  compareText(left: string, right: string): number;
  teamName: string;
}

export interface ReportRow {
  label: string;
  details: string[];
  value: string;
  /** The length of the row's bar, from 0 to 1. */
  ratio?: number;
}

/** timeRatio runs from 0 at the throw-off to 1 at the end of the match. */
export type ScoreStep = Score & { timeRatio: number };

/** The whole content of a shared picture or text, in display order. */
export interface Report {
  fileName: string;
  dateParts: string[];
  title: string;
  subtitle?: string;
  result?: Score & { opponent: string; steps: ScoreStep[] };
  total?: string;
  /** Lines that qualify result or total, such as a shoot-out. */
  qualifiers?: string[];
  breakScores?: string;
  rows?: ReportRow[];
  highlights: string[];
  names?: string[];
  footnote?: string;
}

export const PART_SEPARATOR = ' · ';

/** Never relative to today, since a message is also read on later days. */
export function formatFullDate({ t, language }: ReportContext, date: string): string {
  return dayjs(date).locale(language).format(t('formats.dateWithYear'));
}

export function getDateParts(context: ReportContext, date: string): string[] {
  return [dayjs(date).locale(context.language).format('dddd'), formatFullDate(context, date)];
}

export function getPictureFileName(date: string, subject: string): string {
  return getCsvFileName({ date, opponent: subject }).replace(/csv$/, 'png');
}

function serializeRow({ label, details, value }: ReportRow): string {
  return [value ? `${label}: ${value}` : label, ...details].join(PART_SEPARATOR);
}

export function serializeReport(report: Report): string {
  const { title, result, qualifiers = [], rows = [] } = report;
  return [
    [
      report.dateParts.join(PART_SEPARATOR),
      result ? `${title} – ${result.opponent}` : title,
      report.subtitle,
      result ? formatScore(result) : report.total,
      ...qualifiers,
      report.breakScores,
    ],
    rows.map(serializeRow),
    [report.highlights.join(PART_SEPARATOR), report.names?.join(', '), report.footnote],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
