import Papa from 'papaparse';

import { isUndecided } from '@/domain/squadList/columns';
import { parseSquadList } from '@/domain/squadList/parseSquadList';
import { reviewSquadList } from '@/domain/squadList/reviewSquadList';

import { createSquad, formatRows, loadSquadCases, type Squad } from './squadCases';

const formatSquad = (squad: Squad) =>
  [...squad]
    .sort(([a], [b]) => a - b)
    .join('/')
    .toUpperCase();

function importText(text: string, squad?: Squad) {
  const players = createSquad(squad);
  const parsed = parseSquadList(text);
  const { rows, additions, updates, errorCount } = reviewSquadList(parsed.rows, {}, players);
  const updatedPlayers = players.map(
    (player) => updates.find(({ id }) => id === player.id) ?? player,
  );
  return {
    hasQuestion: errorCount > 0 || parsed.tables.some(isUndecided),
    errorLines: rows.filter(({ error }) => error).map(({ lineNumber }) => lineNumber),
    squad: formatSquad(
      [...updatedPlayers, ...additions].map(({ shirtNumber, name }) => [shirtNumber, name]),
    ),
  };
}

function createTableVariations(text: string): string[] {
  const delimiter = ['\t', ';', ','].find((candidate) =>
    text
      .trim()
      .split('\n')
      .every((line) => line.includes(candidate)),
  );
  if (!delimiter) return [text];
  const rows = Papa.parse<string[]>(text, { delimiter, skipEmptyLines: 'greedy' }).data;
  const alignColumns = (table: string[][]) => {
    const getWidth = (index: number) => Math.max(...table.map((cells) => cells[index]!.length)) + 2;
    return table
      .map((cells) => cells.map((cell, index) => cell.padEnd(getWidth(index))).join(''))
      .join('\n');
  };
  return [
    rows,
    rows.map((cells) => [...cells].reverse()),
    rows.map((cells) => [...cells.slice(1), cells[0]!]),
    rows.map((cells) => ['', ...cells, '']),
  ].flatMap((table) => [
    ...['\t', ';', ','].flatMap((separator) =>
      [false, true].map((quotes) =>
        Papa.unparse(table, { delimiter: separator, quotes, newline: '\n' }),
      ),
    ),
    table
      .map((cells) => `| ${cells.map((cell) => cell.replace('|', '/')).join(' | ')} |`)
      .join('\n'),
    table.map((cells) => cells.join(', ')).join('\n'),
    table.map((cells) => cells.join('\t').trimEnd()).join('\n'),
    alignColumns(table),
  ]);
}

const createVariations = (source: string) =>
  createTableVariations(source.replace(/\r/g, '')).flatMap((text) => [
    text,
    text.toUpperCase(),
    `\ufeff${text.replace(/\n/g, '\r\n\r\n')}\r\n`.normalize('NFD'),
    `Falcons U12 2027\n\n${text}`,
  ]);

it.each(loadSquadCases())('imports $name and its variations', (squadCase) => {
  const { text, squad, expected, expectedErrorLines, mayAsk } = squadCase;
  expect(importText(text, squad).errorLines).toEqual(expectedErrorLines ?? []);
  for (const variation of [text.toLowerCase(), ...createVariations(text)]) {
    const result = importText(variation, squad);
    if (mayAsk && result.hasQuestion) continue;
    expect({ variation, ...result }).toMatchObject(
      expected
        ? { variation, hasQuestion: false, squad: formatSquad(expected) }
        : { variation, hasQuestion: true },
    );
  }
});

it.each([
  ['Nr Name Club', '{number} {name} Falcons', ''],
  ['Name Goals', '{name} {count}', ''],
  ['Rank\tPlayer\tTeam\tGoals', '{count}\t{name}\tFalcons\t{index}', ''],
  ['Nom du responsable;Licencié;Taille', '{parent} {last};{name};{count}', ''],
  ['Timestamp,Your name,Name of child,Coming?', '2027/01/03 18:22,{parent} {last},{name},Yes', ''],
  [
    'Mannschaftsliste\nPass-Nr.  Name, Vorname  Jg.',
    '{count}  {last}, {first}  2015',
    'Seite 1 von 1',
  ],
  ['Navn\tRolle', '{name}\tSpiller', 'Per Holm\tHovedtrener'],
  ['Lp.;Imię i nazwisko;Klasa', '{index};{name};5', ''],
  ['Hei alle sammen', '{number} {name}', 'Vi spiller på bane 2\n3 foreldre må kjøre'],
  ['', 'Falcons\t{parent} {last}\t{name}\t{number}', ''],
  ['Wer\tZusage', '{name}\tJa', ''],
  ['', '{name} <{parent}@example.com>', ''],
  ['', '{name} - {parent} 912 34 567', ''],
  ['', '{number}\n{name}', ''],
  ['Going (3)', '{name}', ''],
  [
    'Player\t\tParent\t\nFirst name\tLast name\tFirst name\tLast name',
    '{first}\t{last}\t{parent}\tHolm',
    '',
  ],
  ['Name;Straße;Nr.;PLZ', '{name};Am Markt;{count};24103', ''],
  ['', '{name}, Storgata {count}, 0586 Oslo', ''],
  ['Spelare Matcher Mål', '{name} 12 {count}', 'Totalt 36 78'],
  ['Name Attended', '{name} {count}', ''],
  ['', '{name}\nMember\nJoined 2024', ''],
  ['Pelaaja\tSyntymävuosi\tHuoltaja\tOttelut', '{name}\t2015\t{parent} Holm\t{count}', ''],
  [
    'ID,Account holder,Participant,Fee,Paid',
    '88{index}1,{parent} Holm,{name},45,Yes',
    'Total,,,135,',
  ],
  [
    'Jenter 2015 - sesong 26/27\nDrakt Navn Født',
    '{number} {name} 04.03.2015',
    'Skrevet ut 08.01.2027',
  ],
  ['Kjøreliste', '{name} (kjøres av {parent})', ''],
  [
    'Nº licencia;Apellidos y nombre;Categoría;Dorsal',
    '{count};{last}, {first};Alevín;{number}',
    '',
  ],
  ['*Lørdagens lag* 🤾', '✅ {name} #{number}', '❌ Forfall: ingen\nOppmøte 09:15 i Ekeberghallen'],
  ['Name\t3 Jan\t10 Jan\t17 Jan', '{name}\t1\t0\t1', ''],
  ['Relatiecode;Volledige naam;Team;Huisnummer', 'BB{count}X;{name};E1;{count}', ''],
  [
    'No.\tPlayers and officials\tG\tYC\t2m',
    '{number}\t{name}\t{count}\t\t1',
    'A\tPer Holm\t\t\t\nB\tKim Lie\t\t\t',
  ],
  ['Elev\tKlasse\tSkole', '{name}\t5{index}B\tLia skole', ''],
])('gives the right squad or a question for %j above %j', (head, template, tail) => {
  const { hasQuestion, squad } = importText([head, formatRows(template), tail].join('\n'));
  const expected = formatRows(template.includes('{number}') ? '{number},{name}' : '{index},{name}');
  expect(['question', expected.replace(/\n/g, '/').toUpperCase()]).toContain(
    hasQuestion ? 'question' : squad,
  );
});
