import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** handler returns true to consume the back press. The latest registered handler runs first. */
export function useAndroidBack(handler: () => boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  }, [handler]);
}
