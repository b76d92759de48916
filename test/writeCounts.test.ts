import { createAppContextValue } from '@/context/appContext';

import { createFakeServices } from './fakeServices';
import {
  BASE_MS,
  createLogCommand,
  createMoveCommand,
  createStartedMatch,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from './matchFixtures';
import { createMemoryStorage, createStorageEntries } from './memoryStorage';

jest.mock('@/services/haptics');

test('each event writes one key, and neither launch nor a tick writes any', async () => {
  jest.useFakeTimers({ now: BASE_MS });
  const storage = createMemoryStorage(
    await createStorageEntries({ matches: [createStartedMatch()] }),
  );
  const setItem = jest.spyOn(storage, 'setItem');
  const { actions, ticker } = createAppContextValue(createFakeServices(storage));
  await actions.loadData();
  const stopTicks = ticker.startTicks();
  for (const command of [
    OPP_GOAL_COMMAND,
    createLogCommand('twoMin', 'p3'),
    createMoveCommand('p8', 'field1'),
  ]) {
    await jest.advanceTimersByTimeAsync(150_000);
    expect(setItem).toHaveBeenCalledTimes(0);
    actions.runCommand('m1', command);
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['sevenline:0:match:m1']);
    setItem.mockClear();
  }
  expect(actions.getData().nowMs).toBe(toEpochMs(450));
  stopTicks();
});
