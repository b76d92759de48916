import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { createPlayerFormSchema } from '@/domain/forms/playerForm';
import type { Player } from '@/domain/squad/player';
import { useDescribeError } from '@/hooks/useDescribeError';

import { fieldStyles, FormError } from '../ui/Field';
import { layout } from '../ui/layout';
import { TextField } from '../ui/TextField';

export function usePlayerForm(teammates: readonly Player[], player?: Player) {
  return useForm({
    resolver: zodResolver(createPlayerFormSchema(teammates, useDescribeError())),
    defaultValues: { shirtNumber: String(player?.shirtNumber ?? ''), name: player?.name ?? '' },
  });
}

interface PlayerFieldsProps {
  form: ReturnType<typeof usePlayerForm>;
  autoFocus?: boolean;
  returnKeyType: 'next' | 'done';
  onSubmit(): void;
}

export function PlayerFields({ form, autoFocus, returnKeyType, onSubmit }: PlayerFieldsProps) {
  const { t } = useLocale();
  const { control, setFocus } = form;
  const { errors } = useFormState({ control });
  return (
    <>
      <View style={layout.columns}>
        <TextField
          testID="player-number-input"
          control={control}
          name="shirtNumber"
          label={t('squad.number')}
          inputMode="numeric"
          autoFocus={autoFocus}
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
          returnKeyType={returnKeyType}
          submitBehavior="submit"
          onSubmitEditing={() => onSubmit()}
          style={layout.fill}
        />
      </View>
      <FormError message={errors.shirtNumber?.message} />
      <FormError message={errors.name?.message} />
    </>
  );
}
