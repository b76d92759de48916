import { z } from 'zod/v3';

import {
  MAX_NAME_LENGTH,
  parseShirtNumber,
  type Player,
  type PlayerIdentity,
} from '../squad/player';
import { findPlayerByShirtNumber } from '../squad/shirtNumbers';
import { createNameField, createNumberField, type DescribeError } from './fields';

/** otherPlayers hold the numbers that are taken. */
export function createShirtNumberField(
  otherPlayers: readonly PlayerIdentity[],
  describeError: DescribeError,
) {
  return createNumberField(parseShirtNumber, describeError('numberOutOfRange')).superRefine(
    (number, context) => {
      const player = findPlayerByShirtNumber(otherPlayers, number);
      if (!player) return;
      const message = describeError('numberTaken', { number, name: player.name });
      context.addIssue({ code: 'custom', message });
    },
  );
}

export function createPlayerFormSchema(
  otherPlayers: readonly PlayerIdentity[],
  describeError: DescribeError,
) {
  return z.object({
    shirtNumber: createShirtNumberField(otherPlayers, describeError),
    name: createNameField(MAX_NAME_LENGTH, describeError),
  });
}

/**
 * For values whose only error is a teammate's number: returns the parsed values, and that teammate
 * with the number of player. Returns null if the exchange would leave a duplicate.
 */
export function parseNumberExchange(
  teammates: readonly Player[],
  { shirtNumber }: Player,
  values: { shirtNumber: string; name: string },
) {
  const teammate = findPlayerByShirtNumber(teammates, parseShirtNumber(values.shirtNumber));
  if (!teammate || findPlayerByShirtNumber(teammates, shirtNumber)) return null;
  const otherPlayers = teammates.filter((other) => other !== teammate);
  const { data: identity } = createPlayerFormSchema(otherPlayers, String).safeParse(values);
  return identity ? { identity, teammate: { ...teammate, shirtNumber } } : null;
}
