import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { createRetimeFormSchema } from '@/domain/forms/eventForm';
import { toTimeText } from '@/domain/forms/fields';
import type { Command } from '@/domain/match/commands';
import type { MatchEvent } from '@/domain/match/events';
import { type MatchProps, useMatch } from '@/hooks/useMatch';
import { getGroupLabel } from '@/locales/eventLabels';

import { TimeFields } from '../match/TimeSheet';
import { FormError } from '../ui/Field';
import { layout } from '../ui/layout';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { EditButtons } from './EditButtons';
import { useEventEdit, useEventFormContext } from './useEventForm';

/** Corrects the time of a group of events, or deletes it, as one step. */
export function ChangeSheet({ matchId, events }: MatchProps & { events: MatchEvent[] }) {
  const { t } = useLocale();
  const match = useMatch(matchId);
  const runEdit = useEventEdit(match);
  const closeAndRun = useCloseAndRun();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRetimeFormSchema(useEventFormContext(match), events)),
    defaultValues: { time: toTimeText(events[0]!.clockSec) },
  });
  const { field, fieldState } = useController({ control, name: 'time' });
  const submitCommand = (command: Command) => closeAndRun(() => runEdit(command));
  return (
    <Sheet
      title={getGroupLabel(t, events)}
      caption={t('timeline.changeHint')}
      hasUnsavedInput={fieldState.isDirty}
    >
      <View style={layout.columns}>
        <TimeFields value={field.value} isInvalid={fieldState.invalid} onChange={field.onChange} />
      </View>
      <FormError message={fieldState.error?.message} />
      <EditButtons events={events} onDelete={submitCommand} onSave={handleSubmit(submitCommand)} />
    </Sheet>
  );
}
