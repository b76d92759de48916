import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useActions, useStores } from '@/context/appContext';
import { isOvertimeExcessive } from '@/domain/match/clock';
import type { Match } from '@/domain/match/match';

import { useLiveCommands } from '../live/useLiveCommands';
import { openTrimDialog } from './overrunDialogs';

/** Asks about a half that has run far over, on opening and whenever the app becomes active. */
export function useOvertimeCheck(matchId: string): void {
  const app = useActions();
  const { overlays } = useStores();
  const navigation = useNavigation();
  const { runLiveCommand } = useLiveCommands(matchId);
  // A question that was closed without an answer is not repeated until the match changes.
  const askedMatch = useRef<Match>(undefined);

  const checkOvertime = useEffectEvent(() => {
    if (!navigation.isFocused() || overlays.getState()) return;
    const nowMs = app.syncTime();
    const match = app.getMatch(matchId);
    if (!isOvertimeExcessive(match, nowMs) || askedMatch.current === match) return;
    askedMatch.current = match;
    openTrimDialog(app, match, runLiveCommand);
  });

  useEffect(() => {
    checkOvertime();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') checkOvertime();
    });
    return () => subscription.remove();
  }, []);
}
