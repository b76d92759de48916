import Papa from 'papaparse';

/** Longer lines are not parsed, which bounds the work per line. */
const MAX_PARSED_LINE_LENGTH = 3000;
const DELIMITERS = ['\t', ';', '|', ','];
// Includes the keycap combining mark, so keycap emoji become plain digits.
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f|\u20e3/g;
const EMOJI_PATTERN = /[\u2190-\u2bff\u{1f000}-\u{1faff}\u{e0000}-\u{e007f}]/gu;
// The timestamp and sender of a copied chat message: "[12/03/2027, 18:22] Per: ".
const CHAT_PREFIX_PATTERN =
  /^ ?(?:\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,20}\]|[\d./-]{6,10},? \d\d?[:.]\d\d(?: [ap]m)? -) [^:]{1,40}: /i;
const OPEN_CELL_PATTERN = /(?:^|[\t;,])"[^"]*$/;
const CLOSED_CELL_PATTERN = /^[^"]*" *(?:[\t;,]|$)/;
// Papa Parse accepts no space before an opening quote or after the last closing quote.
const QUOTE_PADDING_PATTERN = /(^|[\t;|,]) (?=")| $/g;

export interface SourceLine {
  lineNumber: number;
  sourceText: string;
  /** Set when sourceText joins the lines of a quoted cell. */
  isJoined?: boolean;
}

export interface Line extends SourceLine {
  delimiter: string;
  /** Empty when sourceText exceeds MAX_PARSED_LINE_LENGTH. */
  cells: string[];
}

/** Returns the non-empty lines of text. */
export function splitLines(text: string): SourceLine[] {
  return text
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((sourceText, index) => ({ lineNumber: index + 1, sourceText }))
    .filter(({ sourceText }) => sourceText.replace(INVISIBLE_PATTERN, '').trim() !== '');
}

/** Joins the lines of a quoted cell that contains line breaks. An unclosed quote joins nothing. */
export function joinQuotedLines(lines: readonly SourceLine[]): SourceLine[] {
  const joinedLines: SourceLine[] = [];
  let openLine: SourceLine | null = null;
  for (let line of lines) {
    if (openLine && CLOSED_CELL_PATTERN.test(line.sourceText.replace(/""/g, ''))) {
      const startIndex = joinedLines.lastIndexOf(openLine);
      const parts = [...joinedLines.slice(startIndex), line];
      const sourceText = parts.map((part) => part.sourceText).join(' ');
      // A quoted cell without adjacent cells is a whole list copied from one cell.
      if (sourceText.replace(/"[^"]*"/g, '').trim() !== '') {
        joinedLines.length = startIndex;
        line = { lineNumber: openLine.lineNumber, sourceText, isJoined: true };
      }
    }
    joinedLines.push(line);
    const text = line.sourceText.replace(/""/g, '').trim();
    if (text.includes('"')) openLine = OPEN_CELL_PATTERN.test(text) ? line : null;
  }
  return joinedLines;
}

function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/´/g, '’')
    .normalize('NFKC')
    .replace(/🔟/gu, '10')
    .replace(EMOJI_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .replace(CHAT_PREFIX_PATTERN, '')
    .replace(/ [/•·] /g, '|');
}

function parseRecord(text: string, delimiter: string): string[] {
  if (!text.includes(delimiter)) return [text];
  const csvText = text.replace(QUOTE_PADDING_PATTERN, '$1');
  const { data, errors } = Papa.parse<string[]>(csvText, { delimiter, newline: '\n' });
  return errors.length > 0 ? text.split(delimiter) : (data[0] ?? ['']);
}

/** Splits each line separately, so that an unclosed quote cannot consume the following lines. */
export function splitCells(lines: readonly SourceLine[]): Line[] {
  const texts = lines.map(({ sourceText }) => normalizeLine(sourceText));
  const countLines = (delimiter: string) =>
    texts.filter((text) => text.trim().includes(delimiter)).length;
  const rankedDelimiters = [...DELIMITERS].sort((a, b) => countLines(b) - countLines(a));
  return lines.map((line, index) => {
    const text = texts[index] ?? '';
    const delimiter = rankedDelimiters.find((candidate) => text.includes(candidate)) ?? ',';
    if (text.length > MAX_PARSED_LINE_LENGTH) return { ...line, delimiter, cells: [] };
    return { ...line, delimiter, cells: parseRecord(text, delimiter).map((cell) => cell.trim()) };
  });
}
