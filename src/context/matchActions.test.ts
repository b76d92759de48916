import { getFormations } from '@/domain/formations/presets';
import { getElapsedMs, getTimeoutRemainingSec } from '@/domain/match/clock';
import type { Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import {
  applyCommands,
  BASE_MS,
  createArrivalCommand,
  createLogCommand,
  createMatchInState,
  createMoveCommand,
  createSetupFixture,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';
import {
  createMemoryStorage,
  createStorageEntries,
  type StorageEntries,
} from '@test/memoryStorage';

import { createDataStore } from './dataStore';
import { createMatchActions } from './matchActions';
import { createTicker } from './ticker';

async function launchApp(entries: StorageEntries, offsetSec: number) {
  jest.setSystemTime(toEpochMs(offsetSec));
  const data = createDataStore(createMemoryStorage(entries));
  await data.loadData();
  return { data, ...createMatchActions(data, createTicker(data, jest.fn())) };
}

/** Copies entries synchronously, so a write that the killed app deferred is lost. */
function relaunchApp(entries: StorageEntries, offsetSec: number) {
  return launchApp({ ...entries }, offsetSec);
}

const DRAFT = { type: 'oppGoal', half: 1, clockSec: 10 } as const;
const COMMANDS: Command[] = [
  { type: 'start' },
  { type: 'stop' },
  { type: 'resume' },
  { type: 'callTimeout' },
  { type: 'adjustClock', deltaSec: 60 },
  { type: 'endHalf' },
  { type: 'endMatch' },
  { type: 'returnToPreviousHalf' },
  { type: 'reopen' },
  { type: 'setHalfDuration', half: 1, durationSec: 200 },
  createLogCommand('goal', 'p7'),
  { type: 'addEvent', draft: DRAFT },
  { type: 'editEvent', eventId: 'e1', draft: { ...DRAFT, clockSec: 20 } },
  { type: 'deleteEvent', eventId: 'e1' },
  { type: 'restoreEvent', event: { ...DRAFT, id: 'e9', sequence: 9 } },
  createMoveCommand('p8', 'field1'),
  { type: 'moveSlot', slotId: 'field1', x: 0.2, y: 0.3 },
  { type: 'setFormation', formation: getFormations(6)[1]! },
  createArrivalCommand(11),
  { type: 'logDeparture', playerId: 'p2' },
  { type: 'setShirtNumber', playerId: 'p2', shirtNumber: 22 },
  { type: 'updateSetup', setup: createSetupFixture({ opponent: 'Lakeside' }) },
];

beforeEach(() => jest.useFakeTimers({ now: BASE_MS }));
afterEach(() => jest.useRealTimers());

describe('a relaunch after a kill', () => {
  // Each command runs at offsetSec 400.25 and the relaunch is at 500. The values are the clock's
  // seconds by command type; "other" applies to the types that are not listed.
  it.each<[Match['state'], number, Record<string, number>]>([
    ['setup', 6, { other: 0, start: 99.75 }],
    [
      'running',
      17,
      {
        other: 500,
        stop: 400.25,
        callTimeout: 400.25,
        adjustClock: 560,
        endHalf: 0,
        endMatch: 400,
      },
    ],
    ['paused', 17, { other: 300, resume: 399.75, adjustClock: 360, endHalf: 0 }],
    ['timeout', 16, { other: 300, resume: 399.75, adjustClock: 360, endHalf: 0 }],
    ['halftime', 16, { other: 0, start: 99.75, endMatch: 300, returnToPreviousHalf: 300 }],
    ['finished', 8, { other: 300, setHalfDuration: 200 }],
  ])(
    'in state %s keeps each of its %i commands and the clock',
    async (state, expectedCount, expectedSec) => {
      const initialMatch = applyCommands(
        createMatchInState(state),
        state === 'setup' ? [] : [[300, { type: 'addEvent', draft: DRAFT }]],
      );
      let acceptedCount = 0;
      for (const command of COMMANDS) {
        const entries = await createStorageEntries({ matches: [initialMatch] });
        const result = (await launchApp(entries, 400.25)).runCommand('m1', command);
        const match = (await relaunchApp(entries, 500)).getMatch('m1');
        expect(match).toEqual(result.ok ? result.match : initialMatch);
        expect([command.type, getElapsedMs(match, Date.now()) / 1000]).toEqual([
          command.type,
          expectedSec[command.type] ?? expectedSec.other,
        ]);
        if (result.ok) acceptedCount += 1;
      }
      expect(acceptedCount).toBe(expectedCount);
    },
  );

  it('keeps a new match, its timeout countdown, an undo and a deletion', async () => {
    const entries = {};
    const app = await launchApp(entries, 0);
    app.addMatch('m1', createSetupFixture());
    expect((await relaunchApp(entries, 0)).data.getState()).toMatchObject({
      unfinishedIds: ['m1'],
      settings: { lastMatchId: 'm1' },
    });

    app.runCommand('m1', { type: 'start' });
    app.runCommand('m1', { type: 'callTimeout' });
    const stoppedMatch = (await relaunchApp(entries, 10)).getMatch('m1');
    expect(getTimeoutRemainingSec(stoppedMatch, Date.now())).toBe(50);

    expect(app.undoCommand('m1', 'endHalf')).toBe(false);
    expect(app.undoCommand('m1', 'callTimeout')).toBe(true);
    const resumedMatch = (await relaunchApp(entries, 30)).getMatch('m1');
    expect([getElapsedMs(resumedMatch, Date.now()), resumedMatch.events]).toEqual([30_000, []]);
    expect(app.findLastStep('m1')).toBeNull();

    app.deleteMatch('m1');
    expect((await relaunchApp(entries, 40)).data.getState().matches.size).toBe(0);
  });

  it('can undo the last event', async () => {
    const entries = await createStorageEntries({ matches: [createMatchInState('running')] });
    (await launchApp(entries, 42)).runCommand('m1', OPP_GOAL_COMMAND);
    const app = await relaunchApp(entries, 90);
    const step = app.findLastStep('m1')!;
    expect(step).toMatchObject({ event: { type: 'oppGoal', clockSec: 42 } });
    app.undoStep('m1', step);
    expect(app.getMatch('m1').events).toEqual([]);
  });
});
