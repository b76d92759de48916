import { View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { type MatchPlayer, toMatchPlayer } from '@/domain/match/setup';
import { formatPlayer, getActivePlayers, type Player } from '@/domain/squad/player';
import { getShortNames } from '@/domain/squad/shortNames';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSquad } from '@/hooks/useTeam';

import { PlayerPicker } from '../match/PlayerPicker';
import { ShirtNumberSheet } from '../match/ShirtNumberSheet';
import { PlayerSheet } from '../squad/PlayerSheet';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { Grid } from '../ui/Grid';
import {
  ArrowLeftRightIcon,
  ClipboardPasteIcon,
  ShirtIcon,
  UserPlusIcon,
  UsersIcon,
} from '../ui/icons';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { PlayerCheckbox } from './PlayerCheckbox';

/** The longest label that fits a third of a small phone's width. */
const MAX_NARROW_LABEL_LENGTH = 8;

interface SquadChecklistProps {
  teamId: string;
  slotCount: number;
  selectedPlayers: MatchPlayer[];
  onChange(players: MatchPlayer[]): void;
  /** Undefined when there is no earlier match. */
  onReuseLastSquad?(): void;
}

function useSquadPlayers(teamId: string) {
  const squad = useSquad(teamId);
  const squadPlayers = getActivePlayers(squad).map(toMatchPlayer);
  return { squadPlayers, shortNames: getShortNames(squadPlayers) };
}

export function SquadChecklist({
  teamId,
  slotCount,
  selectedPlayers,
  onChange,
  onReuseLastSquad,
}: SquadChecklistProps) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const { squadPlayers, shortNames } = useSquadPlayers(teamId);
  // A selected player's entry may carry a number for this match only.
  const players = squadPlayers.map(
    (player) => selectedPlayers.find(({ playerId }) => playerId === player.playerId) ?? player,
  );
  const formatShortPlayer = ({ playerId, shirtNumber }: MatchPlayer) =>
    formatPlayer({ shirtNumber, name: shortNames.get(playerId)! });
  const getOtherPlayers = (player: MatchPlayer) =>
    selectedPlayers.filter((other) => other.playerId !== player.playerId);
  const selectNewPlayer = useStableCallback((player: Player) =>
    onChange([...getOtherPlayers(toMatchPlayer(player)), toMatchPlayer(player)]),
  );
  const togglePlayer = useStableCallback((playerId: string) => {
    const player = players.find((candidate) => candidate.playerId === playerId)!;
    onChange(
      selectedPlayers.includes(player) ? getOtherPlayers(player) : [...selectedPlayers, player],
    );
  });
  const selectAllPlayers = useStableCallback(() => onChange(players));

  const openShirtNumberSheet = (player: MatchPlayer) =>
    openOverlay(
      <ShirtNumberSheet
        player={player}
        players={selectedPlayers}
        onSave={(shirtNumber) => onChange([...getOtherPlayers(player), { ...player, shirtNumber }])}
      />,
    );

  const openShirtNumberPicker = useStableCallback(() =>
    openOverlay(
      <Sheet title={t('match.changeNumber')}>
        <PlayerPicker
          options={players.map((player) => ({
            ...player,
            onSelect: () => openShirtNumberSheet(player),
          }))}
        />
      </Sheet>,
    ),
  );

  const unselectedPlayers = players.filter((player) => !selectedPlayers.includes(player));
  const isEmpty = players.length === 0;
  return (
    <Panel
      title={t('tabs.squad')}
      caption={
        isEmpty
          ? ''
          : t('setup.selectedCount', { selected: selectedPlayers.length, total: players.length })
      }
      action={
        <>
          {!isEmpty && (
            <IconButton
              testID="change-number"
              icon={ShirtIcon}
              color="accent"
              label={t('match.changeNumber')}
              onPress={openShirtNumberPicker}
            />
          )}
          <IconButton
            testID="add-match-player"
            icon={UserPlusIcon}
            color="accent"
            label={t('squad.addPlayer')}
            onPress={() => openOverlay(<PlayerSheet teamId={teamId} onAdded={selectNewPlayer} />)}
          />
        </>
      }
    >
      {isEmpty ? (
        <>
          <AppText color="textSecondary">{t('setup.emptySquad')}</AppText>
          <Button
            testID="go-to-squad"
            variant="primary"
            icon={UsersIcon}
            label={t('setup.goToSquad')}
            onPress={() => navigation.navigate('Home', { screen: 'Squad' }, { pop: true })}
          />
          <Button
            testID="paste-squad"
            icon={ClipboardPasteIcon}
            label={t('paste.title')}
            onPress={() => navigation.navigate('ImportSquad')}
          />
        </>
      ) : (
        <>
          <View style={layout.columns}>
            <Button
              testID="select-all-players"
              label={t('setup.selectAll')}
              isCompact
              onPress={selectAllPlayers}
              style={layout.fill}
            />
            <Button
              testID="reuse-last-squad"
              label={t('setup.reuseLastSquad')}
              isCompact
              disabled={!onReuseLastSquad}
              onPress={() => onReuseLastSquad?.()}
              style={layout.fill}
            />
          </View>
          <Grid
            columnCount={
              players.some((player) => formatShortPlayer(player).length > MAX_NARROW_LABEL_LENGTH)
                ? 2
                : 3
            }
          >
            {players.map((player) => (
              <PlayerCheckbox
                key={player.playerId}
                {...player}
                text={formatShortPlayer(player)}
                isChecked={selectedPlayers.includes(player)}
                onToggle={togglePlayer}
              />
            ))}
          </Grid>
          {selectedPlayers.length >= slotCount && unselectedPlayers.length >= slotCount && (
            <Button
              testID="select-other-players"
              icon={ArrowLeftRightIcon}
              label={t('setup.selectOthers')}
              isCompact
              onPress={() => onChange(unselectedPlayers)}
            />
          )}
        </>
      )}
    </Panel>
  );
}
