import { CommonActions } from '@react-navigation/native';

import { useActions } from '@/context/appContext';
import { selectTeamMatches } from '@/context/selectors';
import { findNextPreparedMatch } from '@/domain/schedule/schedule';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Returns a function that opens Live Match directly above the tabs, to which Back then leads. */
export function useOpenLiveMatch(): (matchId: string) => void {
  const navigation = useAppNavigation();
  return (matchId) =>
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { key: routes[0]?.key, name: 'Home' },
          { name: 'LiveMatch', params: { matchId } },
        ],
      }),
    );
}

/** Returns a function that opens the next prepared match of a match's day, or else the form. */
export function useOpenNextMatch(): (previousMatchId: string) => void {
  const { getData, getMatch } = useActions();
  const navigation = useAppNavigation();
  const openLiveMatch = useOpenLiveMatch();
  return (previousMatchId) => {
    const { teamId, date } = getMatch(previousMatchId);
    const nextMatch = findNextPreparedMatch(selectTeamMatches(getData(), teamId), date);
    if (nextMatch) openLiveMatch(nextMatch.id);
    else navigation.navigate('MatchSetup', { previousMatchId });
  };
}
