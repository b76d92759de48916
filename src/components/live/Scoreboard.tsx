import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import {
  getClockPhase,
  getElapsedSec,
  getTimeoutRemainingSec,
  isHalfInProgress,
} from '@/domain/match/clock';
import { formatClock } from '@/domain/time';
import { type MatchProps, useMatchValue, useReplayValue } from '@/hooks/useMatch';
import { joinParts } from '@/locales/formatters';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { describeTimeout } from '@/locales/matchLabels';
import { AppText, type AppTextProps } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { PHASE_STYLES } from './phaseStyles';
import { useLiveCommands } from './useLiveCommands';

/** The advance of a tabular Inter Bold digit, in em. */
const DIGIT_WIDTH_EM = 0.66;

const TEAMS = {
  own: { testID: 'own-score', score: 'ownScore', color: 'accent', name: 'us', action: 'goalForUs' },
  opponent: {
    testID: 'opponent-score',
    score: 'oppScore',
    color: 'opponent',
    name: 'them',
    action: 'oppGoal',
  },
} as const;

interface PartProps extends MatchProps {
  width: number;
  height: number;
}

/** Draws text as large as width and height allow. */
function Digits({
  text,
  width,
  height,
  ...props
}: AppTextProps & { text: string; width: number; height: number }) {
  const fontSize = Math.floor(
    Math.min(height * 0.88, width / (Math.max(2, text.length) * DIGIT_WIDTH_EM)),
  );
  return (
    <AppText
      variant="display"
      allowFontScaling={false}
      {...props}
      style={[layout.centeredText, { fontSize, lineHeight: height }]}
    >
      {text}
    </AppText>
  );
}

function Caption({ children }: { children: string }) {
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={fontScaleLimits.fixed}
      style={layout.centeredText}
    >
      {children}
    </AppText>
  );
}

/** Repeats a timeout's countdown, since the toasts of substitutions cover the court's notice. */
function ClockCaption({ matchId }: MatchProps) {
  const { t } = useLocale();
  const half = useMatchValue(matchId, (match) => match.currentHalf);
  const halves = useMatchValue(matchId, (match) => match.halves);
  const minutes = useMatchValue(matchId, (match) => match.halfLengthSec / 60);
  const timeoutSec = useMatchValue(matchId, getTimeoutRemainingSec);
  return (
    <Caption>
      {timeoutSec > 0
        ? describeTimeout(t, timeoutSec)
        : t('live.halfOf', { half, halves, minutes })}
    </Caption>
  );
}

function ClockDigits({ matchId, ...props }: PartProps & Pick<AppTextProps, 'color'>) {
  const elapsedSec = useMatchValue(matchId, getElapsedSec);
  return <Digits testID="match-clock" text={formatClock(elapsedSec)} {...props} />;
}

function Clock(props: PartProps) {
  const { color, isFilled } = PHASE_STYLES[useMatchValue(props.matchId, getClockPhase)];
  return (
    <View style={[layout.fill, isFilled && { backgroundColor: colors[color] }]}>
      <ClockDigits {...props} color={isFilled ? 'background' : color} />
    </View>
  );
}

function TeamScore({
  matchId,
  team,
  width,
  height,
  onPress,
}: PartProps & { team: keyof typeof TEAMS; onPress(): void }) {
  const { t } = useLocale();
  const { testID, score, color, name, action } = TEAMS[team];
  const goalCount = useReplayValue(matchId, (replay) => replay[score]);
  return (
    <Tappable
      label={joinParts(`${t(`live.${name}`)} ${goalCount}`, t(`live.${action}`))}
      onPress={onPress}
      style={{ width }}
    >
      <Digits
        testID={testID}
        text={String(goalCount)}
        color={color}
        width={width - spacing.small}
        height={height}
      />
      <Caption>{t(`live.${name}`)}</Caption>
    </Tappable>
  );
}

export const Scoreboard = memo(function Scoreboard({ matchId, rect }: MatchProps & { rect: Rect }) {
  const { t } = useLocale();
  const { runLiveCommand } = useLiveCommands(matchId);
  const isAdjustable = useMatchValue(matchId, isHalfInProgress);
  const height = Math.max(sizes.touchTarget, Math.round(rect.height * 0.66));
  const scoreProps = { matchId, height, width: Math.round(rect.width * 0.155) };
  const buttonSide = Math.max(sizes.touchTarget, Math.round(height * 0.7));
  const clockWidth = rect.width - 2 * (scoreProps.width + buttonSide + spacing.tiny);

  const renderMinuteButton = (testID: string, label: string, text: string, deltaSec: number) => (
    <Tappable
      testID={testID}
      label={label}
      disabled={!isAdjustable}
      onPress={() => runLiveCommand({ type: 'adjustClock', deltaSec })}
      style={[layout.box, layout.centered, { width: buttonSide, height: buttonSide }]}
    >
      <AppText variant="label" allowFontScaling={false}>
        {text}
      </AppText>
    </Tappable>
  );

  return (
    <View style={[styles.row, styles.scoreboard, rect]}>
      <TeamScore
        team="own"
        {...scoreProps}
        onPress={() =>
          runLiveCommand({ type: 'logEvent', details: { type: 'goal', playerId: null } })
        }
      />
      <View style={layout.fill}>
        <View style={styles.row}>
          {renderMinuteButton('subtract-minute', t('live.subtractMinute'), '−1′', -60)}
          <Clock matchId={matchId} width={clockWidth} height={height} />
          {renderMinuteButton('add-minute', t('live.addMinute'), '+1′', 60)}
        </View>
        <ClockCaption matchId={matchId} />
      </View>
      <TeamScore
        team="opponent"
        {...scoreProps}
        onPress={() => runLiveCommand({ type: 'logEvent', details: { type: 'oppGoal' } })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  scoreboard: { position: 'absolute' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
