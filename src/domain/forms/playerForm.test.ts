import { createPlayerFormSchema } from './playerForm';

const schema = createPlayerFormSchema([{ shirtNumber: 7, name: 'Sam' }], (code, values = {}) =>
  [code, ...Object.values(values)].join(' '),
);

test.each([
  ['#09', '  Zoe\u0308 \n Berg ', { shirtNumber: 9, name: 'Zoë Berg' }],
  ['99', ` ${'a'.repeat(40)} `, { shirtNumber: 99, name: 'a'.repeat(40) }],
])('the player form normalises %j and %j', (shirtNumber, name, expected) => {
  expect(schema.parse({ shirtNumber, name })).toEqual(expected);
});

test.each([
  ['shirtNumber', '', 'numberOutOfRange'],
  ['shirtNumber', '0', 'numberOutOfRange'],
  ['shirtNumber', '100', 'numberOutOfRange'],
  ['shirtNumber', '1e1', 'numberOutOfRange'],
  ['shirtNumber', '07', 'numberTaken 7 Sam'],
  ['name', ' \t', 'nameEmpty'],
  ['name', '\u200b \u3164\u2060', 'nameEmpty'],
  ['name', 'a'.repeat(41), 'nameTooLong 40'],
])('the player form refuses %s %j with %s', (field, text, message) => {
  const { error } = schema.safeParse({ shirtNumber: '1', name: 'Ada', [field]: text });
  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});
