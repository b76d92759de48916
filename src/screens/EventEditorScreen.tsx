import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { describeRefusal } from '@/components/match/labels';
import { useRedCardPrompt } from '@/components/match/useRedCardPrompt';
import { EventFields } from '@/components/timeline/EventFields';
import { Button } from '@/components/ui/Button';
import { TrashIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useApp } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { createEventFormSchema, getEventValues } from '@/domain/forms/eventForm';
import { getHalfDurationSec } from '@/domain/match/clock';
import { findEvent, getLastPlayedTime } from '@/domain/match/eventCommands';
import type { EventDraft, MatchEvent } from '@/domain/match/events';
import { formatClock } from '@/domain/time';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useMatch } from '@/hooks/useMatch';
import type { ScreenProps } from '@/navigation/routes';

export function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>) {
  const { matchId, eventId } = route.params;
  const { t } = useLocale();
  const { data, runCommand, showToast, toasts } = useApp();
  const offerRedCard = useRedCardPrompt();
  const match = useMatch(matchId);
  const editedEvent = findEvent(match, eventId);
  const [defaultValues] = useState(() =>
    getEventValues(
      editedEvent ?? { type: 'goal', playerId: null, ...getLastPlayedTime(match, Date.now()) },
    ),
  );
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createEventFormSchema(match, editedEvent, useDescribeError())),
    defaultValues,
  });

  function saveEvent(draft: EventDraft): void {
    // The screen loses focus with the first save, so a double tap saves once.
    if (!navigation.isFocused()) return;
    const result = runCommand(
      matchId,
      eventId ? { type: 'editEvent', eventId, draft } : { type: 'addEvent', draft },
    );
    if (result.ok) {
      toasts.hideToast();
      navigation.goBack();
      offerRedCard(match, result);
    } else if (result.reason === 'timeOutsideHalf') {
      const time = formatClock(getHalfDurationSec(match, draft.half, data.getState().nowMs));
      setError('time', { message: t('errors.timeAfterEnd', { time }) });
    } else {
      setError('playerId', { message: describeRefusal(t, match, result) });
    }
  }

  function deleteEvent(event: MatchEvent): void {
    if (!runCommand(matchId, { type: 'deleteEvent', eventId: event.id }).ok) return;
    navigation.goBack();
    showToast({
      message: t('timeline.deleted', { event: t(`events.${event.type}`) }),
      onUndo: () => runCommand(matchId, { type: 'restoreEvent', event }),
    });
  }

  return (
    <Screen
      title={t(eventId ? 'timeline.editEvent' : 'timeline.addEvent')}
      footer={
        <View style={layout.columns}>
          {editedEvent && (
            <Button
              testID="delete-event"
              variant="danger"
              icon={TrashIcon}
              label={t('common.delete')}
              onPress={() => deleteEvent(editedEvent)}
              style={layout.fill}
            />
          )}
          <Button
            testID="save-event"
            variant="primary"
            label={t('common.save')}
            onPress={handleSubmit(saveEvent)}
            style={layout.fill}
          />
        </View>
      }
    >
      <ScrollContent>
        <EventFields control={control} match={match} editedEvent={editedEvent} />
      </ScrollContent>
    </Screen>
  );
}
