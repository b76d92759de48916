import { createPlayerFixtures } from '@test/matchFixtures';

import {
  formatPlayer,
  getActivePlayers,
  getNameKey,
  normalizeName,
  parseShirtNumber,
  playerSchema,
} from './player';

test.each([
  ['1', 1],
  ['99', 99],
  [' #07 ', 7],
])('parseShirtNumber reads %j as %i', (text, expectedNumber) => {
  expect(parseShirtNumber(text)).toBe(expectedNumber);
});

test.each(['', '0', '100', '-7', '7.5', '1e1', '7a'])('parseShirtNumber rejects %j', (text) => {
  expect(parseShirtNumber(text)).toBeNull();
});

test('names are normalised in spacing and Unicode form, and keys also in case', () => {
  expect(normalizeName(' Zoe\u0308 \n Berg ')).toBe('Zoë Berg');
  expect(getNameKey('ZOE\u0308  Berg')).toBe('zoë berg');
});

test.each([
  [0, false],
  [40, true],
  [41, false],
])('playerSchema accepts a name of %i characters: %s', (length, expected) => {
  const player = { ...createPlayerFixtures(1)[0], name: 'a'.repeat(length) };
  expect(playerSchema.safeParse(player).success).toBe(expected);
});

test('getActivePlayers omits deleted players and sorts by number', () => {
  const players = createPlayerFixtures().map((player) => ({
    ...player,
    deleted: player.shirtNumber < 9,
  }));
  expect(getActivePlayers(players.reverse()).map(formatPlayer)).toEqual(['9 Zoë', '10 Jon']);
});
