import {
  applyCommands,
  BASE_MS,
  createMatchFixture,
  createMatchInState,
  createSetupCommand,
  createSetupFixture,
  createStartedMatch,
  toEpochMs,
} from '@test/matchFixtures';

import { shouldOfferTrim } from './clock';
import { applyCommand } from './commands';
import { syncMatchDate } from './setup';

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
    expect(updatedMatch).toEqual({ ...match, ...fields, halfLengthsSec: [1200, 120, 120] });
  });

  it('never offers to cut time that was played within the old half length', () => {
    const match = createStartedMatch([[1100, { type: 'updateSetup', setup }]]);
    expect(shouldOfferTrim(match, toEpochMs(1210))).toBe(false);
  });

  it('keeps the lineup of dayDepartures only while it can be restored', () => {
    const fixture = createMatchFixture();
    const dayDepartures = {
      playerIds: ['p10'],
      lineup: { ...fixture.startingLineup, field1: 'p10' },
    };
    const updateMatch = (playerCount: number) =>
      applyCommands({ ...fixture, dayDepartures }, [
        [0, createSetupCommand({ opponent: 'Oppsal', playerCount })],
      ]);
    expect(updateMatch(10).dayDepartures).toEqual(dayDepartures);
    expect(updateMatch(9).dayDepartures?.lineup).toEqual(fixture.startingLineup);
  });

  it('refuses fewer halves than currentHalf', () => {
    const command = { type: 'updateSetup', setup: { ...setup, halves: 1 } } as const;
    const result = applyCommand(createMatchInState('halftime'), command, toEpochMs(400));
    expect(result).toMatchObject({ reason: 'halvesBelowCurrent' });
  });

  it('adds a half during the last half', () => {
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

describe('the date of a match created on 2025-03-15', () => {
  const DAY_SEC = 86_400;

  it.each<[string, [number, string][], string]>([
    ['by default', [], '2025-03-17'],
    ['when chosen', [[0, '2025-03-22']], '2025-03-22'],
    [
      'when today is chosen again',
      [
        [0, '2025-03-22'],
        [9, '2025-03-15'],
      ],
      '2025-03-17',
    ],
    [
      'when chosen the day after',
      [
        [0, '2025-03-22'],
        [DAY_SEC, '2025-03-15'],
      ],
      '2025-03-15',
    ],
  ])('at a Start two days later, %s', (_, edits, expectedDate) => {
    const match = applyCommands(createMatchFixture(), [
      ...edits.map(([offsetSec, date]) => [offsetSec, createSetupCommand({ date })] as const),
      [2 * DAY_SEC, { type: 'start' }],
    ]);
    expect(syncMatchDate(match, '2025-03-18').date).toBe(expectedDate);
  });
});
