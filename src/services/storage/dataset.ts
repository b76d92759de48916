import type { z } from 'zod';

import type { UnreadableRecord } from '@/domain/backup/backup';
import { parseVersionedJson } from '@/domain/backup/schemaVersion';
import { type Match, matchSchema } from '@/domain/match/match';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { KeyValueStorage } from '../services';
import { findHead, getRecordKey, type Head, parseRecordKey } from './keys';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  formationsRecordSchema,
  getFreeRecordName,
  getMatchRecordName,
  getRecordKind,
  getRevision,
  INDEX_RECORD_NAME,
  indexRecordSchema,
  playersRecordSchema,
  serializeRecord,
  settingsRecordSchema,
  teamsRecordSchema,
} from './records';
import type { WriteQueue } from './writeQueue';

/** The number of newest matches read at launch besides the unfinished ones. */
const LAUNCH_MATCH_COUNT = 8;

export interface Dataset {
  head: Head;
  /** As read when the dataset was opened. */
  collections: Collections;
  /** The unfinished, last used and newest matches. */
  launchMatches: Match[];
  /** The record names of all other matches, newest first. */
  historyRecordNames: string[];
  /** Omits unreadable matches, and adds them to getUnreadableRecords. */
  readMatches(recordNames: readonly string[]): Promise<Match[]>;
  getUnreadableRecords(): UnreadableRecord[];
  /**
   * Reads the "readFailed" records again. onRead runs in the step that makes them writable, so
   * that no write can overwrite a record before the caller has its contents.
   */
  retryFailedReads(onRead: (collections: Collections, matches: Match[]) => void): Promise<void>;
  writeCollection<Name extends CollectionName>(name: Name, value: Collections[Name]): void;
  /** A null match removes the record. */
  writeMatch(matchId: string, match: Match | null): void;
  /** Writes only if matchIds differs from the stored index. */
  writeUnfinishedIds(matchIds: readonly string[]): void;
}

/** rawText is null if the read failed. */
type RawRecord = Pick<UnreadableRecord, 'key' | 'rawText'>;

const COLLECTION_SCHEMAS: Record<CollectionName, z.ZodType<Partial<Collections>>> = {
  teams: teamsRecordSchema,
  players: playersRecordSchema,
  formations: formationsRecordSchema,
  settings: settingsRecordSchema,
};

/** Of several items with one id, the last wins. */
function mergeById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** A later revision starts from DEFAULT_SETTINGS, which must not replace earlier values. */
function mergeSettings(earlier: Settings, later: Settings): Settings {
  return {
    ...later,
    language: later.language === DEFAULT_SETTINGS.language ? earlier.language : later.language,
    currentTeamId: later.currentTeamId ?? earlier.currentTeamId,
    lastBackupAt: later.lastBackupAt ?? earlier.lastBackupAt,
  };
}

function mergeCollections(recordsByName: ReadonlyMap<string, Partial<Collections>>): Collections {
  const records = [...recordsByName]
    .sort(([left], [right]) => getRevision(left) - getRevision(right))
    .map(([, record]) => record);
  return {
    teams: mergeById(records.flatMap((record) => record.teams ?? [])),
    players: mergeById(records.flatMap((record) => record.players ?? [])),
    formations: mergeById(records.flatMap((record) => record.formations ?? [])),
    settings: records
      .flatMap((record) => record.settings ?? [])
      .reduce(mergeSettings, DEFAULT_SETTINGS),
  };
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
  // Both maps are keyed by record name.
  const collectionRecords = new Map<string, Partial<Collections>>();
  const unreadableRecords = new Map<string, UnreadableRecord>();

  const listRecordNames = (kind: ReturnType<typeof getRecordKind>) =>
    recordNames.filter((recordName) => getRecordKind(recordName) === kind);

  async function readRecord(key: string): Promise<RawRecord> {
    try {
      return { key, rawText: await storage.getItem(getRecordKey(head.datasetId, key)) };
    } catch {
      return { key, rawText: null };
    }
  }

  const readRecords = (names: readonly string[]) => Promise.all(names.map(readRecord));

  function parseRecord<T>({ key, rawText }: RawRecord, schema: z.ZodType<T>): T | null {
    const result = rawText === null ? null : parseVersionedJson(rawText, schema);
    if (result?.ok) {
      unreadableRecords.delete(key);
      return result.value;
    }
    unreadableRecords.set(key, { key, reason: result?.reason ?? 'readFailed', rawText });
    return null;
  }

  /** Adds the collections among rawRecords to collectionRecords, and returns the matches. */
  function loadRecords(rawRecords: RawRecord[]): Match[] {
    return rawRecords.flatMap((rawRecord) => {
      const kind = getRecordKind(rawRecord.key);
      if (kind === 'match') return parseRecord(rawRecord, matchSchema) ?? [];
      const record = kind && parseRecord(rawRecord, COLLECTION_SCHEMAS[kind]);
      if (record) collectionRecords.set(rawRecord.key, record);
      return [];
    });
  }

  function writeRecord(recordName: string, fields: object | null): void {
    const key = getRecordKey(head.datasetId, recordName);
    writeQueue.writeValue(key, fields && serializeRecord(fields));
  }

  const [rawIndex] = await Promise.all([
    readRecord(INDEX_RECORD_NAME),
    readRecords(COLLECTION_NAMES.flatMap(listRecordNames)).then(loadRecords),
  ]);
  const collections = mergeCollections(collectionRecords);
  const index = parseVersionedJson(rawIndex.rawText ?? '', indexRecordSchema);
  let indexedIds: readonly string[] = index.ok ? index.value.matchIds : [];
  const priorityNames = indexedIds.map(getMatchRecordName);
  const matchNames = listRecordNames('match').reverse();
  const launchNames = matchNames.filter(
    (name, nameIndex) => nameIndex < LAUNCH_MATCH_COUNT || priorityNames.includes(name),
  );

  return {
    head,
    collections,
    launchMatches: loadRecords(await readRecords(launchNames)),
    historyRecordNames: matchNames.filter((name) => !launchNames.includes(name)),
    readMatches: (names) => readRecords(names).then(loadRecords),
    getUnreadableRecords: () => [...unreadableRecords.values()],
    async retryFailedReads(onRead) {
      const hasFailedRead = (key: string) => unreadableRecords.get(key)?.reason === 'readFailed';
      const rawRecords = await readRecords(recordNames.filter(hasFailedRead));
      // A concurrent retry may have loaded a record, which may have changed since.
      const matches = loadRecords(rawRecords.filter(({ key }) => hasFailedRead(key)));
      onRead(mergeCollections(collectionRecords), matches);
    },
    // An unreadable revision is never overwritten. value also goes into a higher revision, so that
    // it wins the merge if the unreadable one is read later.
    writeCollection(name, value) {
      const isRevision = (recordName: string) => getRecordKind(recordName) === name;
      const writableNames = new Set([...collectionRecords.keys()].filter(isRevision));
      writableNames.add(getFreeRecordName(name, [...unreadableRecords.keys()]));
      for (const recordName of writableNames) {
        collectionRecords.set(recordName, { [name]: value });
        writeRecord(recordName, { [name]: value });
      }
    },
    writeMatch: (matchId, match) => writeRecord(getMatchRecordName(matchId), match),
    writeUnfinishedIds(matchIds) {
      if (matchIds.join() === indexedIds.join()) return;
      indexedIds = matchIds;
      writeRecord(INDEX_RECORD_NAME, { matchIds });
    },
  };
}
