import type { Backup } from '@/domain/backup/backup';
import { getUnfinishedIds, type Match } from '@/domain/match/match';

import { createId } from '../createId';
import type { KeyValueStorage } from '../services';
import { activateDataset, type SerializedRecord } from './activation';
import { findHead } from './keys';
import {
  COLLECTION_NAMES,
  FIRST_TEAM_PREFIX,
  getMainRecordName,
  getMatchRecordName,
  getRecordKind,
  INDEX_RECORD_NAME,
  serializeRecord,
} from './records';
import { createRecordReader } from './recordStore';
import { applyTimeout } from './timeout';

function* serializeRecords(backup: Backup): Generator<SerializedRecord> {
  const unreadableNames: string[] = [];
  for (const { key, rawText } of backup.unreadableRecords) {
    if (rawText === null || !getRecordKind(key)) continue;
    unreadableNames.push(key);
    yield [key, rawText];
  }
  yield [FIRST_TEAM_PREFIX + backup.teams[0]!.id, serializeRecord({})];
  for (const name of COLLECTION_NAMES) {
    const mainName = getMainRecordName(name);
    const recordName = unreadableNames.includes(mainName) ? `${name}:${createId()}` : mainName;
    yield [recordName, serializeRecord({ [name]: backup[name] })];
  }
  for (const match of backup.matches) yield [getMatchRecordName(match.id), serializeRecord(match)];
  yield [INDEX_RECORD_NAME, serializeRecord({ matchIds: getUnfinishedIds(backup.matches) })];
}

/** Makes backup the active dataset and keeps the replaced one. Rejects with a RestoreError. */
export function restoreDataset(storage: KeyValueStorage, backup: Backup): Promise<void> {
  return activateDataset(storage, serializeRecords(backup));
}

/** Exchanges the active and the kept dataset. Rejects with a RestoreError. */
export function swapDatasets(storage: KeyValueStorage): Promise<void> {
  return activateDataset(storage, null);
}

/** Returns the readable matches of the kept dataset, which the next restore removes. */
export async function readKeptMatches(storage: KeyValueStorage): Promise<Match[]> {
  const keys = await applyTimeout(storage.getAllKeys());
  const { previousDatasetId } = findHead(keys);
  if (previousDatasetId === null) return [];
  const reader = createRecordReader(storage, keys, previousDatasetId);
  const matches: Match[] = [];
  for (const recordName of reader.listRecordNames('match:')) {
    const [rawRecord] = await reader.readRecords([recordName]);
    const match = reader.parseRecord('match', rawRecord!);
    if (match) matches.push(match);
  }
  return matches;
}
