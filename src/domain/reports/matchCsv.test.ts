import Papa from 'papaparse';

import {
  BASE_MS,
  createArrivalCommand,
  createLogCommand,
  createMoveCommand,
  createPlayerFixtures,
  createStartedMatch,
  OPP_GOAL_COMMAND,
} from '@test/matchFixtures';

import type { Match } from '../match/match';
import { getCsvFileName, serializeMatchCsv } from './matchCsv';

describe.each([
  ['comma', ',', '.'],
  ['semicolon', ';', ','],
] as const)('serializeMatchCsv in the %s dialect', (dialect, delimiter, decimalSeparator) => {
  const parseRows = (match: Match) =>
    Papa.parse<string[]>(serializeMatchCsv(match, BASE_MS, dialect), {
      delimiter,
      skipEmptyLines: true,
    }).data;

  it('writes a BOM, the players by number, an empty line and the timeline, with CRLF', () => {
    const players = [10, 8, 7, 1, 9].map((shirtNumber) => createPlayerFixtures()[shirtNumber - 1]!);
    const match = createStartedMatch(
      [
        [192, createLogCommand('goal', 'p7')],
        [280, createMoveCommand('p9', 'field2')],
        [1470, OPP_GOAL_COMMAND],
        [1500, { type: 'endHalf' }],
        [2000, { type: 'start' }],
        [2005, createLogCommand('sevenGoal', 'p9')],
        [2063, { type: 'endHalf' }],
      ],
      { format: 3, players },
    );
    const expectedLines = [
      'number,name,goals,sevenGoals,sevenMisses,misses,saves,twoMin,yellow,red,courtMin,benchMin',
      '1,Ada,0,0,0,0,0,0,0,0,26.1,0.0',
      '7,Sam,1,0,0,0,0,0,0,0,4.7,21.4',
      '8,Hugo,0,0,0,0,0,0,0,0,26.1,0.0',
      '9,Zoë,0,1,0,0,0,0,0,0,21.4,4.7',
      '10,Jon,0,0,0,0,0,0,0,0,26.1,0.0',
      '',
      'half,time,type,number,name,outNumber,outName,ownScore,oppScore',
      '1,00:03:12,goal,7,Sam,,,1,0',
      '1,00:04:40,sub,9,Zoë,7,Sam,1,0',
      '1,00:24:30,oppGoal,,,,,1,1',
      '2,00:00:05,sevenGoal,9,Zoë,,,2,1',
    ].map((line) => line.replaceAll(',', delimiter).replaceAll('.', decimalSeparator));
    expect(serializeMatchCsv(match, BASE_MS, dialect)).toBe(
      `\uFEFF${expectedLines.join('\r\n')}\r\n`,
    );
  });

  // A leading apostrophe makes a spreadsheet treat the cell as text.
  it.each([
    ['Bjørn', 'Bjørn'],
    ['김민준', '김민준'],
    [`O'Neil, "Jo"`, `O'Neil, "Jo"`],
    ['Anne-Li; B', 'Anne-Li; B'],
    ['=1+1', "'=1+1"],
    ['+47', "'+47"],
    ['-Jo', "'-Jo"],
    ['@Jo', "'@Jo"],
  ])('reads the name %s back as %s', (name, expectedCell) => {
    const players = createPlayerFixtures().map((player) => ({ ...player, name }));
    const rows = parseRows(
      createStartedMatch([[5, createMoveCommand('p8', 'field1')]], { players }),
    );
    expect(rows[1]?.slice(0, 3)).toEqual(['1', expectedCell, '0']);
    expect(rows.at(-1)?.slice(3)).toEqual(['8', expectedCell, '2', expectedCell, '0', '0']);
  });

  it('leaves out a player who never came', () => {
    const match = createStartedMatch([
      [10, { type: 'markAbsent', playerId: 'p9' }],
      [300, { type: 'endHalf' }],
      [310, createArrivalCommand(9)],
      [320, { type: 'endMatch' }],
    ]);
    expect(parseRows(match)).toHaveLength(11);
    expect(parseRows(match).flat()).not.toContain('Zoë');
  });

  it('adds rows for opposition suspensions and throws, which change no total', () => {
    const match = createStartedMatch(
      [
        [10, { type: 'logEvent', details: { type: 'oppTwoMin' } }],
        [60, { type: 'startShootout' }],
        [70, { type: 'logThrow', isGoal: true, playerId: 'p1' }],
        [80, { type: 'logThrow', isGoal: false, playerId: null }],
        [90, { type: 'endMatch' }],
      ],
      { halves: 1 },
    );
    const lines = parseRows(match).map((row) => row.join());
    expect(lines[1]).toMatch(/^1,Ada,0,0,0,0,0,0,0,0,1.0,/);
    expect(lines.slice(-3)).toEqual([
      '1,00:00:10,oppTwoMin,,,,,0,0',
      '1,00:01:00,shootoutGoal,1,Ada,,,0,0',
      '1,00:01:00,oppShootoutMiss,,,,,0,0',
    ]);
  });

  it('names the outgoing player that replay found', () => {
    const match = createStartedMatch([
      [10, createMoveCommand('p8', 'field1')],
      [20, createMoveCommand('p9', 'field1')],
      [30, { type: 'deleteEvent', eventId: 'e1' }],
    ]);
    expect(parseRows(match).at(-1)?.slice(2, 7)).toEqual(['sub', '9', 'Zoë', '2', 'Ben']);
  });
});

test.each([
  ['Ull/Kisa 2', '2025-03-15-Ull-Kisa-2.csv'],
  ['Bækkelaget', '2025-03-15-Bækkelaget.csv'],
  ['서울 중학교', '2025-03-15-서울-중학교.csv'],
  ['St. Hallvard: "B"?', '2025-03-15-St-Hallvard-B.csv'],
  ['', '2025-03-15.csv'],
])('getCsvFileName for opponent %j is %s', (opponent, expectedName) => {
  expect(getCsvFileName({ date: '2025-03-15', opponent })).toBe(expectedName);
});
