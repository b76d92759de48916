import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { useLocale } from '@/context/LocaleProvider';
import {
  createHalfDurationField,
  createTimeField,
  type TimeText,
  toTimeText,
} from '@/domain/forms/fields';
import { useDescribeError } from '@/hooks/useDescribeError';

import { Button } from '../ui/Button';
import { Field, FormError } from '../ui/Field';
import { layout } from '../ui/layout';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { Input } from '../ui/TextField';

const TIME_PARTS = ['minutes', 'seconds'] as const;

interface TimeFieldsProps {
  value: TimeText;
  isInvalid: boolean;
  onChange(value: TimeText): void;
}

/** The minutes and seconds inputs, as two children for a row. */
export function TimeFields({ value, isInvalid, onChange }: TimeFieldsProps) {
  const { t } = useLocale();
  return TIME_PARTS.map((part) => (
    <Field key={part} label={t(`timeline.${part}`)} style={layout.fill}>
      <Input
        testID={`${part}-input`}
        label={t(`timeline.${part}`)}
        inputMode="numeric"
        selectTextOnFocus
        value={value[part]}
        isInvalid={isInvalid}
        onChangeText={(text) => onChange({ ...value, [part]: text })}
      />
    </Field>
  ));
}

interface TimeSheetProps {
  title: string;
  initialSec: number;
  isHalfDuration?: boolean;
  /** Shown below the inputs while they have no error. */
  children?: ReactNode;
  onChange?(value: TimeText): void;
  onSave(totalSec: number): void;
}

/** Edits the clock or a half's duration. */
export function TimeSheet({
  title,
  initialSec,
  isHalfDuration,
  children,
  onChange,
  onSave,
}: TimeSheetProps) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  const createField = isHalfDuration ? createHalfDurationField : createTimeField;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ time: createField(useDescribeError()) })),
    defaultValues: { time: toTimeText(initialSec) },
  });
  return (
    <Sheet
      title={title}
      hasUnsavedInput={formState.isDirty}
      caption={t('timeline.halfDurationHint')}
    >
      <View style={layout.columns}>
        <Controller
          control={control}
          name="time"
          render={({ field, fieldState }) => (
            <TimeFields
              value={field.value}
              isInvalid={fieldState.invalid}
              onChange={(value) => {
                field.onChange(value);
                onChange?.(value);
              }}
            />
          )}
        />
      </View>
      <FormError message={formState.errors.time?.message} />
      {!formState.errors.time && children}
      <Button
        testID="save-time"
        variant="primary"
        label={t('common.save')}
        onPress={handleSubmit(({ time }) => closeAndRun(() => onSave(time)))}
      />
    </Sheet>
  );
}
