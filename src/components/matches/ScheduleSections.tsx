import { StyleSheet } from 'react-native';

import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Match } from '@/domain/match/match';
import { getOwedPlayerIds, type ScheduleDay } from '@/domain/schedule/schedule';
import { getShortNames } from '@/domain/squad/shortNames';
import { countResults } from '@/domain/stats/matchSummary';
import { selectCountedMatches } from '@/domain/stats/statsPeriod';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMatches } from '@/hooks/useMatch';
import { useStatsPeriod } from '@/hooks/useStatsPeriod';
import { spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ShareIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { PanelHeader } from '../ui/Panel';

const MAX_OWED_NAME_COUNT = 3;

export function DayHeader({ day: { date, matches } }: { day: ScheduleDay }) {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  return (
    <PanelHeader
      title={formatDate(date)}
      action={
        matches.some((match) => match.state === 'finished') && (
          <Button
            testID="share-day"
            variant="link"
            icon={ShareIcon}
            isCompact
            label={t('matches.shareDay')}
            onPress={() => navigation.navigate('Share', { date })}
            style={styles.action}
          />
        )
      }
    />
  );
}

export function PlayedLeastRow() {
  const { t, today } = useLocale();
  const matches = useMatches().filter((match) => match.date === today);
  const entries = matches.flatMap((match) => match.roster);
  const shortNames = getShortNames([
    ...new Map(entries.map((entry) => [entry.playerId, entry])).values(),
  ]);
  const names = useData(({ nowMs }) =>
    getOwedPlayerIds(matches, today, nowMs)
      .slice(0, MAX_OWED_NAME_COUNT)
      .map((playerId) => shortNames.get(playerId))
      .join(', '),
  );
  if (!names) return null;
  return (
    <AppText
      testID="played-least"
      variant="caption"
      style={[layout.box, layout.attached, layout.panelPadding]}
    >
      {t('matches.playedLeast', { names })}
    </AppText>
  );
}

/** Returns the win record of the team's Stats period, or an empty string if it has no result. */
export function useRecordText(matches: readonly Match[]): string {
  const { t } = useLocale();
  const { range, label } = useStatsPeriod();
  // The result of a finished match does not depend on nowMs.
  const resultCounts = countResults(selectCountedMatches(matches, range), 0);
  if (!Object.values(resultCounts).some(Boolean)) return '';
  return t('matches.periodRecord', { period: label, record: t('matches.record', resultCounts) });
}

const styles = StyleSheet.create({
  action: { maxWidth: '60%', paddingHorizontal: spacing.panel },
});
