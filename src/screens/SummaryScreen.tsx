import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { View } from 'react-native';

import { MatchHeaderActions } from '@/components/match/MatchHeaderActions';
import { UndoButton } from '@/components/match/UndoButton';
import { useMatchMenuItems } from '@/components/match/useMatchMenuItems';
import { useOpenNextMatch } from '@/components/matches/useOpenNextMatch';
import { AbsentPlayerSheet } from '@/components/stats/AbsentPlayerSheet';
import { MatchReport } from '@/components/stats/MatchReport';
import { TimelineList } from '@/components/timeline/TimelineList';
import { Button } from '@/components/ui/Button';
import {
  CopyPlusIcon,
  FileSpreadsheetIcon,
  FileTextIcon,
  RotateCcwIcon,
  UserXIcon,
} from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { useActions, useServices } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { selectTeam } from '@/context/selectors';
import { canMarkAbsent } from '@/domain/match/rosterCommands';
import { type CsvDialect, getCsvFileName, serializeMatchCsv } from '@/domain/reports/matchCsv';
import { useExclusiveAction } from '@/hooks/guards';
import { useMatch, useReplay } from '@/hooks/useMatch';
import type { ScreenProps } from '@/context/routes';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>) {
  const { matchId } = route.params;
  const { t } = useLocale();
  const { getData, openOverlay, runCommand, updateSettings } = useActions();
  const services = useServices();
  const runExclusively = useExclusiveAction();
  const getCommonItems = useMatchMenuItems();
  const openNextMatch = useOpenNextMatch();
  const match = useMatch(matchId);
  const replay = useReplay(match);

  // A covered screen keeps its data, so a change made on the Timeline arrives with the focus.
  const isFinished = match.state === 'finished';
  useEffect(() => {
    if (!isFinished) navigation.replace('LiveMatch', { matchId });
  }, [isFinished, matchId, navigation]);

  // Matches lists another team's match only while it is in progress, so Back would not show it.
  const { teamId } = match;
  useEffect(() => {
    if (selectTeam(getData()).id !== teamId) updateSettings({ currentTeamId: teamId });
  }, [getData, teamId, updateSettings]);

  function shareCsv(dialect: CsvDialect): void {
    const text = serializeMatchCsv(match, Date.now(), dialect);
    void runExclusively(
      () => services.shareFile({ name: getCsvFileName(match), mimeType: 'text/csv', text }),
      t('summary.exportFailed'),
    );
  }

  function exportCsv(): void {
    if (getLocales()[0].decimalSeparator !== ',') return shareCsv('comma');
    openOverlay(
      <MenuSheet
        title={t('summary.exportCsv')}
        items={[
          {
            testID: 'csv-comma',
            icon: FileTextIcon,
            title: t('summary.csvStandard'),
            caption: t('summary.csvStandardHint'),
            onPress: () => shareCsv('comma'),
          },
          {
            testID: 'csv-semicolon',
            icon: FileSpreadsheetIcon,
            title: t('summary.csvRegional'),
            caption: t('summary.csvRegionalHint'),
            onPress: () => shareCsv('semicolon'),
          },
        ]}
      />,
    );
  }

  function openMenu(): void {
    const candidates = replay.players.filter(({ playerId }) => canMarkAbsent(match, playerId));
    openOverlay(
      <MenuSheet
        title={t('match.menu')}
        items={[
          {
            testID: 'reopen-match',
            icon: RotateCcwIcon,
            title: t('match.reopen'),
            onPress: () => runCommand(matchId, { type: 'reopen' }),
          },
          candidates.length > 0 && {
            testID: 'mark-absent',
            icon: UserXIcon,
            title: t('match.markAbsent'),
            caption: t('summary.absentHint'),
            onPress: () =>
              openOverlay(<AbsentPlayerSheet matchId={matchId} players={candidates} />),
          },
          ...getCommonItems(matchId),
        ]}
      />,
    );
  }

  return (
    <Screen
      title={t('summary.title')}
      actions={
        <>
          <UndoButton matchId={matchId} />
          <MatchHeaderActions matchId={matchId} onOpenMenu={openMenu} />
        </>
      }
      footer={
        <View style={layout.columns}>
          <Button
            testID="next-match"
            icon={CopyPlusIcon}
            label={t('summary.nextMatch')}
            onPress={() => openNextMatch(matchId)}
            style={layout.fill}
          />
          <Button
            testID="export-csv"
            variant="primary"
            icon={FileSpreadsheetIcon}
            label={t('summary.exportCsv')}
            onPress={exportCsv}
            style={layout.fill}
          />
        </View>
      }
    >
      <TimelineList
        match={match}
        replay={replay}
        order="oldestFirst"
        header={<MatchReport match={match} replay={replay} />}
      />
    </Screen>
  );
}
