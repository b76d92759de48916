import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useActions, useData } from '@/context/appContext';
import type { DataState } from '@/context/dataStore';
import { useLocale } from '@/context/LocaleProvider';
import type { StackParams } from '@/context/routes';
import { selectSquad, selectTeam, selectTeamMatches } from '@/context/selectors';
import {
  type DefaultsContext,
  getNewMatchRotation,
  getNewMatchValues,
  restoreDraft,
} from '@/domain/forms/matchDefaults';
import { isDeepEqual } from '@/domain/equality';
import {
  createMatchFormSchema,
  getMatchValues,
  normalizeTeam,
  type TeamValues,
} from '@/domain/forms/matchForm';
import { findRosterEntry, type Match } from '@/domain/match/match';
import { findLastSquadMatch, getReusablePlayers, proposeLineup } from '@/domain/match/proposals';
import { createMatch, type MatchSetup } from '@/domain/match/setup';
import { formatLocalDate } from '@/domain/time';
import { createId } from '@/services/createId';

import { createLazyResolver } from './createLazyResolver';
import { useDescribeError } from './useDescribeError';
import { useStableCallback } from './useStableCallback';

type Params = StackParams['MatchSetup'];

function selectTeamId(state: DataState, { matchId, previousMatchId }: Params): string {
  return state.matches.get(matchId ?? previousMatchId ?? '')?.teamId ?? selectTeam(state).id;
}

function selectContext(state: DataState, params: Params): DefaultsContext {
  const teamId = selectTeamId(state, params);
  return {
    squad: selectSquad(state, teamId),
    matches: selectTeamMatches(state, teamId).filter(({ id }) => id !== params.matchId),
    formations: state.formations,
    previousMatch: state.matches.get(params.previousMatchId ?? ''),
    nowMs: state.nowMs,
  };
}

export function useMatchForm(params: Params) {
  const { matchId, previousMatchId } = params;
  const { today, language } = useLocale();
  const { getData, getDraft, setDraft, getMatch, addMatch, syncTime } = useActions();
  const teamId = useData((state) => selectTeamId(state, params));
  const hasOtherMatch = useData(
    (state) => selectTeamMatches(state, teamId).length > (matchId ? 1 : 0),
  );
  const [editedMatch] = useState(() => (matchId ? getMatch(matchId) : undefined));
  const [defaultValues] = useState(() => {
    if (editedMatch) return getMatchValues(editedMatch, language);
    const context = { ...selectContext(getData(), params), language };
    const draft = getDraft('newMatch');
    const isDraftCurrent = draft && draft.previousMatchId === previousMatchId;
    return isDraftCurrent ? restoreDraft(draft, context) : getNewMatchValues(context);
  });
  const isStarted = !!editedMatch && editedMatch.state !== 'setup';
  const isDateAutomatic = editedMatch?.isDateAutomatic ?? true;
  const describeError = useDescribeError();
  const form = useForm({
    resolver: createLazyResolver(() => createMatchFormSchema(isStarted, describeError)),
    defaultValues,
  });
  const { control, subscribe, getValues, setValue } = form;
  const formation = useWatch({ control, name: 'formation' });

  useEffect(() => {
    if (matchId) return;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const squad = selectSquad(getData(), teamId);
        setDraft('newMatch', { previousMatchId, values: { ...values }, today, squad });
      },
    });
  }, [subscribe, getData, setDraft, matchId, previousMatchId, teamId, today]);

  const previousToday = useRef(today);
  useEffect(() => {
    const isOutdated =
      previousToday.current !== today && getValues('date') === previousToday.current;
    if (isDateAutomatic && isOutdated) setValue('date', today);
    previousToday.current = today;
  }, [getValues, setValue, isDateAutomatic, today]);

  /** The store's date changes at a tick, so it can be up to one idle tick late after midnight. */
  function syncSetupDate(setup: MatchSetup): MatchSetup {
    const date = formatLocalDate(syncTime());
    return isDateAutomatic && setup.date === today ? { ...setup, date } : setup;
  }

  function addNewMatch(setup: MatchSetup): Match {
    const match = {
      ...createMatch(createId(), teamId, syncSetupDate(setup), getData().nowMs),
      rotation: getNewMatchRotation(selectContext(getData(), params)),
    };
    addMatch(match);
    return match;
  }

  function updateTeam(changes: Partial<TeamValues>): void {
    const team = normalizeTeam({ ...getValues(), ...changes });
    for (const name of ['formation', 'players', 'startingLineup'] as const) {
      if (isDeepEqual(team[name], getValues(name))) continue;
      setValue(name, team[name], { shouldDirty: !!matchId });
    }
    if (form.getFieldState('startingLineup').invalid) void form.trigger();
  }

  // An import, or its Undo, changes the squad while the form is open.
  const squad = useData((state) => selectSquad(state, teamId));
  const previousSquad = useRef(squad);
  const syncPlayers = useStableCallback(() => {
    const draft = { previousMatchId, values: getValues(), today, squad: previousSquad.current };
    updateTeam({ players: restoreDraft(draft, selectContext(getData(), params)).players });
  });
  useEffect(() => {
    if (!isStarted && squad !== previousSquad.current) syncPlayers();
    previousSquad.current = squad;
  }, [isStarted, squad, syncPlayers]);

  function fillSlots(): void {
    const context = selectContext(getData(), params);
    const presentPlayers = getValues('players').filter(
      ({ playerId }) => !(editedMatch && findRosterEntry(editedMatch, playerId)?.isLateArrival),
    );
    const values = { ...getValues(), players: presentPlayers };
    updateTeam({ startingLineup: proposeLineup(values, context, context.previousMatch) });
  }

  function reuseLastSquad(): void {
    const context = selectContext(getData(), params);
    const match = findLastSquadMatch(context.matches)!;
    updateTeam({ players: getReusablePlayers(match, getValues('date'), context) });
  }

  return {
    form,
    teamId,
    formation,
    isStarted,
    syncSetupDate,
    addNewMatch,
    updateTeam,
    fillSlots,
    reuseLastSquad: hasOtherMatch ? reuseLastSquad : undefined,
  };
}
