import { useState } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/squad/CheckboxRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { PanelHeader } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { formatPlayer, getActivePlayers } from '@/domain/squad/player';
import { useFocusGuard } from '@/hooks/guards';
import { useSquad } from '@/hooks/useTeam';

export function NewSeasonScreen() {
  const { t } = useLocale();
  const { showToast, startNewSeason } = useActions();
  const players = getActivePlayers(useSquad());
  const [leavingIds, setLeavingIds] = useState<string[]>([]);
  const leaveScreen = useDiscardPrompt(leavingIds.length > 0);
  const runIfFocused = useFocusGuard();
  const total = players.length;

  const togglePlayer = (playerId: string) =>
    setLeavingIds((ids) =>
      ids.includes(playerId) ? ids.filter((id) => id !== playerId) : [...ids, playerId],
    );

  function saveSeason(): void {
    const onUndo = startNewSeason(leavingIds);
    leaveScreen();
    showToast({ message: t('teams.seasonStarted'), onUndo });
  }

  return (
    <Screen
      title={t('teams.newSeason')}
      footer={
        <Button
          testID="start-season"
          variant="primary"
          label={t('teams.startSeason')}
          onPress={() => runIfFocused(saveSeason)}
        />
      }
    >
      <ScrollContent>
        <AppText color="textSecondary">{t('teams.newSeasonMessage')}</AppText>
        {total > 0 && (
          <View>
            <PanelHeader
              title={t('teams.whoContinues')}
              caption={t('teams.continuingCount', { selected: total - leavingIds.length, total })}
            />
            {players.map((player) => (
              <CheckboxRow
                key={player.id}
                testID={`continue-player-${player.shirtNumber}`}
                label={formatPlayer(player)}
                isChecked={!leavingIds.includes(player.id)}
                onPress={() => togglePlayer(player.id)}
                style={layout.attached}
              />
            ))}
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}
