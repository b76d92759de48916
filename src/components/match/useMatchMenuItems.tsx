import { StackActions } from '@react-navigation/native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { joinParts } from '@/locales/formatters';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { Dialog } from '../ui/Dialog';
import { PencilIcon, TrashIcon } from '../ui/icons';
import type { MenuItem } from '../ui/MenuSheet';
import { getMatchTitle } from '@/locales/matchLabels';

/** Returns a function that gives the Edit and Delete items, which every match menu ends with. */
export function useMatchMenuItems(): (matchId: string) => MenuItem[] {
  const { t, formatDate } = useLocale();
  const { openOverlay, getMatch, deleteMatch } = useActions();
  const navigation = useAppNavigation();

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

  return (matchId) => [
    {
      testID: 'edit-match',
      icon: PencilIcon,
      title: t('match.edit'),
      onPress: () => navigation.navigate('MatchSetup', { matchId }),
    },
    {
      testID: 'delete-match',
      icon: TrashIcon,
      color: 'errorText',
      title: t('match.delete'),
      onPress: () => confirmDeletion(matchId),
    },
  ];
}
