import { useLocale } from '@/context/LocaleProvider';
import type { SlotId } from '@/domain/formations/formation';
import type { Match } from '@/domain/match/match';
import { getHalfLabel, getSlotLabel } from '@/locales/matchLabels';

import { Dialog } from '../ui/Dialog';

export function EmptySlotsDialog({ slotIds, onStart }: { slotIds: SlotId[]; onStart(): void }) {
  const { t } = useLocale();
  const positions = slotIds.map((slotId) => getSlotLabel(t, slotId)).join(', ');
  return (
    <Dialog
      title={t('live.emptySlotsTitle', { count: slotIds.length })}
      message={t('live.emptySlotsMessage', { positions })}
      confirmLabel={t('live.startAnyway')}
      onConfirm={onStart}
    />
  );
}

interface StartAndLogDialogProps {
  match: Match;
  onStart(): void;
  onLogInPreviousHalf(): void;
}

/** Asks where an event belongs that was logged before Start, or long after a half ended. */
export function StartAndLogDialog({ match, onStart, onLogInPreviousHalf }: StartAndLogDialogProps) {
  const { t } = useLocale();
  const isBreak = match.state === 'halftime';
  const half = getHalfLabel(t, match, match.currentHalf);
  return (
    <Dialog
      title={t(isBreak ? 'live.halfStartedTitle' : 'live.matchStartedTitle', { half })}
      message={t('live.startAndLogMessage')}
      confirmLabel={t('live.startAndLog')}
      onConfirm={onStart}
      {...(isBreak && {
        cancelLabel: t('live.logInHalf', { half: getHalfLabel(t, match, match.currentHalf - 1) }),
        onCancel: onLogInPreviousHalf,
      })}
    />
  );
}
