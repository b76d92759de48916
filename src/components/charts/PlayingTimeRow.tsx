import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { FairTime } from '@/domain/rotation/fairShare';
import { getMarkedDeficitSec, getRatio } from '@/domain/stats/statLine';
import { formatDuration } from '@/domain/time';
import { joinParts } from '@/locales/formatters';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { ChevronRightIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { Bar } from './Bar';

interface PlayingTimeRowProps {
  testID: string;
  title: string;
  caption?: string;
  time: FairTime;
  /** The time that the whole bar stands for. */
  scaleSec: number;
  /** Makes the row a list row that attaches to the box above it. */
  onPress?(): void;
}

/** A player's court time in one match, with a marker at the fair share and any marked deficit. */
export function PlayingTimeRow({
  testID,
  title,
  caption,
  time,
  scaleSec,
  onPress,
}: PlayingTimeRowProps) {
  const { t } = useLocale();
  const { courtSec, goalkeeperSec, fairShareSec } = time;
  const deficitSec = getMarkedDeficitSec(time);
  const deficitText = deficitSec > 0 && formatDuration(deficitSec);
  const courtText = formatDuration(courtSec);
  const goalkeeperText =
    goalkeeperSec > 0 && t('summary.inGoal', { time: formatDuration(goalkeeperSec) });
  const label = joinParts(
    title,
    caption,
    courtText,
    goalkeeperText,
    deficitText && t('summary.owed', { time: deficitText }),
  );
  const details = caption
    ? joinParts(caption, goalkeeperText && t('match.goalkeeperShort'))
    : goalkeeperText;
  const titleText = (
    <AppText
      variant={onPress ? 'body' : 'caption'}
      color="textPrimary"
      numberOfLines={2}
      style={!details && styles.title}
    >
      {title}
    </AppText>
  );
  const content = (
    <>
      {details ? (
        <View style={styles.title}>
          {titleText}
          <AppText variant="caption">{details}</AppText>
        </View>
      ) : (
        titleText
      )}
      <Bar
        ratio={getRatio(courtSec, scaleSec)}
        goalkeeperRatio={getRatio(goalkeeperSec, scaleSec)}
        markerRatio={getRatio(fairShareSec, scaleSec)}
        color={deficitText ? 'warning' : 'accent'}
      />
      <AppText maxFontSizeMultiplier={fontScaleLimits.fixed} style={styles.value}>
        {courtText}
        {deficitText && (
          <AppText
            testID="deficit-mark"
            variant="smallLabel"
            color="warning"
            maxFontSizeMultiplier={fontScaleLimits.fixed}
          >
            {`\n−${deficitText}`}
          </AppText>
        )}
      </AppText>
    </>
  );
  return onPress ? (
    <Tappable
      testID={testID}
      label={label}
      onPress={onPress}
      style={[layout.box, layout.attached, layout.row, styles.listRow]}
    >
      {content}
      <ChevronRightIcon size={sizes.smallIcon} color={colors.textPrimary} />
    </Tappable>
  ) : (
    <View testID={testID} accessible role="img" aria-label={label} style={layout.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  listRow: {
    minHeight: sizes.control,
    paddingVertical: spacing.tiny,
    paddingLeft: spacing.panel,
    paddingRight: spacing.small,
  },
  title: { width: '39%' },
  value: { minWidth: 48, textAlign: 'right' },
});
