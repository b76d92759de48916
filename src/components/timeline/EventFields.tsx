import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { EventFormValues } from '@/domain/forms/eventForm';
import { parseTimeText } from '@/domain/forms/fields';
import type { Command } from '@/domain/match/commands';
import { EVENT_TYPES, isLineupType, isTeamType } from '@/domain/match/events';
import { findRosterEntry, type Match } from '@/domain/match/match';
import { getPeriod } from '@/domain/match/periods';
import { getLineupAt, type TimelineEntry } from '@/domain/match/replay';
import type { MatchPlayer } from '@/domain/match/setup';
import { createRange } from '@/domain/math';
import { formatPlayer, sortByShirtNumber } from '@/domain/squad/player';
import { getEventLabel } from '@/locales/eventLabels';
import { getHalfLabel, getPlayerLabel } from '@/locales/matchLabels';

import { TimeFields } from '../match/TimeSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormError } from '../ui/Field';
import { layout } from '../ui/layout';
import { SelectField } from '../ui/SelectField';
import { CourtSelectField } from './CourtSelectField';
import { describeConflict } from './EventRow';

interface EventFieldsProps {
  control: Control<EventFormValues, unknown, Command>;
  match: Match;
  /** Undefined for a new event. */
  entry: TimelineEntry | undefined;
  /** Squad players outside the match, for whom an arrival can be added. */
  absentPlayers: MatchPlayer[];
}

// An error can have its cause in any field, so each change revalidates them all.
const ERROR_FIELDS = ['time', 'playerId', 'selection', 'otherSelection'] as const;

function useField<Name extends keyof EventFormValues>(
  control: EventFieldsProps['control'],
  name: Name,
) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: [...ERROR_FIELDS] },
  });
  return {
    props: { value: field.value, onChange: field.onChange },
    error: fieldState.error?.message,
  };
}

export function EventFields({ control, match, entry, absentPlayers }: EventFieldsProps) {
  const { t } = useLocale();
  const type = useField(control, 'type');
  const half = useField(control, 'half');
  const time = useField(control, 'time');
  const player = useField(control, 'playerId');
  const selection = useField(control, 'selection');
  const otherSelection = useField(control, 'otherSelection');
  const eventType = type.props.value;
  const isSubstitution = eventType === 'sub';

  const clockSec = parseTimeText(time.props.value) ?? 0;
  const courtProps = {
    match,
    lineup: isLineupType(eventType)
      ? getLineupAt(match, { half: half.props.value, clockSec }, entry?.event)
      : {},
    playerIds: sortByShirtNumber(match.roster).map(({ playerId }) => playerId),
  };
  const arrivingPlayers = absentPlayers.filter(
    ({ playerId }) => eventType === 'playerArrival' && !findRosterEntry(match, playerId),
  );
  const playerOptions = sortByShirtNumber([...match.roster, ...arrivingPlayers]).map((option) => ({
    value: option.playerId,
    label: formatPlayer(option),
  }));
  const types = EVENT_TYPES.filter(
    (value) => value !== 'oppGoal' || match.isScoreKept || value === entry?.event.type,
  );
  // The player whom replay took off, where the event names another or nobody.
  const replacedId = entry?.event.type === 'sub' && entry.conflict && entry.outId;

  // The names of periods and extra time need a row of their own.
  const isHalfInline = getPeriod(match, match.currentHalf).kind === 'half';
  const halfField = (
    <SelectField
      testID="half-picker"
      label={t(isHalfInline ? 'timeline.half' : 'timeline.period')}
      options={createRange(match.currentHalf).map((value) => ({
        value,
        label: isHalfInline ? String(value) : getHalfLabel(t, match, value),
      }))}
      style={isHalfInline && layout.fill}
      {...half.props}
    />
  );

  return (
    <>
      {!!entry?.conflict && (
        <View style={[layout.box, layout.panelPadding, layout.stack]}>
          <AppText color="warning">{describeConflict(t, match, entry)}</AppText>
          {!!replacedId && isSubstitution && replacedId !== selection.props.value.playerId && (
            <Button
              testID="confirm-outgoing"
              label={t('timeline.confirmOutgoing', { player: getPlayerLabel(match, replacedId) })}
              onPress={() =>
                selection.props.onChange({ ...selection.props.value, playerId: replacedId })
              }
            />
          )}
        </View>
      )}
      <SelectField
        testID="type-picker"
        label={t('timeline.type')}
        options={types.map((value) => ({ value, label: getEventLabel(t, match, value) }))}
        {...type.props}
      />
      {!isHalfInline && halfField}
      <View style={layout.columns}>
        {isHalfInline && halfField}
        <TimeFields isInvalid={!!time.error} {...time.props} />
      </View>
      <FormError message={time.error} />
      {!isTeamType(eventType) && eventType !== 'slotSwap' && (
        <SelectField
          testID="player-picker"
          label={t(isSubstitution ? 'timeline.comesOn' : 'common.player')}
          options={[
            { value: '', label: t(isSubstitution ? 'timeline.nobody' : 'timeline.notChosen') },
            ...playerOptions,
          ]}
          {...player.props}
        />
      )}
      <FormError message={player.error} />
      {isLineupType(eventType) && (
        <CourtSelectField
          testID="slot-picker"
          label={t(isSubstitution ? 'timeline.goesOff' : 'common.player')}
          {...courtProps}
          {...selection.props}
        />
      )}
      <FormError message={selection.error} />
      {eventType === 'slotSwap' && (
        <CourtSelectField
          testID="other-slot-picker"
          label={t('live.swapWith')}
          {...courtProps}
          {...otherSelection.props}
        />
      )}
      <FormError message={otherSelection.error} />
    </>
  );
}
