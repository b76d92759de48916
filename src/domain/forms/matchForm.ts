import { z } from 'zod/v3';

import { type Formation, getSlotIds } from '../formations/formation';
import { createLiteralSchema } from '../literalSchema';
import { filterLineup } from '../match/lineup';
import { MAX_HALVES } from '../match/limits';
import { type Lineup, type Match, SUSPENSION_LENGTHS_SEC } from '../match/match';
import {
  findShirtNumberConflict,
  getMatchDetails,
  getMatchFormation,
  type MatchPlayer,
  type MatchSetup,
} from '../match/setup';
import { MAX_NAME_LENGTH, type Player, sortByShirtNumber } from '../squad/player';
import {
  createHalfLengthField,
  createOptionalNameField,
  type DescribeError,
  formatHalfLength,
} from './fields';

export interface MatchFormValues extends Omit<MatchSetup, 'halfLengthSec' | 'startTime'> {
  startTime: string;
  halfLengthMin: string;
}

/** The input of a New match form that was left unsaved, with the date and squad of that time. */
export interface MatchDraft {
  previousMatchId: string | undefined;
  values: MatchFormValues;
  today: string;
  squad: readonly Player[];
}

export type TeamValues = Pick<MatchSetup, 'formation' | 'players' | 'startingLineup'>;

/** Sorts the players, and keeps the assignments whose slot and player are still in team. */
export function normalizeTeam({ formation, players, startingLineup }: TeamValues): TeamValues {
  const playerIds = players.map((player) => player.playerId);
  return {
    formation,
    players: sortByShirtNumber(players),
    startingLineup: filterLineup(startingLineup, getSlotIds(formation.format), playerIds),
  };
}

/** Returns the first problem, in the order in which the coach must solve them. */
function findTeamError(
  { formation, players, startingLineup }: TeamValues,
  describeError: DescribeError,
): string | null {
  const slotIds = getSlotIds(formation.format);
  if (players.length < slotIds.length) {
    return describeError('tooFewPlayers', { count: slotIds.length });
  }
  const conflictingPlayer = players.find((player) => findShirtNumberConflict(players, player));
  if (conflictingPlayer)
    return describeError('numberTaken', {
      number: conflictingPlayer.shirtNumber,
      name: conflictingPlayer.name,
    });
  if (!startingLineup.goalkeeper) return describeError('goalkeeperMissing');
  return slotIds.every((slotId) => startingLineup[slotId]) ? null : describeError('slotsEmpty');
}

/** Returns the HH:mm of "9", "930", "9.30", "09:30" or "2:15 pm"; null for any other text. */
export function parseStartTime(text: string): string | null {
  const parts = /^(\d{1,2}?)[.,:h ]?([0-5]\d)?\s*(?:([ap])m)?$/.exec(text.trim().toLowerCase());
  if (!parts) return null;
  const [, hourText, minutes = '00', meridiem] = parts;
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

/** The team of a started match is not editable, and so is not validated. */
export function createMatchFormSchema(
  isStarted: boolean,
  describeError: DescribeError,
): z.ZodType<MatchSetup, z.ZodTypeDef, MatchFormValues> {
  return z
    .object({
      opponent: createOptionalNameField(MAX_NAME_LENGTH, describeError),
      date: z.string().date(),
      startTime: z
        .string()
        .refine(
          (text) => text.trim() === '' || parseStartTime(text),
          describeError('startTimeInvalid'),
        )
        .transform(parseStartTime),
      suspensionSec: createLiteralSchema(SUSPENSION_LENGTHS_SEC),
      isScoreKept: z.boolean(),
      halves: z.number().int().min(1).max(MAX_HALVES),
      halfLengthMin: createHalfLengthField(describeError),
      formation: z.custom<Formation>(),
      players: z.custom<MatchPlayer[]>(),
      startingLineup: z.custom<Lineup>(),
    })
    .superRefine((values, context) => {
      const message = isStarted ? null : findTeamError(values, describeError);
      if (message) context.addIssue({ code: 'custom', path: ['startingLineup'], message });
    })
    .transform(({ halfLengthMin, ...setup }) => ({ ...setup, halfLengthSec: halfLengthMin }));
}

/** language selects the decimal separator of the half length. */
export function getMatchValues(match: Match, language?: string): MatchFormValues {
  const { halfLengthSec, startTime, ...details } = getMatchDetails(match);
  return {
    ...details,
    startTime: startTime ?? '',
    halfLengthMin: formatHalfLength(halfLengthSec, language),
    ...normalizeTeam({
      formation: getMatchFormation(match),
      players: match.roster.map(({ playerId, shirtNumber, name }) => ({
        playerId,
        shirtNumber,
        name,
      })),
      startingLineup: match.startingLineup,
    }),
  };
}
