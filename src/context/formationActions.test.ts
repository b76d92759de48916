import { getDefaultFormation } from '@/domain/formations/presets';
import { loadActions, loadState } from '@test/actionsDriver';

test('formations are added, replaced at their index and deleted', async () => {
  const entries = {};
  const { saveFormation, deleteFormation } = await loadActions(entries);
  const formation = { ...getDefaultFormation(6), preset: false };
  for (const id of ['f1', 'f2', 'f3']) saveFormation({ ...formation, id, name: id });
  saveFormation({ ...formation, id: 'f1', name: 'Wide' });
  deleteFormation('f2');
  expect((await loadState(entries)).formations.map(({ name }) => name)).toEqual(['Wide', 'f3']);
});
