export type SortValue = number | string | null;
export type SortDirection = 'ascending' | 'descending';

/** Sorts stably by getValue, with null last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  getValue: (row: Row) => SortValue,
  direction: SortDirection,
  compareText: (left: string, right: string) => number,
): Row[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return [...rows].sort((leftRow, rightRow) => {
    const left = getValue(leftRow);
    const right = getValue(rightRow);
    if (left === null || right === null) return Number(left === null) - Number(right === null);
    const isNumeric = typeof left === 'number' && typeof right === 'number';
    return sign * (isNumeric ? left - right : compareText(String(left), String(right)));
  });
}
