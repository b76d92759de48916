import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import {
  COURT_SIZE_M,
  FREE_THROW_DASH_M,
  FREE_THROW_RADIUS_M,
  getGoalArcPath,
  GOAL_AREA_RADIUS_M,
} from '@/domain/formations/courtGeometry';
import type { Score } from '@/domain/match/replay';
import type { ScoreStep } from '@/domain/sharing/report';
import { colors, spacing } from '@/theme';

/** In points. The layout is the same on every device; only the preview is scaled. */
export const PICTURE_WIDTH = 360;
export const MIN_PICTURE_HEIGHT = 450;
const CHART_WIDTH = PICTURE_WIDTH - 2 * spacing.section;
const CHART_HEIGHT = 64;
/** With a lower top score, the steps read as boxes and not as a chart. */
const MIN_CHART_SCORE = 4;

export function PictureBackground() {
  return (
    <>
      <LinearGradient
        colors={[colors.background, colors.accentSurface]}
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width={PICTURE_WIDTH}
        height={PICTURE_WIDTH}
        viewBox={`0 0 ${COURT_SIZE_M} ${COURT_SIZE_M}`}
        style={styles.court}
      >
        <G fill="none" stroke={colors.courtLine} strokeOpacity={0.22} strokeWidth={0.07}>
          <Path d={getGoalArcPath(GOAL_AREA_RADIUS_M)} fill={colors.goalArea} fillOpacity={0.6} />
          <Path
            d={getGoalArcPath(FREE_THROW_RADIUS_M)}
            strokeDasharray={[FREE_THROW_DASH_M, FREE_THROW_DASH_M]}
          />
        </G>
      </Svg>
    </>
  );
}

export function ScoreSparkline({ steps, ownScore, oppScore }: Score & { steps: ScoreStep[] }) {
  const topScore = Math.max(ownScore, oppScore);
  if (topScore < MIN_CHART_SCORE) return null;
  const getY = (goalCount: number) => 1 + (1 - goalCount / topScore) * (CHART_HEIGHT - 2);
  const getPath = (team: keyof Score) =>
    [
      `M 0 ${getY(0)}`,
      ...steps.map((step) => `H ${1 + step.timeRatio * (CHART_WIDTH - 2)} V ${getY(step[team])}`),
      `H ${CHART_WIDTH}`,
    ].join(' ');
  return (
    <Svg width={CHART_WIDTH} height={CHART_HEIGHT} style={styles.chart}>
      <G fill="none" strokeWidth={2} strokeLinejoin="round">
        <Path d={getPath('oppScore')} stroke={colors.opponent} />
        <Path d={getPath('ownScore')} stroke={colors.accent} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  court: { position: 'absolute', left: 0, bottom: 0 },
  chart: { marginTop: spacing.small },
});
