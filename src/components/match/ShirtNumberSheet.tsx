import { useLocale } from '@/context/LocaleProvider';
import { createShirtNumberField } from '@/domain/forms/playerForm';
import type { MatchPlayer } from '@/domain/match/setup';
import { formatPlayer } from '@/domain/squad/player';
import { useDescribeError } from '@/hooks/useDescribeError';

import { SingleFieldSheet } from '../ui/SingleFieldSheet';

interface ShirtNumberSheetProps {
  player: MatchPlayer;
  /** The players of the match, whose numbers are taken. */
  players: readonly MatchPlayer[];
  onSave(shirtNumber: number): void;
}

export function ShirtNumberSheet({ player, players, onSave }: ShirtNumberSheetProps) {
  const { t } = useLocale();
  const otherPlayers = players.filter(({ playerId }) => playerId !== player.playerId);
  const schema = createShirtNumberField(otherPlayers, useDescribeError());
  const initialText = String(player.shirtNumber);
  return (
    <SingleFieldSheet
      title={t('match.changeNumber')}
      caption={schema.safeParse(initialText).error?.issues[0]?.message ?? formatPlayer(player)}
      label={t('squad.number')}
      inputMode="numeric"
      initialText={initialText}
      schema={schema}
      onSave={onSave}
    />
  );
}
