import { createTimeField, parseHalfLength, parseTimeText, toTimeText } from './fields';

test.each([
  ['7', '48', 468],
  [' 07 ', '5', 425],
  ['20', '', 1200],
  ['', '0', 0],
  ['', ' ', null],
  ['1', '60', null],
  ['-1', '0', null],
  ['1.5', '0', null],
])('parseTimeText of minutes %j and seconds %j is %j', (minutes, seconds, expectedSec) => {
  expect(parseTimeText({ minutes, seconds })).toBe(expectedSec);
});

test('toTimeText pads the seconds and keeps minutes above 59', () => {
  expect(toTimeText(3665)).toEqual({ minutes: '61', seconds: '05' });
});

test.each([
  ['60', '0', undefined],
  ['60', '1', 'timeTooLarge'],
  ['1230', '', 'timeTooLarge'],
])('a typed time of %j:%j has the error %j', (minutes, seconds, expectedCode) => {
  const { error } = createTimeField((code) => code).safeParse({ minutes, seconds });
  expect(error?.issues[0]?.message).toBe(expectedCode);
});

test.each([
  ['12.5', 750],
  ['12,5', 750],
  [' 12:30', 750],
  ['12.30', 750],
  ['20,0', 1200],
  ['12:50', null],
  ['12.3', null],
  ['0.5', null],
  ['40.5', null],
])('parseHalfLength(%j) is %j', (text, expectedSec) => {
  expect(parseHalfLength(text)).toBe(expectedSec);
});
