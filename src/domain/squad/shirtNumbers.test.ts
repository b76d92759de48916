import { createRange } from '../math';
import { findRestoredShirtNumber } from './shirtNumbers';

test.each([
  ['their own number', [1], [], 7],
  ['the lowest unused number', [1, 7], [2], 3],
  ["another former player's number", createRange(98), [99], 99],
  ['no number', createRange(99), [], undefined],
])('a restored player gets %s', (_, activeNumbers, formerNumbers, expectedNumber) => {
  const squad = [
    ...activeNumbers.map((shirtNumber) => ({ shirtNumber })),
    ...[7, ...formerNumbers].map((shirtNumber) => ({ shirtNumber, deleted: true })),
  ];
  expect(findRestoredShirtNumber(squad, { shirtNumber: 7 })).toBe(expectedNumber);
});
