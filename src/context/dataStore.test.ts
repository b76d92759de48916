import { getDefaultFormation } from '@/domain/formations/presets';
import { createRange } from '@/domain/math';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTeam } from '@/domain/teams/team';
import {
  BASE_MS,
  createMatchInState,
  createPlayerFixtures,
  createStartedMatch,
  OPP_GOAL_COMMAND,
} from '@test/matchFixtures';
import {
  createMemoryStorage,
  createStorageEntries,
  type StorageEntries,
} from '@test/memoryStorage';

import { createDataStore, type DataStore } from './dataStore';

const KEY_PREFIX = 'sevenline:0:';
const INDEX_KEY = `${KEY_PREFIX}unfinished`;
const STORAGE_ERROR = new Error('storage call rejected');
const FORMATION = { ...getDefaultFormation(6), id: 'f1', name: 'Wide', preset: false };
const NEW_PLAYER = createPlayerFixtures(11)[10]!;
const STORED_CONTENTS = {
  playerCount: 10,
  formationCount: 1,
  language: 'nb',
  matchIds: ['m1', 'm2'],
};

function createEntries() {
  return createStorageEntries({
    formations: [FORMATION],
    settings: { ...DEFAULT_SETTINGS, language: 'nb' },
    matches: [createMatchInState('running'), createMatchInState('finished', { id: 'm2' })],
  });
}

/** Match ids are m001, m002, ... Only m002 is unfinished. */
function createSeasonEntries(matchCount: number) {
  const [finishedMatch, runningMatch] = [createMatchInState('finished'), createStartedMatch()];
  const matches = createRange(matchCount).map((matchNumber) => ({
    ...(matchNumber === 2 ? runningMatch : finishedMatch),
    id: `m${String(matchNumber).padStart(3, '0')}`,
  }));
  return createStorageEntries({ matches });
}

function getContents(data: DataStore) {
  const { players, formations, settings, matches } = data.getState();
  return {
    playerCount: players.length,
    formationCount: formations.length,
    language: settings.language,
    matchIds: [...matches.keys()].sort(),
  };
}

/** Reading a record rejects while its name is in the returned failingNames. */
async function launchStore(entries: StorageEntries, initialFailingNames: string[] = []) {
  const failingNames = new Set(initialFailingNames);
  const storage = createMemoryStorage(entries);
  const getItem = jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
    if (failingNames.has(key.replace(KEY_PREFIX, ''))) throw STORAGE_ERROR;
    return entries[key] ?? null;
  });
  const data = createDataStore(storage);
  await data.loadData();
  return { data, storage, getItem, failingNames };
}

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});
beforeEach(() => jest.useFakeTimers({ now: BASE_MS }));
afterEach(() => jest.useRealTimers());

describe('launch', () => {
  it('opens empty storage and writes nothing', async () => {
    const entries = {};
    const { data } = await launchStore(entries);
    expect(data.getState()).toMatchObject({
      status: 'ready',
      teams: [{ name: '' }],
      isHistoryLoaded: true,
      unreadableRecords: [],
    });
    expect(entries).toEqual({});
  });

  it('reads only the match in progress of 600 at launch, and the 8 newest next', async () => {
    const { data, getItem } = await launchStore(await createSeasonEntries(600));
    expect(getContents(data).matchIds).toEqual(['m002']);
    expect(getItem).toHaveBeenCalledTimes(6);
    await jest.advanceTimersByTimeAsync(502);
    expect(getContents(data).matchIds.join(' ')).toBe(
      'm002 m593 m594 m595 m596 m597 m598 m599 m600',
    );
    expect(data.getState()).toMatchObject({ status: 'ready', isHistoryLoaded: false });
    await jest.runAllTimersAsync();
    expect([data.getState().matches.size, data.getState().isHistoryLoaded]).toEqual([600, true]);
  }, 20_000);

  it('keeps changes made while the history loads', async () => {
    const { data } = await launchStore(await createSeasonEntries(60));
    await jest.advanceTimersByTimeAsync(502);
    expect(data.getState().isHistoryLoaded).toBe(false);
    data.setMatch('m002', createMatchInState('paused', { id: 'm002' }));
    data.setMatch('m060', null);
    await jest.runAllTimersAsync();
    const { matches } = data.getState();
    expect([matches.size, matches.get('m002')?.state]).toEqual([59, 'paused']);
  });

  it.each([
    ['missing', null],
    ['stale', '{"schemaVersion":1,"matchIds":["m003","m999"]}'],
    ['truncated', '{"schemaVersion":1,"matchI'],
  ])('finds the unfinished match and rebuilds a %s index', async (_, indexText) => {
    const entries = await createSeasonEntries(20);
    if (indexText) entries[INDEX_KEY] = indexText;
    else delete entries[INDEX_KEY];
    const { data } = await launchStore(entries);
    await jest.runAllTimersAsync();
    expect(data.getState()).toMatchObject({ unfinishedIds: ['m002'], unreadableRecords: [] });
    expect(data.getState().matches.get('m002')).toMatchObject({
      state: 'running',
      clockStartedAt: BASE_MS,
    });
    expect(JSON.parse(entries[INDEX_KEY]!).matchIds).toEqual(['m002']);
  });

  it('fails without a write if getAllKeys rejects, and opens on a retry', async () => {
    const entries = await createEntries();
    const storage = createMemoryStorage(entries);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(STORAGE_ERROR);
    const data = createDataStore(storage);
    await data.loadData();
    expect(data.getState().status).toBe('failed');
    await data.loadData();
    expect([data.getState().status, getContents(data)]).toEqual(['ready', STORED_CONTENTS]);
    expect(entries).toEqual(await createEntries());
  });

  it('ignores the failure of a load that another load has completed before', async () => {
    const storage = createMemoryStorage(await createEntries());
    jest
      .spyOn(storage, 'getAllKeys')
      .mockReturnValueOnce(new Promise((_, reject) => setTimeout(reject, 500, STORAGE_ERROR)));
    const data = createDataStore(storage);
    await Promise.all([data.loadData(), data.loadData(), jest.runAllTimersAsync()]);
    expect([data.getState().status, getContents(data)]).toEqual(['ready', STORED_CONTENTS]);
  });
});

test.each([
  ['reject', () => Promise.reject(STORAGE_ERROR)],
  ['hang', () => new Promise<void>(() => {})],
])('writes that %s keep the state and store it within 10 s of recovery', async (_, setItem) => {
  const entries = await createEntries();
  const { data, storage } = await launchStore(entries);
  const getEventCount = (store: DataStore) => store.getState().matches.get('m1')?.events.length;
  const setItemSpy = jest.spyOn(storage, 'setItem').mockImplementation(setItem);
  for (const eventCount of [1, 2]) {
    data.setMatch(
      'm1',
      createStartedMatch(createRange(eventCount).map((offsetSec) => [offsetSec, OPP_GOAL_COMMAND])),
    );
  }
  data.updateSettings({ language: 'de' });
  await jest.advanceTimersByTimeAsync(60_000);
  await data.loadData();
  expect([data.getState().hasWriteFailure, getEventCount(data)]).toEqual([true, 2]);

  setItemSpy.mockRestore();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(data.getState().hasWriteFailure).toBe(false);
  const relaunched = (await launchStore(entries)).data;
  expect([getEventCount(relaunched), getContents(relaunched).language]).toEqual([2, 'de']);
});

describe.each([
  ['match:m2', { matchIds: ['m1'] }],
  ['players:1', { playerCount: 0 }],
  ['formations:1', { formationCount: 0 }],
  ['settings:1', { language: 'device' }],
])('the unreadable record %s', (recordName, expectedChanges) => {
  const key = KEY_PREFIX + recordName;

  it.each([
    ['readFailed', (text: string) => text],
    ['damaged', (text: string) => text.slice(0, -10)],
    ['newerVersion', (text: string) => text.replace('"schemaVersion":2', '"schemaVersion":3')],
  ])('is reported as %s and never overwritten', async (reason, changeText) => {
    const entries = await createEntries();
    const text = (entries[key] = changeText(entries[key]!));
    const failingNames = reason === 'readFailed' ? [recordName] : [];
    const expectedRecords = [
      { key: recordName, reason, rawText: reason === 'readFailed' ? null : text },
    ];
    const { data } = await launchStore(entries, failingNames);
    expect(data.getState().unreadableRecords).toEqual(expectedRecords);
    expect(getContents(data)).toEqual({ ...STORED_CONTENTS, ...expectedChanges });

    data.setCollection('players', [NEW_PLAYER]);
    data.setCollection('formations', [FORMATION, { ...FORMATION, id: 'f2' }]);
    data.updateSettings({ language: 'de' });
    const relaunched = (await launchStore(entries, failingNames)).data;
    expect(entries[key]).toBe(text);
    expect(relaunched.getState().unreadableRecords).toEqual(expectedRecords);
    expect(getContents(relaunched)).toMatchObject({
      playerCount: 1,
      formationCount: 2,
      language: 'de',
    });
  });

  it('opens on a retry once its read succeeds', async () => {
    const { data, failingNames } = await launchStore(await createEntries(), [recordName]);
    failingNames.clear();
    await data.loadData();
    expect([getContents(data), data.getState().unreadableRecords]).toEqual([STORED_CONTENTS, []]);
  });
});

test('a damaged match in the history is reported when the history has loaded', async () => {
  const { data } = await launchStore({
    ...(await createSeasonEntries(20)),
    [`${KEY_PREFIX}match:m001`]: '',
  });
  await jest.runAllTimersAsync();
  expect(data.getState().matches.size).toBe(19);
  expect(data.getState().unreadableRecords).toEqual([
    { key: 'match:m001', reason: 'damaged', rawText: '' },
  ]);
});

describe('a retry of failed reads', () => {
  it.each(['getItem', 'getAllKeys'] as const)(
    'keeps the loaded data if %s rejects',
    async (method) => {
      const { data, storage } = await launchStore(await createEntries(), ['match:m2']);
      jest.spyOn(storage, method).mockRejectedValue(STORAGE_ERROR);
      await data.loadData();
      expect(getContents(data)).toEqual({ ...STORED_CONTENTS, matchIds: ['m1'] });
      expect(data.getState()).toMatchObject({
        status: 'ready',
        unreadableRecords: [{ key: 'match:m2' }],
      });
    },
  );

  it('merges the record with changes that are not stored yet', async () => {
    const { data, storage, failingNames } = await launchStore(await createEntries(), ['players:1']);
    jest.spyOn(storage, 'setItem').mockRejectedValue(STORAGE_ERROR);
    data.setCollection('players', [NEW_PLAYER]);
    failingNames.clear();
    await data.loadData();
    expect(data.getState().players).toEqual(createPlayerFixtures(11));
  });

  it('does not revert a change made after a concurrent retry', async () => {
    const entries = await createEntries();
    const { data, getItem, failingNames } = await launchStore(entries, ['match:m1']);
    const staleText = entries[`${KEY_PREFIX}match:m1`]!;
    failingNames.clear();
    getItem.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500, staleText)));
    void data.loadData();
    await data.loadData();
    data.setMatch('m1', null);
    await jest.runAllTimersAsync();
    expect(getContents(data).matchIds).toEqual(['m2']);
  });
});

describe('a collection that is readable again', () => {
  it('is merged with what was written in the meantime', async () => {
    const entries = await createEntries();
    const { data } = await launchStore(entries, ['players:1', 'formations:1', 'settings:1']);
    data.setCollection('players', [NEW_PLAYER]);
    data.setCollection('formations', [{ ...FORMATION, id: 'f2' }]);
    data.updateSettings({ currentTeamId: 't1' });
    const relaunched = (await launchStore(entries)).data;
    expect(getContents(relaunched)).toEqual({
      ...STORED_CONTENTS,
      playerCount: 11,
      formationCount: 2,
    });
    expect(relaunched.getState().settings.currentTeamId).toBe('t1');

    relaunched.setCollection('formations', []);
    relaunched.updateSettings({ language: 'device' });
    expect(getContents((await launchStore(entries)).data)).toMatchObject({
      formationCount: 0,
      language: 'device',
    });
  });

  it('is one record again after its next change', async () => {
    const entries = await createEntries();
    const expectedKeys = Object.keys(entries);
    (await launchStore(entries, ['players:1'])).data.setCollection('players', [NEW_PLAYER]);
    const { data } = await launchStore(entries);
    data.setCollection('players', data.getState().players);
    await jest.runAllTimersAsync();
    expect(Object.keys(entries)).toEqual(expectedKeys);
    expect(getContents((await launchStore(entries)).data).playerCount).toBe(11);
  });

  it('keeps the name of a team that was changed while it was unnamed', async () => {
    const entries = await createStorageEntries({ teams: [createTeam('t1', 'G12')] });
    const { data, failingNames } = await launchStore(entries, ['teams:1']);
    expect(data.getState().teams).toEqual([createTeam('t1')]);
    data.setCollection('teams', [{ ...createTeam('t1'), statsPeriod: 'today' }]);
    failingNames.clear();
    await data.loadData();
    expect(data.getState().teams).toMatchObject([{ name: 'G12', statsPeriod: 'today' }]);
  });

  it('does not revert an edit made while a higher revision was unreadable', async () => {
    const entries = await createEntries();
    entries[`${KEY_PREFIX}players:2`] = entries[`${KEY_PREFIX}players:1`]!;
    const { data } = await launchStore(entries, ['players:2']);
    data.setCollection('players', [{ ...data.getState().players[0]!, name: 'Edited' }]);
    expect((await launchStore(entries)).data.getState().players[0]?.name).toBe('Edited');
  });
});

test('a damaged record is removed and no longer reported once its copy is stored', async () => {
  const [key, damagedText] = [`${KEY_PREFIX}players:1`, '{"schemaVersion":2,"pla'];
  const entries: StorageEntries = { ...(await createEntries()), [key]: damagedText };
  const { data, storage } = await launchStore(entries);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(STORAGE_ERROR);
  data.archiveDamagedRecords(data.getState().unreadableRecords);
  data.setCollection('players', [NEW_PLAYER]);
  await jest.advanceTimersByTimeAsync(1000);
  expect([entries[key], data.getState().unreadableRecords.length]).toEqual([damagedText, 1]);
  await jest.runAllTimersAsync();
  for (const store of [data, (await launchStore(entries)).data]) {
    expect(store.getState()).toMatchObject({ players: [NEW_PLAYER], unreadableRecords: [] });
  }
  expect(Object.values(entries)).toContain(damagedText);
});

test('a player or match whose team is missing gets an unnamed team', async () => {
  const entries = await createSeasonEntries(20);
  for (const [recordName, teamId] of [
    ['players:1', '"t2"'],
    ['match:m001', '"t3"'],
  ] as const) {
    entries[KEY_PREFIX + recordName] = entries[KEY_PREFIX + recordName]!.replace('"t1"', teamId);
  }
  const { data } = await launchStore(entries);
  await jest.runAllTimersAsync();
  expect(data.getState().teams.map(({ id }) => id)).toEqual(['t1', 't2', 't3']);
});

test('deleteMatches removes the records in one state update', async () => {
  const entries = await createEntries();
  const { data } = await launchStore(entries);
  const listener = jest.fn();
  data.subscribe(listener);
  data.deleteMatches(['m1', 'm2']);
  expect(listener).toHaveBeenCalledTimes(1);
  for (const store of [data, (await launchStore(entries)).data]) {
    expect([getContents(store).matchIds, store.getState().unfinishedIds]).toEqual([[], []]);
  }
});

describe('a read that hangs', () => {
  const createPendingPromise = () => new Promise<never>(() => {});

  it.each(['getAllKeys', 'getItem'] as const)(
    'in %s fails the launch within 10 s, which a retry opens',
    async (method) => {
      const storage = createMemoryStorage(await createEntries());
      const spy = jest.spyOn(storage, method).mockImplementation(createPendingPromise);
      const data = createDataStore(storage);
      void data.loadData();
      await jest.advanceTimersByTimeAsync(10_000);
      expect(data.getState().status).toBe('failed');
      spy.mockRestore();
      await data.loadData();
      expect([data.getState().status, getContents(data)]).toEqual(['ready', STORED_CONTENTS]);
    },
  );

  it('for one record lets the others open', async () => {
    const entries = await createEntries();
    const data = createDataStore({
      ...createMemoryStorage(entries),
      getItem: async (key) => (key.endsWith('m2') ? createPendingPromise() : entries[key]!),
    });
    void data.loadData();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getContents(data)).toEqual({ ...STORED_CONTENTS, matchIds: ['m1'] });
    expect(data.getState().unreadableRecords).toMatchObject([
      { key: 'match:m2', reason: 'readFailed' },
    ]);
  });

  it('for 5 s each time still opens the data, after the failure was shown', async () => {
    const entries = await createEntries();
    const data = createDataStore({
      ...createMemoryStorage(entries),
      getItem: (key) => new Promise((resolve) => setTimeout(resolve, 5000, entries[key])),
    });
    void data.loadData();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(data.getState().status).toBe('failed');
    await jest.runAllTimersAsync();
    expect([data.getState().status, getContents(data)]).toEqual(['ready', STORED_CONTENTS]);
  });

  it('in the history is reported within 10 s, and a retry loads the rest', async () => {
    const { data, getItem } = await launchStore(await createSeasonEntries(20));
    getItem.mockImplementationOnce(createPendingPromise);
    const onRejected = jest.fn();
    data.loadAllData().catch(onRejected);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onRejected).toHaveBeenCalledTimes(1);
    expect(data.getState()).toMatchObject({ isHistoryLoaded: false, hasHistoryFailure: true });
    await Promise.all([data.loadData(), jest.runAllTimersAsync()]);
    expect(data.getState()).toMatchObject({ isHistoryLoaded: true, hasHistoryFailure: false });
    expect(data.getState().matches.size).toBe(20);
  });
});
