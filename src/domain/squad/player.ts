import { z } from 'zod/v3';

import { idSchema } from '../ids';

export const MIN_SHIRT_NUMBER = 1;
export const MAX_SHIRT_NUMBER = 99;
export const MAX_NAME_LENGTH = 40;

export const shirtNumberSchema = z.number().int().min(MIN_SHIRT_NUMBER).max(MAX_SHIRT_NUMBER);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export const playerSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  shirtNumber: shirtNumberSchema,
  name: nameSchema,
  deleted: z.boolean(),
  createdAt: z.string().datetime(),
});

export type Player = z.infer<typeof playerSchema>;
export type PlayerIdentity = Pick<Player, 'shirtNumber' | 'name'>;
export type PlayerUpdate = Pick<Player, 'id'> & Partial<PlayerIdentity & Pick<Player, 'deleted'>>;

// Includes the Hangul fillers, and the keycap mark, so that keycap emoji become plain digits.
const INVISIBLE_PATTERN = /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\ufe0f|\u20e3/gu;

export const removeInvisible = (text: string) => text.replace(INVISIBLE_PATTERN, '');

/** Returns "" if no character is visible. Otherwise joiners stay, which some scripts need. */
export function normalizeName(text: string): string {
  if (removeInvisible(text).trim() === '') return '';
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns a key that is equal for names differing only in case, spacing or normalisation. */
export function getNameKey(name: string): string {
  return normalizeName(removeInvisible(name)).toLowerCase();
}

/** Returns null unless text is an integer in [minimum, maximum]; leading zeros are accepted. */
export function parseInteger(text: string, minimum: number, maximum: number): number | null {
  if (!/^\d+$/.test(text.trim())) return null;
  const value = Number(text);
  return value >= minimum && value <= maximum ? value : null;
}

export function parseShirtNumber(text: string): number | null {
  return parseInteger(text.replace(/^\s*#/, ''), MIN_SHIRT_NUMBER, MAX_SHIRT_NUMBER);
}

export function sortByShirtNumber<T extends PlayerIdentity>(players: readonly T[]): T[] {
  return [...players].sort((left, right) => left.shirtNumber - right.shirtNumber);
}

export function getActivePlayers(players: readonly Player[]): Player[] {
  return sortByShirtNumber(players.filter((player) => !player.deleted));
}

export function getFormerPlayers(players: readonly Player[]): Player[] {
  return sortByShirtNumber(players.filter((player) => player.deleted));
}

/** Of several former players with name, returns the one with shirtNumber, or else the newest. */
export function findFormerPlayer(
  squad: readonly Player[],
  { shirtNumber, name }: PlayerIdentity,
): Player | undefined {
  const nameKey = getNameKey(name);
  const candidates = squad.filter(
    (player) => player.deleted && getNameKey(player.name) === nameKey,
  );
  return candidates.find((player) => player.shirtNumber === shirtNumber) ?? candidates.at(-1);
}

export function formatPlayer(player: PlayerIdentity): string {
  return `${player.shirtNumber} ${player.name}`;
}
