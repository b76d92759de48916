import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getMatchFormation } from '@/domain/match/setup';
import { getNameKey } from '@/domain/squad/player';
import { type MatchProps, useMatch } from '@/hooks/useMatch';
import { createId } from '@/services/createId';

import { FormationNameSheet, useSaveFormation } from '../match/FormationNameSheet';
import { Dialog } from '../ui/Dialog';

/** Saves the match's slots as a new custom formation, or in place of the one that it uses. */
export function SaveFormationSheet({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { openOverlay, runCommand } = useActions();
  const saveFormation = useSaveFormation();
  const draft = getMatchFormation(useMatch(matchId));
  const original = useData((state) => state.formations.find(({ id }) => id === draft.id));

  function saveDraft(id: string, name: string): void {
    const formation = { ...draft, id, name };
    if (id !== draft.id || name !== draft.name)
      runCommand(matchId, { type: 'setFormation', formation });
    saveFormation(formation);
  }

  function handleSave(name: string): void {
    if (!original || getNameKey(name) !== getNameKey(original.name))
      return saveDraft(createId(), name);
    openOverlay(
      <Dialog
        title={t('board.replaceFormationTitle', { name: original.name })}
        message={t('board.replaceFormationMessage')}
        confirmLabel={t('board.replaceFormation')}
        onConfirm={() => saveDraft(original.id, original.name)}
      />,
    );
  }

  return (
    <FormationNameSheet
      title={t('live.saveFormation')}
      formation={original ?? { ...draft, id: '', name: '' }}
      onSave={handleSave}
    />
  );
}
