import { getNameKey } from '../squad/player';

/** Returns name, with the lowest number appended that makes it differ from takenNames. */
export function getUniqueName(name: string, takenNames: readonly string[], maxLength: number) {
  const takenKeys = new Set(takenNames.map(getNameKey));
  let uniqueName = name;
  for (let number = 2; takenKeys.has(getNameKey(uniqueName)); number += 1) {
    const suffix = ` ${number}`;
    uniqueName = name.slice(0, maxLength - suffix.length) + suffix;
  }
  return uniqueName;
}
