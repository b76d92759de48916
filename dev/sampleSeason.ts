import type { Backup } from '@/domain/backup/backup';
import { getSlotIds } from '@/domain/formations/formation';
import { getFormations } from '@/domain/formations/presets';
import { applyCommand, type Command } from '@/domain/match/commands';
import type { CountedEventType } from '@/domain/match/events';
import { getBenchPlayers, sortByLeastPlayed } from '@/domain/rotation/fairTime';
import { fillLineup } from '@/domain/match/lineup';
import type { Match } from '@/domain/match/match';
import { replayMatch } from '@/domain/match/replay';
import { createMatch, toMatchPlayer } from '@/domain/match/setup';
import { createRange } from '@/domain/math';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Player } from '@/domain/squad/player';
import { createTeam } from '@/domain/teams/team';
import { formatLocalDate } from '@/domain/time';
import { createId } from '@/services/createId';

const NAMES = 'Ida Sara Nora Tuva Emma Alma Sam Maja Thea Ella Zoë Oda Vera Lea Mia Aurora'.split(
  ' ',
);
const OPPONENTS = 'Lakeside,Northgate 2,Birch Hill,Harbour HC,Eastfield,Riverside,Old Town'.split(
  ',',
);
const TEAM = createTeam('sample-team', 'Girls 2015');
const HALF_LENGTH_SEC = 1200;
const HALF_TIME_BREAK_SEC = 300;
/** The match in progress is this far into its second half. */
const LIVE_CLOCK_SEC = 522;
const MATCH_INTERVAL_MS = 6 * 24 * 3600 * 1000;

const EVENT_WEIGHTS: [CountedEventType | 'oppGoal' | 'sub', number][] = [
  ['sub', 24],
  ['goal', 20],
  ['oppGoal', 20],
  ['save', 14],
  ['miss', 13],
  ['sevenGoal', 3],
  ['sevenMiss', 2],
  ['twoMin', 2],
  ['yellow', 2],
];
const WEIGHTED_TYPES = EVENT_WEIGHTS.flatMap(([type, weight]) =>
  createRange(weight).map(() => type),
);

export interface SeasonOptions {
  nowMs: number;
  /** Includes the match in progress. */
  matchCount: number;
  playerCount?: number;
  eventsPerMatch?: number;
  seed?: number;
}

type PickItem = <Item>(items: readonly Item[]) => Item;

/** Draws from a Lehmer generator, so that a seed always gives the same season. */
function createPicker(seed: number): PickItem {
  let state = seed;
  return (items) => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length]!;
  };
}

function createRandomCommand(match: Match, nowMs: number, pickItem: PickItem): Command {
  const type = pickItem(WEIGHTED_TYPES);
  if (type === 'oppGoal') return { type: 'logEvent', details: { type } };
  const { players, lineup } = replayMatch(match, nowMs);
  const fieldPlayers = sortByLeastPlayed(players).filter(
    ({ slotId }) => slotId && slotId !== 'goalkeeper',
  );
  if (type === 'sub') {
    const bench = getBenchPlayers(players).filter((player) => player.suspensionRemainingSec === 0);
    if (bench.length === 0) return { type: 'logEvent', details: { type: 'oppGoal' } };
    return {
      type: 'movePlayer',
      playerId: pickItem(bench.slice(0, 2)).playerId,
      slotId: pickItem(fieldPlayers.slice(-2)).slotId,
    };
  }
  const playerId = type === 'save' ? lineup.goalkeeper! : pickItem(fieldPlayers).playerId;
  return { type: 'logEvent', details: { type, playerId } };
}

/** Plays match from startMs. With isLive, stops with the second half still running. */
function playMatch(
  match: Match,
  startMs: number,
  eventCount: number,
  isLive: boolean,
  pickItem: PickItem,
): Match {
  let playedMatch = match;
  function runCommand(command: Command, nowMs: number): void {
    const result = applyCommand(playedMatch, command, nowMs);
    if (!result.ok) throw new Error(`command "${command.type}" was refused: ${result.reason}`);
    playedMatch = result.match;
  }
  for (const halfIndex of [0, 1]) {
    const halfStartMs = startMs + halfIndex * (HALF_LENGTH_SEC + HALF_TIME_BREAK_SEC) * 1000;
    const isInProgress = isLive && halfIndex === 1;
    const durationMs = (isInProgress ? LIVE_CLOCK_SEC : HALF_LENGTH_SEC) * 1000;
    runCommand({ type: 'start' }, halfStartMs);
    for (const eventNumber of createRange(eventCount / 2)) {
      const nowMs = halfStartMs + Math.floor((durationMs * eventNumber) / (eventCount / 2 + 1));
      runCommand(createRandomCommand(playedMatch, nowMs, pickItem), nowMs);
    }
    if (!isInProgress) runCommand({ type: 'endHalf' }, halfStartMs + durationMs);
  }
  return playedMatch;
}

/** Returns made-up finished matches and one that is in progress at nowMs. */
export function createSampleSeason({
  nowMs,
  matchCount,
  playerCount = 14,
  eventsPerMatch = 70,
  seed = 7,
}: SeasonOptions): Backup {
  const pickItem = createPicker(seed);
  const createdAt = new Date(nowMs).toISOString();
  const players = NAMES.slice(0, playerCount).map((name, index): Player => ({
    id: `player-${index + 1}`,
    teamId: TEAM.id,
    shirtNumber: index + 1,
    name,
    deleted: false,
    createdAt,
  }));
  const liveStartMs = nowMs - (HALF_LENGTH_SEC + HALF_TIME_BREAK_SEC + LIVE_CLOCK_SEC) * 1000;
  const matches = createRange(matchCount).map((_, matchIndex) => {
    const startMs = liveStartMs - matchIndex * MATCH_INTERVAL_MS;
    const playerIds = players.map(({ id }) => id);
    const starterIds = [
      ...new Set([playerIds[0]!, ...playerIds.map(() => pickItem(playerIds)), ...playerIds]),
    ];
    const setup = {
      opponent: OPPONENTS[matchIndex % OPPONENTS.length]!,
      date: formatLocalDate(startMs),
      startTime: null,
      suspensionSec: 120 as const,
      isScoreKept: true,
      halves: 2,
      halfLengthSec: HALF_LENGTH_SEC,
      formation: getFormations(6)[1]!,
      players: players.map(toMatchPlayer),
      startingLineup: fillLineup({}, getSlotIds(6), starterIds),
    };
    return playMatch(
      createMatch(createId(startMs), TEAM.id, setup, startMs),
      startMs,
      eventsPerMatch,
      matchIndex === 0,
      pickItem,
    );
  });
  const settings = DEFAULT_SETTINGS;
  return {
    kind: 'backup',
    createdAt,
    teams: [TEAM],
    players,
    formations: [],
    settings,
    matches,
    unreadableRecords: [],
  };
}
