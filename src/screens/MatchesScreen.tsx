import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryStatus } from '@/components/app/HistoryStatus';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { OpenFileButton } from '@/components/backup/OpenFileButton';
import { useMatchMenuItems } from '@/components/match/useMatchMenuItems';
import { LiveMatchCard, PlayedMatchRow, PreparedMatchRow } from '@/components/matches/MatchRows';
import { NoMatches } from '@/components/matches/NoMatches';
import { DayHeader, PlayedLeastRow, useRecordText } from '@/components/matches/ScheduleSections';
import { UnreadableNotice } from '@/components/settings/UnreadableNotice';
import { TeamPicker } from '@/components/teams/TeamPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PlusIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { PanelHeader } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { compareMatches, type Match } from '@/domain/match/match';
import { groupSchedule, isInProgress, type ScheduleDay } from '@/domain/schedule/schedule';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMatches } from '@/hooks/useMatch';
import { getMatchTitle } from '@/locales/matchLabels';
import { spacing } from '@/theme';

/** The heading of the played matches. */
interface RecordRow {
  recordText: string;
  hasMatches: boolean;
}

type Row = Match | ScheduleDay | RecordRow | 'playedLeast';

function getRowKey(row: Row): string {
  if (typeof row === 'string') return row;
  return 'id' in row ? row.id : 'date' in row ? row.date : 'record';
}

function getRowType(row: Row): string {
  if (typeof row === 'string') return row;
  return 'id' in row ? row.state : 'heading';
}

function getRows(matches: Match[], today: string, recordText: string): Row[] {
  const { days, pastMatches } = groupSchedule(matches, today);
  const hasMatches = pastMatches.length > 0;
  return days
    .flatMap((day): Row[] => [
      day,
      ...day.matches,
      ...(day.date === today ? (['playedLeast'] as const) : []),
    ])
    .concat(hasMatches || recordText ? { recordText, hasMatches } : [], pastMatches);
}

function MatchRow({ match }: { match: Match }) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const getMenuItems = useMatchMenuItems();
  const isFinished = match.state === 'finished';
  const UnfinishedRow = match.state === 'setup' ? PreparedMatchRow : LiveMatchCard;
  const StateRow = isFinished ? PlayedMatchRow : UnfinishedRow;
  return (
    <StateRow
      match={match}
      onPress={() =>
        navigation.navigate(isFinished ? 'Summary' : 'LiveMatch', { matchId: match.id })
      }
      onLongPress={() =>
        openOverlay(<MenuSheet title={getMatchTitle(t, match)} items={getMenuItems(match.id)} />)
      }
    />
  );
}

function RecordHeader({ recordText, hasMatches }: RecordRow) {
  const { t } = useLocale();
  if (hasMatches) return <PanelHeader title={t('matches.played')} caption={recordText} />;
  return (
    <AppText variant="caption" style={layout.centeredText}>
      {recordText}
    </AppText>
  );
}

function renderRow({ item, index }: { item: Row; index: number }) {
  if (item === 'playedLeast') return <PlayedLeastRow />;
  if ('id' in item) return <MatchRow match={item} />;
  return (
    <View style={index > 0 && styles.section}>
      {'date' in item ? <DayHeader day={item} /> : <RecordHeader {...item} />}
    </View>
  );
}

export function MatchesScreen() {
  const { t, today } = useLocale();
  const navigation = useAppNavigation();
  const matches = useMatches();
  // The matches that load after launch render in the background, so that they delay no tap.
  const deferredMatches = useDeferredValue(matches);
  const isHistoryShown = useDeferredValue(useData((state) => state.isHistoryLoaded));
  const recordText = useRecordText(isHistoryShown ? matches : []);
  const matchesById = useData((state) => state.matches);
  const isListComplete = useData(
    (state) => state.isHistoryLoaded && state.unreadableRecords.length === 0,
  );
  // A match in progress is shown whichever team is chosen.
  const liveMatches = [...matchesById.values()].filter(isInProgress).sort(compareMatches);
  const rows = getRows(isHistoryShown ? matches : deferredMatches, today, recordText);

  // At launch a match in progress is drawn before the others.
  const areRowsVisible = useDeferredValue(true, liveMatches.length === 0);

  return (
    <Screen
      isTab
      title={t('tabs.matches')}
      actions={
        <>
          <OpenFileButton />
          <TeamPicker />
        </>
      }
      footer={
        <Button
          testID="new-match"
          variant="primary"
          icon={PlusIcon}
          label={t('matches.newMatch')}
          onPress={() => navigation.navigate('MatchSetup', {})}
        />
      }
    >
      {isListComplete && matches.length + liveMatches.length === 0 ? (
        <NoMatches />
      ) : (
        <List
          data={areRowsVisible ? rows : null}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          ListHeaderComponent={
            <View style={layout.sections}>
              <UnreadableNotice isDismissible />
              {liveMatches.map((match) => (
                <MatchRow key={match.id} match={match} />
              ))}
              <BackupReminder />
              {/* Gives a gap above the rows only if the header has content. */}
              <View />
            </View>
          }
          ListFooterComponent={<HistoryStatus />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.panel } });
