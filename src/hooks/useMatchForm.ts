import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useActions } from '@/context/appContext';
import type { DataState } from '@/context/dataStore';
import { selectMatch } from '@/context/selectors';
import { getFormations } from '@/domain/formations/presets';
import {
  createMatchFormSchema,
  getDefaultMatchValues,
  getMatchValues,
  type MatchDraft,
  type MatchFormValues,
  normalizeTeam,
  type TeamValues,
} from '@/domain/forms/matchForm';
import { compareMatches, type Match } from '@/domain/match/match';
import {
  getMainGoalkeeperId,
  getReusablePlayers,
  proposeLineup,
  proposeNextTeam,
  sortByPreviousCourtTime,
} from '@/domain/match/proposals';
import { getActivePlayers } from '@/domain/squad/player';
import { formatLocalDate } from '@/domain/time';
import type { StackParams } from '@/context/routes';

import { useDescribeError } from './useDescribeError';

type Params = StackParams['MatchSetup'];

function getInitialValues(
  state: DataState,
  { matchId, previousMatchId }: Params,
  draft: MatchDraft | null,
): MatchFormValues {
  const today = formatLocalDate(Date.now());
  if (matchId) return getMatchValues(selectMatch(state, matchId));
  if (draft && draft.previousMatchId === previousMatchId) {
    // The squad and the date may have changed since the draft was left.
    const { values } = draft;
    const players = getActivePlayers(state.players).flatMap(({ id, name }) =>
      values.players
        .filter(({ playerId }) => playerId === id)
        .map((player) => ({ ...player, name })),
    );
    return {
      ...values,
      ...normalizeTeam({ ...values, players }),
      date: values.date < today ? today : values.date,
    };
  }
  if (!previousMatchId) return getDefaultMatchValues(today);
  const match = selectMatch(state, previousMatchId);
  const values = getMatchValues(match);
  // Slots that were dragged belong to that match alone.
  const formation =
    getFormations(match.format, state.formations).find(({ id }) => id === match.formationId) ??
    values.formation;
  return {
    ...values,
    ...proposeNextTeam(match, state.players, state.nowMs),
    formation,
    opponent: '',
    date: today,
  };
}

function findLastMatch({ matches }: DataState, excludedId: string | undefined): Match | undefined {
  const candidates = [...matches.values()].filter(({ id }) => id !== excludedId);
  return candidates.sort(compareMatches)[0];
}

export function useMatchForm(params: Params) {
  const { getData, getDraft, setDraft, getMatch } = useActions();
  const [{ defaultValues, lastMatch, isStarted }] = useState(() => ({
    defaultValues: getInitialValues(getData(), params, getDraft('newMatch')),
    lastMatch: findLastMatch(getData(), params.matchId),
    isStarted: params.matchId !== undefined && getMatch(params.matchId).state !== 'setup',
  }));
  const form = useForm({
    resolver: zodResolver(createMatchFormSchema(isStarted, useDescribeError())),
    defaultValues,
  });
  const [formation, players, startingLineup] = useWatch({
    control: form.control,
    name: ['formation', 'players', 'startingLineup'],
  });

  const { subscribe } = form;
  useEffect(() => {
    if (params.matchId) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        setDraft('newMatch', {
          previousMatchId: params.previousMatchId,
          values: { ...values },
        }),
    });
  }, [subscribe, setDraft, params]);

  function updateTeam(changes: Partial<TeamValues>): void {
    const team = normalizeTeam({ ...form.getValues(), ...changes });
    form.setValue('formation', team.formation);
    form.setValue('players', team.players);
    form.setValue('startingLineup', team.startingLineup);
    if (form.formState.isSubmitted) void form.trigger();
  }

  function fillSlots(): void {
    const { nowMs } = getData();
    const goalkeeperId = lastMatch && getMainGoalkeeperId(lastMatch, nowMs);
    const candidates = params.previousMatchId
      ? sortByPreviousCourtTime(players, getMatch(params.previousMatchId), nowMs)
      : players;
    updateTeam({
      startingLineup: proposeLineup(startingLineup, formation.format, candidates, goalkeeperId),
    });
  }

  function reusePlayers(match: Match): void {
    const state = getData();
    updateTeam({ players: getReusablePlayers(match, state.players, state.nowMs) });
  }

  return {
    form,
    team: { formation, players, startingLineup },
    isStarted,
    updateTeam,
    fillSlots,
    reuseLastSquad: lastMatch && (() => reusePlayers(lastMatch)),
  };
}
