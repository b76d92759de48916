import { getNameKey, MAX_NAME_LENGTH, normalizeName, parseShirtNumber } from '../squad/player';
import type { Player, PlayerIdentity } from '../squad/player';
import { findFreeShirtNumber, findPlayerByShirtNumber } from '../squad/shirtNumbers';
import type { RowEdit } from './draft';
import type { SquadListRow } from './parseSquadList';

export interface ReviewedRow extends SquadListRow {
  edit: RowEdit;
  nameKey: string;
  numberText: string;
  action: 'add' | 'update' | 'existing' | 'repeated' | 'excluded';
  /** The current or former player whom the name identifies. */
  player?: Player;
  isAbbreviated?: boolean;
  isDuplicate?: boolean;
  error?: 'ambiguous' | 'numberOutOfRange' | 'numberTaken' | 'nameEmpty' | 'nameTooLong';
  holderName?: string;
  /** A free number: already in numberText, or offered as the correction of error. */
  proposedNumber?: number;
}

export const isImported = ({ action }: ReviewedRow) => action === 'add' || action === 'update';
/** 2 for a shirt number, 1 for a possible row index, 0 for no number. */
const getRank = (row: ReviewedRow) => (row.numberText ? (row.isCounted ? 1 : 2) : 0);

/** Whether one key equals or abbreviates the other, as "emma" and "emma h." do "emma holm". */
function isAbbreviation(left: string, right: string): boolean {
  if (left.length > right.length) return isAbbreviation(right, left);
  if (left[0] !== right[0]) return false;
  return `${right} `.startsWith(/ .\.?$/.test(left) ? left.replace(/\.$/, '') : `${left} `);
}

function markDuplicates(rows: ReviewedRow[]): void {
  // Of the rows for one child, the one with a shirt number and the longest name is kept.
  rows.sort((a, b) => getRank(b) - getRank(a) || b.name.length - a.name.length);
  rows.forEach((row, index) => {
    for (const other of rows.slice(0, index)) {
      if (!isAbbreviation(other.nameKey, row.nameKey)) continue;
      if (!other.numberText && other.nameKey !== row.nameKey) continue;
      const isRepeated = other.numberText === row.numberText || getRank(other) > getRank(row);
      if (isRepeated) row.action = 'repeated';
      row.isDuplicate = true;
    }
  });
}

function matchPlayers(rows: ReviewedRow[], players: readonly Player[]): void {
  let candidates = players.map((player) => ({ player, nameKey: getNameKey(player.name) }));
  // From the most certain match to the least; each player is matched once.
  for (const pass of ['number', 'name', 'abbreviation', 'former']) {
    for (const row of rows.filter(({ player }) => !player)) {
      const matches = candidates.filter(({ player, nameKey }) => {
        if (player.deleted !== (pass === 'former')) return false;
        if (pass === 'name' || pass === 'former') return nameKey === row.nameKey;
        const hasSameNumber = getRank(row) === 2 && Number(row.numberText) === player.shirtNumber;
        return (pass !== 'number' || hasSameNumber) && isAbbreviation(nameKey, row.nameKey);
      });
      const player = matches[0]?.player;
      row.isDuplicate ||= matches.length > 1;
      if (!player || (pass === 'abbreviation' && matches[1] && getRank(row) === 2)) continue;
      candidates = candidates.filter((candidate) => candidate.player !== player);
      if (getRank(row) < 2) row.numberText = player.deleted ? '' : `${player.shirtNumber}`;
      if (!row.edit.name && row.name.length <= player.name.length) row.name = player.name;
      const isUnchanged = Number(row.numberText) === player.shirtNumber && row.name === player.name;
      Object.assign(row, { player, isAbbreviated: matches[0]!.nameKey !== row.nameKey });
      row.action = isUnchanged && !player.deleted ? 'existing' : 'update';
    }
  }
}

function assignNumbers(rows: ReviewedRow[], players: readonly Player[]): void {
  const assignedPlayers: PlayerIdentity[] = players.filter(
    (player) => !player.deleted && !rows.some((row) => row.player === player),
  );
  // Listed numbers are assigned first, so that no proposal takes the number of a later row.
  for (const row of rows.filter(({ numberText }) => numberText)) {
    const number = parseShirtNumber(row.numberText);
    row.holderName = findPlayerByShirtNumber(assignedPlayers, number)?.name;
    if (number === null) row.error = 'numberOutOfRange';
    else if (row.holderName === undefined)
      assignedPlayers.push({ shirtNumber: number, name: row.name });
    else if (row.isCounted) row.numberText = '';
    else row.error = 'numberTaken';
    if (!row.error && row.numberText && !row.edit.numberText && new Set(row.numbers).size > 1) {
      Object.assign(row, { error: 'ambiguous', proposedNumber: number });
    }
  }
  const conflicts = rows.filter(({ error }) => error?.startsWith('number'));
  for (const row of [...rows.filter(({ numberText }) => !numberText), ...conflicts]) {
    const number = findFreeShirtNumber(assignedPlayers, row.player?.shirtNumber);
    if (number) assignedPlayers.push({ shirtNumber: number, name: row.name });
    else row.error ??= 'numberOutOfRange';
    row.proposedNumber = number;
    if (!row.error) row.numberText = `${number}`;
  }
}

/** Applies edits (by row key) and determines each row's action. players includes former ones. */
export function reviewSquadList(
  sourceRows: readonly SquadListRow[],
  edits: Readonly<Record<string, RowEdit>>,
  players: readonly Player[],
) {
  const rows = sourceRows.map((row): ReviewedRow => {
    const edit = edits[row.key] ?? {};
    const name = normalizeName(edit.name ?? row.name);
    const numberText = (edit.numberText ?? row.numbers[0] ?? '').trim();
    const action = (edit.isIncluded ?? (!row.skipReason || edit.numberText)) ? 'add' : 'excluded';
    const isCounted = row.isCounted && !edit.numberText;
    return { ...row, edit, name, nameKey: getNameKey(name), numberText, action, isCounted };
  });
  const isMatchable = (row: ReviewedRow) => isImported(row) && row.name && !row.edit.isNamesake;
  markDuplicates(rows.filter(isMatchable));
  matchPlayers(rows.filter(isMatchable), players);
  assignNumbers(rows.filter(isImported), players);
  const additions = [];
  const updates = [];
  for (const row of rows.filter(isImported)) {
    if (row.name === '') row.error = 'nameEmpty';
    if (row.name.length > MAX_NAME_LENGTH) row.error = 'nameTooLong';
    if (row.error) continue;
    const identity = { name: row.name, shirtNumber: parseShirtNumber(row.numberText)! };
    if (row.player) updates.push({ ...identity, id: row.player.id, deleted: false });
    else additions.push(identity);
  }
  return { rows, additions, updates, errorCount: rows.filter(({ error }) => error).length };
}
