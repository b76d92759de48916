import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Acceptance } from '@/domain/match/commandResult';
import { proposeRedCard } from '@/domain/match/sanctions';
import type { Match } from '@/domain/match/match';
import { getPlayerLabel } from '@/locales/matchLabels';

import { Dialog } from '../ui/Dialog';

/** Returns a function that offers the red card if result gave a player a third suspension. */
export function useRedCardPrompt(): (previousMatch: Match, result: Acceptance) => void {
  const { t } = useLocale();
  const { openOverlay, runCommand, showUndoToast } = useActions();
  return (previousMatch, result) => {
    const draft = proposeRedCard(previousMatch, result);
    if (!draft) return;
    const { match } = result;
    openOverlay(
      <Dialog
        title={t('match.redCardTitle')}
        message={t('match.redCardMessage', { player: getPlayerLabel(match, draft.playerId) })}
        confirmLabel={t('match.giveRedCard')}
        cancelLabel={t(match.suspensionSec === 60 ? 'events.oneMin' : 'match.keepSuspension')}
        isDestructive
        onConfirm={() => {
          if (runCommand(match.id, { type: 'addEvent', draft })) showUndoToast(match.id);
        }}
      />,
    );
  };
}
