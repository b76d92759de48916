import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, LaunchIndicator, OpenFailure } from '@/components/app/RecoveryScreens';
import { useData } from '@/context/appContext';
import { AppProvider } from '@/context/AppProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { colors } from '@/theme';

function AppContent() {
  const status = useData((state) => state.status);
  useEffect(() => hideSplashScreen(), []);
  return <ErrorBoundary>{status === 'ready' ? <RootNavigator /> : <OpenFailure />}</ErrorBoundary>;
}

export default function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <AppProvider services={services} fallback={<LaunchIndicator />}>
          {(areFontsLoaded || fontError) && <AppContent />}
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
