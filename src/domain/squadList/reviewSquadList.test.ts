import { createSquad } from '@test/squadCases';
import fc from 'fast-check';

import type { Player } from '../squad/player';
import type { RowEdit } from './draft';
import { parseSquadList } from './parseSquadList';
import { reviewSquadList } from './reviewSquadList';

function reviewText(text: string, players: Player[] = [], rowEdits: RowEdit[] = []) {
  const { rows } = parseSquadList(text);
  const edits = Object.fromEntries(rows.map((row, index) => [row.key, rowEdits[index] ?? {}]));
  return reviewSquadList(rows, edits, players);
}

const PLAYERS = createSquad([
  [1, 'Ola Vik'],
  [8, 'Emma Holm'],
  [9, 'Emma Juul'],
  [20, 'Liv'],
  [30, 'Una Rud'],
]).map((player) => ({ ...player, deleted: player.shirtNumber === 30 }));

describe('reviewSquadList', () => {
  it.each<[string, string, RowEdit[]]>([
    ['Sam\nZoë\n2 Ida', 'add 3 Sam/add 4 Zoë/add 2 Ida', []],
    ['7 Sam\n7 Zoë\n100 Ida', 'add 7 Sam/numberTaken 7 Zoë/numberOutOfRange 100 Ida', []],
    ['6\n3 Per 4', 'nameEmpty 6 /ambiguous 3 Per', []],
    ['7 Sam\n6 Sam\n7 SAM', 'add 7 Sam/add 6 Sam/repeated 7 SAM', []],
    ['Ida\nIda', 'add 2 Ida/repeated  Ida', []],
    ['Ida\nIda', 'add 2 Ida/add 3 Ida', [{}, { isNamesake: true }]],
    [
      '1. Sam\n2. Ida\nNo;Name\n7;Sam Lee\n5;Ida Moe',
      'repeated 1 Sam/repeated 2 Ida/excluded  No Name/add 7 Sam Lee/add 5 Ida Moe',
      [],
    ],
    ['9 Emma Holm\n8 EMMA JUUL', 'update 9 Emma Holm/update 8 Emma Juul', []],
    ['9 Emma Holm', 'numberTaken 9 Emma Holm', []],
    ['5 Emma Holm\n8 Sam', 'update 5 Emma Holm/add 8 Sam', []],
    ['5 Emma Holm', 'add 5 Emma Holm', [{ isNamesake: true }]],
    ['1. Sam\n2. Liv\n3. Ida', 'add 2 Sam/existing 20 Liv/add 3 Ida', []],
    ['Ola\nEmma J.\nLiv Berg', 'existing 1 Ola Vik/existing 9 Emma Juul/update 20 Liv Berg', []],
    ['Una Rud', 'update 30 Una Rud', []],
    ['7 \u3164\u200b\n6 Sam', 'nameEmpty 7 /nameEmpty 6 ', [{}, { name: '\u2800\u200d' }]],
    [
      'Lions:\n7 Sam\n3 Per 4',
      'add 2 Leo/excluded 7 Sam/add 4 Per',
      [{ isIncluded: true, name: ' Leo ' }, { isIncluded: false }, { numberText: '4' }],
    ],
  ])('reviews %j as %j', (text, expected, edits) => {
    const { rows } = reviewText(text, PLAYERS, edits);
    expect(
      rows.map((row) => `${row.error ?? row.action} ${row.numberText} ${row.name}`).join('/'),
    ).toBe(expected);
  });

  it('reports a name that is too long, and a squad with no free number', () => {
    expect(reviewText(`9 ${'a'.repeat(41)}`).rows[0]?.error).toBe('nameTooLong');
    const players = createSquad(Array.from({ length: 99 }, (_, index) => [index + 1, 'Ola']));
    expect(reviewText('Sam', players).rows[0]?.error).toBe('numberOutOfRange');
  });

  it('keeps numbers unique and adds nobody on a second paste', () => {
    const line = fc
      .tuple(
        fc.constantFrom('', '1', '2', '7', '8'),
        fc.constantFrom('Sam', 'Ola', 'Emma Holm', 'Liv Berg', 'Una Rud', 'Νίκος'),
      )
      .map((parts) => parts.join(' '));
    fc.assert(
      fc.property(fc.array(line, { maxLength: 5 }), (lines) => {
        const text = lines.join('\n');
        const { additions, updates, errorCount } = reviewText(text, PLAYERS);
        fc.pre(errorCount === 0);
        const updated = PLAYERS.map(
          (player) => updates.find(({ id }) => id === player.id) ?? player,
        );
        const players = createSquad(
          [...updated.filter(({ deleted }) => !deleted), ...additions].map(
            ({ shirtNumber, name }) => [shirtNumber, name],
          ),
        );
        expect(new Set(players.map((player) => player.shirtNumber)).size).toBe(players.length);
        expect(reviewText(text.toUpperCase().normalize('NFD'), players).additions).toEqual([]);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
