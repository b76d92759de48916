import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { useLocale } from '@/context/LocaleProvider';
import { getHalfStartSec } from '@/domain/match/clock';
import type { Match } from '@/domain/match/match';
import type { MatchReplay, Score } from '@/domain/match/replay';
import { createRange } from '@/domain/math';
import { formatDuration } from '@/domain/time';
import { colors, fonts, sizes, spacing } from '@/theme';

const PLOT_HEIGHT = 92;
const CHART_HEIGHT = PLOT_HEIGHT + 18;
const HORIZONTAL_INSET = 2 * (spacing.page + spacing.panel + sizes.border);

export function ScoreFlowChart({ match, replay }: { match: Match; replay: MatchReplay }) {
  const { t } = useLocale();
  // The viewBox absorbs any difference from the real width, which saves a layout pass.
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - HORIZONTAL_INSET;
  const hasHalfMinutes = match.halfLengthsSec.some((lengthSec) => lengthSec % 60 > 0);
  const minLabelDistance = hasHalfMinutes ? 50 : 30;
  const getX = (matchSec: number) => 1 + (matchSec / Math.max(1, replay.matchSec)) * (width - 2);
  const getY = (goalCount: number) =>
    PLOT_HEIGHT - (goalCount / Math.max(1, replay.ownScore, replay.oppScore)) * (PLOT_HEIGHT - 2);

  function getStepPath(team: keyof Score): string {
    const steps = replay.entries
      .filter((entry, index) => entry[team] !== (replay.entries[index - 1]?.[team] ?? 0))
      .map((entry) => `H ${getX(entry.matchSec)} V ${getY(entry[team])}`);
    return `M 0 ${getY(0)} ${steps.join(' ')} H ${width}`;
  }

  const breaksSec = createRange(match.currentHalf - 1).map((half) =>
    getHalfStartSec(match, half + 1),
  );
  const ticksSec = [0, ...breaksSec, replay.matchSec];
  const renderTick = (matchSec: number, tickIndex: number) => {
    const isLast = tickIndex === ticksSec.length - 1;
    const distance = Math.min(
      getX(matchSec) - getX(ticksSec[tickIndex - 1] ?? 0),
      width - getX(matchSec),
    );
    if (tickIndex > 0 && !isLast && distance < minLabelDistance) return null;
    const anchor = tickIndex === 0 ? 'start' : 'middle';
    return (
      <Text
        key={tickIndex}
        x={getX(matchSec)}
        y={CHART_HEIGHT - 3}
        textAnchor={isLast ? 'end' : anchor}
        fill={colors.textSecondary}
        fontFamily={fonts.regular}
        fontSize={11}
      >
        {hasHalfMinutes ? formatDuration(matchSec) : `${Math.round(matchSec / 60)}′`}
      </Text>
    );
  };

  return (
    <View
      testID="score-flow"
      accessible
      role="img"
      aria-label={t('summary.scoreFlow')}
      style={styles.chart}
    >
      <Svg
        testID="score-flow-plot"
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${width} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {match.currentHalf > match.halves && (
          <Path
            d={`M ${getX(breaksSec[match.halves - 1]!)} 0 V ${PLOT_HEIGHT} H ${width} V 0`}
            fill={colors.headerSurface}
          />
        )}
        <Path
          d={[
            `M 0 ${PLOT_HEIGHT} H ${width}`,
            ...breaksSec.map((matchSec) => `M ${getX(matchSec)} 0 V ${PLOT_HEIGHT}`),
          ].join(' ')}
          stroke={colors.border}
        />
        <G fill="none" strokeWidth={2}>
          <Path d={getStepPath('oppScore')} stroke={colors.opponent} strokeDasharray={[3, 2]} />
          <Path d={getStepPath('ownScore')} stroke={colors.accent} />
        </G>
        {ticksSec.map(renderTick)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, alignSelf: 'stretch', marginTop: spacing.small },
});
