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

type Row = Match | ScheduleDay | 'playedLeast' | 'record';

function getRowKey(row: Row): string {
  if (typeof row === 'string') return row;
  return 'id' in row ? row.id : row.date;
}

function getRowType(row: Row): string {
  if (typeof row === 'string') return row;
  return 'id' in row ? row.state : 'day';
}

export function MatchesScreen() {
  const { t, today } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const getMenuItems = useMatchMenuItems();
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
  const { days, pastMatches } = groupSchedule(isHistoryShown ? matches : deferredMatches, today);
  const rows = days
    .flatMap((day): Row[] => [
      day,
      ...day.matches,
      ...(day.date === today ? (['playedLeast'] as const) : []),
    ])
    .concat(pastMatches.length > 0 || recordText ? ['record'] : [], pastMatches);

  // At launch a match in progress is drawn before the others.
  const areRowsVisible = useDeferredValue(true, liveMatches.length === 0);

  const getRowProps = (match: Match) => ({
    match,
    onPress: () =>
      navigation.navigate(match.state === 'finished' ? 'Summary' : 'LiveMatch', {
        matchId: match.id,
      }),
    onLongPress: () =>
      openOverlay(<MenuSheet title={getMatchTitle(t, match)} items={getMenuItems(match.id)} />),
  });

  function renderRow({ item, index }: { item: Row; index: number }) {
    if (item === 'playedLeast') return <PlayedLeastRow />;
    if (item !== 'record' && 'id' in item) {
      const MatchRow = item.state === 'setup' ? PreparedMatchRow : PlayedMatchRow;
      return <MatchRow {...getRowProps(item)} />;
    }
    return (
      <View style={index > 0 && styles.section}>
        {item !== 'record' ? (
          <DayHeader day={item} />
        ) : pastMatches.length > 0 ? (
          <PanelHeader title={t('matches.played')} caption={recordText} />
        ) : (
          <AppText variant="caption" style={layout.centeredText}>
            {recordText}
          </AppText>
        )}
      </View>
    );
  }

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
                <LiveMatchCard key={match.id} {...getRowProps(match)} />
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
