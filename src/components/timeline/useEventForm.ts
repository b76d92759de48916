import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { EventFormContext } from '@/domain/forms/eventForm';
import type { Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import { formatClock } from '@/domain/time';
import { useDescribeError } from '@/hooks/useDescribeError';
import { describeRefusal } from '@/locales/matchLabels';

import { useRedCardPrompt } from '../match/useRedCardPrompt';

export function useEventFormContext(match: Match): EventFormContext {
  const { t } = useLocale();
  return {
    match,
    describeError: useDescribeError(),
    describeRefusal: (refusal) => describeRefusal(t, match, refusal),
    describeHalfEnd: (durationSec) => t('errors.timeAfterEnd', { time: formatClock(durationSec) }),
    getNowMs: useActions().syncTime,
  };
}

/** Returns a function that runs an edit of the events and reports it in a toast with Undo. */
export function useEventEdit(match: Match): (command: Command) => void {
  const { runCommand, showUndoToast } = useActions();
  const offerRedCard = useRedCardPrompt();
  return (command) => {
    const result = runCommand(match.id, command);
    if (!result) return;
    showUndoToast(match.id);
    offerRedCard(match, result);
  };
}
