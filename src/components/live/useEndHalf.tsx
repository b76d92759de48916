import { useRef } from 'react';

import { useActions, useStores } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getElapsedSec, isOvertimeExcessive, shouldOfferTrim } from '@/domain/match/clock';
import { isClockCommandAllowed } from '@/domain/match/clockCommands';
import { getHalfLengthSec, isLastHalf } from '@/domain/match/periods';
import { formatClock } from '@/domain/time';

import { Dialog } from '../ui/Dialog';
import { useLiveCommands } from './useLiveCommands';

type EndCommandType = 'endHalf' | 'endMatch';

/** The questions that precede the end of a half or of the match. */
export function useEndHalf(matchId: string) {
  const { t } = useLocale();
  const { getMatch, openOverlay, syncTime } = useActions();
  const { overlays } = useStores();
  const { runLiveCommand } = useLiveCommands(matchId);
  const offeredHalf = useRef<number>(undefined);
  const isFinal = (type: EndCommandType) => type === 'endMatch' || isLastHalf(getMatch(matchId));

  function offerTrim(type: EndCommandType, nowMs: number, onKeep?: () => void): void {
    const match = getMatch(matchId);
    const elapsed = formatClock(getElapsedSec(match, nowMs));
    const length = formatClock(getHalfLengthSec(match));
    openOverlay(
      <Dialog
        title={t(onKeep && isFinal(type) ? 'live.endTitle' : 'live.overtimeTitle')}
        message={t('live.overtimeMessage', { elapsed, length })}
        confirmLabel={t('live.endAt', { time: length })}
        cancelLabel={t('live.keepTime', { time: elapsed })}
        onConfirm={() => runLiveCommand({ type, isTrimmed: true })}
        onCancel={onKeep}
      />,
    );
  }

  function requestEnd(type: EndCommandType): void {
    if (!isClockCommandAllowed(type, getMatch(matchId))) return;
    const nowMs = syncTime();
    const runEnd = () => runLiveCommand({ type });
    if (shouldOfferTrim(getMatch(matchId), nowMs)) return offerTrim(type, nowMs, runEnd);
    if (!isFinal(type)) return runEnd();
    openOverlay(
      <Dialog
        title={t('live.endTitle')}
        message={t('live.endMessage')}
        confirmLabel={t('live.endMatch')}
        onConfirm={runEnd}
      />,
    );
  }

  function offerTrimIfExcessive(): void {
    const nowMs = syncTime();
    const match = getMatch(matchId);
    if (
      !isOvertimeExcessive(match, nowMs) ||
      offeredHalf.current === match.currentHalf ||
      overlays.getState()
    )
      return;
    offeredHalf.current = match.currentHalf;
    offerTrim('endHalf', nowMs);
  }

  return { requestEnd, offerTrimIfExcessive };
}
