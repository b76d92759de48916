import { useActions } from '@/context/appContext';
import { selectUnfinishedMatches } from '@/context/selectors';
import { useLocale } from '@/context/LocaleProvider';
import type { ToastAction } from '@/context/toastStore';
import type { Acceptance } from '@/domain/match/commandResult';
import type { Command } from '@/domain/match/commands';
import type { EventType, MatchEvent } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';
import { findPlayerState } from '@/domain/match/replay';
import { getCachedReplay } from '@/domain/match/replayCache';
import { playHaptic } from '@/services/haptics';

import { getMatchTitle } from '@/locales/matchLabels';
import { ScorerSheet } from '../match/ScorerSheet';
import { useRedCardPrompt } from '../match/useRedCardPrompt';
import { Dialog } from '../ui/Dialog';
import { SaveFormationSheet } from './SaveFormationSheet';

const SHOT_TYPES: EventType[] = ['goal', 'sevenGoal', 'sevenMiss', 'miss', 'save', 'oppGoal'];

/** Runs the commands of Live Match, each with its haptic signal, toast and follow-up prompt. */
export function useLiveCommands(matchId: string) {
  const { t } = useLocale();
  const app = useActions();
  const offerRedCard = useRedCardPrompt();
  const getNowMs = () => app.getData().nowMs;
  const createAction = (label: string, command: Command) => ({
    label,
    onPress: () => runLiveCommand(command),
  });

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

  function showCommandToast({ type }: Command, { match, events: [event] }: Acceptance): void {
    if (event && type !== 'callTimeout') {
      app.showUndoToast(matchId, { action: getEventAction(match, event) });
    } else if (type === 'endHalf' && match.state === 'halftime') {
      app.showUndoToast(matchId, { message: t('live.halfEnded', { half: match.currentHalf - 1 }) });
    } else if (type === 'moveSlot') {
      const onPress = () => app.openOverlay(<SaveFormationSheet matchId={matchId} />);
      app.showToast({
        message: t('live.slotMoved'),
        action: { label: t('live.saveFormation'), onPress },
      });
    }
  }

  function offerStoppingOtherClocks(): void {
    const otherMatches = selectUnfinishedMatches(app.getData()).filter(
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
    if (!result) return;
    playHaptic('accepted');
    showCommandToast(command, result);
    offerRedCard(match, result);
    if (command.type === 'start' || command.type === 'resume') offerStoppingOtherClocks();
  }

  return { runLiveCommand, reportRefusal: app.reportRefusal };
}
