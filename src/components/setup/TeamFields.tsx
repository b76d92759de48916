import { useDeferredValue } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { MatchFormValues, TeamValues } from '@/domain/forms/matchForm';
import type { MatchSetup } from '@/domain/match/setup';

import { Deferred } from '../ui/Deferred';
import { FormationRow } from './FormationRow';
import { SquadChecklist } from './SquadChecklist';
import { StartingLineup } from './StartingLineup';

interface TeamFieldsProps extends Pick<TeamValues, 'formation'> {
  control: Control<MatchFormValues, unknown, MatchSetup>;
  teamId: string;
  onChange(changes: Partial<TeamValues>): void;
  onFillSlots(): void;
  onReuseLastSquad?(): void;
}

/** Watches the players and the lineup itself, so that a change to them renders no other field. */
export function TeamFields({
  control,
  teamId,
  formation,
  onChange,
  onFillSlots,
  onReuseLastSquad,
}: TeamFieldsProps) {
  const players = useWatch({ control, name: 'players' });
  const lineup = useWatch({ control, name: 'startingLineup' });
  // A tick is painted before the court's names follow.
  const courtPlayers = useDeferredValue(players);
  return (
    <>
      <SquadChecklist
        teamId={teamId}
        slotCount={formation.slots.length}
        selectedPlayers={players}
        onChange={(selectedPlayers) => onChange({ players: selectedPlayers })}
        onReuseLastSquad={onReuseLastSquad}
      />
      <Deferred>
        <FormationRow
          formation={formation}
          onSelect={(selected) => onChange({ formation: selected })}
        />
        <StartingLineup
          formation={formation}
          players={courtPlayers}
          lineup={lineup}
          onChange={(startingLineup) => onChange({ startingLineup })}
          onFillSlots={onFillSlots}
        />
      </Deferred>
    </>
  );
}
