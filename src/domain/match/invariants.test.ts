import * as fc from 'fast-check';

import { getPropertyParameters, runScenario, scenarioArbitrary } from '@test/matchArbitraries';
import { dispatchCommand, dispatchUndo } from '@test/undoFixtures';

import { createRange } from '../math';
import { getElapsedSec } from './clock';
import { resyncClock } from './clockCommands';
import { COUNTED_EVENT_TYPES, EVENT_TYPES, type EventType, type MatchEvent } from './events';
import { type Match, MATCH_STATES, matchSchema } from './match';
import { replayMatch } from './replay';

function assertScenarios(runCount: number, check: (run: ReturnType<typeof runScenario>) => void) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => check(runScenario(scenario))),
    getPropertyParameters(runCount),
  );
}

/** A reference model that shares no code with replayMatch and counts one second at a time. */
function countSeconds(match: Match, nowMs: number) {
  const players = match.roster.map(({ playerId, isLateArrival }) => ({
    playerId,
    slotId: Object.entries(match.startingLineup).find(([, id]) => id === playerId)?.[0] ?? null,
    isAvailable:
      !isLateArrival &&
      (Object.values(match.startingLineup).includes(playerId) ||
        match.events.find(
          (event) =>
            ('inId' in event ? event.inId : 'playerId' in event && event.playerId) === playerId,
        )?.type !== 'playerArrival'),
    isSentOff: false,
    availableSec: 0,
    courtSec: 0,
    goalkeeperSec: 0,
    evenShareSec: 0,
    suspensionRemainingSec: 0,
  }));

  function updatePlayer(player: (typeof players)[number], event: MatchEvent) {
    if (event.type === 'sub') {
      const isEligible = player.isAvailable && !player.isSentOff;
      if (event.inId === player.playerId && isEligible) player.slotId = event.slotId;
      else if (player.slotId === event.slotId) player.slotId = null;
    } else if (event.type === 'slotSwap') {
      if (player.slotId === event.slotId) player.slotId = event.otherSlotId;
      else if (player.slotId === event.otherSlotId) player.slotId = event.slotId;
    } else if ('playerId' in event && event.playerId === player.playerId) {
      if (event.type === 'twoMin') player.suspensionRemainingSec = 120;
      if (event.type === 'red') player.isSentOff = true;
      if (event.type === 'playerArrival') player.isAvailable = true;
      if (event.type === 'playerDeparture') player.isAvailable = false;
      if (player.isSentOff || !player.isAvailable) player.slotId = null;
    }
  }

  function countSecond() {
    const rotation = players.filter(
      (player) => player.isAvailable && !player.isSentOff && player.slotId !== 'goalkeeper',
    );
    const shareSec = Math.min(1, match.format / rotation.length);
    for (const player of rotation) player.evenShareSec += shareSec;
    for (const player of players) {
      if (player.isAvailable) player.availableSec += 1;
      if (player.slotId) player.courtSec += 1;
      if (player.slotId === 'goalkeeper') player.goalkeeperSec += 1;
      if (player.suspensionRemainingSec > 0) player.suspensionRemainingSec -= 1;
    }
  }

  const events = [...match.events].sort((left, right) => left.sequence - right.sequence);
  for (const half of createRange(match.currentHalf)) {
    const durationSec = match.halfDurationsSec[half - 1] ?? getElapsedSec(match, nowMs);
    for (let clockSec = 0; clockSec <= durationSec; clockSec += 1) {
      for (const event of events) {
        if (event.half !== half || event.clockSec !== clockSec) continue;
        for (const player of players) updatePlayer(player, event);
      }
      if (clockSec < durationSec) countSecond();
    }
  }
  return players;
}

describe('under random commands, edits, undos and device times', () => {
  it('the scenarios reach every state, half, command type and event type', () => {
    const transitions = fc
      .sample(scenarioArbitrary, { seed: 7, numRuns: 100 })
      .flatMap((scenario) => runScenario(scenario).transitions);
    const matches = transitions.map(({ after }) => after.match);
    expect(new Set(matches.map((match) => match.state))).toEqual(new Set(MATCH_STATES));
    expect(new Set(matches.map((match) => match.currentHalf))).toEqual(new Set([1, 2, 3, 4]));
    expect(new Set(matches.flatMap((match) => match.events.map((event) => event.type)))).toEqual(
      new Set(EVENT_TYPES),
    );
    expect(new Set(transitions.flatMap(({ command }) => command?.type ?? [])).size).toBe(22);
  });

  it('matchSchema reads every record back unchanged from JSON', () => {
    assertScenarios(100, ({ transitions }) => {
      for (const match of new Set(transitions.map(({ after }) => after.match))) {
        expect(matchSchema.parse(JSON.parse(JSON.stringify(match)))).toEqual(match);
      }
    });
  });

  it('a saved and reloaded match replays the same', () => {
    assertScenarios(50, ({ match, nowMs }) => {
      const reloadedMatch = matchSchema.parse(JSON.parse(JSON.stringify(match)));
      expect(replayMatch(reloadedMatch, nowMs)).toEqual(replayMatch(match, nowMs));
    });
  });

  it("each player's times equal a second-by-second count, so none is negative", () => {
    assertScenarios(100, ({ match, nowMs }) => {
      const { players } = replayMatch(match, nowMs);
      for (const { availableSec, evenShareSec, ...expected } of countSeconds(match, nowMs)) {
        const player = players.find(({ playerId }) => playerId === expected.playerId);
        // The replay omits a late arrival whose arrival was undone or deleted.
        if (!player && availableSec === 0 && !expected.isAvailable) continue;
        expect(player).toMatchObject({ ...expected, benchSec: availableSec - expected.courtSec });
        expect(Math.abs(player!.evenShareSec - evenShareSec)).toBeLessThan(0.501);
      }
    });
  });

  it('no player is in two slots, and the lineup agrees with the players', () => {
    assertScenarios(100, ({ match, nowMs }) => {
      const { lineup, players } = replayMatch(match, nowMs);
      const assignments = players.flatMap(({ slotId, playerId }) =>
        slotId ? [[slotId, playerId]] : [],
      );
      expect(Object.entries(lineup).sort()).toEqual(assignments.sort());
    });
  });

  it('event ids and sequences are unique', () => {
    const findDuplicates = <T>(values: T[]) =>
      values.filter((value, index) => values.indexOf(value) !== index);
    assertScenarios(100, ({ match, nowMs }) => {
      expect(findDuplicates(match.events.map((event) => event.id))).toEqual([]);
      expect(findDuplicates(match.events.map((event) => event.sequence))).toEqual([]);
    });
  });

  it("the score and each player's counts equal the event counts", () => {
    assertScenarios(100, ({ match, nowMs }) => {
      const { ownScore, oppScore, players } = replayMatch(match, nowMs);
      const countEvents = (type: EventType) =>
        match.events.filter((event) => event.type === type).length;
      expect(ownScore).toBe(countEvents('goal') + countEvents('sevenGoal'));
      expect(oppScore).toBe(countEvents('oppGoal'));
      for (const { playerId, counts } of players) {
        const expectedCounts = COUNTED_EVENT_TYPES.map((type) => [
          type,
          match.events.filter((event) => event.type === type && event.playerId === playerId).length,
        ]);
        expect(counts).toEqual(Object.fromEntries(expectedCounts));
      }
    });
  });

  it('undoing a command restores the replay for the same nowMs', () => {
    const EDIT_TYPES = [
      'editEvent',
      'deleteEvent',
      'restoreEvent',
      'setShirtNumber',
      'updateSetup',
    ];
    assertScenarios(50, ({ transitions }) => {
      for (const { before, after, command, nowMs } of transitions) {
        if (!command || EDIT_TYPES.includes(command.type)) continue;
        const { match } = dispatchUndo(after, nowMs);
        expect(replayMatch(match, nowMs)).toEqual(replayMatch(before.match, nowMs));
        expect([match.state, match.slots]).toEqual([before.match.state, before.match.slots]);
      }
    });
  });

  it('restoreEvent reverses deleteEvent', () => {
    assertScenarios(50, ({ match, nowMs }) => {
      const state = { match: resyncClock(match, nowMs, nowMs), history: [] };
      for (const event of match.events) {
        const deletedState = dispatchCommand(
          state,
          { type: 'deleteEvent', eventId: event.id },
          nowMs,
        );
        const restoredState = dispatchCommand(deletedState, { type: 'restoreEvent', event }, nowMs);
        expect(deletedState.match.events).toHaveLength(match.events.length - 1);
        expect(restoredState.match.events).toEqual(match.events);
      }
    });
  });
});
