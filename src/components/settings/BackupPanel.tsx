import { View } from 'react-native';

import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { formatLocalDate } from '@/domain/time';

import { useExportBackup } from '../backup/useExportBackup';
import { useRestore } from '../backup/useRestore';
import { DownloadIcon, HistoryIcon, UploadIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { PanelHeader } from '../ui/Panel';

export function BackupPanel() {
  const { t, formatDate } = useLocale();
  const { exportBackup, isExporting } = useExportBackup();
  const { openFile, confirmDatasetSwap } = useRestore();
  const lastBackupAt = useData((state) => state.settings.lastBackupAt);
  const restoreAction = useData((state) => state.restoreAction);
  const backupStatus = lastBackupAt
    ? t('backup.lastBackup', { date: formatDate(formatLocalDate(Date.parse(lastBackupAt))) })
    : t('backup.neverBackedUp');

  return (
    <View>
      <PanelHeader title={t('backup.title')} />
      <ListRow
        testID="export-backup"
        icon={UploadIcon}
        title={t('backup.export')}
        caption={isExporting ? t('backup.exporting') : backupStatus}
        onPress={exportBackup}
      />
      <ListRow
        testID="restore-backup"
        icon={DownloadIcon}
        title={t('backup.restore')}
        caption={t('backup.restoreAddsHint')}
        onPress={openFile}
      />
      {restoreAction && (
        <ListRow
          testID={`${restoreAction}-restore`}
          icon={HistoryIcon}
          title={t(`backup.${restoreAction}Restore`)}
          caption={t(`backup.${restoreAction}RestoreHint`)}
          onPress={() => confirmDatasetSwap(restoreAction)}
        />
      )}
    </View>
  );
}
