import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { EditButtons } from '@/components/timeline/EditButtons';
import { EventFields } from '@/components/timeline/EventFields';
import { useEventEdit, useEventFormContext } from '@/components/timeline/useEventForm';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { useLocale } from '@/context/LocaleProvider';
import type { ScreenProps } from '@/context/routes';
import { createEventFormSchema, getEventValues } from '@/domain/forms/eventForm';
import type { Command } from '@/domain/match/commands';
import { getLastPlayedTime } from '@/domain/match/eventCommands';
import { getUnselectedPlayers } from '@/domain/match/proposals';
import { createLazyResolver } from '@/hooks/createLazyResolver';
import { useFocusGuard } from '@/hooks/guards';
import { useMatch, useReplay } from '@/hooks/useMatch';
import { useSquad } from '@/hooks/useTeam';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { matchId, eventId } = route.params;
  const { t } = useLocale();
  const match = useMatch(matchId);
  const replay = useReplay(match);
  const squad = useSquad(match.teamId);
  const entry = replay.entries.find(({ event }) => event.id === eventId);
  const event = entry?.event;
  const absentPlayers = event ? [] : getUnselectedPlayers(squad, replay);
  const [defaultValues] = useState(() =>
    getEventValues(
      match,
      event ?? { type: 'goal', playerId: null, ...getLastPlayedTime(match, Date.now()) },
      event,
    ),
  );
  const formContext = useEventFormContext(match);
  const { control, handleSubmit, formState } = useForm({
    resolver: createLazyResolver(() => createEventFormSchema(formContext, event, absentPlayers)),
    defaultValues,
  });
  const leaveScreen = useDiscardPrompt(formState.isDirty);
  const runIfFocused = useFocusGuard();
  const runEdit = useEventEdit(match);

  function submitCommand(command: Command): void {
    runIfFocused(() => {
      leaveScreen();
      runEdit(command);
    });
  }

  return (
    <Screen
      title={t(eventId ? 'timeline.editEvent' : 'timeline.addEvent')}
      footer={
        <EditButtons
          events={event ? [event] : []}
          onDelete={submitCommand}
          // The keyboard would cover the error of a lower field.
          onSave={handleSubmit(submitCommand, () => Keyboard.dismiss())}
        />
      }
    >
      <ScrollContent>
        <EventFields control={control} match={match} entry={entry} absentPlayers={absentPlayers} />
      </ScrollContent>
    </Screen>
  );
}
