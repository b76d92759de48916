import { MAX_EVENT_COUNT, MAX_ROSTER_SIZE } from '../match/limits';

export const MAX_BACKUP_MB = 50;
export const MAX_TEAM_COUNT = 200;
/** The limit of matches, of players, and of every array or object without its own. */
export const MAX_ITEM_COUNT = 5000;

const MAX_LENGTHS = new Map([
  ['teams', MAX_TEAM_COUNT],
  ['formations', 1000],
  ['roster', MAX_ROSTER_SIZE],
  ['events', MAX_EVENT_COUNT],
]);

/** Above the counts in MAX_BACKUP_MB of real matches. */
const MAX_CHARACTER_COUNTS = { '{': 1e6, '[': 2e5, ',': 4e6 };

export function isBackupTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_BACKUP_MB * 1024 * 1024;
}

/** Bounds what JSON.parse(text) allocates: 50 MB of "{}," would need 1 GB. */
export function hasTooManyValues(text: string): boolean {
  return Object.entries(MAX_CHARACTER_COUNTS).some(([character, maxCount]) => {
    let index = -1;
    for (let count = 0; count <= maxCount; count += 1) {
      index = text.indexOf(character, index + 1);
      if (index < 0) return false;
    }
    return true;
  });
}

/** Checks the length of every array and object in unvalidated JSON. */
export function hasTooManyItems(json: unknown, fieldName = ''): boolean {
  if (typeof json !== 'object' || json === null) return false;
  const maxLength = MAX_LENGTHS.get(fieldName) ?? MAX_ITEM_COUNT;
  if (Array.isArray(json)) {
    // No schema reads a nested value of an event.
    return (
      json.length > maxLength ||
      (fieldName !== 'events' && json.some((item) => hasTooManyItems(item)))
    );
  }
  const keys = Object.keys(json);
  return (
    keys.length > maxLength || keys.some((key) => hasTooManyItems(Reflect.get(json, key), key))
  );
}
