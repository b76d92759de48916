import { z } from 'zod';

import { type Formation, getSlotIds } from '../formations/formation';
import { getDefaultFormation } from '../formations/presets';
import { filterLineup } from '../match/lineup';
import { MAX_HALF_LENGTH_MIN, MAX_HALVES } from '../match/limits';
import { type Lineup, type Match, SUSPENSION_LENGTHS_SEC } from '../match/match';
import {
  findShirtNumberConflict,
  getMatchFormation,
  type MatchPlayer,
  type MatchSetup,
} from '../match/setup';
import { MAX_NAME_LENGTH, parseInteger, sortByShirtNumber } from '../squad/player';
import { createNumberField, createOptionalNameField, type DescribeError } from './fields';

export interface MatchFormValues extends Omit<MatchSetup, 'halfLengthSec'> {
  halfLengthMin: string;
}

/** The input of a New match form that was left unsaved. */
export interface MatchDraft {
  previousMatchId: string | undefined;
  values: MatchFormValues;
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
  const holder = players.find((player) => findShirtNumberConflict(players, player));
  if (holder)
    return describeError('numberTaken', { number: holder.shirtNumber, name: holder.name });
  if (!startingLineup.goalkeeper) return describeError('goalkeeperMissing');
  return slotIds.every((slotId) => startingLineup[slotId]) ? null : describeError('slotsEmpty');
}

/** The team of a started match is not editable, and so is not validated. */
export function createMatchFormSchema(
  isStarted: boolean,
  describeError: DescribeError,
): z.ZodType<MatchSetup, MatchFormValues> {
  return z
    .object({
      opponent: createOptionalNameField(MAX_NAME_LENGTH, describeError),
      date: z.iso.date(),
      startTime: z.string().nullable(),
      suspensionSec: z.literal(SUSPENSION_LENGTHS_SEC),
      isScoreKept: z.boolean(),
      halves: z.int().min(1).max(MAX_HALVES),
      halfLengthMin: createNumberField(
        (text: string) => parseInteger(text, 1, MAX_HALF_LENGTH_MIN),
        describeError('halfLengthOutOfRange', { limit: MAX_HALF_LENGTH_MIN }),
      ),
      formation: z.custom<Formation>(),
      players: z.custom<MatchPlayer[]>(),
      startingLineup: z.custom<Lineup>(),
    })
    .superRefine((values, context) => {
      const message = isStarted ? null : findTeamError(values, describeError);
      if (message) context.addIssue({ code: 'custom', path: ['startingLineup'], message });
    })
    .transform(({ halfLengthMin, ...setup }) => ({ ...setup, halfLengthSec: halfLengthMin * 60 }));
}

export function getDefaultMatchValues(date: string): MatchFormValues {
  return {
    opponent: '',
    date,
    startTime: null,
    suspensionSec: 120,
    isScoreKept: true,
    halves: 2,
    halfLengthMin: '20',
    formation: getDefaultFormation(6),
    players: [],
    startingLineup: {},
  };
}

export function getMatchValues(match: Match): MatchFormValues {
  return {
    opponent: match.opponent,
    date: match.date,
    startTime: match.startTime,
    suspensionSec: match.suspensionSec,
    isScoreKept: match.isScoreKept,
    halves: match.halves,
    halfLengthMin: String(match.halfLengthSec / 60),
    formation: getMatchFormation(match),
    players: match.roster,
    startingLineup: match.startingLineup,
  };
}
