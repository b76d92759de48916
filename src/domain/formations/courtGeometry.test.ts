import { getGoalArcPath } from './courtGeometry';

test.each([
  [6, 'the goal line', 'M 2.5 20 A 6 6 0 0 1 8.5 14 h 3 A 6 6 0 0 1 17.5 20'],
  [9, 'the sidelines', 'M 0 17.04 A 9 9 0 0 1 8.5 11 h 3 A 9 9 0 0 1 20 17.04'],
])('the %i m line ends at %s', (radiusM, _, expectedPath) => {
  expect(getGoalArcPath(radiusM).replace(/(\.\d\d)\d+/g, '$1')).toBe(expectedPath);
});
