import { isHeader, isNumberCell } from './columns';
import { parseSection, type Section } from './parseSection';
import { joinQuotedLines, splitCells, splitLines, type Line } from './splitLines';

export const MAX_LINE_COUNT = 500;
const MAX_TEXT_LENGTH = 200_000;

export interface SquadListRow {
  /** 1-based line in the pasted text. */
  lineNumber: number;
  /** Unique within the result; derived from sourceText, so edits to other lines preserve it. */
  key: string;
  /** The line, or this player's part of a line that lists several. */
  sourceText: string;
  /** Empty when the line has no number; not range-checked. */
  numberText: string;
  name: string;
  /** Set when the line is judged not to be a player; name and numberText are best-effort. */
  skipReason: 'title' | 'header' | null;
  /** Several numbers could be the shirt number; numberText is the first. */
  isAmbiguous: boolean;
}

function splitSections(lines: readonly Line[]): Section[] {
  let section: Section = { header: null, lines: [] };
  const sections = [section];
  let isInsideTable = false;
  lines.forEach((line, index) => {
    const isTableRow = line.cells.filter(Boolean).length > 1;
    const isHeaderLine =
      (isTableRow || !isInsideTable) &&
      isHeader(line.cells, (lines[index + 1] ?? lines[index - 1])?.cells ?? [], isInsideTable);
    if (isHeaderLine) {
      section = { header: line, lines: [] };
      sections.push(section);
    } else {
      section.lines.push(line);
    }
    isInsideTable ||= isTableRow && (isHeaderLine || line.cells.some(isNumberCell));
  });
  return sections;
}

/** Parses text pasted from a message or spreadsheet. Every non-empty line is in a row. */
export function parseSquadList(
  text: string,
): { ok: true; rows: SquadListRow[] } | { ok: false; reason: 'tooManyLines' | 'tooLong' } {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, reason: 'tooLong' };
  const lines = splitLines(text);
  if (lines.length > MAX_LINE_COUNT) return { ok: false, reason: 'tooManyLines' };

  const sections = splitSections(splitCells(joinQuotedLines(lines)));
  const entries = sections.flatMap((section, index) =>
    parseSection(section, index < sections.length - 1),
  );
  // Each player of a one-line list counts as a line.
  if (entries.length > MAX_LINE_COUNT) return { ok: false, reason: 'tooManyLines' };

  const occurrenceCounts = new Map<string, number>();
  const rows = entries.map((entry): SquadListRow => {
    const sourceText = (entry.sourceText ?? entry.line.sourceText).trim();
    const occurrenceCount = (occurrenceCounts.get(sourceText) ?? 0) + 1;
    occurrenceCounts.set(sourceText, occurrenceCount);
    return {
      lineNumber: entry.line.lineNumber,
      key: `${occurrenceCount}:${sourceText}`,
      sourceText,
      numberText: entry.numbers[0] ?? '',
      name: entry.name,
      skipReason: entry.skipReason,
      isAmbiguous: new Set(entry.numbers).size > 1,
    };
  });
  return { ok: true, rows };
}
