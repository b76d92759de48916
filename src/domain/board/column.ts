import { clamp, sumValues } from '../math';
import type { Rect } from './geometry';

export type HeightRange = readonly [minimum: number, preferred: number, maximum: number];

export function sumHeights(ranges: Record<string, HeightRange>, index: 0 | 1 | 2): number {
  return sumValues(Object.values(ranges).map((range) => range[index]));
}

/**
 * Stacks one rectangle per range from the top of column. All grow in step from their minimum to
 * their preferred height, and then to their maximum, until they fill column.
 */
export function splitColumn<Name extends string>(
  column: Rect,
  ranges: Record<Name, HeightRange>,
): Record<Name, Rect> {
  const [lowerIndex, upperIndex] =
    column.height < sumHeights(ranges, 1) ? ([0, 1] as const) : ([1, 2] as const);
  const lowerSum = sumHeights(ranges, lowerIndex);
  const ratio = clamp(
    (column.height - lowerSum) / (sumHeights(ranges, upperIndex) - lowerSum),
    0,
    1,
  );
  let bottom = column.top;
  const entries = Object.entries<HeightRange>(ranges).map(([name, range]) => {
    const top = Math.round(bottom);
    bottom += range[lowerIndex] + (range[upperIndex] - range[lowerIndex]) * ratio;
    return [name, { ...column, top, height: Math.round(bottom) - top }];
  });
  return Object.fromEntries(entries);
}
