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

export function hasExtraTime(match: PeriodFields): boolean {
  return match.halfLengthsSec.length > match.halves;
}
