import fc from 'fast-check';

import { isUndecided } from './columns';
import { MAX_LINE_COUNT, parseSquadList } from './parseSquadList';

const parseRows = (text: string) => parseSquadList(text).rows;

/** Formats player rows as "7 Sam/12 Zoë"; "?" replaces an ambiguous number. */
function formatPlayers(text: string): string {
  if (parseSquadList(text).tables.some(isUndecided)) return 'question';
  return parseRows(text)
    .filter((row) => !row.skipReason)
    .map((row) => `${row.numbers.length > 1 ? '?' : (row.numbers[0] ?? '')} ${row.name}`.trim())
    .join('/');
}

const CASES: [text: string, expected: string][] = [
  // Messages
  ['7 Sam\n12 Zoë Berg\n1 Ida', '7 Sam/12 Zoë Berg/1 Ida'],
  ['Squad for Saturday:\n\n#7 Sam\n\n# 12 - Zoë\n1. Ida\n', '7 Sam/12 Zoë/1 Ida'],
  ['Sam 7\nAnne-Sofie (12)\nIda, 1', '7 Sam/12 Anne-Sofie/1 Ida'],
  ['Sam\nZoë\nIda', 'Sam/Zoë/Ida'],
  ['7 Sam\n7 Zoë\n100 Ida\n0 Per\n7.5 Ola', '7 Sam/7 Zoë/100 Ida/0 Per/7.5 Ola'],
  ['• 7 Sam 🤾‍♀️\n- 12 “Zoë”\n* *1 Ida*\n•\tOla 3', '7 Sam/12 Zoë/1 Ida/3 Ola'],
  ['7️⃣ Sam\n1️⃣2️⃣ Zoë\n🔟 Ida', '7 Sam/12 Zoë/10 Ida'],
  ['Nr. 7 Sam\nZoë nº 12\nBruno 3\n９번 김민수', '7 Sam/12 Zoë/3 Bruno/9 김민수'],
  ["7 Sam B.\n8 Liam O'Brien.\n9 Ana Costa e Silva", "7 Sam B./8 Liam O'Brien/9 Ana Costa e Silva"],
  ['1 Ida (late)\nKeeper: 12 Zoë\n7 Sam - left wing', '1 Ida/12 Zoë/7 Sam'],
  ['7 Sam 04.03.2015 a@example.com\nZoë 12 +47 912 34 567\nIda 1 2015', '7 Sam/12 Zoë/1 Ida'],
  ['7, Sam\nZoë, 12\nIda: 1', 'question'],
  ['1. Sam (7)\n2. Zoë (12)\n3. Ida', '7 Sam/12 Zoë/Ida'],
  ['[12/03/2027, 18:22] Per Moe: 7 Sam\n12.03.27, 18:23 - Kari: Zoë 12', '7 Sam/12 Zoë'],
  ['7-es Nagy Anna\n5-ös Tóth Lili', '7 Nagy Anna/5 Tóth Lili'],
  // Details beside the name
  ['1 Ida GK\nTW Jörg 22\n4 Eva Back\n3 - LW - Ola', '1 Ida/22 Jörg/4 Eva Back/3 Ola'],
  ['7 Sam - Asthma\nZoë - 12 - Late\nIda - Away', '7 Sam/12 Zoë'],
  ['Sam 7 912 34 567\nIda 1 06 12 34 56 78\nZoë 12 22 33 44 55', '7 Sam/1 Ida/12 Zoë'],
  ['7 Sam 070-123 45 67\n1 Ida (555) 123-4567\n3 Ola tel. 0171/1234567', '7 Sam/1 Ida/3 Ola'],
  ["12 Zoë f. 2015\n1 Ida Jg. 2014\n3 Ola '15", '12 Zoë/1 Ida/3 Ola'],
  ['7 Ida 11 Jahre\n12 Anni\n3 Sam (11 år)', '7 Ida/12 Anni/3 Sam'],
  // Titles
  ['Tor\nLine\nIda', 'Tor/Line/Ida'],
  ['Hei!\nHer er laget\n1 Ida\n7 Sam\nOppmøte kl. 9.45\nHilsen Per', '1 Ida/7 Sam'],
  ['Convocation samedi 14h30\n- Léa n°7\n- Inès n°1\nRDV 13h45', '7 Léa/1 Inès'],
  ['U12 squad 2027\nSam\nZoë', 'Sam/Zoë'],
  ['Lions U12\nSam\nZoë', 'Sam/Zoë'],
  ['Lions\n7 Sam\n12 Zoë\n-----\nSee you there!', '7 Sam/12 Zoë'],
  ['Hi all, here is the squad:\n7 Sam\n12 Zoë', '7 Sam/12 Zoë'],
  ['Saturday 14 March\n7 Sam\n12 Zoë', '7 Sam/12 Zoë'],
  ['Team 2\nGoalkeepers\nIda 1\nPlayers\nSam 7\nCoach: Per', '1 Ida/7 Sam'],
  ['Domingo\nKader\nRosa', 'Domingo/Kader/Rosa'],
  ['Sam 2015\nZoë 2016', 'Sam/Zoë'],
  ['Squad:\nSam\n12 Zoë\n1 Ida', '12 Zoë/1 Ida'],
  // One-line lists
  ['7 Sam, 12 Zoë, 1 Ida', '7 Sam/12 Zoë/1 Ida'],
  ['Lions: 7 Sam; 12 Zoë og 1 Ida.', '7 Sam/12 Zoë/1 Ida'],
  ['Sam: 7 / Zoë: 12', '7 Sam/12 Zoë'],
  ['Squad: Sam, Zoë and Ida', 'Sam/Zoë/Ida'],
  ['Sam, Zoë, Ida,\nOla, Per', 'Sam/Zoë/Ida/Ola/Per'],
  ['7 Sam, 12 Zoë, 1 Ida, keeper, 9', '7 Sam/12 Zoë/1 Ida/9'],
  // Tables with a header
  ['Namn\tTröjnummer\nÅsa Öberg\t07\nSøren\t12\n\t\n', '7 Åsa Öberg/12 Søren'],
  ['E-Jugend;;\nNr.;Vorname;Nachname\n7;Jörg;Weiß\n12;Łukasz;Nowak', '7 Jörg Weiß/12 Łukasz Nowak'],
  [
    'NAME,NUMBER,BORN,EMAIL\nSam Lee,7,2015-03-04,parent@example.com\nIda Moe,1,2015-11-30,',
    '7 Sam Lee/1 Ida Moe',
  ],
  ['#,Player name,Shirt no.,Age\n1,Sam,7.0,11\n2,Zoë,,10', '7 Sam/Zoë'],
  ['#;Nr;Navn\n1;7,0;Sam\n2;12,0;Zoë', '7 Sam/12 Zoë'],
  [',Name,Number\n0,Sam,7\n1,Zoë,12', '7 Sam/12 Zoë'],
  ['Parent name,Name,Phone number,Age\nKari,Sam,912 34 567,11', 'Sam'],
  ['"Name","No"\n"Lee, Sam","7"\n"Zoë,12\n9 Ola', '7 Sam Lee/12 Zoë/9 Ola'],
  ['| No | Name |\n|---|---|\n| 7 | Sam |', '7 Sam'],
  ['No,Name\n7,Sam\nName,No\nZoë,12', '7 Sam/12 Zoë'],
  ['No,Name\n2015,Sam\n8,', '2015 Sam/8'],
  ['등번호\t이름\t성\n7\t민수\t김', '7 김민수'],
  ['Mezszám;Keresztnév;Vezetéknév\n7;Anna;Nagy', '7 Nagy Anna'],
  ['No, Name\n7, "Lee, Sam"\n12, Zoë', '7 Sam Lee/12 Zoë'],
  ['"Shirt\nnumber"\tName\tNotes\n7\tSam\t"Asthma\n""Blue""\nInhaler"\n1\tIda', '7 Sam/1 Ida'],
  ['sep=;\nNr;Naam\n7;Daan\n12;Sem\nTotaal;2', '7 Daan/12 Sem'],
  // Tables without a header
  ['"7 Sam\n12 Zoë\n1 Ida"', '7 Sam/12 Zoë/1 Ida'],
  ['Tor;Berg;7\nLine;Back;8', 'question'],
  ['Lions;;\n7;Jörg;Weiß\n12;Łukasz;Nowak', 'question'],
  ['1\t7\tSam\n2\t12\tZoë\n3\t\tIda', 'question'],
  ['\tSam\n12\tZoë\n1\tIda', '12 Zoë/1 Ida'],
  ['7,Sam,Left wing,2015\n1,Ida,Goalkeeper,2015', '7 Sam/1 Ida'],
  ['Sam Lee\tKari Lee\t7\t912 34 567\nIda Moe\tPer Moe\t1\t22 33 44 55', 'question'],
  ['Sam Lee;Player\nIda Moe;Player', 'question'],
  // Ambiguous numbers
  ['7 Sam 12\n1 Ida', '? Sam/1 Ida'],
  ['7\tSam\t11\n12\tZoë\t10', 'question'],
  ['1\tSam\t11\n2\tZoë\t11', 'question'],
  ['No,Name,Bib\n1,Sam,7\n2,Zoë,12', 'question'],
  ['No,Name\n7/12,Sam', '? Sam'],
];

describe('parseSquadList', () => {
  it.each(CASES)('parses %j and its variations', (text, expected) => {
    expect(formatPlayers(text)).toBe(expected);
    expect(formatPlayers(`\ufeff${text.replace(/\n/g, '\r\n')}`)).toBe(expected);
    expect(formatPlayers(text.replace(/\n/g, ' \r\r'))).toBe(expected);
    expect(formatPlayers(text.replace(/ /g, '\u00a0').normalize('NFD'))).toBe(expected);
    expect(formatPlayers(text.toLowerCase())).toBe(expected.toLowerCase());
  });

  it.each([
    'Etternavn;Fornavn;Draktnummer',
    'Last name;First name;Jersey #',
    'Apellidos;Nombre;Dorsal',
    'Nom;Prénom;N° de maillot',
    'Name;Vorname;Trikot-Nr.',
    'Apelido;Nome;N.º',
    'Efternamn;Förnamn;Nr',
    'Efternavn;Fornavn;Trøjenummer',
    'Achternaam;Voornaam;Rugnummer',
    'Sukunimi;Etunimi;Pelinumero',
    'Nazwisko;Imię;Numer koszulki',
    'Příjmení;Jméno;Číslo dresu',
    'Cognome;Nome;Numero di maglia',
    'Επώνυμο;Όνομα;Αριθμός φανέλας',
  ])('recognizes the header %j', (header) => {
    for (const delimiter of ['\t', ';', ',', ' | ']) {
      for (const headerText of [header, header.toUpperCase()]) {
        expect(formatPlayers(`${headerText}\nLee;Sam;7`.replace(/;/g, delimiter))).toBe(
          '7 Sam Lee',
        );
      }
    }
  });

  it('returns skipped lines with their line numbers', () => {
    expect(parseRows('Lions\n\nNo;Name\n7;Sam')).toMatchObject([
      { lineNumber: 1, name: 'Lions', skipReason: 'title' },
      { lineNumber: 3, sourceText: 'No;Name', skipReason: 'header' },
      { lineNumber: 4, sourceText: '7;Sam', name: 'Sam' },
    ]);
  });

  it('removes lower-case notes beside capitalized names', () => {
    expect(formatPlayers('12 Zoë, nut allergy\nSam 7 comes late')).toBe('12 Zoë/7 Sam');
  });

  it('returns a record with a multi-line cell as one row', () => {
    expect(parseRows('No,Name\n7,"Sam\nLee"\n1,Ida').slice(1)).toMatchObject([
      { lineNumber: 2, sourceText: '7,"Sam Lee"', name: 'Sam Lee' },
      { lineNumber: 4, name: 'Ida' },
    ]);
  });

  it('preserves keys when another line is inserted', () => {
    expect(parseRows('1 Ida\n7 Sam')[1]?.key).toBe(parseRows('7 Sam')[0]?.key);
  });

  it('refuses text over the limits', () => {
    expect(parseRows('7 Sam\n\n'.repeat(MAX_LINE_COUNT))).toHaveLength(MAX_LINE_COUNT);
    for (const text of ['7 Sam\n'.repeat(501), '7 Sam, 1 Ida\n'.repeat(251)]) {
      expect(parseSquadList(text)).toMatchObject({ error: 'tooManyLines' });
    }
    expect(parseSquadList('a'.repeat(200_001))).toMatchObject({ error: 'tooLong' });
  });

  it.each(['a', '1', '"', ',', '('])('returns 200,000 of %j as one row', (character) => {
    expect(parseRows(character.repeat(200_000))).toHaveLength(1);
  });

  it('includes every non-empty line in a row, with unique keys', () => {
    const unit = fc.constantFrom(
      ...'\t ,;|"#(:-.7',
      '12',
      'Sam',
      'Name',
      'No',
      'Team',
      ' and ',
      '⚽',
    );
    fc.assert(
      fc.property(fc.array(fc.string({ unit })), (lines) => {
        const rows = parseRows(lines.join('\n'));
        const missingLines = lines.filter(
          (line, index) => /[^\s"]/.test(line) && !rows.some((row) => row.lineNumber === index + 1),
        );
        // Only the continuation of a quoted cell has no row of its own.
        const rowText = rows.map(({ sourceText }) => sourceText).join();
        if (!lines.join().includes('"')) expect(missingLines).toEqual([]);
        for (const word of missingLines.join().match(/\w+/g) ?? []) expect(rowText).toContain(word);
        expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
