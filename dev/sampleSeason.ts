import type { Backup } from '@/domain/backup/backup';
import { type Format, getSlotIds } from '@/domain/formations/formation';
import { getFormations } from '@/domain/formations/presets';
import { fillLineup } from '@/domain/match/lineup';
import type { Match } from '@/domain/match/match';
import { createMatch, type MatchDetails, toMatchPlayer } from '@/domain/match/setup';
import { createRange } from '@/domain/math';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Player } from '@/domain/squad/player';
import { createTeam, type Team } from '@/domain/teams/team';
import { formatLocalDate } from '@/domain/time';
import { createId } from '@/services/createId';

import { BREAK_SEC, createPicker, playSampleMatch } from './sampleMatch';

const TEAM = createTeam('sample-team', 'Girls 2015');
const MINI_TEAM = createTeam('sample-mini-team', 'Mini 2019');
const NAMES =
  'Ida Moe,Sara Lindqvist,Nora Dahl,Tuva Østlien,Emma Hansen,Alma Nyström,Sam Okafor,Maja Kowalska,Thea Brekke,Emma Johansson,Zoë van den Berg,Oda Solheim,Vera Virtanen,Lea Holm,Alexandra Papadopoulou,Anne-Sofie Myrvoll'.split(
    ',',
  );
const MINI_NAMES = 'Noah Berg,Liv Strand,Elias Haddad,Frida Lund,Oskar Nilsen,Mia Costa'.split(',');
const OPPONENTS = 'Lakeside,Northgate 2,Birch Hill,Harbour HC,Eastfield,Riverside,Old Town'.split(
  ',',
);
const HALF_LENGTH_SEC = 1200;
/** The match in progress is this far into its second half. */
const LIVE_CLOCK_SEC = 522;
/** About how many substitutions the rotation makes in a match. */
const SUBSTITUTION_COUNT = 48;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export interface SeasonOptions {
  nowMs: number;
  /** Includes the match in progress. */
  matchCount: number;
  playerCount?: number;
  eventsPerMatch?: number;
  seed?: number;
}

function createPlayers(team: Team, names: readonly string[], nowMs: number): Player[] {
  const createdAt = new Date(nowMs).toISOString();
  return names.map((name, index) => ({
    id: `${team.id}-${index + 1}`,
    teamId: team.id,
    shirtNumber: index + 1,
    name,
    deleted: false,
    createdAt,
  }));
}

/** The first of players starts in goal, and the next ones on court. */
function prepareMatch(
  players: readonly Player[],
  format: Format,
  startMs: number,
  details: Partial<MatchDetails>,
): Match {
  const setup = {
    opponent: '',
    date: formatLocalDate(startMs),
    startTime: null,
    halves: 2,
    halfLengthSec: HALF_LENGTH_SEC,
    suspensionSec: 120 as const,
    isScoreKept: true,
    ...details,
    formation: getFormations(format)[1]!,
    players: players.map(toMatchPlayer),
    startingLineup: fillLineup(
      {},
      getSlotIds(format),
      players.map(({ id }) => id),
    ),
  };
  return createMatch(createId(startMs), players[0]!.teamId, setup, startMs - 7 * DAY_MS);
}

/** Returns one team's made-up league matches, the latest of which is in progress at nowMs. */
export function createSampleSeason({
  nowMs,
  matchCount,
  playerCount = 14,
  eventsPerMatch = 100,
  seed = 7,
}: SeasonOptions): Backup {
  const pickItem = createPicker(seed);
  const players = createPlayers(TEAM, NAMES.slice(0, playerCount), nowMs);
  const liveStartMs = nowMs - (HALF_LENGTH_SEC + BREAK_SEC + LIVE_CLOCK_SEC) * 1000;
  const matches = createRange(matchCount).map((_, matchIndex) => {
    const startMs = liveStartMs - matchIndex * 6 * DAY_MS;
    const order = new Set([players[0]!, ...players.map(() => pickItem(players)), ...players]);
    const match = prepareMatch([...order], 6, startMs, {
      opponent: OPPONENTS[matchIndex % OPPONENTS.length],
    });
    const goalkeeperIds = matchIndex % 2 === 1 ? [null, pickItem(players).id] : [];
    const eventCount = eventsPerMatch - SUBSTITUTION_COUNT;
    return playSampleMatch(
      { ...match, rotation: { ...match.rotation, goalkeeperIds } },
      { startMs, nowMs, eventCount, pickItem },
    );
  });
  return {
    kind: 'backup',
    createdAt: new Date(nowMs).toISOString(),
    teams: [TEAM],
    players,
    formations: [],
    settings: DEFAULT_SETTINGS,
    matches,
    unreadableRecords: [],
  };
}

/** Adds to the season a played cup day, a prepared one, and a second team that keeps no score. */
export function createSampleData(nowMs: number, playerCount?: number): Backup {
  const season = createSampleSeason({ nowMs, matchCount: 7, playerCount });
  const pickItem = createPicker(3);
  const prepareCupDay = (firstStartMs: number) =>
    ['09:00', '10:20', '12:00'].map((startTime, index) => {
      const startMs = firstStartMs + (index * HOUR_MS) / 2;
      const details = {
        opponent: OPPONENTS[index + 3],
        date: formatLocalDate(firstStartMs),
        startTime,
        halves: 1,
        halfLengthSec: 900,
        suspensionSec: 60 as const,
      };
      return { startMs, match: prepareMatch(season.players.slice(0, 9), 5, startMs, details) };
    });
  const cupMatches = prepareCupDay(nowMs - 8 * DAY_MS).reduce<Match[]>(
    (earlierMatches, { match, startMs }, index) => [
      ...earlierMatches,
      playSampleMatch(match, {
        startMs,
        nowMs,
        eventCount: 20,
        pickItem,
        earlierMatches,
        isKnockout: index === 2,
      }),
    ],
    [],
  );
  const miniPlayers = createPlayers(MINI_TEAM, MINI_NAMES, nowMs);
  const miniMatches = [3, 10].map((dayCount, index) => {
    const startMs = nowMs - dayCount * DAY_MS;
    const details = { opponent: OPPONENTS[index], halfLengthSec: 450, isScoreKept: false };
    return playSampleMatch(prepareMatch(miniPlayers, 3, startMs, details), {
      startMs,
      nowMs,
      eventCount: 0,
      pickItem,
    });
  });
  const preparedMatches = prepareCupDay(nowMs + 6 * DAY_MS).map(({ match }) => match);
  return {
    ...season,
    teams: [TEAM, MINI_TEAM],
    players: [...season.players, ...miniPlayers],
    matches: [...season.matches, ...cupMatches, ...preparedMatches, ...miniMatches],
  };
}
