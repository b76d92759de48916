import type { Formation } from '../formations/formation';
import type { Player } from '../squad/player';
import { acceptCommand, type CommandResult, refuseCommand } from './commandResult';
import type { Lineup, Match, RosterEntry } from './match';

export type MatchPlayer = Omit<RosterEntry, 'isLateArrival'>;

export interface MatchSetup extends Pick<Match, 'opponent' | 'date' | 'halves' | 'halfLengthSec'> {
  formation: Formation;
  players: MatchPlayer[];
  startingLineup: Lineup;
}

/** After Start only opponent, date, halves and halfLengthSec are taken from setup. */
export interface SetupCommand {
  type: 'updateSetup';
  setup: MatchSetup;
}

export function toMatchPlayer({ id, shirtNumber, name }: Player): MatchPlayer {
  return { playerId: id, shirtNumber, name };
}

/** Returns another of players who has the same shirtNumber. */
export function findShirtNumberConflict(
  players: readonly MatchPlayer[],
  { playerId, shirtNumber }: Omit<MatchPlayer, 'name'>,
): MatchPlayer | undefined {
  return players.find((other) => other.shirtNumber === shirtNumber && other.playerId !== playerId);
}

export function getFormationFields({ id, name, format, slots }: Formation) {
  return { formationId: id, formationName: name, format, slots };
}

/** Returns the match's own copy of its formation, with any slots that were moved. */
export function getMatchFormation(match: Match): Formation {
  const { formationId: id, formationName: name, format, slots } = match;
  return { id, name, format, slots, preset: false };
}

export function createMatch(id: string, setup: MatchSetup, nowMs: number): Match {
  const { formation, players, ...fields } = setup;
  return {
    id,
    ...fields,
    ...getFormationFields(formation),
    createdAt: nowMs,
    startedAt: null,
    roster: players.map(({ playerId, shirtNumber, name }) => ({
      playerId,
      shirtNumber,
      name,
      isLateArrival: false,
    })),
    state: 'setup',
    currentHalf: 1,
    clockSec: 0,
    clockRemainderMs: 0,
    clockStartedAt: null,
    timeoutStartedAt: null,
    halfDurationsSec: [],
    events: [],
    nextSequence: 1,
  };
}

export function updateSetup(match: Match, setup: MatchSetup): CommandResult {
  if (match.state === 'setup') return acceptCommand(createMatch(match.id, setup, match.createdAt));
  const { opponent, date, halves, halfLengthSec } = setup;
  return halves < match.currentHalf
    ? refuseCommand('halvesBelowCurrent')
    : acceptCommand({ ...match, opponent, date, halves, halfLengthSec });
}
