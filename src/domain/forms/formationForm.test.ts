import { getDefaultFormation } from '../formations/presets';
import { createFormationNameField } from './formationForm';

const FORMATIONS = [
  { ...getDefaultFormation(6), id: 'f1', name: 'Wide', preset: false },
  { ...getDefaultFormation(6), id: 'f2', name: 'High press', preset: false },
  { ...getDefaultFormation(4), id: 'f3', name: 'Box', preset: false },
];
const field = createFormationNameField(FORMATIONS[0]!, FORMATIONS, (code) => code);

test('a formation may keep its name or take one of another format', () => {
  expect([' Wide ', 'Box', '2-2'].map((name) => field.parse(name))).toEqual(['Wide', 'Box', '2-2']);
});

test.each([
  [' HIGH  press', 'formationNameTaken'],
  ['5-1', 'formationNameTaken'],
  [' ', 'nameEmpty'],
  ['a'.repeat(25), 'nameTooLong'],
])('the formation name %j is refused with %s', (name, message) => {
  expect(field.safeParse(name).error?.issues).toMatchObject([{ message }]);
});
