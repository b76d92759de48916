import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { applyCommand, type Command } from '@/domain/match/commands';
import { getEventShiftsSec, needsShiftConfirmation } from '@/domain/match/correctionEffects';

import { Dialog } from '../ui/Dialog';

type CorrectionCommand = Extract<Command, { type: 'adjustClock' | 'setHalfDuration' }>;

/**
 * Returns a function that applies a typed time and shows a toast with Undo. It asks first if an
 * event would move by more than a minute.
 */
export function useTimeCorrection(matchId: string): (command: CorrectionCommand) => void {
  const { t } = useLocale();
  const app = useActions();
  return (command) => {
    function applyCorrection(): void {
      if (app.runCommand(matchId, command)) app.showCorrectionToast(matchId, true);
    }

    const nowMs = app.syncTime();
    const match = app.getMatch(matchId);
    const preview = applyCommand(match, command, nowMs);
    const shiftsSec = preview.ok ? getEventShiftsSec(match, preview.match) : [];
    if (!needsShiftConfirmation(shiftsSec)) return applyCorrection();
    app.openOverlay(
      <Dialog
        title={t('live.eventsMove', { count: shiftsSec.length })}
        message={t(shiftsSec[0]! < 0 ? 'live.moveBackMessage' : 'live.moveForwardMessage')}
        confirmLabel={t('live.changeTime')}
        onConfirm={applyCorrection}
      />,
    );
  };
}
