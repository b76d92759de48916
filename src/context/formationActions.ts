import type { Formation } from '@/domain/formations/formation';

import type { DataStore } from './dataStore';

export function createFormationActions(data: DataStore) {
  const getOtherFormations = (formationId: string) =>
    data.getState().formations.filter(({ id }) => id !== formationId);

  return {
    /** Adds formation, or replaces the one with its id. */
    saveFormation(formation: Formation): void {
      const formations = [...getOtherFormations(formation.id), formation];
      data.setCollection(
        'formations',
        formations.sort((left, right) => (left.id < right.id ? -1 : 1)),
      );
    },

    deleteFormation: (formationId: string) =>
      data.setCollection('formations', getOtherFormations(formationId)),
  };
}
