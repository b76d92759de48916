import Papa from 'papaparse';

import { removeInvisible } from '../squad/player';
import { isCollapsedHeader } from './vocabulary';

/** Longer lines are truncated, which bounds the work per line. */
const MAX_LINE_LENGTH = 3000;
const DELIMITERS = ['\t', ';', '|', '  ', ','];
const EMOJI_PATTERN = /[\u2190-\u2bff\u{1f000}-\u{1faff}]+ ?/gu;
// The timestamp and sender of a copied chat message: "[12/03/2027, 18:22] Per: ".
const CHAT_PREFIX_PATTERN =
  /^ ?(?:\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,20}\]|[\d./-]{6,10},? \d\d?[:.]\d\d(?: [ap]m)? -) [^:]{1,40}: /i;
// A line break inside a quoted cell does not end the record.
const RECORD_PATTERN = /(?:(?:^|[\t;,])"(?:[^"]|""){0,500}"(?= *(?:[\t;,]|$))|.)*\n/gm;

export interface Line {
  lineNumber: number;
  sourceText: string;
  delimiter: string;
  cells: string[];
}

const normalizeLine = (text: string) =>
  text
    .replace(/´/g, '’')
    .normalize('NFKC')
    .replace(/🔟/gu, '10')
    .replace(EMOJI_PATTERN, ' ')
    .replace(CHAT_PREFIX_PATTERN, '')
    .replace(/ [/•·] /g, '|');

const normalizeCell = (cell: string) => cell.trim().replace(/^[-–:?]+$| (?= )/g, '');
const findAlignedCells = (text: string) => [...text.matchAll(/\S+(?: \S+)*/g)];

/** offsets are the starts of space-aligned columns, which locate a record's empty cells. */
function splitRecord(text: string, delimiter: string, offsets: number[]): string[] {
  if (delimiter === '  ') {
    const cells = offsets.map(() => '');
    let index = 0;
    findAlignedCells(text).forEach((match, matchIndex, { length }) => {
      const maxIndex = offsets.length - length + matchIndex;
      while (index < maxIndex && offsets[index + 1]! <= match.index + 1) index += 1;
      cells[index++] = match[0];
    });
    return cells;
  }
  if (delimiter === ' ') return text.trim().split(/ +/);
  // Papa Parse accepts no space before an opening quote or after the last closing quote.
  const csvText = text.replace(/(^|[\t;|,]) +(?=")| +$/g, '$1');
  const { data, errors } = Papa.parse<string[]>(csvText, { delimiter, newline: '\n' });
  return errors.length > 0 ? text.split(delimiter) : (data[0] ?? ['']);
}

/** Returns the non-empty lines of text with their cells, or null if there are over maxCount. */
export function splitLines(text: string, maxCount: number): Line[] | null {
  // A single quoted cell is a whole list copied from one cell.
  const body = removeInvisible(text).replace(/^"([^"\r\n]+[\r\n][^"]+)"[\t ]*$/gm, '$1');
  const records = `${body}\n`.replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n');
  let lineNumber = 1;
  const lines = records.match(RECORD_PATTERN)!.flatMap((record) => {
    const parts = record.split('\n').slice(0, -1);
    const line = { lineNumber, sourceText: parts.join(' ').slice(0, MAX_LINE_LENGTH) };
    lineNumber += parts.length;
    return record.trim() ? line : [];
  });
  if (lines.length > maxCount) return null;
  const texts = lines.map(({ sourceText }) => normalizeLine(sourceText));
  const countLines = (delimiter: string) =>
    texts.filter((text) => text.trim().includes(delimiter)).length;
  const isAligned = countLines('  ') * 2 >= texts.length;
  const delimiters = DELIMITERS.filter((delimiter) => isAligned || delimiter !== '  ');
  delimiters.sort((a, b) => countLines(b) - countLines(a));
  const [widestCells = []] = texts.map(findAlignedCells).sort((a, b) => b.length - a.length);
  const offsets = widestCells.map(({ index }) => index);
  let defaultDelimiter = '\t';
  return texts.map((text, index) => {
    if (index < 9 && isCollapsedHeader(text)) defaultDelimiter = ' ';
    const delimiter = delimiters.find((candidate) => text.includes(candidate)) ?? defaultDelimiter;
    const cells = splitRecord(text, delimiter, offsets).map(normalizeCell);
    return { ...lines[index]!, delimiter, cells };
  });
}
