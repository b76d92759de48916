import { z } from 'zod/v3';

export const MAX_HALVES = 4;
/** The regular halves and every period of extra time. */
export const MAX_PERIOD_COUNT = 24;
export const MAX_HALF_LENGTH_MIN = 40;
export const MAX_EVENT_COUNT = 5000;
export const MAX_ROSTER_SIZE = 200;
export const MAX_THROW_COUNT = 400;

export const halfSchema = z.number().int().min(1).max(MAX_PERIOD_COUNT);
export const halfLengthSchema = z
  .number()
  .int()
  .min(60)
  .max(MAX_HALF_LENGTH_MIN * 60);
// A clock that is left running, or whose device time jumps, can show years.
export const clockSecSchema = z.number().int().min(0).max(1e10);
export const sequenceSchema = z.number().int().min(1).max(1e9);
/** Epoch milliseconds up to the year 2286. */
export const timestampSchema = z.number().min(0).max(1e13);
