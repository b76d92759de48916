import type { UnreadableRecord } from '@/domain/backup/backup';

import { createId } from '../createId';
import type { KeyValueStorage } from '../services';
import { getArchiveKey, getRecordKey } from './keys';
import {
  FIRST_TEAM_PREFIX,
  parseRecordText,
  type RecordKind,
  type RecordValues,
  serializeRecord,
} from './records';
import { applyTimeout, TimeoutError } from './timeout';
import type { WriteQueue } from './writeQueue';

export interface RawRecord {
  /** The record name. */
  key: string;
  /** Null if the read failed. */
  rawText: string | null;
  hasTimedOut?: boolean;
}

export type RecordReader = ReturnType<typeof createRecordReader>;
export type RecordWriter = ReturnType<typeof createRecordWriter>;

/** Reads the records of datasetId among keys, and tracks those that cannot be opened. */
export function createRecordReader(
  storage: KeyValueStorage,
  keys: readonly string[],
  datasetId: number,
) {
  const keyPrefix = getRecordKey(datasetId, '');
  /** By record name. */
  const unreadableRecords = new Map<string, UnreadableRecord>();

  function listRecordNames(namePrefix: string): string[] {
    const prefix = keyPrefix + namePrefix;
    return keys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(keyPrefix.length))
      .sort();
  }

  const firstTeamId =
    listRecordNames(FIRST_TEAM_PREFIX)[0]?.slice(FIRST_TEAM_PREFIX.length) ?? createId();

  async function readRecord(key: string): Promise<RawRecord> {
    try {
      return { key, rawText: await applyTimeout(storage.getItem(keyPrefix + key)) };
    } catch (error) {
      console.error(error);
      return { key, rawText: null, hasTimedOut: error instanceof TimeoutError };
    }
  }

  return {
    datasetId,
    firstTeamId,
    unreadableRecords,
    listRecordNames,
    readRecord,

    /** Rejects if a read times out. */
    async readRecords(recordNames: readonly string[]): Promise<RawRecord[]> {
      const rawRecords = await Promise.all(recordNames.map(readRecord));
      const timedOutRecord = rawRecords.find((record) => record.hasTimedOut);
      if (timedOutRecord) throw new TimeoutError(`read of "${timedOutRecord.key}" timed out`);
      return rawRecords;
    },

    /** Returns null for an unreadable record, and updates unreadableRecords either way. */
    parseRecord<Kind extends RecordKind>(
      kind: Kind,
      { key, rawText }: RawRecord,
    ): RecordValues[Kind] | null {
      const result = rawText === null ? null : parseRecordText(kind, rawText, firstTeamId);
      if (result?.ok) {
        unreadableRecords.delete(key);
        return result.value;
      }
      const reason = result?.reason ?? 'readFailed';
      unreadableRecords.set(key, {
        key,
        reason: reason === 'tooManyItems' ? 'damaged' : reason,
        rawText,
      });
      return null;
    },
  };
}

export function createRecordWriter(reader: RecordReader, { writeValue }: WriteQueue) {
  const { datasetId, firstTeamId, unreadableRecords } = reader;
  let hasFirstTeamKey = reader.listRecordNames(FIRST_TEAM_PREFIX).length > 0;

  function storeFirstTeamId(): void {
    if (hasFirstTeamKey) return;
    hasFirstTeamKey = true;
    writeValue(getRecordKey(datasetId, FIRST_TEAM_PREFIX + firstTeamId), serializeRecord({}));
  }

  /** Null fields remove the record. */
  function writeRecord(recordName: string, fields: object | null, onStored?: () => void): void {
    storeFirstTeamId();
    const text = fields && serializeRecord({ ...fields, firstTeamId });
    writeValue(getRecordKey(datasetId, recordName), text, onStored);
  }

  return {
    storeFirstTeamId,
    writeRecord,

    /** Copies the text of a damaged record, and removes the record once the copy is stored. */
    archiveRecord({ key, rawText }: UnreadableRecord, onArchived: () => void): void {
      writeValue(getArchiveKey(createId(), key), rawText, () => {
        if (unreadableRecords.delete(key)) writeRecord(key, null);
        onArchived();
      });
    },
  };
}
