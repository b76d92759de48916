import { COUNTED_EVENT_TYPES, createEventCounts } from '../match/events';
import {
  countGoals,
  getCourtShare,
  getMarkedDeficitSec,
  getSevenConversion,
  getShootingRatio,
  sumStatLines,
} from './statLine';

test.each(COUNTED_EVENT_TYPES)('sumStatLines adds up %s', (type) => {
  const line = { ...sumStatLines([]), counts: { ...createEventCounts(), [type]: 2 } };
  expect(sumStatLines([line, line]).counts).toEqual({ ...createEventCounts(), [type]: 4 });
});

test.each([
  [{ goal: 3, miss: 1, sevenGoal: 1, sevenMiss: 1 }, 4, 2 / 3, 0.5],
  [{ goal: 2 }, 2, 1, null],
  [{ sevenMiss: 2 }, 0, 0, 0],
  [{ save: 5, twoMin: 1 }, 0, null, null],
])('%j gives %i goals, shooting ratio %s and 7m conversion %s', (counts, ...expected) => {
  const line = { ...sumStatLines([]), counts: { ...createEventCounts(), ...counts } };
  expect([countGoals(line), getShootingRatio(line), getSevenConversion(line)]).toEqual(expected);
});

test.each([
  [900, 300, 0.75],
  [0, 300, 0],
  [0, 0, null],
])(
  '%i s on court and %i s on the bench give a court share of %s',
  (courtSec, benchSec, expected) => {
    expect(getCourtShare({ ...sumStatLines([]), courtSec, benchSec })).toBe(expected);
  },
);

test.each([
  [779.4, 0],
  [779.6, 180],
  [900, 300],
  [300, 0],
])('a fair share of %d s and 600 s on court mark a deficit of %i s', (fairShareSec, expected) => {
  expect(getMarkedDeficitSec({ courtSec: 600, fairShareSec })).toBe(expected);
});
