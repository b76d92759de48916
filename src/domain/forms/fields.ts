import { z } from 'zod';

import { normalizeName, parseInteger } from '../squad/player';

export type FormErrorCode =
  | 'numberOutOfRange'
  | 'numberTaken'
  | 'nameEmpty'
  | 'nameTooLong'
  | 'formationNameTaken'
  | 'halfLengthOutOfRange'
  | 'tooFewPlayers'
  | 'goalkeeperMissing'
  | 'slotsEmpty'
  | 'halfLengthInvalid'
  | 'startTimeInvalid'
  | 'teamNameTaken'
  | 'timeTooLarge'
  | 'timeInvalid'
  | 'playerMissing'
  | 'slotsEqual';

/** Returns the translated message of a validation error. */
export type DescribeError = (
  code: FormErrorCode,
  values?: Record<string, string | number>,
) => string;

/** Turns the input into the result of parse, or reports message when that is null. */
export function createNumberField<Input>(parse: (input: Input) => number | null, message: string) {
  return z.custom<Input>().transform(parse).pipe(z.number(message));
}

export function createOptionalNameField(limit: number, describeError: DescribeError) {
  return z.string().overwrite(normalizeName).max(limit, describeError('nameTooLong', { limit }));
}

export function createNameField(limit: number, describeError: DescribeError) {
  return createOptionalNameField(limit, describeError).min(1, describeError('nameEmpty'));
}

/** A time is typed in two inputs, because a number pad has no colon. */
export interface TimeText {
  minutes: string;
  seconds: string;
}

const MAX_TIME_MIN = 60;

export function toTimeText(totalSec: number): TimeText {
  return {
    minutes: String(Math.floor(totalSec / 60)),
    seconds: String(totalSec % 60).padStart(2, '0'),
  };
}

/** Returns the total seconds, or null if invalid. One empty part counts as 0. */
export function parseTimeText({ minutes, seconds }: TimeText): number | null {
  if ((minutes + seconds).trim() === '') return null;
  const minuteCount = parseInteger(minutes.trim() || '0', 0, Infinity);
  const secondCount = parseInteger(seconds.trim() || '0', 0, 59);
  return minuteCount === null || secondCount === null ? null : minuteCount * 60 + secondCount;
}

export function createTimeField(describeError: DescribeError) {
  return createNumberField(parseTimeText, describeError('timeInvalid')).refine(
    (totalSec) => totalSec <= MAX_TIME_MIN * 60,
    describeError('timeTooLarge', { limit: MAX_TIME_MIN }),
  );
}

export function createHalfDurationField(describeError: DescribeError) {
  const message = describeError('halfLengthOutOfRange', { limit: MAX_TIME_MIN });
  return createTimeField(describeError).refine((totalSec) => totalSec > 0, message);
}
