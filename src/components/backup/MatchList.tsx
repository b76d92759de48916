import { useLocale } from '@/context/LocaleProvider';
import { compareMatches, type Match } from '@/domain/match/match';
import { isStarted } from '@/domain/merge/matchCopies';
import { formatResult, summarizeMatch } from '@/domain/stats/matchSummary';
import { joinParts } from '@/locales/formatters';
import { getOpponentLabel, getPhaseLabel } from '@/locales/matchLabels';

import { AppText } from '../ui/AppText';
import { ChangeList, type ChangeListProps } from './ChangeList';

/** Returns "" for a match that is not started or keeps no score. */
export function formatKeptScore(match: Match, nowMs: number): string {
  return isStarted(match) && match.isScoreKept
    ? formatResult(match, summarizeMatch(match, nowMs))
    : '';
}

export function MatchList({
  items,
  nowMs,
  ...props
}: Omit<ChangeListProps<Match>, 'getRow'> & { nowMs: number }) {
  const { t, formatDate } = useLocale();
  return (
    <ChangeList
      {...props}
      items={[...items].sort(compareMatches)}
      getRow={(match) => ({
        title: getOpponentLabel(t, match),
        caption: joinParts(
          formatDate(match.date),
          match.state === 'finished' ? '' : getPhaseLabel(t, match),
        ),
        trailing: <AppText variant="heading">{formatKeptScore(match, nowMs)}</AppText>,
      })}
    />
  );
}

/** The played matches that exist only in the kept dataset. */
export function DroppedMatchList(props: { items: Match[]; nowMs: number }) {
  const { t } = useLocale();
  return (
    <MatchList
      {...props}
      testID="dropped-matches"
      title={t('backup.droppedMatches')}
      warning={t('backup.droppedWarning')}
    />
  );
}
