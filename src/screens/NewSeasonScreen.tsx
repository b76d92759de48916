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
import { formatPlayer, getActivePlayers, type Player } from '@/domain/squad/player';
import { useFocusGuard } from '@/hooks/guards';
import { useMountedRows } from '@/hooks/useIncrementalCount';
import { useSquad } from '@/hooks/useTeam';
import { sizes } from '@/theme';

/** A lower bound for the height of everything but the rows. */
const SURROUNDING_HEIGHT = 200;

interface PlayerRowProps {
  player: Player;
  isChecked: boolean;
  onToggle(playerId: string): void;
}

function PlayerRow({ player, isChecked, onToggle }: PlayerRowProps) {
  return (
    <CheckboxRow
      testID={`continue-player-${player.shirtNumber}`}
      label={formatPlayer(player)}
      isChecked={isChecked}
      onPress={() => onToggle(player.id)}
      style={layout.attached}
    />
  );
}

export function NewSeasonScreen() {
  const { t } = useLocale();
  const { showToast, startNewSeason } = useActions();
  const players = getActivePlayers(useSquad());
  const mountedPlayers = useMountedRows(players, SURROUNDING_HEIGHT, sizes.touchTarget);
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
            {mountedPlayers.map((player) => (
              <PlayerRow
                key={player.id}
                player={player}
                isChecked={!leavingIds.includes(player.id)}
                onToggle={togglePlayer}
              />
            ))}
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}
