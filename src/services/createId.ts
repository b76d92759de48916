import { nanoid } from 'nanoid/non-secure';

/** Returns a unique id. Ids sort by creation time, so that the newest matches can load first. */
export function createId(nowMs = Date.now()): string {
  return `${nowMs.toString(36).padStart(9, '0')}-${nanoid(6)}`;
}
