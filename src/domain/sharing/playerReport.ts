import { getShortNames } from '../squad/shortNames';
import type { PlayerStats } from '../stats/seasonStats';
import type { DateRange } from '../stats/statsPeriod';
import { formatDuration } from '../time';
import {
  formatFullDate,
  getDateParts,
  getPictureFileName,
  type Report,
  type ReportContext,
} from './report';

const MAX_ROW_COUNT = 8;

function describeRange(context: ReportContext, { from, to }: DateRange): string[] {
  if (!from) return [context.t('stats.allMatches')];
  if (from === to) return getDateParts(context, from);
  return [context.t('stats.sinceDate', { date: formatFullDate(context, from) })];
}

/** Reports one player's playing time. stats and fairShareSec cover range. */
export function createPlayerReport(
  context: ReportContext & { today: string },
  { stats, fairShareSec }: { stats: PlayerStats; fairShareSec: number },
  range: DateRange,
): Report {
  const { t } = context;
  const name = getShortNames([stats]).get(stats.playerId)!;
  const matchCount = stats.appearances.length;
  const appearances = stats.appearances.slice(0, MAX_ROW_COUNT);
  const scaleSec = Math.max(1, ...appearances.map(({ line }) => line.courtSec + line.benchSec));
  return {
    fileName: getPictureFileName(context.today, name),
    dateParts: describeRange(context, range),
    title: name,
    subtitle: t('summary.playingTime'),
    total: t('playerCard.minutes', { minutes: Math.round(stats.courtSec / 60) }),
    qualifiers: [t('playerCard.fairMinutes', { minutes: Math.round(fairShareSec / 60) })],
    rows: appearances.map(({ match, line }) => ({
      label: match.opponent || t('match.unnamed'),
      details: [formatFullDate(context, match.date)],
      value: formatDuration(line.courtSec),
      ratio: line.courtSec / scaleSec,
    })),
    highlights: [context.teamName, t('common.matchCount', { count: matchCount })],
    footnote: matchCount > MAX_ROW_COUNT ? t('share.latestMatches', { count: MAX_ROW_COUNT }) : '',
  };
}
