import { TimelineList } from '@/components/timeline/TimelineList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListIcon, PlusIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/context/LocaleProvider';
import { useMatch, useReplay } from '@/hooks/useMatch';
import type { ScreenProps } from '@/context/routes';

export function TimelineScreen({ route, navigation }: ScreenProps<'Timeline'>) {
  const { t } = useLocale();
  const match = useMatch(route.params.matchId);
  const replay = useReplay(match);
  const isStarted = match.state !== 'setup';
  return (
    <Screen
      title={t('timeline.title')}
      footer={
        isStarted && (
          <Button
            testID="add-event"
            variant="primary"
            icon={PlusIcon}
            label={t('timeline.addEvent')}
            onPress={() => navigation.navigate('EventEditor', route.params)}
          />
        )
      }
    >
      {isStarted ? (
        <TimelineList match={match} replay={replay} order="newestFirst" />
      ) : (
        <EmptyState
          icon={ListIcon}
          title={t('timeline.emptyTitle')}
          message={t('timeline.emptyMessage')}
        />
      )}
    </Screen>
  );
}
