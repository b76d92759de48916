import * as fc from 'fast-check';

import { getPropertyParameters } from '@test/matchArbitraries';
import {
  createArrivalCommand,
  createLogCommand,
  createMatchFixture,
  createMoveCommand,
  OPP_GOAL_COMMAND,
} from '@test/matchFixtures';
import { getSpreadSec, RotationSimulation, SQUAD_CASES } from '@test/rotationSimulation';

import { getSlotIds } from '../formations/formation';
import { getElapsedSec } from '../match/clock';
import { applyCommand, type Command } from '../match/commands';
import { matchSchema } from '../match/match';
import { findPlayerState } from '../match/replay';
import { sumValues } from '../math';
import { createGoalkeeperCommand } from './goalkeepers';
import { replaceInPairs, resolvePairs } from './pairs';
import { createChangeCommand, createEditCommand, proposeRotation } from './proposal';
import { ROTATION_INTERVALS } from './rotationSettings';
import { getSwapBackPairs } from './swapBack';
import { getTurns } from './turns';

/** 13 players: p8 to p13 come on for p2 to p7 at 5:00. */
function startSimulation(playerCount = 13): RotationSimulation {
  return new RotationSimulation(createMatchFixture({ playerCount })).runCommand({ type: 'start' });
}

describe('the next change', () => {
  it('is one group at one time, in which each player takes the slot of the one they replace', () => {
    const { match, replay } = startSimulation().advanceClockTo(250).applyChange();
    expect(match.events).toHaveLength(6);
    expect(new Set(match.events.map(({ groupId, clockSec }) => `${groupId} ${clockSec}`))).toEqual(
      new Set(['e1 250']),
    );
    expect(replay.lineup).toMatchObject({ goalkeeper: 'p1', field1: 'p8', field6: 'p13' });
  });

  it('is the same after a goal and after a restart', () => {
    const simulation = startSimulation(12).advanceClockTo(230).applyChange();
    const { changes } = simulation.proposal;
    const { match, context, nowMs, proposal } = simulation
      .advanceClockTo(300)
      .runCommand(OPP_GOAL_COMMAND);
    expect(proposal.changes).toBe(changes);
    expect(proposeRotation(match, context, nowMs).changes).toEqual(changes);
  });

  it.each([270, 360])(
    'keeps its names at %i s, less the pairs made by hand or impossible',
    (clockSec) => {
      const simulation = startSimulation().advanceClockTo(clockSec);
      const expectedPairs = simulation.pairs.slice(2);
      simulation
        .runCommand(createArrivalCommand(14))
        .runCommand(createMoveCommand('p8', 'field1'))
        .runCommand(createLogCommand('twoMin', 'p3'));
      expect(simulation.nextChange).toEqual({ half: 1, clockSec: 300, pairs: expectedPairs });
    },
  );

  it.each([255, 370])('is not postponed for long by one substitution at %i s', (clockSec) => {
    const simulation = startSimulation()
      .advanceClockTo(clockSec)
      .runCommand(createMoveCommand('p8', 'field1'));
    expect(simulation.nextChange.clockSec).toBeLessThanOrEqual(clockSec + 105);
    expect(getSpreadSec(simulation.playMatch().replay.players)).toBeLessThanOrEqual(60);
  });

  it('stays overdue after a restart', () => {
    const { match, context, nowMs } = startSimulation().advanceClockTo(800);
    expect(proposeRotation(match, context, nowMs).changes[0]!.clockSec).toBe(300);
  });

  it('fills the slot of a player who is injured just before it', () => {
    const { replay } = startSimulation(9)
      .advanceClockTo(290)
      .runCommand({ type: 'logDeparture', playerId: 'p2' })
      .applyChange();
    expect(Object.values(replay.lineup)).toHaveLength(7);
  });

  it('covers the goal while the keeper is suspended, and then gives it back', () => {
    const simulation = startSimulation()
      .advanceClockTo(60)
      .runCommand(createLogCommand('twoMin', 'p1'))
      .runCommand(createMoveCommand('p1', null))
      .applyChange();
    expect([simulation.replay.lineup.goalkeeper, simulation.pairs]).toEqual(['p2', []]);
    expect(simulation.advanceClockTo(180).applyChange().replay.lineup).toEqual(
      simulation.match.startingLineup,
    );
  });

  it("fills a red card's slot only when the team's two minutes end", () => {
    const simulation = startSimulation()
      .advanceClockTo(60)
      .runCommand(createLogCommand('red', 'p2'));
    expect(simulation.advanceClockTo(179).pairs).toEqual([]);
    expect(simulation.advanceClockTo(180).pairs).toEqual([
      { inId: 'p8', outId: null, slotId: 'field1' },
    ]);
  });

  it("fills an injured player's slot at once", () => {
    const { nextChange } = startSimulation()
      .advanceClockTo(60)
      .runCommand({ type: 'logDeparture', playerId: 'p2' });
    expect(nextChange).toEqual({
      half: 1,
      clockSec: 60,
      pairs: [{ inId: 'p8', outId: null, slotId: 'field1' }],
    });
  });

  it("keeps the coach's edit over a restart, and evens it out later", () => {
    const simulation = startSimulation();
    const pairs = replaceInPairs(simulation.pairs.slice(0, 2), 'p8', 'p13');
    const { match, context, nowMs } = simulation.runCommand(
      createEditCommand(simulation.match, simulation.nextChange, pairs, simulation.nowMs),
    );
    expect(
      proposeRotation(match, context, nowMs).changes[0]!.pairs.map((pair) => pair.inId),
    ).toEqual(['p13', 'p9']);
    expect(getSpreadSec(simulation.playMatch().replay.players)).toBeLessThanOrEqual(60);
  });

  it("plans the break's change around a keeper who is named during it", () => {
    const simulation = startSimulation().playHalf();
    simulation.runCommand(createGoalkeeperCommand(simulation.match, simulation.replay, 2, 'p8'));
    expect(simulation.nextChange).toMatchObject({ half: 2, clockSec: 0 });
    expect(simulation.applyChange().replay.lineup.goalkeeper).toBe('p8');
  });

  it('still proposes the named keeper after the half has started without them', () => {
    const simulation = startSimulation()
      .runCommand({ type: 'setRotation', changes: { goalkeeperIds: [null, 'p8'] } })
      .playHalf()
      .runCommand({ type: 'start' });
    simulation.advanceClockTo(90).runCommand(createArrivalCommand(14));
    expect(simulation.pairs).toEqual([{ inId: 'p8', outId: 'p1', slotId: 'goalkeeper' }]);
  });

  it('can be skipped', () => {
    const simulation = startSimulation();
    simulation.runCommand(
      createEditCommand(simulation.match, simulation.nextChange, [], simulation.nowMs),
    );
    expect(simulation.nextChange.clockSec).toBeGreaterThanOrEqual(420);
    expect(getSpreadSec(simulation.playMatch().replay.players)).toBeLessThanOrEqual(60);
  });

  it('never moves a player who is left out', () => {
    const { players } = startSimulation()
      .runCommand({ type: 'setRotation', changes: { excludedIds: ['p2', 'p13'] } })
      .playMatch().replay;
    expect([players[1]!.courtSec, players[12]!.courtSec]).toEqual([2400, 0]);
    expect(getSpreadSec(players.slice(2, 12))).toBeLessThanOrEqual(60);
  });

  it('gives a late arrival their share of the time they were there', () => {
    const { players } = startSimulation(12)
      .playHalf()
      .runCommand(createArrivalCommand(13))
      .playMatch().replay;
    for (const { courtSec, fairShareSec } of players)
      expect(Math.abs(courtSec - fairShareSec)).toBeLessThanOrEqual(60);
  });

  it('can be swapped back and forth', () => {
    const simulation = startSimulation()
      .advanceClockTo(30)
      .runCommand(createMoveCommand('p8', 'field1'))
      .advanceClockTo(35)
      .runCommand(createMoveCommand('p9', 'field2'));
    const swapBack = () =>
      simulation.runCommand(
        createChangeCommand(simulation.match, getSwapBackPairs(simulation.replay)),
      ).replay.lineup;
    expect(swapBack()).toMatchObject({ field1: 'p2', field2: 'p3' });
    expect(swapBack()).toMatchObject({ field1: 'p8', field2: 'p9' });
  });

  it('projects the played and the planned turns to full-time', () => {
    const { match, replay, proposal } = startSimulation()
      .advanceClockTo(300)
      .applyChange()
      .advanceClockTo(400);
    const turns = getTurns(match, replay, proposal.changes).turnsById.get('p8')!;
    expect(turns.slice(0, 2)).toMatchObject([
      { startSec: 300, endSec: 400, isPlanned: false },
      { startSec: 400, endSec: 600, isPlanned: true },
    ]);
    expect(sumValues(turns.map((turn) => turn.endSec - turn.startSec))).toBe(1200);
  });
});

function listCommands(
  { match, replay, pairs, nextChange, nowMs }: RotationSimulation,
  value: number,
): Command[] {
  const selectItem = <T>(items: readonly T[]) => items[value % items.length]!;
  const { playerId } = selectItem(match.roster);
  const change = createChangeCommand(match, pairs);
  const clockCommand: Command = { type: match.state === 'running' ? 'endHalf' : 'start' };
  return [
    change,
    change,
    change,
    { type: 'start' },
    clockCommand,
    nextChange?.half === match.currentHalf
      ? createEditCommand(match, nextChange, pairs.slice(0, value % 3), nowMs)
      : clockCommand,
    createMoveCommand(playerId, selectItem([...getSlotIds(match.format), null])),
    createArrivalCommand(5 + (value % 14)),
    { type: 'logDeparture', playerId },
    { type: 'markAbsent', playerId },
    createLogCommand('twoMin', playerId),
    createLogCommand(value % 2 ? 'red' : 'twoMin', playerId),
    { type: 'adjustClock', deltaSec: value % 2 ? 60 : -60 },
    {
      type: 'setRotation',
      changes:
        value % 2
          ? { excludedIds: [playerId], editedChange: null }
          : { interval: selectItem(ROTATION_INTERVALS) },
    },
    createGoalkeeperCommand(match, replay, match.halves, playerId),
  ];
}

function expectPossibleProposal({
  match,
  replay,
  pairs,
  proposal,
  nextChange,
  nowMs,
}: RotationSimulation) {
  for (const { inId, outId, slotId } of pairs) {
    expect(findPlayerState(replay, inId)).toMatchObject({
      isAvailable: true,
      isSentOff: false,
      suspensionRemainingSec: 0,
    });
    expect(
      outId
        ? findPlayerState(replay, outId)!.suspensionRemainingSec
        : ((findPlayerState(replay, inId)!.slotId ? 0 : replay.slotPenaltiesSec[slotId]) ?? 0),
    ).toBe(0);
  }
  if (pairs.length > 0)
    expect(applyCommand(match, createChangeCommand(match, pairs), nowMs).ok).toBe(true);
  if (nextChange?.half === match.currentHalf) {
    const delaySec = Math.max(0, nextChange.clockSec - getElapsedSec(match, nowMs));
    expect(resolvePairs(replay, nextChange.pairs, delaySec)).toEqual(nextChange.pairs);
  }
  expect(
    proposal.changes.every(({ clockSec }) => Number.isInteger(clockSec) && clockSec >= 0),
  ).toBe(true);
}

it('proposes nothing impossible after late and skipped changes, injuries, arrivals and cards', () => {
  const stepArbitrary = fc.tuple(fc.nat(200), fc.noBias(fc.nat(999)), fc.noBias(fc.nat(999)));
  const property = fc.property(
    fc.constantFrom(...SQUAD_CASES),
    fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }),
    (options, steps) => {
      const simulation = new RotationSimulation(
        createMatchFixture({ ...options, halves: 3, halfLengthSec: 900 }),
      );
      for (const [delaySec, commandIndex, value] of steps) {
        simulation.offsetSec += delaySec;
        expectPossibleProposal(simulation);
        const commands = listCommands(simulation, value);
        const command = commands[commandIndex % commands.length]!;
        if (applyCommand(simulation.match, command, simulation.nowMs).ok)
          simulation.runCommand(command);
        if (simulation.match.state === 'finished') break;
        expectPossibleProposal(simulation);
      }
      expect(matchSchema.safeParse(simulation.match).success).toBe(true);
    },
  );
  fc.assert(property, getPropertyParameters(50));
});
