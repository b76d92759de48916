import { getSlotIds } from '../formations/formation';
import { sortByOwed } from '../rotation/dayFairness';
import { getDayDepartures } from '../schedule/schedule';
import { getActivePlayers, type Player } from '../squad/player';
import { summarizeMatch } from '../stats/matchSummary';
import { fillLineup } from './lineup';
import { findRosterEntry, type Lineup, type Match } from './match';
import { findPlayerState, type MatchReplay } from './replay';
import { type MatchPlayer, type MatchSetup, toMatchPlayer } from './setup';

/** One team's data. matches are newest first, and exclude a match that is being edited. */
export interface TeamHistory {
  squad: readonly Player[];
  matches: readonly Match[];
  nowMs: number;
}

/** Returns the match that was started or prepared last, from which a new one takes its settings. */
export function findLastUsedMatch(matches: readonly Match[]): Match | undefined {
  const getUsedAtMs = (match: Match) => match.startedAt ?? match.createdAt;
  return matches.reduce<Match | undefined>((last, match) => {
    const deltaMs = last ? getUsedAtMs(match) - getUsedAtMs(last) : 1;
    return deltaMs > 0 || (deltaMs === 0 && match.date === last?.date) ? match : last;
  }, undefined);
}

/** Returns the last played match, or else the last prepared one. */
export function findLastSquadMatch(matches: readonly Match[]): Match | undefined {
  return matches.find((match) => match.state !== 'setup') ?? findLastUsedMatch(matches);
}

/**
 * Returns the roster of match for a match on date, with current numbers. It omits deleted players
 * and those who went home on date, and keeps one who never came.
 */
export function getReusablePlayers(
  match: Match,
  date: string,
  history: TeamHistory,
): MatchPlayer[] {
  const departures = getDayDepartures(history.matches, date);
  // One who went home earlier on the day of match was left out of it for that day alone.
  const earlierDepartures = getDayDepartures(history.matches, match.date);
  const wasOmitted = (playerId: string) =>
    earlierDepartures.get(playerId)?.roster.some((entry) => findRosterEntry(match, entry.playerId));
  return getActivePlayers(history.squad)
    .filter(({ id }) => (findRosterEntry(match, id) || wasOmitted(id)) && !departures.has(id))
    .map(toMatchPlayer);
}

/** Returns which of candidateIds had the most time in goal; the starting goalkeeper wins a tie. */
export function getMainGoalkeeperId(
  match: Match,
  nowMs: number,
  candidateIds: readonly string[],
): string | undefined {
  const players = summarizeMatch(match, nowMs).players.filter(({ playerId }) =>
    candidateIds.includes(playerId),
  );
  return players.reduce(
    (main, player) => (player.goalkeeperSec > (main?.goalkeeperSec ?? 0) ? player : main),
    findPlayerState({ players }, match.startingLineup.goalkeeper) ??
      players.find((player) => player.slotId === 'goalkeeper'),
  )?.playerId;
}

/** The number of recent matches that are searched for a goalkeeper among the selected players. */
const GOALKEEPER_SEARCH_DEPTH = 6;

/**
 * Fills the empty slots: the goal with the latest goalkeeper among players, and the rest with the
 * most owed. Those who went home on date come last.
 */
export function proposeLineup(
  {
    date,
    formation,
    players,
    startingLineup,
  }: Pick<MatchSetup, 'date' | 'formation' | 'players' | 'startingLineup'>,
  { matches, nowMs }: TeamHistory,
  previousMatch = findLastSquadMatch(matches),
): Lineup {
  const departures = getDayDepartures(matches, date);
  const playerIds = sortByOwed(players, matches, date, nowMs).map((player) => player.playerId);
  const presentIds = playerIds.filter((playerId) => !departures.has(playerId));
  const goalkeeperIds = [previousMatch, ...matches.filter((match) => match.state !== 'setup')]
    .slice(0, GOALKEEPER_SEARCH_DEPTH)
    .flatMap((match) => (match && getMainGoalkeeperId(match, nowMs, presentIds)) ?? []);
  return fillLineup(
    fillLineup(startingLineup, ['goalkeeper'], goalkeeperIds),
    getSlotIds(formation.format),
    [...new Set([...presentIds, ...playerIds])],
  );
}

/** Returns the active squad players who take no part in the replayed match. */
export function getUnselectedPlayers(squad: readonly Player[], replay: MatchReplay): MatchPlayer[] {
  return getActivePlayers(squad)
    .filter(({ id }) => !findPlayerState(replay, id))
    .map(toMatchPlayer);
}
