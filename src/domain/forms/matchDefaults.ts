import type { Formation } from '../formations/formation';
import { getDefaultFormation, getFormations } from '../formations/presets';
import type { Match } from '../match/match';
import {
  findLastUsedMatch,
  getReusablePlayers,
  proposeLineup,
  type TeamHistory,
} from '../match/proposals';
import { DEFAULT_ROTATION, inheritRotation } from '../rotation/rotationSettings';
import { getActivePlayers } from '../squad/player';
import { formatLocalDate } from '../time';
import { getMatchValues, type MatchDraft, type MatchFormValues, normalizeTeam } from './matchForm';

export interface DefaultsContext extends TeamHistory {
  /** The custom formations. */
  formations: readonly Formation[];
  /** The match from which Next match was opened. */
  previousMatch?: Match;
  language?: string;
}

/** Returns the saved version of formation, without dragged slots; a preset if it was deleted. */
function resolveFormation({ id, format }: Formation, { formations }: DefaultsContext): Formation {
  const formation = getFormations(format, formations).find((candidate) => candidate.id === id);
  return formation ?? getDefaultFormation(format);
}

/** Takes the last match's settings. Next match also takes its squad, and starts the most owed. */
export function getNewMatchValues(context: DefaultsContext): MatchFormValues {
  const { previousMatch, matches, nowMs, language } = context;
  const lastMatch = previousMatch ?? findLastUsedMatch(matches);
  const date = formatLocalDate(nowMs);
  const values: MatchFormValues = {
    suspensionSec: 120,
    isScoreKept: true,
    halves: 2,
    halfLengthMin: '20',
    formation: getDefaultFormation(6),
    ...(lastMatch && getMatchValues(lastMatch, language)),
    opponent: '',
    date,
    startTime: '',
    players: previousMatch ? getReusablePlayers(previousMatch, date, context) : [],
    startingLineup: {},
  };
  return {
    ...values,
    formation: resolveFormation(values.formation, context),
    startingLineup: previousMatch ? proposeLineup(values, context, previousMatch) : {},
  };
}

export function getNewMatchRotation({ previousMatch, matches }: DefaultsContext) {
  return inheritRotation(
    (previousMatch ?? findLastUsedMatch(matches))?.rotation ?? DEFAULT_ROTATION,
  );
}

/** Brings draft up to date. A chosen date stays, and so does a number set for this match. */
export function restoreDraft(draft: MatchDraft, context: DefaultsContext): MatchFormValues {
  const { values } = draft;
  const players = getActivePlayers(context.squad).flatMap(({ id, name, shirtNumber }) => {
    const player = values.players.find(({ playerId }) => playerId === id);
    if (!player) return [];
    const previousNumber = draft.squad.find((previous) => previous.id === id)?.shirtNumber;
    return { ...player, name, ...(player.shirtNumber === previousNumber && { shirtNumber }) };
  });
  return {
    ...values,
    ...normalizeTeam({
      ...values,
      players,
      formation: resolveFormation(values.formation, context),
    }),
    date: values.date === draft.today ? formatLocalDate(context.nowMs) : values.date,
  };
}
