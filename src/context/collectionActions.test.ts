import { getDefaultFormation } from '@/domain/formations/presets';
import { findRosterEntry } from '@/domain/match/match';
import { formatPlayer } from '@/domain/squad/player';
import { createMatchInState, createPlayerFixtures } from '@test/matchFixtures';
import {
  createMemoryStorage,
  createStorageEntries,
  type StorageEntries,
} from '@test/memoryStorage';

import { createFormationActions, createSquadActions } from './collectionActions';
import { createDataStore, selectMatch } from './dataStore';

const MATCHES = (['setup', 'running', 'finished'] as const).map((state) =>
  createMatchInState(state, { id: state }),
);

async function launchApp(entries: StorageEntries) {
  const data = createDataStore(createMemoryStorage(entries));
  await data.loadData();
  return { state: data.getState(), ...createSquadActions(data), ...createFormationActions(data) };
}

test('addPlayers appends players with distinct ids', async () => {
  const entries = {};
  const { addPlayers } = await launchApp(entries);
  addPlayers([{ shirtNumber: 7, name: 'Sam' }]);
  addPlayers(createPlayerFixtures(2));
  expect((await launchApp(entries)).state.players.map(formatPlayer)).toEqual([
    '7 Sam',
    '1 Ada',
    '2 Ben',
  ]);
});

test.each([
  [{ shirtNumber: 17, name: 'Samuel' }, ['17 Samuel', '7 Samuel', '7 Sam']],
  [{ deleted: true }, [undefined, '7 Sam', '7 Sam']],
])(
  'updatePlayer stores %j in the squad and the unfinished matches',
  async (changes, expectedLabels) => {
    const entries = await createStorageEntries({ matches: MATCHES });
    const app = await launchApp(entries);
    app.updatePlayer(app.state.players[6]!, changes);
    const { state } = await launchApp(entries);
    const rosterEntries = MATCHES.map(({ id }) => findRosterEntry(selectMatch(state, id), 'p7'));
    expect(state.players[6]).toMatchObject({ id: 'p7', ...changes });
    expect(rosterEntries.map((entry) => entry && formatPlayer(entry))).toEqual(expectedLabels);
  },
);

test('rebuildSquad recovers the players once and keeps the damaged record', async () => {
  const entries = await createStorageEntries({ matches: MATCHES });
  entries['sevenline:0:players:1'] = '{"schemaV';
  const { rebuildSquad } = await launchApp(entries);
  expect([rebuildSquad().length, rebuildSquad().length]).toEqual([10, 0]);
  expect((await launchApp(entries)).state.players).toEqual(createPlayerFixtures());
  expect(entries['sevenline:0:players:1']).toBe('{"schemaV');
});

test('formations are added, replaced at their index and deleted', async () => {
  const entries = {};
  const { saveFormation, deleteFormation } = await launchApp(entries);
  const formation = { ...getDefaultFormation(6), preset: false };
  for (const id of ['f1', 'f2', 'f3']) saveFormation({ ...formation, id, name: id });
  saveFormation({ ...formation, id: 'f1', name: 'Wide' });
  deleteFormation('f2');
  expect((await launchApp(entries)).state.formations.map(({ name }) => name)).toEqual([
    'Wide',
    'f3',
  ]);
});
