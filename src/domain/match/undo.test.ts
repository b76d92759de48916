import {
  createArrivalCommand,
  createLogCommand,
  createMatchFixture,
  createMoveCommand,
  createSetupFixture,
  getEventTimes,
  getPlayerState,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';
import { dispatchCommand, dispatchUndo, type UndoState } from '@test/undoFixtures';

import { getFormations } from '../formations/presets';
import { createRange } from '../math';
import { getElapsedSec } from './clock';
import type { Command } from './commands';
import { replayMatch } from './replay';
import { applyUndoStep, findUndoStep } from './undo';

type Step = [offsetSec: number, action: Command | 'undo'];

const START: Step = [0, { type: 'start' }];
const GOAL: Step = [50, createLogCommand('goal', 'p7')];
const STOP: Step = [100, { type: 'stop' }];
const FORMATION_COMMAND: Command = { type: 'setFormation', formation: getFormations(6)[1]! };

function runSteps(...steps: Step[]): UndoState {
  return steps.reduce<UndoState>(
    (state, [offsetSec, action]) =>
      action === 'undo'
        ? dispatchUndo(state, toEpochMs(offsetSec))
        : dispatchCommand(state, action, toEpochMs(offsetSec)),
    { match: createMatchFixture(), history: [] },
  );
}

describe('undoing a clock command', () => {
  it('costs no time after a mistaken Stop, for 15 s', () => {
    const { match } = runSteps(START, GOAL, STOP, [115, 'undo']);
    expect(match).toMatchObject({ state: 'running', events: [{ type: 'goal' }] });
    expect(getElapsedSec(match, toEpochMs(115))).toBe(115);
  });

  it.each([115.001, 99])('skips it at offsetSec %d and undoes the latest event', (offsetSec) => {
    const { match } = runSteps(START, GOAL, STOP, [offsetSec, 'undo']);
    expect(match).toMatchObject({ state: 'paused', clockSec: 100, events: [] });
  });

  it.each<Command>([
    { type: 'callTimeout' },
    { type: 'adjustClock', deltaSec: -60 },
    { type: 'endHalf', isTrimmed: true },
    { type: 'endMatch' },
  ])('restores the clock and the event times after %j', (command) => {
    const { match } = runSteps(START, [1390, OPP_GOAL_COMMAND], [1400, command], [1405, 'undo']);
    expect(match).toMatchObject({ state: 'running', currentHalf: 1, halfDurationsSec: [] });
    expect(getElapsedSec(match, toEpochMs(1405))).toBe(1405);
    expect(getEventTimes(match)).toEqual([['oppGoal', 1, 1390]]);
  });

  it('restores the lineup changes that ending at half-time dropped', () => {
    const { match } = runSteps(
      START,
      [300, { type: 'endHalf' }],
      [310, createMoveCommand('p8', 'field1')],
      [400, { type: 'endMatch' }],
      [405, 'undo'],
    );
    expect(match.state).toBe('halftime');
    expect(getEventTimes(match)).toEqual([['sub', 2, 0]]);
  });

  it('follows undoing a later deletion, and keeps a later shirt number', () => {
    const { match } = runSteps(
      START,
      GOAL,
      STOP,
      [101, { type: 'deleteEvent', eventId: 'e1' }],
      [102, { type: 'setShirtNumber', playerId: 'p7', shirtNumber: 77 }],
      [103, 'undo'],
      [104, 'undo'],
    );
    expect(match).toMatchObject({ state: 'running', events: [{ type: 'goal' }] });
    expect(getPlayerState(match, 'p7', 103).shirtNumber).toBe(77);
  });

  it.each<Command>([
    { type: 'editEvent', eventId: 'e1', draft: { type: 'oppGoal', half: 1, clockSec: 40 } },
    { type: 'updateSetup', setup: createSetupFixture({ opponent: 'Oppsal' }) },
  ])('is not offered after $type, which it would revert', (command) => {
    const { match, history } = runSteps(START, GOAL, STOP, [101, command]);
    expect(findUndoStep(match, history, toEpochMs(102))).not.toMatchObject({ kind: 'command' });
  });

  it('does not discard later halves when device time returns to an expired window', () => {
    const { match } = runSteps(
      START,
      STOP,
      [130, FORMATION_COMMAND],
      [200, { type: 'resume' }],
      [1300, { type: 'endHalf' }],
      [105, 'undo'],
      [106, 'undo'],
    );
    expect(match).toMatchObject({
      state: 'halftime',
      halfDurationsSec: [1200],
      formationName: '6-0',
    });
  });
});

describe('undoing an event', () => {
  it('removes the event logged last, whatever its time, and needs no history', () => {
    const draft = { type: 'oppGoal', half: 1, clockSec: 10 } as const;
    const { match } = runSteps(START, GOAL, [60, { type: 'addEvent', draft }]);
    const state = dispatchUndo({ match, history: [] }, toEpochMs(900));
    expect(getEventTimes(state.match)).toEqual([['goal', 1, 50]]);
  });

  it('removes an event by id after it moved and another was logged', () => {
    const event = runSteps(START, GOAL).match.events[0]!;
    const { match, history } = runSteps(
      START,
      GOAL,
      [51, { type: 'adjustClock', deltaSec: -60 }],
      [53, OPP_GOAL_COMMAND],
    );
    const state = applyUndoStep(match, history, { kind: 'event', event });
    expect(getEventTimes(state.match)).toEqual([['oppGoal', 1, 2]]);
    expect(getElapsedSec(state.match, toEpochMs(54))).toBe(3);
  });

  it('removes a timeout after 15 s without restarting the clock', () => {
    const { match } = runSteps(START, [100, { type: 'callTimeout' }], [116, 'undo']);
    expect(match).toMatchObject({ state: 'timeout', clockSec: 100, events: [] });
  });

  it('removes a late arrival from the replay', () => {
    const { match } = runSteps(START, [100, createArrivalCommand(11)], [101, 'undo']);
    expect(replayMatch(match, toEpochMs(101)).players).toHaveLength(10);
  });

  it('never reuses an id', () => {
    const { match } = runSteps(
      START,
      STOP,
      [101, OPP_GOAL_COMMAND],
      [102, 'undo'],
      [103, 'undo'],
      [104, OPP_GOAL_COMMAND],
    );
    expect(match).toMatchObject({ state: 'running', events: [{ id: 'e2' }] });
  });
});

describe('undo order', () => {
  it.each([
    [1, 'paused', '5-1', 1],
    [2, 'paused', '6-0', 1],
    [3, 'running', '6-0', 1],
    [4, 'running', '6-0', 0],
    [5, 'running', '6-0', 0],
  ])('after %i steps: state %s, formation %s, %i events', (undoCount, ...expected) => {
    const { match } = runSteps(
      START,
      GOAL,
      STOP,
      [101, FORMATION_COMMAND],
      [102, OPP_GOAL_COMMAND],
      ...createRange(undoCount).map((): Step => [105, 'undo']),
    );
    expect([match.state, match.formationName, match.events.length]).toEqual(expected);
  });

  it('undoes a change to startingLineup only before Start', () => {
    const move: Step = [-600, createMoveCommand('p8', 'field1')];
    expect(runSteps(move, [60, 'undo']).match.startingLineup.field1).toBe('p2');
    const { match, history } = runSteps(move, START);
    expect(findUndoStep(match, history, toEpochMs(60))).toBeNull();
  });

  it('does not put a player who has left the roster back in startingLineup', () => {
    const { match, history } = runSteps([0, createMoveCommand('p8', 'field1')]);
    const roster = match.roster.filter((entry) => entry.playerId !== 'p2');
    const state = dispatchUndo({ match: { ...match, roster }, history }, toEpochMs(60));
    expect(Object.values(state.match.startingLineup)).toEqual(['p1', 'p3', 'p4', 'p5', 'p6', 'p7']);
  });

  it('keeps the latest 30 entries', () => {
    const { history } = runSteps(
      ...createRange(35).map((offsetSec): Step => [offsetSec, FORMATION_COMMAND]),
    );
    expect(history).toHaveLength(30);
    expect(history[0]?.appliedAtMs).toBe(toEpochMs(6));
  });
});

it.each<Command>([
  { type: 'deleteEvent', eventId: 'e1' },
  {
    type: 'editEvent',
    eventId: 'e1',
    draft: { type: 'miss', playerId: 'p2', half: 1, clockSec: 5 },
  },
])('undoes $type itself, and not the latest event', (command) => {
  const steps: Step[] = [START, GOAL, [60, OPP_GOAL_COMMAND], [70, command], [80, 'undo']];
  expect(getEventTimes(runSteps(...steps).match)).toEqual([
    ['goal', 1, 50],
    ['oppGoal', 1, 60],
  ]);
  expect(getEventTimes(runSteps(...steps, [90, 'undo']).match)).toEqual([['goal', 1, 50]]);
});
