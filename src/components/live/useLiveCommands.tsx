import { useActions } from '@/context/appContext';
import { selectUnfinishedMatches } from '@/context/dataStore';
import { useLocale } from '@/context/LocaleProvider';
import type { ToastAction } from '@/context/toastStore';
import type { Acceptance, Refusal } from '@/domain/match/commandResult';
import type { Command } from '@/domain/match/commands';
import type { EventType, MatchEvent } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';
import { findPlayerState } from '@/domain/match/replay';
import { getCachedReplay } from '@/domain/match/replayCache';
import { playHaptic } from '@/services/haptics';

import { describeRefusal, getMatchTitle } from '../match/labels';
import { ScorerSheet } from '../match/ScorerSheet';
import { useRedCardPrompt } from '../match/useRedCardPrompt';
import { Dialog } from '../ui/Dialog';
import { describeEvent, describeStep } from './describeStep';
import { SaveFormationSheet } from './SaveFormationSheet';

const SHOT_TYPES: EventType[] = ['goal', 'sevenGoal', 'sevenMiss', 'miss', 'save', 'oppGoal'];

/** Runs the commands of Live Match, each with its haptic signal, toast and follow-up prompt. */
export function useLiveCommands(matchId: string) {
  const { t } = useLocale();
  const app = useActions();
  const offerRedCard = useRedCardPrompt();
  const getNowMs = () => app.data.getState().nowMs;
  const createAction = (label: string, command: Command) => ({
    label,
    onPress: () => runLiveCommand(command),
  });

  /** A removed event can be put back, so that a mistaken Undo loses nothing. */
  function reportUndo(description: string, event?: MatchEvent): void {
    app.showToast({
      message: t('live.undone', { action: description }),
      action: event && createAction(t('live.redo'), { type: 'restoreEvent', event }),
    });
  }

  function undoLastStep(): void {
    const step = app.findLastStep(matchId);
    if (!step) return app.showToast({ message: t('live.nothingToUndo') });
    const description = describeStep(t, app.getMatch(matchId), step, getNowMs());
    app.undoStep(matchId, step);
    reportUndo(description, step.kind === 'event' ? step.event : undefined);
  }

  function reportRefusal(message: string, action?: ToastAction): void {
    playHaptic('refused');
    app.showToast({ message, action, isError: true });
  }

  function handleRefusal(match: Match, refusal: Refusal): void {
    const message = describeRefusal(t, match, refusal);
    const isNotStarted = refusal.reason === 'matchNotStarted';
    if (message)
      reportRefusal(
        message,
        isNotStarted ? createAction(t('live.start'), { type: 'start' }) : undefined,
      );
  }

  function getEventAction(match: Match, event: MatchEvent): ToastAction | undefined {
    if (
      event.type === 'twoMin' &&
      findPlayerState(getCachedReplay(match, getNowMs()), event.playerId)?.slotId
    ) {
      return createAction(t('live.moveToBench'), {
        type: 'movePlayer',
        playerId: event.playerId,
        slotId: null,
      });
    }
    if (
      SHOT_TYPES.includes(event.type) &&
      (match.state === 'paused' || match.state === 'timeout')
    ) {
      return createAction(t('live.resume'), { type: 'resume' });
    }
    if (event.type !== 'goal' || event.playerId !== null) return undefined;
    return {
      label: t('match.chooseScorer'),
      onPress: () => app.openOverlay(<ScorerSheet matchId={matchId} eventId={event.id} />),
    };
  }

  function showCommandToast({ type }: Command, { match, event }: Acceptance): void {
    if (event && type !== 'callTimeout') {
      const message = describeEvent(t, match, event, getNowMs());
      const onUndo = () => {
        app.undoStep(matchId, { kind: 'event', event });
        reportUndo(message, event);
      };
      app.showToast({ message, action: getEventAction(match, event), onUndo });
    } else if (type === 'endHalf' && match.state === 'halftime') {
      app.showToast({
        message: t('live.halfEnded', { half: match.currentHalf - 1 }),
        onUndo: () => app.undoCommand(matchId, type) && reportUndo(t('live.halfTime')),
      });
    } else if (type === 'moveSlot') {
      const onPress = () => app.openOverlay(<SaveFormationSheet matchId={matchId} />);
      app.showToast({
        message: t('live.slotMoved'),
        action: { label: t('live.saveFormation'), onPress },
      });
    } else if (type !== 'stop') {
      // Stop often follows a suspension, whose toast still has to offer "Move to bench".
      app.toasts.hideToast();
    }
  }

  function offerStoppingOtherClocks(): void {
    const otherMatches = selectUnfinishedMatches(app.data.getState()).filter(
      (match) => match.id !== matchId && match.state === 'running',
    );
    if (otherMatches.length === 0) return;
    app.openOverlay(
      <Dialog
        title={t('live.otherRunningTitle')}
        caption={otherMatches.map((match) => getMatchTitle(t, match)).join(', ')}
        message={t('live.otherRunningMessage')}
        confirmLabel={t('live.stopOther')}
        cancelLabel={t('live.keepRunning')}
        onConfirm={() => otherMatches.forEach(({ id }) => app.runCommand(id, { type: 'stop' }))}
      />,
    );
  }

  function runLiveCommand(command: Command): void {
    const match = app.getMatch(matchId);
    const result = app.runCommand(matchId, command);
    if (!result.ok) return handleRefusal(match, result);
    playHaptic('accepted');
    showCommandToast(command, result);
    offerRedCard(match, result);
    if (command.type === 'start' || command.type === 'resume') offerStoppingOtherClocks();
  }

  return { runLiveCommand, undoLastStep, reportRefusal };
}
