import { parseTimeText, toTimeText } from './fields';

test.each([
  ['7', '48', 468],
  [' 07 ', '5', 425],
  ['20', '', 1200],
  ['', '0', 0],
  ['9999', '59', 599_999],
  ['', ' ', null],
  ['1', '60', null],
  ['10000', '0', null],
  ['-1', '0', null],
  ['1.5', '0', null],
])('parseTimeText of minutes %j and seconds %j is %j', (minutes, seconds, expectedSec) => {
  expect(parseTimeText({ minutes, seconds })).toBe(expectedSec);
});

test('toTimeText pads the seconds and keeps minutes above 59', () => {
  expect(toTimeText(3665)).toEqual({ minutes: '61', seconds: '05' });
});
