import {
  applyCommands,
  createMatchFixture,
  createMoveCommand,
  createStartedMatch,
} from '@test/matchFixtures';
import { createMemoryStorage, createStorageEntries } from '@test/memoryStorage';

import type { Match } from '@/domain/match/match';

import { createDataStore } from './dataStore';
import { startDaySync } from './daySync';

async function createSyncedStore() {
  const data = createDataStore(createMemoryStorage(await createStorageEntries({})));
  startDaySync(data);
  await data.loadData().then(data.waitForHistory);
  return data;
}

test("a departure reaches its own team's prepared match, until its match is deleted", async () => {
  const data = await createSyncedStore();
  const preparedMatch = createMatchFixture({ id: 'm2' });
  const otherTeamMatch = createMatchFixture({ id: 'm3', teamId: 't2' });
  const startedMatch = createStartedMatch([[5, { type: 'logDeparture', playerId: 'p2' }]]);
  for (const match of [preparedMatch, otherTeamMatch, startedMatch]) data.setMatch(match.id, match);
  expect(data.getState().matches.get('m2')?.startingLineup.field1).toBe('p8');
  expect(data.getState().matches.get('m3')).toBe(otherTeamMatch);
  data.setMatch('m1', null);
  expect(data.getState().matches.get('m2')).toEqual(preparedMatch);
});

test("the prepared match's goal goes to whoever replaces the keeper after the departure", async () => {
  const data = await createSyncedStore();
  const preparedMatch = createMatchFixture({ id: 'm2' });
  const match = createStartedMatch([[5, { type: 'logDeparture', playerId: 'p1' }]]);
  const laterMatch = applyCommands(match, [
    [20, createMoveCommand('p7', 'goalkeeper')],
    [600, { type: 'endMatch' }],
  ]);
  for (const record of [preparedMatch, match, laterMatch]) data.setMatch(record.id, record);
  expect(data.getState().matches.get('m2')?.startingLineup).toMatchObject({
    goalkeeper: 'p7',
    field6: 'p8',
  });
  data.setMatch('m1', null);
  expect(data.getState().matches.get('m2')).toEqual(preparedMatch);
});

test('the interval reaches the prepared matches that have none of their own, and so does its undo', async () => {
  const data = await createSyncedStore();
  const setInterval = (match: Match, interval: 180 | 600) =>
    applyCommands(match, [[0, { type: 'setRotation', changes: { interval } }]]);
  const getIntervals = () =>
    ['m2', 'm3'].map((id) => data.getState().matches.get(id)?.rotation.interval);
  const match = createStartedMatch();
  for (const record of [
    match,
    setInterval(createMatchFixture({ id: 'm3' }), 600),
    createMatchFixture({ id: 'm2' }),
    setInterval(match, 180),
  ])
    data.setMatch(record.id, record);
  expect(getIntervals()).toEqual([180, 600]);
  data.setMatch('m1', match);
  expect(getIntervals()).toEqual([300, 600]);
});
