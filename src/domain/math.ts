export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns [1, 2, ..., count]. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}
