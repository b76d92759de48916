import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { useLocale } from '@/context/LocaleProvider';
import { createHalfLengthField, formatHalfLength } from '@/domain/forms/fields';
import type { Match } from '@/domain/match/match';
import { getHalfLengthSec, hasExtraTime } from '@/domain/match/periods';
import { useDescribeError } from '@/hooks/useDescribeError';

import { Button } from '../ui/Button';
import { FormError } from '../ui/Field';
import { layout } from '../ui/layout';
import { useCloseAndRun } from '../ui/OverlayHost';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const DEFAULT_LENGTH_SEC = 300;
const PERIOD_OPTIONS = ([1, 2] as const).map((value) => ({ value, label: String(value) }));

interface ExtraTimeSheetProps {
  match: Match;
  onSave(extraTime: { periodCount: 1 | 2; lengthSec: number }): void;
}

export function ExtraTimeSheet({ match, onSave }: ExtraTimeSheetProps) {
  const { t, language } = useLocale();
  const closeAndRun = useCloseAndRun();
  const [periodCount, setPeriodCount] = useState<1 | 2>(2);
  const initialSec = hasExtraTime(match) ? getHalfLengthSec(match) : DEFAULT_LENGTH_SEC;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ lengthSec: createHalfLengthField(useDescribeError()) })),
    defaultValues: { lengthSec: formatHalfLength(initialSec, language) },
  });
  return (
    <Sheet title={t('live.extraTime')} caption={t('live.extraTimeHint')}>
      <View style={layout.columns}>
        <SelectField<1 | 2>
          testID="extra-periods-picker"
          label={t('live.extraPeriods')}
          value={periodCount}
          options={PERIOD_OPTIONS}
          onChange={setPeriodCount}
          style={layout.fill}
        />
        <TextField
          testID="extra-length-input"
          control={control}
          name="lengthSec"
          label={t('live.extraLength')}
          inputMode="decimal"
          selectTextOnFocus
          style={layout.fill}
        />
      </View>
      <FormError message={formState.errors.lengthSec?.message} />
      <Button
        testID="save-extra-time"
        variant="primary"
        label={t('live.addExtraTime')}
        onPress={handleSubmit(({ lengthSec }) =>
          closeAndRun(() => onSave({ periodCount, lengthSec })),
        )}
      />
    </Sheet>
  );
}
