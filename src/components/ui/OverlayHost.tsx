import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';

import { useActions, useStores } from '@/context/appContext';
import type { Overlay } from '@/context/overlayStore';
import { useStoreState } from '@/context/store';
import { runIfCurrent } from '@/hooks/guards';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { colors } from '@/theme';

import { layout } from './layout';

const OverlayContext = createContext<Overlay | undefined>(undefined);

/**
 * Returns a function that closes the enclosing overlay and then runs action. It does nothing once
 * that overlay has closed, so a double tap acts once.
 */
export function useCloseAndRun(): (action?: () => void) => void {
  const { overlays } = useStores();
  const { closeOverlay } = useActions();
  const overlay = useContext(OverlayContext);
  return (action) =>
    runIfCurrent(overlays, overlay, () => {
      closeOverlay();
      action?.();
    });
}

/** Returns a function that opens a field's picker. A sheet that contains the field keeps its input. */
export function useOpenPicker(): (element: ReactElement) => void {
  const { openOverlay } = useActions();
  const overlay = useContext(OverlayContext);
  return (element) => openOverlay(element, overlay);
}

interface BackdropProps {
  children: ReactNode;
  /** Handles Android's Back and VoiceOver's escape gesture, which are otherwise ignored. */
  onRequestClose?(): void;
  /** Handles a tap outside the content. */
  onPress?(): void;
}

export function Backdrop({ children, onRequestClose, onPress }: BackdropProps) {
  useAndroidBack(() => {
    onRequestClose?.();
    return true;
  });
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={[layout.fill, styles.backdrop]}
    >
      <Pressable
        testID="backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

function renderOverlays(overlay?: Overlay | null, isCovered = false): ReactNode[] {
  if (!overlay) return [];
  return [
    ...renderOverlays(overlay.parent, true),
    <OverlayContext key={overlay.id} value={overlay}>
      <View style={isCovered ? layout.hidden : layout.fill}>{overlay.element}</View>
    </OverlayContext>,
  ];
}

/**
 * Draws the open sheet or dialog above children, in the same native window. A Modal would need its
 * own gesture root on Android, and iOS cannot present one while another is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const overlay = useStoreState(useStores().overlays);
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
        {renderOverlays(overlay)}
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, overflow: 'hidden' },
});
