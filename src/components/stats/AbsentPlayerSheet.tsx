import { useLocale } from '@/context/LocaleProvider';
import type { RosterEntry } from '@/domain/match/match';
import type { MatchProps } from '@/hooks/useMatch';

import { useMarkAbsent } from '../match/MarkAbsentSheet';
import { PlayerPicker } from '../match/PlayerPicker';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';

/** Asks which of players never came to a finished match. */
export function AbsentPlayerSheet({ matchId, players }: MatchProps & { players: RosterEntry[] }) {
  const { t } = useLocale();
  const markAbsent = useMarkAbsent(matchId);
  return (
    <Sheet title={t('summary.absentTitle')}>
      <AppText color="textSecondary">{t('summary.absentMessage')}</AppText>
      <PlayerPicker
        options={players.map(({ playerId, shirtNumber, name }) => ({
          shirtNumber,
          name,
          onSelect: () => markAbsent(playerId),
        }))}
      />
    </Sheet>
  );
}
