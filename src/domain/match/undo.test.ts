import {
  createLogCommand,
  createMatchFixture,
  createMoveCommand,
  createSetupCommand,
  getEventTimes,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';
import { type Action, dispatchAction } from '@test/undoFixtures';

import { getFormations } from '../formations/presets';
import { getElapsedSec } from './clock';
import type { Command } from './commands';
import {
  EMPTY_UNDO_LOG,
  findUndoTransaction,
  type LoggedMatch,
  needsUndoConfirmation,
  transformLoggedMatch,
} from './undo';

type Step = [offsetSec: number, action: Action | 'restart'];

const GOAL: Step = [50, createLogCommand('goal', 'p7')];
const GOAL_DRAFT = { type: 'goal', playerId: 'p7', half: 1, clockSec: 50 } as const;

/** Starts a match at offsetSec 0 and runs steps. */
function runSteps(...steps: Step[]): LoggedMatch {
  return [[0, { type: 'start' }] as Step, ...steps].reduce<LoggedMatch>(
    (state, [offsetSec, action]) =>
      action === 'restart'
        ? { ...state, log: EMPTY_UNDO_LOG }
        : dispatchAction(state, action, toEpochMs(offsetSec)),
    { match: createMatchFixture(), log: EMPTY_UNDO_LOG },
  );
}

function isConfirmationNeeded(state: LoggedMatch, offsetSec: number): boolean {
  const nowMs = toEpochMs(offsetSec);
  return needsUndoConfirmation(findUndoTransaction(state, nowMs)!, nowMs);
}

describe.each<Command>([
  { type: 'stop' },
  { type: 'callTimeout' },
  { type: 'adjustClock', deltaSec: -60 },
  { type: 'endHalf', isTrimmed: true },
  { type: 'endMatch' },
])('undoing %j', (command) => {
  const steps: Step[] = [
    [1390, createMoveCommand('p8', 'field1')],
    [1400, command],
  ];

  it('asks once it is over 15 s old', () => {
    expect(isConfirmationNeeded(runSteps(...steps), 1415)).toBe(false);
    expect(isConfirmationNeeded(runSteps(...steps), 1416)).toBe(true);
  });

  it('costs no time and keeps the earlier substitution', () => {
    const { match } = runSteps(...steps, [1416, 'undo']);
    expect(match).toMatchObject({ state: 'running', currentHalf: 1, halfDurationsSec: [] });
    expect(getElapsedSec(match, toEpochMs(1416))).toBe(1416);
    expect(getEventTimes(match)).toEqual([['sub', 1, 1390]]);
  });
});

test.each<Command>([
  { type: 'setShirtNumber', playerId: 'p7', shirtNumber: 77 },
  createSetupCommand({ opponent: 'Oppsal' }),
  { type: 'setFormation', formation: getFormations(6)[1]! },
  { type: 'editEvent', eventId: 'e1', draft: { ...GOAL_DRAFT, type: 'miss' } },
  { type: 'deleteEvent', eventId: 'e1' },
])('Undo reverses $type without asking, and not the goal before it', (command) => {
  expect(isConfirmationNeeded(runSteps(GOAL, [60, command]), 900)).toBe(false);
  expect(runSteps(GOAL, [60, command], [900, 'undo']).match).toEqual(runSteps(GOAL).match);
});

test.each<Command>([
  createSetupCommand(),
  { type: 'setFormation', formation: getFormations(6)[0]! },
  { type: 'editEvent', eventId: 'e1', draft: GOAL_DRAFT },
  { type: 'setRotation', changes: { excludedIds: [] } },
])('$type without a change leaves no undo step and keeps Redo', (command) => {
  const steps: Step[] = [GOAL, [55, OPP_GOAL_COMMAND], [56, 'undo']];
  expect(runSteps(...steps, [60, command])).toEqual(runSteps(...steps));
});

describe('with two goals undone', () => {
  const steps: Step[] = [GOAL, [60, OPP_GOAL_COMMAND], [70, 'undo'], [71, 'undo']];

  it('both can be redone', () => {
    expect(runSteps(...steps).match.events).toEqual([]);
    expect(runSteps(...steps, [72, 'redo'], [73, 'redo'])).toEqual(runSteps(...steps.slice(0, 2)));
  });

  it('the next action ends Redo', () => {
    const { match } = runSteps(...steps, [72, createLogCommand('miss', 'p2')], [73, 'redo']);
    expect(getEventTimes(match)).toEqual([['miss', 1, 72]]);
  });
});

test('after an undone deletion, two more undos go two steps back', () => {
  const { match } = runSteps(
    GOAL,
    [60, OPP_GOAL_COMMAND],
    [65, OPP_GOAL_COMMAND],
    [70, { type: 'deleteEvent', eventId: 'e3' }],
    [71, 'undo'],
    [72, 'undo'],
    [73, 'undo'],
  );
  expect(getEventTimes(match)).toEqual([['goal', 1, 50]]);
});

test('a transform from outside the match keeps the log, and is not undone', () => {
  const state = transformLoggedMatch(runSteps(GOAL), (match) => ({ ...match, teamId: 't2' }));
  expect(isConfirmationNeeded(state, 60)).toBe(false);
  expect(dispatchAction(state, 'undo', toEpochMs(60)).match).toMatchObject({
    teamId: 't2',
    events: [],
  });
});

describe('after a restart', () => {
  it('Undo asks, and removes the event logged last, whatever its time', () => {
    const draft = { type: 'oppGoal', half: 1, clockSec: 10 } as const;
    const steps: Step[] = [GOAL, [60, { type: 'addEvent', draft }], [61, 'restart']];
    expect(isConfirmationNeeded(runSteps(...steps), 62)).toBe(true);
    expect(getEventTimes(runSteps(...steps, [62, 'undo']).match)).toEqual([['goal', 1, 50]]);
  });

  it('Undo removes a whole group', () => {
    const command: Command = {
      type: 'movePlayers',
      moves: [
        { playerId: 'p8', slotId: 'field1' },
        { playerId: 'p9', slotId: 'field2' },
      ],
    };
    const { match } = runSteps(GOAL, [60, command], [61, 'restart'], [62, 'undo']);
    expect(getEventTimes(match)).toEqual([['goal', 1, 50]]);
  });

  it('an undone timeout costs no time', () => {
    const { match } = runSteps([100, { type: 'callTimeout' }], [110, 'restart'], [130, 'undo']);
    expect(match).toMatchObject({ state: 'running', events: [] });
    expect(getElapsedSec(match, toEpochMs(130))).toBe(130);
  });
});
