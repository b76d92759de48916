import { type ReactNode, useDeferredValue } from 'react';

/** Mounts children after the screen's first frame. For content that starts outside the window. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
