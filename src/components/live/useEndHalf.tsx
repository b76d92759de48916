import { useActions } from '@/context/appContext';
import { getElapsedSec, shouldOfferTrim } from '@/domain/match/clock';
import { type ClockCommand, isClockCommandAllowed } from '@/domain/match/clockCommands';
import { isLastHalf } from '@/domain/match/periods';
import { formatScore } from '@/domain/match/replay';
import { getCachedReplay } from '@/domain/match/replayCache';

import { EndDialog, type TieBreak } from '../clock/EndDialog';
import { ExtraTimeSheet } from '../clock/ExtraTimeSheet';
import { useLiveCommands } from './useLiveCommands';

type EndCommand = Extract<ClockCommand, { isTrimmed?: boolean }>;

/** The questions that precede the end of a half or of the match. */
export function useEndHalf(matchId: string) {
  const { getMatch, openOverlay, readClockSec, syncTime } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const isFinal = ({ type }: EndCommand) =>
    type === 'endMatch' || (type === 'endHalf' && isLastHalf(getMatch(matchId)));

  /** Ends the half as of endedAtMs, so that the time spent on a question is not playing time. */
  function endHalfAt(endedAtMs: number, command: EndCommand, tieBreak?: TieBreak): void {
    const match = getMatch(matchId);
    const elapsedSec = getElapsedSec(match, endedAtMs);

    function endAtElapsedTime(): void {
      const deltaSec = elapsedSec - readClockSec(matchId);
      runLiveCommand(
        deltaSec < 0
          ? { type: 'batch', commands: [{ type: 'adjustClock', deltaSec }, command] }
          : command,
      );
    }

    if (!shouldOfferTrim(match, endedAtMs)) return endAtElapsedTime();
    openOverlay(
      <EndDialog
        match={match}
        isFinal={isFinal(command)}
        overtime={{ elapsedSec, onKeep: endAtElapsedTime }}
        tieBreak={tieBreak}
        onConfirm={() => runLiveCommand({ ...command, isTrimmed: true })}
      />,
    );
  }

  function openExtraTimeSheet(nowMs: number): void {
    openOverlay(
      <ExtraTimeSheet
        match={getMatch(matchId)}
        onSave={(extraTime) => endHalfAt(nowMs, { type: 'addExtraTime', ...extraTime })}
      />,
    );
  }

  function getTieBreak(nowMs: number): TieBreak | undefined {
    const match = getMatch(matchId);
    const replay = getCachedReplay(match, nowMs);
    if (replay.ownScore !== replay.oppScore || !isClockCommandAllowed('addExtraTime', match))
      return;
    return {
      score: formatScore(replay),
      onExtraTime: () => openExtraTimeSheet(nowMs),
      onShootout: () => endHalfAt(nowMs, { type: 'startShootout' }),
    };
  }

  function requestEnd(type: 'endHalf' | 'endMatch'): void {
    const nowMs = syncTime();
    const match = getMatch(matchId);
    if (!isClockCommandAllowed(type, match)) return;
    const command = { type };
    const tieBreak = getTieBreak(nowMs);
    if (!isFinal(command) || shouldOfferTrim(match, nowMs)) {
      return endHalfAt(nowMs, command, tieBreak);
    }
    openOverlay(
      <EndDialog
        match={match}
        isFinal
        tieBreak={tieBreak}
        onConfirm={() => endHalfAt(nowMs, command)}
      />,
    );
  }

  return { requestEnd };
}
