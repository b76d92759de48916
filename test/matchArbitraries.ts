import * as fc from 'fast-check';

import { FORMATS, getSlotIds } from '@/domain/formations/formation';
import { getFormations } from '@/domain/formations/presets';
import { getHalfDurationSec } from '@/domain/match/clock';
import { isClockCommand, isClockCommandAllowed, resyncClock } from '@/domain/match/clockCommands';
import type { Command } from '@/domain/match/commands';
import {
  COUNTED_EVENT_TYPES,
  EVENT_TYPES,
  type EventDetails,
  isTeamType,
} from '@/domain/match/events';
import { type Match, SUSPENSION_LENGTHS_SEC } from '@/domain/match/match';
import { EMPTY_UNDO_LOG, type LoggedMatch, transformLoggedMatch } from '@/domain/match/undo';
import { ROTATION_INTERVALS } from '@/domain/rotation/rotationSettings';

import {
  BASE_MS,
  createMatchFixture,
  createPlayerFixtures,
  createSetupFixture,
} from './matchFixtures';
import { type Action, dispatchAction } from './undoFixtures';
import { toMatchPlayer } from '@/domain/match/setup';

/** FULL_TESTS=1 gives ten times runCount. PROPERTY_SEED and PROPERTY_RUN_COUNT override both. */
export function getPropertyParameters(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 7),
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? runCount * (process.env.FULL_TESTS ? 10 : 1)),
    // Shrinking a scenario takes minutes.
    endOnFailure: !process.env.PROPERTY_SHRINK,
  };
}

const indexArbitrary = fc.noBias(fc.nat(9999));

// Indices are resolved against the match when the step runs, so that most commands are accepted.
const stepArbitrary = fc.record({
  deltaMs: fc.oneof(
    { weight: 6, arbitrary: fc.nat(5000) },
    { weight: 3, arbitrary: fc.nat(90_000) },
    { weight: 1, arbitrary: fc.integer({ min: -120_000, max: 0 }) },
  ),
  isResynced: fc.boolean(),
  actionIndex: indexArbitrary,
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
    halves: fc.constantFrom(1, 1, 2, 2, 3, 4),
    halfLengthSec: fc.constantFrom(60, 150),
    suspensionSec: fc.constantFrom(...SUSPENSION_LENGTHS_SEC),
    playerCount: fc.integer({ min: 7, max: 10 }),
  }),
  steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = Scenario['steps'][number];

function selectItem<T>(items: readonly T[], index: number): T {
  return items[index % items.length]!;
}

function resolveOperands(step: Step, match: Match, nowMs: number) {
  const { typeIndex, playerIndex, slotIndex, eventIndex, value } = step;
  const { playerId } = selectItem(match.roster, playerIndex);
  const optionalId = value % 4 === 0 ? null : playerId;
  const otherId = selectItem(match.roster, value).playerId;
  const slotIds = getSlotIds(match.format);
  const slotId = selectItem(slotIds, slotIndex);
  const otherSlotId = selectItem(slotIds, eventIndex);
  const event = match.events.at(eventIndex % match.events.length);
  const half = (step.halfIndex % match.currentHalf) + 1;

  function createDetails(): EventDetails {
    const type = selectItem([...EVENT_TYPES, 'sub', 'sub'] as const, typeIndex);
    if (isTeamType(type)) return { type };
    if (type === 'sub') {
      return { type, slotId, inId: optionalId, outId: slotIndex % 3 === 0 ? null : otherId };
    }
    if (type === 'slotSwap') return { type, slotId, otherSlotId };
    return type === 'goal' ? { type, playerId: optionalId } : { type, playerId };
  }

  return {
    ...step,
    match,
    nowMs,
    playerId,
    otherId,
    slotId,
    otherSlotId,
    event,
    eventId: event?.id ?? 'e0',
    eventIds: match.events
      .filter(({ id, groupId }) => (groupId ?? id) === (event?.groupId ?? event?.id))
      .map(({ id }) => id),
    details: createDetails(),
    time: { half, clockSec: value % (getHalfDurationSec(match, half, nowMs) + 2) },
    isTrimmed: value % 2 === 0,
    attempt: { isGoal: typeIndex % 2 === 0, playerId: optionalId },
  };
}

type Operands = ReturnType<typeof resolveOperands>;
type CommandFactories = {
  [Type in Command['type']]: [
    weight: number,
    createFields: (operands: Operands) => Omit<Command & { type: Type }, 'type'>,
  ];
};

// The mapped type makes a command type without an entry a compile error.
// prettier-ignore
const COMMAND_FACTORIES: CommandFactories = {
  start: [30, () => ({})],
  stop: [2, () => ({})],
  resume: [10, () => ({})],
  callTimeout: [2, () => ({})],
  returnToPreviousHalf: [2, () => ({})],
  reopen: [20, () => ({})],
  confirmOvertime: [3, () => ({})],
  endHalf: [4, ({ isTrimmed }) => ({ isTrimmed })],
  endMatch: [2, ({ isTrimmed }) => ({ isTrimmed })],
  startShootout: [6, ({ isTrimmed }) => ({ isTrimmed })],
  addExtraTime: [3, ({ isTrimmed, typeIndex }) => ({ isTrimmed, periodCount: typeIndex % 2 ? 1 : 2, lengthSec: 90 })],
  adjustClock: [6, ({ value }) => ({ deltaSec: selectItem([60, -60, -60, 200, -200], value) })],
  setHalfDuration: [3, ({ time, value }) => ({ half: time.half, durationSec: value % 300 })],
  logEvent: [10, ({ details, playerId, typeIndex }) => ({
    details: details.type === 'oppGoal' || details.type === 'oppTwoMin'
      ? { type: details.type }
      : { type: selectItem(COUNTED_EVENT_TYPES, typeIndex), playerId },
  })],
  addEvent: [5, ({ details, time }) => ({ draft: { ...details, ...time } })],
  editEvent: [6, ({ event, eventId, details, time, isTrimmed }) => ({
    eventId,
    draft: event && isTrimmed ? { ...event, ...time } : { ...time, ...event, ...details },
  })],
  deleteEvent: [2, ({ eventId }) => ({ eventId })],
  retimeEvents: [2, ({ eventIds, time }) => ({ eventIds, time })],
  deleteEvents: [1, ({ eventIds }) => ({ eventIds })],
  movePlayer: [9, ({ playerId, slotId, value }) => ({ playerId, slotId: value % 6 ? slotId : null })],
  movePlayers: [4, ({ playerId, slotId, otherId, otherSlotId }) => ({
    moves: [{ playerId, slotId }, { playerId: otherId, slotId: otherSlotId }],
  })],
  moveSlot: [1, ({ slotId, value }) => ({ slotId, x: selectItem([0.3, -1, Infinity, NaN], value), y: 0.5 })],
  setFormation: [1, ({ match, value }) => ({ formation: selectItem(getFormations(match.format), value) })],
  logArrival: [4, ({ playerIndex, time, typeIndex }) => ({
    player: toMatchPlayer(selectItem(createPlayerFixtures(12), playerIndex)),
    ...(typeIndex % 3 === 0 && { time }),
  })],
  logDeparture: [2, ({ playerId }) => ({ playerId })],
  markAbsent: [3, ({ playerId, otherId, typeIndex }) => ({ playerId, replacementId: typeIndex % 3 ? otherId : undefined })],
  setShirtNumber: [1, ({ playerId, value }) => ({ playerId, shirtNumber: value % 20 })],
  logThrow: [30, ({ attempt }) => attempt],
  editThrow: [8, ({ attempt, value }) => ({ ...attempt, throwIndex: value % 3 })],
  deleteThrow: [8, ({ value }) => ({ throwIndex: value % 3 })],
  setFirstSide: [12, ({ isTrimmed }) => ({ side: isTrimmed ? 'own' : 'opponent' })],
  removeShootout: [10, () => ({})],
  setRotation: [1, ({ playerId, value }) => ({
    changes: { interval: selectItem(ROTATION_INTERVALS, value), excludedIds: [playerId] },
  })],
  updateSetup: [2, ({ typeIndex, playerIndex, halfIndex, slotIndex, value }) => ({
    setup: createSetupFixture({
      format: selectItem(FORMATS, typeIndex),
      playerCount: 7 + (playerIndex % 4),
      halves: halfIndex % 6,
      halfLengthSec: 60,
      suspensionSec: selectItem(SUSPENSION_LENGTHS_SEC, slotIndex),
      isScoreKept: value % 5 !== 0,
    }),
  })],
  batch: [4, (operands) => ({
    commands: [operands.value, operands.eventIndex].map((index) =>
      createCommand(selectItem(getCandidateTypes(operands.match).filter((type) => type !== 'batch'), index), operands),
    ),
  })],
};

export const COMMAND_TYPES = Object.keys(COMMAND_FACTORIES) as Command['type'][];

function createCommand(type: Command['type'], operands: Operands): Command {
  return { type, ...COMMAND_FACTORIES[type][1](operands) } as Command;
}

/** Repeats each type by its weight. A type that the state refuses still appears once. */
function getCandidateTypes(match: Match): Command['type'][] {
  return COMMAND_TYPES.flatMap((type) => {
    const command = { type };
    const isAllowed = isClockCommand(command)
      ? isClockCommandAllowed(command.type, match)
      : !!match.shootout || !/Throw|Side|Shootout/.test(type);
    return Array<Command['type']>(isAllowed ? COMMAND_FACTORIES[type][0] : 1).fill(type);
  });
}

function resolveAction(step: Step, { match, log }: LoggedMatch, nowMs: number): Action {
  // An undo makes another undo or a redo likely, so that runs of several steps occur.
  const logActions: Action[] = log.undone.length > 0 ? ['undo', 'redo'] : ['undo'];
  const logActionWeight = log.undone.length > 0 ? 80 : 6;
  const candidates = [
    ...getCandidateTypes(match),
    ...Array.from({ length: logActionWeight }, () => logActions).flat(),
  ] as (Command['type'] | 'undo' | 'redo')[];
  const type = selectItem(candidates, step.actionIndex);
  if (type === 'undo' || type === 'redo') return type;
  return createCommand(type, resolveOperands(step, match, nowMs));
}

export interface Transition {
  before: LoggedMatch;
  after: LoggedMatch;
  action: Action;
  nowMs: number;
}

/**
 * Runs the steps under a device time that also moves backwards, with and without resyncClock, and
 * with restarts that lose the undo log. transitions holds the steps that had an effect.
 */
export function runScenario({ options, steps }: Scenario) {
  let state: LoggedMatch = { match: createMatchFixture(options), log: EMPTY_UNDO_LOG };
  let nowMs = BASE_MS;
  const transitions = steps.flatMap((step): Transition[] => {
    nowMs += step.deltaMs;
    const resyncRecord = (match: Match) => resyncClock(match, nowMs - step.deltaMs, nowMs);
    if (step.isResynced && step.deltaMs < 0) state = transformLoggedMatch(state, resyncRecord);
    const before = step.halfIndex % 40 === 1 ? { ...state, log: EMPTY_UNDO_LOG } : state;
    const action = resolveAction(step, before, nowMs);
    state = dispatchAction(before, action, nowMs);
    return state === before ? [] : [{ before, after: state, action, nowMs }];
  });
  return { ...state, nowMs, transitions };
}
