import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { isDeepEqual } from '@/domain/equality';

import { createStore } from './store';

/** A touch that lasts longer opens a fresh overlay, whose initial state is current. */
const PRELOAD_TIMEOUT_MS = 700;

export interface Overlay {
  id: number;
  element: ReactElement;
  /** The overlay that shows again when this one closes. */
  parent?: Overlay;
}

/** Holds the one open sheet or dialog; opening another replaces it. */
export function createOverlayStore() {
  const store = createStore<Overlay | null>(null);
  const preloadedOverlay = createStore<Overlay | null>(null);
  let preloadTimer: ReturnType<typeof setTimeout> | undefined;
  let overlayCount = 0;

  function createOverlay(element: ReactElement, parent?: Overlay): Overlay {
    overlayCount += 1;
    return { id: overlayCount, element, parent };
  }

  function discardPreload(): void {
    clearTimeout(preloadTimer);
    preloadedOverlay.setState(null);
  }

  return {
    ...store,
    preloadedOverlay,
    discardPreload,
    /** Renders element hidden, so that an openOverlay with the same props only has to show it. */
    preloadOverlay(element: ReactElement): void {
      discardPreload();
      preloadTimer = setTimeout(discardPreload, PRELOAD_TIMEOUT_MS);
      preloadedOverlay.setState(createOverlay(element));
    },
    openOverlay(element: ReactElement, parent?: Overlay): void {
      Keyboard.dismiss();
      const preloaded = parent ? null : preloadedOverlay.getState();
      const isPreloaded =
        preloaded?.element.type === element.type &&
        isDeepEqual(preloaded.element.props, element.props);
      store.setState(isPreloaded ? preloaded : createOverlay(element, parent));
      discardPreload();
    },
    closeOverlay: () => store.setState(store.getState()?.parent ?? null),
  };
}
