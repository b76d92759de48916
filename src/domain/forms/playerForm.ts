import { z } from 'zod';

import { MAX_NAME_LENGTH, parseShirtNumber, type PlayerIdentity } from '../squad/player';
import { createNameField, createNumberField, type DescribeError } from './fields';

/** otherPlayers hold the numbers that are taken. */
export function createShirtNumberField(
  otherPlayers: readonly PlayerIdentity[],
  describeError: DescribeError,
) {
  return createNumberField(parseShirtNumber, describeError('numberOutOfRange')).superRefine(
    (number, context) => {
      const holder = otherPlayers.find((player) => player.shirtNumber === number);
      if (holder) context.addIssue(describeError('numberTaken', { number, name: holder.name }));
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
