import type { Backup } from '@/domain/backup/backup';
import { getUnfinishedIds } from '@/domain/match/match';

import type { KeyValueStorage } from '../services';
import {
  findHead,
  getHeadKey,
  getRecordKey,
  type Head,
  parseHeadKey,
  parseRecordKey,
} from './keys';
import {
  COLLECTION_NAMES,
  getFreeRecordName,
  getMatchRecordName,
  INDEX_RECORD_NAME,
  serializeRecord,
} from './records';

/** Removes outdated heads and every dataset that the current head does not name. */
async function removeUnusedKeys(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  const { revision, datasetId, previousDatasetId } = findHead(keys);
  const unusedKeys = keys.filter((key) => {
    const record = parseRecordKey(key);
    if (record) return record.datasetId !== datasetId && record.datasetId !== previousDatasetId;
    return (parseHeadKey(key)?.revision ?? revision) < revision;
  });
  if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
}

/** Writes records into datasetId and then makes it active, in one write. */
async function activateDataset(
  storage: KeyValueStorage,
  head: Head,
  datasetId: number,
  records: Iterable<[recordName: string, text: string]>,
): Promise<void> {
  const nextHead = { revision: head.revision + 1, datasetId, previousDatasetId: head.datasetId };
  try {
    for (const [recordName, text] of records) {
      await storage.setItem(getRecordKey(datasetId, recordName), text);
    }
    await storage.setItem(getHeadKey(nextHead), serializeRecord({}));
  } catch (error) {
    // A rejected write of nextHead may still have been applied.
    await storage.multiRemove([getHeadKey(nextHead)]).catch(() => {});
    throw error;
  } finally {
    // Keys that remain are never read, and the next activation removes them.
    await removeUnusedKeys(storage).catch(() => {});
  }
}

function* serializeRecords(backup: Backup): Generator<[recordName: string, text: string]> {
  const unreadableNames: string[] = [];
  for (const { key, rawText } of backup.unreadableRecords) {
    if (rawText === null) continue;
    unreadableNames.push(key);
    yield [key, rawText];
  }
  for (const name of COLLECTION_NAMES) {
    yield [getFreeRecordName(name, unreadableNames), serializeRecord({ [name]: backup[name] })];
  }
  for (const match of backup.matches) yield [getMatchRecordName(match.id), serializeRecord(match)];
  yield [INDEX_RECORD_NAME, serializeRecord({ matchIds: getUnfinishedIds(backup.matches) })];
}

/** Makes backup the active dataset. The replaced dataset is kept and never written to. */
export async function restoreDataset(storage: KeyValueStorage, backup: Backup): Promise<void> {
  const keys = await storage.getAllKeys();
  const head = findHead(keys);
  // The id is above that of any partial dataset left by an interrupted restore.
  const highestId = keys.reduce(
    (highest, key) => Math.max(highest, parseRecordKey(key)?.datasetId ?? 0),
    head.datasetId,
  );
  await activateDataset(storage, head, highestId + 1, serializeRecords(backup));
}

/** Exchanges the active and the kept dataset, which undoes or redoes a restore. */
export async function swapDatasets(storage: KeyValueStorage): Promise<void> {
  const head = findHead(await storage.getAllKeys());
  if (head.previousDatasetId === null) throw new Error('head has no previousDatasetId');
  await activateDataset(storage, head, head.previousDatasetId, []);
}
