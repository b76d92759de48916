import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { CountedEventType } from '../src/domain/match/events';

export type RecordEvent = { half: number; clockSec: number } & (
  | { type: CountedEventType; shirtNumber: number }
  | { type: 'oppGoal' | 'timeout'; shirtNumber: null }
);

// prettier-ignore
const COUNT_KEYS = [
  'totalGoals', 'sevenGoals', 'sevenMisses', 'misses', 'saves', 'twoMin', 'yellow', 'red',
] as const;

/** totalGoals includes sevenGoals. */
export type BoxScoreCounts = Record<(typeof COUNT_KEYS)[number], number>;

/** A count that is null or missing was not published. */
export type BoxScoreRow = { shirtNumber: number } & {
  [Key in keyof BoxScoreCounts]?: number | null;
};

/** One team's play-by-play and published box score. A record has no substitutions. */
export interface MatchRecord {
  id: string;
  halves: number;
  halfLengthSec: number;
  players: { shirtNumber: number; name: string }[];
  events: RecordEvent[];
  expected: {
    ownScore: number;
    oppScore: number;
    halfTimeOwnScore: number;
    halfTimeOppScore: number;
    players: BoxScoreRow[];
  };
}

function readRecord(filePath: string): MatchRecord {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function loadSyntheticRecord(): MatchRecord {
  return readRecord(path.join(__dirname, 'fixtures', 'made-up-record.json'));
}

/** Returns the made-up record, followed by every *.json in MATCH_RECORDS_DIR if that is set. */
export function loadMatchRecords(): MatchRecord[] {
  const directory = process.env.MATCH_RECORDS_DIR;
  if (!directory) return [loadSyntheticRecord()];
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  if (fileNames.length === 0) throw new Error(`MATCH_RECORDS_DIR "${directory}" has no .json file`);
  return [
    loadSyntheticRecord(),
    ...fileNames.sort().map((fileName) => readRecord(path.join(directory, fileName))),
  ];
}

export function getPublishedCounts(row: BoxScoreRow): Partial<BoxScoreCounts> {
  return Object.fromEntries(
    COUNT_KEYS.flatMap((key) => (typeof row[key] === 'number' ? [[key, row[key]]] : [])),
  );
}

/**
 * Federations log a third suspension with or without a red event, so the box score decides. After
 * an accepted prompt, the caller must skip the player's red event if the record has one.
 */
export function shouldAcceptRedCard(record: MatchRecord, shirtNumber: number): boolean {
  return record.expected.players.some((row) => row.shirtNumber === shirtNumber && row.red === 1);
}
