import { readFileSync } from 'node:fs';

import { serializeBackup } from '@/domain/backup/backup';
import { getDefaultFormation } from '@/domain/formations/presets';
import { createRange } from '@/domain/math';
import { DEFAULT_CHOICES } from '@/domain/merge/mergeTypes';
import { serializeMatchCsv } from '@/domain/reports/matchCsv';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getSeasonStats } from '@/domain/stats/seasonStats';
import { createFakeServices } from '@test/fakeServices';
import {
  BASE_MS,
  createLogCommand,
  createMatchInState,
  createMoveCommand,
  createPlayerFixtures,
  createStartedMatch,
} from '@test/matchFixtures';
import {
  createBackupFixture,
  createMemoryStorage,
  createStorageEntries,
  type StorageEntries,
} from '@test/memoryStorage';

import { createBackupActions } from './backupActions';
import { createDataStore } from './dataStore';
import { selectMatch } from './selectors';

const STORAGE_ERROR = new Error('storage call rejected');
const MERGE_OPTIONS = { ...DEFAULT_CHOICES, defaultTeamName: 'My team' };
const OLD_DATA = {
  matches: [createMatchInState('running'), createMatchInState('finished', { id: 'm2' })],
};
const BACKUP = createBackupFixture({
  players: createPlayerFixtures(12),
  formations: [{ ...getDefaultFormation(6), id: 'f1', name: 'Wide', preset: false }],
  settings: { ...DEFAULT_SETTINGS, language: 'nb' },
  matches: [createMatchInState('finished'), createMatchInState('paused', { id: 'm3' })],
});
const OLD_CONTENTS = {
  playerCount: 10,
  formationCount: 0,
  language: 'device',
  matchStates: { m1: 'running', m2: 'finished' },
  unreadableRecords: [],
};
const NEW_CONTENTS = {
  playerCount: 12,
  formationCount: 1,
  language: 'nb',
  matchStates: { m1: 'finished', m3: 'paused' },
  unreadableRecords: [],
};

function createApp(entries: StorageEntries) {
  const storage = createMemoryStorage(entries);
  const data = createDataStore(storage);
  const services = createFakeServices(storage);
  return { data, ...services, ...createBackupActions(data, services) };
}

type App = ReturnType<typeof createApp>;

async function launchApp(entries: StorageEntries): Promise<App> {
  const app = createApp(entries);
  await app.data.loadData();
  return app;
}

function getContents({ data }: App) {
  const { players, formations, settings, matches, unreadableRecords } = data.getState();
  return {
    playerCount: players.length,
    formationCount: formations.length,
    language: settings.language,
    matchStates: Object.fromEntries([...matches].map(([id, { state }]) => [id, state])),
    unreadableRecords,
  };
}

async function exportText(app: App): Promise<string> {
  await Promise.all([app.exportBackup(), jest.runAllTimersAsync()]);
  return app.shareFile.mock.lastCall![0].text;
}

async function restoreText(app: App, text: string): Promise<void> {
  app.pickFile.mockResolvedValue({ sizeBytes: text.length, readText: async () => text });
  const result = await app.pickBackup();
  if (!result?.ok) throw new Error(`pickBackup returned ${JSON.stringify(result)}`);
  await app.mergeBackup(result.value, MERGE_OPTIONS);
  await jest.runAllTimersAsync();
}

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});
beforeEach(() => jest.useFakeTimers({ now: BASE_MS }));
afterEach(() => jest.useRealTimers());

describe('exportBackup', () => {
  it('gives identical stats and CSVs when 600 matches are restored into empty storage', async () => {
    const matches = createRange(600).map((matchNumber) =>
      createStartedMatch(
        [
          [matchNumber, createLogCommand('goal', 'p7')],
          [900, createMoveCommand('p9', 'field6')],
          [1200, { type: 'endMatch' }],
        ],
        { id: `m${matchNumber}` },
      ),
    );
    function getReports({ data }: App) {
      const loadedMatches = matches.map(({ id }) => selectMatch(data.getState(), id));
      const stats = getSeasonStats(data.getState().players, loadedMatches, BASE_MS);
      return {
        stats: stats.map(({ appearances, ...totals }) => ({
          ...totals,
          matchCount: appearances.length,
        })),
        csvTexts: loadedMatches.map((match) => serializeMatchCsv(match, BASE_MS, 'comma')),
      };
    }
    const [source, target] = [
      await launchApp(await createStorageEntries({ matches })),
      await launchApp({}),
    ];
    expect(source.data.getState().isHistoryLoaded).toBe(false);
    await restoreText(target, await exportText(source));
    const reports = getReports(target);
    expect(reports).toEqual(getReports(source));
    expect(reports.stats[6]).toMatchObject({
      matchCount: 600,
      courtSec: 540_000,
      benchSec: 180_000,
      counts: { goal: 600 },
    });
    expect(reports.csvTexts[599]).toContain('\r\n1,00:10:00,goal,7,Sam,,,1,0\r\n');
  }, 20_000);

  it('records lastBackupAt only if the file was shared', async () => {
    const app = await launchApp({});
    app.shareFile.mockRejectedValueOnce(new Error('shareFile rejected'));
    await expect(app.exportBackup()).rejects.toThrow('shareFile rejected');
    for (const shareResult of ['cancelled', 'unknown'] as const) {
      app.shareFile.mockResolvedValueOnce(shareResult);
      expect(await app.exportBackup()).toMatchObject({ shareResult });
    }
    expect(app.data.getState().settings.lastBackupAt).toBeNull();
    await app.exportBackup();
    expect(app.data.getState().settings.lastBackupAt).toBe('2025-03-15T10:00:00.000Z');
  });

  it.each(['match:m2', 'players:1', 'formations:1', 'settings:1'])(
    'carries the raw text of %s through a restore',
    async (key) => {
      for (const [reason, rawText] of [
        ['damaged', '{"schemaVersion":1,"na'],
        ['newerVersion', '{"schemaVersion":3,"name":"Zoë"}'],
      ] as const) {
        const source = await launchApp({
          ...(await createStorageEntries(OLD_DATA)),
          [`sevenline:0:${key}`]: rawText,
        });
        const text = await exportText(source);
        expect(JSON.parse(text).unreadableRecords).toEqual([{ key, reason, rawText }]);
        const target = await launchApp({});
        await restoreText(target, text);
        expect(getContents(target)).toEqual(getContents(source));
        expect(await target.storage.getItem(`sevenline:1:${key}`)).toBe(rawText);
      }
    },
  );

  it('retries a read that fails while it waits for the history', async () => {
    const matches = createRange(9).map((matchNumber) =>
      createMatchInState('finished', { id: `m${matchNumber}` }),
    );
    const app = await launchApp(await createStorageEntries({ matches }));
    jest.spyOn(app.storage, 'getItem').mockRejectedValueOnce(STORAGE_ERROR);
    const backup = JSON.parse(await exportText(app));
    expect([backup.matches.length, backup.unreadableRecords]).toEqual([9, []]);
  });

  it('holds everything in memory when storage has become unreadable', async () => {
    const entries = await createStorageEntries(OLD_DATA);
    const source = createApp(entries);
    const getItem = jest.spyOn(source.storage, 'getItem').mockImplementation(async (key) => {
      if (key === 'sevenline:0:players:1') throw STORAGE_ERROR;
      return entries[key] ?? null;
    });
    await source.data.loadData();
    getItem.mockRejectedValue(STORAGE_ERROR);
    const text = await exportText(source);
    expect(JSON.parse(text).unreadableRecords).toEqual([
      { key: 'players:1', reason: 'readFailed', rawText: null },
    ]);
    const target = await launchApp({});
    await restoreText(target, text);
    expect(getContents(target)).toEqual({ ...OLD_CONTENTS, playerCount: 0 });
  });

  it('shares no file if the data could not be opened', async () => {
    const app = createApp(await createStorageEntries(OLD_DATA));
    jest.spyOn(app.storage, 'getAllKeys').mockRejectedValue(STORAGE_ERROR);
    await app.data.loadData();
    await expect(app.exportBackup()).rejects.toThrow('isHistoryLoaded is false');
    expect(app.shareFile).toHaveBeenCalledTimes(0);
  });
});

describe('pickBackup', () => {
  const text = serializeBackup(BACKUP);

  it.each([
    ['damaged', text.slice(0, -1), 1000, 1],
    ['unknownFormat', '{"schemaVersion":1,"players":[]}', 1000, 1],
    ['newerVersion', text.replace('"schemaVersion":2', '"schemaVersion":3'), 1000, 1],
    ['tooLarge', text, 52_428_801, 0],
  ])(
    'reports a file as %s and changes nothing',
    async (reason, fileText, sizeBytes, expectedReadCount) => {
      const entries = await createStorageEntries(OLD_DATA);
      const app = await launchApp(entries);
      const readText = jest.fn(async () => fileText);
      app.pickFile.mockResolvedValue({ sizeBytes, readText });
      expect(await app.pickBackup()).toEqual({ ok: false, reason });
      expect(readText).toHaveBeenCalledTimes(expectedReadCount);
      expect([getContents(app), entries]).toEqual([
        OLD_CONTENTS,
        await createStorageEntries(OLD_DATA),
      ]);
    },
  );

  it('resolves to null when the picker is cancelled', async () => {
    expect(await (await launchApp({})).pickBackup()).toBeNull();
  });
});

describe('restoreBackup', () => {
  type Fault = (applyWrite: () => Promise<void>) => Promise<void>;
  const FAULTS = {
    rejected: () => Promise.reject(STORAGE_ERROR),
    'applied and rejected': (applyWrite) => applyWrite().then(() => Promise.reject(STORAGE_ERROR)),
    'never settled': () => new Promise(() => {}),
  } satisfies Record<string, Fault>;

  function injectFault({ storage }: App, writeNumber: number, fault: Fault): void {
    const { setItem, multiRemove } = storage;
    let writeCount = 0;
    const runWrite: Fault = (applyWrite) =>
      ++writeCount === writeNumber ? fault(applyWrite) : applyWrite();
    storage.setItem = (key, value) => runWrite(() => setItem(key, value));
    storage.multiRemove = (keys) => runWrite(() => multiRemove(keys));
  }

  // Writes 1-8 are the records, 9 is the head and 10 removes the dataset of the earlier restore.
  it.each(Object.entries(FAULTS))(
    'leaves the old or the new data if any write is %s',
    async (faultName, fault) => {
      for (const writeNumber of createRange(10)) {
        const entries = await createStorageEntries();
        const app = await launchApp(entries);
        await app.restoreBackup(createBackupFixture(OLD_DATA));
        const previousEntries = { ...entries };
        const isCommitted = writeNumber === 10;
        const expectedContents = isCommitted ? NEW_CONTENTS : OLD_CONTENTS;
        const onRejected = jest.fn();
        injectFault(app, writeNumber, fault);
        app.restoreBackup(BACKUP).catch(onRejected);
        await jest.runAllTimersAsync();
        expect(getContents(app)).toEqual(expectedContents);
        expect(onRejected).toHaveBeenCalledTimes(isCommitted ? 0 : 1);
        if (!isCommitted && faultName !== 'never settled') expect(entries).toEqual(previousEntries);
        const relaunched = await launchApp(entries);
        expect(getContents(relaunched)).toEqual(expectedContents);

        // The next restore inherits no record: 6 new keys, 8 kept keys and the head remain.
        await relaunched.restoreBackup(createBackupFixture());
        expect([getContents(relaunched).matchStates, Object.keys(entries).length]).toEqual([
          {},
          15,
        ]);
      }
    },
  );

  it('can be undone and redone, keeping the changes made to either dataset', async () => {
    const entries = await createStorageEntries(OLD_DATA);
    const app = await launchApp(entries);
    async function expectContents(contents: object, restoreAction: string | null) {
      for (const instance of [app, await launchApp(entries)]) {
        expect([getContents(instance), instance.data.getState().restoreAction]).toEqual([
          contents,
          restoreAction,
        ]);
      }
    }
    await expect(app.toggleRestore()).rejects.toThrow('head has no previousDatasetId');
    await expectContents(OLD_CONTENTS, null);
    await app.restoreBackup(BACKUP);
    app.data.updateSettings({ language: 'de' });
    await expectContents({ ...NEW_CONTENTS, language: 'de' }, 'undo');
    await app.toggleRestore();
    app.data.setMatch('m2', null);
    await expectContents({ ...OLD_CONTENTS, matchStates: { m1: 'running' } }, 'redo');
    await app.toggleRestore();
    await expectContents({ ...NEW_CONTENTS, language: 'de' }, 'undo');
    await app.toggleRestore();
    await expectContents({ ...OLD_CONTENTS, matchStates: { m1: 'running' } }, 'redo');
  });

  it('is refused while a change is not stored', async () => {
    const app = await launchApp(await createStorageEntries(OLD_DATA));
    injectFault(app, 1, FAULTS.rejected);
    app.data.setMatch('m1', createMatchInState('paused'));
    await expect(app.restoreBackup(BACKUP)).rejects.toThrow('pending writes');
    expect(getContents(app).matchStates).toEqual({ m1: 'paused', m2: 'finished' });
  });

  it('is refused while another restore runs', async () => {
    const app = await launchApp({});
    const results = await Promise.allSettled(
      [BACKUP, createBackupFixture(OLD_DATA)].map(app.restoreBackup),
    );
    expect(getContents(app)).toEqual(NEW_CONTENTS);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('does not continue on the replaced dataset if the new one cannot be opened', async () => {
    const entries = await createStorageEntries(OLD_DATA);
    const app = await launchApp(entries);
    const getAllKeys = jest.spyOn(app.storage, 'getAllKeys').mockImplementation(async () => {
      if (!entries['sevenline:head:1:1:0']) return Object.keys(entries);
      // The ticker can write at any time.
      app.data.setMatch('m1', createMatchInState('running'));
      throw STORAGE_ERROR;
    });
    await app.restoreBackup(BACKUP);
    expect(app.data.getState().status).toBe('failed');
    getAllKeys.mockRestore();
    await app.data.loadData();
    expect([app.data.getState().status, getContents(app)]).toEqual(['ready', NEW_CONTENTS]);
  });
});

describe('mergeBackup', () => {
  const FILE = { ...BACKUP, matches: [createMatchInState('finished', { id: 'sent' })] };

  async function mergeFile(app: App): Promise<boolean> {
    const [hasChanges] = await Promise.all([
      app.mergeBackup(FILE, MERGE_OPTIONS),
      jest.runAllTimersAsync(),
    ]);
    await jest.runAllTimersAsync();
    return hasChanges;
  }

  it('keeps the history that was not loaded yet', async () => {
    const matches = createRange(41).map((index) =>
      createMatchInState('finished', { id: `m${index}` }),
    );
    const app = await launchApp(await createStorageEntries({ matches }));
    expect(app.data.getState().isHistoryLoaded).toBe(false);
    await mergeFile(app);
    expect(app.data.getState().matches.size).toBe(42);
  });

  it('keeps the language, and can be undone after the same file was merged again', async () => {
    const app = await launchApp(await createStorageEntries(OLD_DATA));
    expect([await mergeFile(app), await mergeFile(app)]).toEqual([true, false]);
    expect(getContents(app)).toEqual({
      ...NEW_CONTENTS,
      language: 'device',
      matchStates: { ...OLD_CONTENTS.matchStates, sent: 'finished' },
    });
    await app.toggleRestore();
    expect(getContents(app)).toEqual(OLD_CONTENTS);
  });

  it('keeps the changes made after the preview and during the write', async () => {
    const entries = await createStorageEntries(OLD_DATA);
    const app = await launchApp(entries);
    await app.loadRestoreSnapshot();
    app.data.setMatch('m4', createMatchInState('setup', { id: 'm4' }));
    await jest.runAllTimersAsync();
    const { setItem } = app.storage;
    jest.spyOn(app.storage, 'setItem').mockImplementationOnce((key, value) => {
      app.data.setMatch('m1', createMatchInState('paused'));
      return setItem(key, value);
    });
    await mergeFile(app);
    expect(getContents(await launchApp(entries)).matchStates).toEqual({
      m1: 'paused',
      m2: 'finished',
      m4: 'setup',
      sent: 'finished',
    });
  });

  it('finds nothing to add in the version 1 backup of a version 1 installation', async () => {
    const readFixture = (name: string) =>
      readFileSync(`test/fixtures/schema-1/${name}.json`, 'utf8');
    const app = await launchApp(JSON.parse(readFixture('storage')));
    await jest.runAllTimersAsync();
    const { matches, players, teams } = app.data.getState();
    await restoreText(app, readFixture('backup'));
    expect(matches.size).toBeGreaterThan(0);
    expect(app.data.getState()).toMatchObject({ players, teams });
    expect(app.data.getState().matches).toBe(matches);
  });

  it('is refused while a record cannot be read', async () => {
    const entries = await createStorageEntries(OLD_DATA);
    const app = createApp(entries);
    jest.spyOn(app.storage, 'getItem').mockImplementation(async (key) => {
      if (key.endsWith('match:m2')) throw STORAGE_ERROR;
      return entries[key] ?? null;
    });
    await app.data.loadData();
    await expect(mergeFile(app)).rejects.toThrow('failed read');
    expect(entries).toEqual(await createStorageEntries(OLD_DATA));
  });

  it('times out with nothing changed if a write hangs, and succeeds when repeated', async () => {
    const entries = await createStorageEntries(OLD_DATA);
    const app = await launchApp(entries);
    jest.spyOn(app.storage, 'setItem').mockReturnValueOnce(new Promise(() => {}));
    await expect(mergeFile(app)).rejects.toMatchObject({
      hasTimedOut: true,
      mayHaveChanged: false,
    });
    expect(getContents(await launchApp(entries))).toEqual(OLD_CONTENTS);
    expect(await mergeFile(app)).toBe(true);
  });
});
