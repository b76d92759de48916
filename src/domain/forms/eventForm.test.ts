import {
  createLogCommand,
  createMoveCommand,
  createStartedMatch,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';

import {
  createEventFormSchema,
  createRetimeFormSchema,
  type EventFormContext,
  type EventFormValues,
  getEventValues,
} from './eventForm';
import { toTimeText } from './fields';

const MATCH = createStartedMatch([
  [60, createMoveCommand('p8', 'field1')],
  [90, createMoveCommand('p3', null)],
  [100, createMoveCommand('p4', 'field4')],
  [110, createLogCommand('save', 'p1')],
  [120, OPP_GOAL_COMMAND],
  [130, { type: 'logEvent', details: { type: 'goal', playerId: null } }],
]);
const CONTEXT: EventFormContext = {
  match: MATCH,
  describeError: (code) => code,
  describeRefusal: ({ reason, playerId }) => `${reason} ${playerId}`,
  describeHalfEnd: (durationSec) => `halfEnd ${durationSec}`,
  getNowMs: () => toEpochMs(200),
};
const ABSENT_PLAYER = { playerId: 'p11', shirtNumber: 11, name: 'Kim' };
const VALUES = getEventValues(MATCH, { type: 'goal', playerId: 'p9', half: 1, clockSec: 125 });

function parseValues(changes: Partial<EventFormValues>) {
  return createEventFormSchema(CONTEXT, undefined, [ABSENT_PLAYER]).safeParse({
    ...VALUES,
    ...changes,
  });
}

test.each(MATCH.events)('the unchanged values of $type $id give the same event', (event) => {
  const { id, sequence: _sequence, ...draft } = event;
  const values = getEventValues(MATCH, event, event);
  expect(createEventFormSchema(CONTEXT, event, []).parse(values)).toEqual({
    type: 'editEvent',
    eventId: id,
    draft,
  });
});

// prettier-ignore
test.each<[Partial<EventFormValues>, object]>([
  [{ type: 'oppTwoMin' }, {}],
  [{ type: 'sevenGoal', playerId: '' }, { playerId: null }],
  [{ type: 'playerDeparture' }, { playerId: 'p9' }],
  [{ type: 'sub' }, { slotId: 'field1', inId: 'p9', outId: 'p8' }],
  [{ type: 'sub', playerId: '' }, { slotId: 'field1', inId: null, outId: 'p8' }],
  // p4 held field3 until the swap at 1:40.
  [{ type: 'sub', selection: { playerId: 'p4', slotId: 'field4' }, time: toTimeText(30) },
    { slotId: 'field3', inId: 'p9', outId: 'p4', clockSec: 30 }],
  [{ type: 'slotSwap', selection: { playerId: 'p4', slotId: 'field4' }, time: toTimeText(30) },
    { slotId: 'field3', otherSlotId: 'goalkeeper', clockSec: 30 }],
  [{ type: 'sub', selection: { playerId: null, slotId: 'field2' }, time: toTimeText(30) },
    { slotId: 'field2', inId: 'p9', outId: null, clockSec: 30 }],
])('%j adds an event with %j', (changes, expectedFields) => {
  expect(parseValues(changes).data).toEqual({
    type: 'addEvent',
    draft: { type: changes.type, half: 1, clockSec: 125, ...expectedFields },
  });
});

test('the arrival of a player outside the match adds the player', () => {
  expect(parseValues({ type: 'playerArrival', playerId: 'p11' }).data).toEqual({
    type: 'logArrival',
    player: ABSENT_PLAYER,
    time: { half: 1, clockSec: 125 },
  });
});

test.each<[Partial<EventFormValues>, string, string]>([
  [{ type: 'miss', playerId: '' }, 'playerId', 'playerMissing'],
  [{ type: 'miss', playerId: 'p11' }, 'playerId', 'playerMissing'],
  [{ type: 'save' }, 'playerId', 'saveByFieldPlayer p9'],
  [{ type: 'sub', playerId: 'p7' }, 'playerId', 'playerAlreadyOnCourt p7'],
  [{ type: 'sub', time: toTimeText(30) }, 'selection', 'playerNotOnCourt p8'],
  [{ type: 'slotSwap', time: toTimeText(30) }, 'selection', 'playerNotOnCourt p8'],
  [{ type: 'slotSwap', otherSelection: VALUES.selection }, 'otherSelection', 'slotsEqual'],
  [{ time: { minutes: '1', seconds: '60' } }, 'time', 'timeInvalid'],
  [{ time: toTimeText(201) }, 'time', 'halfEnd 200'],
])('%j has an error at %s: %s', (changes, field, message) => {
  expect(parseValues(changes).error?.issues).toMatchObject([{ path: [field], message }]);
});

test("a group's refusal is an error of its time", () => {
  const schema = createRetimeFormSchema(CONTEXT, MATCH.events.slice(0, 2));
  expect(schema.parse({ time: toTimeText(30) })).toMatchObject({ eventIds: ['e1', 'e2'] });
  expect(schema.safeParse({ time: toTimeText(201) }).error?.issues).toMatchObject([
    { path: ['time'], message: 'halfEnd 200' },
  ]);
});
