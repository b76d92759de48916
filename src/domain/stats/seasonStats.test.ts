import * as fc from 'fast-check';

import { getPropertyParameters, runScenario, scenarioArbitrary } from '@test/matchArbitraries';
import {
  createLogCommand,
  createMatchFixture,
  createMoveCommand,
  createPlayerFixtures,
  createStartedMatch,
  OPP_GOAL_COMMAND,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import { COUNTED_EVENT_TYPES } from '../match/events';
import { sumValues } from '../math';
import type { Player } from '../squad/player';
import { summarizeMatch } from './matchSummary';
import {
  countGoalkeeperTurns,
  countStarts,
  getGoalsPerMatch,
  getPlayerStats,
  getSeasonStats,
} from './seasonStats';
import type { StatLine } from './statLine';
import { selectCountedMatches } from './statsPeriod';

const NOW_MS = toEpochMs(3000);
const MATCHES = [
  createStartedMatch(
    [
      [10, createLogCommand('goal', 'p7')],
      [20, createLogCommand('goal', 'p7')],
      [30, createLogCommand('sevenGoal', 'p7')],
      [40, createLogCommand('goal', 'p10')],
      [600, { type: 'endMatch' }],
    ],
    { id: 'finished', date: '2025-03-01' },
  ),
  createStartedMatch([[300, { type: 'stop' }]], {
    id: 'paused',
    date: '2025-03-08',
    playerCount: 8,
  }),
  createMatchFixture({ id: 'setup', date: '2025-03-15', playerCount: 11 }),
];

function findStats(playerId: string, changes: Partial<Player> = {}) {
  const players = createPlayerFixtures(11).map((player) =>
    player.id === playerId ? { ...player, ...changes } : player,
  );
  return getSeasonStats(players, MATCHES, NOW_MS).find((stats) => stats.playerId === playerId);
}

describe('getSeasonStats', () => {
  it.each([
    ['p7', ['paused', 'finished'], 900, 0, 1.5],
    ['p8', ['paused', 'finished'], 0, 900, 0],
    ['p10', ['finished'], 0, 600, 1],
    ['p11', [], 0, 0, null],
  ])(
    'counts %s in %j and in no match in setup',
    (playerId, matchIds, courtSec, benchSec, goalsPerMatch) => {
      const stats = findStats(playerId)!;
      expect(stats.appearances.map(({ match }) => match.id)).toEqual(matchIds);
      expect(stats).toMatchObject({ courtSec, benchSec, isFormer: false });
      expect(getGoalsPerMatch(stats)).toBe(goalsPerMatch);
    },
  );

  it('shows the current name and number, while each match keeps its snapshot', () => {
    const stats = findStats('p7', { name: 'Samuel', shirtNumber: 77 });
    expect(stats).toMatchObject({ name: 'Samuel', shirtNumber: 77, counts: { goal: 2 } });
    expect(stats?.appearances[0]?.line).toMatchObject({ name: 'Sam', shirtNumber: 7 });
  });

  it('keeps a deleted player as a former player only if they appeared', () => {
    expect(findStats('p7', { deleted: true })).toMatchObject({ isFormer: true, courtSec: 900 });
    expect(findStats('p11', { deleted: true })).toBeUndefined();
  });

  it('does not pass totals on with a shirt number', () => {
    expect(findStats('p11', { shirtNumber: 7 })).toMatchObject({
      courtSec: 0,
      counts: { goal: 0 },
    });
  });

  it('uses the snapshot of a player whom the squad lacks', () => {
    expect(getSeasonStats([], MATCHES, NOW_MS)[6]).toMatchObject({ shirtNumber: 7, name: 'Sam' });
  });

  it('gives totals that equal the sum of the match summaries', () => {
    const listValues = ({ courtSec, benchSec, goalkeeperSec, counts }: StatLine) => [
      courtSec,
      benchSec,
      goalkeeperSec,
      ...COUNTED_EVENT_TYPES.map((type) => counts[type]),
    ];
    const property = fc.property(fc.array(scenarioArbitrary, { maxLength: 4 }), (scenarios) => {
      const matches = scenarios.map((scenario) => runScenario(scenario).match);
      const lines = matches
        .filter((match) => match.state !== 'setup')
        .flatMap((match) => summarizeMatch(match, NOW_MS).players);
      const seasonStats = getSeasonStats(createPlayerFixtures(12), matches, NOW_MS);
      expect(seasonStats).toHaveLength(12);
      for (const stats of seasonStats) {
        const rows = lines.filter((line) => line.playerId === stats.playerId).map(listValues);
        const totals = listValues(stats);
        expect(totals).toEqual(totals.map((_, index) => sumValues(rows.map((row) => row[index]!))));
        expect(stats.appearances).toHaveLength(rows.length);
        expect(getPlayerStats(stats.playerId, stats, matches, NOW_MS)).toEqual(stats);
      }
    });
    fc.assert(property, getPropertyParameters(40));
  });
});

describe('over matches with and without saves and a score', () => {
  const createMatch = (commands: TimedCommand[], isScoreKept = true) =>
    createStartedMatch([...commands, [600, { type: 'endMatch' }]], { isScoreKept });
  const matchWithSaves = createMatch([
    [10, createLogCommand('save', 'p1')],
    [20, createLogCommand('save', 'p1')],
    [30, createLogCommand('save', 'p1')],
    [40, OPP_GOAL_COMMAND],
    [50, createLogCommand('goal', 'p7')],
    [300, createMoveCommand('p8', 'goalkeeper')],
    [310, OPP_GOAL_COMMAND],
  ]);
  const matchWithoutSaves = createMatch([
    [10, OPP_GOAL_COMMAND],
    [20, OPP_GOAL_COMMAND],
  ]);
  const matchWithoutScore = createMatch([[10, createLogCommand('save', 'p1')]], false);
  const rows = getSeasonStats([], [matchWithSaves, matchWithoutSaves, matchWithoutScore], NOW_MS);

  it('counts save % only where score is kept and any save was logged', () => {
    expect(rows[0]).toMatchObject({ counts: { save: 4 }, concededCount: 3, saveRatio: 0.75 });
    expect(rows[7]).toMatchObject({ concededCount: 1, saveRatio: 0 });
    expect(rows[6]).toMatchObject({ concededCount: null, saveRatio: null });
    expect(getSeasonStats([], [matchWithoutSaves], NOW_MS)[0]).toMatchObject({
      concededCount: 2,
      saveRatio: null,
    });
  });

  it('leaves a match without a score out of goals per match', () => {
    expect(getGoalsPerMatch(rows[6]!)).toBe(0.5);
    expect(getGoalsPerMatch(getSeasonStats([], [matchWithoutScore], NOW_MS)[6]!)).toBeNull();
  });

  it('counts starts and turns in goal', () => {
    const players = [rows[0]!, rows[6]!, rows[7]!];
    expect(players.map(countStarts)).toEqual([3, 3, 0]);
    expect(players.map(countGoalkeeperTurns)).toEqual([3, 0, 1]);
  });
});

test.each([
  [{}, ['finished', 'paused']],
  [{ from: '2025-03-08' }, ['paused']],
  [{ to: '2025-03-01' }, ['finished']],
  [{ from: '2025-03-02', to: '2025-03-07' }, []],
])('selectCountedMatches in %j gives %j', (range, expectedIds) => {
  expect(selectCountedMatches(MATCHES, range).map((match) => match.id)).toEqual(expectedIds);
});
