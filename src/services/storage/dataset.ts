import type { Match } from '@/domain/match/match';

import type { KeyValueStorage } from '../services';
import { createCollectionStore } from './collectionStore';
import { findHead } from './keys';
import {
  COLLECTION_NAMES,
  getMatchRecordName,
  getRecordKind,
  INDEX_RECORD_NAME,
  parseIndexText,
} from './records';
import { createRecordReader, createRecordWriter, type RawRecord } from './recordStore';
import { applyTimeout } from './timeout';
import type { WriteQueue } from './writeQueue';

/** The number of newest matches that fill the first screen. */
export const RECENT_MATCH_COUNT = 8;

export type Dataset = Awaited<ReturnType<typeof openDataset>>;

/** Reads what the first screen needs, and writes nothing. Rejects if storage does not work at all. */
export async function openDataset(storage: KeyValueStorage, writeQueue: WriteQueue) {
  const keys = await applyTimeout(storage.getAllKeys());
  const head = findHead(keys);
  const reader = createRecordReader(storage, keys, head.datasetId);
  const writer = createRecordWriter(reader, writeQueue);
  const collections = createCollectionStore(reader, writer);
  const { unreadableRecords, listRecordNames, readRecord } = reader;
  /** Newest first. */
  const unreadMatchNames = new Set(listRecordNames('match:').reverse());
  const launchRecords: RawRecord[] = [];
  let indexedIds: readonly string[] = [];

  /** Returns the match that rawRecord holds, if any. A collection goes to collections. */
  function loadRecord(rawRecord: RawRecord): Match[] {
    const kind = getRecordKind(rawRecord.key)!;
    const match =
      kind === 'match'
        ? reader.parseRecord(kind, rawRecord)
        : collections.loadRecord(kind, rawRecord);
    return match ? [match] : [];
  }

  async function loadAtLaunch(recordNames: string[]): Promise<Match[]> {
    const rawRecords = await Promise.all(recordNames.map(readRecord));
    launchRecords.push(...rawRecords);
    return rawRecords.flatMap(loadRecord);
  }

  async function loadLaunchMatches(): Promise<Match[]> {
    const recentNames = [...unreadMatchNames].slice(0, RECENT_MATCH_COUNT);
    const loadUnread = (names: string[]) =>
      loadAtLaunch(names.filter((name) => unreadMatchNames.delete(name)));
    const rawIndex = await readRecord(INDEX_RECORD_NAME);
    indexedIds = parseIndexText(rawIndex.rawText);
    const matches = await loadUnread(indexedIds.map(getMatchRecordName));
    // A match in progress does not wait for the recent ones, unless they are all that is left.
    const skipsRecentMatches =
      matches.some((match) => match.state !== 'setup') &&
      unreadMatchNames.size > RECENT_MATCH_COUNT;
    return skipsRecentMatches || rawIndex.hasTimedOut
      ? matches
      : [...matches, ...(await loadUnread(recentNames))];
  }

  const [launchMatches] = await Promise.all([
    loadLaunchMatches(),
    loadAtLaunch(COLLECTION_NAMES.flatMap((name) => listRecordNames(`${name}:`))),
  ]);
  if (launchRecords.length > 1 && launchRecords.every((record) => record.hasTimedOut)) {
    throw new Error(`all ${launchRecords.length} reads of dataset ${head.datasetId} timed out`);
  }

  return {
    head,
    firstTeamId: reader.firstTeamId,
    isEmpty: listRecordNames('').length === 0,
    launchMatches,
    /** The record names of the matches that are not loaded yet, newest first. */
    historyRecordNames: [...unreadMatchNames],
    readRecords: reader.readRecords,
    loadRecord,
    getCollections: collections.getCollections,
    getUnreadableRecords: () => [...unreadableRecords.values()],

    /**
     * Reads the "readFailed" records again. onRead runs in the step that makes them writable, so
     * that no write can overwrite a record before the caller has its contents.
     */
    async retryFailedReads(onRead: (matches: Match[]) => void): Promise<void> {
      const hasFailedRead = (key: string) => unreadableRecords.get(key)?.reason === 'readFailed';
      const failedNames = [...unreadableRecords.keys()].filter(hasFailedRead);
      if (failedNames.length === 0) return;
      const rawRecords = await reader.readRecords(failedNames);
      // A concurrent retry may have loaded a record, which may have changed since.
      onRead(rawRecords.filter(({ key }) => hasFailedRead(key)).flatMap(loadRecord));
    },

    storeFirstTeamId: writer.storeFirstTeamId,
    archiveRecord: writer.archiveRecord,
    writeCollection: collections.writeCollection,
    /** A null match removes the record. */
    writeMatch: (matchId: string, match: Match | null) =>
      writer.writeRecord(getMatchRecordName(matchId), match),
    /** Writes only if matchIds differs from the stored index. */
    writeUnfinishedIds(matchIds: readonly string[]): void {
      if (matchIds.join() === indexedIds.join()) return;
      indexedIds = matchIds;
      writer.writeRecord(INDEX_RECORD_NAME, { matchIds });
    },
  };
}
