import * as fc from 'fast-check';

import { FORMATS, getSlotIds } from '@/domain/formations/formation';
import { getFormations } from '@/domain/formations/presets';
import { getHalfDurationSec } from '@/domain/match/clock';
import {
  type ClockCommand,
  isClockCommandAllowed,
  resyncClock,
} from '@/domain/match/clockCommands';
import type { Command } from '@/domain/match/commands';
import {
  COUNTED_EVENT_TYPES,
  EVENT_TYPES,
  type EventDetails,
  type MatchEvent,
} from '@/domain/match/events';
import type { Match } from '@/domain/match/match';

import {
  BASE_MS,
  createArrivalCommand,
  createLogCommand,
  createMatchFixture,
  createMoveCommand,
  createSetupFixture,
  OPP_GOAL_COMMAND,
} from './matchFixtures';
import { dispatchCommand, dispatchUndo, type UndoState } from './undoFixtures';

/** PROPERTY_SEED and PROPERTY_RUN_COUNT override the defaults for a longer search. */
export function getPropertyParameters(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 7),
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? runCount),
  };
}

// prettier-ignore
const ACTION_WEIGHTS = {
  clock: 9, undo: 5, movePlayer: 5, logEvent: 5, addEvent: 2, editEvent: 2, moveEvent: 2,
  deleteEvent: 2, restoreEvent: 2, logArrival: 2, logDeparture: 1, logOppGoal: 1,
  setShirtNumber: 1, moveSlot: 1, setFormation: 1, updateSetup: 1,
};

type Action = keyof typeof ACTION_WEIGHTS;

const indexArbitrary = fc.noBias(fc.nat(9999));

// Indices are resolved against the match when the step runs, so that most commands are accepted.
const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action as Action),
    })),
  ),
  deltaMs: fc.oneof(
    { weight: 6, arbitrary: fc.nat(5000) },
    { weight: 3, arbitrary: fc.nat(90_000) },
    { weight: 1, arbitrary: fc.integer({ min: -120_000, max: 0 }) },
  ),
  isResynced: fc.boolean(),
  typeIndex: indexArbitrary,
  playerIndex: indexArbitrary,
  slotIndex: indexArbitrary,
  eventIndex: indexArbitrary,
  halfIndex: indexArbitrary,
  value: indexArbitrary,
});

export const scenarioArbitrary = fc.record({
  options: fc.record({
    format: fc.constantFrom(...FORMATS),
    halves: fc.integer({ min: 1, max: 4 }),
    halfLengthSec: fc.constantFrom(60, 120),
    playerCount: fc.integer({ min: 7, max: 10 }),
  }),
  steps: fc.array(stepArbitrary, { maxLength: 70, size: 'max' }),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = Scenario['steps'][number];

function selectItem<T>(items: readonly T[], index: number): T {
  return items[index % items.length]!;
}

/** Returns null when step has no command, or no event to refer to. */
function resolveCommand(
  step: Step,
  match: Match,
  deletedEvent: MatchEvent | undefined,
  nowMs: number,
): Command | null {
  const { typeIndex, playerIndex, slotIndex, halfIndex, value } = step;
  const { playerId } = selectItem(match.roster, playerIndex);
  const slotIds = getSlotIds(match.format);
  const slotId = selectItem(slotIds, slotIndex);
  const event = match.events.length > 0 ? selectItem(match.events, step.eventIndex) : null;
  const half = (halfIndex % match.currentHalf) + 1;
  const time = { half, clockSec: value % (getHalfDurationSec(match, half, nowMs) + 2) };

  function createDetails(): EventDetails {
    const type = selectItem(EVENT_TYPES, typeIndex);
    const optionalId = value % 4 === 0 ? null : playerId;
    if (type === 'oppGoal' || type === 'timeout') return { type };
    if (type === 'sub') return { type, slotId, inId: optionalId, outId: null };
    if (type === 'slotSwap') return { type, slotId, otherSlotId: selectItem(slotIds, value) };
    return type === 'goal' ? { type, playerId: optionalId } : { type, playerId };
  }

  switch (step.action) {
    case 'clock': {
      const isTrimmed = value % 2 === 0;
      const commands: ClockCommand[] = [
        { type: 'start' },
        { type: 'stop' },
        { type: 'resume' },
        { type: 'callTimeout' },
        { type: 'returnToPreviousHalf' },
        { type: 'reopen' },
        { type: 'endHalf', isTrimmed },
        { type: value % 3 === 0 ? 'endMatch' : 'endHalf', isTrimmed },
        { type: 'adjustClock', deltaSec: selectItem([60, -60], value) },
        { type: 'setHalfDuration', half, durationSec: value % 300 },
      ];
      return selectItem(
        commands.filter(({ type }) => isClockCommandAllowed(type, match.state)),
        typeIndex,
      );
    }
    case 'undo':
      return null;
    case 'movePlayer':
      return createMoveCommand(playerId, selectItem([...slotIds, null], slotIndex));
    case 'logEvent':
      return createLogCommand(selectItem(COUNTED_EVENT_TYPES, typeIndex), playerId);
    case 'logOppGoal':
      return OPP_GOAL_COMMAND;
    case 'addEvent':
      return { type: 'addEvent', draft: { ...createDetails(), ...time } };
    case 'editEvent':
    case 'moveEvent': {
      const changes = step.action === 'editEvent' ? createDetails() : time;
      return event && { type: 'editEvent', eventId: event.id, draft: { ...event, ...changes } };
    }
    case 'deleteEvent':
      return event && { type: 'deleteEvent', eventId: event.id };
    case 'restoreEvent':
      return deletedEvent ? { type: 'restoreEvent', event: deletedEvent } : null;
    case 'logArrival':
      return createArrivalCommand(6 + (playerIndex % 7));
    case 'logDeparture':
      return { type: 'logDeparture', playerId };
    case 'setShirtNumber':
      return { type: 'setShirtNumber', playerId, shirtNumber: value % 20 };
    case 'moveSlot':
      return { type: 'moveSlot', slotId, x: selectItem([0.3, -1, Infinity, NaN], value), y: 0.5 };
    case 'setFormation':
      return { type: 'setFormation', formation: selectItem(getFormations(match.format), value) };
    case 'updateSetup': {
      const options = {
        format: selectItem(FORMATS, typeIndex),
        playerCount: 7 + (playerIndex % 4),
        halves: halfIndex % 6,
        halfLengthSec: 60,
      };
      return { type: 'updateSetup', setup: createSetupFixture(options) };
    }
  }
}

export interface Transition {
  before: UndoState;
  after: UndoState;
  /** Null for an undo and for a refused command. */
  command: Command | null;
  nowMs: number;
}

/** Runs the steps under a device time that also moves backwards, with and without resyncClock. */
export function runScenario({ options, steps }: Scenario) {
  let state: UndoState = { match: createMatchFixture(options), history: [] };
  let nowMs = BASE_MS;
  let deletedEvent: MatchEvent | undefined;
  const transitions = steps.map((step): Transition => {
    nowMs += step.deltaMs;
    const match = step.isResynced
      ? resyncClock(state.match, nowMs - step.deltaMs, nowMs)
      : state.match;
    const before = { ...state, match };
    const command = resolveCommand(step, match, deletedEvent, nowMs);
    if (match.state === 'setup') deletedEvent = undefined;
    if (command?.type === 'deleteEvent') deletedEvent = selectItem(match.events, step.eventIndex);
    if (step.action === 'undo') state = dispatchUndo(before, nowMs);
    else state = command ? dispatchCommand(before, command, nowMs) : before;
    return { before, after: state, command: state === before ? null : command, nowMs };
  });
  return { match: state.match, nowMs, transitions };
}
