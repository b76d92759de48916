import {
  applyCommands,
  BASE_MS,
  createArrivalCommand,
  createMatchFixture,
  createMatchInState,
  createMoveCommand,
  createStartedMatch,
} from '@test/matchFixtures';

import { compareMatches, type Match, matchSchema } from '../match/match';
import { syncDayDepartures } from './dayDepartures';
import { findNextPreparedMatch, getOwedPlayerIds, groupSchedule } from './schedule';

const PREPARED_MATCH = createMatchFixture({ id: 'm2' });
const getAbsentIds = ({ roster }: Match) =>
  roster.flatMap((entry) => (entry.isLateArrival ? entry.playerId : []));
const syncMatch = (match: Match, ...matches: Match[]) => syncDayDepartures(match, matches, BASE_MS);
const createDepartureMatch = (playerIds: string[], goalkeeperId = 'p9') =>
  createStartedMatch([
    ...playerIds.map((playerId) => [100, { type: 'logDeparture', playerId }] as const),
    [100, createMoveCommand(goalkeeperId, 'goalkeeper')],
    [600, { type: 'stop' }],
  ]);

test('days are listed soonest first, and past matches newest first', () => {
  const matches = [
    createMatchFixture({ id: 'nextWeek', date: '2025-03-22' }),
    createMatchFixture({ id: 'untimed' }),
    createMatchFixture({ id: 'noon', startTime: '12:00' }),
    createMatchFixture({ id: 'morning', startTime: '09:00' }),
    createMatchInState('running', { id: 'running' }),
    createMatchInState('finished', { id: 'played' }),
    createMatchInState('finished', { id: 'february', date: '2025-02-01' }),
    createMatchFixture({ id: 'unplayed', date: '2025-03-08' }),
  ].sort(compareMatches);
  const { days, pastMatches } = groupSchedule(matches, '2025-03-15');
  expect(
    [...days.map((day) => day.matches), pastMatches].map((group) => group.map(({ id }) => id)),
  ).toEqual([['played', 'morning', 'noon', 'untimed'], ['nextWeek'], ['unplayed', 'february']]);
  expect(findNextPreparedMatch(matches, '2025-03-15')?.id).toBe('morning');
});

test('one who went home is not among the owed', () => {
  expect(getOwedPlayerIds([createDepartureMatch(['p1', 'p8'])], '2025-03-15', BASE_MS)).toEqual([
    'p10',
    'p9',
  ]);
});

describe('syncDayDepartures', () => {
  it.each([
    [['p1'], 'p9', { goalkeeper: 'p9' }],
    [['p1'], 'p2', { goalkeeper: 'p2', field1: 'p8' }],
    [['p3'], 'p9', { field2: 'p8' }],
    [['p1', 'p3', 'p8'], 'p2', { goalkeeper: 'p2', field1: 'p9', field2: 'p10' }],
    [['p10'], 'p9', {}],
  ])(
    'after %j left with %s in goal assigns %j, once and reversibly',
    (playerIds, goalkeeperId, expectedSlots) => {
      const playedMatch = createDepartureMatch(playerIds, goalkeeperId);
      const match = syncMatch(PREPARED_MATCH, playedMatch);
      expect(getAbsentIds(matchSchema.parse(match))).toEqual(playerIds);
      expect(match.startingLineup).toEqual({ ...PREPARED_MATCH.startingLineup, ...expectedSlots });
      expect(syncMatch(match, playedMatch)).toBe(match);
      expect(syncMatch(match, createStartedMatch())).toEqual(PREPARED_MATCH);
    },
  );

  const playedMatch = createDepartureMatch(['p1'], 'p2');

  it('restores a player who came back', () => {
    const returnMatch = applyCommands(playedMatch, [[700, createArrivalCommand(1)]]);
    expect(syncMatch(syncMatch(PREPARED_MATCH, playedMatch), returnMatch)).toEqual(PREPARED_MATCH);
  });

  it("leaves another day's match alone", () => {
    const match = createMatchFixture({ date: '2025-03-22' });
    expect(syncMatch(match, playedMatch)).toBe(match);
  });

  it("keeps the coach's own marks", () => {
    const arrivedMatch = applyCommands(syncMatch(PREPARED_MATCH, playedMatch), [
      [0, createArrivalCommand(1)],
    ]);
    expect(getAbsentIds(syncMatch(arrivedMatch, createDepartureMatch(['p1', 'p3'])))).toEqual([
      'p3',
    ]);
    const absentMatch = applyCommands(PREPARED_MATCH, [
      [0, { type: 'markAbsent', playerId: 'p1' }],
    ]);
    expect(syncMatch(syncMatch(absentMatch, playedMatch))).toBe(absentMatch);
  });

  it('gives a valid match with the keeper restored after any move by the coach', () => {
    const match = syncMatch(PREPARED_MATCH, playedMatch);
    for (const { playerId } of match.roster.slice(1)) {
      for (const { slotId } of match.slots) {
        if (match.startingLineup[slotId] === playerId) continue;
        const movedMatch = applyCommands(match, [[0, createMoveCommand(playerId, slotId)]]);
        const { startingLineup } = matchSchema.parse(syncMatch(movedMatch));
        expect([startingLineup.goalkeeper, Object.keys(startingLineup).length]).toEqual(['p1', 7]);
      }
    }
  });
});
