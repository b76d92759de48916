import type { UnreadableRecord } from '../backup/backup';
import type { Match } from '../match/match';
import type { DeviceData } from './mergeTypes';

const MATCH_KEY_PREFIX = 'match:';

/** A merge cannot copy a record whose read failed, although that record may be intact. */
export function hasFailedRead({ unreadableRecords }: DeviceData): boolean {
  return unreadableRecords.some(({ rawText }) => rawText === null);
}

/** True if the device's record of matchId is unreadable now, but may open later. */
export function isMatchLocked({ unreadableRecords }: DeviceData, matchId: string): boolean {
  return unreadableRecords.some(
    ({ key, reason }) => key === MATCH_KEY_PREFIX + matchId && reason !== 'damaged',
  );
}

/**
 * Keeps all deviceRecords. A damaged match that the file restores moves to a free key. Of
 * fileRecords, a device in use takes only the matches that it lacks.
 */
export function mergeUnreadableRecords(
  deviceRecords: readonly UnreadableRecord[],
  fileRecords: readonly UnreadableRecord[],
  matches: readonly Match[],
  isDeviceEmpty: boolean,
): UnreadableRecord[] {
  const matchKeys = new Set(matches.map(({ id }) => MATCH_KEY_PREFIX + id));
  const usedKeys = new Set([...matchKeys, ...deviceRecords.map(({ key }) => key)]);
  const keptRecords = deviceRecords.map((record) => {
    let { key } = record;
    if (!matchKeys.has(key)) return record;
    while (usedKeys.has(key)) key += '~';
    usedKeys.add(key);
    return { ...record, key };
  });
  return keptRecords.concat(
    fileRecords.filter(
      ({ key, rawText }) =>
        rawText !== null &&
        !usedKeys.has(key) &&
        (isDeviceEmpty || key.startsWith(MATCH_KEY_PREFIX)),
    ),
  );
}
