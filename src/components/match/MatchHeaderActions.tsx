import { useLocale } from '@/context/LocaleProvider';
import type { MatchProps } from '@/hooks/useMatch';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { IconButton } from '../ui/Button';
import { EllipsisVerticalIcon, ListIcon } from '../ui/icons';

export function MatchHeaderActions({
  matchId,
  onOpenMenu,
  onMenuTouchStart,
}: MatchProps & { onOpenMenu(): void; onMenuTouchStart?(): void }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        testID="open-timeline"
        icon={ListIcon}
        label={t('timeline.title')}
        onPress={() => navigation.navigate('Timeline', { matchId })}
      />
      <IconButton
        testID="match-menu"
        icon={EllipsisVerticalIcon}
        label={t('match.menu')}
        onPress={onOpenMenu}
        onTouchStart={onMenuTouchStart}
      />
    </>
  );
}
