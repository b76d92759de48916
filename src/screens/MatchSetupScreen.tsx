import { CommonActions } from '@react-navigation/native';

import { FormationPicker } from '@/components/court/FormationPicker';
import { createMatch } from '@/domain/match/setup';
import { useTeam } from '@/hooks/useTeam';
import { DetailsFields } from '@/components/setup/DetailsFields';
import { SquadChecklist } from '@/components/setup/SquadChecklist';
import { StartingLineup } from '@/components/setup/StartingLineup';
import { Button } from '@/components/ui/Button';
import { Field, FormError } from '@/components/ui/Field';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Format, Formation } from '@/domain/formations/formation';
import { getDefaultFormation } from '@/domain/formations/presets';
import { useMatchForm } from '@/hooks/useMatchForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { ScreenProps } from '@/context/routes';
import { createId } from '@/services/createId';

export function MatchSetupScreen({ route, navigation }: ScreenProps<'MatchSetup'>) {
  const { matchId, previousMatchId } = route.params;
  const { t } = useLocale();
  const { addMatch, syncTime, runCommand, setDraft } = useActions();
  const teamId = useTeam().id;
  const { form, team, isStarted, updateTeam, fillSlots, reuseLastSquad } = useMatchForm(
    route.params,
  );

  const selectFormation = useStableCallback((formation: Formation) => updateTeam({ formation }));
  const selectFormat = useStableCallback((format: Format) =>
    selectFormation(getDefaultFormation(format)),
  );

  const saveMatch = form.handleSubmit((setup) => {
    // The screen loses focus with the first save, so a double tap saves once.
    if (!navigation.isFocused()) return;
    if (matchId) {
      const result = runCommand(matchId, { type: 'updateSetup', setup }, (_refusal, message) => {
        form.setError('halves', { message });
        return true;
      });
      if (result) navigation.goBack();
      return;
    }
    const params = { matchId: createId() };
    addMatch(createMatch(params.matchId, teamId, setup, syncTime()));
    setDraft('newMatch', null);
    // Back from the match leads to the tabs, also when a Summary opened this form.
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { key: routes[0]?.key, name: 'Home' },
          { name: 'LiveMatch', params },
        ],
      }),
    );
  });

  return (
    <Screen
      title={t(matchId ? 'match.edit' : 'matches.newMatch')}
      footer={
        <>
          <FormError message={form.formState.errors.startingLineup?.message} />
          <Button
            testID="save-match"
            variant="primary"
            label={t('setup.saveMatch')}
            onPress={saveMatch}
          />
        </>
      }
    >
      <ScrollContent>
        <DetailsFields
          control={form.control}
          format={isStarted ? null : team.formation.format}
          isOpponentFocused={previousMatchId !== undefined}
          onFormatChange={selectFormat}
        />
        {!isStarted && (
          <>
            <Field label={t('setup.formation')}>
              <FormationPicker
                format={team.formation.format}
                selectedId={team.formation.id}
                onSelect={selectFormation}
              />
            </Field>
            <SquadChecklist
              selectedPlayers={team.players}
              onChange={(players) => updateTeam({ players })}
              onReuseLastSquad={reuseLastSquad}
            />
            <StartingLineup
              formation={team.formation}
              players={team.players}
              lineup={team.startingLineup}
              onChange={(startingLineup) => updateTeam({ startingLineup })}
              onFillSlots={fillSlots}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
