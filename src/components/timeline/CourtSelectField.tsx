import { useLocale } from '@/context/LocaleProvider';
import { getSlotIds } from '@/domain/formations/formation';
import { type CourtSelection, findSelectedSlotId } from '@/domain/forms/eventForm';
import { findSlotId } from '@/domain/match/lineup';
import type { Lineup, Match } from '@/domain/match/match';
import { joinParts } from '@/locales/formatters';
import { getPlayerLabel, getSlotLabel } from '@/locales/matchLabels';

import { SelectField } from '../ui/SelectField';

interface CourtSelectFieldProps {
  testID: string;
  label: string;
  match: Match;
  /** The lineup at the form's time. */
  lineup: Lineup;
  playerIds: string[];
  value: CourtSelection;
  onChange(value: CourtSelection): void;
}

/** Lists the slots, then the bench, since a player may be chosen before the time is typed. */
export function CourtSelectField({
  match,
  lineup,
  playerIds,
  value,
  onChange,
  ...props
}: CourtSelectFieldProps) {
  const { t } = useLocale();
  const slotIds = getSlotIds(match.format);
  const options: { value: string; label: string }[] = slotIds.map((slotId) => ({
    value: slotId,
    label: joinParts(
      getPlayerLabel(match, lineup[slotId] ?? null) || t('match.emptySlot'),
      getSlotLabel(t, slotId),
    ),
  }));
  for (const playerId of playerIds) {
    const label = joinParts(getPlayerLabel(match, playerId), t('live.bench'));
    if (!findSlotId(lineup, playerId)) options.push({ value: playerId, label });
  }
  // The slot was empty when it was chosen, but is not at the form's time.
  const isOccupied = !value.playerId && !!lineup[value.slotId];
  if (isOccupied) {
    const label = joinParts(t('timeline.nobody'), getSlotLabel(t, value.slotId));
    options.unshift({ value: '', label });
  }

  function selectOption(optionValue: string): void {
    const slotId = slotIds.find((id) => id === optionValue);
    const playerId = slotId ? lineup[slotId] : optionValue;
    onChange({ playerId: playerId || null, slotId: slotId ?? value.slotId });
  }

  return (
    <SelectField
      {...props}
      options={options}
      value={isOccupied ? '' : (findSelectedSlotId(value, lineup) ?? value.playerId!)}
      onChange={selectOption}
    />
  );
}
