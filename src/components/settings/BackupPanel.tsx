import { useState } from 'react';
import { View } from 'react-native';

import { useActions, useData, useI18n } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Backup } from '@/domain/backup/backup';
import { MAX_BACKUP_MB } from '@/domain/backup/limits';
import { getActivePlayers } from '@/domain/squad/player';
import { formatLocalDate } from '@/domain/time';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { RestoreError } from '@/services/storage/activation';
import { TimeoutError } from '@/services/storage/timeout';

import { Dialog, ProgressDialog } from '../ui/Dialog';
import { DownloadIcon, HistoryIcon, UploadIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { PanelHeader } from '../ui/Panel';

function getExportFailureKey(error: unknown) {
  if (error instanceof TimeoutError) return 'backup.readTimedOut';
  return error instanceof RangeError ? 'backup.exportTooLarge' : 'backup.exportFailed';
}

function getRestoreFailureKey(error: unknown) {
  if (!(error instanceof RestoreError)) return 'backup.restoreFailed';
  if (error.mayHaveChanged) return 'backup.restoreUncertain';
  return error.hasTimedOut ? 'backup.restoreTimedOut' : 'backup.restoreFailed';
}

export function BackupPanel() {
  const { t, formatDate } = useLocale();
  const app = useActions();
  const i18n = useI18n();
  const lastBackupAt = useData((state) => state.settings.lastBackupAt);
  const restoreAction = useData((state) => state.restoreAction);
  const runExclusively = useExclusiveAction();
  const [isExporting, setIsExporting] = useState(false);
  const formatInstant = (isoDateTime: string) =>
    formatDate(formatLocalDate(Date.parse(isoDateTime)));

  function describeContents(
    { players, formations }: Pick<Backup, 'players' | 'formations'>,
    matchCount: number,
  ): string {
    return [
      t('common.matchCount', { count: matchCount }),
      t('common.playerCount', { count: getActivePlayers(players).length }),
      t('common.formationCount', { count: formations.length }),
    ].join(', ');
  }

  function offerRetry(error: unknown, title: string, message: string, retry: () => void): void {
    console.error(error);
    app.openOverlay(
      <Dialog
        title={title}
        message={message}
        confirmLabel={t('common.tryAgain')}
        onConfirm={retry}
      />,
    );
  }

  function switchData(
    switchDataset: () => Promise<void>,
    messageKey: 'backup.restored' | 'backup.restoreUndone',
  ): void {
    app.openOverlay(<ProgressDialog message={t('backup.restoring')} />);
    switchDataset().then(
      () => {
        app.closeOverlay();
        // The data that is now active may have another language than t.
        app.showToast({ message: i18n.t(messageKey) });
      },
      (error: unknown) =>
        offerRetry(error, t('backup.restoreFailedTitle'), t(getRestoreFailureKey(error)), () =>
          switchData(switchDataset, messageKey),
        ),
    );
  }

  function exportBackup(): void {
    void runExclusively(async () => {
      setIsExporting(true);
      await app.exportBackup().then(
        () => {
          if (app.getData().unreadableRecords.some(({ rawText }) => rawText === null)) {
            app.showToast({ message: t('backup.incomplete'), isError: true });
          }
        },
        (error: unknown) =>
          offerRetry(
            error,
            t('backup.exportFailedTitle'),
            t(getExportFailureKey(error)),
            exportBackup,
          ),
      );
      setIsExporting(false);
    }, t('backup.exportFailed'));
  }

  async function offerRestore(): Promise<void> {
    const result = await app.pickBackup().catch((error: unknown) => {
      if (!(error instanceof TimeoutError)) throw error;
      offerRetry(error, t('backup.restoreFailedTitle'), t('backup.restoreTimedOut'), () =>
        runExclusively(offerRestore, t('backup.readFailed')),
      );
    });
    if (!result) return;
    if (!result.ok)
      return app.showToast({
        message: t(`backup.${result.reason}`, { limit: MAX_BACKUP_MB }),
        isError: true,
      });
    const backup = result.value;
    const state = app.getData();
    const paragraphs = [
      t('backup.fileContents', {
        contents: describeContents(backup, backup.matches.length),
      }),
      t('backup.deviceContents', { contents: describeContents(state, state.matches.size) }),
      t('backup.undoHint'),
      ...(restoreAction ? [t('backup.discardsKeptData')] : []),
    ];
    app.openOverlay(
      <Dialog
        title={t('backup.restoreTitle')}
        caption={formatInstant(backup.createdAt)}
        message={paragraphs.join('\n\n')}
        confirmLabel={t('backup.confirmRestore')}
        onConfirm={() => switchData(() => app.restoreBackup(backup), 'backup.restored')}
      />,
    );
  }

  const offerToggle = (action: 'undo' | 'redo') =>
    app.openOverlay(
      <Dialog
        title={t(`backup.${action}Restore`)}
        caption={t(`backup.${action}RestoreHint`)}
        message={t('backup.swapHint')}
        confirmLabel={t('backup.confirmRestore')}
        onConfirm={() =>
          switchData(
            app.toggleRestore,
            action === 'undo' ? 'backup.restoreUndone' : 'backup.restored',
          )
        }
      />,
    );

  return (
    <View>
      <PanelHeader title={t('backup.title')} />
      <ListRow
        testID="export-backup"
        icon={UploadIcon}
        title={t('backup.export')}
        caption={
          isExporting
            ? t('backup.exporting')
            : lastBackupAt
              ? t('backup.lastBackup', { date: formatInstant(lastBackupAt) })
              : t('backup.neverBackedUp')
        }
        onPress={exportBackup}
      />
      <ListRow
        testID="restore-backup"
        icon={DownloadIcon}
        title={t('backup.restore')}
        caption={t('backup.restoreHint')}
        onPress={() => runExclusively(offerRestore, t('backup.readFailed'))}
      />
      {restoreAction && (
        <ListRow
          testID={`${restoreAction}-restore`}
          icon={HistoryIcon}
          title={t(`backup.${restoreAction}Restore`)}
          caption={t(`backup.${restoreAction}RestoreHint`)}
          onPress={() => offerToggle(restoreAction)}
        />
      )}
    </View>
  );
}
