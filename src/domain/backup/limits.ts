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

// Above the counts in MAX_BACKUP_MB of real matches, which have 6 commas per object.
const MAX_OBJECT_COUNT = 8e5;
const MAX_ARRAY_COUNT = 2e5;
const MAX_COMMA_COUNT = 4e6;
const MAX_COMMAS_PER_OBJECT = 100;

export function isBackupTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_BACKUP_MB * 1024 * 1024;
}

/** Stops counting above maxCount. */
function countCharacter(text: string, character: string, maxCount: number): number {
  let count = 0;
  for (let index = text.indexOf(character); index >= 0 && count <= maxCount; count += 1) {
    index = text.indexOf(character, index + 1);
  }
  return count;
}

/** Bounds what JSON.parse(text) allocates: 50 MB of "{}," is 17 million objects. */
export function hasTooManyValues(text: string): boolean {
  const objectCount = countCharacter(text, '{', MAX_OBJECT_COUNT);
  const maxCommaCount = Math.min(
    MAX_COMMA_COUNT,
    MAX_ITEM_COUNT + objectCount * MAX_COMMAS_PER_OBJECT,
  );
  return (
    objectCount > MAX_OBJECT_COUNT ||
    countCharacter(text, '[', MAX_ARRAY_COUNT) > MAX_ARRAY_COUNT ||
    countCharacter(text, ',', maxCommaCount) > maxCommaCount
  );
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
