import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Acceptance } from '@/domain/match/commandResult';
import { getRedCardCandidateId } from '@/domain/match/eventCommands';
import type { Match } from '@/domain/match/match';

import { Dialog } from '../ui/Dialog';
import { getPlayerLabel } from './labels';

/** Returns a function that offers the red card if result gave a player a third suspension. */
export function useRedCardPrompt(): (previousMatch: Match, result: Acceptance) => void {
  const { t } = useLocale();
  const { openOverlay, runCommand, toasts } = useActions();
  return (previousMatch, result) => {
    const playerId = getRedCardCandidateId(previousMatch, result);
    if (!playerId) return;
    const { match } = result;
    // After an edit, the player's last suspension need not be the edited one.
    const { half, clockSec } = match.events
      .filter((event) => event.type === 'twoMin' && event.playerId === playerId)
      .at(-1)!;
    openOverlay(
      <Dialog
        title={t('match.redCardTitle')}
        message={t('match.redCardMessage', { player: getPlayerLabel(match, playerId) })}
        confirmLabel={t('match.giveRedCard')}
        cancelLabel={t('match.keepSuspension')}
        isDestructive
        onConfirm={() => {
          toasts.hideToast();
          runCommand(match.id, {
            type: 'addEvent',
            draft: { type: 'red', playerId, half, clockSec },
          });
        }}
      />,
    );
  };
}
