/** Compares two JSON values by content. Shared references are not descended into. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (!left || !right || typeof left !== 'object' || typeof right !== 'object') return false;
  const entries = Object.entries(left);
  return (
    entries.length === Object.keys(right).length &&
    entries.every(([key, value]) => isDeepEqual(value, (right as Record<string, unknown>)[key]))
  );
}
