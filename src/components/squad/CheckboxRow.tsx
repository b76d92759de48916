import { type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { SquareCheckIcon, SquareIcon } from '../ui/icons';
import { layout } from '../ui/layout';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function CheckboxRow({ style, ...props }: CheckboxRowProps) {
  const Icon = props.isChecked ? SquareCheckIcon : SquareIcon;
  return (
    <Choice role="checkbox" {...props} style={[layout.row, layout.panelPadding, style]}>
      <Icon size={sizes.icon} color={props.isChecked ? colors.accent : colors.textSecondary} />
      <AppText style={layout.fill}>{props.label}</AppText>
    </Choice>
  );
}
