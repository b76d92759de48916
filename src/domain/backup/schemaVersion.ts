import { z } from 'zod/v3';

import { hasTooManyItems } from './limits';

/** The version of every stored record and of the backup file. */
export const SCHEMA_VERSION = 2;

export type ParseResult<T> =
  /** sourceVersion is the text's schemaVersion; value always has the current one. */
  | { ok: true; value: T; sourceVersion: number }
  | { ok: false; reason: 'damaged' | 'newerVersion' | 'tooManyItems' };

const versionSchema = z.object({ schemaVersion: z.number().int().safe().min(1) });

/** Checks the version and limits of JSON text. parseJson then migrates and validates it, or throws. */
export function parseVersionedJson<T>(
  text: string,
  parseJson: (json: object, version: number) => T,
): ParseResult<T> {
  try {
    const json: object = JSON.parse(text);
    const sourceVersion = versionSchema.parse(json).schemaVersion;
    if (sourceVersion > SCHEMA_VERSION) return { ok: false, reason: 'newerVersion' };
    if (hasTooManyItems(json)) return { ok: false, reason: 'tooManyItems' };
    return { ok: true, value: parseJson(json, sourceVersion), sourceVersion };
  } catch (error) {
    console.warn(error);
    return { ok: false, reason: 'damaged' };
  }
}
