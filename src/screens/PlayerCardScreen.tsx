import { useEffect } from 'react';

import { HistoryStatus } from '@/components/app/HistoryStatus';
import { PlayerSheet } from '@/components/squad/PlayerSheet';
import { PlayerReport } from '@/components/stats/PlayerReport';
import { IconButton } from '@/components/ui/Button';
import { PencilIcon, ShareIcon } from '@/components/ui/icons';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { usePlayerStats } from '@/hooks/useSeasonStats';
import type { ScreenProps } from '@/context/routes';

export function PlayerCardScreen({ route, navigation }: ScreenProps<'PlayerCard'>) {
  const { playerId } = route.params;
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const isHistoryLoaded = useData((state) => state.isHistoryLoaded);
  const activePlayer = useData((state) =>
    state.players.find(({ id, deleted }) => id === playerId && !deleted),
  );
  const cardData = usePlayerStats(playerId);

  // A deleted player who played no match has no card.
  const isRemoved = isHistoryLoaded && !cardData;
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  return (
    <Screen
      title={t('playerCard.title')}
      actions={
        <>
          {!!cardData?.stats.appearances.length && (
            <IconButton
              testID="share-player"
              icon={ShareIcon}
              label={t('playerCard.share')}
              onPress={() => navigation.navigate('Share', { playerId })}
            />
          )}
          {activePlayer && (
            <IconButton
              testID="edit-player"
              icon={PencilIcon}
              label={t('squad.editPlayer')}
              onPress={() => openOverlay(<PlayerSheet player={activePlayer} />)}
            />
          )}
        </>
      }
    >
      {isHistoryLoaded && cardData ? (
        <ScrollContent>
          <PlayerReport {...cardData} />
        </ScrollContent>
      ) : (
        <HistoryStatus />
      )}
    </Screen>
  );
}
