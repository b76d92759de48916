import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod/v3';

import { useLocale } from '@/context/LocaleProvider';

import { Button } from './Button';
import { FormError } from './Field';
import { useCloseAndRun } from './OverlayHost';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface SingleFieldSheetProps<Value> extends Pick<TextInputProps, 'inputMode'> {
  title: string;
  caption?: string;
  label: string;
  initialText: string;
  schema: z.ZodType<Value, z.ZodTypeDef, string>;
  onSave(value: Value): void;
}

export function SingleFieldSheet<Value>({
  title,
  caption,
  initialText,
  schema,
  onSave,
  ...inputProps
}: SingleFieldSheetProps<Value>) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialText },
  });
  const submitForm = handleSubmit(({ value }) => closeAndRun(() => onSave(value as Value)));
  return (
    <Sheet title={title} caption={caption} hasUnsavedInput={formState.isDirty}>
      <TextField
        testID="field-input"
        control={control}
        name="value"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        {...inputProps}
      />
      <FormError message={formState.errors.value?.message} />
      <Button testID="save-field" variant="primary" label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
