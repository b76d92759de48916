import { compareMatches, type Match } from '../match/match';
import type { PlayerState } from '../match/replayState';
import { type Player, type PlayerIdentity, sortByShirtNumber } from '../squad/player';
import { summarizeMatch } from './matchSummary';
import { countGoals, getRatio, type StatLine, sumStatLines } from './statLine';
import { selectCountedMatches } from './statsPeriod';

export { type DateRange, selectCountedMatches } from './statsPeriod';

export interface Appearance {
  match: Match;
  line: PlayerState;
}

export interface PlayerStats extends StatLine, PlayerIdentity {
  playerId: string;
  isFormer: boolean;
  /** Newest first. */
  appearances: Appearance[];
}

/** Returns the totals of every active player and of everyone else who appeared, by number. */
export function getSeasonStats(
  players: readonly Player[],
  matches: readonly Match[],
  nowMs: number,
): PlayerStats[] {
  const playersById = new Map(players.map((player) => [player.id, player]));
  const appearancesById = new Map<string, Appearance[]>();
  for (const player of players) if (!player.deleted) appearancesById.set(player.id, []);
  for (const match of selectCountedMatches(matches).sort(compareMatches)) {
    for (const line of summarizeMatch(match, nowMs).players) {
      const appearances = appearancesById.get(line.playerId);
      if (appearances) appearances.push({ match, line });
      else appearancesById.set(line.playerId, [{ match, line }]);
    }
  }
  const stats = [...appearancesById].map(([playerId, appearances]) => {
    const player = playersById.get(playerId);
    const { shirtNumber, name } = player ?? appearances[0]!.line;
    const totals = sumStatLines(appearances.map((appearance) => appearance.line));
    const isFormer = player?.deleted ?? false;
    return { ...totals, playerId, shirtNumber, name, isFormer, appearances };
  });
  return sortByShirtNumber(stats);
}

export function getGoalsPerMatch(stats: PlayerStats): number | null {
  return getRatio(countGoals(stats), stats.appearances.length);
}
