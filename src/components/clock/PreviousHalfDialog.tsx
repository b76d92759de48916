import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { mergeIntoPreviousHalf } from '@/domain/match/halfCommands';
import type { Match } from '@/domain/match/match';
import { getHalfLabel } from '@/locales/matchLabels';
import { describeClockResult } from '@/locales/stepLabels';

import { Dialog } from '../ui/Dialog';

export function PreviousHalfDialog({ match, onConfirm }: { match: Match; onConfirm(): void }) {
  const { t } = useLocale();
  const clockLine = useData(({ nowMs }) =>
    describeClockResult(t, mergeIntoPreviousHalf(match, nowMs), nowMs),
  );
  const half = getHalfLabel(t, match, match.currentHalf - 1);
  const currentHalf = getHalfLabel(t, match, match.currentHalf);
  return (
    <Dialog
      title={t('live.backTo', { half })}
      message={`${t('live.backMessage', { half, currentHalf })}\n\n${clockLine}`}
      confirmLabel={t('live.goBack')}
      onConfirm={onConfirm}
    />
  );
}
