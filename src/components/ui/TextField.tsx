import { type Ref, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontScaleLimits, textVariants } from '@/theme';

import { Field, type FieldProps, fieldStyles } from './Field';

interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessibility label. */
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, isInvalid, style, ...props }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      maxFontSizeMultiplier={fontScaleLimits.flowing}
      placeholderTextColor={colors.inputBorder}
      cursorColor={colors.accent}
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        fieldStyles.input,
        styles.text,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps, Omit<InputProps, 'style'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A labelled Input bound to a field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  style,
  ...props
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={props.label} style={style}>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: {
    ...textVariants.input,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.errorText },
});
