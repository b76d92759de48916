import { detectTable, isMajority, isRowIndexSequence, parseCells, type Table } from './columns';
import type { SquadListDraft } from './draft';
import { hasUpperCase, parseEntry, parseInlineList, type Entry } from './parseEntry';
import { splitLines, type Line } from './splitLines';
import { getColumnRole, hasKeyword, isPosition, STAFF_PATTERN } from './vocabulary';

export const MAX_LINE_COUNT = 500;
const MAX_TEXT_LENGTH = 200_000;
const TAG_PATTERN = /\b(?:(?:[ujgpf]|sub)-?\d{1,4}|20\d\d)\b|\(\d+\)$/i;

export interface SquadListRow extends Entry {
  sourceText: string;
  lineNumber: number;
  /** Unique within the result; derived from sourceText, so edits to other lines preserve it. */
  key: string;
  skipReason?: 'title' | 'header' | 'noNumber' | 'otherColumn' | 'staff';
  /** The list counts 1, 2, 3, so numbers may be a row index. */
  isCounted?: boolean;
}

const countCells = ({ cells }: Line) => cells.filter(Boolean).length;
const hasNumber = ({ numbers }: Entry) => numbers.length > 0;
const startsWithNumber = (row: SquadListRow) => hasNumber(row) && /^\P{L}*\d/u.test(row.sourceText);

function createRow(line: Line, entry = parseEntry(line.cells.join('\t'))): SquadListRow {
  return { lineNumber: line.lineNumber, key: '', sourceText: line.sourceText.trim(), ...entry };
}

/** Below the first table row every cell must be a known header; data can read "Player" or "No". */
function isHeader(line: Line, nextLines: Line[], isFirst: boolean): boolean {
  if (countCells(line) < 2 || line.cells.some((cell) => /@|^#? ?\d/.test(cell))) return false;
  if (line.cells.every((cell) => !cell || getColumnRole(cell, true))) return true;
  const isColumnHeader = (cell: string, index: number) => {
    const values = nextLines.flatMap(({ cells }) => cells[index] || []);
    if (/name|player|shirt/i.test(`${getColumnRole(cell, true)}`)) return !values.includes(cell);
    return /\p{L}{2}/u.test(cell) && !isPosition(cell) && isMajority(values, Number);
  };
  return isFirst && nextLines.length > 0 && line.cells.some(isColumnHeader);
}

/** Parses the lines from one header up to the next; header is undefined before the first. */
function parseSection(lines: Line[], selections: SquadListDraft['selections'], header?: Line) {
  const cells = lines.flatMap((line) => line.cells.filter(Boolean));
  const isProse = lines.some((line) => /[,:]\s.*,\s/.test(line.sourceText));
  const isListExpected = lines.length === 1 || (isProse && new Set(cells).size === cells.length);
  const inlineLists = lines.map((line) => (header ? null : parseInlineList(line, isListExpected)));
  const tableLines = lines.filter((line, index) => !inlineLists[index] && line.cells.length > 1);
  const fullLines = tableLines.filter((line) => header || countCells(line) > 1);
  const records = fullLines.map((line) => line.cells);
  const table = detectTable(header?.cells ?? [], records);
  if (fullLines.some((line) => line.delimiter === ' ')) table.selection = {};
  Object.assign(table.selection, selections[table.key]);
  const { name = -1, lastName, number = -1 } = table.selection;
  const isTyped = fullLines[0]?.delimiter === ',' && lines.length - records.length > 1;
  const isTable = header ? fullLines.length > 0 : fullLines.length > 1 && !isTyped;

  const rows = lines.flatMap((line, index): SquadListRow[] => {
    if (inlineLists[index]) return inlineLists[index].map((entry) => createRow(line, entry));
    if (!isTable || !fullLines.includes(line)) {
      const row = createRow(line);
      const isPlayer = startsWithNumber(row) || (!header && row.numbers.length === 1);
      return [isTable && !isPlayer ? { ...row, skipReason: 'title' } : row];
    }
    const otherRows = (lastName === undefined ? [] : table.candidateIndices)
      .filter((other) => other !== name && other !== lastName && line.cells[other])
      .map((other): SquadListRow => {
        const selection = { name: other, number: number < 0 ? -1 : number + other - name };
        const entry = parseCells(line.cells, table, selection);
        return { ...createRow(line, entry), skipReason: 'otherColumn' };
      });
    return [createRow(line, parseCells(line.cells, table)), ...otherRows];
  });
  return { rows, table: isTable ? table : null };
}

function classifyRows(rows: SquadListRow[], precedesHeader: boolean): void {
  const isNumberLeading = isMajority(rows.filter(hasNumber), startsWithNumber);
  const isCapitalized = isMajority(rows, ({ name }) => hasUpperCase(name));
  const isLowerCase = (text = '') => isCapitalized && /\p{Ll}/u.test(text) && !hasUpperCase(text);
  // An age group, a year or a count marks a title, unless most lines have one.
  const hasTag = (row: SquadListRow) => !row.isTableRow && TAG_PATTERN.test(row.sourceText);
  const isTagOutlier = !isMajority(rows, hasTag) && !isMajority(rows, hasNumber);
  const hasFullNames = rows.length > 3 && rows.slice(1).every(({ name }) => name.includes(' '));

  function isTitle(row: SquadListRow): boolean {
    const { name, sourceText, isTableRow } = row;
    const words = name.split(' ');
    const isLabel = !name || isPosition(name) || /name|player/i.test(`${getColumnRole(name)}`);
    if (hasKeyword('title', words[0]!) || (isLabel && !hasNumber(row))) return true;
    if (startsWithNumber(row)) return words.length > 1 && isLowerCase(name) && !isTableRow;
    if (words.length > 6 || (words.length > 2 && isLowerCase(words.at(-1)))) return true;
    if (row === rows[0] && hasFullNames && words.length === 1 && !hasNumber(row)) return true;
    if (isTableRow) return false;
    if (isTagOutlier && hasTag(row)) return true;
    const tokens = sourceText.split(/\s/);
    const isHinted = tokens.length > 1 && hasKeyword('titleHint', name);
    if (hasNumber(row)) return isNumberLeading && (isHinted || tokens.some(isLowerCase));
    const isRepeated = rows.filter((other) => other.sourceText === sourceText).length > 2;
    return isHinted || isRepeated || /[:!?][*_]*$/.test(sourceText);
  }

  for (const row of rows) {
    if (!hasNumber(row) && STAFF_PATTERN.test(row.sourceText)) row.skipReason ??= 'staff';
    if (isTitle(row)) row.skipReason ??= 'title';
  }
  const players = rows.filter((row) => !row.skipReason);
  const numberedRows = players.filter(hasNumber);
  const isNumberedList = numberedRows.length > 1 && numberedRows.length * 4 >= players.length;
  const isCounted = isRowIndexSequence(numberedRows.map(({ numbers }) => numbers[0]));
  const hasRowIndex = isCounted && isMajority(numberedRows, ({ numbers }) => numbers[1]);
  for (const row of players) {
    if (isNumberedList && !hasNumber(row)) row.skipReason = 'noNumber';
    if (precedesHeader && !isNumberedList && !startsWithNumber(row)) row.skipReason = 'title';
    if (hasRowIndex) row.numbers = row.numbers.slice(1);
    row.isCounted = isCounted && !hasRowIndex;
  }
}

/** Parses text pasted from a message or spreadsheet. Every non-empty line is in a row. */
export function parseSquadList(
  text: string,
  selections: SquadListDraft['selections'] = {},
): { rows: SquadListRow[]; tables: Table[]; error?: 'tooManyLines' | 'tooLong' } {
  if (text.length > MAX_TEXT_LENGTH) return { rows: [], tables: [], error: 'tooLong' };
  const lines = splitLines(text, MAX_LINE_COUNT);
  if (!lines) return { rows: [], tables: [], error: 'tooManyLines' };
  const sections: { header?: Line; lines: Line[] }[] = [{ lines: [] }];
  let maxCellCount = 0;
  lines.forEach((line, index) => {
    const isFirst = countCells(line) > maxCellCount;
    const nextLines = lines.slice(index + 1, index + 9);
    if (isHeader(line, nextLines, isFirst)) sections.push({ header: line, lines: [] });
    else sections.at(-1)!.lines.push(line);
    if (isFirst && !line.cells[0]!.endsWith(':')) maxCellCount = countCells(line);
  });

  const tables = new Map<string, Table>();
  const rows = sections.flatMap(({ header, lines }, index): SquadListRow[] => {
    const { rows, table } = parseSection(lines, selections, header);
    if (table && !tables.has(table.key)) tables.set(table.key, table);
    classifyRows(rows, !table && index < sections.length - 1);
    return header ? [{ ...createRow(header), skipReason: 'header' }, ...rows] : rows;
  });
  // Each player of a one-line list counts as a line.
  if (rows.length > MAX_LINE_COUNT) return { rows: [], tables: [], error: 'tooManyLines' };
  const occurrenceCounts = new Map<string, number>();
  for (const row of rows) {
    occurrenceCounts.set(row.sourceText, (occurrenceCounts.get(row.sourceText) ?? 0) + 1);
    row.key = `${occurrenceCounts.get(row.sourceText)}:${row.sourceText}`;
  }
  return { rows, tables: [...tables.values()] };
}
