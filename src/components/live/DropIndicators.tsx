import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { useLocale } from '@/context/LocaleProvider';
import { BENCH_HEADER_HEIGHT } from '@/domain/board/benchLayout';
import { type Drag, type DropTarget, findDropTarget, findSourceSlotId } from '@/domain/board/drop';
import type { Rect } from '@/domain/board/geometry';
import { colors, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { ArrowDownToLineIcon } from '../ui/icons';
import { layout } from '../ui/layout';

const HIGHLIGHT_OUTSET = 6;

interface DropIndicatorsProps {
  drag: SharedValue<Drag | null>;
  targets: SharedValue<DropTarget[]>;
  zoneRect: Rect;
  benchRect: Rect;
}

/** Shows the bench's drop zone and outlines the current target, without rendering during a drag. */
export function DropIndicators({ drag, targets, zoneRect, benchRect }: DropIndicatorsProps) {
  const { t } = useLocale();
  const isFromCourt = useDerivedValue(() => {
    const currentDrag = drag.get();
    return (
      currentDrag !== null && findSourceSlotId(targets.get(), currentDrag.playerId) !== undefined
    );
  });
  const targetIndex = useDerivedValue(() => {
    const currentDrag = drag.get();
    const target = currentDrag && findDropTarget(targets.get(), currentDrag);
    return target && target.kind !== 'court' ? targets.get().indexOf(target) : -1;
  });
  const zoneStyle = useAnimatedStyle(() => ({ display: isFromCourt.get() ? 'flex' : 'none' }));
  const highlightStyle = useAnimatedStyle(() => {
    const rect = targets.get()[targetIndex.get()]?.rect;
    if (!rect) return { display: 'none' };
    return {
      display: 'flex',
      left: rect.left - HIGHLIGHT_OUTSET,
      top: rect.top - HIGHLIGHT_OUTSET,
      width: rect.width + 2 * HIGHLIGHT_OUTSET,
      height: rect.height + 2 * HIGHLIGHT_OUTSET,
    };
  });
  const labelHeight = benchRect.top - zoneRect.top + BENCH_HEADER_HEIGHT - 4;
  return (
    <>
      <Animated.View testID="bench-drop-zone" style={[styles.zone, zoneRect, zoneStyle]}>
        <View style={[layout.row, layout.centered, { height: labelHeight }]}>
          <ArrowDownToLineIcon size={sizes.smallIcon} color={colors.accent} />
          <AppText variant="smallLabel" color="accent" allowFontScaling={false}>
            {t('live.dropZone')}
          </AppText>
        </View>
      </Animated.View>
      <Animated.View testID="drop-highlight" style={[styles.highlight, highlightStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  zone: {
    position: 'absolute',
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
    pointerEvents: 'none',
  },
  highlight: {
    position: 'absolute',
    zIndex: 2,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
});
