import { View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { formatPlayer, getFormerPlayers, type Player } from '@/domain/squad/player';
import { findRestoredShirtNumber } from '@/domain/squad/shirtNumbers';
import { useSquad } from '@/hooks/useTeam';
import { colors, sizes } from '@/theme';

import { Badge } from '../ui/Badge';
import { UserPlusIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { useCloseAndRun } from '../ui/OverlayHost';
import { PanelHeader } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';

export function FormerPlayersSheet() {
  const { t } = useLocale();
  const { applySquadChanges, showToast } = useActions();
  const closeAndRun = useCloseAndRun();
  const squad = useSquad();

  function restorePlayer({ id, name }: Player, shirtNumber: number | undefined): void {
    if (!shirtNumber) return showToast({ message: t('squad.noFreeNumber'), isError: true });
    const { undo } = applySquadChanges({ updates: [{ id, shirtNumber, deleted: false }] });
    const message = t('squad.added', { player: formatPlayer({ shirtNumber, name }) });
    showToast({ message, onUndo: undo });
  }

  function renderRow(player: Player) {
    const number = findRestoredShirtNumber(squad, player);
    const isRenumbered = number && number !== player.shirtNumber;
    return (
      <ListRow
        key={player.id}
        testID={`restore-player-${player.shirtNumber}`}
        title={player.name}
        caption={isRenumbered ? t('squad.getsNumber', { number }) : undefined}
        leading={<Badge value={player.shirtNumber} color="textSecondary" />}
        trailing={<UserPlusIcon size={sizes.icon} color={colors.accent} />}
        onPress={() => closeAndRun(() => restorePlayer(player, number))}
      />
    );
  }

  return (
    <Sheet title={t('squad.formerPlayers')} caption={t('squad.formerCaption')}>
      <View>
        <PanelHeader title={t('squad.bringBack')} />
        {getFormerPlayers(squad).map(renderRow)}
      </View>
    </Sheet>
  );
}
