import { type ReactNode, useState } from 'react';

import { useLocale } from '@/context/LocaleProvider';

import { Button } from './Button';
import { useCloseAndRun } from './OverlayHost';
import { Sheet } from './Sheet';

interface PickerSheetProps<Value> {
  title: string;
  initialValue: Value;
  renderPicker(value: Value, setValue: (value: Value) => void): ReactNode;
  onConfirm(value: Value): void;
}

/** Hosts a wheel or calendar, whose intermediate values must not reach the form. */
export function PickerSheet<Value>({
  title,
  initialValue,
  renderPicker,
  onConfirm,
}: PickerSheetProps<Value>) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title}>
      {renderPicker(value, setValue)}
      <Button
        testID="confirm-picker"
        variant="primary"
        label={t('common.done')}
        onPress={() => closeAndRun(() => value !== initialValue && onConfirm(value))}
      />
    </Sheet>
  );
}
