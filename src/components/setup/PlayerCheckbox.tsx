import { StyleSheet } from 'react-native';

import type { MatchPlayer } from '@/domain/match/setup';
import { formatPlayer } from '@/domain/squad/player';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { SquareCheckIcon, SquareIcon } from '../ui/icons';
import { layout } from '../ui/layout';

interface PlayerCheckboxProps extends MatchPlayer {
  text: string;
  isChecked: boolean;
  onToggle(playerId: string): void;
}

export function PlayerCheckbox({
  playerId,
  shirtNumber,
  name,
  text,
  isChecked,
  onToggle,
}: PlayerCheckboxProps) {
  const Icon = isChecked ? SquareCheckIcon : SquareIcon;
  return (
    <Choice
      testID={`select-player-${shirtNumber}`}
      role="checkbox"
      label={formatPlayer({ shirtNumber, name })}
      isChecked={isChecked}
      onPress={() => onToggle(playerId)}
      style={[layout.row, styles.checkbox]}
    >
      <Icon size={sizes.smallIcon} color={isChecked ? colors.accent : colors.textSecondary} />
      <AppText
        color={isChecked ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        style={layout.fill}
      >
        {text}
      </AppText>
    </Choice>
  );
}

const styles = StyleSheet.create({
  checkbox: { gap: 6, paddingLeft: spacing.small, paddingRight: 2 },
});
