import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Transaction } from '@/domain/match/undo';
import { formatClock } from '@/domain/time';
import { joinParts } from '@/locales/formatters';
import { getHalfLabel } from '@/locales/matchLabels';
import { describeClockResult, describeEvents, describeTransaction } from '@/locales/stepLabels';

import { Dialog } from '../ui/Dialog';

/** Asks before undoing an old clock command, or events that were logged before a restart. */
export function UndoDialog({ transaction }: { transaction: Transaction }) {
  const { t } = useLocale();
  const { undoStep } = useActions();
  const { command, before, after, events, appliedAtMs } = transaction;
  const clockLine = useData((state) => describeClockResult(t, before, state.nowMs));
  const [event] = events;
  const eventLines = !event
    ? [joinParts(t('live.shootout'), before.shootout && describeTransaction(t, transaction))]
    : [
        t('live.lastLogged', {
          time: formatClock(event.clockSec),
          half: getHalfLabel(t, after, event.half),
        }),
        ...describeEvents(t, after, events, appliedAtMs),
      ];
  const isClockChanged = command || before.state !== after.state;
  return (
    <Dialog
      title={
        command
          ? t('live.undoTitle', { action: describeTransaction(t, transaction) })
          : t('live.undoLastTitle')
      }
      message={(command ? [] : eventLines).concat(isClockChanged ? clockLine : []).join('\n\n')}
      confirmLabel={t('common.undo')}
      onConfirm={() => undoStep(after.id, true)}
    />
  );
}
