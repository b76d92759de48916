import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useOvertimeCheck } from '@/components/clock/useOvertimeCheck';
import { Board } from '@/components/live/Board';
import { LiveMenu } from '@/components/live/LiveMenu';
import { MatchHeaderActions } from '@/components/match/MatchHeaderActions';
import { UndoButton } from '@/components/match/UndoButton';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { ScreenProps } from '@/context/routes';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchValue } from '@/hooks/useMatch';
import { getMatchTitle } from '@/locales/matchLabels';

export function LiveMatchScreen({ route, navigation }: ScreenProps<'LiveMatch'>) {
  const { matchId } = route.params;
  const { t } = useLocale();
  const { openOverlay, preloadOverlay } = useActions();
  const [size, handleLayout] = useLayoutSize();
  const opponent = useMatchValue(matchId, (match) => match.opponent);
  const nextRouteName = useMatchValue(matchId, ({ state, shootout }) =>
    state === 'finished' ? 'Summary' : shootout && 'Shootout',
  );

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useOvertimeCheck(matchId);

  useEffect(() => {
    if (nextRouteName) navigation.replace(nextRouteName, { matchId });
  }, [nextRouteName, matchId, navigation]);

  return (
    <Screen
      title={getMatchTitle(t, { opponent })}
      isFullBleed
      actions={
        <>
          <UndoButton matchId={matchId} />
          <MatchHeaderActions
            matchId={matchId}
            onMenuTouchStart={() => preloadOverlay(<LiveMenu matchId={matchId} />)}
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
