import { type Format, getSlotIds } from '../formations/formation';
import { getActivePlayers, type Player } from '../squad/player';
import { summarizeMatch } from '../stats/matchSummary';
import { fillLineup } from './lineup';
import type { Lineup, Match } from './match';
import { findPlayerState } from './replay';
import { type MatchPlayer, type MatchSetup, toMatchPlayer } from './setup';

/** Returns the players of match who are still in the squad, with their current numbers. */
export function getReusablePlayers(
  match: Match,
  squad: readonly Player[],
  nowMs: number,
): MatchPlayer[] {
  const summary = summarizeMatch(match, nowMs);
  return getActivePlayers(squad)
    .filter((player) => findPlayerState(summary, player.id))
    .map(toMatchPlayer);
}

/** Returns the player with the most time in goal; the starting goalkeeper wins a tie. */
export function getMainGoalkeeperId(match: Match, nowMs: number): string | undefined {
  const summary = summarizeMatch(match, nowMs);
  return summary.players.reduce(
    (main, player) => (player.goalkeeperSec > (main?.goalkeeperSec ?? 0) ? player : main),
    findPlayerState(summary, match.startingLineup.goalkeeper),
  )?.playerId;
}

/** Fills the empty slots from players, in order. goalkeeperId gets an empty goal if unassigned. */
export function proposeLineup(
  lineup: Lineup,
  format: Format,
  players: readonly MatchPlayer[],
  goalkeeperId: string | undefined,
): Lineup {
  const playerIds = players.map((player) => player.playerId);
  const goalkeeperIds = playerIds.filter((id) => id === goalkeeperId);
  return fillLineup(
    fillLineup(lineup, ['goalkeeper'], goalkeeperIds),
    getSlotIds(format),
    playerIds,
  );
}

/** Keeps the squad and goalkeeper of match. Those who played least start, unless they had left. */
export function proposeNextTeam(
  match: Match,
  squad: readonly Player[],
  nowMs: number,
): Pick<MatchSetup, 'players' | 'startingLineup'> {
  const players = getReusablePlayers(match, squad, nowMs);
  const candidates = summarizeMatch(match, nowMs)
    .players.filter(({ playerId }) => players.some((player) => player.playerId === playerId))
    .sort(
      (left, right) =>
        Number(right.isAvailable) - Number(left.isAvailable) || left.courtSec - right.courtSec,
    );
  const goalkeeperId = getMainGoalkeeperId(match, nowMs);
  return { players, startingLineup: proposeLineup({}, match.format, candidates, goalkeeperId) };
}
