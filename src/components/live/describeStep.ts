import type { ParseKeys, TFunction } from 'i18next';

import type { MatchEvent } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';
import { getCachedReplay } from '@/domain/match/replayCache';
import type { UndoEntry, UndoStep } from '@/domain/match/undo';

import { describeEntry } from '../match/labels';

const COMMAND_LABEL_KEYS = {
  start: 'live.start',
  stop: 'live.stop',
  resume: 'live.resume',
  callTimeout: 'events.timeout',
  endHalf: 'live.halfTime',
  endMatch: 'live.endMatch',
  returnToPreviousHalf: 'live.previousHalf',
  reopen: 'match.reopen',
  adjustClock: 'live.clockChange',
  setHalfDuration: 'live.clockChange',
  movePlayer: 'setup.startingLineup',
  moveSlot: 'live.slotMoved',
  setFormation: 'setup.formation',
  editEvent: 'timeline.editEvent',
  deleteEvent: 'common.delete',
} as const satisfies Record<UndoEntry['command']['type'], ParseKeys>;

/** event must be in match. */
export function describeEvent(
  t: TFunction,
  match: Match,
  event: MatchEvent,
  nowMs: number,
): string {
  const { entries } = getCachedReplay(match, nowMs);
  return describeEntry(
    t,
    match,
    entries.find((entry) => entry.event.id === event.id)!,
  );
}

/** match is the record from before step was undone. */
export function describeStep(t: TFunction, match: Match, step: UndoStep, nowMs: number): string {
  if (step.kind === 'event') return describeEvent(t, match, step.event, nowMs);
  return t(COMMAND_LABEL_KEYS[step.entry.command.type]);
}
