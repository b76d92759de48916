import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { DoubleTapGuard } from '@/components/app/DoubleTapGuard';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { EventEditorScreen } from '@/screens/EventEditorScreen';
import { ImportSquadScreen } from '@/screens/ImportSquadScreen';
import { LiveMatchScreen } from '@/screens/LiveMatchScreen';
import { MatchSetupScreen } from '@/screens/MatchSetupScreen';
import { NewSeasonScreen } from '@/screens/NewSeasonScreen';
import { PlayerCardScreen } from '@/screens/PlayerCardScreen';
import { RotationScreen } from '@/screens/RotationScreen';
import { ShareScreen } from '@/screens/ShareScreen';
import { ShootoutScreen } from '@/screens/ShootoutScreen';
import { SummaryScreen } from '@/screens/SummaryScreen';
import { TimelineScreen } from '@/screens/TimelineScreen';
import { colors } from '@/theme';

import { HomeTabs } from './HomeTabs';
import type { StackParams } from '@/context/routes';
import { renderScreenScope } from './ScreenScope';

const Stack = createNativeStackNavigator<StackParams>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

/** With Metro's inlineRequires, getComponent defers a screen's modules until it is first opened. */
export function RootNavigator() {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <DoubleTapGuard>
        <OverlayHost>
          <Stack.Navigator
            screenLayout={renderScreenScope}
            screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
          >
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="MatchSetup" getComponent={() => MatchSetupScreen} />
            {/* The iOS back swipe would take over a drag that starts near the left edge. */}
            <Stack.Screen
              name="LiveMatch"
              getComponent={() => LiveMatchScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Rotation" getComponent={() => RotationScreen} />
            <Stack.Screen name="Shootout" getComponent={() => ShootoutScreen} />
            <Stack.Screen name="Timeline" getComponent={() => TimelineScreen} />
            <Stack.Screen name="EventEditor" getComponent={() => EventEditorScreen} />
            <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
            <Stack.Screen name="PlayerCard" getComponent={() => PlayerCardScreen} />
            <Stack.Screen name="Share" getComponent={() => ShareScreen} />
            <Stack.Screen name="NewSeason" getComponent={() => NewSeasonScreen} />
            <Stack.Screen name="ImportSquad" getComponent={() => ImportSquadScreen} />
          </Stack.Navigator>
        </OverlayHost>
      </DoubleTapGuard>
    </NavigationContainer>
  );
}
