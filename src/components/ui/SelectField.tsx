import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { joinParts } from '@/locales/formatters';
import { colors } from '@/theme';

import { Field, type FieldProps, FieldValue } from './Field';
import { ChevronDownIcon } from './icons';
import { useOpenPicker } from './OverlayHost';
import { PickerSheet } from './PickerSheet';
import { Tappable } from './Tappable';

// A phone's screen reader may skip a transparent picker, so a labelled button opens it.
const HAS_BUTTON = Platform.select({ native: true, default: false });

interface SelectProps<Value extends string | number> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  testID?: string;
  onChange(value: Value): void;
}

/** Opens the platform's picker from a view of the value that the app draws. */
export function Select<Value extends string | number>({
  label,
  value,
  options,
  testID,
  onChange,
  renderValue,
}: SelectProps<Value> & { renderValue(selectedLabel: string): ReactNode }) {
  const openPickerSheet = useOpenPicker();
  const picker = useRef<Picker<string>>(null);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  const getPickerProps = (selected: Value, onSelect: (value: Value) => void) => ({
    testID,
    accessibilityLabel: label,
    prompt: label,
    selectedValue: String(selected),
    onValueChange: (_text: string, optionIndex: number) => onSelect(options[optionIndex]!.value),
    children: options.map((option) => (
      <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
    )),
  });

  function openPicker(): void {
    if (Platform.OS === 'android') return picker.current?.focus();
    // The iOS picker is a tall wheel, so it opens in a sheet.
    openPickerSheet(
      <PickerSheet
        title={label}
        initialValue={value}
        renderPicker={(selected, onSelect) => (
          <Picker {...getPickerProps(selected, onSelect)} itemStyle={styles.wheelItem} />
        )}
        onConfirm={onChange}
      />,
    );
  }

  return (
    <View>
      <View aria-hidden>{renderValue(selectedLabel)}</View>
      {Platform.OS !== 'ios' && (
        <View aria-hidden={HAS_BUTTON} style={styles.cover}>
          <Picker
            ref={picker}
            {...getPickerProps(value, onChange)}
            style={[styles.cover, styles.invisible]}
          />
        </View>
      )}
      {HAS_BUTTON && (
        <Tappable
          testID={`${testID}-face`}
          label={joinParts(label, selectedLabel)}
          onPress={openPicker}
          style={[styles.cover, styles.translucent]}
        />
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
