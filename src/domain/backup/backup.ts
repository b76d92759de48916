import { z } from 'zod';

import { formationSchema } from '../formations/formation';
import { matchSchema } from '../match/match';
import { settingsSchema } from '../settings';
import { playerSchema } from '../squad/player';
import { teamSchema } from '../teams/team';
import { formatLocalDate } from '../time';
import { parseVersionedJson, SCHEMA_VERSION } from './schemaVersion';

export const MAX_BACKUP_MB = 50;
const FILE_TYPE = 'sevenline-backup';

const unreadableRecordSchema = z.object({
  key: z.string(),
  reason: z.enum(['readFailed', 'damaged', 'newerVersion']),
  // rawText is null when reason is "readFailed".
  rawText: z.string().nullable(),
});

function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}

const backupSchema = z.object({
  createdAt: z.iso.datetime(),
  teams: z.array(teamSchema).min(1).refine(hasUniqueIds),
  players: z.array(playerSchema).refine(hasUniqueIds),
  formations: z.array(formationSchema).refine(hasUniqueIds),
  settings: settingsSchema,
  matches: z.array(matchSchema).refine(hasUniqueIds),
  unreadableRecords: z.array(unreadableRecordSchema),
});

export type UnreadableRecord = z.infer<typeof unreadableRecordSchema>;
export type Backup = z.infer<typeof backupSchema>;
export type BackupError = 'tooLarge' | 'unknownFormat' | 'damaged' | 'newerVersion';
export type BackupResult = { ok: true; value: Backup } | { ok: false; reason: BackupError };

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ fileType: FILE_TYPE, schemaVersion: SCHEMA_VERSION, ...backup });
}

export function isBackupTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_BACKUP_MB * 1024 * 1024;
}

export function parseBackup(text: string): BackupResult {
  // The marker is searched for in the text, so a truncated backup is "damaged", not "unknownFormat".
  if (!text.includes(`"${FILE_TYPE}"`)) return { ok: false, reason: 'unknownFormat' };
  return parseVersionedJson(text.trim(), backupSchema);
}

export function getBackupFileName(nowMs: number): string {
  return `${FILE_TYPE}-${formatLocalDate(nowMs)}.json`;
}
