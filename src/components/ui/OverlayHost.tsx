import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useSyncExternalStore,
} from 'react';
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

/** Returns a function that gives a control's props to open element, preloaded at touch-down. */
export function useOverlayTrigger() {
  const { openOverlay, preloadOverlay } = useActions();
  return (element: ReactElement) => ({
    onTouchStart: () => preloadOverlay(element),
    onPress: () => openOverlay(element),
  });
}

/** True while the enclosing overlay is rendered hidden, before it opens. */
export function useIsPreloaded(): boolean {
  const { subscribe, getState } = useStores().preloadedOverlay;
  const overlay = useContext(OverlayContext);
  return useSyncExternalStore(subscribe, () => getState() === overlay);
}

interface BackdropProps {
  children: ReactNode;
  /** Handles Android's Back and VoiceOver's escape gesture, which are otherwise ignored. */
  onRequestClose?(): void;
  /** Handles a tap outside the content. */
  onPress?(): void;
}

export function Backdrop({ children, onRequestClose, onPress }: BackdropProps) {
  const isPreloaded = useIsPreloaded();
  useAndroidBack(() => {
    if (isPreloaded) return false;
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

function listOverlays(overlay?: Overlay | null): Overlay[] {
  return overlay ? [...listOverlays(overlay.parent), overlay] : [];
}

function OverlayStack() {
  const { overlays, preloadedOverlay } = useStores();
  const current = useStoreState(overlays);
  const preloaded = useStoreState(preloadedOverlay);
  return [...listOverlays(current), ...listOverlays(preloaded)].map((overlay) => (
    <OverlayContext key={overlay.id} value={overlay}>
      <View style={overlay === current ? layout.fill : layout.hidden}>{overlay.element}</View>
    </OverlayContext>
  ));
}

/**
 * Draws the open sheet or dialog above children, in the same native window. A Modal would need its
 * own gesture root on Android, and iOS cannot present one while another is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const { overlays } = useStores();
  const isOpen = useSyncExternalStore(overlays.subscribe, () => overlays.getState() !== null);
  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={isOpen ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}
      >
        {children}
      </View>
      {/* Always mounted, because a new KeyboardAvoidingView misses a keyboard that is already open. */}
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal={isOpen}
        style={[StyleSheet.absoluteFill, layout.pointerEventsBoxNone]}
      >
        <OverlayStack />
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, overflow: 'hidden' },
});
