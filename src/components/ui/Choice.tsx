import { StyleSheet } from 'react-native';

import { colors, sizes } from '@/theme';

import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';

interface ChoiceProps extends TappableProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

/** A box that is tinted while checked. A checked radio also has an accent border. */
export function Choice({ isChecked, style, ...props }: ChoiceProps) {
  return (
    <Tappable
      aria-checked={isChecked}
      {...props}
      style={[layout.box, styles.choice, isChecked && styles[props.role], style]}
    />
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: sizes.touchTarget },
  checkbox: { backgroundColor: colors.accentSurface },
  radio: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
});
