import type { TFunction } from 'i18next';

import type { MatchAlert } from '@/domain/match/alerts';
import { getElapsedSec } from '@/domain/match/clock';
import { getEndedSuspensions, getEventShiftsSec } from '@/domain/match/correctionEffects';
import type { MatchEvent } from '@/domain/match/events';
import { findRosterEntry, type Match } from '@/domain/match/match';
import { getCachedReplay } from '@/domain/match/replayCache';
import { findPlayerEvents } from '@/domain/match/sanctions';
import type { Transaction } from '@/domain/match/undo';
import { formatPlayer } from '@/domain/squad/player';
import { getRosterNames } from '@/domain/match/rosterNames';
import { formatClock } from '@/domain/time';

import { joinParts } from './formatters';
import { describeEntry, getEndLabel, getHalfLabel, getPlayerLabel } from './matchLabels';

/** Returns one description per event. match holds events. */
export function describeEvents(
  t: TFunction,
  match: Match,
  events: readonly MatchEvent[],
  nowMs: number,
): string[] {
  return getCachedReplay(match, nowMs)
    .entries.filter(({ event }) => events.some(({ id }) => id === event.id))
    .map((entry) => describeEntry(t, match, entry));
}

function describeLastThrow(t: TFunction, match: Match): string {
  const attempt = match.shootout?.throws.at(-1);
  if (!attempt) return t('live.shootout');
  return joinParts(
    t(attempt.isGoal ? 'events.goal' : 'events.miss'),
    getPlayerLabel(match, attempt.playerId) || t(attempt.side === 'own' ? 'live.us' : 'live.them'),
  );
}

/** Names one step of the undo log. */
export function describeTransaction(t: TFunction, transaction: Transaction): string {
  const { command, before, after, events, appliedAtMs } = transaction;

  function describeGroup(match: Match): string {
    const count = events.filter((event) => event.type === 'sub').length;
    return count > 1
      ? t('timeline.substitutionCount', { count })
      : joinParts(...describeEvents(t, match, events, appliedAtMs));
  }

  switch (command?.type) {
    case 'start':
    case 'stop':
    case 'resume':
    case 'endMatch':
      return t(`live.${command.type}`);
    case 'endHalf':
      return getEndLabel(t, before);
    case 'returnToPreviousHalf':
      return t('live.backTo', { half: getHalfLabel(t, after, after.currentHalf) });
    case 'reopen':
      return t('match.reopen');
    case 'adjustClock':
      return Math.abs(command.deltaSec) === 60
        ? t(command.deltaSec > 0 ? 'live.minuteAdded' : 'live.minuteSubtracted')
        : t('live.clockSet', { time: formatClock(getElapsedSec(after, appliedAtMs)) });
    case 'setHalfDuration':
      return t('live.durationSet', {
        half: getHalfLabel(t, after, command.half),
        time: formatClock(command.durationSec),
      });
    case 'confirmOvertime':
      return t('live.keepTime', { time: formatClock(after.confirmedClockSec) });
    case 'addExtraTime':
      return t('live.extraTime');
    case 'logThrow':
    case 'startShootout':
      return describeLastThrow(t, after);
    case 'editThrow':
    case 'deleteThrow':
    case 'setFirstSide':
      return t('live.edited', { event: t('live.shootout') });
    case 'removeShootout':
      return t('timeline.deleted', { event: t('live.shootout') });
    case 'moveSlot':
      return t('live.slotMoved');
    case 'setFormation':
      return joinParts(t('setup.formation'), after.formationName);
    case 'setRotation':
      return t('rotation.title');
    case 'updateSetup':
      return t('match.edit');
    case 'markAbsent':
      return joinParts(t('match.markAbsent'), getPlayerLabel(after, command.playerId));
    case 'setShirtNumber':
      return t('live.numberChanged', { player: getPlayerLabel(after, command.playerId) });
    case 'logArrival':
      return joinParts(t('events.playerArrival'), formatPlayer(command.player));
    case 'editEvent':
    case 'retimeEvents':
      return t('live.edited', { event: describeGroup(after) });
    case 'deleteEvent':
    case 'deleteEvents':
      return t('timeline.deleted', { event: describeGroup(before) });
    case 'batch': {
      // In a batch, adjustClock only removes the seconds for which a question was open.
      const labels = command.commands
        .filter((part) => part.type !== 'adjustClock')
        .map((part) => describeTransaction(t, { ...transaction, command: part }));
      return joinParts(...new Set(labels));
    }
    default:
      if (after.shootout !== before.shootout) return describeLastThrow(t, after);
      return describeGroup(after) || t('setup.startingLineup');
  }
}

/** Returns an empty string for an alert that the clock itself shows. */
export function describeAlert(t: TFunction, match: Match, alert: MatchAlert): string {
  if (alert.type === 'oppSuspensionEnded') return t('live.oppSuspensionEnded');
  if (alert.type !== 'suspensionEnded') return '';
  const player = formatPlayer({
    ...findRosterEntry(match, alert.playerId)!,
    name: getRosterNames(match).get(alert.playerId)!,
  });
  if (findPlayerEvents(match, 'red', alert.playerId).length > 0) {
    return t('live.teamMayRefill', { player });
  }
  return t(match.suspensionSec === 60 ? 'live.shortSuspensionEnded' : 'live.suspensionEnded', {
    player,
  });
}

/** Returns an empty string if the correction neither moved an event nor ended a suspension. */
export function describeCorrectionEffects(
  t: TFunction,
  { before, after, appliedAtMs }: Transaction,
): string {
  const count = getEventShiftsSec(before, after).length;
  return joinParts(
    count > 0 && t('live.eventsMoved', { count }),
    ...getEndedSuspensions(before, after, appliedAtMs).map((alert) =>
      describeAlert(t, after, alert),
    ),
  );
}

/** Says what the clock will show at nowMs once match has become the current record. */
export function describeClockResult(t: TFunction, match: Match, nowMs: number): string {
  if (match.state === 'finished') return t('live.willBeFinished');
  return t(match.state === 'running' ? 'live.willRun' : 'live.willBeStopped', {
    time: formatClock(getElapsedSec(match, nowMs)),
    half: getHalfLabel(t, match, match.currentHalf),
  });
}
