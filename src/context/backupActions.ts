import {
  type Backup,
  type BackupResult,
  getBackupFileName,
  parseBackup,
  serializeBackup,
} from '@/domain/backup/backup';
import { isBackupTooLarge } from '@/domain/backup/limits';
import type { Services } from '@/services/services';
import { restoreDataset, swapDatasets } from '@/services/storage/restore';
import { applyTimeout } from '@/services/storage/timeout';

import type { DataStore } from './dataStore';

export function createBackupActions(data: DataStore, services: Services) {
  let isSwitching = false;

  async function switchDataset(activate: () => Promise<void>): Promise<void> {
    // Concurrent switches would write into one dataset, or remove each other's records.
    if (isSwitching) throw new Error('another dataset switch is in progress');
    // The replaced dataset must be complete, since undoing the restore returns to it.
    if (data.hasPendingWrites()) throw new Error('the active dataset has pending writes');
    isSwitching = true;
    try {
      // A failed activation is rolled back, so the open dataset stays.
      await activate();
      await data.openActiveDataset();
    } finally {
      isSwitching = false;
    }
  }

  return {
    async exportBackup(): Promise<void> {
      await data.loadAllData();
      const { teams, players, formations, settings, matches, unreadableRecords } = data.getState();
      const nowMs = Date.now();
      const createdAt = new Date(nowMs).toISOString();
      const text = serializeBackup({
        kind: 'backup',
        createdAt,
        teams,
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
      return parseBackup(await applyTimeout(file.readText()));
    },

    archiveDamagedRecords: data.archiveDamagedRecords,
    restoreBackup: (backup: Backup) =>
      switchDataset(() => restoreDataset(services.storage, backup)),
    toggleRestore: () => switchDataset(() => swapDatasets(services.storage)),
  };
}
