import { getSlotIds } from '../formations/formation';
import { fillLineup, filterLineup } from './lineup';

test('filterLineup drops deselected players and slots outside the format', () => {
  const lineup = { goalkeeper: 'a', field1: 'b', field6: 'c' };
  expect(filterLineup(lineup, getSlotIds(3), ['a', 'c'])).toStrictEqual({ goalkeeper: 'a' });
});

test('fillLineup fills empty slots with unassigned candidates until none remains', () => {
  const lineup = fillLineup({ field1: 'a' }, getSlotIds(3), ['a', 'b', 'c']);
  expect(lineup).toStrictEqual({ goalkeeper: 'b', field1: 'a', field2: 'c' });
});
