import { createDataStore } from '@/context/dataStore';
import { createMatchInState } from '@test/matchFixtures';
import {
  createBackupFixture,
  createMemoryStorage,
  createStorageEntries,
  type StorageEntries,
} from '@test/memoryStorage';

import { readKeptMatches, restoreDataset } from './restore';

const createBackup = (id: string) =>
  createBackupFixture({ matches: [createMatchInState('finished', { id })] });

async function readActiveIds(entries: StorageEntries): Promise<string[]> {
  const data = createDataStore(createMemoryStorage({ ...entries }));
  await data.loadData();
  return [...data.getState().matches.keys()];
}

/** Restores "late" over "old". The first blockedWriteCount writes of a key with keyPart hang until released. */
async function startBlockedRestore(keyPart: string, blockedWriteCount = 1) {
  const entries = await createStorageEntries(createBackup('old'));
  const storage = createMemoryStorage(entries);
  const { setItem } = storage;
  const pendingWrites: (() => void)[] = [];
  storage.setItem = (key, value) =>
    key.includes(keyPart) && pendingWrites.length < blockedWriteCount
      ? new Promise((resolve) => pendingWrites.push(() => resolve(setItem(key, value))))
      : setItem(key, value);
  const onRejected = jest.fn();
  restoreDataset(storage, createBackup('late')).catch(onRejected);
  await jest.advanceTimersByTimeAsync(10_000);
  const releaseWrites = () => pendingWrites.forEach((applyWrite) => applyWrite());
  return { entries, storage, releaseWrites, error: onRejected.mock.lastCall?.[0] };
}

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['match', 'head'])('a restore whose %s write hangs', (keyPart) => {
  it('fails within 10 s, and changes nothing when the write is applied later', async () => {
    const { entries, error, releaseWrites } = await startBlockedRestore(keyPart);
    expect(error).toMatchObject({ hasTimedOut: true, mayHaveChanged: false });
    releaseWrites();
    expect(await readActiveIds(entries)).toEqual(['old']);
  });

  it('does not affect the next restore', async () => {
    const { entries, storage, releaseWrites } = await startBlockedRestore(keyPart);
    await restoreDataset(storage, createBackup('new'));
    releaseWrites();
    await jest.runAllTimersAsync();
    expect(await readActiveIds(entries)).toEqual(['new']);
    expect(await readKeptMatches(storage)).toMatchObject([{ id: 'old' }]);
  });
});

test('a restore whose rollback hangs too may have changed the data, until that is stored', async () => {
  const { entries, storage, error, releaseWrites } = await startBlockedRestore('head', Infinity);
  expect(error).toMatchObject({ mayHaveChanged: true });
  releaseWrites();
  await jest.runAllTimersAsync();
  expect([await readActiveIds(entries), await readKeptMatches(storage)]).toEqual([['old'], []]);
});

test('a cleanup that runs late removes nothing of a later restore', async () => {
  const entries = await createStorageEntries(createBackup('old'));
  const storage = createMemoryStorage(entries);
  const { getAllKeys } = storage;
  jest
    .spyOn(storage, 'getAllKeys')
    .mockImplementationOnce(getAllKeys)
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(() => resolve(getAllKeys()), 5000)),
    );
  await Promise.all([
    restoreDataset(storage, createBackup('first')),
    jest.advanceTimersByTimeAsync(2000),
  ]);
  await restoreDataset(storage, createBackup('second'));
  await jest.runAllTimersAsync();
  expect(await readActiveIds(entries)).toEqual(['second']);
  expect(await readKeptMatches(storage)).toMatchObject([{ id: 'first' }]);
});
