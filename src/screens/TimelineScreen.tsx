import { UndoButton } from '@/components/match/UndoButton';
import { TimelineList } from '@/components/timeline/TimelineList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { CheckIcon, ListIcon, PlusIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/context/LocaleProvider';
import type { ScreenProps } from '@/context/routes';
import { needsReview } from '@/domain/reports/timelineRows';
import { useMatch, useReplay } from '@/hooks/useMatch';

export function TimelineScreen({ route, navigation }: ScreenProps<'Timeline'>) {
  const { matchId, isReview } = route.params;
  const { t } = useLocale();
  const match = useMatch(matchId);
  const replay = useReplay(match);
  const isStarted = match.state !== 'setup';
  const isReviewed = isReview && !replay.entries.some(needsReview);
  const footer = isReview ? (
    <Button
      testID="show-all-events"
      icon={ListIcon}
      label={t('timeline.showAll')}
      onPress={() => navigation.setParams({ isReview: false })}
    />
  ) : (
    <Button
      testID="add-event"
      variant="primary"
      icon={PlusIcon}
      label={t('timeline.addEvent')}
      onPress={() => navigation.navigate('EventEditor', { matchId })}
    />
  );
  return (
    <Screen
      title={t(isReview ? 'timeline.reviewTitle' : 'timeline.title')}
      actions={<UndoButton matchId={matchId} />}
      footer={isStarted && footer}
    >
      {isStarted && !isReviewed ? (
        <TimelineList match={match} replay={replay} order="newestFirst" isReview={isReview} />
      ) : (
        <EmptyState
          icon={isStarted ? CheckIcon : ListIcon}
          title={t(isStarted ? 'timeline.reviewedTitle' : 'timeline.emptyTitle')}
          message={t(isStarted ? 'timeline.reviewedMessage' : 'timeline.emptyMessage')}
        />
      )}
    </Screen>
  );
}
