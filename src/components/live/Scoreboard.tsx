import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import { formatHalfLength } from '@/domain/forms/fields';
import {
  getClockPhase,
  getElapsedSec,
  getTimeoutRemainingSec,
  isHalfInProgress,
} from '@/domain/match/clock';
import { getHalfLengthSec, getPeriod } from '@/domain/match/periods';
import { getCachedReplay } from '@/domain/match/replayCache';
import { formatClock, formatDuration } from '@/domain/time';
import { type MatchProps, useMatchValue, useReplayValue } from '@/hooks/useMatch';
import { joinParts } from '@/locales/formatters';
import { describeTimeout, getHalfLabel } from '@/locales/matchLabels';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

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

function Caption(props: AppTextProps) {
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={fontScaleLimits.fixed}
      style={layout.centeredText}
      {...props}
    />
  );
}

function ClockCaption({ matchId }: MatchProps) {
  const { t, language } = useLocale();
  const half = useMatchValue(matchId, (match) => match.currentHalf);
  const halves = useMatchValue(matchId, (match) => match.halves);
  const lengthSec = useMatchValue(matchId, (match) => getHalfLengthSec(match));
  const timeoutSec = useMatchValue(matchId, getTimeoutRemainingSec);
  const totalSec = useMatchValue(matchId, (match, nowMs) =>
    match.currentHalf > 1 ? getCachedReplay(match, nowMs).matchSec : null,
  );
  const halfLabel = getHalfLabel(t, { halves }, half);

  function getText(): string {
    // Repeated here, since the toasts of substitutions cover the court's notice.
    if (timeoutSec > 0) return describeTimeout(t, timeoutSec);
    if (totalSec !== null)
      return t('live.totalTime', { half: halfLabel, time: formatClock(totalSec) });
    const isPeriod = getPeriod({ halves }, half).kind === 'period';
    const minutes = formatHalfLength(lengthSec, language);
    return t(isPeriod ? 'live.periodOf' : 'live.halfOf', { half, halves, minutes });
  }

  return <Caption testID="clock-caption">{getText()}</Caption>;
}

/** Counts down the opposition's suspension that ends first; "2×" gives their number if several. */
function OpponentCaption({ matchId }: MatchProps) {
  const { t } = useLocale();
  const countdown = useMatchValue(matchId, (match, nowMs) => {
    const remainingSec = getCachedReplay(match, nowMs).oppSuspensionsSec;
    if (remainingSec.length === 0) return null;
    const prefix =
      remainingSec.length > 1 ? `${remainingSec.length}×` : `${match.suspensionSec / 60}′`;
    return `${prefix} ${formatDuration(remainingSec[0]!)}`;
  });
  return countdown ? (
    <Caption
      testID="opponent-suspension"
      variant="smallLabel"
      color="warning"
      allowFontScaling={false}
    >
      {countdown}
    </Caption>
  ) : (
    <Caption>{t('live.them')}</Caption>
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
      ignoresDoubleTap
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
      {team === 'own' ? <Caption>{t('live.us')}</Caption> : <OpponentCaption matchId={matchId} />}
    </Tappable>
  );
}

export const Scoreboard = memo(function Scoreboard({ matchId, rect }: MatchProps & { rect: Rect }) {
  const { t } = useLocale();
  const { runLiveCommand } = useLiveCommands(matchId);
  const isAdjustable = useMatchValue(matchId, isHalfInProgress);
  const isScoreKept = useMatchValue(matchId, (match) => match.isScoreKept);
  const height = Math.max(sizes.touchTarget, Math.round(rect.height * 0.66));
  const scoreProps = { matchId, height, width: isScoreKept ? Math.round(rect.width * 0.155) : 0 };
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
      {isScoreKept && (
        <TeamScore
          team="own"
          {...scoreProps}
          onPress={() =>
            runLiveCommand({ type: 'logEvent', details: { type: 'goal', playerId: null } })
          }
        />
      )}
      <View style={layout.fill}>
        <View style={styles.row}>
          {renderMinuteButton('subtract-minute', t('live.subtractMinute'), '−1′', -60)}
          <Clock matchId={matchId} width={clockWidth} height={height} />
          {renderMinuteButton('add-minute', t('live.addMinute'), '+1′', 60)}
        </View>
        <ClockCaption matchId={matchId} />
      </View>
      {isScoreKept && (
        <TeamScore
          team="opponent"
          {...scoreProps}
          onPress={() => runLiveCommand({ type: 'logEvent', details: { type: 'oppGoal' } })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scoreboard: { position: 'absolute' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
