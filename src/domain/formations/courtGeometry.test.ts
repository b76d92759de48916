import * as geometry from './courtGeometry';

test('the measurements are those of the IHF court', () => {
  expect(geometry).toMatchObject({
    COURT_SIZE_M: 20,
    GOAL_WIDTH_M: 3,
    GOAL_AREA_RADIUS_M: 6,
    FREE_THROW_RADIUS_M: 9,
    FREE_THROW_DASH_M: 0.15,
    SUBSTITUTION_MARK_Y_M: 4.5,
    THROW_MARKS: [
      { distanceM: 7, lengthM: 1 },
      { distanceM: 4, lengthM: 0.15 },
    ],
  });
});

test.each([
  [6, 'the goal line', 'M 2.5 20 A 6 6 0 0 1 8.5 14 h 3 A 6 6 0 0 1 17.5 20'],
  [9, 'the sidelines', 'M 0 17.04 A 9 9 0 0 1 8.5 11 h 3 A 9 9 0 0 1 20 17.04'],
])('the %i m line ends at %s', (radiusM, _, expectedPath) => {
  expect(geometry.getGoalArcPath(radiusM).replace(/(\.\d\d)\d+/g, '$1')).toBe(expectedPath);
});
