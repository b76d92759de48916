import { type BenchOrder, reconcileBenchOrder } from './benchOrder';

describe('reconcileBenchOrder', () => {
  it.each<[string, BenchOrder, string[], BenchOrder]>([
    [
      'gives an outgoing card the incoming index',
      ['a', 'b', 'c'],
      ['a', 'c', 'x'],
      ['a', 'x', 'c'],
    ],
    ['leaves a gap', ['a', 'b', 'c'], ['c', 'a'], ['a', null, 'c']],
    ['fills the first gap', [null, 'b', null], ['b', 'x'], ['x', 'b', null]],
    ['prefers the vacated index to a gap', [null, 'b', 'c'], ['b', 'x'], [null, 'b', 'x']],
    ['appends when there is no gap', ['a'], ['x', 'y', 'a'], ['a', 'x', 'y']],
  ])('%s', (_, order, benchIds, expectedOrder) => {
    expect(reconcileBenchOrder(order, benchIds)).toEqual(expectedOrder);
  });

  it('returns order itself when only the sorting of benchIds differs', () => {
    const order = ['a', null, 'b'];
    expect(reconcileBenchOrder(order, ['b', 'a'])).toBe(order);
  });
});
