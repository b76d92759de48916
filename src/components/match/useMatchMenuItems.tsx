import { StackActions } from '@react-navigation/native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { selectTeam } from '@/context/selectors';
import type { Match } from '@/domain/match/match';
import { joinParts } from '@/locales/formatters';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useSendMatchItem } from '../backup/useSendMatchItem';
import { Dialog } from '../ui/Dialog';
import { PencilIcon, ShareIcon, TrashIcon } from '../ui/icons';
import type { MenuItem } from '../ui/MenuSheet';
import { getMatchTitle } from '@/locales/matchLabels';

/** Returns a function that gives the items that every match menu ends with. */
export function useMatchMenuItems(): (matchId: string) => MenuItem[] {
  const { t, formatDate } = useLocale();
  const { openOverlay, getData, getMatch, deleteMatch } = useActions();
  const navigation = useAppNavigation();
  const getSendItem = useSendMatchItem();

  function confirmDeletion(matchId: string): void {
    const match = getMatch(matchId);
    openOverlay(
      <Dialog
        title={t('match.deleteTitle')}
        caption={joinParts(getMatchTitle(t, match), formatDate(match.date))}
        message={t('match.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          deleteMatch(matchId);
          navigation.dispatch(StackActions.popTo('Home'));
        }}
      />,
    );
  }

  // The Share screen reads the current team's matches.
  function getShareDayItems({ state, teamId, date }: Match): MenuItem[] {
    if (state !== 'finished' || teamId !== selectTeam(getData()).id) return [];
    const onPress = () => navigation.navigate('Share', { date });
    return [{ testID: 'share-match-day', icon: ShareIcon, title: t('matches.shareDay'), onPress }];
  }

  return (matchId) => [
    ...getShareDayItems(getMatch(matchId)),
    {
      testID: 'edit-match',
      icon: PencilIcon,
      title: t('match.edit'),
      onPress: () => navigation.navigate('MatchSetup', { matchId }),
    },
    getSendItem(matchId),
    {
      testID: 'delete-match',
      icon: TrashIcon,
      color: 'errorText',
      title: t('match.delete'),
      onPress: () => confirmDeletion(matchId),
    },
  ];
}
