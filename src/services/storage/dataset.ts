import type { z } from 'zod';

import type { UnreadableRecord } from '@/domain/backup/backup';
import { parseVersionedJson } from '@/domain/backup/schemaVersion';
import { type Match, matchSchema } from '@/domain/match/match';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import type { KeyValueStorage } from '../services';
import { findHead, getRecordKey, type Head, parseRecordKey } from './keys';
import {
  type CollectionName,
  type Collections,
  formationsRecordSchema,
  getFreeRecordName,
  getMatchRecordName,
  getRecordKind,
  INDEX_RECORD_NAME,
  indexRecordSchema,
  playersRecordSchema,
  serializeRecord,
  settingsRecordSchema,
} from './records';
import type { WriteQueue } from './writeQueue';

/** The number of newest matches read at launch besides the unfinished ones. */
const LAUNCH_MATCH_COUNT = 8;

export interface Dataset {
  head: Head;
  collections: Collections;
  /** The unfinished, last used and newest matches. */
  launchMatches: Match[];
  /** The record names of all other matches, newest first. */
  historyRecordNames: string[];
  /** Omits unreadable matches, and adds them to getUnreadableRecords. */
  readMatches(recordNames: readonly string[]): Promise<Match[]>;
  getUnreadableRecords(): UnreadableRecord[];
  writeCollection<Name extends CollectionName>(name: Name, value: Collections[Name]): void;
  /** A null match removes the record. */
  writeMatch(matchId: string, match: Match | null): void;
  /** Writes only if matchIds differs from the stored index. */
  writeUnfinishedIds(matchIds: readonly string[]): void;
}

/** Of several items with one id, the last wins. */
function mergeById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Reads what the first screen needs. Rejects only if the keys cannot be listed. */
export async function openDataset(
  storage: KeyValueStorage,
  writeQueue: WriteQueue,
): Promise<Dataset> {
  const keys = await storage.getAllKeys();
  const head = findHead(keys);
  const recordNames = keys
    .map(parseRecordKey)
    .flatMap((record) => (record?.datasetId === head.datasetId ? record.recordName : []))
    .sort();
  const unreadableRecords: UnreadableRecord[] = [];

  const listRecordNames = (kind: ReturnType<typeof getRecordKind>) =>
    recordNames.filter((recordName) => getRecordKind(recordName) === kind);

  async function readRecord<T>(key: string, schema: z.ZodType<T>): Promise<T[]> {
    try {
      const rawText = await storage.getItem(getRecordKey(head.datasetId, key));
      if (rawText === null) throw new Error(`listed record "${key}" has no value`);
      const result = parseVersionedJson(rawText, schema);
      if (result.ok) return [result.value];
      unreadableRecords.push({ key, reason: result.reason, rawText });
    } catch {
      unreadableRecords.push({ key, reason: 'readFailed', rawText: null });
    }
    return [];
  }

  async function readRecords<T>(names: readonly string[], schema: z.ZodType<T>): Promise<T[]> {
    return (await Promise.all(names.map((name) => readRecord(name, schema)))).flat();
  }

  function writeRecord(recordName: string, fields: object | null): void {
    const key = getRecordKey(head.datasetId, recordName);
    writeQueue.writeValue(key, fields && serializeRecord(fields));
  }

  const [playerRecords, formationRecords, settingsRecords, [index]] = await Promise.all([
    readRecords(listRecordNames('players'), playersRecordSchema),
    readRecords(listRecordNames('formations'), formationsRecordSchema),
    readRecords(listRecordNames('settings'), settingsRecordSchema),
    readRecord(INDEX_RECORD_NAME, indexRecordSchema),
  ]);
  const settings = settingsRecords.at(-1)?.settings ?? DEFAULT_SETTINGS;
  let indexedIds: readonly string[] = index?.matchIds ?? [];
  const priorityNames = indexedIds.concat(settings.lastMatchId ?? []).map(getMatchRecordName);
  const matchNames = listRecordNames('match').reverse();
  const launchNames = matchNames.filter(
    (name, nameIndex) => nameIndex < LAUNCH_MATCH_COUNT || priorityNames.includes(name),
  );

  return {
    head,
    collections: {
      players: mergeById(playerRecords.flatMap((record) => record.players)),
      formations: mergeById(formationRecords.flatMap((record) => record.formations)),
      settings,
    },
    launchMatches: await readRecords(launchNames, matchSchema),
    historyRecordNames: matchNames.filter((name) => !launchNames.includes(name)),
    readMatches: (names) => readRecords(names, matchSchema),
    getUnreadableRecords: () => unreadableRecords.filter(({ key }) => key !== INDEX_RECORD_NAME),
    // An unreadable revision is never overwritten. If it reads again later, it is merged above.
    writeCollection(name, value) {
      const writableNames = listRecordNames(name).filter((recordName) =>
        unreadableRecords.every(({ key }) => key !== recordName),
      );
      if (writableNames.length === 0) writableNames.push(getFreeRecordName(name, recordNames));
      for (const recordName of writableNames) writeRecord(recordName, { [name]: value });
    },
    writeMatch: (matchId, match) => writeRecord(getMatchRecordName(matchId), match),
    writeUnfinishedIds(matchIds) {
      if (matchIds.join() === indexedIds.join()) return;
      indexedIds = matchIds;
      writeRecord(INDEX_RECORD_NAME, { matchIds });
    },
  };
}
