import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '@/theme';

interface BarProps {
  /** ratio and markerRatio run from 0 to 1. */
  ratio: number | null;
  markerRatio?: number | null;
  color?: ColorName;
  /** The leading part of ratio that is drawn in the goalkeeper's colour. */
  goalkeeperRatio?: number | null;
}

export function Bar({ ratio, markerRatio, goalkeeperRatio, color = 'accent' }: BarProps) {
  return (
    <View style={styles.track}>
      {!!ratio && (
        <View style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor: colors[color] }]} />
      )}
      {!!goalkeeperRatio && <View style={[styles.fill, { width: `${goalkeeperRatio * 100}%` }]} />}
      {!!markerRatio && <View style={[styles.marker, { left: `${markerRatio * 100}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, height: 8, backgroundColor: colors.border },
  fill: { position: 'absolute', height: '100%', backgroundColor: colors.goalkeeper },
  marker: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 1,
    marginLeft: -1,
    backgroundColor: colors.textPrimary,
  },
});
