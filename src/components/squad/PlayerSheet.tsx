import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import {
  findFormerPlayer,
  formatPlayer,
  type Player,
  type PlayerIdentity,
} from '@/domain/squad/player';
import { isDoubleTap } from '@/hooks/guards';
import { useSquad } from '@/hooks/useTeam';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { layout } from '../ui/layout';
import { useCloseAndRun, useOpenPicker } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { EditPlayerSheet } from './EditPlayerSheet';
import { PlayerFields, usePlayerForm } from './PlayerFields';

interface AddPlayerSheetProps {
  /** The team that players join; defaults to the current one. */
  teamId?: string;
  /** Omits "Save and add another". */
  isSingleEntry?: boolean;
  /** Also receives a former player who is restored. */
  onAdded?(player: Player): void;
}

function AddPlayerSheet({ teamId, isSingleEntry, onAdded }: AddPlayerSheetProps) {
  const { t } = useLocale();
  const { applySquadChanges } = useActions();
  const closeAndRun = useCloseAndRun();
  const openNestedOverlay = useOpenPicker();
  const squad = useSquad(teamId);
  const [confirmation, setConfirmation] = useState('');
  const addedAtMs = useRef(-Infinity);
  const form = usePlayerForm(squad);
  const { control, handleSubmit, getValues, reset, setFocus } = form;
  const { isDirty } = useFormState({ control });
  const isBlank = () => getValues('shirtNumber') + getValues('name') === '';

  /** Passes runSave the function that saves identity, after asking about a former namesake. */
  function resolvePlayer(identity: PlayerIdentity, runSave: (save: () => void) => void): void {
    function addPlayer(): void {
      const { addedPlayers } = applySquadChanges({ teamId, additions: [identity] });
      onAdded?.(addedPlayers[0]!);
    }
    const formerPlayer = findFormerPlayer(squad, identity);
    if (!formerPlayer) return runSave(addPlayer);
    const restorePlayer = () => {
      const player = { ...formerPlayer, shirtNumber: identity.shirtNumber, deleted: false };
      applySquadChanges({ updates: [player] });
      onAdded?.(player);
    };
    openNestedOverlay(
      <Dialog
        title={t('squad.bringBackTitle', { name: formerPlayer.name })}
        message={t('squad.bringBackMessage', { number: formerPlayer.shirtNumber })}
        confirmLabel={t('squad.bringBack')}
        cancelLabel={t('squad.addAsNew')}
        onConfirm={() => runSave(restorePlayer)}
        onCancel={() => runSave(addPlayer)}
      />,
    );
  }

  function saveAndClose(): void {
    if (confirmation && isBlank()) closeAndRun();
    else void handleSubmit((identity) => resolvePlayer(identity, closeAndRun))();
  }

  function saveAndReset(identity: PlayerIdentity, save: () => void): void {
    if (isBlank()) return;
    const message = t('squad.added', { player: formatPlayer(identity) });
    save();
    addedAtMs.current = Date.now();
    setFocus('shirtNumber');
    reset();
    setConfirmation(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function saveAndContinue(): void {
    if (isBlank() && isDoubleTap(addedAtMs.current)) return;
    void handleSubmit((identity) =>
      resolvePlayer(identity, (save) => saveAndReset(identity, save)),
    )();
  }

  return (
    <Sheet title={t('squad.addPlayer')} caption={confirmation} hasUnsavedInput={isDirty}>
      <PlayerFields
        form={form}
        autoFocus
        returnKeyType={confirmation ? 'next' : 'done'}
        onSubmit={confirmation ? saveAndContinue : saveAndClose}
      />
      <View style={layout.columns}>
        {!isSingleEntry && (
          <Button
            testID="save-and-add-player"
            label={t('squad.saveAndAddAnother')}
            onPress={saveAndContinue}
            style={layout.doubleFill}
          />
        )}
        <Button
          testID="save-player"
          variant="primary"
          label={t('common.save')}
          onPress={saveAndClose}
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}

/** Edits player; without one, adds players. */
export function PlayerSheet({ player, ...props }: AddPlayerSheetProps & { player?: Player }) {
  return player ? <EditPlayerSheet player={player} /> : <AddPlayerSheet {...props} />;
}
