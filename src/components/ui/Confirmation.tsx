import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';

import { AppText } from './AppText';
import { Button } from './Button';
import { layout } from './layout';

export interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A question with its two buttons. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmationProps) {
  const { t } = useLocale();
  return (
    <>
      <AppText>{message}</AppText>
      <View style={layout.buttonRow}>
        <Button
          testID="dialog-cancel"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          style={layout.wrappingButton}
        />
        <Button
          testID="dialog-confirm"
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          style={layout.wrappingButton}
        />
      </View>
    </>
  );
}
