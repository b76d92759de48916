// A model of the playing-time rules that shares no code with replayMatch and counts one second at
// a time. Jest and Playwright both compare the app with it.
import type { EventDraft } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';

export interface ModelInput extends Pick<Match, 'roster' | 'startingLineup' | 'suspensionSec'> {
  /** One per half, the current one included. */
  durationsSec: number[];
  /** In the order of play. */
  events: EventDraft[];
}

export function getModelInput(match: Match, nowMs: number): ModelInput {
  const runningMs = Math.max(0, nowMs - (match.clockStartedAt ?? nowMs));
  const currentSec = Math.max(
    match.clockSec + Math.floor((match.clockRemainderMs + runningMs) / 1000),
    ...match.events.map((event) => (event.half === match.currentHalf ? event.clockSec : 0)),
  );
  return {
    ...match,
    durationsSec: [...match.halfDurationsSec, currentSec].slice(0, match.currentHalf),
    events: [...match.events].sort(
      (left, right) =>
        left.half - right.half || left.clockSec - right.clockSec || left.sequence - right.sequence,
    ),
  };
}

/** Returns one result per roster entry. presentSec is 0 for a player who never came. */
export function countSeconds(input: ModelInput) {
  const players = input.roster.map(({ playerId, shirtNumber, isLateArrival }) => {
    const slotId = Object.entries(input.startingLineup).find(([, id]) => id === playerId)?.[0];
    const firstEvent = input.events.find(
      (event) =>
        ('inId' in event ? event.inId : 'playerId' in event && event.playerId) === playerId,
    );
    return {
      playerId,
      shirtNumber,
      slotId: slotId ?? null,
      isAvailable: !isLateArrival && (!!slotId || firstEvent?.type !== 'playerArrival'),
      isSentOff: false,
      presentSec: 0,
      eligibleSec: 0,
      courtSec: 0,
      benchSec: 0,
      goalkeeperSec: 0,
      waitSec: 0,
      turnSec: 0,
      suspensionRemainingSec: 0,
      concededCount: 0,
    };
  });
  type ModelPlayer = (typeof players)[number];
  const findPlayer = (id: string | null) => players.find(({ playerId }) => playerId === id);
  const findOccupant = (slotId: string) => players.find((player) => player.slotId === slotId);

  function applyEvent(event: EventDraft): void {
    if (event.type === 'sub') {
      const incoming = findPlayer(event.inId);
      const slotId = findPlayer(event.outId)?.slotId ?? (incoming && event.slotId);
      if (incoming?.slotId || !slotId) return;
      const occupant = findOccupant(slotId);
      if (occupant) occupant.slotId = null;
      if (incoming?.isAvailable && !incoming.isSentOff) incoming.slotId = slotId;
    } else if (event.type === 'slotSwap') {
      const [first, second] = [event.slotId, event.otherSlotId].map(findOccupant);
      if (first) first.slotId = event.otherSlotId;
      if (second) second.slotId = event.slotId;
    } else if (event.type === 'oppGoal') {
      const goalkeeper = findOccupant('goalkeeper');
      if (goalkeeper?.suspensionRemainingSec === 0) goalkeeper.concededCount += 1;
    } else if ('playerId' in event && event.playerId) {
      const player = findPlayer(event.playerId)!;
      if (event.type === 'twoMin') player.suspensionRemainingSec = input.suspensionSec;
      if (event.type === 'red') player.isSentOff = true;
      if (event.type === 'playerArrival') player.isAvailable = true;
      if (event.type === 'playerDeparture') player.isAvailable = false;
      if (player.isSentOff || !player.isAvailable) player.slotId = null;
    }
  }

  function countSecond(player: ModelPlayer): void {
    const isSuspended = player.suspensionRemainingSec > 0;
    if (isSuspended) player.suspensionRemainingSec -= 1;
    if (!player.isAvailable) return;
    player.presentSec += 1;
    if (!isSuspended && !player.isSentOff) player.eligibleSec += 1;
    const isPlaying = !!player.slotId && !isSuspended;
    player[isPlaying ? 'courtSec' : 'benchSec'] += 1;
    player[isPlaying ? 'turnSec' : 'waitSec'] += 1;
    player[isPlaying ? 'waitSec' : 'turnSec'] = 0;
    if (isPlaying && player.slotId === 'goalkeeper') player.goalkeeperSec += 1;
  }

  input.durationsSec.forEach((durationSec, halfIndex) => {
    const events = input.events.filter(({ half }) => half === halfIndex + 1);
    for (let clockSec = 0; clockSec <= durationSec; clockSec += 1) {
      for (const event of events) if (event.clockSec === clockSec) applyEvent(event);
      if (clockSec < durationSec) players.forEach(countSecond);
    }
  });
  return players;
}

/** Returns the fields in which players, from a replay of match at nowMs, differ from the model. */
export function findModelMismatches(
  match: Match,
  nowMs: number,
  players: readonly { playerId: string }[],
): string[] {
  return countSeconds(getModelInput(match, nowMs)).flatMap(({ presentSec, ...expected }) => {
    const player: Record<string, unknown> | undefined = players.find(
      ({ playerId }) => playerId === expected.playerId,
    );
    if (!player && presentSec === 0 && !expected.slotId) return [];
    return Object.entries(expected)
      .filter(([key, value]) => player?.[key] !== value)
      .map(([key, value]) => `${expected.playerId}.${key} is ${player?.[key]}, expected ${value}`);
  });
}
