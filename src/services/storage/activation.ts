import type { KeyValueStorage } from '../services';
import {
  findHead,
  getHeadKey,
  getRecordKey,
  type Head,
  parseHeadKey,
  parseRecordKey,
} from './keys';
import { serializeRecord } from './records';
import { applyTimeout, TimeoutError } from './timeout';
import { createWriteQueue } from './writeQueue';

/** How long a result waits for the rollback and the cleanup, which continue afterwards. */
const CLEANUP_TIMEOUT_MS = 1000;

export type SerializedRecord = [recordName: string, text: string];

export class RestoreError extends Error {
  /** True while the rollback is not stored: a restart may then open the other dataset. */
  readonly mayHaveChanged: boolean;
  readonly hasTimedOut: boolean;

  constructor(cause: unknown, mayHaveChanged: boolean) {
    super(`dataset activation failed: ${String(cause)}`);
    this.mayHaveChanged = mayHaveChanged;
    this.hasTimedOut = cause instanceof TimeoutError;
  }
}

/** A call that timed out can still be applied, so no later attempt reuses its id or revision. */
interface AttemptState {
  highestDatasetId: number;
  highestRevision: number;
  pendingRollback?: Promise<void>;
}

const attemptStates = new WeakMap<KeyValueStorage, AttemptState>();

/** Removes the heads before head, and the datasets up to highestDatasetId that it does not name. */
async function removeUnusedKeys(storage: KeyValueStorage, head: Head, highestDatasetId: number) {
  const unusedKeys = (await storage.getAllKeys()).filter((key) => {
    const datasetId = parseRecordKey(key)?.datasetId;
    if (datasetId === undefined) return (parseHeadKey(key)?.revision ?? Infinity) < head.revision;
    return (
      datasetId <= highestDatasetId &&
      datasetId !== head.datasetId &&
      datasetId !== head.previousDatasetId
    );
  });
  if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
}

/** Writes the head that makes datasetId active. A failure starts a rollback, retried until stored. */
async function writeHead(
  storage: KeyValueStorage,
  state: AttemptState,
  head: Head,
  datasetId: number,
): Promise<Head> {
  const revision = Math.max(head.revision, state.highestRevision) + 1;
  const nextHead = { revision, datasetId, previousDatasetId: head.datasetId };
  try {
    await applyTimeout(storage.setItem(getHeadKey(nextHead), serializeRecord({})));
    return nextHead;
  } catch (error) {
    state.highestRevision = revision + 1;
    // A write that is still pending must be superseded. A rejected one may have been applied, and
    // is removed, which works on a full disk too.
    const [key, value] =
      error instanceof TimeoutError
        ? [getHeadKey({ ...head, revision: revision + 1 }), serializeRecord({})]
        : [getHeadKey(nextHead), null];
    state.pendingRollback = new Promise((resolve) =>
      createWriteQueue(storage).writeValue(key, value, () => {
        state.pendingRollback = undefined;
        resolve();
      }),
    );
    throw error;
  }
}

/** Activates a new dataset that holds records, or the kept dataset if records is null. */
export async function activateDataset(
  storage: KeyValueStorage,
  records: Iterable<SerializedRecord> | null,
): Promise<void> {
  const state = attemptStates.get(storage) ?? { highestDatasetId: 0, highestRevision: 0 };
  attemptStates.set(storage, state);
  let head: Head | undefined;

  // Keys that remain are never read, and the next activation removes them.
  async function cleanUpStorage(): Promise<void> {
    const { highestDatasetId, pendingRollback } = state;
    await pendingRollback;
    if (head) await removeUnusedKeys(storage, head, highestDatasetId);
  }
  const waitForCleanup = () =>
    applyTimeout(cleanUpStorage(), CLEANUP_TIMEOUT_MS).catch(console.error);

  try {
    if (state.pendingRollback) await applyTimeout(state.pendingRollback);
    const keys = await applyTimeout(storage.getAllKeys());
    head = findHead(keys);
    // A new id is above that of any partial dataset left by an interrupted restore.
    state.highestDatasetId = keys.reduce(
      (highestId, key) => Math.max(highestId, parseRecordKey(key)?.datasetId ?? 0),
      Math.max(head.datasetId, state.highestDatasetId),
    );
    const datasetId = records ? ++state.highestDatasetId : head.previousDatasetId;
    if (datasetId === null) throw new Error('head has no previousDatasetId');
    for (const [recordName, text] of records ?? []) {
      await applyTimeout(storage.setItem(getRecordKey(datasetId, recordName), text));
    }
    head = await writeHead(storage, state, head, datasetId);
  } catch (error) {
    await waitForCleanup();
    throw new RestoreError(error, state.pendingRollback !== undefined);
  }
  await waitForCleanup();
}
