import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { DEFICIT_MARK_SEC, getDeficitSec } from '@/domain/rotation/fairShare';
import type { PlayerState } from '@/domain/match/replayState';
import { getRatio } from '@/domain/stats/statLine';
import { formatDuration } from '@/domain/time';
import { joinParts } from '@/locales/formatters';
import { colors, fontScaleLimits } from '@/theme';

import { AppText } from '../ui/AppText';
import { ArrowDownIcon, HandIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Bar } from './Bar';

interface PlayingTimeRowProps {
  label: string;
  player: PlayerState;
  /** The time that the whole bar stands for. */
  scaleSec: number;
}

/** A player's court time in one match, with a marker where equal turns would have put it. */
export function PlayingTimeRow({ label, player, scaleSec }: PlayingTimeRowProps) {
  const { t } = useLocale();
  const { courtSec, goalkeeperSec, fairShareSec } = player;
  const isBelowShare = getDeficitSec(player) >= DEFICIT_MARK_SEC;
  const time = formatDuration(courtSec);
  return (
    <View
      accessible
      role="img"
      aria-label={joinParts(
        label,
        time,
        goalkeeperSec > 0 && t('match.goalkeeper'),
        isBelowShare && t('match.belowShare'),
      )}
      style={layout.row}
    >
      <AppText variant="caption" color="textPrimary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Bar
        ratio={getRatio(courtSec, scaleSec)}
        goalkeeperRatio={getRatio(goalkeeperSec, scaleSec)}
        markerRatio={getRatio(fairShareSec, scaleSec)}
        color={isBelowShare ? 'warning' : 'accent'}
      />
      <View style={styles.value}>
        {isBelowShare && <ArrowDownIcon size={12} strokeWidth={3} color={colors.warning} />}
        {!isBelowShare && goalkeeperSec > 0 && <HandIcon size={12} color={colors.goalkeeper} />}
        <AppText
          variant="caption"
          color="textPrimary"
          maxFontSizeMultiplier={fontScaleLimits.fixed}
        >
          {time}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { width: '27%' },
  value: {
    width: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
  },
});
