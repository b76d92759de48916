import { useState } from 'react';

import { HistoryStatus } from '@/components/app/HistoryStatus';
import { ShareLayout } from '@/components/sharing/ShareLayout';
import { ShareOptionList } from '@/components/sharing/ShareOptionList';
import { Screen } from '@/components/ui/Screen';
import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { ScreenProps } from '@/context/routes';
import type { Match } from '@/domain/match/match';
import { createPlayerReport } from '@/domain/sharing/playerReport';
import {
  createTeamReport,
  DEFAULT_SHARE_OPTIONS,
  getApplicableOptions,
} from '@/domain/sharing/teamReport';
import { type MatchProps, useMatch, useMatches } from '@/hooks/useMatch';
import { usePlayerStats } from '@/hooks/useSeasonStats';
import { useStatsPeriod } from '@/hooks/useStatsPeriod';
import { useTeam } from '@/hooks/useTeam';
import { getTeamLabel } from '@/locales/matchLabels';

function useReportContext(teamId?: string) {
  const locale = useLocale();
  return { ...locale, teamName: getTeamLabel(locale.t, useTeam(teamId)) };
}

function PendingShare() {
  const { t } = useLocale();
  return (
    <Screen title={t('share.title')}>
      <HistoryStatus />
    </Screen>
  );
}

function TeamShare({ matches }: { matches: Match[] }) {
  const context = useReportContext(matches[0]!.teamId);
  const [options, setOptions] = useState(DEFAULT_SHARE_OPTIONS);
  return (
    <ShareLayout
      report={createTeamReport(context, matches, options)}
      options={
        <ShareOptionList
          applicableOptions={getApplicableOptions(matches)}
          options={options}
          onChange={setOptions}
        />
      }
    />
  );
}

function MatchShare({ matchId }: MatchProps) {
  const match = useMatch(matchId);
  return <TeamShare matches={[match]} />;
}

function DayShare({ date }: { date: string }) {
  const isHistoryLoaded = useData((state) => state.isHistoryLoaded);
  const matches = useMatches().filter((match) => match.date === date && match.state === 'finished');
  return isHistoryLoaded && matches.length > 0 ? <TeamShare matches={matches} /> : <PendingShare />;
}

function PlayerShare({ playerId }: { playerId: string }) {
  const cardData = usePlayerStats(playerId);
  const context = useReportContext(cardData?.teamId);
  const { range } = useStatsPeriod(cardData?.teamId);
  if (!cardData) return <PendingShare />;
  return <ShareLayout report={createPlayerReport(context, cardData, range)} />;
}

export function ShareScreen({ route: { params } }: ScreenProps<'Share'>) {
  if ('matchId' in params) return <MatchShare {...params} />;
  return 'date' in params ? <DayShare {...params} /> : <PlayerShare {...params} />;
}
