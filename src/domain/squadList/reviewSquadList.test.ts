import fc from 'fast-check';

import { parseSquadList } from './parseSquadList';
import { reviewSquadList, type ReviewedRow, type RowEdit } from './reviewSquadList';

type Players = Parameters<typeof reviewSquadList>[2];

function reviewText(text: string, players: Players = [], rowEdits: RowEdit[] = []) {
  const result = parseSquadList(text);
  if (!result.ok) throw new Error(`parseSquadList failed with reason "${result.reason}"`);
  const edits = Object.fromEntries(
    result.rows.map((row, index) => [row.key, rowEdits[index] ?? {}]),
  );
  return reviewSquadList(result.rows, edits, players);
}

function getOutcomes(rows: ReviewedRow[]) {
  return rows.map(({ status }) => ('reason' in status ? status.reason : status.kind));
}

function getNewPlayers(rows: ReviewedRow[]) {
  return rows.flatMap(({ name, status }) =>
    status.kind === 'new' ? { name, shirtNumber: status.shirtNumber } : [],
  );
}

describe('reviewSquadList', () => {
  it('proposes the lowest numbers that are free in the squad and the list', () => {
    expect(reviewText('Sam\nZoë\nIda').map((row) => row.numberText)).toEqual(['1', '2', '3']);
    const rows = reviewText('Sam\nZoë\n2 Ida', [{ shirtNumber: 1, name: 'Ola' }]);
    expect(rows.map((row) => row.status)).toEqual([
      { kind: 'new', shirtNumber: 3, isNumberProposed: true },
      { kind: 'new', shirtNumber: 4, isNumberProposed: true },
      { kind: 'new', shirtNumber: 2, isNumberProposed: false },
    ]);
  });

  it('reports the cause of each error', () => {
    const rows = reviewText(`7 Sam\n7 Zoë\n100 Ida\n8\n9 ${'a'.repeat(41)}\n3 Ola 4`);
    expect(getOutcomes(rows).join()).toBe(
      'new,numberTaken,numberOutOfRange,nameEmpty,nameTooLong,ambiguous',
    );
    expect(rows[1]?.status).toMatchObject({ holderName: 'Sam' });
  });

  it('reports numberOutOfRange when no number is free', () => {
    const players = Array.from({ length: 99 }, (_, index) => ({
      shirtNumber: index + 1,
      name: 'Ola',
    }));
    expect(getOutcomes(reviewText('Sam', players))).toEqual(['numberOutOfRange']);
  });

  it('distinguishes repeated rows from players who share a name', () => {
    const rows = reviewText('7 Sam\n8 Sam\n7 SAM\nSam\nIda\nida');
    expect(getOutcomes(rows).join()).toBe('new,new,existing,existing,new,existing');
  });

  it('applies edits', () => {
    const edits = [
      { isIncluded: true, name: ' Leo ' },
      { isIncluded: false },
      {},
      { numberText: '3' },
    ];
    const rows = reviewText('Lions:\n7 Sam\n7 Zoë\n3 Ola 4', [], edits);
    expect(rows[1]?.status).toEqual({ kind: 'excluded', reason: 'user' });
    expect(getNewPlayers(rows)).toEqual([
      { shirtNumber: 1, name: 'Leo' },
      { shirtNumber: 7, name: 'Zoë' },
      { shirtNumber: 3, name: 'Ola' },
    ]);
  });

  it('assigns unique numbers and adds nobody on a second paste', () => {
    const line = fc
      .tuple(
        fc.constantFrom('', '1', '2', '7', '100'),
        fc.constantFrom('Sam', 'Zoë', 'Åsa Öberg', 'Νίκος'),
      )
      .map((parts) => parts.join(' '));
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const text = lines.join('\n');
        const players = getNewPlayers(reviewText(text));
        expect(new Set(players.map((player) => player.shirtNumber)).size).toBe(players.length);
        expect(getNewPlayers(reviewText(text.toUpperCase().normalize('NFD'), players))).toEqual([]);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
