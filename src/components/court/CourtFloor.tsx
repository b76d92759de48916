import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Rect } from '@/domain/board/geometry';
import {
  COURT_SIZE_M,
  FREE_THROW_DASH_M,
  FREE_THROW_RADIUS_M,
  getGoalArcPath,
  GOAL_AREA_RADIUS_M,
  GOAL_WIDTH_M,
  SUBSTITUTION_MARK_Y_M,
  THROW_MARKS,
} from '@/domain/formations/courtGeometry';
import { colors, gradients, sizes } from '@/theme';

const MARKS_PATH = [
  ...THROW_MARKS.map(
    ({ distanceM, lengthM }) =>
      `M ${(COURT_SIZE_M - lengthM) / 2} ${COURT_SIZE_M - distanceM} h ${lengthM}`,
  ),
  `M 0 ${SUBSTITUTION_MARK_Y_M} h 0.3`,
].join(' ');

/** Draws our half of the court in rect, cropped at the top, and the goal below it. */
export function CourtFloor({ rect, goalDepth }: { rect: Rect; goalDepth: number }) {
  const metresPerPoint = COURT_SIZE_M / rect.width;
  const height = rect.height + goalDepth;
  const viewBox = [
    0,
    COURT_SIZE_M - rect.height * metresPerPoint,
    COURT_SIZE_M,
    height * metresPerPoint,
  ];
  const goalDepthM = (goalDepth - 1) * metresPerPoint;
  return (
    <>
      <LinearGradient colors={gradients.court} style={[styles.layer, styles.floor, rect]} />
      <Svg
        aria-hidden
        width={rect.width}
        height={height}
        viewBox={viewBox.join(' ')}
        style={[styles.layer, { left: rect.left, top: rect.top }]}
      >
        <G fill="none" stroke={colors.courtLine} strokeWidth={1.2 * metresPerPoint}>
          <Path d={`${getGoalArcPath(GOAL_AREA_RADIUS_M)} Z`} fill={colors.goalArea} />
          <Path
            d={getGoalArcPath(FREE_THROW_RADIUS_M)}
            strokeDasharray={[FREE_THROW_DASH_M, FREE_THROW_DASH_M]}
          />
          <Path d={MARKS_PATH} />
          <Path
            d={`M ${(COURT_SIZE_M - GOAL_WIDTH_M) / 2} ${COURT_SIZE_M} v ${goalDepthM} h ${GOAL_WIDTH_M} v ${-goalDepthM} Z`}
            stroke={colors.textPrimary}
          />
        </G>
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  floor: { borderWidth: sizes.border, borderColor: colors.courtLine },
});
