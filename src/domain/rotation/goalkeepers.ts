import type { Command } from '../match/commands';
import type { Match } from '../match/match';
import type { MatchReplay } from '../match/replay';
import { getParticipationConflict } from '../match/replayState';
import { summarizeMatch } from '../stats/matchSummary';
import { getSeasonStartDate } from '../time';

/** Returns the players who can be named, with the fewest turns in goal this season first. */
export function getGoalkeeperCandidates(
  match: Match,
  replay: MatchReplay,
  teamMatches: readonly Match[],
  nowMs: number,
) {
  const startDate = getSeasonStartDate(match.date);
  const goalkeeperIds = teamMatches
    .filter(({ date, state }) => date >= startDate && state !== 'setup')
    .flatMap((played) =>
      summarizeMatch(played, nowMs).players.filter((player) => player.goalkeeperSec > 0),
    )
    .map((player) => player.playerId);
  return replay.players
    .filter((player) => !getParticipationConflict(player))
    .map((player) => ({
      player,
      turnCount: goalkeeperIds.filter((id) => id === player.playerId).length,
    }))
    .sort((left, right) => left.turnCount - right.turnCount);
}

/** Names the goalkeeper of half. In the current half they go into goal at once. */
export function createGoalkeeperCommand(
  match: Match,
  replay: MatchReplay,
  half: number,
  playerId: string | null,
): Command {
  const goalkeeperIds = match.halfLengthsSec.map((_, halfIndex) =>
    halfIndex === half - 1 ? playerId : (match.rotation.goalkeeperIds[halfIndex] ?? null),
  );
  const command: Command = { type: 'setRotation', changes: { goalkeeperIds } };
  if (half > match.currentHalf || !playerId || playerId === replay.lineup.goalkeeper)
    return command;
  return {
    type: 'batch',
    commands: [command, { type: 'movePlayer', playerId, slotId: 'goalkeeper' }],
  };
}
