import { type Control, useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { type Format, FORMATS, getFormatLabel } from '@/domain/formations/formation';
import type { MatchFormValues } from '@/domain/forms/matchForm';
import { MAX_HALVES } from '@/domain/match/limits';
import { getPeriod } from '@/domain/match/periods';
import type { MatchSetup } from '@/domain/match/setup';
import { createRange } from '@/domain/math';

import { DateField } from '../ui/DateField';
import { FormError } from '../ui/Field';
import { layout } from '../ui/layout';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';

const FORMAT_OPTIONS = FORMATS.map((format) => ({ value: format, label: getFormatLabel(format) }));
const HALVES_OPTIONS = createRange(MAX_HALVES).map((count) => ({
  value: count,
  label: String(count),
}));

interface DetailsFieldsProps {
  control: Control<MatchFormValues, unknown, MatchSetup>;
  /** Null when the format can no longer be changed. */
  format: Format | null;
  isOpponentFocused: boolean;
  onFormatChange(format: Format): void;
}

export function DetailsFields({
  control,
  format,
  isOpponentFocused,
  onFormatChange,
}: DetailsFieldsProps) {
  const { t } = useLocale();
  const { errors } = useFormState({ control });
  const date = useController({ control, name: 'date' }).field;
  const halves = useController({ control, name: 'halves' }).field;
  const hasPeriods = getPeriod({ halves: halves.value }, 1).kind === 'period';
  return (
    <>
      <TextField
        testID="opponent-input"
        control={control}
        name="opponent"
        label={t('setup.opponent')}
        autoCapitalize="words"
        autoFocus={isOpponentFocused}
        returnKeyType="done"
      />
      <FormError message={errors.opponent?.message} />
      <View style={layout.columns}>
        <DateField
          label={t('common.date')}
          date={date.value}
          onChange={date.onChange}
          style={layout.fill}
        />
        <TextField
          testID="start-time-input"
          control={control}
          name="startTime"
          label={t('setup.startTime')}
          placeholder={t('setup.optional')}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          style={layout.fill}
        />
      </View>
      <FormError message={errors.startTime?.message} />
      <View style={layout.columns}>
        {format && (
          <SelectField
            testID="format-picker"
            label={t('setup.format')}
            value={format}
            options={FORMAT_OPTIONS}
            onChange={onFormatChange}
            style={layout.fill}
          />
        )}
        <SelectField
          testID="halves-picker"
          label={t(hasPeriods ? 'setup.periods' : 'setup.halves')}
          value={halves.value}
          options={HALVES_OPTIONS}
          onChange={halves.onChange}
          style={layout.fill}
        />
        <TextField
          testID="half-length-input"
          control={control}
          name="halfLengthMin"
          label={t(hasPeriods ? 'setup.periodLength' : 'setup.halfLength')}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.wideField}
        />
      </View>
      <FormError message={errors.halves?.message} />
      <FormError message={errors.halfLengthMin?.message} />
    </>
  );
}

const styles = StyleSheet.create({ wideField: { flex: 1.1 } });
