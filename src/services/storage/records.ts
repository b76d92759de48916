import { z } from 'zod/v3';

import { migrateData } from '@/domain/backup/migrations';
import {
  type ParseResult,
  parseVersionedJson,
  SCHEMA_VERSION,
} from '@/domain/backup/schemaVersion';
import { formationSchema } from '@/domain/formations/formation';
import { type Match, matchSchema } from '@/domain/match/match';
import { settingsSchema } from '@/domain/settings';
import { playerSchema } from '@/domain/squad/player';
import { teamSchema } from '@/domain/teams/team';

export const COLLECTION_NAMES = ['teams', 'players', 'formations', 'settings'] as const;
const RECORD_KINDS = [...COLLECTION_NAMES, 'match'] as const;
/** The record that lists the unfinished matches. It is a cache, rebuilt at every launch. */
export const INDEX_RECORD_NAME = 'unfinished';
/** Followed by the id of the team that version 1's records belong to. The value is never read. */
export const FIRST_TEAM_PREFIX = 'firstTeam:';

const RECORD_SCHEMAS = {
  teams: z.array(teamSchema),
  players: z.array(playerSchema),
  formations: z.array(formationSchema),
  settings: settingsSchema,
  match: matchSchema,
};

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type RecordKind = (typeof RECORD_KINDS)[number];
export type RecordValues = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]> };
export type Collections = Pick<RecordValues, CollectionName>;

export const getMatchRecordName = (matchId: string) => `match:${matchId}`;
/** The suffix is version 1's first revision, so that its record is migrated under the same key. */
export const getMainRecordName = (name: CollectionName) => `${name}:1`;

/** Returns what recordName holds, or undefined if that is neither a collection nor a match. */
export function getRecordKind(recordName: string): RecordKind | undefined {
  return RECORD_KINDS.find((kind) => recordName.startsWith(`${kind}:`));
}

export function serializeRecord(fields: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields });
}

export function parseRecordText<Kind extends RecordKind>(
  kind: Kind,
  text: string,
  firstTeamId: string,
): ParseResult<RecordValues[Kind]> {
  return parseVersionedJson(text, (json: { firstTeamId?: string }, version) => {
    // A launch whose FIRST_TEAM_PREFIX key was never stored had another id for the same team.
    const record: object =
      json.firstTeamId && json.firstTeamId !== firstTeamId
        ? JSON.parse(text.replaceAll(`"${json.firstTeamId}"`, `"${firstTeamId}"`))
        : json;
    const data = migrateData(
      kind === 'match' ? { matches: [record as Match] } : record,
      version,
      firstTeamId,
    );
    return RECORD_SCHEMAS[kind].parse(
      { ...data, match: data.matches?.[0] }[kind],
    ) as RecordValues[Kind];
  });
}

const indexSchema = z.object({ matchIds: z.array(z.string()) });

export function parseIndexText(text: string | null): string[] {
  const result = text === null ? null : parseVersionedJson(text, (json) => indexSchema.parse(json));
  return result?.ok ? result.value.matchIds : [];
}
