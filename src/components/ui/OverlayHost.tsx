import { createContext, type ReactNode, useCallback, useContext } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useStoreState } from '@/context/store';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { colors } from '@/theme';

import { layout } from './layout';

const OverlayIdContext = createContext<number | null>(null);

/**
 * Returns a function that closes the enclosing overlay and then runs action. It does nothing once
 * that overlay has closed, so a double tap acts once.
 */
export function useCloseAndRun(): (action?: () => void) => void {
  const { overlays } = useActions();
  const overlayId = useContext(OverlayIdContext);
  return (action) => {
    if (overlays.getState()?.id !== overlayId) return;
    overlays.closeOverlay();
    action?.();
  };
}

interface BackdropProps {
  children: ReactNode;
  /** Ignores the back button and taps outside the content. */
  isBlocking?: boolean;
  /** A tap outside the content only closes the keyboard. */
  hasUnsavedInput?: boolean;
}

export function Backdrop({ children, isBlocking, hasUnsavedInput }: BackdropProps) {
  const { closeOverlay } = useActions();
  const requestClose = useCallback(() => {
    if (!isBlocking) closeOverlay();
    return true;
  }, [isBlocking, closeOverlay]);
  useAndroidBack(requestClose);
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={requestClose}
      style={[layout.fill, styles.backdrop]}
    >
      <Pressable
        testID="backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={hasUnsavedInput ? Keyboard.dismiss : requestClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

/**
 * Draws the open sheet or dialog above children, in the same native window. A Modal would need its
 * own gesture root on Android, and iOS cannot present one while another is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const overlay = useStoreState(useActions().overlays);
  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={overlay ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}
      >
        {children}
      </View>
      {/* Always mounted, because a new KeyboardAvoidingView misses a keyboard that is already open. */}
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal={overlay !== null}
        style={[StyleSheet.absoluteFill, layout.pointerEventsBoxNone]}
      >
        {overlay && (
          <OverlayIdContext key={overlay.id} value={overlay.id}>
            {overlay.element}
          </OverlayIdContext>
        )}
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, overflow: 'hidden' },
});
