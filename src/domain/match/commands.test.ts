import {
  applyCommands,
  createArrivalCommand,
  createLogCommand,
  createMatchInState,
  createMoveCommand,
  createSetupCommand,
  createStartedMatch,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';

import { getFormations } from '../formations/presets';
import type { RefusalReason } from './commandResult';
import { applyCommand, type Command } from './commands';
import { MATCH_STATES, type MatchState } from './match';

const draft = { type: 'goal', playerId: 'p7', half: 1, clockSec: 10 } as const;

describe.each(MATCH_STATES)('in state %s', (state) => {
  const STARTED_ONLY = { setup: 'matchNotStarted' } as const;
  const UNFINISHED_ONLY = { finished: 'notApplicable' } as const;
  const LIVE_ONLY = { ...STARTED_ONLY, ...UNFINISHED_ONLY };
  const cases: [Command, Partial<Record<MatchState, RefusalReason>>][] = [
    [OPP_GOAL_COMMAND, LIVE_ONLY],
    [{ type: 'addEvent', draft }, STARTED_ONLY],
    [{ type: 'editEvent', eventId: 'e1', draft: { ...draft, clockSec: 20 } }, STARTED_ONLY],
    [{ type: 'deleteEvent', eventId: 'e1' }, STARTED_ONLY],
    [{ type: 'retimeEvents', eventIds: ['e1'], time: { half: 1, clockSec: 5 } }, STARTED_ONLY],
    [{ type: 'deleteEvents', eventIds: ['e1'] }, STARTED_ONLY],
    [{ type: 'markAbsent', playerId: 'p9' }, {}],
    [{ type: 'setRotation', changes: { interval: 'off' } }, {}],
    [createMoveCommand('p8', 'field1'), UNFINISHED_ONLY],
    [{ type: 'moveSlot', slotId: 'field1', x: 0.5, y: 0.1 }, UNFINISHED_ONLY],
    [{ type: 'setFormation', formation: getFormations(6)[1]! }, UNFINISHED_ONLY],
    [createArrivalCommand(11), UNFINISHED_ONLY],
    [{ type: 'logDeparture', playerId: 'p7' }, LIVE_ONLY],
    [{ type: 'setShirtNumber', playerId: 'p7', shirtNumber: 77 }, {}],
    [createSetupCommand({ opponent: 'Oppsal' }), {}],
  ];

  it.each(
    cases.map(
      ([command, refusals]) => [command.type, refusals[state] ?? 'changed', command] as const,
    ),
  )('%s gives %s', (_, expectedOutcome, command) => {
    const match = applyCommands(
      createMatchInState(state),
      state === 'setup' ? [] : [[300, { type: 'addEvent', draft }]],
    );
    const originalJson = JSON.stringify(match);
    const result = applyCommand(match, command, toEpochMs(310));
    const isChanged = result.ok && JSON.stringify(result.match) !== originalJson;
    expect(result.ok ? isChanged && 'changed' : result.reason).toBe(expectedOutcome);
    expect(JSON.stringify(match)).toBe(originalJson);
  });
});

describe('values that matchSchema would reject', () => {
  const player = { playerId: 'p11', shirtNumber: 11, name: 'Kim' };

  it.each<[string, MatchState, Command]>([
    ['slot position NaN', 'running', { type: 'moveSlot', slotId: 'field1', x: NaN, y: 0.5 }],
    ['deltaSec NaN', 'running', { type: 'adjustClock', deltaSec: NaN }],
    ['deltaSec 1e11', 'running', { type: 'adjustClock', deltaSec: 1e11 }],
    ['an empty excluded id', 'running', { type: 'setRotation', changes: { excludedIds: [''] } }],
    ['shirtNumber 100', 'running', { type: 'setShirtNumber', playerId: 'p7', shirtNumber: 100 }],
    [
      'arrival with number 0',
      'running',
      { type: 'logArrival', player: { ...player, shirtNumber: 0 } },
    ],
    ['arrival without a name', 'running', { type: 'logArrival', player: { ...player, name: '' } }],
    ['5 halves', 'running', createSetupCommand({ halves: 5 })],
    ['halfLengthSec 0', 'running', createSetupCommand({ halfLengthSec: 0 })],
    ['an invalid date', 'finished', createSetupCommand({ date: 'Invalid Date' })],
    ['an unknown starter', 'setup', createSetupCommand({ startingLineup: { field1: 'p99' } })],
  ])('refuses %s', (_, state, command) => {
    const result = applyCommand(createMatchInState(state), command, toEpochMs(310));
    expect(result).toMatchObject({ ok: false, reason: 'notApplicable' });
  });

  it.each([
    ['playerId "p99" is not in the roster of match "m1"', createLogCommand('goal', 'p99')],
    ['slotId "field6" does not exist in format 4', createMoveCommand('p8', 'field6')],
  ])('throws: %s', (message, command) => {
    const match = createStartedMatch([], { format: 4 });
    expect(() => applyCommand(match, command, toEpochMs(10))).toThrow(message);
  });
});

test('a batch applies all of its commands or none', () => {
  const match = createMatchInState('setup');
  const applyBatch = (command: Command) =>
    applyCommand(match, { type: 'batch', commands: [{ type: 'start' }, command] }, toEpochMs(0));
  expect(applyBatch(OPP_GOAL_COMMAND)).toMatchObject({
    match: { state: 'running' },
    events: [{ type: 'oppGoal', clockSec: 0 }],
  });
  expect(applyBatch(createLogCommand('save', 'p2'))).toMatchObject({ reason: 'saveByFieldPlayer' });
});
