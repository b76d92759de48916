import { View } from 'react-native';

import { UnreadableNotice } from '@/components/settings/UnreadableNotice';
import { PlayerSheet } from '@/components/squad/PlayerSheet';
import { SeasonPanel } from '@/components/squad/SeasonPanel';
import { TeamPicker } from '@/components/teams/TeamPicker';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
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
import { useMountedRows } from '@/hooks/useIncrementalCount';
import { useSquad, useTeam } from '@/hooks/useTeam';
import { joinParts } from '@/locales/formatters';
import { getRecordKind } from '@/services/storage/records';
import { sizes } from '@/theme';

/** A lower bound for the height of everything but the rows. */
const SURROUNDING_HEIGHT = 245;

function PlayerRow({ player, isDuplicate }: { player: Player; isDuplicate: boolean }) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const warning = isDuplicate ? t('squad.duplicateNumber') : undefined;
  return (
    <ListRow
      testID={`player-row-${player.shirtNumber}`}
      title={player.name}
      caption={warning}
      label={joinParts(formatPlayer(player), warning)}
      leading={<Badge value={player.shirtNumber} color={isDuplicate ? 'warning' : 'accent'} />}
      onPress={() => navigation.navigate('PlayerCard', { playerId: player.id })}
      actions={
        <IconButton
          testID={`edit-player-${player.shirtNumber}`}
          icon={PencilIcon}
          color={isDuplicate ? 'warning' : 'textSecondary'}
          label={`${t('squad.editPlayer')}: ${formatPlayer(player)}`}
          onPress={() => openOverlay(<PlayerSheet player={player} />)}
        />
      }
    />
  );
}

export function SquadScreen() {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const teamId = useTeam().id;
  const squad = useSquad();
  const players = getActivePlayers(squad);
  const mountedPlayers = useMountedRows(players, SURROUNDING_HEIGHT, sizes.row + sizes.border);
  const duplicateNumbers = getDuplicateShirtNumbers(players);
  const isUnreadable = useData((state) =>
    state.unreadableRecords.some(({ key }) => getRecordKind(key) === 'players'),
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
              {mountedPlayers.map((player) => (
                <PlayerRow
                  key={player.id}
                  player={player}
                  isDuplicate={duplicateNumbers.includes(player.shirtNumber)}
                />
              ))}
            </View>
          )}
          <Deferred>{squad.length > 0 && <SeasonPanel />}</Deferred>
        </ScrollContent>
      )}
    </Screen>
  );
}
