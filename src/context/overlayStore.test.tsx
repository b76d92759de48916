import { Text } from 'react-native';

import { createOverlayStore } from './overlayStore';

jest.useFakeTimers();

test.each([
  { testID: 'first', delayMs: 100, isReused: true },
  { testID: 'second', delayMs: 100, isReused: false },
  { testID: 'first', delayMs: 2000, isReused: false },
])(
  'opening $testID after $delayMs ms reuses the preloaded overlay: $isReused',
  ({ testID, delayMs, isReused }) => {
    const overlays = createOverlayStore();
    overlays.preloadOverlay(<Text testID="first" />);
    const preloaded = overlays.preloadedOverlay.getState();
    expect(overlays.getState()).toBeNull();
    jest.advanceTimersByTime(delayMs);
    overlays.openOverlay(<Text testID={testID} />);

    expect(overlays.getState() === preloaded).toBe(isReused);
    expect(overlays.preloadedOverlay.getState()).toBeNull();
  },
);
