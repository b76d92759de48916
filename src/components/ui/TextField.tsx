import { type Ref, useContext, useImperativeHandle, useRef, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { colors, fontScaleLimits, textVariants } from '@/theme';

import { Field, type FieldProps, fieldStyles } from './Field';
import { FormScrollContext } from './FormScrollView';

// React Native's selectTextOnFocus is skipped on iOS when a tap focuses the input, and runs at the
// next layout on Android, which can follow the first typed character. setSelection replaces it.
const USES_SET_SELECTION = Platform.select({ native: true, default: false });

interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessibility label. */
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A number is selected on focus by default, so that typing replaces it. */
export function Input({ label, isInvalid, selectTextOnFocus, style, ref, ...props }: InputProps) {
  const { t } = useLocale();
  const formScroll = useContext(FormScrollContext);
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => input.current!, []);
  const textLength = (props.value ?? props.defaultValue ?? '').length;
  const selectsText = textLength > 0 && (selectTextOnFocus ?? props.inputMode === 'numeric');

  function handleFocus(): void {
    setIsFocused(true);
    formScroll?.setFocusedInput(input.current);
    if (selectsText && USES_SET_SELECTION) input.current?.setSelection(0, textLength);
  }

  function handleBlur(): void {
    setIsFocused(false);
    formScroll?.setFocusedInput(null);
  }

  return (
    <TextInput
      ref={input}
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      maxFontSizeMultiplier={fontScaleLimits.flowing}
      placeholderTextColor={colors.inputBorder}
      cursorColor={colors.accent}
      // The iOS number pad has no return key, and React Native's substitute is in English.
      inputAccessoryViewButtonLabel={t(
        props.returnKeyType === 'next' ? 'controls.next' : 'common.done',
      )}
      selectTextOnFocus={selectsText && !USES_SET_SELECTION}
      {...props}
      onFocus={handleFocus}
      onBlur={handleBlur}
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
