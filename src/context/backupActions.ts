import {
  type Backup,
  type BackupResult,
  getBackupFileName,
  isBackupTooLarge,
  parseBackup,
  serializeBackup,
} from '@/domain/backup/backup';
import type { Services } from '@/services/services';
import { restoreDataset, swapDatasets } from '@/services/storage/restore';

import type { DataStore } from './dataStore';

export function createBackupActions(data: DataStore, services: Services) {
  async function switchDataset(activate: () => Promise<void>): Promise<void> {
    // The replaced dataset must be complete, since undoing the restore returns to it.
    if (data.hasPendingWrites()) throw new Error('the active dataset has pending writes');
    try {
      await activate();
    } finally {
      await data.loadData();
    }
  }

  return {
    async exportBackup(): Promise<void> {
      const hasFailedRead = data
        .getState()
        .unreadableRecords.some(({ rawText }) => rawText === null);
      if (hasFailedRead) await data.loadData();
      await data.waitForHistory();
      const { players, formations, settings, matches, unreadableRecords } = data.getState();
      const nowMs = Date.now();
      const createdAt = new Date(nowMs).toISOString();
      const text = serializeBackup({
        createdAt,
        players,
        formations,
        settings: { ...settings, lastBackupAt: createdAt },
        matches: [...matches.values()],
        unreadableRecords,
      });
      await services.shareFile({
        name: getBackupFileName(nowMs),
        mimeType: 'application/json',
        text,
      });
      data.updateSettings({ lastBackupAt: createdAt });
    },

    /** Resolves to null when the user cancels. */
    async pickBackup(): Promise<BackupResult | null> {
      const file = await services.pickFile();
      if (!file) return null;
      if (isBackupTooLarge(file.sizeBytes)) return { ok: false, reason: 'tooLarge' };
      // The confirmation states how many matches the restore replaces.
      await data.waitForHistory();
      return parseBackup(await file.readText());
    },

    restoreBackup: (backup: Backup) =>
      switchDataset(() => restoreDataset(services.storage, backup)),
    toggleRestore: () => switchDataset(() => swapDatasets(services.storage)),
  };
}
