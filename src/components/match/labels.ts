import type { TFunction } from 'i18next';

import { getSlotIds, type SlotId } from '@/domain/formations/formation';
import type { Refusal } from '@/domain/match/commandResult';
import { findRosterEntry, type Match } from '@/domain/match/match';
import type { TimelineEntry } from '@/domain/match/replay';
import { formatPlayer } from '@/domain/squad/player';
import { formatDuration } from '@/domain/time';
import { joinParts } from '@/locales/formatters';

export function getOpponentLabel(t: TFunction, { opponent }: Match): string {
  return opponent || t('match.unnamed');
}

export function getMatchTitle(t: TFunction, { opponent }: Pick<Match, 'opponent'>): string {
  return opponent ? t('match.versus', { opponent }) : t('match.unnamed');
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
