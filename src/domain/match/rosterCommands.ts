import { acceptCommand, type CommandResult, type Refusal, refuseCommand } from './commandResult';
import { applyEventCommand, getClockTime, insertEvent } from './eventCommands';
import type { EventTime } from './events';
import type { Match } from './match';
import { findPlayerState, type MatchReplay, replayMatch } from './replay';
import { findShirtNumberConflict, type MatchPlayer } from './setup';

export type RosterCommand =
  /** Adds a late arrival to the roster, or brings back a player who left. time defaults to now. */
  | { type: 'logArrival'; player: MatchPlayer; time?: EventTime }
  | { type: 'logDeparture'; playerId: string }
  | { type: 'setShirtNumber'; playerId: string; shirtNumber: number };

function checkShirtNumber(replay: MatchReplay, player: Omit<MatchPlayer, 'name'>): Refusal | null {
  const holder = findShirtNumberConflict(replay.players, player);
  return holder ? refuseCommand('shirtNumberTaken', holder.playerId) : null;
}

export function applyRosterCommand(
  match: Match,
  command: RosterCommand,
  nowMs: number,
): CommandResult {
  const replay = replayMatch(match, nowMs);
  if (command.type === 'setShirtNumber') {
    const { playerId, shirtNumber } = command;
    const roster = match.roster.map((entry) =>
      entry.playerId === playerId ? { ...entry, shirtNumber } : entry,
    );
    return checkShirtNumber(replay, command) ?? acceptCommand({ ...match, roster });
  }
  if (match.state === 'setup') return refuseCommand('matchNotStarted');
  const time = 'time' in command ? command.time : undefined;
  if (match.state === 'finished' && !time) return refuseCommand('notApplicable');

  const { playerId } = command.type === 'logArrival' ? command.player : command;
  const player = findPlayerState(replay, playerId);
  const fields = { playerId, ...(time ?? getClockTime(match, nowMs)) };
  if (command.type === 'logDeparture') {
    return player?.isAvailable
      ? insertEvent(match, { type: 'playerDeparture', ...fields })
      : refuseCommand('playerAbsent', playerId);
  }
  if (player?.isAvailable) return refuseCommand('playerAlreadyPresent', playerId);
  const addArrival = (target: Match) =>
    applyEventCommand(
      target,
      { type: 'addEvent', draft: { type: 'playerArrival', ...fields } },
      nowMs,
    );
  if (player) return addArrival(match);

  const { shirtNumber, name } = command.player;
  const roster = [
    ...match.roster.filter((entry) => entry.playerId !== playerId),
    { playerId, shirtNumber, name, isLateArrival: true },
  ];
  return checkShirtNumber(replay, command.player) ?? addArrival({ ...match, roster });
}
