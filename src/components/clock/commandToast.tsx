import type { TFunction } from 'i18next';

import type { Actions } from '@/context/appContext';
import type { ToastAction } from '@/context/toastStore';
import { isClockCommandAllowed } from '@/domain/match/clockCommands';
import type { Acceptance } from '@/domain/match/commandResult';
import type { Command } from '@/domain/match/commands';
import { isShotType, type MatchEvent } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';
import { findPlayerState } from '@/domain/match/replay';
import { getCachedReplay } from '@/domain/match/replayCache';
import { findPlayerEvents } from '@/domain/match/sanctions';
import { getHalfLabel } from '@/locales/matchLabels';

import { SaveFormationSheet } from '../live/SaveFormationSheet';
import { ScorerSheet } from '../match/ScorerSheet';

/** Returns a function that shows the toast of an accepted command, with its follow-up action. */
export function createToastPresenter(
  app: Actions,
  t: TFunction,
  matchId: string,
  runCommand: (command: Command) => void,
) {
  function getEventAction(match: Match, event: MatchEvent): ToastAction | undefined {
    if (event.type === 'twoMin') {
      const { playerId } = event;
      if (!findPlayerState(getCachedReplay(match, app.getData().nowMs), playerId)?.slotId) return;
      return {
        label: t('live.moveToBench'),
        isClockIndependent: true,
        onPress: () => runCommand({ type: 'movePlayer', playerId, slotId: null }),
      };
    }
    if (event.type === 'yellow' && findPlayerEvents(match, 'yellow', event.playerId).length > 1) {
      return {
        label: t('live.giveSuspension', { minutes: match.suspensionSec / 60 }),
        isClockIndependent: true,
        onPress: () => runCommand({ type: 'addEvent', draft: { ...event, type: 'twoMin' } }),
      };
    }
    const isInPlay = isShotType(event.type) || event.type === 'save' || event.type === 'oppGoal';
    if (isInPlay && isClockCommandAllowed('resume', match)) {
      return { label: t('live.resume'), onPress: () => runCommand({ type: 'resume' }) };
    }
    if (event.type !== 'goal' || event.playerId !== null) return;
    return {
      label: t('match.chooseScorer'),
      isClockIndependent: true,
      onPress: () => app.openOverlay(<ScorerSheet matchId={matchId} eventId={event.id} />),
    };
  }

  return ({ type }: Command, { match, events: [event] }: Acceptance) => {
    switch (type) {
      // The clock and its notice show these.
      case 'start':
      case 'stop':
      case 'resume':
      case 'callTimeout':
      case 'confirmOvertime':
      case 'endMatch':
      case 'startShootout':
        return;
      case 'adjustClock':
        return app.showCorrectionToast(matchId);
      case 'endHalf':
      case 'addExtraTime': {
        if (match.state === 'finished') return;
        const half = getHalfLabel(t, match, match.currentHalf - 1);
        return app.showUndoToast(matchId, { message: t('live.partEnded', { half }) });
      }
      case 'moveSlot': {
        const onPress = () => app.openOverlay(<SaveFormationSheet matchId={matchId} />);
        return app.showUndoToast(matchId, { action: { label: t('live.saveFormation'), onPress } });
      }
      default:
        if (type === 'movePlayer' && match.state === 'setup') return;
        app.showUndoToast(matchId, { action: event && getEventAction(match, event) });
    }
  };
}
