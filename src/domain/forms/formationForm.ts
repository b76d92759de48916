import { type Formation, MAX_FORMATION_NAME_LENGTH } from '../formations/formation';
import { getFormations } from '../formations/presets';
import { getNameKey } from '../squad/player';
import { createNameField, type DescribeError } from './fields';

/** The name must differ from every other preset and custom formation of the same format. */
export function createFormationNameField(
  formation: Formation,
  customFormations: readonly Formation[],
  describeError: DescribeError,
) {
  const takenKeys = getFormations(formation.format, customFormations)
    .filter(({ id }) => id !== formation.id)
    .map(({ name }) => getNameKey(name));
  return createNameField(MAX_FORMATION_NAME_LENGTH, describeError).refine(
    (name) => !takenKeys.includes(getNameKey(name)),
    describeError('formationNameTaken'),
  );
}
