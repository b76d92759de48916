import { View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getFormerPlayers } from '@/domain/squad/player';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSquad } from '@/hooks/useTeam';

import { CalendarPlusIcon, HistoryIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { PanelHeader } from '../ui/Panel';
import { FormerPlayersSheet } from './FormerPlayersSheet';

export function SeasonPanel() {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const formerCount = getFormerPlayers(useSquad()).length;
  return (
    <View>
      <PanelHeader title={t('teams.season')} />
      <ListRow
        testID="new-season"
        icon={CalendarPlusIcon}
        title={t('teams.newSeason')}
        caption={t('teams.newSeasonCaption')}
        onPress={() => navigation.navigate('NewSeason')}
      />
      {formerCount > 0 && (
        <ListRow
          testID="former-players"
          icon={HistoryIcon}
          title={t('squad.formerPlayers')}
          caption={t('common.playerCount', { count: formerCount })}
          onPress={() => openOverlay(<FormerPlayersSheet />)}
        />
      )}
    </View>
  );
}
