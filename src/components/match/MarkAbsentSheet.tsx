import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { findSlotId } from '@/domain/match/lineup';
import { findRosterEntry } from '@/domain/match/match';
import { getStartingSubstitutes } from '@/domain/match/rosterCommands';
import { formatPlayer } from '@/domain/squad/player';
import { type MatchProps, useMatch } from '@/hooks/useMatch';

import { Button } from '../ui/Button';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { PlayerPicker } from './PlayerPicker';

function useAbsenceCommand(matchId: string) {
  const { runCommand, showUndoToast } = useActions();
  return (playerId: string, replacementId?: string) => {
    if (runCommand(matchId, { type: 'markAbsent', playerId, replacementId }))
      showUndoToast(matchId);
  };
}

/** Asks who started instead of the starter playerId, and marks that starter absent. */
export function MarkAbsentSheet({ matchId, playerId }: MatchProps & { playerId: string }) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  const markAbsent = useAbsenceCommand(matchId);
  const match = useMatch(matchId);
  const player = findRosterEntry(match, playerId);
  if (!player) return null;
  return (
    <Sheet
      title={t(match.state === 'setup' ? 'board.whoStarts' : 'board.whoStarted')}
      caption={t('board.playerAbsent', { player: formatPlayer(player) })}
    >
      <PlayerPicker
        options={getStartingSubstitutes(match).map((substitute) => ({
          ...substitute,
          onSelect: () => markAbsent(playerId, substitute.playerId),
        }))}
      />
      <Button
        testID="pick-player-none"
        label={t('board.noReplacement')}
        onPress={() => closeAndRun(() => markAbsent(playerId))}
      />
    </Sheet>
  );
}

/** Returns the handler of "Not here yet". It asks only about a starter who can be replaced. */
export function useMarkAbsent(matchId: string): (playerId: string) => void {
  const { getMatch, openOverlay } = useActions();
  const markAbsent = useAbsenceCommand(matchId);
  return (playerId) => {
    const match = getMatch(matchId);
    if (findSlotId(match.startingLineup, playerId) && getStartingSubstitutes(match).length > 0)
      openOverlay(<MarkAbsentSheet matchId={matchId} playerId={playerId} />);
    else markAbsent(playerId);
  };
}
