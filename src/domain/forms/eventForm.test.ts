import {
  createLogCommand,
  createMoveCommand,
  createStartedMatch,
  OPP_GOAL_COMMAND,
} from '@test/matchFixtures';

import { createEventFormSchema, getEventValues } from './eventForm';

const MATCH = createStartedMatch([
  [60, createMoveCommand('p8', 'field1')],
  [90, createMoveCommand('p3', null)],
  [100, createMoveCommand('p4', 'field4')],
  [110, createLogCommand('save', 'p1')],
  [120, OPP_GOAL_COMMAND],
  [130, { type: 'logEvent', details: { type: 'goal', playerId: null } }],
]);
const VALUES = getEventValues({ type: 'goal', playerId: 'p9', half: 1, clockSec: 125 });
const schema = createEventFormSchema(MATCH, undefined, (code) => code);

test.each(MATCH.events)('the unchanged values of $type $id give the same event', (event) => {
  const draft = createEventFormSchema(MATCH, event, (code) => code).parse(getEventValues(event));
  expect({ ...draft, id: event.id, sequence: event.sequence }).toEqual(event);
});

test.each([
  [{ type: 'timeout' }, {}],
  [{ type: 'sevenGoal', playerId: '' }, { playerId: null }],
  [{ type: 'playerDeparture' }, { playerId: 'p9' }],
  [{ type: 'sub' }, { slotId: 'field1', inId: 'p9', outId: 'p8' }],
  [
    { type: 'sub', time: { minutes: '', seconds: '59' } },
    { clockSec: 59, slotId: 'field1', inId: 'p9', outId: 'p2' },
  ],
])('the changes %j give a draft with only the fields of its type', (changes, expectedFields) => {
  expect(schema.parse({ ...VALUES, ...changes })).toEqual({
    type: changes.type,
    half: 1,
    clockSec: 125,
    ...expectedFields,
  });
});

test.each([
  [{ type: 'yellow', playerId: '' }, 'playerId', 'playerMissing'],
  [{ type: 'sub', playerId: '', slotId: 'field2' }, 'playerId', 'playerMissing'],
  [{ type: 'slotSwap', otherSlotId: 'field1' }, 'otherSlotId', 'slotsEqual'],
  [{ time: { minutes: '1', seconds: '60' } }, 'time', 'timeInvalid'],
])('the changes %j are refused at %s with %s', (changes, field, message) => {
  expect(schema.safeParse({ ...VALUES, ...changes }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});
