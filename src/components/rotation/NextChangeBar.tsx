import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import { getHalfStartSec, isHalfInProgress } from '@/domain/match/clock';
import type { RotationView } from '@/domain/rotation/rotationView';
import { formatDuration } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { MatchProps } from '@/hooks/useMatch';
import { useRotationPlanning, useRotationValue } from '@/hooks/useRotation';
import { joinParts } from '@/locales/formatters';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { ChevronRightIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { BUTTON_WIDTH, ChangeButton } from './ChangeButton';
import { PairList, usePairNames } from './PairList';

const HEADLINE_HEIGHT = 28;

/** Returns the time until the change, negative when overdue; null unless it is due in this half. */
function getCountdownSec({ match, replay, nextChange }: RotationView): number | null {
  if (nextChange?.half !== match.currentHalf) return null;
  if (nextChange.clockSec === 0 && !isHalfInProgress(match)) return null;
  return getHalfStartSec(match, nextChange.half) + nextChange.clockSec - replay.matchSec;
}

function getHeadline(t: TFunction, view: RotationView): string {
  const { match, nextChange, proposal } = view;
  const countdownSec = getCountdownSec(view);
  if (match.rotation.interval === 'off') return t('rotation.isOff');
  if (countdownSec !== null)
    return t(countdownSec < 0 ? 'rotation.overdue' : 'rotation.nextChangeIn');
  if (!nextChange) return t(proposal ? 'rotation.noChanges' : 'rotation.title');
  if (nextChange.half > match.currentHalf) return t('rotation.noChangeBeforeBreak');
  return t(match.state === 'setup' ? 'rotation.starters' : 'rotation.nextLineup');
}

function Countdown({ matchId }: MatchProps) {
  const countdownSec = useRotationValue(matchId, getCountdownSec);
  if (countdownSec === null) return null;
  return (
    <AppText
      testID="next-change-countdown"
      variant="heading"
      color={countdownSec < 0 ? 'warning' : 'textPrimary'}
      allowFontScaling={false}
    >
      {formatDuration(Math.abs(countdownSec))}
    </AppText>
  );
}

/** Counts down to the next change, names its players, and opens the plan. */
export function NextChangeBar({ matchId, rect }: MatchProps & { rect: Rect }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  useRotationPlanning(matchId);
  const headline = useRotationValue(matchId, (view) => getHeadline(t, view));
  const isOverdue = useRotationValue(matchId, (view) => (getCountdownSec(view) ?? 0) < 0);
  const pairs = usePairNames(matchId);
  return (
    <View testID="next-change" style={[layout.box, styles.bar, isOverdue && styles.overdue, rect]}>
      <Tappable
        testID="open-rotation"
        label={joinParts(t('rotation.title'), headline, ...pairs.map((pair) => pair.texts[0]))}
        onPress={() => navigation.navigate('Rotation', { matchId })}
        style={styles.summary}
      >
        <View style={styles.headline}>
          <AppText
            variant="label"
            color={isOverdue ? 'warning' : 'textPrimary'}
            numberOfLines={1}
            allowFontScaling={false}
            style={layout.shrink}
          >
            {headline}
          </AppText>
          <Countdown matchId={matchId} />
          <ChevronRightIcon size={sizes.smallIcon} color={colors.textPrimary} />
        </View>
        <PairList
          pairs={pairs}
          height={rect.height - HEADLINE_HEIGHT}
          width={rect.width - BUTTON_WIDTH - 2 * spacing.small}
        />
      </Tappable>
      <ChangeButton matchId={matchId} height={rect.height} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', flexDirection: 'row' },
  overdue: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
  summary: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.small,
    paddingRight: spacing.tiny,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
