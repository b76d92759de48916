import { hasUpperCase, parseEntry, type Entry } from './parseEntry';
import { getColumnRole, isPosition, type ColumnRole } from './vocabulary';

/** The number of non-empty cells per column from which its content is inferred. */
const SAMPLE_SIZE = 30;

type Cells = readonly string[];

/** Column indices, in the order in which their cells are read. */
interface ColumnLayout {
  nameIndices: number[];
  numberIndices: number[];
}

export function isMajority<T>(items: readonly T[], predicate: (item: T) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

export function isRowIndexSequence(numbers: readonly (string | undefined)[]): boolean {
  return numbers.length > 1 && numbers.every((number, index) => Number(number) === index + 1);
}

export function isNumberCell(cell: string): boolean {
  const { name, numbers } = parseEntry(cell);
  return name === '' && numbers.length > 0;
}

/** With isStrict, every cell must be a known header; data cells can read "Player" or "No". */
export function isHeader(cells: Cells, adjacentCells: Cells, isStrict: boolean): boolean {
  if (cells.some((cell) => /@|^#? ?\d/.test(cell) || (cells.length === 1 && /\d/.test(cell)))) {
    return false;
  }
  if (isStrict && cells.some((cell) => cell !== '' && !getColumnRole(cell))) return false;
  return cells.some(
    (cell, index) =>
      cell !== adjacentCells[index] && (getColumnRole(cell) ?? 'ignored') !== 'ignored',
  );
}

function isNameColumn(names: Cells): boolean {
  return isMajority(names, (name) => name.length > 1) && !isMajority(names, isPosition);
}

/** Selects the first text column, and the next one too if the two can be first and last names. */
function inferNameIndices(columns: readonly Cells[], candidateIndices: number[]): number[] {
  const getNames = (index: number) => (columns[index] ?? []).map((cell) => parseEntry(cell).name);
  const isCapitalized = (index: number) => isMajority(getNames(index), hasUpperCase);
  const [first, second] = candidateIndices.filter((index) => isNameColumn(getNames(index)));
  if (first === undefined) return [];
  if (second !== first + 1) return [first];
  const hasFullNames = isMajority(getNames(first), (name) => name.includes(' '));
  const isNoteColumn = isCapitalized(first) && !isCapitalized(second);
  return hasFullNames || isNoteColumn ? [first] : [first, second];
}

/** Locates the columns by header, or by the content of rows where header is empty or unknown. */
export function detectLayout(header: Cells, rows: readonly Cells[]): ColumnLayout {
  const columns: string[][] = header.map(() => []);
  for (const cells of rows) {
    cells.forEach((cell, index) => {
      const column = (columns[index] ??= []);
      if (cell && column.length < SAMPLE_SIZE) column.push(cell);
    });
  }
  const roles = columns.map((_, index) => getColumnRole(header[index] ?? ''));
  const findIndices = (...selectedRoles: (ColumnRole | null)[]) =>
    selectedRoles.flatMap((role) => roles.flatMap((other, index) => (other === role ? index : [])));
  const selectNonEmpty = (...options: number[][]) => options.find(({ length }) => length > 0) ?? [];

  // A "Name" column is the last name beside "Vorname" and the first name beside "Surname".
  const [firstIndex, secondIndex] = findIndices('firstName', 'name');
  const isLastNameImplied = roles.includes('firstName') && secondIndex !== undefined;
  const nameIndices = selectNonEmpty(
    findIndices('fullName').slice(0, 1),
    [
      ...findIndices('leadingLastName'),
      ...(firstIndex === undefined ? [] : [firstIndex]),
      ...selectNonEmpty(findIndices('lastName'), isLastNameImplied ? [secondIndex] : []),
    ],
    inferNameIndices(columns, findIndices(null)),
  );

  const hasNumbers = (index: number) => columns[index]?.some(isNumberCell);
  const numberIndices = findIndices('number');
  // A "No." column that counts 1, 2, 3 may be a row index beside an unknown shirt number header.
  const hasShirtNumbers = numberIndices.some((index) => !isRowIndexSequence(columns[index] ?? []));
  if (!hasShirtNumbers) numberIndices.push(...findIndices(null).filter(hasNumbers));
  return {
    nameIndices,
    numberIndices: selectNonEmpty(findIndices('shirtNumber').filter(hasNumbers), numberIndices),
  };
}

function parseNumberCell(cell: string): string[] {
  const { numbers } = parseEntry(cell);
  // A year or date in a number column is kept, so that the review reports it as out of range.
  return numbers.length === 0 && /\d/.test(cell) ? [cell] : numbers;
}

/** Parses cells by layout, or as free text when they do not fit it. */
export function parseCells(cells: Cells, { nameIndices, numberIndices }: ColumnLayout): Entry {
  const nameCells = nameIndices.map((index) => cells[index] ?? '');
  if (nameCells.length === 0 || nameCells.some(isNumberCell)) {
    return parseEntry(cells.join('\t'));
  }
  const nameParts = nameCells.map(parseEntry).filter(({ name }) => name !== '');
  const numbers = numberIndices.flatMap((index) => parseNumberCell(cells[index] ?? ''));
  const name = nameParts.map((part) => part.name).join(' ');
  return {
    numbers: numbers.length > 0 ? numbers : nameParts.flatMap((part) => part.numbers),
    // Korean names have no space after the family name.
    name: name.replace(/^([가-힣]) (?=[가-힣]+$)/, '$1'),
  };
}
