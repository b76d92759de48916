import { type Format, FORMATS } from '@/domain/formations/formation';
import { getElapsedSec } from '@/domain/match/clock';
import type { Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import { replayMatch } from '@/domain/match/replay';
import { createRange } from '@/domain/math';
import { sumTimes } from '@/domain/rotation/fairShare';
import {
  createChangeCommand,
  getProposedPairs,
  needsReplanning,
  type Proposal,
  proposeRotation,
} from '@/domain/rotation/proposal';
import { getRotationContext } from '@/domain/rotation/rotationContext';

import {
  applyAcceptedCommand,
  BASE_MS,
  createMatchFixture,
  type MatchFixtureOptions,
  toEpochMs,
} from './matchFixtures';

/** Every format with 1 to format + 1 substitutes, and up to 9 in 6+1. */
export const SQUAD_CASES: { format: Format; playerCount: number }[] = FORMATS.flatMap((format) =>
  createRange(format === 6 ? 9 : format + 1).map((count) => ({
    format,
    playerCount: format + 1 + count,
  })),
);

/** Plays a match as the app does, planning again after each command that calls for it. */
export class RotationSimulation {
  offsetSec = 0;
  proposal: Proposal;
  readonly context;

  constructor(
    public match: Match,
    earlierMatches: Match[] = [],
  ) {
    this.context = getRotationContext(match, earlierMatches, BASE_MS);
    this.proposal = proposeRotation(match, this.context, BASE_MS);
  }

  get nowMs() {
    return toEpochMs(this.offsetSec);
  }
  get replay() {
    return replayMatch(this.match, this.nowMs);
  }
  get pairs() {
    return getProposedPairs(this.proposal, this.match, this.replay);
  }
  get nextChange() {
    return this.proposal.changes[0]!;
  }

  runCommand(command: Command): this {
    this.match = applyAcceptedCommand(this.match, [this.offsetSec, command]).match;
    if (
      this.match.state !== 'finished' &&
      needsReplanning(this.proposal.match, this.match, this.nowMs)
    ) {
      this.proposal = proposeRotation(this.match, this.context, this.nowMs, this.proposal);
    }
    return this;
  }

  advanceClockTo(clockSec: number): this {
    this.offsetSec += Math.max(0, clockSec - getElapsedSec(this.match, this.nowMs));
    return this;
  }

  applyChange(): this {
    return this.runCommand(createChangeCommand(this.match, this.pairs));
  }

  /** Follows the plan to the end of the current half, making each change getDelaySec() late. */
  playHalf(getDelaySec = () => 0): this {
    const { currentHalf, halfLengthsSec, state } = this.match;
    if (state !== 'running' && this.pairs.length > 0) this.applyChange();
    if (state !== 'running') this.runCommand({ type: 'start' });
    while (this.nextChange?.half === currentHalf) {
      this.advanceClockTo(this.nextChange.clockSec + getDelaySec()).applyChange();
    }
    return this.advanceClockTo(halfLengthsSec[currentHalf - 1]!).runCommand({ type: 'endHalf' });
  }

  playMatch(getDelaySec?: () => number): this {
    while (this.match.state !== 'finished') this.playHalf(getDelaySec);
    return this;
  }
}

/** Returns the most minus the least court time of the players who were never in goal. */
export function getSpreadSec(times: Iterable<{ courtSec: number; goalkeeperSec: number }>): number {
  const courtTimesSec = [...times].flatMap((time) => (time.goalkeeperSec > 0 ? [] : time.courtSec));
  return Math.max(...courtTimesSec) - Math.min(...courtTimesSec);
}

/** Returns [half, clockSec] of each change during play. */
export function getChangeTimes({ events }: Match): [number, number][] {
  return events.flatMap(({ id, groupId, half, clockSec }): [number, number][] =>
    id === groupId && clockSec > 0 ? [[half, clockSec]] : [],
  );
}

/** Returns a seeded generator of whole seconds from 0 to maxSec. */
export function createDelayGenerator(maxSec: number, seed = 1): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) % (maxSec + 1);
}

/** Plays four prepared matches of 1 x 15 on one day, and returns each player's totals. */
export function playCupDay(options: MatchFixtureOptions) {
  const matches: Match[] = [];
  const times = createRange(4).flatMap((number) => {
    const match = createMatchFixture({
      ...options,
      id: `m${number}`,
      halves: 1,
      halfLengthSec: 900,
    });
    const simulation = new RotationSimulation(match, matches).playMatch();
    matches.push(simulation.match);
    return simulation.replay.players;
  });
  return sumTimes(times).values();
}
