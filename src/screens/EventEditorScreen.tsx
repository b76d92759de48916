import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useRedCardPrompt } from '@/components/match/useRedCardPrompt';
import { EventFields } from '@/components/timeline/EventFields';
import { Button } from '@/components/ui/Button';
import { TrashIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { createEventFormSchema, getEventValues } from '@/domain/forms/eventForm';
import { getHalfDurationSec } from '@/domain/match/clock';
import type { Command } from '@/domain/match/commands';
import { findEvent, getLastPlayedTime } from '@/domain/match/eventCommands';
import { type EventDraft, getEventPlayerId, type MatchEvent } from '@/domain/match/events';
import { getUnselectedPlayers } from '@/domain/match/proposals';
import { formatClock } from '@/domain/time';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useMatch, useReplay } from '@/hooks/useMatch';
import type { ScreenProps } from '@/context/routes';

export function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>) {
  const { matchId, eventId } = route.params;
  const { t } = useLocale();
  const { syncTime, runCommand, showUndoToast } = useActions();
  const offerRedCard = useRedCardPrompt();
  const match = useMatch(matchId);
  const editedEvent = findEvent(match, eventId);
  const replay = useReplay(match);
  const squad = useData((state) => state.players);
  const absentPlayers = eventId ? [] : getUnselectedPlayers(squad, replay);
  const [defaultValues] = useState(() =>
    getEventValues(
      editedEvent ?? { type: 'goal', playerId: null, ...getLastPlayedTime(match, Date.now()) },
    ),
  );
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createEventFormSchema(match, editedEvent, useDescribeError())),
    defaultValues,
  });

  /** Returns null if draft names an absent player and is not their arrival. */
  function createCommand(draft: EventDraft): Command | null {
    if (eventId) return { type: 'editEvent', eventId, draft };
    const player = absentPlayers.find(({ playerId }) => playerId === getEventPlayerId(draft));
    if (!player) return { type: 'addEvent', draft };
    const time = { half: draft.half, clockSec: draft.clockSec };
    return draft.type === 'playerArrival' ? { type: 'logArrival', player, time } : null;
  }

  function saveEvent(draft: EventDraft): void {
    // The screen loses focus with the first save, so a double tap saves once.
    if (!navigation.isFocused()) return;
    const command = createCommand(draft);
    if (!command) return setError('playerId', { message: t('errors.playerMissing') });
    const result = runCommand(matchId, command, ({ reason }, message) => {
      const time = formatClock(getHalfDurationSec(match, draft.half, syncTime()));
      if (reason === 'timeOutsideHalf')
        setError('time', { message: t('errors.timeAfterEnd', { time }) });
      else setError('playerId', { message });
      return true;
    });
    if (!result) return;
    navigation.goBack();
    offerRedCard(match, result);
  }

  function deleteEvent(event: MatchEvent): void {
    if (!runCommand(matchId, { type: 'deleteEvent', eventId: event.id })) return;
    navigation.goBack();
    showUndoToast(matchId, {
      message: t('timeline.deleted', { event: t(`events.${event.type}`) }),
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
        <EventFields
          control={control}
          match={match}
          editedEvent={editedEvent}
          absentPlayers={absentPlayers}
        />
      </ScrollContent>
    </Screen>
  );
}
