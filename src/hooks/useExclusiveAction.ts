import { useRef } from 'react';

import { useActions } from '@/context/appContext';

/**
 * Returns a function that runs action unless an earlier one is still pending, and shows
 * errorMessage if it rejects. The share sheet and the document picker reject a second request.
 */
export function useExclusiveAction() {
  const { showToast } = useActions();
  const isPending = useRef(false);
  return async (action: () => Promise<void>, errorMessage: string): Promise<void> => {
    if (isPending.current) return;
    isPending.current = true;
    await action().catch(() => showToast({ message: errorMessage, isError: true }));
    isPending.current = false;
  };
}
