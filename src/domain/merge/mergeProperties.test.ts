import { getPropertyParameters, runScenario, scenarioArbitrary } from '@test/matchArbitraries';
import { createMatchFixture, createPlayerFixtures, toEpochMs } from '@test/matchFixtures';
import { createBackupFixture } from '@test/memoryStorage';
import { createSentFile, mergeFile, roundTripBackup } from '@test/mergeFixtures';
import * as fc from 'fast-check';

import type { Match } from '../match/match';
import { replayMatch } from '../match/replay';
import { getActivePlayers } from '../squad/player';
import { getDuplicateShirtNumbers } from '../squad/shirtNumbers';
import { createTeam } from '../teams/team';
import { isStarted } from './matchCopies';
import { remapPlayerIds } from './remapPlayerIds';

const PLAYERS = createPlayerFixtures(14);
const NOW_MS = toEpochMs(86_400);
const TEAM_IDS = ['a', 'b', 'c'];

/** Each history holds the successive records of one random match. */
const HISTORIES = fc
  .sample(scenarioArbitrary, { seed: 7, numRuns: 25 })
  .map((scenario) => [
    createMatchFixture(scenario.options),
    ...runScenario(scenario).transitions.map(({ after }) => after.match),
  ]);

/** Devices draw ids, names and numbers from small ranges, so that all of them collide. */
const deviceArbitrary = fc
  .uniqueArray(
    fc.record({
      teamId: fc.constantFrom(...TEAM_IDS),
      teamName: fc.constantFrom('', 'Girls'),
      idOffset: fc.nat(1),
      nameCount: fc.constantFrom(5, 14),
      nameOffset: fc.constantFrom(0, 3, 20),
      numberOffset: fc.constantFrom(0, 5),
      formerIndex: fc.nat(20),
      isEmpty: fc.constantFrom(false, false, false, true),
      matches: fc.array(fc.tuple(fc.nat(4), fc.oneof(fc.constant(0), fc.nat(200))), {
        maxLength: 3,
      }),
    }),
    { minLength: 1, maxLength: 2, selector: ({ teamId }) => teamId },
  )
  .map((teams) => {
    const device = createBackupFixture({
      teams: [],
      players: [],
      createdAt: new Date(toEpochMs(3600)).toISOString(),
    });
    teams.forEach(({ teamId, ...team }, teamIndex) => {
      device.teams.push(createTeam(teamId, team.teamName));
      if (team.isEmpty) return;
      const squad = PLAYERS.map((player, index) => ({
        ...player,
        id: `${(teams[0]!.idOffset + teamIndex) % 3}${player.id}`,
        teamId,
        name: `Child ${(index % team.nameCount) + team.nameOffset}`,
        shirtNumber: player.shirtNumber + team.numberOffset,
        deleted: index === team.formerIndex,
      }));
      device.players.push(...squad);
      const playerIds = new Map(PLAYERS.map(({ id }, index) => [id, squad[index]!.id]));
      for (const [historyIndex, stepIndex] of team.matches) {
        const [id, history] = [`m${historyIndex}`, HISTORIES[historyIndex]!];
        if (device.matches.some((match) => match.id === id)) continue;
        const match = remapPlayerIds(history[stepIndex % history.length]!, playerIds);
        const roster = match.roster.map((entry) => {
          const { name, shirtNumber } = squad.find((player) => player.id === entry.playerId)!;
          return { ...entry, name, shirtNumber };
        });
        device.matches.push({ ...match, id, teamId, roster });
      }
    });
    return device;
  });

const mergeArbitrary = fc
  .record({
    device: deviceArbitrary,
    sender: deviceArbitrary,
    isSent: fc.boolean(),
    teamIds: fc.dictionary(fc.constantFrom(...TEAM_IDS), fc.constantFrom(...TEAM_IDS), {
      maxKeys: 1,
    }),
  })
  .map(({ device, sender, isSent, teamIds }) => ({
    device,
    file:
      isSent && sender.matches[0]
        ? createSentFile(sender, sender.matches[0], toEpochMs(3600))
        : sender,
    options: { nowMs: NOW_MS, teamIds },
  }));

/** Returns the recorded play of match, without ids. */
function getMatchStatistics(match: Match) {
  const { ownScore, oppScore, players } = replayMatch(match, NOW_MS);
  return [
    match.startedAt,
    match.halfDurationsSec,
    match.events.length,
    ownScore,
    oppScore,
    players.map(({ counts }) => counts),
  ];
}

it('remapPlayerIds replaces every occurrence of an id', () => {
  const playerIds = new Map(PLAYERS.map(({ id }) => [id, `new-${id}`]));
  const [pair, lineup] = [
    { inId: 'p8', outId: 'p2', slotId: 'field1' } as const,
    { goalkeeper: 'p3' },
  ];
  const prepared: Match = {
    ...createMatchFixture(),
    dayDepartures: { playerIds: ['p3'], lineup },
    breakEvents: [{ ...pair, id: 'e1', sequence: 1, half: 2, clockSec: 0, type: 'sub' }],
    shootout: { firstSide: 'own', throws: [{ side: 'own', isGoal: true, playerId: 'p4' }] },
    rotation: {
      interval: 300,
      excludedIds: ['p5'],
      goalkeeperIds: [null, 'p6'],
      editedChange: { half: 1, clockSec: 60, sequence: 1, pairs: [pair] },
    },
  };
  for (const match of [prepared, ...HISTORIES.map((history) => history.at(-1)!)]) {
    const expectedMatch = JSON.parse(JSON.stringify(match).replace(/"(p\d+)"/g, '"new-$1"'));
    expect(remapPlayerIds(match, playerIds)).toEqual(expectedMatch);
  }
});

it('a merge removes nothing and loses no played match', () => {
  fc.assert(
    fc.property(mergeArbitrary, ({ device, file, options }) => {
      const { data, conflicts } = mergeFile(device, file, options);
      expect(data.players.slice(0, device.players.length)).toEqual(device.players);
      expect(data.matches.slice(0, device.matches.length)).toMatchObject(
        device.matches.map(({ id, teamId }) => ({ id, teamId })),
      );
      for (const [source, { matches }] of Object.entries({ device, file })) {
        for (const match of matches.filter(isStarted)) {
          const merged = data.matches.find(({ id }) => id === match.id)!;
          const selectedSource =
            conflicts.find((conflict) => conflict.file.id === match.id)?.selectedSource ?? source;
          if (selectedSource === source)
            expect(getMatchStatistics(merged)).toEqual(getMatchStatistics(match));
          else if (source === 'device') {
            // The file's copy is preselected only if it has all of the device's events.
            const getEventIds = ({ events }: Match) => events.map(({ id }) => id);
            expect(getEventIds(merged)).toEqual(expect.arrayContaining(getEventIds(match)));
          }
        }
      }
    }),
    getPropertyParameters(150),
  );
});

it('merging twice equals merging once', () => {
  fc.assert(
    fc.property(mergeArbitrary, ({ device, file, options }) => {
      const { data } = mergeFile(device, file, options);
      const second = mergeFile(data, file, options);
      expect([second.data, second.hasChanges]).toEqual([data, false]);
    }),
    getPropertyParameters(150),
  );
});

it('merged data is a valid backup with unique numbers and rosters from the right team', () => {
  fc.assert(
    fc.property(mergeArbitrary, ({ device, file, options }) => {
      const { data } = mergeFile(device, file, options);
      // parseBackup adds a team for any unknown teamId.
      expect(roundTripBackup(data).teams).toEqual(data.teams);
      for (const { id } of data.teams) {
        const squad = data.players.filter(({ teamId }) => teamId === id);
        expect(getDuplicateShirtNumbers(getActivePlayers(squad))).toEqual([]);
        const entries = data.matches.flatMap(({ teamId, roster }) => (teamId === id ? roster : []));
        expect(
          entries.filter(({ playerId }) => !squad.some((player) => player.id === playerId)),
        ).toEqual([]);
      }
    }),
    getPropertyParameters(150),
  );
});
