import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';

import { AppText } from './AppText';
import { Button } from './Button';
import { LoadingState } from './EmptyState';
import { layout } from './layout';
import { Backdrop, useCloseAndRun } from './OverlayHost';
import { Sheet } from './Sheet';

interface DialogProps {
  title: string;
  caption?: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Runs for the cancel button only; closing the dialog in any other way chooses nothing. */
  onCancel?(): void;
}

export function Dialog({
  title,
  caption,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: DialogProps) {
  const { t } = useLocale();
  const closeAndRun = useCloseAndRun();
  return (
    <Sheet isDialog title={title} caption={caption}>
      <AppText>{message}</AppText>
      <View style={layout.buttonRow}>
        <Button
          testID="dialog-cancel"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => closeAndRun(onCancel)}
          style={layout.wrappingButton}
        />
        <Button
          testID="dialog-confirm"
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => closeAndRun(onConfirm)}
          style={layout.wrappingButton}
        />
      </View>
    </Sheet>
  );
}

/** Blocks all input until the caller closes it. */
export function ProgressDialog({ message }: { message: string }) {
  return (
    <Backdrop isBlocking>
      <View style={[layout.box, styles.progress]}>
        <LoadingState message={message} />
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ progress: { margin: 'auto', minWidth: 200 } });
