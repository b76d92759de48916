import dayjs from 'dayjs';
import { AppState } from 'react-native';

import { getElapsedMs, getTimeoutRemainingSec, isOvertimeExcessive } from '@/domain/match/clock';
import type { Match } from '@/domain/match/match';
import { createRange } from '@/domain/math';
import { createDispatcherFixture } from '@test/dispatcherFixtures';
import {
  createLogCommand,
  createMatchFixture,
  createMatchInState,
  createMoveCommand,
  createStartedMatch,
  getEventTimes,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';
import { createMemoryStorage, createStorageEntries } from '@test/memoryStorage';

const MATCH_KEY = 'sevenline:0:match:m1';
const HOUR_MS = 3_600_000;

async function launchTicker(match: Match, offsetSec: number) {
  jest.useFakeTimers({ now: toEpochMs(offsetSec) });
  const entries = await createStorageEntries({
    matches: [match, createMatchInState('paused', { id: 'm2' })],
  });
  const storage = createMemoryStorage(entries);
  const setItem = jest.spyOn(storage, 'setItem');
  const addEventListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  // performance.now() is the milliseconds since launch, and ignores setSystemTime.
  const alerts: [type: string, uptimeMs: number][] = [];
  const actions = createDispatcherFixture(storage, ({ type }) =>
    alerts.push([type, performance.now()]),
  );
  const { data, ticker } = actions;
  const stopTicks = ticker.startTicks();
  await data.loadData().then(ticker.syncTime);
  return {
    ...actions,
    data,
    alerts,
    stopTicks,
    enterForeground: () => addEventListener.mock.lastCall![1]('active'),
    getClockMs: () => getElapsedMs(actions.getMatch('m1'), data.getState().nowMs),
    getStoredClockMs: () => getElapsedMs(JSON.parse(entries[MATCH_KEY]!), Date.now()),
    getWrittenKeys: () => setItem.mock.calls.map(([key]) => key),
  };
}

function shiftDeviceTime(deltaMs: number): void {
  jest.setSystemTime(Date.now() + deltaMs);
}

afterEach(() => jest.useRealTimers());

describe('ticks', () => {
  it('fall on the match second, also after a stop and a resume', async () => {
    const app = await launchTicker(createStartedMatch(), 10.3);
    const sampleClockMs = (delayMs: number) => {
      jest.advanceTimersByTime(delayMs);
      return app.getClockMs();
    };
    expect([699, 1, 999, 1, 250].map(sampleClockMs)).toEqual([
      10_300, 11_000, 11_000, 12_000, 12_000,
    ]);
    app.runCommand('m1', { type: 'stop' });
    await jest.advanceTimersByTimeAsync(5100);
    app.runCommand('m1', { type: 'resume' });
    expect([749, 1, 1000].map(sampleClockMs)).toEqual([12_250, 13_000, 14_000]);
  });

  it('come once a minute with no clock counting, and end when stopped', async () => {
    const { data, stopTicks } = await launchTicker(createMatchInState('paused'), 400);
    const onChange = jest.fn();
    data.subscribe(onChange);
    jest.advanceTimersByTime(180_000);
    expect(onChange).toHaveBeenCalledTimes(3);
    stopTicks();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('format no date for prepared matches, and move them to the next day at midnight', async () => {
    // BASE_MS is far from midnight in every time zone between UTC-9 and UTC+13.
    const app = await launchTicker(createStartedMatch(), 0);
    for (const index of createRange(20)) app.addMatch(createMatchFixture({ id: `n${index}` }));
    const formatDate = jest.spyOn(dayjs.prototype, 'format');
    jest.advanceTimersByTime(59_000);
    expect(formatDate).not.toHaveBeenCalled();
    shiftDeviceTime(24 * HOUR_MS);
    app.enterForeground();
    expect([app.getMatch('m1').date, app.getMatch('n20').date]).toEqual([
      '2025-03-15',
      '2025-03-16',
    ]);
    expect(formatDate).toHaveBeenCalledTimes(1);
    formatDate.mockRestore();
  });

  it("write nothing, while an event writes its match's key once", async () => {
    const app = await launchTicker(createStartedMatch(), 0);
    for (const command of [
      OPP_GOAL_COMMAND,
      createLogCommand('twoMin', 'p3'),
      createMoveCommand('p8', 'field1'),
    ]) {
      app.runCommand('m1', command);
      await jest.advanceTimersByTimeAsync(10_000);
    }
    expect(app.getClockMs()).toBe(30_000);
    expect(app.getWrittenKeys()).toEqual([MATCH_KEY, MATCH_KEY, MATCH_KEY]);
  });
});

describe('device time that moves backwards', () => {
  it('continues a running clock from the last tick, with one write', async () => {
    const app = await launchTicker(createStartedMatch(), 100);
    shiftDeviceTime(-HOUR_MS);
    // The tick interval that contains the jump cannot be measured and is not counted.
    await jest.advanceTimersByTimeAsync(10_000);
    expect([app.getClockMs(), app.getStoredClockMs()]).toEqual([109_000, 109_000]);
    expect(app.getWrittenKeys()).toEqual([MATCH_KEY]);
  });

  it('stamps an event before the next tick with the displayed time', async () => {
    const app = await launchTicker(createStartedMatch(), 100);
    shiftDeviceTime(-HOUR_MS);
    app.runCommand('m1', OPP_GOAL_COMMAND);
    expect(getEventTimes(app.getMatch('m1'))).toEqual([['oppGoal', 1, 100]]);
  });

  it('continues from the latest event if the app was not running', async () => {
    const app = await launchTicker(createStartedMatch([[80, OPP_GOAL_COMMAND]]), -3600);
    await jest.advanceTimersByTimeAsync(5000);
    expect([app.getClockMs(), app.getStoredClockMs()]).toEqual([85_000, 85_000]);
  });

  it('continues a timeout countdown', async () => {
    const app = await launchTicker(createMatchInState('timeout'), 320);
    shiftDeviceTime(-HOUR_MS);
    app.enterForeground();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getTimeoutRemainingSec(app.getMatch('m1'), app.data.getState().nowMs)).toBe(30);
  });
});

test('device time that moves forwards counts as match time, which ending the half can trim', async () => {
  const app = await launchTicker(createStartedMatch(), 100);
  shiftDeviceTime(12 * HOUR_MS);
  app.enterForeground();
  expect([app.getClockMs(), app.getWrittenKeys()]).toEqual([43_300_000, []]);
  expect(isOvertimeExcessive(app.getMatch('m1'), Date.now())).toBe(true);
  app.runCommand('m1', { type: 'endHalf', isTrimmed: true });
  expect(app.getMatch('m1').halfDurationsSec).toEqual([1200]);
});

test.each([HOUR_MS, -HOUR_MS])('a paused clock ignores a jump of %i ms', async (deltaMs) => {
  const app = await launchTicker(createMatchInState('paused'), 400);
  shiftDeviceTime(deltaMs);
  app.enterForeground();
  expect([app.getClockMs(), app.getWrittenKeys()]).toEqual([300_000, []]);
});

describe('an alert fires once', () => {
  const match = createStartedMatch([[1070, createLogCommand('twoMin', 'p3')]]);

  it('at its deadline, despite a command and a backward jump', async () => {
    const app = await launchTicker(match, 1180);
    jest.advanceTimersByTime(20_000);
    app.runCommand('m1', OPP_GOAL_COMMAND);
    shiftDeviceTime(-15_000);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(app.alerts).toEqual([
      ['suspensionEnded', 10_000],
      ['halfLengthReached', 20_000],
    ]);
  });

  it('when a forward jump passes its deadline', async () => {
    const app = await launchTicker(match, 1100);
    shiftDeviceTime(HOUR_MS);
    jest.advanceTimersByTime(200_000);
    expect(app.alerts).toEqual([
      ['halfLengthReached', 1000],
      ['suspensionEnded', 1000],
    ]);
  });

  it('at the end of a timeout', async () => {
    const app = await launchTicker(createMatchInState('timeout'), 315.5);
    jest.advanceTimersByTime(200_000);
    expect(app.alerts).toEqual([['timeoutEnded', 44_500]]);
  });

  it('and not again after a relaunch', async () => {
    const app = await launchTicker(match, 1201);
    jest.advanceTimersByTime(200_000);
    expect(app.alerts).toEqual([]);
  });
});
