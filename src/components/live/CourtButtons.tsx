import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import { getFormatLabel } from '@/domain/formations/formation';
import { getClockPhase, isHalfInProgress } from '@/domain/match/clock';
import { type MatchProps, useMatch, useMatchValue } from '@/hooks/useMatch';
import { joinParts } from '@/locales/formatters';
import { getEndLabel } from '@/locales/matchLabels';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { FormationPicker } from '../court/FormationPicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChevronDownIcon, FlagIcon, SaveIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { useCloseAndRun, useOverlayTrigger } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { SaveFormationSheet } from './SaveFormationSheet';
import { useEndHalf } from './useEndHalf';
import { useLiveCommands } from './useLiveCommands';

function FormationSheet({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const closeAndRun = useCloseAndRun();
  const { format, formationId } = useMatch(matchId);
  return (
    <Sheet title={t('setup.formation')} caption={t('live.formationHint')}>
      <FormationPicker
        format={format}
        selectedId={formationId}
        onSelect={(formation) =>
          closeAndRun(() => runLiveCommand({ type: 'setFormation', formation }))
        }
      />
      <Button
        testID="save-formation"
        icon={SaveIcon}
        label={t('live.saveFormation')}
        onPress={() => openOverlay(<SaveFormationSheet matchId={matchId} />)}
      />
    </Sheet>
  );
}

export function CourtButtons({ matchId, rect }: MatchProps & { rect: Rect }) {
  const { t } = useLocale();
  const getTriggerProps = useOverlayTrigger();
  const { requestEnd } = useEndHalf(matchId);
  const formationLabel = useMatchValue(matchId, (match) =>
    joinParts(getFormatLabel(match.format), match.formationName),
  );
  const endLabel = useMatchValue(matchId, (match) => getEndLabel(t, match));
  const canEndHalf = useMatchValue(matchId, isHalfInProgress);
  const isOvertime = useMatchValue(
    matchId,
    (match, nowMs) => getClockPhase(match, nowMs) === 'overtime',
  );
  return (
    <View style={[styles.buttons, rect]}>
      <Tappable
        testID="change-formation"
        label={joinParts(formationLabel, t('live.changeFormation'))}
        {...getTriggerProps(<FormationSheet matchId={matchId} />)}
        style={[layout.box, layout.row, layout.shrink, styles.button]}
      >
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={layout.shrink}
        >
          {formationLabel}
        </AppText>
        <ChevronDownIcon size={sizes.smallIcon} color={colors.textPrimary} />
      </Tappable>
      <Button
        testID="end-half"
        isCompact
        variant={isOvertime ? 'solid' : 'secondary'}
        icon={FlagIcon}
        label={endLabel}
        disabled={!canEndHalf}
        onPress={() => requestEnd('endHalf')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  button: { height: sizes.touchTarget, paddingHorizontal: spacing.panel },
});
