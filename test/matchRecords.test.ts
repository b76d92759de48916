import Papa from 'papaparse';

import type { Command } from '@/domain/match/commands';
import { replayMatch } from '@/domain/match/replay';
import { proposeRedCard } from '@/domain/match/sanctions';
import { createRange } from '@/domain/math';
import { serializeMatchCsv } from '@/domain/reports/matchCsv';

import {
  applyAcceptedCommand,
  BASE_MS,
  createLogCommand,
  createMatchFixture,
  createMoveCommand,
  getPlayerState,
  OPP_GOAL_COMMAND,
  TEAM_ID,
} from './matchFixtures';
import {
  getPublishedCounts,
  loadMatchRecords,
  type MatchRecord,
  type RecordEvent,
  shouldAcceptRedCard,
} from './matchRecords';

/** Enters record as a coach would, and returns the shirt numbers that prompted for a red card. */
function enterRecord(record: MatchRecord) {
  const { halves, halfLengthSec } = record;
  const createdAt = new Date(BASE_MS).toISOString();
  const players = record.players.map((player) => ({
    ...player,
    id: `p${player.shirtNumber}`,
    teamId: TEAM_ID,
    deleted: false,
    createdAt,
  }));
  const promptedNumbers: number[] = [];
  let match = createMatchFixture({ halves, halfLengthSec, players });
  // The offsetSec at which the clock would have read 0:00 had it never stopped.
  let clockOriginSec = 0;

  function runCommand(clockSec: number, command: Command) {
    const result = applyAcceptedCommand(match, [clockOriginSec + clockSec, command]);
    match = result.match;
    return result;
  }

  function enterEvent({ type, shirtNumber, clockSec }: RecordEvent): void {
    if (type === 'timeout') {
      runCommand(clockSec, { type: 'callTimeout' });
      clockOriginSec += 60;
      runCommand(clockSec, { type: 'resume' });
    }
    if (type === 'oppGoal') runCommand(clockSec, OPP_GOAL_COMMAND);
    if (shirtNumber === null) return;
    const playerId = `p${shirtNumber}`;
    const player = getPlayerState(match, playerId, clockOriginSec + clockSec);
    if (type === 'red' && player.isSentOff) return;
    if (type === 'save' && player.slotId !== 'goalkeeper') {
      runCommand(clockSec, createMoveCommand(playerId, 'goalkeeper'));
    }
    const previousMatch = match;
    const result = runCommand(clockSec, createLogCommand(type, playerId));
    const draft = proposeRedCard(previousMatch, result);
    if (!draft) return;
    promptedNumbers.push(shirtNumber);
    if (shouldAcceptRedCard(record, shirtNumber)) {
      runCommand(clockSec, { type: 'addEvent', draft });
    }
  }

  for (const half of createRange(halves)) {
    runCommand(0, { type: 'start' });
    record.events.filter((event) => event.half === half).forEach(enterEvent);
    runCommand(halfLengthSec, { type: 'endHalf' });
    clockOriginSec += halfLengthSec + 600;
  }
  return { match, promptedNumbers };
}

describe.each(loadMatchRecords())('$id', (record) => {
  const { ownScore, oppScore, halfTimeOwnScore, halfTimeOppScore, players } = record.expected;
  const expectedScores = [
    { ownScore: halfTimeOwnScore, oppScore: halfTimeOppScore },
    { ownScore, oppScore },
  ];
  const expectedRows = players
    .map((row) => ({ number: row.shirtNumber, ...getPublishedCounts(row) }))
    .sort((left, right) => left.number - right.number);
  let entry: ReturnType<typeof enterRecord>;

  beforeAll(() => {
    entry = enterRecord(record);
  });

  it('replays to the published score, half-time score and player counts', () => {
    const replay = replayMatch(entry.match, BASE_MS);
    const rows = replay.players.map(({ shirtNumber, counts }) => ({
      ...counts,
      number: shirtNumber,
      totalGoals: counts.goal + counts.sevenGoal,
      sevenGoals: counts.sevenGoal,
      sevenMisses: counts.sevenMiss,
      misses: counts.miss,
      saves: counts.save,
    }));
    expect(entry.match.state).toBe('finished');
    expect(replay).toMatchObject({ ownScore, oppScore, halfScores: expectedScores });
    expect(rows).toMatchObject(expectedRows);
  });

  it('prompts for a red card at each third suspension', () => {
    const expectedNumbers = players.filter((row) => row.twoMin === 3).map((row) => row.shirtNumber);
    expect(entry.promptedNumbers.sort()).toEqual(expectedNumbers.sort());
  });

  it.each([
    ['comma', ','],
    ['semicolon', ';'],
  ] as const)(
    'exports the published box score and play-by-play as %s CSV',
    (dialect, delimiter) => {
      const [playerBlock, timelineBlock] = serializeMatchCsv(entry.match, BASE_MS, dialect).split(
        '\r\n\r\n',
      );
      const config = { delimiter, header: true, dynamicTyping: true, skipEmptyLines: true };
      const playerRows = Papa.parse<{ goals: number; sevenGoals: number }>(
        playerBlock!,
        config,
      ).data;
      expect(
        playerRows.map((row) => ({ ...row, totalGoals: row.goals + row.sevenGoals })),
      ).toMatchObject(expectedRows);

      const timelineRows = Papa.parse<{ half: number; type: string }>(timelineBlock!, config).data;
      const lastRows = [1, 2].map((half) => timelineRows.filter((row) => row.half === half).at(-1));
      expect(lastRows).toMatchObject(expectedScores);

      // A record has no event for a goalkeeper change, nor always for a red card at the prompt.
      const isComparable = ({ type }: { type: string }) =>
        !['sub', 'slotSwap', 'red'].includes(type);
      expect(timelineRows.filter(isComparable)).toMatchObject(
        record.events.filter(isComparable).map(({ half, clockSec, type, shirtNumber }) => ({
          half,
          type,
          number: shirtNumber,
          time: new Date(clockSec * 1000).toISOString().slice(11, 19),
        })),
      );
    },
  );
});
