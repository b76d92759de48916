import { getNameKey } from './player';

/** The first name, then with the last name's initial, then the whole name. */
function getNameForms(name: string): string[] {
  // "Holm, Lea" has the first name last.
  const [firstName = name, ...otherNames] = name.split(', ').reverse().join(' ').split(' ');
  const initial = otherNames.at(-1)?.match(/[\p{L}\p{N}]/u)?.[0];
  return [firstName, initial ? `${firstName} ${initial}` : firstName, name];
}

/** Returns by playerId the shortest form of each name that no other of players shares. */
export function getShortNames(
  players: readonly { playerId: string; name: string }[],
): Map<string, string> {
  const forms = players.map(({ name }) => getNameForms(name));
  const keys = forms.map((nameForms) => nameForms.map(getNameKey));
  return new Map(
    players.map(({ playerId, name }, playerIndex) => {
      const formIndex = keys[playerIndex]!.findIndex(
        (key, index) => keys.filter((otherKeys) => otherKeys[index] === key).length === 1,
      );
      return [playerId, forms[playerIndex]![formIndex] ?? name];
    }),
  );
}
