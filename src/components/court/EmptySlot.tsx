import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getCardFontSizes } from '@/domain/board/cardText';
import type { Rect } from '@/domain/board/geometry';
import type { SlotId } from '@/domain/formations/formation';
import { joinParts } from '@/locales/formatters';
import { colors, sizes } from '@/theme';

import { getSlotLabel } from '@/locales/matchLabels';
import { PlusIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { CardText } from './CardFace';

interface EmptySlotProps {
  slotId: SlotId;
  rect: Rect;
  testID: string;
  children?: ReactNode;
  onPress(): void;
}

export function EmptySlot({ slotId, rect, children, ...props }: EmptySlotProps) {
  const { t } = useLocale();
  const color = slotId === 'goalkeeper' ? 'goalkeeperText' : 'textSecondary';
  return (
    <Tappable
      label={joinParts(getSlotLabel(t, slotId), t('match.emptySlot'))}
      style={[layout.centered, styles.slot, rect, { borderColor: colors[color] }]}
      {...props}
    >
      {slotId === 'goalkeeper' ? (
        <CardText
          variant="label"
          color={color}
          fontSize={getCardFontSizes(rect.width, rect.height).name}
        >
          {t('match.goalkeeperShort')}
        </CardText>
      ) : (
        <PlusIcon size={sizes.icon} color={colors[color]} />
      )}
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', borderWidth: sizes.border, borderStyle: 'dashed' },
});
