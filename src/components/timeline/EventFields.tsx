import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getSlotIds } from '@/domain/formations/formation';
import type { EventFormValues } from '@/domain/forms/eventForm';
import { parseTimeText } from '@/domain/forms/fields';
import { EVENT_TYPES, type EventDraft, isLineupType, type MatchEvent } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';
import { getLineupAt } from '@/domain/match/replay';
import type { MatchPlayer } from '@/domain/match/setup';
import { createRange } from '@/domain/math';
import { formatPlayer } from '@/domain/squad/player';
import { useReplay } from '@/hooks/useMatch';
import { joinParts } from '@/locales/formatters';

import { getPlayerLabel, getSlotLabel } from '@/locales/matchLabels';
import { TimeFields } from '../match/TimeSheet';
import { FormError } from '../ui/Field';
import { layout } from '../ui/layout';
import { SelectField } from '../ui/SelectField';

interface EventFieldsProps {
  control: Control<EventFormValues, unknown, EventDraft>;
  match: Match;
  editedEvent: MatchEvent | undefined;
  /** Squad players outside the match, for whom an arrival can be added. */
  absentPlayers: MatchPlayer[];
}

function useField<Name extends keyof EventFormValues>(
  control: EventFieldsProps['control'],
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  return {
    props: { value: field.value, onChange: field.onChange },
    error: fieldState.error?.message,
  };
}

export function EventFields({ control, match, editedEvent, absentPlayers }: EventFieldsProps) {
  const { t } = useLocale();
  const type = useField(control, 'type');
  const half = useField(control, 'half');
  const time = useField(control, 'time');
  const player = useField(control, 'playerId');
  const slot = useField(control, 'slotId');
  const otherSlot = useField(control, 'otherSlotId');
  const { players } = useReplay(match);
  const eventType = type.props.value;
  const isSubstitution = eventType === 'sub';

  const clockSec = parseTimeText(time.props.value) ?? 0;
  const lineup = getLineupAt(match, { half: half.props.value, clockSec }, editedEvent);
  const slotOptions = getSlotIds(match.format).map((slotId) => ({
    value: slotId,
    label: joinParts(
      getPlayerLabel(match, lineup[slotId] ?? null) || t('match.emptySlot'),
      getSlotLabel(t, slotId),
    ),
  }));
  const playerOptions = [
    { value: '', label: t(isSubstitution ? 'timeline.nobody' : 'timeline.notChosen') },
    ...[...players, ...(eventType === 'playerArrival' ? absentPlayers : [])].map((entry) => ({
      value: entry.playerId,
      label: formatPlayer(entry),
    })),
  ];

  return (
    <>
      <SelectField
        testID="type-picker"
        label={t('timeline.type')}
        options={EVENT_TYPES.map((value) => ({ value, label: t(`events.${value}`) }))}
        {...type.props}
      />
      <View style={layout.columns}>
        <SelectField
          testID="half-picker"
          label={t('timeline.half')}
          options={createRange(match.currentHalf).map((value) => ({ value, label: String(value) }))}
          style={layout.fill}
          {...half.props}
        />
        <TimeFields isInvalid={!!time.error} {...time.props} />
      </View>
      <FormError message={time.error} />
      {!['oppGoal', 'timeout', 'slotSwap'].includes(eventType) && (
        <>
          <SelectField
            testID="player-picker"
            label={t(isSubstitution ? 'timeline.comesOn' : 'common.player')}
            options={playerOptions}
            {...player.props}
          />
          <FormError message={player.error} />
        </>
      )}
      {isLineupType(eventType) && (
        <SelectField
          testID="slot-picker"
          label={t(isSubstitution ? 'timeline.goesOff' : 'common.player')}
          options={slotOptions}
          {...slot.props}
        />
      )}
      {eventType === 'slotSwap' && (
        <>
          <SelectField
            testID="other-slot-picker"
            label={t('live.swapWith')}
            options={slotOptions}
            {...otherSlot.props}
          />
          <FormError message={otherSlot.error} />
        </>
      )}
    </>
  );
}
