import { z } from 'zod/v3';

import { MAX_HALF_LENGTH_MIN } from '../match/limits';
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
  return z.custom<Input>().transform(parse).pipe(z.number({ message }));
}

export function createOptionalNameField(limit: number, describeError: DescribeError) {
  return z
    .string()
    .transform(normalizeName)
    .pipe(z.string().max(limit, describeError('nameTooLong', { limit })));
}

export function createNameField(limit: number, describeError: DescribeError) {
  return createOptionalNameField(limit, describeError).pipe(
    z.string().min(1, describeError('nameEmpty')),
  );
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

/** Returns the seconds of "12", "12.5", "12,5" or "12:30"; null unless whole or half minutes. */
export function parseHalfLength(text: string): number | null {
  // A decimal pad has no colon, so "12.30" is how 12:30 is typed on it.
  const parts = /^(\d+)(?:[.,:]0*|([.,]50*|[.,:]30))?$/.exec(text.trim());
  const lengthSec = parts ? Number(parts[1]) * 60 + (parts[2] ? 30 : 0) : 0;
  return lengthSec >= 60 && lengthSec <= MAX_HALF_LENGTH_MIN * 60 ? lengthSec : null;
}

/** 750 gives "12.5", with the decimal separator of language. */
export function formatHalfLength(lengthSec: number, language = 'en'): string {
  return lengthSec % 60 === 0 ? String(lengthSec / 60) : (lengthSec / 60).toLocaleString(language);
}

export function createHalfLengthField(describeError: DescribeError) {
  const message = describeError('halfLengthInvalid', { limit: MAX_HALF_LENGTH_MIN });
  return createNumberField(parseHalfLength, message);
}
