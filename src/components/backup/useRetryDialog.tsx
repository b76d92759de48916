import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';

import { Dialog } from '../ui/Dialog';

/** Returns a function that logs error and offers Try again. */
export function useRetryDialog() {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  return (error: unknown, title: string, message: string, retry: () => void): void => {
    console.error(error);
    openOverlay(
      <Dialog
        title={title}
        message={message}
        confirmLabel={t('common.tryAgain')}
        onConfirm={retry}
      />,
    );
  };
}
