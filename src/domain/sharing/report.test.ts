import {
  createLogCommand,
  createMoveCommand,
  createPlayerFixtures,
  createStartedMatch,
  type MatchFixtureOptions,
  OPP_GOAL_COMMAND,
  type TimedCommand,
} from '@test/matchFixtures';

import { createFormatters } from '@/locales/formatters';
import { activateLanguage, createI18n } from '@/locales/i18n';

import type { Match } from '../match/match';
import { getPlayerStats } from '../stats/seasonStats';
import { createPlayerReport } from './playerReport';
import { serializeReport } from './report';
import {
  createTeamReport,
  DEFAULT_SHARE_OPTIONS,
  getApplicableOptions,
  type ShareOptions,
} from './teamReport';

const i18n = createI18n();
activateLanguage(i18n, 'en');
const CONTEXT = { ...createFormatters(i18n.t, 'en', '2025-03-15'), teamName: 'Girls 2015' };
const DATE_LINE = 'Saturday · 15 Mar 2025';
const NAMES_LINE = 'Ada, Ben, Cleo, Dina, Emil, Finn, Hugo, Sam';
const SUBSTITUTION: TimedCommand = [300, createMoveCommand('p8', 'field6')];
const GOALS: TimedCommand[] = [
  [10, createLogCommand('goal', 'p7')],
  [20, createLogCommand('sevenGoal', 'p7')],
  [30, createLogCommand('goal', 'p2')],
  [40, OPP_GOAL_COMMAND],
];

/** 2 x 10:00 with eight players; commands fall in the first half. */
function createFinishedMatch(commands: TimedCommand[], options: MatchFixtureOptions = {}): Match {
  return createStartedMatch(
    [
      ...commands,
      [600, { type: 'endHalf' }],
      [700, { type: 'start' }],
      [1300, { type: 'endMatch' }],
    ],
    { halfLengthSec: 600, playerCount: 8, ...options },
  );
}

const createReport = (matches: Match[], options: Partial<ShareOptions> = {}) =>
  createTeamReport(CONTEXT, matches, { ...DEFAULT_SHARE_OPTIONS, ...options });
const getText = (...args: Parameters<typeof createReport>) =>
  serializeReport(createReport(...args));

const MATCH = createFinishedMatch([...GOALS, SUBSTITUTION]);

describe('createTeamReport', () => {
  it('has no figure for any player by default', () => {
    expect(getText([MATCH]).split('\n')).toEqual([
      DATE_LINE,
      'Girls 2015 – Fjellhammer',
      '3–1',
      'Half-time 3–1',
      '',
      'All 8 played · 2 different scorers',
      NAMES_LINE,
    ]);
  });

  it('keeps the alphabetical order with goals', () => {
    expect(getText([MATCH], { goals: true })).toContain(
      'Ada, Ben (1), Cleo, Dina, Emil, Finn, Hugo, Sam (2)\nGoals in brackets',
    );
  });

  it('sorts by the language and disambiguates first names', () => {
    const names = ['Åse Li', 'Emma Ruud', 'Zoë Berg', 'Emma Holm', 'Øyvor', 'Ada', 'Oda'];
    const players = createPlayerFixtures(7).map((player, index) => ({
      ...player,
      name: names[index]!,
    }));
    const context = { ...CONTEXT, compareText: new Intl.Collator('nb').compare };
    const report = createTeamReport(
      context,
      [createFinishedMatch([], { players })],
      DEFAULT_SHARE_OPTIONS,
    );
    expect(report.names).toEqual(['Ada', 'Emma H', 'Emma R', 'Oda', 'Zoë', 'Øyvor', 'Åse']);
  });

  it.each([1, 2])('is independent of the goals of %i matches without the score', (matchCount) => {
    const options = { score: false, goals: true };
    expect(createReport(Array(matchCount).fill(MATCH), options)).toEqual(
      createReport(Array(matchCount).fill(createFinishedMatch([SUBSTITUTION])), options),
    );
  });

  it('names no scorer without names', () => {
    expect(getText([MATCH], { names: false, goals: true })).not.toMatch(/Sam|Ben|brackets/);
  });

  it('says that all played only if every attendee did', () => {
    expect(createReport([createFinishedMatch([])]).highlights).toEqual(['8 in the squad']);
    const report = createReport([
      createFinishedMatch([[5, { type: 'markAbsent', playerId: 'p8' }]]),
    ]);
    expect(report.highlights).toEqual(['All 7 played']);
    expect(report.names).not.toContain('Hugo');
  });

  it('does not count scorers while a goal has none', () => {
    const match = createFinishedMatch([
      ...GOALS,
      [50, { type: 'logEvent', details: { type: 'goal', playerId: null } }],
    ]);
    expect(createReport([match]).highlights).toEqual(['8 in the squad']);
  });

  it('reports periods, extra time and a shoot-out', () => {
    const match: Match = {
      ...createFinishedMatch([GOALS[0]!, GOALS[3]!]),
      halves: 3,
      currentHalf: 4,
      halfLengthsSec: [600, 600, 600, 180],
      halfDurationsSec: [600, 600, 600, 180],
      shootout: createStartedMatch(
        [
          [1200, { type: 'startShootout' }],
          [1210, { type: 'logThrow', isGoal: true, playerId: 'p2' }],
        ],
        { halves: 1 },
      ).shootout,
    };
    const text = getText([match], { goals: true });
    expect(text).toContain(
      '1–1\nAfter extra time (1–1 at full-time)\nShoot-out 1–0\nAt the breaks 1–1 · 1–1\n',
    );
    expect(text).toContain('Ben, ');
  });

  it('lists a day in playing order, with a score only where one is kept', () => {
    const laterMatch = {
      ...createFinishedMatch(GOALS, { opponent: '', startTime: '12:00' }),
      isScoreKept: false,
      startedAt: MATCH.startedAt! + 1,
    };
    expect(getText([laterMatch, MATCH]).split('\n\n')).toEqual([
      `${DATE_LINE}\nGirls 2015\n2 matches`,
      'vs Fjellhammer: 3–1\nMatch · 12:00',
      `All 8 played · 2 different scorers\n${NAMES_LINE}`,
    ]);
    expect(getApplicableOptions([laterMatch])).toEqual(['names']);
    expect(getApplicableOptions([laterMatch, MATCH])).toEqual(['score', 'names', 'goals']);
  });

  it('keeps only letters and digits in the file name', () => {
    expect(createReport([{ ...MATCH, opponent: '../Ås: 2?' }]).fileName).toBe(
      '2025-03-15-Ås-2.png',
    );
  });
});

describe('createPlayerReport', () => {
  const createPlayerData = (matches: Match[]) => ({
    stats: getPlayerStats('p7', { name: 'Sam Holm', shirtNumber: 7 }, matches, 0),
    fairShareSec: 1050,
  });

  it.each([
    [{}, 'All matches'],
    [{ from: '2024-08-01' }, 'From 1 Aug 2024'],
    [{ from: '2025-03-15', to: '2025-03-15' }, DATE_LINE],
  ])('has only the playing time of one player for range %j', (range, expectedPeriod) => {
    const report = createPlayerReport(CONTEXT, createPlayerData([MATCH]), range);
    expect(serializeReport(report).split('\n\n')).toEqual([
      `${expectedPeriod}\nSam\nPlaying time\n5 min\nof a fair 18`,
      'Fjellhammer: 5:00 · 15 Mar 2025',
      'Girls 2015 · 1 match',
    ]);
  });

  it('limits the rows but not the total', () => {
    const report = createPlayerReport(CONTEXT, createPlayerData(Array(10).fill(MATCH)), {});
    expect(report.rows).toHaveLength(8);
    expect(report).toMatchObject({ total: '50 min', footnote: 'The latest 8 matches are shown' });
  });
});
