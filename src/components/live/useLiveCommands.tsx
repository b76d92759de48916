import type { TFunction } from 'i18next';

import { type Actions, useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getSlotIds } from '@/domain/formations/formation';
import type { Acceptance, Refusal } from '@/domain/match/commandResult';
import type { Command } from '@/domain/match/commands';
import { playHaptic } from '@/services/haptics';

import { createToastPresenter } from '../clock/commandToast';
import { checkOtherClocks } from '../clock/overrunDialogs';
import { EmptySlotsDialog, StartAndLogDialog } from '../clock/StartDialogs';
import { useRedCardPrompt } from '../match/useRedCardPrompt';

function hasStart(command: Command): boolean {
  return command.type === 'batch' ? command.commands.some(hasStart) : command.type === 'start';
}

// Outside the hook, because React Compiler skips a hook that declares a recursive function.
function createLiveCommands(
  app: Actions,
  t: TFunction,
  matchId: string,
  offerRedCard: ReturnType<typeof useRedCardPrompt>,
) {
  const showCommandToast = createToastPresenter(app, t, matchId, runLiveCommand);

  /** Returns null if command was refused, or waits for the answer to a question. */
  function runLiveCommand(command: Command, areEmptySlotsAccepted = false): Acceptance | null {
    const match = app.getMatch(matchId);

    function offerStart({ reason }: Refusal): boolean {
      const isNotStarted = reason === 'matchNotStarted' || reason === 'halfNotStarted';
      if (!isNotStarted || command.type !== 'logEvent') return false;
      app.openOverlay(
        <StartAndLogDialog
          match={match}
          onStart={() => runLiveCommand({ type: 'batch', commands: [{ type: 'start' }, command] })}
          onLogInPreviousHalf={() => runLiveCommand({ ...command, isInPreviousHalf: true })}
        />,
      );
      return true;
    }

    if (match.state === 'setup' && hasStart(command) && !areEmptySlotsAccepted) {
      const slotIds = getSlotIds(match.format).filter((slotId) => !match.startingLineup[slotId]);
      if (slotIds.length > 0) {
        app.openOverlay(
          <EmptySlotsDialog slotIds={slotIds} onStart={() => runLiveCommand(command, true)} />,
        );
        return null;
      }
    }
    const result = app.runCommand(matchId, command, offerStart);
    if (!result) return null;
    playHaptic('accepted');
    showCommandToast(command, result);
    if (match.state !== 'running' && result.match.state === 'running')
      checkOtherClocks(app, t, matchId);
    offerRedCard(match, result);
    return result;
  }

  return { runLiveCommand, reportRefusal: app.reportRefusal };
}

/** Runs the commands of Live Match, each with its haptic signal, toast and questions. */
export function useLiveCommands(matchId: string) {
  const app = useActions();
  const { t } = useLocale();
  const offerRedCard = useRedCardPrompt();
  return createLiveCommands(app, t, matchId, offerRedCard);
}
