import { z } from 'zod/v3';

import { createNameField, type DescribeError } from '../forms/fields';
import { getNameKey, MAX_NAME_LENGTH } from '../squad/player';

export function createTeamFormSchema(takenNames: readonly string[], describeError: DescribeError) {
  return z.object({
    name: createNameField(MAX_NAME_LENGTH, describeError).refine(
      (name) => !takenNames.map(getNameKey).includes(getNameKey(name)),
      describeError('teamNameTaken'),
    ),
  });
}
