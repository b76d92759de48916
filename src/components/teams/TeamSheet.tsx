import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Team } from '@/domain/teams/team';
import { createTeamFormSchema } from '@/domain/teams/teamForm';
import { useDescribeError } from '@/hooks/useDescribeError';
import { getTeamLabel } from '@/locales/matchLabels';

import { Button } from '../ui/Button';
import { FormError } from '../ui/Field';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

/** Renames team; without one, adds a team. */
export function TeamSheet({ team }: { team?: Team }) {
  const { t } = useLocale();
  const { addTeam, updateTeam } = useActions();
  const closeAndRun = useCloseAndRun();
  const takenNames = useData((state) => state.teams).flatMap((other) =>
    other.id === team?.id ? [] : getTeamLabel(t, other),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTeamFormSchema(takenNames, useDescribeError())),
    defaultValues: { name: team?.name ?? '' },
  });
  const submitForm = handleSubmit(({ name }) =>
    closeAndRun(() => (team ? updateTeam(team.id, { name }) : addTeam(name))),
  );
  return (
    <Sheet
      title={t(team ? 'teams.rename' : 'teams.add')}
      caption={!team && t('teams.addCaption')}
      hasUnsavedInput={formState.isDirty}
    >
      <TextField
        testID="team-name-input"
        control={control}
        name="name"
        label={t('teams.name')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <FormError message={formState.errors.name?.message} />
      <Button testID="save-team" variant="primary" label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
