import { limitOvertime } from '../match/clock';
import { compareMatches, type Match } from '../match/match';
import { getPeriod } from '../match/periods';
import { formatScore, replayMatch } from '../match/replay';
import { sumValues } from '../math';
import { getShortNames } from '../squad/shortNames';
import { getMatchResult, getTieBreakScore, summarizeMatch } from '../stats/matchSummary';
import { getScoredAppearances, getSeasonStats } from '../stats/seasonStats';
import { countGoals } from '../stats/statLine';
import {
  getDateParts,
  getPictureFileName,
  PART_SEPARATOR,
  type Report,
  type ReportContext,
  type ReportRow,
} from './report';

export type ShareOption = 'score' | 'names' | 'goals';
export type ShareOptions = Record<ShareOption, boolean>;

export const DEFAULT_SHARE_OPTIONS: ShareOptions = { score: true, names: true, goals: false };

/** Every match in this module is finished, so its figures do not depend on nowMs. */
const NOW_MS = 0;

function hasResult(match: Match): boolean {
  return getMatchResult(match, summarizeMatch(match, NOW_MS)) !== null;
}

function getAttendees(matches: readonly Match[]) {
  return getSeasonStats([], matches, NOW_MS).map((stats) => ({
    ...stats,
    goalCount: sumValues(getScoredAppearances(stats).map(({ line }) => countGoals(line))),
  }));
}

/** Returns the options that can change the report of matches. */
export function getApplicableOptions(matches: readonly Match[]): ShareOption[] {
  if (!matches.some(hasResult)) return ['names'];
  const hasScorer = getAttendees(matches).some(({ goalCount }) => goalCount > 0);
  return hasScorer ? ['score', 'names', 'goals'] : ['score', 'names'];
}

/** Goals are written beside the names, and their sum would reveal the score. */
export function isOptionEnabled(options: ShareOptions, option: ShareOption): boolean {
  return option !== 'goals' || (options.score && options.names);
}

function describeResult({ t }: ReportContext, match: Match) {
  const replay = replayMatch(limitOvertime(match, NOW_MS), NOW_MS);
  const tieBreakScore = getTieBreakScore(match, replay);
  const breakScores = replay.halfScores.slice(0, match.halves).map(formatScore);
  const fullTimeScore = breakScores.pop()!;
  const breakKey = getPeriod(match, 1).kind === 'half' ? 'halfTimeScore' : 'breakScores';
  const qualifiers: string[] = [];
  if (match.currentHalf > match.halves) {
    qualifiers.push(t('summary.afterExtraTime', { score: fullTimeScore }));
  }
  if (tieBreakScore) qualifiers.push(t('summary.shootout', { score: formatScore(tieBreakScore) }));
  return {
    result: {
      opponent: match.opponent || t('share.opponent'),
      ownScore: replay.ownScore,
      oppScore: replay.oppScore,
      steps: replay.entries.map(({ ownScore, oppScore, matchSec }) => ({
        ownScore,
        oppScore,
        timeRatio: matchSec / Math.max(1, replay.matchSec),
      })),
    },
    qualifiers,
    breakScores: breakScores.length
      ? t(`summary.${breakKey}`, { score: breakScores.join(PART_SEPARATOR) })
      : '',
  };
}

function describeDayRow(context: ReportContext, match: Match, options: ShareOptions): ReportRow {
  const { t } = context;
  const { opponent, startTime } = match;
  const outcome = options.score && hasResult(match) ? describeResult(context, match) : null;
  return {
    label: opponent ? t('match.versus', { opponent }) : t('match.unnamed'),
    details: [...(startTime ? [startTime] : []), ...(outcome?.qualifiers ?? [])],
    value: outcome ? formatScore(outcome.result) : '',
  };
}

function describeSquad(
  { t, compareText }: ReportContext,
  matches: readonly Match[],
  options: ShareOptions,
): Pick<Report, 'highlights' | 'names' | 'footnote'> {
  const players = getAttendees(matches);
  const squadKey = players.every(({ courtSec }) => courtSec > 0) ? 'allPlayed' : 'squadSize';
  const highlights: string[] = [t(`share.${squadKey}`, { count: players.length })];
  const goalCounts = players.map(({ goalCount }) => goalCount).filter(Boolean);
  const ownScores = matches
    .filter(hasResult)
    .map((match) => summarizeMatch(match, NOW_MS).ownScore);
  // The number of scorers is unknown while a goal has no scorer.
  if (options.score && goalCounts.length > 1 && sumValues(goalCounts) === sumValues(ownScores)) {
    highlights.push(t('share.scorerCount', { count: goalCounts.length }));
  }
  if (!options.names) return { highlights };

  const hasGoals = options.goals && isOptionEnabled(options, 'goals') && goalCounts.length > 0;
  const shortNames = getShortNames(players);
  const names = players
    .map(({ playerId, goalCount }) => ({ name: shortNames.get(playerId)!, goalCount }))
    .sort((left, right) => compareText(left.name, right.name))
    .map(({ name, goalCount }) => (hasGoals && goalCount > 0 ? `${name} (${goalCount})` : name));
  return { highlights, names, footnote: hasGoals ? t('share.goalsNote') : '' };
}

/** matches holds one or more finished matches of one team and date. */
export function createTeamReport(
  context: ReportContext,
  matches: readonly Match[],
  options: ShareOptions,
): Report {
  const { t, teamName } = context;
  const match = matches[0]!;
  const { date, opponent } = match;
  const isDay = matches.length > 1;
  const report = {
    fileName: getPictureFileName(date, isDay ? teamName : opponent),
    dateParts: getDateParts(context, date),
    title: teamName,
    ...describeSquad(context, matches, options),
  };
  if (isDay) {
    const rows = [...matches]
      .sort(compareMatches)
      .reverse()
      .map((dayMatch) => describeDayRow(context, dayMatch, options));
    return { ...report, subtitle: t('common.matchCount', { count: matches.length }), rows };
  }
  if (options.score && hasResult(match)) return { ...report, ...describeResult(context, match) };
  return { ...report, subtitle: opponent && t('match.versus', { opponent }) };
}
