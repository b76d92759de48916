import { type SortDirection, sortRows, type SortValue } from './sortRows';

test.each<[SortValue[], SortDirection, number[]]>([
  [[10, null, 9, 10, 0], 'ascending', [4, 2, 0, 3, 1]],
  [[10, null, 9, 10, 0], 'descending', [0, 3, 2, 4, 1]],
  [['Åse', 'Zoë', 'ada', 'Øyvind'], 'ascending', [2, 1, 3, 0]],
  [['Åse', 'Zoë', 'ada', 'Øyvind'], 'descending', [0, 3, 1, 2]],
])('sortRows sorts %j %s, stably and with null last', (values, direction, expectedIndices) => {
  const indices = Object.freeze([...values.keys()]);
  const { compare } = new Intl.Collator('nb');
  expect(sortRows(indices, (index) => values[index] ?? null, direction, compare)).toEqual(
    expectedIndices,
  );
});
