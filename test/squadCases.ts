import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createPlayerFixtures } from './matchFixtures';

export type Squad = [shirtNumber: number, name: string][];

export interface SquadCase {
  name: string;
  text: string;
  /** The players before the import. */
  squad?: Squad;
  expected?: Squad;
  expectedErrorLines?: number[];
  /** Whether a question may replace the expected result. */
  mayAsk?: boolean;
}

// prettier-ignore
const NUMBERED: Squad = [[5, 'Mila Strand'], [9, 'Noël Dufour'], [21, 'Åse Marie Vik']];
const PROPOSED: Squad = NUMBERED.map(([, name], index) => [index + 1, name]);

/** Repeats template for each player; {index} counts from 1. */
export function formatRows(template: string): string {
  return NUMBERED.map(([number, name], index) => {
    const [, first, last] = /(.*) (.*)/.exec(name)!;
    const parent = ['Randi', 'Paul', 'Ingrid'][index];
    const values = { number, name, first, last, parent, index: index + 1, count: 30 - index * 4 };
    return template.replace(/\{(\w+)\}/g, (_, key: keyof typeof values) => `${values[key]}`);
  }).join('\n');
}

const createCase = (name: string, head: string, template: string, expected: Squad, tail = '') => ({
  name,
  text: [head, formatRows(template), tail].filter(Boolean).join('\n'),
  expected,
});

// prettier-ignore
const BUILT_IN_CASES: SquadCase[] = [
  createCase('typed lines', '', '{number} {name}', NUMBERED),
  createCase('trailing numbers', 'Roster:', '{name} ({number})', NUMBERED),
  createCase('names only', '', '{name}', PROPOSED),
  createCase('message', 'Hello everyone,\nThese play on Sunday', '#{number} {name}', NUMBERED, 'Remember indoor shoes\nBest\nKim'),
  createCase('message without numbers', 'Hi all,\nThese play on Sunday', '- {name}', PROPOSED, 'Remember your indoor shoes'),
  createCase('groups', '', 'Spieler:\n{name} {number}', NUMBERED),
  createCase('register', 'Type\tAvdeling\tUtøver fornavn\tUtøver etternavn\tKontaktperson fornavn\tForesatt 1 etternavn\tPostnummer\tDraktnr\tDraktstørrelse', 'Aktiv\tHåndball\t{first}\t{last}\t{parent}\tHolm\t0586\t{number}\t140', NUMBERED),
  createCase('headers with an unknown word', 'Mitglied Vorname\tMitglied Nachname', '{first}\t{last}', PROPOSED),
  createCase('postcodes', 'Medlemsnr\tFörnamn\tEfternamn\tGata\tPostnr\tOrt', '{count}\t{first}\t{last}\tStorgatan {number}\t2140\tLund', PROPOSED),
  createCase('staff row', 'First\tLast\tJersey Number\tRole\tIs Player', '{first}\t{last}\t{number}\t\tYes', NUMBERED, 'Tom\tStrand\t\tAssistant\tNo'),
  createCase('goal count', 'Spieler\tTreffer', '{name}\t{count}', PROPOSED),
  createCase('parent column', "Father's name\tPlayer's name\tJersey", '{parent}\t{name}\t{number}', NUMBERED),
  createCase('club column', 'Club name\tAthlete name\tNo.', 'Falcons\t{name}\t{number}', NUMBERED),
  { ...createCase('answer column', '', '{name}\tKommer', PROPOSED), mayAsk: true },
  { ...createCase('sizes', '', '{number}\t{first}\t{last}\t164', NUMBERED), mayAsk: true },
  { ...createCase('new numbers', 'Nr\tNavn', '{number}\t{name}', NUMBERED), squad: PROPOSED },
  { ...createCase('counted list', '', '{index}) {name}', NUMBERED), squad: NUMBERED },
  { ...createCase('counted column', '#\tName', '{index}\t{name}', NUMBERED), squad: NUMBERED },
  { ...createCase('full names after first names', 'Name\tNumber', '{name}\t{number}', NUMBERED), squad: [[1, 'Mila'], [2, 'Noël'], [3, 'Åse']] },
  { name: 'invalid numbers', text: '4 Mila\n4 Noël\n250 Åse', expectedErrorLines: [2, 3] },
];

/** Returns the built-in cases, and those in SQUAD_CASES_DIR when it is set. */
export function loadSquadCases(): SquadCase[] {
  const directory = process.env.SQUAD_CASES_DIR;
  if (!directory) return BUILT_IN_CASES;
  const readCases = (fileName: string): SquadCase[] =>
    JSON.parse(readFileSync(join(directory, fileName), 'utf8'));
  return [...BUILT_IN_CASES, ...['squad-lists.json', 'squad-exports.json'].flatMap(readCases)];
}

export function createSquad(squad: Squad = []) {
  return createPlayerFixtures(squad.length).map((player, index) => {
    const [shirtNumber, name] = squad[index]!;
    return { ...player, shirtNumber, name };
  });
}
