import { StyleSheet, View } from 'react-native';

import type { PlayerIdentity } from '@/domain/squad/player';
import { joinParts } from '@/locales/formatters';
import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Grid } from '../ui/Grid';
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

/** A grid of players for a sheet. Selecting one closes the sheet. */
export function PlayerPicker({ title, options }: { title?: string; options: PlayerOption[] }) {
  const closeAndRun = useCloseAndRun();
  if (options.length === 0) return null;
  return (
    <View style={layout.stack}>
      {!!title && (
        <AppText role="heading" variant="smallLabel" color="textSecondary">
          {title}
        </AppText>
      )}
      <Grid columnCount={2}>
        {options.map(({ shirtNumber, name, caption, isDisabled, onSelect }, optionIndex) => (
          <Tappable
            key={optionIndex}
            testID={`pick-player-${shirtNumber ?? 'none'}`}
            label={joinParts([shirtNumber, name].join(' ').trim(), caption)}
            disabled={isDisabled}
            onPress={() => closeAndRun(onSelect)}
            style={[layout.box, layout.row, styles.option]}
          >
            <Badge value={shirtNumber ?? '+'} />
            <View style={layout.fill}>
              <AppText variant="label" numberOfLines={1}>
                {name}
              </AppText>
              {!!caption && <AppText variant="caption">{caption}</AppText>}
            </View>
          </Tappable>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minHeight: sizes.control, padding: spacing.tiny },
});
