import {
  applyCommands,
  BASE_MS,
  createMoveCommand,
  createStartedMatch,
  TEAM_ID,
  toEpochMs,
} from '@test/matchFixtures';
import { createMemoryStorage, createStorageEntries } from '@test/memoryStorage';

import { createTeam } from '@/domain/teams/team';
import { playHaptic } from '@/services/haptics';

import { createDataStore } from './dataStore';
import { createRotationStore } from './rotationStore';

jest.mock('@/services/haptics');
jest.useFakeTimers({ now: BASE_MS });
beforeEach(() => jest.mocked(playHaptic).mockClear());

/** Its first change is due at 300 s. */
const MATCH = createStartedMatch([], { playerCount: 13 });

async function openMatch(isChangeSignalEnabled: boolean) {
  const teams = [{ ...createTeam(TEAM_ID), isChangeSignalEnabled }];
  const data = createDataStore(
    createMemoryStorage(await createStorageEntries({ teams, matches: [MATCH] })),
  );
  const rotation = createRotationStore(data);
  await data.loadData();
  rotation.observeMatch(MATCH.id);
  await jest.advanceTimersByTimeAsync(50);
  return { data, rotation };
}

test.each([
  [true, [0, 1, 1, 1]],
  [false, [0, 0, 0, 0]],
])(
  'with isChangeSignalEnabled %j, the signals up to 279, 280, 281 and 400 s are %j',
  async (isEnabled, expectedCounts) => {
    const { data } = await openMatch(isEnabled);
    const counts = [279, 280, 281, 400].map((offsetSec) => {
      data.setNowMs(toEpochMs(offsetSec));
      return jest.mocked(playHaptic).mock.calls.length;
    });
    expect(counts).toEqual(expectedCounts);
  },
);

test('a tick makes no plan, and a substitution makes one only after the next frame', async () => {
  const { data, rotation } = await openMatch(false);
  const { changes } = rotation.getState()!;
  data.setNowMs(toEpochMs(100));
  await jest.advanceTimersByTimeAsync(50);
  data.setMatch(MATCH.id, applyCommands(MATCH, [[100, createMoveCommand('p8', 'field1')]]));
  expect(rotation.getState()!.changes).toBe(changes);
  await jest.advanceTimersByTimeAsync(50);
  expect(rotation.getState()!.changes).not.toEqual(changes);
});
