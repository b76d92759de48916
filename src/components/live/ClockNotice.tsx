import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import { getClockPhase, getOvertimeSec, getTimeoutRemainingSec } from '@/domain/match/clock';
import type { Match } from '@/domain/match/match';
import { formatScore } from '@/domain/match/replay';
import { getCachedReplay } from '@/domain/match/replayCache';
import { getOwedOrder } from '@/domain/rotation/liveFairness';
import type { RotationView } from '@/domain/rotation/rotationView';
import { formatPlayer } from '@/domain/squad/player';
import { getRosterNames } from '@/domain/match/rosterNames';
import { formatDuration } from '@/domain/time';
import { type MatchProps, useMatchValue } from '@/hooks/useMatch';
import { useRotationValue } from '@/hooks/useRotation';
import { describeTimeout, getPhaseLabel } from '@/locales/matchLabels';
import { colors, spacing } from '@/theme';

import { AppText, type AppTextProps } from '../ui/AppText';
import { layout } from '../ui/layout';
import { PHASE_STYLES } from './phaseStyles';

const MOST_OWED_COUNT = 3;
const MIN_OWED_SEC = 30;

const PULSE_ANIMATION = {
  animationName: {
    from: { backgroundColor: colors.errorText },
    to: { backgroundColor: colors.textPrimary },
  },
  animationDuration: '600ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

function getHeadline(t: TFunction, match: Match, nowMs: number): string {
  switch (getClockPhase(match, nowMs)) {
    case 'setup':
      return t('live.setupHint');
    case 'paused':
      return t('live.clockStopped');
    case 'timeout':
      return describeTimeout(t, getTimeoutRemainingSec(match, nowMs));
    case 'timeoutExpired':
      return t('live.resumeHint');
    case 'overtime':
      return `${t('phases.overtime')} +${formatDuration(getOvertimeSec(match, nowMs))}`;
    case 'halftime':
      return match.isScoreKept
        ? `${getPhaseLabel(t, match)} ${formatScore(getCachedReplay(match, nowMs))}`
        : getPhaseLabel(t, match);
    default:
      return '';
  }
}

function Headline({ matchId, ...props }: MatchProps & AppTextProps) {
  const { t } = useLocale();
  const text = useMatchValue(matchId, (match, nowMs) => getHeadline(t, match, nowMs));
  return (
    <AppText allowFontScaling={false} style={layout.centeredText} {...props}>
      {text}
    </AppText>
  );
}

function listMostOwed({ match, replay, context, deficitsSec }: RotationView): string {
  const names = getRosterNames(match);
  return getOwedOrder(match, replay, context)
    .filter(({ playerId, isSentOff }) => !isSentOff && deficitsSec.get(playerId)! > MIN_OWED_SEC)
    .slice(0, MOST_OWED_COUNT)
    .map(({ shirtNumber, playerId }) => formatPlayer({ shirtNumber, name: names.get(playerId)! }))
    .join(', ');
}

function MostOwed({ matchId }: MatchProps) {
  const { t } = useLocale();
  const players = useRotationValue(matchId, listMostOwed);
  if (!players) return null;
  return (
    <AppText
      testID="least-played"
      variant="smallLabel"
      color="background"
      numberOfLines={1}
      allowFontScaling={false}
    >
      {t('live.mostOwed', { players })}
    </AppText>
  );
}

/** Names every phase but "running" in rect, and after Start frames courtRect in its colour. */
export const ClockNotice = memo(function ClockNotice({
  matchId,
  rect,
  courtRect,
}: MatchProps & { rect: Rect; courtRect: Rect }) {
  const phase = useMatchValue(matchId, getClockPhase);
  const isMotionReduced = useReducedMotion();
  if (phase === 'running' || phase === 'finished') return null;
  const { color, isFilled } = PHASE_STYLES[phase];
  return (
    <>
      {phase !== 'setup' && (
        <View style={[styles.layer, styles.frame, courtRect, { borderColor: colors[color] }]} />
      )}
      <View
        testID="clock-notice"
        style={[
          styles.layer,
          styles.notice,
          layout.centered,
          rect,
          isFilled && { backgroundColor: colors[color] },
        ]}
      >
        {phase === 'timeoutExpired' && !isMotionReduced && (
          <Animated.View style={[StyleSheet.absoluteFill, PULSE_ANIMATION]} />
        )}
        <Headline
          matchId={matchId}
          variant={phase === 'setup' ? 'body' : 'heading'}
          color={isFilled ? 'background' : color}
        />
        {phase === 'halftime' && <MostOwed matchId={matchId} />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  frame: { borderWidth: 2 },
  notice: { paddingHorizontal: spacing.small },
});
