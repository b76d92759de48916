import {
  type Backup,
  type BackupResult,
  getBackupFileName,
  parseBackup,
  serializeBackup,
} from '@/domain/backup/backup';
import { isBackupTooLarge } from '@/domain/backup/limits';
import type { Match } from '@/domain/match/match';
import { createMatchFile, getMatchFileName } from '@/domain/merge/matchFile';
import { getReplacementData, mergeBackup } from '@/domain/merge/mergeBackup';
import type { DeviceData, MergeOptions } from '@/domain/merge/mergeTypes';
import { hasFailedRead } from '@/domain/merge/mergeUnreadable';
import type { Services } from '@/services/services';
import { readKeptMatches, restoreDataset, swapDatasets } from '@/services/storage/restore';
import { applyTimeout } from '@/services/storage/timeout';

import type { DataStore } from './dataStore';
import { selectMatch, selectSquad, selectTeam } from './selectors';

/** What a file is compared with before a restore. */
export interface RestoreSnapshot {
  device: DeviceData;
  /** The matches of the kept dataset, which the restore removes. */
  keptMatches: Match[];
  nowMs: number;
}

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

  function getDeviceData(): DeviceData {
    const { teams, players, formations, settings, matches, unreadableRecords } = data.getState();
    return {
      teams,
      players,
      formations,
      settings,
      matches: [...matches.values()],
      unreadableRecords,
    };
  }

  const shareBackup = (name: string, backup: Backup) =>
    services.shareFile({ name, mimeType: 'application/json', text: serializeBackup(backup) });
  const recordBackup = (lastBackupAt: string) => data.updateSettings({ lastBackupAt });

  return {
    recordBackup,

    /** Records the backup if the platform confirms it. On "unknown" the caller asks the coach. */
    async exportBackup() {
      await data.loadAllData();
      const device = getDeviceData();
      const nowMs = Date.now();
      const createdAt = new Date(nowMs).toISOString();
      const shareResult = await shareBackup(getBackupFileName(nowMs), {
        kind: 'backup',
        createdAt,
        ...device,
        settings: { ...device.settings, lastBackupAt: createdAt },
      });
      if (shareResult === 'shared') recordBackup(createdAt);
      return { shareResult, createdAt, isIncomplete: hasFailedRead(device) };
    },

    async sendMatch(matchId: string): Promise<void> {
      const state = data.getState();
      const match = selectMatch(state, matchId);
      const [team, squad] = [selectTeam(state, match.teamId), selectSquad(state, match.teamId)];
      await shareBackup(getMatchFileName(match), createMatchFile(match, team, squad, Date.now()));
    },

    /** Resolves to null when the user cancels. onRead runs before the picked file is read. */
    async pickBackup(onRead?: () => void): Promise<BackupResult | null> {
      const file = await services.pickFile();
      if (!file) return null;
      if (isBackupTooLarge(file.sizeBytes)) return { ok: false, reason: 'tooLarge' };
      onRead?.();
      return parseBackup(await applyTimeout(file.readText()));
    },

    /** Rejects if storage does not respond. */
    async loadRestoreSnapshot(): Promise<RestoreSnapshot> {
      const [keptMatches] = await Promise.all([
        readKeptMatches(services.storage),
        data.loadAllData(),
      ]);
      return { device: getDeviceData(), keptMatches, nowMs: Date.now() };
    },

    /**
     * Merges file into the data as it is now. Resolves to false if that changes nothing, in which
     * case the previous restore can still be undone. Rejects with a RangeError over a limit.
     */
    async mergeBackup(file: Backup, options: Omit<MergeOptions, 'nowMs'>): Promise<boolean> {
      await data.loadAllData();
      const device = getDeviceData();
      if (hasFailedRead(device)) throw new Error('unreadableRecords has a failed read');
      const result = mergeBackup(device, file, { ...options, nowMs: Date.now() });
      if (!result.hasChanges) return false;
      const merged = { ...file, ...result.data };
      // Throws if the merged data could not be backed up and restored.
      serializeBackup(merged);
      let latestMatches = data.getState().matches;
      await switchDataset(async () => {
        await restoreDataset(services.storage, merged);
        latestMatches = data.getState().matches;
      });
      if (data.getState().status !== 'ready') return true;
      // The ticker can change a match while the new dataset is written.
      const deviceCopies = new Set(device.matches);
      for (const match of merged.matches) {
        const latestMatch = latestMatches.get(match.id) ?? match;
        if (latestMatch !== match && deviceCopies.has(match)) data.setMatch(match.id, latestMatch);
      }
      return true;
    },

    /** Replaces all data by that of file. */
    restoreBackup: (file: Backup) =>
      switchDataset(() => restoreDataset(services.storage, getReplacementData(file, Date.now()))),
    toggleRestore: () => switchDataset(() => swapDatasets(services.storage)),
    archiveDamagedRecords: data.archiveDamagedRecords,
  };
}
