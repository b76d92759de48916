import { type Format, getSlotIds } from '../formations/formation';
import { getActivePlayers, type Player } from '../squad/player';
import { summarizeMatch } from '../stats/matchSummary';
import { fillLineup } from './lineup';
import type { Lineup, Match } from './match';
import { findPlayerState, type MatchReplay } from './replay';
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

/** Sorts players by their court time in match, ascending, with those who left it last. */
export function sortByPreviousCourtTime(
  players: readonly MatchPlayer[],
  match: Match,
  nowMs: number,
): MatchPlayer[] {
  const summary = summarizeMatch(match, nowMs);
  function getRank({ playerId }: MatchPlayer): number {
    const { isAvailable = true, courtSec = 0 } = findPlayerState(summary, playerId) ?? {};
    return isAvailable ? courtSec : Number.MAX_SAFE_INTEGER;
  }
  return [...players].sort((left, right) => getRank(left) - getRank(right));
}

/** Keeps the squad and goalkeeper of match. Those who played least start. */
export function proposeNextTeam(
  match: Match,
  squad: readonly Player[],
  nowMs: number,
): Pick<MatchSetup, 'players' | 'startingLineup'> {
  const players = getReusablePlayers(match, squad, nowMs);
  const candidates = sortByPreviousCourtTime(players, match, nowMs);
  const goalkeeperId = getMainGoalkeeperId(match, nowMs);
  return { players, startingLineup: proposeLineup({}, match.format, candidates, goalkeeperId) };
}

/** Returns the active squad players who take no part in the replayed match. */
export function getUnselectedPlayers(squad: readonly Player[], replay: MatchReplay): MatchPlayer[] {
  return getActivePlayers(squad)
    .filter(({ id }) => !findPlayerState(replay, id))
    .map(toMatchPlayer);
}
