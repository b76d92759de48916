import { z } from 'zod';

/** The version of every stored record and of the backup file. */
export const SCHEMA_VERSION = 1;

export type ParseResult<T> =
  { ok: true; value: T } | { ok: false; reason: 'damaged' | 'newerVersion' };

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

/** Parses JSON text that carries a schemaVersion, and validates it against schema. */
export function parseVersionedJson<T>(text: string, schema: z.ZodType<T>): ParseResult<T> {
  try {
    const json: unknown = JSON.parse(text);
    const { schemaVersion } = versionSchema.parse(json);
    if (schemaVersion > SCHEMA_VERSION) return { ok: false, reason: 'newerVersion' };
    return { ok: true, value: schema.parse(json) };
  } catch {
    return { ok: false, reason: 'damaged' };
  }
}
