import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { joinParts } from '@/locales/formatters';

import { Field, type FieldProps, FieldValue } from './Field';
import { CalendarDaysIcon } from './icons';
import { useOpenPicker } from './OverlayHost';
import { PickerSheet } from './PickerSheet';
import { Tappable } from './Tappable';

interface DateFieldProps extends FieldProps {
  /** A local YYYY-MM-DD date. */
  date: string;
  onChange(date: string): void;
}

export function DateField({ label, date, style, onChange }: DateFieldProps) {
  const services = useServices();
  const openPickerSheet = useOpenPicker();
  const { t, formatDate, language } = useLocale();
  // The element is kept in state, because Android's dialog resets when its props change.
  const [dialog, setDialog] = useState<ReactElement | null>(null);

  const renderPicker = (selectedDate: string, onSelect: (date: string) => void) => (
    <services.DatePicker
      date={selectedDate}
      label={label}
      language={language}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      onSelect={onSelect}
      onDismiss={() => setDialog(null)}
    />
  );

  function openPicker(): void {
    if (Platform.OS === 'android') {
      setDialog(
        renderPicker(date, (selectedDate) => {
          setDialog(null);
          onChange(selectedDate);
        }),
      );
    } else {
      openPickerSheet(
        <PickerSheet
          title={label}
          initialValue={date}
          renderPicker={renderPicker}
          onConfirm={onChange}
        />,
      );
    }
  }

  return (
    <Field label={label} style={style}>
      <Tappable testID="date-field" label={joinParts(label, formatDate(date))} onPress={openPicker}>
        {({ pressed }) => (
          <FieldValue text={formatDate(date)} icon={CalendarDaysIcon} isPressed={pressed} />
        )}
      </Tappable>
      {dialog}
    </Field>
  );
}
