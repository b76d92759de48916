import { type Format, getSlotIds, type SlotId } from '@/domain/formations/formation';
import { getDefaultFormation } from '@/domain/formations/presets';
import type { Acceptance } from '@/domain/match/commandResult';
import { applyCommand, type Command } from '@/domain/match/commands';
import { findEvent } from '@/domain/match/eventCommands';
import type { CountedEventType, EventDraft } from '@/domain/match/events';
import { fillLineup } from '@/domain/match/lineup';
import type { Match, MatchState } from '@/domain/match/match';
import { findPlayerState, replayMatch } from '@/domain/match/replay';
import type { PlayerState } from '@/domain/match/replayState';
import { createMatch, type MatchSetup, toMatchPlayer } from '@/domain/match/setup';
import { createRange } from '@/domain/math';
import type { Player } from '@/domain/squad/player';

/** The epoch milliseconds from which every offsetSec is measured. */
export const BASE_MS = Date.UTC(2025, 2, 15, 10);

export const TEAM_ID = 't1';

const NAMES = ['Ada', 'Ben', 'Cleo', 'Dina', 'Emil', 'Finn', 'Sam', 'Hugo', 'Zoë', 'Jon'];

export interface MatchFixtureOptions extends Partial<Omit<MatchSetup, 'players'>> {
  id?: string;
  teamId?: string;
  format?: Format;
  /** Ignored when players is given. */
  playerCount?: number;
  players?: readonly Player[];
}

/** offsetSec is device time since BASE_MS, not match clock time. */
export type TimedCommand = readonly [offsetSec: number, command: Command];

export function toEpochMs(offsetSec: number): number {
  return BASE_MS + Math.round(offsetSec * 1000);
}

/** Returns players with ids p1, p2, ... and shirt numbers 1, 2, ... */
export function createPlayerFixtures(playerCount = 10): Player[] {
  return createRange(playerCount).map((shirtNumber) => ({
    id: `p${shirtNumber}`,
    teamId: TEAM_ID,
    shirtNumber,
    name: NAMES[shirtNumber - 1] ?? `Player ${shirtNumber}`,
    deleted: false,
    createdAt: new Date(BASE_MS).toISOString(),
  }));
}

/** Defaults: 6+1, 2 x 20 min, p1 in goal, p2-p7 in field1-field6, p8-p10 on the bench. */
export function createSetupFixture(options: MatchFixtureOptions = {}): MatchSetup {
  const {
    opponent = 'Fjellhammer',
    date = '2025-03-15',
    startTime = null,
    suspensionSec = 120,
    isScoreKept = true,
    halves = 2,
    halfLengthSec = 1200,
    formation = getDefaultFormation(options.format ?? 6),
    players = createPlayerFixtures(options.playerCount),
  } = options;
  const playerIds = players.map((player) => player.id);
  return {
    opponent,
    date,
    startTime,
    suspensionSec,
    isScoreKept,
    halves,
    halfLengthSec,
    formation,
    players: players.map(toMatchPlayer),
    startingLineup:
      options.startingLineup ?? fillLineup({}, getSlotIds(formation.format), playerIds),
  };
}

/** Returns a match in state "setup", with the defaults of createSetupFixture. */
export function createMatchFixture(options: MatchFixtureOptions = {}): Match {
  return createMatch(
    options.id ?? 'm1',
    options.teamId ?? TEAM_ID,
    createSetupFixture(options),
    BASE_MS,
  );
}

/** Throws if the command is refused. */
export function applyAcceptedCommand(match: Match, [offsetSec, command]: TimedCommand): Acceptance {
  const result = applyCommand(match, command, toEpochMs(offsetSec));
  if (result.ok) return result;
  throw new Error(
    `command ${JSON.stringify(command)} at offsetSec ${offsetSec} was refused: ${result.reason}`,
  );
}

/** Throws if a command is refused. Events get the ids e1, e2, ... in the order of logging. */
export function applyCommands(match: Match, commands: readonly TimedCommand[]): Match {
  return commands.reduce((current, command) => applyAcceptedCommand(current, command).match, match);
}

/** Starts a match fixture at offsetSec 0 and applies commands. */
export function createStartedMatch(
  commands: readonly TimedCommand[] = [],
  options: MatchFixtureOptions = {},
): Match {
  return applyCommands(createMatchFixture(options), [[0, { type: 'start' }], ...commands]);
}

/** Every state but "setup" and "running" is entered at offsetSec 300, 5:00 of the first half. */
export function createMatchInState(state: MatchState, options: MatchFixtureOptions = {}): Match {
  if (state === 'setup') return createMatchFixture(options);
  if (state === 'running') return createStartedMatch([], options);
  const commandTypes = {
    paused: 'stop',
    timeout: 'callTimeout',
    halftime: 'endHalf',
    finished: 'endMatch',
  } as const;
  return createStartedMatch([[300, { type: commandTypes[state] }]], options);
}

export const OPP_GOAL_COMMAND: Command = { type: 'logEvent', details: { type: 'oppGoal' } };

export function createLogCommand(type: CountedEventType, playerId: string): Command {
  return { type: 'logEvent', details: { type, playerId } };
}

/** slotId null is the bench. */
export function createMoveCommand(playerId: string, slotId: SlotId | null): Command {
  return { type: 'movePlayer', playerId, slotId };
}

/** The arriving player is the one that createPlayerFixtures gives shirtNumber. */
export function createArrivalCommand(shirtNumber: number): Command {
  return { type: 'logArrival', player: toMatchPlayer(createPlayerFixtures(shirtNumber).at(-1)!) };
}

export function createEditCommand(
  match: Match,
  eventId: string,
  changes: Partial<EventDraft>,
): Command {
  const event = findEvent(match, eventId);
  if (!event) throw new Error(`eventId "${eventId}" is not in match "${match.id}"`);
  return { type: 'editEvent', eventId, draft: { ...event, ...changes } as EventDraft };
}

export function getPlayerState(match: Match, playerId: string, offsetSec: number): PlayerState {
  const player = findPlayerState(replayMatch(match, toEpochMs(offsetSec)), playerId);
  if (!player) throw new Error(`playerId "${playerId}" is not in the replay of "${match.id}"`);
  return player;
}

/** Returns [courtSec, benchSec] for each of playerIds. */
export function getPlayerTimes(match: Match, playerIds: readonly string[], offsetSec: number) {
  return playerIds.map((playerId) => {
    const { courtSec, benchSec } = getPlayerState(match, playerId, offsetSec);
    return [courtSec, benchSec];
  });
}

/** Returns [type, half, clockSec] for each event, in the record's order. */
export function getEventTimes(match: Match) {
  return match.events.map(({ type, half, clockSec }) => [type, half, clockSec]);
}

/** Returns null if the command is accepted. */
export function getRefusalReason(match: Match, [offsetSec, command]: TimedCommand) {
  const result = applyCommand(match, command, toEpochMs(offsetSec));
  return result.ok ? null : result.reason;
}

export function createSetupCommand(options: MatchFixtureOptions = {}): Command {
  return { type: 'updateSetup', setup: createSetupFixture(options) };
}
