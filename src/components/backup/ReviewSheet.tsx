import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/context/LocaleProvider';
import type { Backup } from '@/domain/backup/backup';
import { formatLocalDate } from '@/domain/time';
import { colors, sizes, spacing } from '@/theme';

import { Confirmation, type ConfirmationProps } from '../ui/Confirmation';
import { layout } from '../ui/layout';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';

/** The height left for the sheet's header, message and buttons. */
const RESERVED_HEIGHT = 240;
const MIN_DETAILS_HEIGHT = 160;

interface ReviewSheetProps extends Omit<ConfirmationProps, 'onCancel'> {
  title: string;
  file: Backup;
  children: ReactNode;
}

/** A question about file, whose details scroll above the buttons. */
export function ReviewSheet({ title, file, children, onConfirm, ...props }: ReviewSheetProps) {
  const { t, formatDate } = useLocale();
  const closeAndRun = useCloseAndRun();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const date = formatDate(formatLocalDate(Date.parse(file.createdAt)));
  return (
    <Sheet title={title} caption={t('backup.fileDate', { date })}>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        style={[
          styles.details,
          { maxHeight: Math.max(MIN_DETAILS_HEIGHT, height - top - bottom - RESERVED_HEIGHT) },
        ]}
        contentContainerStyle={[layout.sections, layout.pagePadding]}
      >
        {children}
      </ScrollView>
      <Confirmation {...props} onConfirm={() => closeAndRun(onConfirm)} onCancel={closeAndRun} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: {
    margin: -spacing.page,
    marginBottom: 0,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
