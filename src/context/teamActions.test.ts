import fc from 'fast-check';

import type { Command } from '@/domain/match/commands';
import { createRange } from '@/domain/math';
import { createTeam } from '@/domain/teams/team';
import { loadActions, loadState } from '@test/actionsDriver';
import { createFakeServices } from '@test/fakeServices';
import { getPropertyParameters } from '@test/matchArbitraries';
import {
  BASE_MS,
  createMatchInState,
  createPlayerFixtures,
  OPP_GOAL_COMMAND,
} from '@test/matchFixtures';
import {
  createMemoryStorage,
  createStorageEntries,
  type StorageEntries,
} from '@test/memoryStorage';

import { type Actions, createAppContextValue } from './appContext';
import { createDataStore, type DataState } from './dataStore';
import { selectSquad, selectTeam, selectTeamMatches } from './selectors';
import { createTeamActions } from './teamActions';

const TEAM_IDS = ['t1', 't2'];

const createSquad = (teamId: string) =>
  createPlayerFixtures().map((player) => ({ ...player, teamId, id: teamId + player.id }));

/** Two teams with the same names and shirt numbers. */
function createEntries(finishedCount = 1): Promise<StorageEntries> {
  const states = [
    'setup',
    'running',
    ...createRange(finishedCount).map(() => 'finished' as const),
  ] as const;
  return createStorageEntries({
    teams: TEAM_IDS.map((teamId) => createTeam(teamId, teamId)),
    players: TEAM_IDS.flatMap(createSquad),
    matches: TEAM_IDS.flatMap((teamId) =>
      states.map((state, index) =>
        createMatchInState(state, {
          id: `${teamId}m${index}`,
          teamId,
          players: createSquad(teamId),
        }),
      ),
    ),
  });
}

const getTeamData = (state: DataState, teamId: string) => ({
  team: state.teams.find(({ id }) => id === teamId),
  players: selectSquad(state, teamId),
  matches: Object.fromEntries(selectTeamMatches(state, teamId).map((match) => [match.id, match])),
});

const DELETED_TEAM_DATA = { team: undefined, players: [], matches: {} };
const COMMANDS: Command[] = [{ type: 'start' }, OPP_GOAL_COMMAND, { type: 'endMatch' }];

/** Returns what can be done in the current team. index selects the player and the match. */
function getOperations(actions: Actions, index: number): (() => unknown)[] {
  const state = actions.getData();
  const teamId = selectTeam(state).id;
  const selectIds = (items: { id: string }[]) =>
    items.length > 0 ? [items[index % items.length]!.id] : [];
  const identity = { shirtNumber: 1 + (index % 12), name: `Name ${index}` };
  return [
    () => actions.applySquadChanges({ additions: [identity] }).undo,
    () => actions.updateTeam(teamId, { name: identity.name, statsPeriod: 'today' }),
    () => (index % 2 === 0 ? actions.addTeam(identity.name) : actions.deleteTeam(teamId)),
    ...selectIds(selectSquad(state)).flatMap((id) => [
      () => actions.applySquadChanges({ updates: [{ id, ...identity, deleted: false }] }).undo,
      () => actions.startNewSeason([id]),
      () => actions.renameInPastMatches(id, identity.name),
    ]),
    ...selectIds(selectTeamMatches(state)).flatMap((id) => [
      ...COMMANDS.map((command) => () => actions.runCommand(id, command)),
      () => actions.undoStep(id, true),
      () => actions.deleteMatch(id),
    ]),
  ];
}

afterEach(() => jest.useRealTimers());

test('no action in one team, nor its later undo, changes another team', async () => {
  const initialEntries = await createEntries();
  jest.useFakeTimers({ now: BASE_MS + 400_000 });
  const indexArbitrary = fc.noBias(fc.nat(1000));
  const stepArbitrary = fc.tuple(indexArbitrary, indexArbitrary, indexArbitrary);
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15 }), async (steps) => {
      const storage = createMemoryStorage({ ...initialEntries });
      const { actions } = createAppContextValue(createFakeServices(storage));
      await actions.loadData();
      const undoSteps: [teamId: string, undo: () => unknown][] = [];

      async function expectIsolation(teamId: string, operation: () => unknown): Promise<void> {
        const before = actions.getData();
        const result = await operation();
        if (typeof result === 'function') undoSteps.push([teamId, () => result()]);
        for (const { id } of before.teams.filter((team) => team.id !== teamId)) {
          expect(getTeamData(actions.getData(), id)).toEqual(getTeamData(before, id));
        }
      }

      for (const [teamIndex, operationIndex, itemIndex] of steps) {
        const { teams } = actions.getData();
        const currentTeamId = teams[teamIndex % teams.length]!.id;
        actions.updateSettings({ currentTeamId });
        const operations = getOperations(actions, itemIndex);
        await expectIsolation(currentTeamId, operations[operationIndex % operations.length]!);
      }
      for (const undoStep of undoSteps) await expectIsolation(...undoStep);
    }),
    getPropertyParameters(25),
  );
});

test('addTeam keeps the first team of a new installation and selects the new one', async () => {
  const entries = {};
  (await loadActions(entries)).addTeam('Girls 2015');
  const state = await loadState(entries);
  expect(state.teams.map(({ name }) => name)).toEqual(['', 'Girls 2015']);
  expect(selectTeam(state).name).toBe('Girls 2015');
});

test('deleteTeam deletes the matches that are not loaded yet, and keeps the only team', async () => {
  const entries = await createEntries(10);
  const data = createDataStore(createMemoryStorage(entries));
  await data.loadData();
  expect(data.getState().isHistoryLoaded).toBe(false);
  await Promise.all(TEAM_IDS.map(createTeamActions(data).deleteTeam));
  const state = await loadState(entries);
  expect(getTeamData(state, 't1')).toEqual(DELETED_TEAM_DATA);
  expect(selectTeamMatches(state)).toHaveLength(12);
});

test('a deleteTeam that is interrupted after any write can be repeated', async () => {
  const entries = await createEntries();
  const snapshots: StorageEntries[] = [];
  const storage = createMemoryStorage(entries);
  const { data, deleteTeam } = await loadActions(entries, {
    ...storage,
    setItem(key, value) {
      snapshots.push({ ...entries });
      return storage.setItem(key, value);
    },
    multiRemove(keys) {
      snapshots.push({ ...entries });
      return storage.multiRemove(keys);
    },
  });
  const expectedData = getTeamData(data.getState(), 't2');
  await deleteTeam('t1');
  expect(snapshots.length).toBeGreaterThan(4);
  for (const snapshot of snapshots) {
    const restarted = await loadActions(snapshot);
    expect(restarted.data.getState().teams.map(({ name }) => name)).toEqual(TEAM_IDS);
    await restarted.deleteTeam('t1');
    const state = await loadState(snapshot);
    expect(TEAM_IDS.map((id) => getTeamData(state, id))).toEqual([DELETED_TEAM_DATA, expectedData]);
  }
});

test('startNewSeason starts the Stats period today, and is undone', async () => {
  const { data, startNewSeason } = await loadActions(await createEntries());
  jest.useFakeTimers({ now: BASE_MS });
  const before = getTeamData(data.getState(), 't1');
  const undo = startNewSeason(['t1p1', 't1p7']);
  const { team, players, matches } = getTeamData(data.getState(), 't1');
  expect(team).toMatchObject({ statsPeriod: 'fromDate', statsFromDate: '2025-03-15' });
  expect(players.filter(({ deleted }) => deleted).map(({ name }) => name)).toEqual(['Ada', 'Sam']);
  expect(matches.t1m0!.roster).toHaveLength(8);
  expect(matches.t1m2).toBe(before.matches.t1m2);
  undo();
  expect(getTeamData(data.getState(), 't1')).toEqual(before);
});
