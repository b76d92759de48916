import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { getMatchTitle } from '@/locales/matchLabels';
import { PlayedMatchRow, UnfinishedMatchCard } from '@/components/match/MatchRows';
import { useMatchMenuItems } from '@/components/match/useMatchMenuItems';
import { UnreadableNotice } from '@/components/settings/UnreadableNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { CalendarDaysIcon, PlusIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { PanelHeader } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Match } from '@/domain/match/match';
import { countResults, summarizeMatch } from '@/domain/stats/matchSummary';
import { useMatches } from '@/hooks/useMatch';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function MatchesScreen() {
  const { t } = useLocale();
  const { getData, openOverlay } = useActions();
  const navigation = useAppNavigation();
  const getMenuItems = useMatchMenuItems();
  const matches = useMatches();
  const isHistoryLoaded = useData((state) => state.isHistoryLoaded);
  const hasUnreadableRecords = useData((state) => state.unreadableRecords.length > 0);
  const playedMatches = matches.filter((match) => match.state === 'finished');
  const unfinishedMatches = matches
    .filter((match) => match.state !== 'finished')
    .sort((left, right) => Number(left.state === 'setup') - Number(right.state === 'setup'));

  // At launch an unfinished match is drawn before the played ones.
  const areRowsVisible = useDeferredValue(true, unfinishedMatches.length === 0);

  const getScore = (match: Match) => summarizeMatch(match, getData().nowMs);
  const getRowProps = (match: Match) => ({
    match,
    score: getScore(match),
    onPress: () =>
      navigation.navigate(match.state === 'finished' ? 'Summary' : 'LiveMatch', {
        matchId: match.id,
      }),
    onLongPress: () =>
      openOverlay(<MenuSheet title={getMatchTitle(t, match)} items={getMenuItems(match.id)} />),
  });

  const resultCounts = countResults(playedMatches, getData().nowMs);
  const hasResults = isHistoryLoaded && Object.values(resultCounts).some(Boolean);
  const listHeader = (
    <View style={layout.sections}>
      <UnreadableNotice isDismissible />
      {unfinishedMatches.map((match) => (
        <UnfinishedMatchCard key={match.id} {...getRowProps(match)} />
      ))}
      {playedMatches.length > 0 && (
        <PanelHeader
          title={t('matches.played')}
          caption={hasResults ? t('matches.record', resultCounts) : ''}
        />
      )}
    </View>
  );

  return (
    <Screen
      isTab
      title={t('tabs.matches')}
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
      {matches.length === 0 && !hasUnreadableRecords ? (
        <EmptyState
          icon={CalendarDaysIcon}
          title={t('matches.emptyTitle')}
          message={t('matches.emptyMessage')}
        />
      ) : (
        <List
          data={areRowsVisible ? playedMatches : null}
          keyExtractor={(match) => match.id}
          renderItem={({ item }) => <PlayedMatchRow {...getRowProps(item)} />}
          ListHeaderComponent={listHeader}
          ListFooterComponent={isHistoryLoaded ? null : <LoadingState />}
        />
      )}
    </Screen>
  );
}
