import { findSlotId } from '../match/lineup';
import { compareMatches, type Match } from '../match/match';
import type { PlayerState } from '../match/replayState';
import { sumValues } from '../math';
import { type Player, type PlayerIdentity, sortByShirtNumber } from '../squad/player';
import { summarizeMatch } from './matchSummary';
import { countGoals, getRatio, type StatLine, sumStatLines } from './statLine';
import { selectCountedMatches } from './statsPeriod';

export interface Appearance {
  match: Match;
  line: PlayerState;
  /** True if a save of any player was logged in match. */
  hasSaves: boolean;
}

export interface PlayerStats extends StatLine, PlayerIdentity {
  playerId: string;
  isFormer: boolean;
  /** null unless the player kept goal in a match that keeps score. */
  concededCount: number | null;
  /** Over the matches that keep score and in which any save was logged. */
  saveRatio: number | null;
  /** Newest first. */
  appearances: Appearance[];
}

function getGoalkeeperStats(appearances: readonly Appearance[]) {
  let concededCount: number | null = null;
  let saveCount = 0;
  let shotCount = 0;
  for (const { match, line, hasSaves } of appearances) {
    const matchShotCount = line.counts.save + line.concededCount;
    if (!match.isScoreKept || line.goalkeeperSec + matchShotCount === 0) continue;
    concededCount = (concededCount ?? 0) + line.concededCount;
    if (!hasSaves) continue;
    saveCount += line.counts.save;
    shotCount += matchShotCount;
  }
  return { concededCount, saveRatio: getRatio(saveCount, shotCount) };
}

/** Keyed by playerId; onlyPlayerId skips the others. */
function groupAppearances(matches: readonly Match[], nowMs: number, onlyPlayerId?: string) {
  const appearancesById = new Map<string, Appearance[]>();
  for (const match of selectCountedMatches(matches).sort(compareMatches)) {
    const { players, hasSaves } = summarizeMatch(match, nowMs);
    for (const line of players) {
      if (onlyPlayerId && line.playerId !== onlyPlayerId) continue;
      const appearances = appearancesById.get(line.playerId);
      if (appearances) appearances.push({ match, line, hasSaves });
      else appearancesById.set(line.playerId, [{ match, line, hasSaves }]);
    }
  }
  return appearancesById;
}

type StatsSubject = PlayerIdentity & Partial<Pick<Player, 'deleted'>>;

function sumAppearances(
  playerId: string,
  { shirtNumber, name, deleted = false }: StatsSubject,
  appearances: Appearance[] = [],
): PlayerStats {
  return {
    ...sumStatLines(appearances.map(({ line }) => line)),
    ...getGoalkeeperStats(appearances),
    playerId,
    shirtNumber,
    name,
    isFormer: deleted,
    appearances,
  };
}

/**
 * Returns the totals of every active player and of everyone else who appeared, by number.
 * Someone whom players lacks has the name and number of their latest match.
 */
export function getSeasonStats(
  players: readonly Player[],
  matches: readonly Match[],
  nowMs: number,
): PlayerStats[] {
  const appearancesById = groupAppearances(matches, nowMs);
  for (const { id, deleted } of players) {
    if (!deleted && !appearancesById.has(id)) appearancesById.set(id, []);
  }
  return sortByShirtNumber(
    [...appearancesById].map(([playerId, appearances]) => {
      const subject = players.find(({ id }) => id === playerId) ?? appearances[0]!.line;
      return sumAppearances(playerId, subject, appearances);
    }),
  );
}

export function getPlayerStats(
  playerId: string,
  subject: StatsSubject,
  matches: readonly Match[],
  nowMs: number,
): PlayerStats {
  return sumAppearances(
    playerId,
    subject,
    groupAppearances(matches, nowMs, playerId).get(playerId),
  );
}

/** A match that keeps no score is in neither the numerator nor the denominator. */
export function getGoalsPerMatch(stats: PlayerStats): number | null {
  const goalCounts = getScoredAppearances(stats).map(({ line }) => countGoals(line));
  return getRatio(sumValues(goalCounts), goalCounts.length);
}

/** Returns the appearances in matches that keep score. */
export function getScoredAppearances({ appearances }: PlayerStats): Appearance[] {
  return appearances.filter(({ match }) => match.isScoreKept);
}

export function countStarts({ appearances, playerId }: PlayerStats): number {
  return appearances.filter(({ match }) => findSlotId(match.startingLineup, playerId)).length;
}

/** Several spells in goal within one match are one turn. */
export function countGoalkeeperTurns({ appearances }: PlayerStats): number {
  return appearances.filter(({ line }) => line.goalkeeperSec > 0).length;
}
