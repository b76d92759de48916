import { z } from 'zod/v3';

/** An id is part of a storage key and indexes plain objects, so it is short printable ASCII. */
export const idSchema = z
  .string()
  .refine((id) => /^[!-~]{1,64}$/.test(id) && !(id in Object.prototype));

export function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}
