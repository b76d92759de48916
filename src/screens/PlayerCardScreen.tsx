import { useEffect } from 'react';

import { PlayerSheet } from '@/components/squad/PlayerSheet';
import { PlayerReport } from '@/components/stats/PlayerReport';
import { IconButton } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { PencilIcon } from '@/components/ui/icons';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useSeasonStats } from '@/hooks/useSeasonStats';
import type { ScreenProps } from '@/context/routes';

export function PlayerCardScreen({ route, navigation }: ScreenProps<'PlayerCard'>) {
  const { playerId } = route.params;
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const isHistoryLoaded = useData((state) => state.isHistoryLoaded);
  const activePlayer = useData((state) =>
    state.players.find(({ id, deleted }) => id === playerId && !deleted),
  );
  const stats = useSeasonStats().rows.find((row) => row.playerId === playerId);

  // A deleted player who played no match has no card.
  const isRemoved = isHistoryLoaded && !stats;
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  return (
    <Screen
      title={t('playerCard.title')}
      actions={
        activePlayer && (
          <IconButton
            testID="edit-player"
            icon={PencilIcon}
            label={t('squad.editPlayer')}
            onPress={() => openOverlay(<PlayerSheet player={activePlayer} />)}
          />
        )
      }
    >
      {isHistoryLoaded && stats ? (
        <ScrollContent isReadOnly>
          <PlayerReport stats={stats} />
        </ScrollContent>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
