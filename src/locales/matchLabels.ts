import type { ParseKeys, TFunction } from 'i18next';

import { getSlotIds, type SlotId } from '@/domain/formations/formation';
import type { Refusal } from '@/domain/match/commandResult';
import type { Command } from '@/domain/match/commands';
import { findRosterEntry, type Match } from '@/domain/match/match';
import { getPeriod } from '@/domain/match/periods';
import type { TimelineEntry } from '@/domain/match/replay';
import { getCachedReplay } from '@/domain/match/replayCache';
import type { Transaction } from '@/domain/match/undo';
import { formatPlayer } from '@/domain/squad/player';
import type { Team } from '@/domain/teams/team';
import { formatDuration } from '@/domain/time';

import { joinParts } from './formatters';

export function getOpponentLabel(t: TFunction, { opponent }: Match): string {
  return opponent || t('match.unnamed');
}

export function getMatchTitle(t: TFunction, { opponent }: Pick<Match, 'opponent'>): string {
  return opponent ? t('match.versus', { opponent }) : t('match.unnamed');
}

export function getTeamLabel(t: TFunction, { name }: Team): string {
  return name || t('match.unnamedTeam');
}

/** Gives "Half 1", "Period 3" or "Extra time 1". */
export function getHalfLabel(t: TFunction, match: Pick<Match, 'halves'>, half: number): string {
  const { kind, number } = getPeriod(match, half);
  return t(`match.${kind}`, { half: number });
}

export function getSlotLabel(t: TFunction, slotId: SlotId): string {
  if (slotId === 'goalkeeper') return t('match.goalkeeper');
  return t('match.position', { number: getSlotIds(6).indexOf(slotId) });
}

/** Returns an empty string for a null playerId. */
export function getPlayerLabel(match: Match, playerId: string | null): string {
  const entry = findRosterEntry(match, playerId);
  return entry ? formatPlayer(entry) : '';
}

export function describeRefusal(
  t: TFunction,
  match: Match,
  { reason, playerId }: Omit<Refusal, 'ok'>,
): string {
  if (reason === 'notApplicable') return '';
  return t(`refusals.${reason}`, { player: getPlayerLabel(match, playerId) });
}

/** Returns the players of entry, with their direction for a sub. */
export function describePlayers(
  t: TFunction,
  match: Match,
  { event, playerId, outId }: TimelineEntry,
): string {
  const player = getPlayerLabel(match, playerId);
  const otherPlayer = getPlayerLabel(match, outId);
  if (event.type !== 'sub') return joinParts(player, otherPlayer);
  return joinParts(
    player && t('match.playerOn', { player }),
    otherPlayer && t('match.playerOff', { player: otherPlayer }),
  );
}

export function describeEntry(t: TFunction, match: Match, entry: TimelineEntry): string {
  return joinParts(t(`events.${entry.event.type}`), describePlayers(t, match, entry));
}

export function describeTimeout(t: TFunction, remainingSec: number): string {
  return `${t('phases.timeout')} ${formatDuration(remainingSec)}`;
}

/** A null label names the command by its events. */
const COMMAND_LABEL_KEYS = {
  start: 'live.start',
  stop: 'live.stop',
  resume: 'live.resume',
  callTimeout: null,
  endHalf: 'live.halfTime',
  endMatch: 'live.endMatch',
  returnToPreviousHalf: 'live.previousHalf',
  reopen: 'match.reopen',
  adjustClock: 'live.clockChange',
  setHalfDuration: 'live.clockChange',
  confirmOvertime: 'live.clockChange',
  addExtraTime: 'live.extraTime',
  startShootout: 'live.shootout',
  logThrow: 'live.shootout',
  editThrow: 'live.shootout',
  deleteThrow: 'live.shootout',
  setFirstSide: 'live.shootout',
  removeShootout: 'live.shootout',
  movePlayer: null,
  movePlayers: null,
  moveSlot: 'live.slotMoved',
  setFormation: 'setup.formation',
  setRotation: 'rotation.title',
  logEvent: null,
  addEvent: null,
  logArrival: null,
  logDeparture: null,
  batch: null,
  editEvent: 'timeline.editEvent',
  retimeEvents: 'timeline.editEvent',
  deleteEvent: 'common.delete',
  deleteEvents: 'common.delete',
  markAbsent: 'match.markAbsent',
  setShirtNumber: 'match.changeNumber',
  updateSetup: 'match.edit',
} as const satisfies Record<Command['type'], ParseKeys | null>;

export function describeTransaction(
  t: TFunction,
  { command, after, events, appliedAtMs }: Transaction,
): string {
  const labelKey = command && COMMAND_LABEL_KEYS[command.type];
  if (labelKey) return t(labelKey);
  if (events.length > 1) return t('timeline.substitutionCount', { count: events.length });
  const entry = getCachedReplay(after, appliedAtMs).entries.find(
    ({ event }) => event.id === events[0]?.id,
  );
  return entry ? describeEntry(t, after, entry) : t('setup.startingLineup');
}
