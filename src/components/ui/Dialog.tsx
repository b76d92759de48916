import { StyleSheet, View } from 'react-native';

import { Confirmation, type ConfirmationProps } from './Confirmation';
import { LoadingState } from './EmptyState';
import { layout } from './layout';
import { Backdrop, useCloseAndRun } from './OverlayHost';
import { Sheet } from './Sheet';

interface DialogProps extends Omit<ConfirmationProps, 'onCancel'> {
  title: string;
  caption?: string;
  /** Runs for the cancel button only; closing the dialog in any other way chooses nothing. */
  onCancel?(): void;
}

export function Dialog({ title, caption, onConfirm, onCancel, ...props }: DialogProps) {
  const closeAndRun = useCloseAndRun();
  return (
    <Sheet isDialog title={title} caption={caption}>
      <Confirmation
        {...props}
        onConfirm={() => closeAndRun(onConfirm)}
        onCancel={() => closeAndRun(onCancel)}
      />
    </Sheet>
  );
}

/** Blocks all input until the caller closes it. */
export function ProgressDialog({ message }: { message: string }) {
  return (
    <Backdrop>
      <View style={[layout.box, styles.progress]}>
        <LoadingState message={message} />
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ progress: { margin: 'auto', minWidth: 200 } });
