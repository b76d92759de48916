import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { selectTeamMatches } from '@/context/selectors';
import { parseNumberExchange } from '@/domain/forms/playerForm';
import {
  formatPlayer,
  normalizeName,
  type Player,
  type PlayerIdentity,
} from '@/domain/squad/player';
import { hasOtherPastName } from '@/domain/squad/syncRoster';
import { useExclusiveAction } from '@/hooks/guards';
import { useSquad } from '@/hooks/useTeam';
import { joinParts } from '@/locales/formatters';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ArrowLeftRightIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { CheckboxRow } from './CheckboxRow';
import { PlayerFields, usePlayerForm } from './PlayerFields';

export function EditPlayerSheet({ player }: { player: Player }) {
  const { t } = useLocale();
  const { applySquadChanges, openOverlay, renameInPastMatches, showToast } = useActions();
  const closeAndRun = useCloseAndRun();
  const runExclusively = useExclusiveAction();
  const { id, teamId } = player;
  const teammates = useSquad(teamId).filter((other) => other.id !== id);
  const form = usePlayerForm(teammates, player);
  const { control, handleSubmit } = form;
  const { isDirty, isSubmitted } = useFormState({ control });
  const [shirtNumber, name] = useWatch({ control, name: ['shirtNumber', 'name'] });
  const [isCorrectionChecked, setIsCorrectionChecked] = useState(false);
  const canCorrectHistory = useData((state) =>
    hasOtherPastName(selectTeamMatches(state, teamId), id, normalizeName(name)),
  );
  const exchange = isSubmitted && parseNumberExchange(teammates, player, { shirtNumber, name });

  async function savePlayer(identity: PlayerIdentity, otherUpdates: Player[]): Promise<void> {
    const correctsHistory = canCorrectHistory && isCorrectionChecked;
    if (!correctsHistory && formatPlayer(identity) === formatPlayer(player)) return;
    const updates = [{ id, ...identity }, ...otherUpdates];
    const { undo } = applySquadChanges({ updates });
    const undoCorrection = correctsHistory ? await renameInPastMatches(id, identity.name) : null;
    showToast({
      message: t('squad.saved', { player: joinParts(...updates.map(formatPlayer)) }),
      onUndo() {
        undoCorrection?.();
        undo();
      },
    });
  }

  const saveAndClose = (identity: PlayerIdentity, otherUpdates: Player[] = []) =>
    closeAndRun(() =>
      runExclusively(() => savePlayer(identity, otherUpdates), t('teams.historyFailed')),
    );
  const submitForm = handleSubmit((identity) => saveAndClose(identity));

  function deletePlayer(): void {
    const { undo } = applySquadChanges({ updates: [{ id, deleted: true }] });
    showToast({ message: t('teams.deleted', { name: formatPlayer(player) }), onUndo: undo });
  }

  const confirmDeletion = () =>
    openOverlay(
      <Dialog
        title={t('squad.deleteTitle', { player: formatPlayer(player) })}
        message={t('squad.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deletePlayer}
      />,
    );

  return (
    <Sheet title={t('squad.editPlayer')} hasUnsavedInput={isDirty || isCorrectionChecked}>
      <PlayerFields form={form} returnKeyType="done" onSubmit={submitForm} />
      {exchange && (
        <Button
          testID="exchange-numbers"
          icon={ArrowLeftRightIcon}
          label={t('squad.exchangeNumbers', {
            name: exchange.teammate.name,
            number: player.shirtNumber,
          })}
          onPress={() => saveAndClose(exchange.identity, [exchange.teammate])}
        />
      )}
      {canCorrectHistory && (
        <CheckboxRow
          testID="correct-past-matches"
          label={t('squad.correctPastMatches')}
          isChecked={isCorrectionChecked}
          onPress={() => setIsCorrectionChecked(!isCorrectionChecked)}
        />
      )}
      <View style={layout.columns}>
        <Button
          testID="delete-player"
          variant="danger"
          label={t('common.delete')}
          onPress={confirmDeletion}
          style={layout.fill}
        />
        <Button
          testID="save-player"
          variant="primary"
          label={t('common.save')}
          onPress={submitForm}
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}
