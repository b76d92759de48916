import fc from 'fast-check';

import { findRosterEntry, matchSchema } from '@/domain/match/match';
import { formatPlayer } from '@/domain/squad/player';
import { loadActions, loadState } from '@test/actionsDriver';
import { getPropertyParameters } from '@test/matchArbitraries';
import { createMatchInState, createPlayerFixtures } from '@test/matchFixtures';
import { createStorageEntries } from '@test/memoryStorage';

import type { DataState } from './dataStore';
import { selectMatch } from './selectors';

const MATCHES = (['setup', 'running', 'finished'] as const).map((state) =>
  createMatchInState(state, { id: state }),
);

const getRosterLabels = (state: DataState, playerId: string) =>
  MATCHES.map(({ id }) => findRosterEntry(selectMatch(state, id), playerId)).map(
    (entry) => entry && formatPlayer(entry),
  );

test.each([
  [{ shirtNumber: 17, name: 'Samuel' }, ['17 Samuel', '7 Samuel', '7 Sam']],
  [{ deleted: true }, [undefined, '7 Sam', '7 Sam']],
])('%j is stored in the squad and the unfinished matches', async (changes, expectedLabels) => {
  const entries = await createStorageEntries({ matches: MATCHES });
  (await loadActions(entries)).applySquadChanges({ updates: [{ id: 'p7', ...changes }] });
  const state = await loadState(entries);
  expect(state.players[6]).toMatchObject({ id: 'p7', ...changes });
  expect(getRosterLabels(state, 'p7')).toEqual(expectedLabels);
});

test('undo restores exactly the players and the matches', async () => {
  const players = createPlayerFixtures().map((player, index) => ({
    ...player,
    deleted: index > 7,
  }));
  const customMatch = createMatchInState('setup', {
    players: players
      .slice(0, 8)
      .map((player) => ({ ...player, shirtNumber: 12 - player.shirtNumber })),
  });
  const dayDepartures = { playerIds: [], lineup: customMatch.startingLineup };
  const matches = [...MATCHES, { ...customMatch, dayDepartures }];
  const entries = await createStorageEntries({ players, matches });
  const identity = {
    shirtNumber: fc.integer({ min: 1, max: 12 }),
    name: fc.constantFrom('Sam', 'Ida'),
  };
  const update = fc.record(
    { id: fc.constantFrom(...players.map(({ id }) => id)), deleted: fc.boolean(), ...identity },
    { requiredKeys: ['id'] },
  );
  const changesArbitrary = fc.record({
    additions: fc.array(fc.record(identity), { maxLength: 2 }),
    updates: fc.array(update),
  });
  await fc.assert(
    fc.asyncProperty(changesArbitrary, async (changes) => {
      const { data, applySquadChanges } = await loadActions({ ...entries });
      const before = data.getState();
      const { undo } = applySquadChanges(changes);
      for (const match of data.getState().matches.values()) {
        const { roster } = matchSchema.parse(match);
        expect(new Set(roster.map((entry) => entry.shirtNumber)).size).toBe(roster.length);
      }
      undo();
      expect(data.getState().players).toEqual(before.players);
      expect(data.getState().matches).toEqual(before.matches);
    }),
    getPropertyParameters(100),
  );
});

test('undo keeps later changes, and reclaims neither a number nor a slot', async () => {
  const { data, applySquadChanges } = await loadActions(
    await createStorageEntries({ matches: MATCHES }),
  );
  const { undo } = applySquadChanges({ updates: [{ id: 'p7', deleted: true }] });
  applySquadChanges({ updates: [{ id: 'p8', shirtNumber: 7, name: 'Hugh' }] });
  data.transformMatches(['setup'], (match) => ({
    ...match,
    startingLineup: { ...match.startingLineup, field6: 'p8' },
  }));
  undo();
  const state = data.getState();
  expect(state.players.slice(6, 8).map(formatPlayer)).toEqual(['8 Sam', '7 Hugh']);
  expect(getRosterLabels(state, 'p7')).toEqual(['8 Sam', '7 Sam', '7 Sam']);
  expect(selectMatch(state, 'setup').startingLineup.field6).toBe('p8');
});

test.each([
  ['setup', 0],
  ['running', 7],
  ['finished', 7],
] as const)('undo of 7 additions who are in a %s match leaves %i', async (state, expectedCount) => {
  const entries = {};
  const { data, applySquadChanges } = await loadActions(entries);
  const { addedPlayers, undo } = applySquadChanges({ additions: createPlayerFixtures(7) });
  data.setMatch('m1', createMatchInState(state, { players: addedPlayers }));
  undo();
  const stored = await loadState(entries);
  expect(stored.players).toEqual(addedPlayers.slice(0, expectedCount));
  expect(selectMatch(stored, 'm1').roster).toHaveLength(expectedCount);
});

test('renameInPastMatches stores the name in every match, and is undone', async () => {
  const entries = await createStorageEntries({ matches: MATCHES });
  const undo = await (await loadActions(entries)).renameInPastMatches('p7', 'Samuel');
  expect(getRosterLabels(await loadState(entries), 'p7')).toEqual(Array(3).fill('7 Samuel'));
  undo();
  expect(getRosterLabels(await loadState(entries), 'p7')).toEqual(Array(3).fill('7 Sam'));
});

test('renameInPastMatches updates the state once', async () => {
  const { data, renameInPastMatches } = await loadActions(
    await createStorageEntries({ matches: MATCHES }),
  );
  const listener = jest.fn();
  data.subscribe(listener);
  await renameInPastMatches('p7', 'Samuel');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('rebuildSquad recovers the players once', async () => {
  const entries = await createStorageEntries({ players: [], matches: MATCHES });
  const { rebuildSquad } = await loadActions(entries);
  expect([rebuildSquad().length, rebuildSquad().length]).toEqual([10, 0]);
  expect((await loadState(entries)).players).toEqual(createPlayerFixtures());
});
