import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useExclusiveAction } from '@/hooks/guards';

import { SendIcon } from '../ui/icons';
import type { MenuItem } from '../ui/MenuSheet';

export function useSendMatchItem(): (matchId: string) => MenuItem {
  const { t } = useLocale();
  const { sendMatch } = useActions();
  const runExclusively = useExclusiveAction();
  return (matchId) => ({
    testID: 'send-match',
    icon: SendIcon,
    title: t('backup.sendMatch'),
    caption: t('backup.sendMatchHint'),
    onPress: () => runExclusively(() => sendMatch(matchId), t('backup.sendFailed')),
  });
}
