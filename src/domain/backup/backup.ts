import { z } from 'zod/v3';

import { formationSchema, MAX_FORMATION_NAME_LENGTH } from '../formations/formation';
import { hasUniqueIds } from '../ids';
import { type Match, matchSchema } from '../match/match';
import { isoTimestampSchema, settingsSchema } from '../settings';
import { playerSchema } from '../squad/player';
import { teamSchema } from '../teams/team';
import { formatLocalDate } from '../time';
import { hasTooManyItems, hasTooManyValues, isBackupTooLarge } from './limits';
import { migrateData, type MigrationData } from './migrations';
import { recoverTeams } from './recoverTeams';
import { type ParseResult, parseVersionedJson, SCHEMA_VERSION } from './schemaVersion';

const FILE_TYPE = 'sevenline-backup';
const MAX_SEQUENCE = 1e8;
/** A running clock shows this only if the device's date jumps by 126 years. */
const MAX_CLOCK_SEC = 4e9;

const unreadableRecordSchema = z.object({
  key: z.string().max(200),
  reason: z.enum(['readFailed', 'damaged', 'newerVersion']),
  // rawText is null when reason is "readFailed".
  rawText: z.string().nullable(),
});

/** Throws at the first invalid item, where z.array would collect the issues of them all. */
function createListSchema<Item extends { id: string }>(
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>,
) {
  return z
    .array(z.unknown())
    .transform((items) => items.map((item) => itemSchema.parse(item)))
    .refine(hasUniqueIds, 'an id is duplicated');
}

/**
 * True if later commands cannot take match past the limits of matchSchema, nor generate an event
 * id ("e" and nextSequence) that is in use.
 */
function hasSafeCounters(match: Match): boolean {
  const { nextSequence } = match;
  return (
    nextSequence <= MAX_SEQUENCE &&
    Math.max(match.clockSec, ...match.halfDurationsSec) <= MAX_CLOCK_SEC &&
    !match.events
      .concat(match.breakEvents ?? [])
      .some(
        ({ id, clockSec }) =>
          clockSec > MAX_CLOCK_SEC || (id[0] === 'e' && Number(id.slice(1)) >= nextSequence),
      )
  );
}

const backupSchema = z.object({
  // A "match" file holds one match with its team and players.
  kind: z.enum(['backup', 'match']),
  createdAt: isoTimestampSchema,
  teams: createListSchema(teamSchema).refine((teams) => teams.length > 0),
  players: createListSchema(playerSchema.extend({ createdAt: isoTimestampSchema })),
  formations: createListSchema(
    formationSchema.refine(({ name }) => name.length <= MAX_FORMATION_NAME_LENGTH),
  ),
  settings: settingsSchema,
  matches: createListSchema(
    matchSchema.refine(hasSafeCounters, 'a time, event id or nextSequence is too high'),
  ),
  unreadableRecords: z.array(unreadableRecordSchema),
});

export type UnreadableRecord = z.infer<typeof unreadableRecordSchema>;
export type Backup = z.infer<typeof backupSchema>;
export type BackupResult =
  ParseResult<Backup> | { ok: false; reason: 'tooLarge' | 'unknownFormat' };

/** Throws rather than return a file that a restore would refuse: a RangeError if it is too large. */
export function serializeBackup(backup: Backup): string {
  const text = JSON.stringify({ fileType: FILE_TYPE, schemaVersion: SCHEMA_VERSION, ...backup });
  const sizeBytes = new TextEncoder().encode(text).length;
  if (isBackupTooLarge(sizeBytes) || hasTooManyValues(text) || hasTooManyItems(backup)) {
    throw new RangeError(`backup of ${sizeBytes} bytes exceeds a size or item limit`);
  }
  // Every match was validated when it was read or changed.
  backupSchema.parse({ ...backup, matches: [] });
  if (!backup.matches.every(hasSafeCounters)) throw new Error('a match fails hasSafeCounters');
  return text;
}

/** Hashes a file's createdAt and players, so that each read of it gives the same id. */
function deriveTeamId({ createdAt, players }: MigrationData): string {
  let hash = 0;
  for (const character of JSON.stringify([createdAt, players]).slice(0, 10_000)) {
    hash = (hash * 31 + character.charCodeAt(0)) % 2 ** 47;
  }
  return `file-${hash.toString(36)}`;
}

export function parseBackup(text: string): BackupResult {
  // The marker is searched for in the text, so a truncated backup is "damaged", not "unknownFormat".
  if (!text.includes(`"${FILE_TYPE}"`)) return { ok: false, reason: 'unknownFormat' };
  if (hasTooManyValues(text)) return { ok: false, reason: 'tooManyItems' };
  return parseVersionedJson(text.trim(), (json, version) => {
    const backup = backupSchema.parse(migrateData(json, version, deriveTeamId(json)));
    return { ...backup, teams: recoverTeams(backup.teams, [...backup.players, ...backup.matches]) };
  });
}

export function getBackupFileName(nowMs: number): string {
  return `${FILE_TYPE}-${formatLocalDate(nowMs)}.json`;
}
