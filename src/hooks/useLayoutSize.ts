import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/board/geometry';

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
