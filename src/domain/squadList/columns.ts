import type { ColumnSelection } from './draft';
import { parseEntry, type Entry } from './parseEntry';
import { getColumnRole, isPosition, type ColumnRole } from './vocabulary';

/** The number of non-empty cells per column from which its content is inferred. */
const SAMPLE_SIZE = 30;
const STREET_PATTERN = /^(str|gat[ae]|ulic|rue|calle)/i;

export interface Table {
  key: string;
  columns: { header: string; values: string[] }[];
  selection: ColumnSelection;
  /** The columns that could hold players' names, selected or not. */
  candidateIndices: number[];
}

export const isMajority = <T>(items: readonly T[], predicate: (item: T) => unknown) =>
  items.filter((item) => predicate(item)).length * 2 > items.length;

/** Whether numbers count 1, 2, 3; the count may restart for each group. */
export function isRowIndexSequence(numbers: readonly (string | undefined)[]): boolean {
  const isSuccessor = (number: string | undefined, index: number) =>
    Number(number) === 1 || Number(number) === Number(numbers[index - 1]) + 1;
  return Number(numbers[1]) === 2 && numbers.every(isSuccessor);
}

/** Selects the columns that are certain, and leaves the other fields undefined. */
export function detectTable(header: string[], rows: string[][]): Table {
  const columnCount = Math.max(header.length, ...rows.map(({ length }) => length));
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    header: header[index] ?? '',
    values: rows.flatMap((cells) => cells[index] || []).slice(0, SAMPLE_SIZE),
  }));
  const indices = columns.flatMap(({ values }, index) => (values.length > 0 ? index : []));
  const getValues = (index: number) => columns[index]?.values ?? [];
  const hasNames = (index: number, pattern: RegExp) =>
    isMajority(getValues(index), (cell) => pattern.test(parseEntry(cell).name));
  const getOnly = (items: number[]) => (items.length > 1 ? undefined : (items[0] ?? -1));
  const findRole = (role: ColumnRole | null, isLenient = false) =>
    indices.filter((index) => getColumnRole(header[index] ?? '', isLenient) === role);
  const isText = (index: number) =>
    hasNames(index, /..|[가-힣]/) && !isMajority(getValues(index), isPosition);
  const isVaried = (index: number) =>
    !getValues(index).some((value, _, all) => all.filter((other) => other === value).length > 2);
  const isNumeric = (index: number) =>
    isMajority(getValues(index), (cell) => /^(#|n\S{0,2})? ?\d\d?([.,)]0*)?$/i.test(cell));
  const textIndices = findRole(null, true).filter(isText);
  const variedIndices = textIndices.filter(isVaried);

  // A header with an unknown word counts only if no other column before it could hold the names.
  const findNames = (isLenient: boolean) =>
    (['fullName', 'firstName', 'name', 'player'] as const)
      .map((role) => findRole(role, isLenient).filter(isText))
      .find(([index]) => index !== undefined && !(isLenient && variedIndices[0]! < index));
  const exactIndices = findNames(false);
  const titledIndices = exactIndices ?? findNames(true);
  const candidateIndices = titledIndices ?? variedIndices;
  const [firstIndex = -1] = candidateIndices;
  const hasFullNames = hasNames(firstIndex, / /);
  // A "Name" column is the last name beside "Vorname".
  const [lastNameIndices] = [
    findRole('lastName'),
    exactIndices ? [] : findRole('lastName', true),
    findRole('firstName').includes(firstIndex) ? findRole('name') : [],
  ].filter(({ length }) => length > 0 && !findRole('fullName').includes(firstIndex));
  const isLastNameUnambiguous = titledIndices || hasFullNames || textIndices.length < 2;

  // A "No." column that counts 1, 2, 3 may be a row index beside an unknown shirt number header.
  const isShirtColumn = (index: number) =>
    /\d/.test(getValues(index).join()) && !STREET_PATTERN.test(header[index - 1] ?? '');
  const numberIndices = findRole('number').filter(isShirtColumn);
  const untitledIndices = findRole(null).filter(isNumeric);
  const [shirtIndices = []] = [
    findRole('shirtNumber').filter(isNumeric),
    numberIndices.filter((index) => !isRowIndexSequence(getValues(index))),
    numberIndices.length > 0 || header.length === 0 ? [...numberIndices, ...untitledIndices] : [],
  ].filter(({ length }) => length > 0);

  const isNameUnambiguous = candidateIndices.length === 1 || !(titledIndices || hasFullNames);
  const selection = {
    name: isNameUnambiguous ? candidateIndices[0] : undefined,
    lastName: lastNameIndices || isLastNameUnambiguous ? getOnly(lastNameIndices ?? []) : undefined,
    number: getOnly(shirtIndices),
  };
  return { key: `${columnCount}:${header}:${textIndices}`, columns, selection, candidateIndices };
}

export const isUndecided = ({ selection: { name, lastName, number } }: Table) =>
  [name, lastName, number].includes(undefined);

export function parseCells(cells: string[], table: Table, selection = table.selection): Entry {
  const { name = -1, lastName = -1, number = -1 } = selection;
  // A Hungarian name starts with the family name; a Dutch one has a column for "van" or "de".
  const infix = table.columns.findIndex(({ header }) => /^tussenv/i.test(header));
  const isReversed = /vezet|csal/i.test(table.columns[lastName]?.header ?? '');
  const indices = lastName < 0 ? [name] : isReversed ? [lastName, name] : [name, infix, lastName];
  const texts = [...new Set(indices)].map((index) => cells[index] ?? '');
  const parts = texts.map((text) => parseEntry(text.replace(/^([^,(]+), ([^,]+)$/, '$2, $1')));
  const numberCell = cells[number] ?? '';
  const { numbers } = numberCell ? parseEntry(numberCell) : parts[0]!;
  const fullName = parts.flatMap((part) => part.name || []).join(' ');
  return {
    // A year or date in the number column is kept, so that the review reports it as out of range.
    numbers: numbers.length === 0 && /\d/.test(numberCell) ? [numberCell] : numbers,
    // A Korean name starts with the family name and has no space.
    name: fullName.replace(/^([가-힣]+) ([가-힣])$/, '$2$1'),
    isTableRow: true,
  };
}
