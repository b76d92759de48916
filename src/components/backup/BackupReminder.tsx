import { StyleSheet, View } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getReminderMatchCount } from '@/domain/merge/backupReminder';
import { colors, sizes } from '@/theme';

import { IconButton } from '../ui/Button';
import { UploadIcon, XIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { useExportBackup } from './useExportBackup';

export function BackupReminder() {
  const { t } = useLocale();
  const { updateSettings, syncTime } = useActions();
  const { exportBackup, isExporting } = useExportBackup();
  const matches = useData((state) => state.matches);
  const settings = useData((state) => state.settings);
  const count = getReminderMatchCount(matches.values(), settings);
  if (count === 0) return null;
  return (
    <View testID="backup-reminder" style={styles.reminder}>
      <ListRow
        testID="reminder-export-backup"
        icon={UploadIcon}
        title={t('backup.export')}
        caption={isExporting ? t('backup.exporting') : t('backup.reminder', { count })}
        onPress={exportBackup}
        actions={
          <View style={layout.centered}>
            <IconButton
              testID="dismiss-backup-reminder"
              icon={XIcon}
              label={t('backup.dismissReminder')}
              onPress={() =>
                updateSettings({ backupReminderDismissedAt: new Date(syncTime()).toISOString() })
              }
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { borderTopWidth: sizes.border, borderColor: colors.border },
});
