// IHF measurements in metres. The origin is the left end of the centre line.
export const COURT_SIZE_M = 20;
export const GOAL_WIDTH_M = 3;
export const GOAL_AREA_RADIUS_M = 6;
export const FREE_THROW_RADIUS_M = 9;
export const FREE_THROW_DASH_M = 0.15;
export const SUBSTITUTION_MARK_Y_M = 4.5;

export const THROW_MARKS = [
  { distanceM: 7, lengthM: 1 },
  { distanceM: 4, lengthM: 0.15 },
] as const;

/**
 * Returns the SVG path at radiusM from the goal: a straight as wide as the goal, joined to
 * quarter circles around the posts and cut off at the sidelines.
 */
export function getGoalArcPath(radiusM: number): string {
  const leftPostX = (COURT_SIZE_M - GOAL_WIDTH_M) / 2;
  const startX = Math.max(0, leftPostX - radiusM);
  const startY = COURT_SIZE_M - Math.sqrt(radiusM ** 2 - (leftPostX - startX) ** 2);
  const arc = `A ${radiusM} ${radiusM} 0 0 1`;
  return [
    `M ${startX} ${startY}`,
    `${arc} ${leftPostX} ${COURT_SIZE_M - radiusM}`,
    `h ${GOAL_WIDTH_M}`,
    `${arc} ${COURT_SIZE_M - startX} ${startY}`,
  ].join(' ');
}
