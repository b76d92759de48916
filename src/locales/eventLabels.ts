import type { TFunction } from 'i18next';

import type { EventType, MatchEvent } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';

/** Names an event type. A suspension is named by its length in match. */
export function getEventLabel(
  t: TFunction,
  { suspensionSec }: Pick<Match, 'suspensionSec'>,
  type: EventType,
): string {
  return t(`events.${type === 'twoMin' && suspensionSec === 60 ? 'oneMin' : type}`);
}

/** Names a group by its substitutions, which a swap may accompany. */
export function getGroupLabel(t: TFunction, events: readonly MatchEvent[]): string {
  const count = events.filter(({ type }) => type === 'sub').length;
  return count > 0 ? t('timeline.substitutionCount', { count }) : t('events.slotSwap');
}
