import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { joinParts } from '@/locales/formatters';
import { colors } from '@/theme';

import { Field, type FieldProps, FieldValue } from './Field';
import { ChevronDownIcon } from './icons';
import { PickerSheet } from './PickerSheet';
import { Tappable } from './Tappable';

interface SelectProps<Value extends string | number> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  testID?: string;
  onChange(value: Value): void;
}

/** Opens the platform's picker from a face that the app draws. */
export function Select<Value extends string | number>({
  label,
  value,
  options,
  testID,
  onChange,
  renderValue,
}: SelectProps<Value> & { renderValue(selectedLabel: string): ReactNode }) {
  const { openOverlay } = useActions();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  const renderPicker = (
    selected: Value,
    onSelect: (value: Value) => void,
    props?: PickerProps<string>,
  ) => (
    <Picker
      testID={testID}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selected)}
      onValueChange={(_text, optionIndex) => onSelect(options[optionIndex]!.value)}
      itemStyle={styles.wheelItem}
      {...props}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  // The iOS picker is a tall wheel, so it opens in a sheet.
  const openWheel = () =>
    openOverlay(
      <PickerSheet
        title={label}
        initialValue={value}
        renderPicker={renderPicker}
        onConfirm={onChange}
      />,
    );

  return (
    <View>
      <View aria-hidden>{renderValue(selectedLabel)}</View>
      {Platform.OS === 'ios' ? (
        <Tappable
          testID={`${testID}-face`}
          label={joinParts(label, selectedLabel)}
          onPress={openWheel}
          style={[styles.cover, styles.translucent]}
        />
      ) : (
        renderPicker(value, onChange, { style: [styles.cover, styles.invisible] })
      )}
    </View>
  );
}

export function SelectField<Value extends string | number>({
  style,
  ...props
}: SelectProps<Value> & FieldProps) {
  return (
    <Field label={props.label} style={style}>
      <Select
        {...props}
        renderValue={(text) => <FieldValue text={text} icon={ChevronDownIcon} />}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: '100%', height: '100%' },
  invisible: { opacity: 0, color: colors.textPrimary, backgroundColor: colors.surface },
  translucent: { opacity: 0.5 },
  wheelItem: { color: colors.textPrimary },
});
