import {
  applyCommands,
  createArrivalCommand,
  createLogCommand,
  createMatchFixture,
  createMoveCommand,
  createStartedMatch,
  toEpochMs,
} from '@test/matchFixtures';

import type { Match } from '../match/match';
import { replayMatch } from '../match/replay';
import { sumValues } from '../math';
import { formatDuration } from '../time';
import { findDeficitSec, getDayFairTimes, getPeriodFairTimes, sortByOwed } from './dayFairness';
import { getDeficitSec } from './fairShare';
import { getLiveDeficitsSec, getOwedOrder } from './liveFairness';
import { getRotationContext } from './rotationContext';

function getShares(match: Match, offsetSec: number): string[] {
  return replayMatch(match, toEpochMs(offsetSec)).players.map((player) =>
    formatDuration(player.fairShareSec),
  );
}

function getBenchNumbers(match: Match, offsetSec: number, teamMatches: Match[] = []): number[] {
  const nowMs = toEpochMs(offsetSec);
  return getOwedOrder(
    match,
    replayMatch(match, nowMs),
    getRotationContext(match, teamMatches, nowMs),
  ).flatMap((player) => (player.slotId ? [] : player.shirtNumber));
}

const repeatText = (text: string, count: number) => Array<string>(count).fill(text);

describe('fair shares in 6+1', () => {
  const twoGoalkeeperMatch = createStartedMatch([[1200, createMoveCommand('p13', 'goalkeeper')]], {
    playerCount: 13,
  });

  it('gives 10 players with one keeper 40:00 and 26:40', () => {
    expect(getShares(createStartedMatch(), 2400)).toEqual(['40:00', ...repeatText('26:40', 9)]);
  });

  it('gives 13 players with two keepers 21:32 each', () => {
    expect(getShares(twoGoalkeeperMatch, 2400)).toEqual(repeatText('21:32', 13));
  });

  it('owes a keeper nothing who is past an equal share', () => {
    expect(getShares(twoGoalkeeperMatch, 1380)).toEqual(['20:00', ...repeatText('11:45', 12)]);
    expect(getBenchNumbers(twoGoalkeeperMatch, 1380)).toEqual([8, 9, 10, 11, 12, 1]);
  });

  it('counts a late player from their arrival', () => {
    const match = createStartedMatch([[1200, createArrivalCommand(13)]], { playerCount: 12 });
    expect(getShares(match, 1680)).toEqual(['28:00', ...repeatText('14:53', 11), '4:15']);
    expect(getBenchNumbers(match, 1680).at(-1)).toBe(13);
  });

  it('counts neither suspended nor sent-off time, and the deficits add up to zero', () => {
    const match = createStartedMatch([
      [60, createLogCommand('twoMin', 'p2')],
      [300, createLogCommand('red', 'p3')],
    ]);
    const { players } = replayMatch(match, toEpochMs(600));
    expect(players.slice(1, 4).map((player) => player.eligibleSec)).toEqual([480, 300, 600]);
    expect(sumValues(players.map(getDeficitSec))).toBeCloseTo(0);
  });
});

describe('a day and a season', () => {
  /** Ten minutes of 3+1 with eight players, in which p<first> keeps goal and the next three play. */
  function playMatch(id: string, first: number, date = '2025-03-15'): Match {
    const [goalkeeper, field1, field2, field3] = [0, 1, 2, 3].map((offset) => `p${first + offset}`);
    const options = {
      id,
      date,
      format: 3,
      playerCount: 8,
      startingLineup: { goalkeeper, field1, field2, field3 },
    } as const;
    return createStartedMatch([[600, { type: 'endMatch' }]], options);
  }
  const getDeficitsSec = (times: ReturnType<typeof getDayFairTimes>) =>
    ['p1', 'p2', 'p5', 'p6'].map((playerId) => findDeficitSec(times, playerId) + 0);

  it('evens out keepers who take a match each on one day', () => {
    const matches = [playMatch('a', 1), playMatch('b', 5)];
    expect(getDeficitsSec(getDayFairTimes(matches, '2025-03-15', 0))).toEqual([0, 0, 0, 0]);
    expect(getDeficitsSec(getPeriodFairTimes(matches, 0))).toEqual([0, 0, 0, 0]);
  });

  it('sums the days of a season', () => {
    const matches = [playMatch('a', 1), playMatch('b', 5, '2025-03-08')];
    expect(getDeficitsSec(getPeriodFairTimes(matches, 0))).toEqual([257, -86, 257, -86]);
  });

  it("orders a later match by the day's deficit, and ties by the season's", () => {
    const { roster } = createMatchFixture({ playerCount: 8 });
    const matches = [playMatch('a', 1), playMatch('b', 3, '2025-03-08')];
    expect(sortByOwed(roster, matches, '2025-03-15', 0).map((entry) => entry.shirtNumber)).toEqual([
      7, 8, 5, 6, 1, 2, 3, 4,
    ]);
  });

  it('breaks a tie on the bench by the longest wait', () => {
    const match = createStartedMatch([
      [60, createMoveCommand('p8', 'field6')],
      [60, createMoveCommand('p9', 'field1')],
      [120, createMoveCommand('p2', 'field6')],
    ]);
    expect(getBenchNumbers(match, 180)).toEqual([10, 7, 8]);
  });

  it("counts planned time in goal against a player's deficit", () => {
    const match = applyCommands(createStartedMatch(), [
      [0, { type: 'setRotation', changes: { goalkeeperIds: [null, 'p8'] } }],
    ]);
    const deficitsSec = getLiveDeficitsSec(
      match,
      replayMatch(match, toEpochMs(600)),
      getRotationContext(match, [], 0),
    );
    expect([deficitsSec.get('p8'), deficitsSec.get('p9')]).toEqual([400 - 1200, 400]);
  });
});
