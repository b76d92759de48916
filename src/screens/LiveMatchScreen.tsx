import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect } from 'react';
import { AppState, View } from 'react-native';

import { Board } from '@/components/live/Board';
import { LiveMenu } from '@/components/live/LiveMenu';
import { useEndHalf } from '@/components/live/useEndHalf';
import { getMatchTitle } from '@/locales/matchLabels';
import { MatchHeaderActions } from '@/components/match/MatchHeaderActions';
import { UndoButton } from '@/components/match/UndoButton';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchValue } from '@/hooks/useMatch';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { ScreenProps } from '@/context/routes';

export function LiveMatchScreen({ route, navigation }: ScreenProps<'LiveMatch'>) {
  const { matchId } = route.params;
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const offerTrimIfExcessive = useStableCallback(useEndHalf(matchId).offerTrimIfExcessive);
  const [size, handleLayout] = useLayoutSize();
  const opponent = useMatchValue(matchId, (match) => match.opponent);
  const isFinished = useMatchValue(matchId, (match) => match.state === 'finished');

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isFinished) navigation.replace('Summary', { matchId });
  }, [isFinished, matchId, navigation]);

  useEffect(offerTrimIfExcessive, [offerTrimIfExcessive]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') offerTrimIfExcessive();
      });
      return () => subscription.remove();
    }, [offerTrimIfExcessive]),
  );

  return (
    <Screen
      title={getMatchTitle(t, { opponent })}
      isFullBleed
      actions={
        <>
          <UndoButton matchId={matchId} />
          <MatchHeaderActions
            matchId={matchId}
            onOpenMenu={() => openOverlay(<LiveMenu matchId={matchId} />)}
          />
        </>
      }
    >
      <View testID="board" onLayout={handleLayout} style={layout.fill}>
        {size && <Board matchId={matchId} size={size} />}
      </View>
    </Screen>
  );
}
