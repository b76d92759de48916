import { z } from 'zod/v3';

/** Accepts any one of values. z.enum takes only strings. */
export function createLiteralSchema<Value>(values: readonly Value[]) {
  return z.custom<Value>((value) => values.includes(value));
}
