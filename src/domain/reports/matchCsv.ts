import Papa from 'papaparse';

import { getEventPlayerIds } from '../match/events';
import type { Match } from '../match/match';
import { findPlayerState, replayMatch } from '../match/replay';
import { formatTimestamp } from '../time';

/** "semicolon" also writes decimal commas, for spreadsheets in regions that use them. */
export type CsvDialect = 'comma' | 'semicolon';

const PLAYER_HEADER =
  'number,name,goals,sevenGoals,sevenMisses,misses,saves,twoMin,yellow,red,courtMin,benchMin';
const TIMELINE_HEADER = 'half,time,type,number,name,outNumber,outName,ownScore,oppScore';

export function serializeMatchCsv(match: Match, nowMs: number, dialect: CsvDialect): string {
  const replay = replayMatch(match, nowMs);
  const formatMinutes = (totalSec: number) =>
    (Math.round(totalSec / 6) / 10).toFixed(1).replace('.', dialect === 'comma' ? '.' : ',');
  const getPlayerCells = (playerId: string | null) => {
    const entry = findPlayerState(replay, playerId);
    return [entry?.shirtNumber, entry?.name];
  };
  const playerRows = replay.players.map(({ shirtNumber, name, counts, courtSec, benchSec }) => [
    shirtNumber,
    name,
    counts.goal,
    counts.sevenGoal,
    counts.sevenMiss,
    counts.miss,
    counts.save,
    counts.twoMin,
    counts.yellow,
    counts.red,
    formatMinutes(courtSec),
    formatMinutes(benchSec),
  ]);
  // An event that concerns only players who never came is left out with them.
  const entries = replay.entries.filter(
    ({ event, playerId, outId }) =>
      getEventPlayerIds(event).length === 0 ||
      [playerId, outId].some((id) => findPlayerState(replay, id)),
  );
  const timelineRows = entries.map(({ event, playerId, outId, ownScore, oppScore }) => [
    event.half,
    formatTimestamp(event.clockSec),
    event.type,
    ...getPlayerCells(playerId),
    ...getPlayerCells(outId),
    ownScore,
    oppScore,
  ]);
  // A throw takes no time and changes no score, so it has those of the end of play.
  for (const { side, isGoal, playerId } of match.shootout?.throws ?? []) {
    timelineRows.push([
      match.currentHalf,
      formatTimestamp(match.clockSec),
      `${side === 'own' ? 'shootout' : 'oppShootout'}${isGoal ? 'Goal' : 'Miss'}`,
      ...getPlayerCells(playerId),
      ...getPlayerCells(null),
      replay.ownScore,
      replay.oppScore,
    ]);
  }
  const csv = Papa.unparse(
    [PLAYER_HEADER.split(','), ...playerRows, [], TIMELINE_HEADER.split(','), ...timelineRows],
    { delimiter: dialect === 'comma' ? ',' : ';', newline: '\r\n', escapeFormulae: true },
  );
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Keeps the letters and digits of the opponent, in any script, and joins them with hyphens. */
export function getCsvFileName({ date, opponent }: Pick<Match, 'date' | 'opponent'>): string {
  const words = opponent.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[date, ...words].join('-')}.csv`;
}
