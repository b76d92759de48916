import { createMatchFixture, createPlayerFixtures } from '@test/matchFixtures';

import { recoverPlayers } from './recoverPlayers';

const ADA = createPlayerFixtures(1)[0]!;
const KIM = { ...ADA, id: 'kim', name: 'Kim' };
const OLDER_MATCH = createMatchFixture({ date: '2025-01-01', players: [ADA] });

describe('recoverPlayers', () => {
  it('returns each missing player once, with the original id and the newest snapshot', () => {
    const renamedPlayer = { ...ADA, name: 'Ada B', shirtNumber: 12 };
    const matches = [OLDER_MATCH, createMatchFixture({ players: [renamedPlayer] })];
    expect(recoverPlayers([], matches)).toEqual([renamedPlayer]);
  });

  it.each([true, false])('omits a known player with deleted %s', (deleted) => {
    expect(recoverPlayers([{ ...ADA, deleted }], [OLDER_MATCH])).toEqual([]);
  });

  it('marks the less recent of two players with one number as deleted', () => {
    const matches = [OLDER_MATCH, createMatchFixture({ players: [KIM] })];
    expect(recoverPlayers([], matches)).toEqual([KIM, { ...ADA, deleted: true }]);
  });

  it('treats a number as taken only if an active teammate has it', () => {
    expect(recoverPlayers([{ ...KIM, teamId: 't2' }], [OLDER_MATCH])).toEqual([ADA]);
    expect(recoverPlayers([KIM], [OLDER_MATCH])).toEqual([{ ...ADA, deleted: true }]);
    expect(recoverPlayers([{ ...KIM, deleted: true }], [OLDER_MATCH])).toEqual([ADA]);
  });
});
