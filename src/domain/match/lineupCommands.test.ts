import {
  applyCommands,
  createLogCommand,
  createMatchFixture,
  createMatchInState,
  createMoveCommand,
  createStartedMatch,
  getEventTimes,
  getPlayerState,
  getPlayerTimes,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import { getSlotIds, type SlotId } from '../formations/formation';
import { getDefaultFormation, getFormations } from '../formations/presets';
import { applyCommand } from './commands';
import type { EventDetails } from './events';
import type { Lineup } from './match';
import { replayMatch } from './replay';

describe('movePlayer', () => {
  type Move = [playerId: string, slotId: SlotId | null];

  /** Lists the occupants of a 3+1 lineup in slot order, with "-" for an empty slot. */
  const formatLineup = (lineup: Lineup) =>
    getSlotIds(3)
      .map((slotId) => lineup[slotId] ?? '-')
      .join(' ');

  // prettier-ignore
  const cases: [string, Move[], string, EventDetails][] = [
    ['bench to an occupied slot', [['p5', 'field1']], 'p1 p5 p3 p4',
      { type: 'sub', slotId: 'field1', inId: 'p5', outId: 'p2' }],
    ['bench to an empty slot', [['p2', null], ['p5', 'field1']], 'p1 p5 p3 p4',
      { type: 'sub', slotId: 'field1', inId: 'p5', outId: null }],
    ['court to the bench', [['p2', null]], 'p1 - p3 p4',
      { type: 'sub', slotId: 'field1', inId: null, outId: 'p2' }],
    ['court to an occupied slot', [['p2', 'goalkeeper']], 'p2 p1 p3 p4',
      { type: 'slotSwap', slotId: 'field1', otherSlotId: 'goalkeeper' }],
    ['court to an empty slot', [['p2', null], ['p4', 'field1']], 'p1 p4 p3 -',
      { type: 'slotSwap', slotId: 'field3', otherSlotId: 'field1' }],
  ];

  describe.each(cases)('%s', (_, moves, expectedLineup, expectedEvent) => {
    const commands = moves.map((move): TimedCommand => [90.9, createMoveCommand(...move)]);

    it('edits startingLineup and logs nothing before Start', () => {
      const match = applyCommands(createMatchFixture({ format: 3 }), commands);
      expect(formatLineup(match.startingLineup)).toBe(expectedLineup);
      expect(match.events).toEqual([]);
    });

    it(`logs a ${expectedEvent.type} after Start`, () => {
      const match = createStartedMatch(commands, { format: 3 });
      expect(formatLineup(replayMatch(match, toEpochMs(100)).lineup)).toBe(expectedLineup);
      expect(formatLineup(match.startingLineup)).toBe('p1 p2 p3 p4');
      expect(match.events.at(-1)).toMatchObject({ ...expectedEvent, half: 1, clockSec: 90 });
    });
  });

  it('is stamped 0:00 of the next half at half-time', () => {
    const match = applyCommands(createMatchInState('halftime'), [
      [400, createMoveCommand('p8', 'field1')],
      [600, { type: 'start' }],
    ]);
    expect(getEventTimes(match)).toEqual([['sub', 2, 0]]);
    expect(getPlayerTimes(match, ['p2', 'p8'], 650)).toEqual([
      [300, 50],
      [50, 300],
    ]);
  });

  it('credits goalkeeper time to whoever is in the goalkeeper slot', () => {
    const match = createStartedMatch([[100, createMoveCommand('p2', 'goalkeeper')]]);
    expect(getPlayerState(match, 'p1', 130)).toMatchObject({ courtSec: 130, goalkeeperSec: 100 });
    expect(getPlayerState(match, 'p2', 130)).toMatchObject({ courtSec: 130, goalkeeperSec: 30 });
  });

  it.each<[...Move, string]>([
    ['p2', 'field1', 'notApplicable'],
    ['p8', null, 'notApplicable'],
    ['p8', 'field1', 'playerSuspended'],
    ['p9', 'field1', 'playerSentOff'],
    ['p10', 'field1', 'playerAbsent'],
    ['p99', 'field1', 'playerAbsent'],
  ])('refuses %s to %s with %s', (playerId, slotId, reason) => {
    const match = createStartedMatch([
      [10, createLogCommand('twoMin', 'p8')],
      [10, createLogCommand('red', 'p9')],
      [10, { type: 'logDeparture', playerId: 'p10' }],
    ]);
    expect(applyCommand(match, createMoveCommand(playerId, slotId), toEpochMs(129))).toEqual({
      ok: false,
      reason,
      playerId: reason === 'notApplicable' ? null : playerId,
    });
  });
});

describe('moveSlot', () => {
  it.each([
    [
      { x: 0.3, y: 0.4 },
      { x: 0.3, y: 0.4 },
    ],
    [
      { x: -0.2, y: 1.5 },
      { x: 0, y: 1 },
    ],
  ])('moves a slot of this match only: %j gives %j', (position, expectedPosition) => {
    const formation = getDefaultFormation(6);
    const match = createStartedMatch([[10, { type: 'moveSlot', slotId: 'field1', ...position }]], {
      formation,
    });
    expect(match.slots[1]).toEqual({ slotId: 'field1', isGoalkeeper: false, ...expectedPosition });
    expect(match.slots.slice(2)).toEqual(formation.slots.slice(2));
    expect(formation).toEqual(getDefaultFormation(6));
  });
});

describe('setFormation', () => {
  const match = createStartedMatch([[60, createMoveCommand('p8', 'field1')]]);

  it('moves the slots and changes no time and no event', () => {
    const formation = getFormations(6)[3]!;
    expect(applyCommands(match, [[90, { type: 'setFormation', formation }]])).toEqual({
      ...match,
      formationId: 'preset-3-2-1',
      formationName: '3-2-1',
      slots: formation.slots,
    });
  });

  it('refuses a formation of another format', () => {
    const command = { type: 'setFormation', formation: getDefaultFormation(4) } as const;
    expect(applyCommand(match, command, toEpochMs(90))).toMatchObject({ reason: 'notApplicable' });
  });
});

describe('movePlayers', () => {
  const moves = [
    { playerId: 'p8', slotId: 'field1' },
    { playerId: 'p9', slotId: 'field2' },
  ] as const;
  const match = createStartedMatch([[300, { type: 'movePlayers', moves: [...moves] }]]);

  it('logs one group, which is retimed as a whole', () => {
    const time = { half: 1, clockSec: 240 };
    const editedMatch = applyCommands(match, [
      [400, { type: 'retimeEvents', eventIds: ['e1', 'e2'], time }],
    ]);
    expect(editedMatch.events).toMatchObject([{ groupId: 'e1' }, { groupId: 'e1' }]);
    expect(getPlayerTimes(editedMatch, ['p2', 'p9'], 400).flat()).toEqual([240, 160, 160, 240]);
  });

  it('is refused as a whole', () => {
    const suspendedMatch = createStartedMatch([[290, createLogCommand('twoMin', 'p9')]]);
    const result = applyCommand(
      suspendedMatch,
      { type: 'movePlayers', moves: [...moves] },
      toEpochMs(300),
    );
    expect(result).toEqual({ ok: false, reason: 'playerSuspended', playerId: 'p9' });
  });
});
