import { View } from 'react-native';

import { UnreadableNotice } from '@/components/settings/UnreadableNotice';
import { PlayerSheet } from '@/components/squad/PlayerSheet';
import { SeasonPanel } from '@/components/squad/SeasonPanel';
import { TeamPicker } from '@/components/teams/TeamPicker';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ClipboardPasteIcon, PencilIcon, PlusIcon, UsersIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { PanelHeader } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { formatPlayer, getActivePlayers, type Player } from '@/domain/squad/player';
import { getDuplicateShirtNumbers } from '@/domain/squad/shirtNumbers';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSquad, useTeam } from '@/hooks/useTeam';
import { joinParts } from '@/locales/formatters';
import { getRecordKind } from '@/services/storage/records';

export function SquadScreen() {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const teamId = useTeam().id;
  const squad = useSquad();
  const players = getActivePlayers(squad);
  const duplicateNumbers = getDuplicateShirtNumbers(players);
  const isDuplicate = (player: Player) => duplicateNumbers.includes(player.shirtNumber);
  const isUnreadable = useData((state) =>
    state.unreadableRecords.some(({ key }) => getRecordKind(key) === 'players'),
  );

  const renderRow = (player: Player) => (
    <ListRow
      key={player.id}
      testID={`player-row-${player.shirtNumber}`}
      title={player.name}
      caption={isDuplicate(player) ? t('squad.duplicateNumber') : undefined}
      label={joinParts(formatPlayer(player), isDuplicate(player) && t('squad.duplicateNumber'))}
      leading={
        <Badge value={player.shirtNumber} color={isDuplicate(player) ? 'warning' : 'accent'} />
      }
      onPress={() => navigation.navigate('PlayerCard', { playerId: player.id })}
      actions={
        <IconButton
          testID={`edit-player-${player.shirtNumber}`}
          icon={PencilIcon}
          color={isDuplicate(player) ? 'warning' : 'textSecondary'}
          label={`${t('squad.editPlayer')}: ${formatPlayer(player)}`}
          onPress={() => openOverlay(<PlayerSheet player={player} />)}
        />
      }
    />
  );

  return (
    <Screen
      isTab
      title={t('tabs.squad')}
      actions={<TeamPicker />}
      footer={
        <View style={layout.columns}>
          <Button
            testID="import-squad"
            icon={ClipboardPasteIcon}
            label={t('paste.title')}
            onPress={() => navigation.navigate('ImportSquad')}
            style={layout.fill}
          />
          <Button
            testID="add-player"
            variant="primary"
            icon={PlusIcon}
            label={t('squad.addPlayer')}
            onPress={() => openOverlay(<PlayerSheet />)}
            style={layout.fill}
          />
        </View>
      }
    >
      {squad.length === 0 && !isUnreadable ? (
        <EmptyState
          icon={UsersIcon}
          title={t('squad.emptyTitle')}
          message={t('squad.emptyMessage')}
        />
      ) : (
        <ScrollContent key={teamId}>
          {squad.length === 0 ? (
            <UnreadableNotice />
          ) : (
            <View>
              <PanelHeader title={t('common.playerCount', { count: players.length })} />
              {players.map(renderRow)}
            </View>
          )}
          {squad.length > 0 && <SeasonPanel />}
        </ScrollContent>
      )}
    </Screen>
  );
}
