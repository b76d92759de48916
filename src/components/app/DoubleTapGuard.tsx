import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, type RefObject, useContext, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useStores } from '@/context/appContext';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/guards';
import { sizes } from '@/theme';

import { layout } from '../ui/layout';

/** A change later than this after a touch began is not attributed to that touch. */
const MAX_TAP_AGE_MS = 700;

interface TouchStart {
  left: number;
  top: number;
  startedAtMs: number;
}

function TouchBlocker({ lastTouch }: { lastTouch: RefObject<TouchStart> }) {
  const { overlays, pressedToast } = useStores();
  const navigation = useContext(NavigationContainerRefContext);
  const [position, setPosition] = useState<{ left: number; top: number } | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function blockLastTouch(): void {
      const { left, top, startedAtMs } = lastTouch.current;
      if (Math.abs(Date.now() - startedAtMs) > MAX_TAP_AGE_MS) return;
      setPosition({ left, top });
      clearTimeout(timer);
      timer = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS);
    }
    const unsubscribeOverlays = overlays.subscribe(blockLastTouch);
    const unsubscribeNavigation = navigation?.addListener('state', blockLastTouch);
    const unsubscribeToasts = pressedToast.subscribe(blockLastTouch);
    return () => {
      unsubscribeToasts();
      unsubscribeOverlays();
      unsubscribeNavigation?.();
      clearTimeout(timer);
    };
  }, [overlays, pressedToast, navigation, lastTouch]);

  return (
    position && (
      <View testID="double-tap-guard" collapsable={false} style={[styles.blocker, position]} />
    )
  );
}

/**
 * When a tap opens or closes an overlay or a screen, or closes a toast, absorbs further touches at
 * that point for DOUBLE_TAP_INTERVAL_MS. A second tap would hit whatever has appeared there.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const lastTouch = useRef({ left: 0, top: 0, startedAtMs: -Infinity });

  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    lastTouch.current = {
      left: nativeEvent.pageX,
      top: nativeEvent.pageY,
      startedAtMs: Date.now(),
    };
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={recordTouch} style={[layout.fill, styles.root]}>
      {children}
      <TouchBlocker lastTouch={lastTouch} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
  },
});
