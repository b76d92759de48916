import { createMatchFixture, createStartedMatch } from '@test/matchFixtures';
import { createMemoryStorage, createStorageEntries } from '@test/memoryStorage';

import { createDataStore } from './dataStore';
import { startDaySync } from './daySync';

test("a departure reaches its own team's prepared match, until its match is deleted", async () => {
  const data = createDataStore(createMemoryStorage(await createStorageEntries({})));
  startDaySync(data);
  await data.loadData().then(data.waitForHistory);
  const preparedMatch = createMatchFixture({ id: 'm2' });
  const otherTeamMatch = createMatchFixture({ id: 'm3', teamId: 't2' });
  const startedMatch = createStartedMatch([[5, { type: 'logDeparture', playerId: 'p2' }]]);
  for (const match of [preparedMatch, otherTeamMatch, startedMatch]) data.setMatch(match.id, match);
  expect(data.getState().matches.get('m2')?.startingLineup.field1).toBe('p8');
  expect(data.getState().matches.get('m3')).toBe(otherTeamMatch);
  data.setMatch('m1', null);
  expect(data.getState().matches.get('m2')).toEqual(preparedMatch);
});
