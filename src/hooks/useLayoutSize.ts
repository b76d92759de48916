import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/board/geometry';

/** A header, a footer with one button, and one input with its padding. */
const MIN_FORM_HEIGHT = 190;

/** Returns a view's last non-empty size, null before its first layout, and its onLayout handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}

/**
 * Returns whether a view is lower than MIN_FORM_HEIGHT, as it is above a phone's keyboard in
 * landscape, and its onLayout handler.
 */
export function useIsCompactHeight(): [boolean, (event: LayoutChangeEvent) => void] {
  const [isCompact, setIsCompact] = useState(false);
  return [
    isCompact,
    ({ nativeEvent: { layout } }) =>
      setIsCompact(layout.height > 0 && layout.height < MIN_FORM_HEIGHT),
  ];
}
