import { UndoButton } from '@/components/match/UndoButton';
import { ChangeEditor } from '@/components/rotation/ChangeEditor';
import { PlanChart } from '@/components/rotation/PlanChart';
import {
  ExclusionRow,
  GoalkeeperFields,
  IntervalField,
} from '@/components/rotation/RotationOptions';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useLocale } from '@/context/LocaleProvider';
import type { ScreenProps } from '@/context/routes';
import { getProjectedChanges, type Proposal } from '@/domain/rotation/proposal';
import { useReplay } from '@/hooks/useMatch';
import { useRotationPlanning, useRotationValue } from '@/hooks/useRotation';

/** Shows the match as of the latest plan; ticks do not redraw it. */
function Plan({ proposal }: { proposal: Proposal }) {
  const {
    match,
    changes: [change],
  } = proposal;
  const replay = useReplay(match);
  const context = useRotationValue(match.id, (view) => view.context);
  return (
    <ScrollContent>
      {change?.half === match.currentHalf && <ChangeEditor match={match} change={change} />}
      <PlanChart
        match={match}
        replay={replay}
        changes={getProjectedChanges(proposal, replay, context)}
      />
      <IntervalField match={match} />
      <GoalkeeperFields match={match} replay={replay} />
      <ExclusionRow match={match} />
    </ScrollContent>
  );
}

export function RotationScreen({ route }: ScreenProps<'Rotation'>) {
  const { matchId } = route.params;
  const { t } = useLocale();
  useRotationPlanning(matchId);
  const proposal = useRotationValue(matchId, (view) => view.proposal);
  return (
    <Screen title={t('rotation.title')} actions={<UndoButton matchId={matchId} />}>
      {proposal && <Plan proposal={proposal} />}
    </Screen>
  );
}
