import { getFormations } from '@/domain/formations/presets';
import { getElapsedMs, getTimeoutRemainingSec } from '@/domain/match/clock';
import type { Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import type { Transaction } from '@/domain/match/undo';
import { createDispatcherFixture } from '@test/dispatcherFixtures';
import {
  applyCommands,
  BASE_MS,
  createArrivalCommand,
  createLogCommand,
  createMatchFixture,
  createMatchInState,
  createMoveCommand,
  createSetupFixture,
  createStartedMatch,
  getEventTimes,
  getPlayerState,
  OPP_GOAL_COMMAND,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';
import {
  createMemoryStorage,
  createStorageEntries,
  type StorageEntries,
} from '@test/memoryStorage';

async function launchApp(entries: StorageEntries, offsetSec: number) {
  jest.setSystemTime(toEpochMs(offsetSec));
  const app = createDispatcherFixture(createMemoryStorage(entries));
  await app.data.loadData();
  const askUndo = jest.fn<void, [Transaction]>();
  app.subscribeToUndoQuestions(askUndo);
  return {
    ...app,
    askUndo,
    getToast: app.toasts.getState,
    runCommands(...commands: TimedCommand[]) {
      for (const [commandSec, command] of commands) {
        jest.setSystemTime(toEpochMs(commandSec));
        expect(app.runCommand('m1', command)).not.toBeNull();
      }
    },
    undoAt(undoSec: number, isConfirmed?: boolean) {
      jest.setSystemTime(toEpochMs(undoSec));
      app.undoStep('m1', isConfirmed);
    },
  };
}

async function launchMatch(commands: TimedCommand[], match = createStartedMatch()) {
  const app = await launchApp(await createStorageEntries({ matches: [match] }), 0);
  app.runCommands(...commands);
  return app;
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
  { type: 'retimeEvents', eventIds: ['e1'], time: { half: 1, clockSec: 30 } },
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
    ['setup', 7, { other: 0, start: 99.75 }],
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
    ['halftime', 15, { other: 0, start: 99.75, endMatch: 300, returnToPreviousHalf: 300 }],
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
        expect(match).toEqual(result?.match ?? initialMatch);
        expect([command.type, getElapsedMs(match, Date.now()) / 1000]).toEqual([
          command.type,
          expectedSec[command.type] ?? expectedSec.other,
        ]);
        if (result) acceptedCount += 1;
      }
      expect(acceptedCount).toBe(expectedCount);
    },
  );

  it('keeps a new match, its timeout countdown, an undo and a deletion', async () => {
    const entries = {};
    const app = await launchApp(entries, 0);
    app.addMatch(createMatchFixture());
    expect((await relaunchApp(entries, 0)).data.getState()).toMatchObject({
      unfinishedIds: ['m1'],
    });

    app.runCommand('m1', { type: 'start' });
    app.runCommand('m1', { type: 'callTimeout' });
    const stoppedMatch = (await relaunchApp(entries, 10)).getMatch('m1');
    expect(getTimeoutRemainingSec(stoppedMatch, Date.now())).toBe(50);

    app.undoStep('m1');
    const resumedMatch = (await relaunchApp(entries, 30)).getMatch('m1');
    expect([getElapsedMs(resumedMatch, Date.now()), resumedMatch.events]).toEqual([30_000, []]);
    app.undoStep('m1', true);
    app.undoStep('m1');
    expect(app.getToast()?.message).toBe('Nothing to undo');

    app.deleteMatch('m1');
    expect((await relaunchApp(entries, 40)).data.getState().matches.size).toBe(0);
  });

  it('asks before undoing the last event', async () => {
    const entries = await createStorageEntries({ matches: [createMatchInState('running')] });
    (await launchApp(entries, 42)).runCommand('m1', OPP_GOAL_COMMAND);
    const app = await relaunchApp(entries, 90);
    app.undoStep('m1');
    expect(app.askUndo.mock.calls).toMatchObject([
      [{ events: [{ type: 'oppGoal', clockSec: 42 }] }],
    ]);
    expect(app.getMatch('m1').events).toHaveLength(1);
    app.undoStep('m1', true);
    expect(app.getMatch('m1').events).toEqual([]);
  });
});

const GOAL = createLogCommand('goal', 'p7');
const SUBSTITUTION = createMoveCommand('p8', 'field1');
const SUSPENSION = createLogCommand('twoMin', 'p3');

describe('undoStep', () => {
  it.each<[string, Command]>([
    ['Goal · 7 Sam', GOAL],
    ['Stop', { type: 'stop' }],
    ['Team timeout', { type: 'callTimeout' }],
    ['Half-time', { type: 'endHalf' }],
    ['−1 min', { type: 'adjustClock', deltaSec: -60 }],
    ['Clock set to 07:30', { type: 'adjustClock', deltaSec: 350 }],
    ['Deleted: Goal · 7 Sam', { type: 'deleteEvent', eventId: 'e1' }],
    ['Edited: Opposition goal', { type: 'editEvent', eventId: 'e1', draft: DRAFT }],
    ['New number: 22 Ben', { type: 'setShirtNumber', playerId: 'p2', shirtNumber: 22 }],
    ['Edit match', { type: 'updateSetup', setup: createSetupFixture({ opponent: 'Lakeside' }) }],
    ['Formation · 5-1', { type: 'setFormation', formation: getFormations(6)[1]! }],
    ['Not here yet · 9 Zoë', { type: 'markAbsent', playerId: 'p9' }],
    [
      '2 substitutions',
      {
        type: 'movePlayers',
        moves: [
          { playerId: 'p8', slotId: 'field1' },
          { playerId: 'p9', slotId: 'field2' },
        ],
      },
    ],
  ])('reverses "%s" and keeps the goal before it', async (expectedLabel, command) => {
    const app = await launchMatch([[10, GOAL]]);
    const expectedMatch = app.getMatch('m1');
    app.runCommands([100, command]);
    app.undoAt(115);
    expect(app.getToast()?.message).toBe(`Undone: ${expectedLabel}`);
    expect(app.getMatch('m1')).toBe(expectedMatch);
  });

  it.each(['stop', 'callTimeout'] as const)(
    'asks 16 s after %s, then runs the clock',
    async (type) => {
      const app = await launchMatch([
        [300, SUBSTITUTION],
        [900, { type }],
      ]);
      app.undoAt(916);
      expect(app.askUndo.mock.calls).toMatchObject([[{ command: { type } }]]);
      expect(app.readClockSec('m1')).toBe(900);
      app.undoAt(920, true);
      expect(app.readClockSec('m1')).toBe(920);
      expect(getEventTimes(app.getMatch('m1'))).toEqual([['sub', 1, 300]]);
    },
  );

  it("lets the toast's Redo restore each undone step", async () => {
    const app = await launchMatch([
      [10, GOAL],
      [20, OPP_GOAL_COMMAND],
    ]);
    const expectedMatch = app.getMatch('m1');
    app.undoAt(30);
    app.undoAt(31);
    app.getToast()!.action!.onPress();
    expect(app.getToast()).not.toHaveProperty('onUndo');
    app.getToast()!.action!.onPress();
    expect(app.getMatch('m1')).toBe(expectedMatch);
    expect(app.getToast()).toEqual({ message: 'Redone: Opposition goal', matchId: 'm1' });
  });

  it('goes two steps back after a deletion was undone from its toast', async () => {
    const app = await launchMatch([
      [5, SUBSTITUTION],
      [10, OPP_GOAL_COMMAND],
      [20, GOAL],
      [30, { type: 'deleteEvent', eventId: 'e3' }],
    ]);
    app.showUndoToast('m1');
    app.getToast()!.onUndo!();
    app.undoAt(31);
    app.undoAt(32);
    expect(getEventTimes(app.getMatch('m1'))).toEqual([['sub', 1, 5]]);
  });
});

describe('a correction', () => {
  it('of −1 min and +1 min restores court time and the countdown, and reports both', async () => {
    const app = await launchMatch([
      [600, SUBSTITUTION],
      [600, SUSPENSION],
    ]);
    const results = [-60, 60, 60, 60].map((deltaSec) => {
      app.runCommands([610, { type: 'adjustClock', deltaSec }]);
      app.showCorrectionToast('m1');
      const match = app.getMatch('m1');
      return [
        app.getToast()?.message,
        getPlayerState(match, 'p2', 610).courtSec,
        getPlayerState(match, 'p3', 610).suspensionRemainingSec,
      ];
    });
    expect(results).toEqual([
      ['−1 min · 2 events moved', 550, 120],
      ['+1 min · 2 events moved', 600, 110],
      [undefined, 600, 50],
      ['+1 min · Two minutes are up: 3 Cleo', 600, 0],
    ]);
  });

  it('of a finished half to 2:00 and 20:00 leaves every event at its own time', async () => {
    const app = await launchMatch([
      [300, GOAL],
      [600, SUBSTITUTION],
      [1200, { type: 'endHalf' }],
      [1210, { type: 'setHalfDuration', half: 1, durationSec: 120 }],
      [1290, { type: 'setHalfDuration', half: 1, durationSec: 1200 }],
    ]);
    app.showCorrectionToast('m1', true);
    expect(app.getToast()?.message).toBe('Half 1 set to 20:00 · 2 events moved');
    expect(getEventTimes(app.getMatch('m1'))).toEqual([
      ['goal', 1, 300],
      ['sub', 1, 600],
    ]);
  });
});

describe('a toast', () => {
  it('is retired by a command, by a replaced record and by opening another match', async () => {
    const app = await launchMatch([]);
    for (const outdateToast of [
      () => app.runCommand('m1', { type: 'stop' }),
      () => app.data.setMatch('m1', createStartedMatch()),
      () => app.retireOtherToasts('m2'),
    ]) {
      app.runCommands([10, GOAL]);
      app.showUndoToast('m1');
      app.retireOtherToasts('m1');
      expect(app.getToast()?.message).toBe('Goal · 7 Sam');
      outdateToast();
      expect(app.getToast()).toBeNull();
    }
  });

  it('offers no Undo after a command that changed nothing', async () => {
    const app = await launchMatch([
      [10, GOAL],
      [20, { type: 'updateSetup', setup: createSetupFixture() }],
    ]);
    app.showUndoToast('m1');
    expect(app.getToast()).toBeNull();
  });

  it('shares its space with announcements, which outlast a command', async () => {
    const app = await launchMatch(
      [
        [10, SUSPENSION],
        [10, createLogCommand('red', 'p4')],
        [69, GOAL],
      ],
      createStartedMatch([], { suspensionSec: 60 }),
    );
    app.showUndoToast('m1');
    jest.advanceTimersByTime(1000);
    app.ticker.syncTime();
    const expectedText = 'The minute is up: 3 Cleo\nThe team may refill for 4 Dina';
    expect(app.getToast()).toMatchObject({
      message: 'Goal · 7 Sam',
      announcement: expectedText,
      onUndo: expect.any(Function),
    });
    app.runCommand('m1', { type: 'stop' });
    expect(app.getToast()).toEqual({ message: expectedText, isError: false });
    jest.advanceTimersByTime(7000);
    expect(app.getToast()).toBeNull();
  });
});
