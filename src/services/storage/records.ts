import { z } from 'zod';

import { SCHEMA_VERSION } from '@/domain/backup/schemaVersion';
import { formationSchema } from '@/domain/formations/formation';
import { settingsSchema } from '@/domain/settings';
import { playerSchema } from '@/domain/squad/player';
import { teamSchema } from '@/domain/teams/team';

export const COLLECTION_NAMES = ['teams', 'players', 'formations', 'settings'] as const;
/** The record that lists the unfinished matches. It is a cache, rebuilt at every launch. */
export const INDEX_RECORD_NAME = 'unfinished';

export const teamsRecordSchema = z.object({ teams: z.array(teamSchema) });
export const playersRecordSchema = z.object({ players: z.array(playerSchema) });
export const formationsRecordSchema = z.object({ formations: z.array(formationSchema) });
export const settingsRecordSchema = z.object({ settings: settingsSchema });
export const indexRecordSchema = z.object({ matchIds: z.array(z.string()) });

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type Collections = z.infer<typeof teamsRecordSchema> &
  z.infer<typeof playersRecordSchema> &
  z.infer<typeof formationsRecordSchema> &
  z.infer<typeof settingsRecordSchema>;

export function getMatchRecordName(matchId: string): string {
  return `match:${matchId}`;
}

/** Returns what recordName holds, or undefined for the index and for an unknown name. */
export function getRecordKind(recordName: string): CollectionName | 'match' | undefined {
  return ([...COLLECTION_NAMES, 'match'] as const).find((kind) =>
    recordName.startsWith(`${kind}:`),
  );
}

/** Returns 2 for "players:2". */
export function getRevision(recordName: string): number {
  return Number(recordName.split(':')[1]) || 0;
}

/** Returns "players:1", or the revision after the highest in takenNames. */
export function getFreeRecordName(name: CollectionName, takenNames: readonly string[]): string {
  const revisions = takenNames.filter((taken) => getRecordKind(taken) === name).map(getRevision);
  return `${name}:${Math.max(0, ...revisions) + 1}`;
}

export function serializeRecord(fields: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields });
}
