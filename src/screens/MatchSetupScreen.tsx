import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { useOpenLiveMatch } from '@/components/matches/useOpenNextMatch';
import { DetailsFields } from '@/components/setup/DetailsFields';
import { MatchRules } from '@/components/setup/MatchRules';
import { TeamFields } from '@/components/setup/TeamFields';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { ScreenProps } from '@/context/routes';
import { selectTeamMatches } from '@/context/selectors';
import { isDeepEqual } from '@/domain/equality';
import type { Format } from '@/domain/formations/formation';
import { getDefaultFormation } from '@/domain/formations/presets';
import type { MatchFormValues } from '@/domain/forms/matchForm';
import type { Match } from '@/domain/match/match';
import type { MatchSetup } from '@/domain/match/setup';
import { findNextPreparedMatch } from '@/domain/schedule/schedule';
import { isDoubleTap } from '@/hooks/guards';
import { useMatchForm } from '@/hooks/useMatchForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import { joinParts } from '@/locales/formatters';
import { getMatchTitle } from '@/locales/matchLabels';

export function MatchSetupScreen({ route, navigation }: ScreenProps<'MatchSetup'>) {
  const { matchId, previousMatchId } = route.params;
  const { t, formatDate } = useLocale();
  const { getData, runCommand, setDraft, showToast, hideToast, showUndoToast } = useActions();
  const {
    form,
    teamId,
    formation,
    isStarted,
    syncSetupDate,
    addNewMatch,
    updateTeam,
    fillSlots,
    reuseLastSquad,
  } = useMatchForm(route.params);
  const { errors, isDirty } = useFormState({ control: form.control });
  // A new match keeps its input as a draft instead.
  const leaveScreen = useDiscardPrompt(!!matchId && isDirty);
  const openLiveMatch = useOpenLiveMatch();
  const lastReset = useRef<{ atMs: number; values: MatchFormValues }>(undefined);

  // The previous screen's toast would put an unrelated Undo directly above Save match.
  useEffect(() => hideToast(), [hideToast]);

  const selectFormat = useStableCallback((format: Format) => {
    if (format !== formation.format) updateTeam({ formation: getDefaultFormation(format) });
  });

  function showSavedToast(match: Match): void {
    const description = joinParts(getMatchTitle(t, match), formatDate(match.date), match.startTime);
    showToast({ message: t('setup.saved', { match: description }) });
  }

  function saveMatch(setup: MatchSetup): void {
    // The screen loses focus with the first save, so a double tap saves once.
    if (!navigation.isFocused()) return;
    if (!matchId) {
      const match = addNewMatch(setup);
      setDraft('newMatch', null);
      if (!lastReset.current) return openLiveMatch(match.id);
      // After Save and add another, Start must belong to the day's first match, not its last.
      showSavedToast(match);
      const matches = selectTeamMatches(getData(), teamId);
      return openLiveMatch(findNextPreparedMatch(matches, match.date)!.id);
    }
    const command = { type: 'updateSetup', setup: syncSetupDate(setup) } as const;
    const result = runCommand(matchId, command, (_refusal, message) => {
      form.setError('halves', { message });
      return true;
    });
    if (!result) return;
    leaveScreen();
    showUndoToast(matchId);
  }

  function saveAndAddAnother(setup: MatchSetup): void {
    const previous = lastReset.current;
    if (previous && isDoubleTap(previous.atMs) && isDeepEqual(previous.values, form.getValues()))
      return;
    const match = addNewMatch(setup);
    const values = { ...form.getValues(), date: match.date, opponent: '', startTime: '' };
    lastReset.current = { atMs: match.createdAt, values };
    form.reset(values, { keepFieldsRef: true });
    form.setFocus('opponent');
    setDraft('newMatch', null);
    showSavedToast(match);
  }

  return (
    <Screen
      title={t(matchId ? 'match.edit' : 'matches.newMatch')}
      footer={
        <>
          <FormError message={errors.startingLineup?.message} />
          <View style={layout.columns}>
            {!matchId && (
              <Button
                testID="save-and-add-match"
                label={t('setup.saveAndAdd')}
                onPress={() => form.handleSubmit(saveAndAddAnother)()}
                style={layout.fill}
              />
            )}
            <Button
              testID="save-match"
              variant="primary"
              label={t('setup.saveMatch')}
              onPress={() => form.handleSubmit(saveMatch)()}
              style={layout.fill}
            />
          </View>
        </>
      }
    >
      <ScrollContent>
        <DetailsFields
          control={form.control}
          format={isStarted ? null : formation.format}
          isOpponentFocused={previousMatchId !== undefined}
          onFormatChange={selectFormat}
        />
        <MatchRules control={form.control} />
        {!isStarted && (
          <TeamFields
            control={form.control}
            teamId={teamId}
            formation={formation}
            onChange={updateTeam}
            onFillSlots={fillSlots}
            onReuseLastSquad={reuseLastSquad}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
