import * as fc from 'fast-check';

import { getPropertyParameters } from '@test/matchArbitraries';
import { createMemoryStorage, type StorageEntries } from '@test/memoryStorage';

import { createWriteQueue } from './writeQueue';

const OUTCOMES = ['resolve', 'reject', 'applyAndReject'] as const;
type Outcome = (typeof OUTCOMES)[number];

/** Each write hangs until settleWrite is called for it. After recoverStorage, new ones resolve. */
function createControlledQueue() {
  const entries: StorageEntries = {};
  const storage = createMemoryStorage(entries);
  const pendingWrites: ((outcome: Outcome) => void)[] = [];
  const failureChanges: boolean[] = [];
  let isRecovered = false;

  async function deferWrite(applyWrite: () => Promise<void>): Promise<void> {
    if (isRecovered) return applyWrite();
    const outcome = await new Promise<Outcome>((resolve) => pendingWrites.push(resolve));
    if (outcome !== 'reject') await applyWrite();
    if (outcome !== 'resolve') throw new Error('write rejected');
  }

  const queue = createWriteQueue(
    {
      ...storage,
      setItem: (key, value) => deferWrite(() => storage.setItem(key, value)),
      multiRemove: (keys) => deferWrite(() => storage.multiRemove(keys)),
    },
    (hasFailure) => failureChanges.push(hasFailure),
  );
  return {
    queue,
    entries,
    pendingWrites,
    failureChanges,
    recoverStorage: () => void (isRecovered = true),
    async settleWrite(pendingIndex: number, outcome: Outcome): Promise<void> {
      pendingWrites.splice(pendingIndex % pendingWrites.length, 1)[0]?.(outcome);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeAll(() => void jest.spyOn(console, 'error').mockImplementation());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a write starts synchronously and leaves no timer once stored', async () => {
  const { queue, entries, pendingWrites, failureChanges, settleWrite } = createControlledQueue();
  queue.writeValue('a', '1');
  expect([pendingWrites.length, queue.hasPendingWrites()]).toEqual([1, true]);
  await settleWrite(0, 'resolve');
  expect(entries).toEqual({ a: '1' });
  expect([queue.hasPendingWrites(), jest.getTimerCount(), failureChanges]).toEqual([false, 0, []]);
});

test('a hanging write is reported and repeated after 3 s', async () => {
  const { queue, entries, failureChanges, settleWrite } = createControlledQueue();
  queue.writeValue('a', '1');
  await jest.advanceTimersByTimeAsync(2999);
  expect(failureChanges).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(failureChanges).toEqual([true]);
  await settleWrite(1, 'resolve');
  expect([entries, failureChanges]).toEqual([{ a: '1' }, [true, false]]);
});

test('a failure is reported until every key is stored', async () => {
  const { queue, failureChanges, settleWrite } = createControlledQueue();
  queue.writeValue('a', '1');
  queue.writeValue('b', '1');
  await settleWrite(0, 'reject');
  await settleWrite(0, 'reject');
  await jest.advanceTimersByTimeAsync(3000);
  await settleWrite(0, 'resolve');
  expect(failureChanges.at(-1)).toBe(true);
  await settleWrite(0, 'resolve');
  expect(failureChanges.at(-1)).toBe(false);
});

describe.each(OUTCOMES)('an older write that settles last with outcome %s', (outcome) => {
  it.each([
    ['value', '2', { a: '2' }],
    ['removal', null, {}],
  ])('does not replace a newer %s', async (_, newerValue, expectedEntries) => {
    const { queue, entries, recoverStorage, settleWrite } = createControlledQueue();
    queue.writeValue('a', '1');
    queue.writeValue('a', newerValue);
    await settleWrite(1, 'resolve');
    recoverStorage();
    await settleWrite(0, outcome);
    expect(entries).toEqual(expectedEntries);
  });
});

test('any schedule stores the newest values within 10 s of recovery', async () => {
  const settlementArbitrary = fc.record({
    index: fc.nat(9),
    outcome: fc.constantFrom(...OUTCOMES),
  });
  const stepArbitrary = fc.oneof(
    fc.record({ key: fc.constantFrom('a', 'b'), isRemoval: fc.boolean() }),
    settlementArbitrary,
    fc.record({ delayMs: fc.nat(4000) }),
  );
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
    fc.array(settlementArbitrary, { maxLength: 4 }),
    async (steps, lateSettlements) => {
      const { queue, entries, failureChanges, recoverStorage, settleWrite } =
        createControlledQueue();
      const expectedEntries: Partial<StorageEntries> = {};
      for (const [stepIndex, step] of steps.entries()) {
        if ('key' in step) {
          expectedEntries[step.key] = step.isRemoval ? undefined : String(stepIndex);
          queue.writeValue(step.key, expectedEntries[step.key] ?? null);
        } else if ('outcome' in step) await settleWrite(step.index, step.outcome);
        else jest.advanceTimersByTime(step.delayMs);
      }
      recoverStorage();
      await jest.advanceTimersByTimeAsync(10_000);
      expect(entries).toEqual(expectedEntries);
      for (const { index, outcome } of lateSettlements) await settleWrite(index, outcome);
      expect(entries).toEqual(expectedEntries);
      expect([failureChanges.at(-1) ?? false, queue.hasPendingWrites()]).toEqual([false, false]);
    },
  );
  await fc.assert(property, getPropertyParameters(100));
});
