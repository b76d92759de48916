import * as fc from 'fast-check';

import {
  COMMAND_TYPES,
  getPropertyParameters,
  runScenario,
  scenarioArbitrary,
  type Transition,
} from '@test/matchArbitraries';
import { findModelMismatches } from '@test/referenceModel';
import { dispatchAction } from '@test/undoFixtures';

import { isDeepEqual } from '../equality';
import { getElapsedSec, isHalfInProgress } from './clock';
import type { Command } from './commands';
import { COUNTED_EVENT_TYPES, EVENT_TYPES, type EventType } from './events';
import { type Match, MATCH_STATES, matchSchema } from './match';
import { findPlayerState, replayMatch } from './replay';
import { getCachedReplay } from './replayCache';
import { hasClockCommand } from './undo';

const RUN_COUNT = 30;

function assertScenarios(check: (run: ReturnType<typeof runScenario>) => void) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => check(runScenario(scenario))),
    getPropertyParameters(RUN_COUNT),
  );
}

function assertTransitions(check: (transition: Transition) => void) {
  assertScenarios(({ transitions }) => transitions.forEach(check));
}

/** toEqual, which is slow on whole replays, runs only to report a difference. */
function expectEqual(actual: unknown, expected: unknown) {
  if (!isDeepEqual(actual, expected)) expect(actual).toEqual(expected);
}

describe('after every random command, undo and redo, under any device time', () => {
  it('the scenarios reach every state, command type and event type', () => {
    const transitions = fc
      .sample(scenarioArbitrary, { seed: 7, numRuns: RUN_COUNT })
      .flatMap((scenario) => runScenario(scenario).transitions);
    const matches = transitions.map(({ after }) => after.match);
    expect(new Set(matches.map((match) => match.state))).toEqual(new Set(MATCH_STATES));
    expect(new Set(matches.flatMap((match) => match.events.map((event) => event.type)))).toEqual(
      new Set(EVENT_TYPES),
    );
    expect(
      new Set(transitions.map(({ action }) => (typeof action === 'string' ? action : action.type))),
    ).toEqual(new Set([...COMMAND_TYPES, 'undo', 'redo']));
    expect(transitions.some(({ after }) => after.log.undone.length > 2)).toBe(true);
    expect(matches.some((match) => match.clockCuts.length > 0)).toBe(true);
  });

  it('a saved and reloaded match passes matchSchema unchanged and replays the same', () => {
    assertTransitions(({ after: { match }, nowMs }) => {
      const reloadedMatch = matchSchema.parse(JSON.parse(JSON.stringify(match)));
      expectEqual(reloadedMatch, match);
      expectEqual(replayMatch(reloadedMatch, nowMs), replayMatch(match, nowMs));
    });
  });

  it('a replay resumed from a checkpoint equals a full one, and later replays leave it unchanged', () => {
    assertScenarios(({ transitions }) => {
      expectEqual(
        transitions.map(({ after, nowMs }) => getCachedReplay(after.match, nowMs)),
        transitions.map(({ after, nowMs }) => replayMatch(after.match, nowMs)),
      );
    });
  });

  it('court and bench time divide the time present as a second-by-second count does', () => {
    assertTransitions(({ after: { match }, nowMs }) => {
      expectEqual(findModelMismatches(match, nowMs, replayMatch(match, nowMs).players), []);
    });
  });

  it('no player is in two slots, and no sequence is used twice', () => {
    assertTransitions(({ after: { match }, nowMs }) => {
      const { lineup, players } = replayMatch(match, nowMs);
      const assignments = players.flatMap(({ slotId, playerId }) =>
        slotId ? [[slotId, playerId]] : [],
      );
      expectEqual(Object.entries(lineup).sort(), assignments.sort());
      expectEqual(new Set(match.events.map((event) => event.sequence)).size, match.events.length);
    });
  });

  it("the score and each player's counts equal the event counts", () => {
    assertTransitions(({ after: { match }, nowMs }) => {
      const replay = replayMatch(match, nowMs);
      const countEvents = (type: EventType, playerId?: string) =>
        match.events.filter(
          (event) =>
            event.type === type &&
            (!playerId || ('playerId' in event && event.playerId === playerId)),
        ).length;
      expectEqual(replay.ownScore, countEvents('goal') + countEvents('sevenGoal'));
      expectEqual(replay.oppScore, countEvents('oppGoal'));
      for (const { playerId } of match.roster) {
        expectEqual(
          COUNTED_EVENT_TYPES.map((type) => findPlayerState(replay, playerId)?.counts[type] ?? 0),
          COUNTED_EVENT_TYPES.map((type) => countEvents(type, playerId)),
        );
      }
    });
  });

  it('only a clock command advances the clock', () => {
    assertTransitions(({ before, after, action, nowMs }) => {
      if (typeof action === 'string' || hasClockCommand(action)) return;
      expect(getElapsedSec(after.match, nowMs)).toBeLessThanOrEqual(
        getElapsedSec(before.match, nowMs),
      );
    });
  });

  it('Undo gives the replay from before the action, and Redo the one after it', () => {
    assertTransitions(({ before, action, nowMs }) => {
      if (action === 'undo') return;
      // A copy made before the action also reveals a command that mutates its input.
      const originalMatch: Match = JSON.parse(JSON.stringify(before.match));
      const after = dispatchAction(before, action, nowMs);
      const undone = dispatchAction(after, 'undo', nowMs);
      const redone = dispatchAction(undone, 'redo', nowMs);
      expectEqual(undone.match, originalMatch);
      expectEqual(replayMatch(redone.match, nowMs), replayMatch(after.match, nowMs));
    });
  });

  it('the whole log can be undone and redone, one action a step', () => {
    assertScenarios(({ match, log, nowMs }) => {
      let state = { match, log };
      for (const transaction of [...log.applied].reverse()) {
        expect(state.match).toBe(transaction.after);
        state = dispatchAction(state, 'undo', nowMs);
      }
      for (const transaction of log.applied) {
        expect(state.match).toBe(transaction.before);
        state = dispatchAction(state, 'redo', nowMs);
      }
      expectEqual(state, { match, log });
    });
  });

  it('a correction followed by the opposite of its seconds gives the original replay', () => {
    // A correction may renumber sequences, which only order the events of one second.
    function replayWithoutSequences(match: Match, nowMs: number) {
      const replay = replayMatch(match, nowMs);
      const entries = replay.entries.map((entry) => ({
        ...entry,
        event: { ...entry.event, sequence: 0 },
      }));
      return { ...replay, entries };
    }

    assertTransitions(({ after, nowMs }) => {
      const expectedReplay = replayWithoutSequences(after.match, nowMs);
      function checkCorrection(command: Command, getOpposite: (corrected: Match) => Command) {
        const corrected = dispatchAction(after, command, nowMs);
        const { match } = dispatchAction(corrected, getOpposite(corrected.match), nowMs);
        expectEqual(replayWithoutSequences(match, nowMs), expectedReplay);
      }
      const deltaSec = (nowMs % 400) - 250;
      if (isHalfInProgress(after.match)) {
        checkCorrection({ type: 'adjustClock', deltaSec }, (corrected) => ({
          type: 'adjustClock',
          deltaSec: getElapsedSec(after.match, nowMs) - getElapsedSec(corrected, nowMs),
        }));
      }
      after.match.halfDurationsSec.forEach((durationSec, halfIndex) => {
        const command = { type: 'setHalfDuration', half: halfIndex + 1, durationSec } as const;
        checkCorrection(
          { ...command, durationSec: Math.max(0, durationSec + deltaSec) },
          () => command,
        );
      });
    });
  });
});
