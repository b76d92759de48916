import type { TFunction } from 'i18next';

import type { EventType } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';

/** Names an event type. A suspension is named by its length in match. */
export function getEventLabel(
  t: TFunction,
  { suspensionSec }: Pick<Match, 'suspensionSec'>,
  type: EventType,
): string {
  return t(`events.${type === 'twoMin' && suspensionSec === 60 ? 'oneMin' : type}`);
}
