import {
  applyCommands,
  BASE_MS,
  createMatchFixture,
  createMatchInState,
  createSetupFixture,
  createStartedMatch,
  toEpochMs,
} from '@test/matchFixtures';

import { applyCommand } from './commands';

describe('updateSetup', () => {
  const fields = { opponent: 'Oppsal', date: '2025-04-01', halves: 3, halfLengthSec: 120 };
  const setup = createSetupFixture({ ...fields, format: 3, playerCount: 5 });

  it('replaces the whole setup before Start', () => {
    const match = applyCommands(createMatchFixture(), [[50, { type: 'updateSetup', setup }]]);
    expect(match).toMatchObject({ ...fields, id: 'm1', createdAt: BASE_MS, formationName: '3-0' });
    expect(match.roster).toHaveLength(5);
    expect(match.startingLineup).toEqual({
      goalkeeper: 'p1',
      field1: 'p2',
      field2: 'p3',
      field3: 'p4',
    });
  });

  it('changes only opponent, date, halves and halfLengthSec after Start', () => {
    const match = createMatchInState('halftime');
    const updatedMatch = applyCommands(match, [[400, { type: 'updateSetup', setup }]]);
    expect(updatedMatch).toEqual({ ...match, ...fields, halfDurationsSec: [300] });
  });

  it('refuses fewer halves than currentHalf', () => {
    const command = { type: 'updateSetup', setup: { ...setup, halves: 1 } } as const;
    const result = applyCommand(createMatchInState('halftime'), command, toEpochMs(400));
    expect(result).toMatchObject({ reason: 'halvesBelowCurrent' });
  });

  it('adds extra time during the last half', () => {
    const match = createStartedMatch(
      [
        [1190, { type: 'updateSetup', setup }],
        [1200, { type: 'endHalf' }],
      ],
      { halves: 1 },
    );
    expect(match).toMatchObject({ state: 'halftime', currentHalf: 2, halfDurationsSec: [1200] });
  });
});
