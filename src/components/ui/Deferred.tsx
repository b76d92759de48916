import type { ReactNode } from 'react';

import { useIncrementalCount } from '@/hooks/useIncrementalCount';

/** Mounts children after the screen's first frame. For content that starts outside the window. */
export function Deferred({ children }: { children: ReactNode }) {
  return useIncrementalCount(1, 1) > 0 && children;
}
