import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { createStore } from './store';

export interface Overlay {
  id: number;
  element: ReactElement;
  /** The overlay that shows again when this one closes. */
  parent?: Overlay;
}

/** Holds the one open sheet or dialog; opening another replaces it. */
export function createOverlayStore() {
  const store = createStore<Overlay | null>(null);
  let openCount = 0;

  return {
    ...store,
    openOverlay(element: ReactElement, parent?: Overlay): void {
      Keyboard.dismiss();
      openCount += 1;
      store.setState({ id: openCount, element, parent });
    },
    closeOverlay: () => store.setState(store.getState()?.parent ?? null),
  };
}
