import {
  formatClock,
  formatDuration,
  formatHoursAndMinutes,
  formatLocalDate,
  formatTimestamp,
  getSeasonStartDate,
} from './time';

test.each([
  [0, '0:00', '00:00', '0:00', '00:00:00'],
  [59, '0:59', '00:59', '0:00', '00:00:59'],
  [468, '7:48', '07:48', '0:07', '00:07:48'],
  [1470, '24:30', '24:30', '0:24', '00:24:30'],
  [3600, '60:00', '60:00', '1:00', '01:00:00'],
  [13_260, '221:00', '221:00', '3:41', '03:41:00'],
  [360_061, '6001:01', '6001:01', '100:01', '100:01:01'],
])('%i s is formatted as %s, %s, %s and %s', (totalSec, ...expected) => {
  const formatters = [formatDuration, formatClock, formatHoursAndMinutes, formatTimestamp];
  expect(formatters.map((formatTime) => formatTime(totalSec))).toEqual(expected);
});

test('formatDuration carries a rounded second into the minutes', () => {
  expect([59.4, 59.6].map(formatDuration)).toEqual(['0:59', '1:00']);
});

test.each([0, 23])('formatLocalDate gives the local date at hour %i', (hour) => {
  expect(formatLocalDate(new Date(2025, 0, 5, hour, 30).getTime())).toBe('2025-01-05');
});

test.each([
  ['2025-07-31', '2024-08-01'],
  ['2025-08-01', '2025-08-01'],
  ['2025-12-31', '2025-08-01'],
  ['2026-01-01', '2025-08-01'],
  ['2024-02-29', '2023-08-01'],
])('getSeasonStartDate of %s is %s', (date, expectedDate) => {
  expect(getSeasonStartDate(date)).toBe(expectedDate);
});
