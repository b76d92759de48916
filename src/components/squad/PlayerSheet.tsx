import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { createPlayerFormSchema } from '@/domain/forms/playerForm';
import {
  formatPlayer,
  getActivePlayers,
  type Player,
  type PlayerIdentity,
} from '@/domain/squad/player';
import { useDescribeError } from '@/hooks/useDescribeError';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { fieldStyles, FormError } from '../ui/Field';
import { layout } from '../ui/layout';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

/** A second submission this soon after a player was added is the second tap of a double tap. */
const REPEAT_WINDOW_MS = 500;

interface PlayerSheetProps {
  /** The player to edit; without one, the sheet adds players. */
  player?: Player;
  /** Omits "Save and add another". */
  isSingleEntry?: boolean;
  onAdded?(player: Player): void;
}

export function PlayerSheet({ player, isSingleEntry, onAdded }: PlayerSheetProps) {
  const { t } = useLocale();
  const { addPlayers, applySquadChanges, openOverlay } = useActions();
  const closeAndRun = useCloseAndRun();
  const otherPlayers = getActivePlayers(useData((state) => state.players)).filter(
    ({ id }) => id !== player?.id,
  );
  const [confirmation, setConfirmation] = useState('');
  const addedAtMs = useRef(-Infinity);
  const { control, handleSubmit, formState, getValues, reset, setFocus } = useForm({
    resolver: zodResolver(createPlayerFormSchema(otherPlayers, useDescribeError())),
    defaultValues: { shirtNumber: String(player?.shirtNumber ?? ''), name: player?.name ?? '' },
  });
  const isBlank = () => getValues('shirtNumber') + getValues('name') === '';

  function savePlayer(identity: PlayerIdentity): void {
    if (player) applySquadChanges({ updates: [{ id: player.id, ...identity }] });
    else addPlayers([identity]).forEach((addedPlayer) => onAdded?.(addedPlayer));
  }

  function saveAndClose(): void {
    if (confirmation && isBlank()) closeAndRun();
    else void handleSubmit((identity) => closeAndRun(() => savePlayer(identity)))();
  }

  function saveAndContinue(): void {
    if (isBlank() && Date.now() - addedAtMs.current < REPEAT_WINDOW_MS) return;
    void handleSubmit((identity) => {
      if (isBlank()) return;
      const message = t('squad.added', { player: formatPlayer(identity) });
      savePlayer(identity);
      addedAtMs.current = Date.now();
      setFocus('shirtNumber');
      reset();
      setConfirmation(message);
      AccessibilityInfo.announceForAccessibility(message);
    })();
  }

  const confirmDeletion = (deletedPlayer: Player) =>
    openOverlay(
      <Dialog
        title={t('squad.deleteTitle', { player: formatPlayer(deletedPlayer) })}
        message={t('squad.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => applySquadChanges({ updates: [{ id: deletedPlayer.id, deleted: true }] })}
      />,
    );

  const isQuickEntry = !player && !isSingleEntry;
  return (
    <Sheet
      title={t(player ? 'squad.editPlayer' : 'squad.addPlayer')}
      caption={confirmation}
      hasUnsavedInput={formState.isDirty}
    >
      <View style={layout.columns}>
        <TextField
          testID="player-number-input"
          control={control}
          name="shirtNumber"
          label={t('squad.number')}
          inputMode="numeric"
          autoFocus={!player}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('name')}
          style={fieldStyles.shirtNumber}
        />
        <TextField
          testID="player-name-input"
          control={control}
          name="name"
          label={t('common.name')}
          autoCapitalize="words"
          returnKeyType={confirmation ? 'next' : 'done'}
          submitBehavior="submit"
          onSubmitEditing={confirmation ? saveAndContinue : saveAndClose}
          style={layout.fill}
        />
      </View>
      <FormError message={formState.errors.shirtNumber?.message} />
      <FormError message={formState.errors.name?.message} />
      <View style={layout.columns}>
        {player && (
          <Button
            testID="delete-player"
            variant="danger"
            label={t('common.delete')}
            onPress={() => confirmDeletion(player)}
            style={layout.fill}
          />
        )}
        {isQuickEntry && (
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
