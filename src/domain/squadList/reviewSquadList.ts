import {
  getNameKey,
  MAX_NAME_LENGTH,
  MAX_SHIRT_NUMBER,
  MIN_SHIRT_NUMBER,
  normalizeName,
  parseShirtNumber,
} from '../squad/player';
import type { SquadListRow } from './parseSquadList';

export interface RowEdit {
  numberText?: string;
  name?: string;
  isIncluded?: boolean;
}

export type RowStatus =
  | { kind: 'new'; shirtNumber: number; isNumberProposed: boolean }
  // Already in the squad, or a repeat of another row: adds nobody.
  | { kind: 'existing' }
  | { kind: 'excluded'; reason: 'title' | 'header' | 'user' }
  | { kind: 'error'; reason: 'numberOutOfRange' | 'nameEmpty' | 'nameTooLong' | 'ambiguous' }
  | { kind: 'error'; reason: 'numberTaken'; holderName: string };

/** numberText and name are the values after edits and proposals; name is normalized. */
export interface ReviewedRow extends SquadListRow {
  status: RowStatus;
}

/** Returns the exclusion or error that does not depend on other rows, if there is one. */
function validateRow(row: SquadListRow, edit: RowEdit = {}): RowStatus | null {
  const isIncluded = edit.isIncluded ?? row.skipReason === null;
  if (!isIncluded) return { kind: 'excluded', reason: row.skipReason ?? 'user' };
  if (row.isAmbiguous && edit.numberText === undefined)
    return { kind: 'error', reason: 'ambiguous' };
  if (row.numberText !== '' && parseShirtNumber(row.numberText) === null) {
    return { kind: 'error', reason: 'numberOutOfRange' };
  }
  if (row.name === '') return { kind: 'error', reason: 'nameEmpty' };
  if (row.name.length > MAX_NAME_LENGTH) return { kind: 'error', reason: 'nameTooLong' };
  return null;
}

/** Applies edits (by row key) to rows and determines what importing each row would do. */
export function reviewSquadList(
  rows: readonly SquadListRow[],
  edits: Readonly<Record<string, RowEdit>>,
  activePlayers: readonly { shirtNumber: number; name: string }[],
): ReviewedRow[] {
  const namesByNumber = new Map<number, string>();
  const numbersByNameKey = new Map<string, number>();
  const reservedNumbers = new Set<number>();

  function registerPlayer(shirtNumber: number, name: string): void {
    namesByNumber.set(shirtNumber, name);
    numbersByNameKey.set(getNameKey(name), shirtNumber);
    reservedNumbers.add(shirtNumber);
  }

  function assignNumber(shirtNumber: number, name: string): RowStatus {
    const holderName = namesByNumber.get(shirtNumber);
    if (holderName === undefined) {
      registerPlayer(shirtNumber, name);
      return { kind: 'new', shirtNumber, isNumberProposed: false };
    }
    if (getNameKey(holderName) === getNameKey(name)) return { kind: 'existing' };
    return { kind: 'error', reason: 'numberTaken', holderName };
  }

  function reviewUnnumberedRow(row: SquadListRow): ReviewedRow {
    const existingNumber = numbersByNameKey.get(getNameKey(row.name));
    if (existingNumber !== undefined) {
      return { ...row, numberText: String(existingNumber), status: { kind: 'existing' } };
    }
    let shirtNumber: number = MIN_SHIRT_NUMBER;
    while (reservedNumbers.has(shirtNumber)) shirtNumber += 1;
    if (shirtNumber > MAX_SHIRT_NUMBER) {
      return { ...row, status: { kind: 'error', reason: 'numberOutOfRange' } };
    }
    registerPlayer(shirtNumber, row.name);
    const status: RowStatus = { kind: 'new', shirtNumber, isNumberProposed: true };
    return { ...row, numberText: String(shirtNumber), status };
  }

  for (const { shirtNumber, name } of activePlayers) registerPlayer(shirtNumber, name);

  // Numbered rows are reviewed first, so that no proposal takes the number of a later row.
  const partialReviews = rows.map((sourceRow) => {
    const edit = edits[sourceRow.key];
    const row = {
      ...sourceRow,
      numberText: (edit?.numberText ?? sourceRow.numberText).trim(),
      name: normalizeName(edit?.name ?? sourceRow.name),
    };
    const status = validateRow(row, edit);
    const shirtNumber = parseShirtNumber(row.numberText);
    if (shirtNumber === null || status?.kind === 'excluded') return { row, status };
    reservedNumbers.add(shirtNumber);
    return { row, status: status ?? assignNumber(shirtNumber, row.name) };
  });
  return partialReviews.map(({ row, status }) =>
    status ? { ...row, status } : reviewUnnumberedRow(row),
  );
}
