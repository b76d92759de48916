import type { TFunction } from 'i18next';

import { getSlotIds, type SlotId } from '@/domain/formations/formation';
import type { ClockPhase } from '@/domain/match/clock';
import type { Refusal } from '@/domain/match/commandResult';
import { findRosterEntry, type Match } from '@/domain/match/match';
import { getPeriod, isLastHalf } from '@/domain/match/periods';
import type { TimelineEntry } from '@/domain/match/replay';
import { formatPlayer } from '@/domain/squad/player';
import type { Team } from '@/domain/teams/team';
import { formatDuration } from '@/domain/time';

import { getEventLabel } from './eventLabels';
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

/** Only the break between two halves is half-time. */
const isHalfTimeAfter = ({ halves }: Match, half: number) => halves === 2 && half === 1;

/** Names the end of the current half: "Half-time", "Break" or "Full-time". */
export function getEndLabel(t: TFunction, match: Match): string {
  if (isLastHalf(match)) return t('live.fullTime');
  return t(isHalfTimeAfter(match, match.currentHalf) ? 'live.halfTime' : 'phases.break');
}

export function getPhaseLabel(t: TFunction, match: Match, phase: ClockPhase = match.state): string {
  if (match.shootout && phase !== 'finished') return t('live.shootout');
  const isBreak = phase === 'halftime' && !isHalfTimeAfter(match, match.currentHalf - 1);
  return t(`phases.${isBreak ? 'break' : phase}`);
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
  return joinParts(getEventLabel(t, match, entry.event.type), describePlayers(t, match, entry));
}

export function describeTimeout(t: TFunction, remainingSec: number): string {
  return `${t('phases.timeout')} ${formatDuration(remainingSec)}`;
}
