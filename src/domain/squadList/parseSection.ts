import { normalizeName } from '../squad/player';
import { detectLayout, isMajority, isRowIndexSequence, parseCells } from './columns';
import { parseEntry, parseInlineList, TIME_PATTERN, type Entry } from './parseEntry';
import type { Line } from './splitLines';
import {
  containsTitleKeyword,
  getColumnRole,
  isPosition,
  startsWithTitleKeyword,
} from './vocabulary';

/** The lines from one header up to the next; header is null for those before the first. */
export interface Section {
  header: Line | null;
  lines: Line[];
}

export interface LineEntry extends Entry {
  line: Line;
  skipReason: 'title' | 'header' | null;
}

const AGE_GROUP_OR_YEAR_PATTERN = /\b(?:(?:[ujgpf]|sub)-?\d{1,4}|20\d\d)\b/i;

const hasNumber = ({ numbers }: Entry) => numbers.length > 0;
const startsWithNumber = (entry: LineEntry) =>
  hasNumber(entry) && /^\P{L}*\d/u.test(entry.sourceText ?? entry.line.cells.join(' '));
const hasTitleHint = ({ line }: LineEntry) =>
  containsTitleKeyword(line.sourceText) || AGE_GROUP_OR_YEAR_PATTERN.test(line.sourceText);

function isTitle(entry: LineEntry, isNumberedList: boolean): boolean {
  if (startsWithNumber(entry)) return false;
  if (startsWithTitleKeyword(entry.name)) return true;
  if (hasNumber(entry)) return false;
  // A sentence of the surrounding message, such as "Meet at 10:30".
  if (isNumberedList && entry.line.cells.length === 1) {
    const text = entry.line.cells.join('');
    if (containsTitleKeyword(text) || text.search(TIME_PATTERN) >= 0) return true;
  }
  return (
    entry.name === '' || isPosition(entry.name) || /[:!][*_]*$/.test(entry.line.cells.join(''))
  );
}

/** The first line is also a title when its form differs from that of the players below it. */
function isLeadingTitle(entry: LineEntry, players: readonly LineEntry[]): boolean {
  if (players.length === 0 || entry.sourceText !== undefined) return false;
  if (startsWithTitleKeyword(entry.name)) return true;
  if (startsWithNumber(entry) || entry.line.cells.length === 0) return false;
  const isHinted = hasTitleHint(entry) && !isMajority(players, hasTitleHint);
  if (hasNumber(entry)) return isHinted && players.every(startsWithNumber);
  const isTableRow = entry.line.cells.length > 1 && players[0]?.line.cells.length !== 1;
  return isHinted || (!isTableRow && players.length > 1 && players.every(hasNumber));
}

/** Removes a 1, 2, 3 sequence that precedes distinct numbers, as in "1. Sam 7", "2. Zoë 12". */
function removeRowIndices(players: readonly LineEntry[]): void {
  const numberedPlayers = players.filter(hasNumber);
  const secondNumbers = numberedPlayers.flatMap(({ numbers }) => numbers[1] ?? []);
  if (
    isRowIndexSequence(numberedPlayers.map(({ numbers }) => numbers[0])) &&
    secondNumbers.length * 2 > numberedPlayers.length &&
    new Set(secondNumbers).size === secondNumbers.length
  ) {
    numberedPlayers.forEach(({ numbers }) => numbers.shift());
  }
}

function parseLine(line: Line): Entry {
  if (line.cells.length === 0) return { numbers: [], name: normalizeName(line.sourceText) };
  return parseEntry(line.cells.join('\t'));
}

export function parseSection({ header, lines }: Section, precedesHeader: boolean): LineEntry[] {
  const headerCells = header && header.cells.filter(Boolean).length > 1 ? header.cells : [];
  const isListExpected = lines.length === 1 || lines.some((line) => parseInlineList(line, false));
  const inlineLists = lines.map((line) =>
    headerCells.length > 0 ? null : parseInlineList(line, isListExpected),
  );
  const tableRows = lines
    .filter((line, index) => !inlineLists[index] && line.cells.filter(Boolean).length > 1)
    .map(({ cells }) => cells);
  const layout = detectLayout(headerCells, tableRows);

  const entries = lines.flatMap((line, index) => {
    const isTableRow = line.cells.filter(Boolean).length > 1;
    const lineEntries = inlineLists[index] ?? [
      isTableRow ? parseCells(line.cells, layout) : parseLine(line),
    ];
    return lineEntries.map((entry): LineEntry => ({ ...entry, line, skipReason: null }));
  });
  const isNumberedList = entries.filter(hasNumber).length > 1;
  for (const entry of entries) {
    const { cells } = entry.line;
    const isPreamble = !header && precedesHeader && !startsWithNumber(entry);
    const isOutsideNameColumns =
      cells.length > 1 &&
      layout.nameIndices.length > 0 &&
      layout.nameIndices.every((index) => cells[index] === '');
    const isLabelRow = isOutsideNameColumns && entry.name !== '' && !hasNumber(entry);
    if (isPreamble || isLabelRow || isTitle(entry, isNumberedList)) entry.skipReason = 'title';
  }
  const getPlayers = () => entries.filter(({ skipReason }) => !skipReason);
  const [first, ...others] = getPlayers();
  if (!header && first && first === entries[0] && isLeadingTitle(first, others)) {
    first.skipReason = 'title';
  }
  // Numbers under an unknown header may be goals or points, so those rows stay ambiguous.
  const numberHeaders = layout.numberIndices.map((index) => headerCells[index]);
  if (numberHeaders.every((cell) => !cell || getColumnRole(cell))) removeRowIndices(getPlayers());

  return header
    ? [{ ...parseLine(header), line: header, skipReason: 'header' }, ...entries]
    : entries;
}
