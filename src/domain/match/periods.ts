import type { Match } from './match';

type PeriodFields = Pick<Match, 'halves' | 'halfLengthsSec' | 'currentHalf'>;

/** Every part of a match is numbered as a half; kind and number give the name that it is shown by. */
export function getPeriod({ halves }: Pick<Match, 'halves'>, half: number) {
  if (half > halves) return { kind: 'extraTime', number: half - halves } as const;
  return { kind: halves > 2 ? 'period' : 'half', number: half } as const;
}

export function getHalfLengthSec(match: PeriodFields, half = match.currentHalf): number {
  return match.halfLengthsSec[half - 1]!;
}

export function isLastHalf(match: PeriodFields): boolean {
  return match.currentHalf === match.halfLengthsSec.length;
}

/** False for a match that was ended in the break before its extra time. */
export function hasExtraTime(match: PeriodFields): boolean {
  return match.currentHalf > match.halves;
}

export function appendExtraTime(match: Match, periodCount: number, lengthSec: number): Match {
  return {
    ...match,
    halfLengthsSec: [...match.halfLengthsSec, ...Array<number>(periodCount).fill(lengthSec)],
    extraTimeStarts: [...(match.extraTimeStarts ?? []), match.halfLengthsSec.length + 1],
  };
}

/** Removes an extra time that was added after the current half, which is then the last again. */
export function cancelExtraTime(match: Match): Match {
  const { currentHalf, extraTimeStarts } = match;
  if (extraTimeStarts?.at(-1) !== currentHalf + 1) return match;
  return {
    ...match,
    halfLengthsSec: match.halfLengthsSec.slice(0, currentHalf),
    extraTimeStarts: extraTimeStarts.slice(0, -1),
  };
}
