import { BASE_MS, createMatchFixture } from '@test/matchFixtures';

import { getDefaultFormation } from '../formations/presets';
import { createMatch } from '../match/setup';
import type { DescribeError } from './fields';
import { createMatchFormSchema, getMatchValues, normalizeTeam, parseStartTime } from './matchForm';

const describeError: DescribeError = (code, values = {}) =>
  [code, ...Object.values(values)].join(' ');
const schema = createMatchFormSchema(false, describeError);
const VALUES = getMatchValues(createMatchFixture());

test('the unchanged values of a match give the same match', () => {
  expect(createMatch('m1', 't1', schema.parse(VALUES), BASE_MS)).toEqual(createMatchFixture());
});

test('the opponent is optional and the half length becomes seconds', () => {
  expect(schema.parse({ ...VALUES, opponent: ' ', halfLengthMin: '40' })).toMatchObject({
    opponent: '',
    halfLengthSec: 2400,
  });
});

test.each([
  ['opponent', 'nameTooLong 40', { opponent: 'a'.repeat(41) }],
  ['halfLengthMin', 'halfLengthInvalid 40', { halfLengthMin: '0' }],
  ['halfLengthMin', 'halfLengthInvalid 40', { halfLengthMin: '41' }],
  ['halfLengthMin', 'halfLengthInvalid 40', { halfLengthMin: '12.4' }],
  ['startTime', 'startTimeInvalid', { startTime: '25.00' }],
  ['startingLineup', 'tooFewPlayers 7', { players: [] }],
  [
    'startingLineup',
    'numberTaken 7 Sam',
    { players: [...VALUES.players, { playerId: 'p11', shirtNumber: 7, name: 'Kim' }] },
  ],
  ['startingLineup', 'goalkeeperMissing', { startingLineup: { field1: 'p2' } }],
  ['startingLineup', 'slotsEmpty', { startingLineup: { goalkeeper: 'p1' } }],
])('%s is refused with %s (case %#)', (field, message, changes) => {
  expect(schema.safeParse({ ...VALUES, ...changes }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});

test.each([
  ['date', '2025-02-30'],
  ['halves', 0],
  ['halves', 5],
])('%s %j, which a match record cannot hold, is refused', (field, value) => {
  expect(schema.safeParse({ ...VALUES, [field]: value }).error?.issues).toMatchObject([
    { path: [field] },
  ]);
});

test('the team of a started match is not validated', () => {
  const setup = createMatchFormSchema(true, describeError).parse({ ...VALUES, startingLineup: {} });
  expect([setup.startingLineup, setup.halfLengthSec]).toEqual([{}, 1200]);
});

test('normalizeTeam sorts the players and drops assignments of removed slots and players', () => {
  const players = VALUES.players.filter(({ shirtNumber }) => shirtNumber % 2 === 1).reverse();
  const team = normalizeTeam({ ...VALUES, formation: getDefaultFormation(3), players });
  expect(team.players.map(({ shirtNumber }) => shirtNumber)).toEqual([1, 3, 5, 7, 9]);
  expect(team.startingLineup).toEqual({ goalkeeper: 'p1', field2: 'p3' });
});

test.each(['12.5', '12,5', '12:30'])('the half length %s is 750 s', (halfLengthMin) => {
  expect(schema.parse({ ...VALUES, halfLengthMin }).halfLengthSec).toBe(750);
});

test.each([
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['9,30', '09:30'],
  [' 09:30 ', '09:30'],
  ['0930', '09:30'],
  ['9', '09:00'],
  ['13', '13:00'],
  ['1340', '13:40'],
  ['115', '01:15'],
  ['14h05', '14:05'],
  ['2:15 PM', '14:15'],
  ['12am', '00:00'],
  ['24', null],
  ['960', null],
  ['9.5', null],
  ['noon', null],
])('parseStartTime(%j) is %s', (text, expectedTime) => {
  expect(parseStartTime(text)).toBe(expectedTime);
});
