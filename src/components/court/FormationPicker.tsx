import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import {
  COURT_SIZE_M,
  getGoalArcPath,
  GOAL_AREA_RADIUS_M,
} from '@/domain/formations/courtGeometry';
import type { Format, Formation, Slot } from '@/domain/formations/formation';
import { getFormations } from '@/domain/formations/presets';
import { type ColorName, colors, fontScaleLimits, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { Grid } from '../ui/Grid';
import { layout } from '../ui/layout';

const DOT_RADIUS_M = 1.2;
/** The thumbnail starts this far from the centre line, unless a slot is nearer. */
const DEFAULT_TOP_M = 6.5;

/** The dots share one path, which mounts one view in place of six. */
function getDotPath({ x, y, isGoalkeeper }: Slot): string {
  if (isGoalkeeper) return '';
  const arc = `a ${DOT_RADIUS_M} ${DOT_RADIUS_M} 0 0 0`;
  const start = `M ${x * COURT_SIZE_M - DOT_RADIUS_M} ${y * COURT_SIZE_M}`;
  return `${start} ${arc} ${2 * DOT_RADIUS_M} 0 ${arc} ${-2 * DOT_RADIUS_M} 0 `;
}

export function FormationThumbnail({ slots, color }: { slots: Slot[]; color: ColorName }) {
  const topM = Math.min(
    DEFAULT_TOP_M,
    ...slots.map((slot) => slot.y * COURT_SIZE_M - DOT_RADIUS_M),
  );
  const viewBox = [-DOT_RADIUS_M, topM, COURT_SIZE_M + 2 * DOT_RADIUS_M, COURT_SIZE_M - topM];
  return (
    <Svg aria-hidden width={56} height={34} viewBox={viewBox.join(' ')}>
      <Path
        d={getGoalArcPath(GOAL_AREA_RADIUS_M)}
        fill="none"
        stroke={colors.courtLine}
        strokeWidth={0.35}
      />
      <Path d={slots.map(getDotPath).join('')} fill={colors[color]} />
    </Svg>
  );
}

interface FormationPickerProps {
  format: Format;
  selectedId: string;
  onSelect(formation: Formation): void;
}

/** Offers the presets and custom formations of format. */
export function FormationPicker({ format, selectedId, onSelect }: FormationPickerProps) {
  const { t } = useLocale();
  const customFormations = useData((state) => state.formations);
  return (
    <View role="radiogroup" aria-label={t('setup.formation')}>
      <Grid columnCount={4}>
        {getFormations(format, customFormations).map((formation) => {
          const isSelected = formation.id === selectedId;
          const color = isSelected ? 'accent' : 'textPrimary';
          return (
            <Choice
              key={formation.id}
              testID={`formation-${formation.name}`}
              role="radio"
              label={formation.name}
              isChecked={isSelected}
              onPress={() => onSelect(formation)}
              style={[layout.centered, styles.option]}
            >
              <FormationThumbnail slots={formation.slots} color={color} />
              <AppText
                variant="smallLabel"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={fontScaleLimits.fixed}
              >
                {formation.name}
              </AppText>
            </Choice>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { gap: 2, paddingVertical: 6, paddingHorizontal: spacing.tiny },
});
