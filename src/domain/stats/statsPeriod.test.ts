import { createTeam } from '../teams/team';
import { getStatsRange } from './statsPeriod';

test.each([
  ['all', '2025-01-10', {}],
  ['today', '2025-01-10', { from: '2025-03-15', to: '2025-03-15' }],
  ['fromDate', '2025-01-10', { from: '2025-01-10' }],
  ['fromDate', null, { from: '2024-08-01' }],
] as const)('period %s with statsFromDate %s covers %j', (statsPeriod, statsFromDate, expected) => {
  const team = { ...createTeam('t1'), statsPeriod, statsFromDate };
  expect(getStatsRange(team, '2025-03-15')).toEqual(expected);
});
