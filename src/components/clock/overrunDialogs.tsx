import type { TFunction } from 'i18next';

import type { Actions } from '@/context/appContext';
import { selectUnfinishedMatches } from '@/context/selectors';
import { getElapsedSec, isOvertimeExcessive } from '@/domain/match/clock';
import type { Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import { isLastHalf } from '@/domain/match/periods';
import { getMatchTitle } from '@/locales/matchLabels';

import { Dialog } from '../ui/Dialog';
import { EndDialog } from './EndDialog';

/** Asks whether a half that has run far over ends at its length or goes on. */
export function openTrimDialog(
  app: Actions,
  match: Match,
  onAnswer: (command: Command) => void,
): void {
  app.openOverlay(
    <EndDialog
      match={match}
      isFinal={isLastHalf(match)}
      overtime={{
        elapsedSec: getElapsedSec(match, app.getData().nowMs),
        isOverrun: true,
        onKeep: () => onAnswer({ type: 'confirmOvertime' }),
      }}
      onConfirm={() => onAnswer({ type: 'endHalf', isTrimmed: true })}
    />,
  );
}

/** Asks about each other match that has run far over, and then about those still running. */
export function checkOtherClocks(app: Actions, t: TFunction, matchId: string): void {
  const state = app.getData();
  const otherMatches = selectUnfinishedMatches(state).filter(({ id }) => id !== matchId);
  const overrunMatch = otherMatches.find((match) => isOvertimeExcessive(match, state.nowMs));
  if (overrunMatch) {
    return openTrimDialog(app, overrunMatch, (command) => {
      if (app.runCommand(overrunMatch.id, command)) checkOtherClocks(app, t, matchId);
    });
  }
  const runningMatches = otherMatches.filter((match) => match.state === 'running');
  if (runningMatches.length === 0) return;
  app.openOverlay(
    <Dialog
      title={t('live.otherRunningTitle')}
      caption={runningMatches.map((match) => getMatchTitle(t, match)).join(', ')}
      message={t('live.otherRunningMessage')}
      confirmLabel={t('live.stopOther')}
      cancelLabel={t('live.keepRunning')}
      onConfirm={() => runningMatches.forEach(({ id }) => app.runCommand(id, { type: 'stop' }))}
    />,
  );
}
