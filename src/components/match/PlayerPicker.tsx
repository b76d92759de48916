import { StyleSheet, View } from 'react-native';

import type { PlayerIdentity } from '@/domain/squad/player';
import { joinParts } from '@/locales/formatters';
import { fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Tappable } from '../ui/Tappable';

export interface PlayerOption extends Pick<PlayerIdentity, 'name'> {
  /** Absent for an empty slot. */
  shirtNumber?: number;
  caption?: string;
  isDisabled?: boolean;
  onSelect(): void;
}

interface PlayerPickerProps {
  title?: string;
  options: PlayerOption[];
  /** Short names get three columns in place of two. */
  hasShortNames?: boolean;
}

/** A grid of players for a sheet, with one view an option. Selecting one closes the sheet. */
export function PlayerPicker({ title, options, hasShortNames }: PlayerPickerProps) {
  const closeAndRun = useCloseAndRun();
  if (options.length === 0) return null;
  return (
    <View style={styles.grid}>
      {!!title && (
        <AppText role="heading" variant="smallLabel" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      {options.map(({ shirtNumber, name, caption, isDisabled, onSelect }, optionIndex) => {
        const label = [shirtNumber, name].join(' ').trim();
        return (
          <Tappable
            key={optionIndex}
            testID={`pick-player-${shirtNumber ?? 'none'}`}
            label={joinParts(label, caption)}
            disabled={isDisabled}
            onPress={() => closeAndRun(onSelect)}
            style={[layout.box, styles.option, hasShortNames && styles.narrowOption]}
          >
            <AppText
              variant="panelTitle"
              numberOfLines={2}
              maxFontSizeMultiplier={fontScaleLimits.fixed}
              style={layout.centeredText}
            >
              {label}
            </AppText>
            {!!caption && (
              <AppText variant="caption" style={layout.centeredText}>
                {caption}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin leaves room for the column gaps, which the options' widths do not include.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginRight: -spacing.tiny },
  title: { width: '100%' },
  option: {
    width: '48.5%',
    minHeight: sizes.control,
    justifyContent: 'center',
    padding: spacing.tiny,
  },
  narrowOption: { width: '31.8%' },
});
