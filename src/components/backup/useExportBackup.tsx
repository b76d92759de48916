import { useState } from 'react';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useExclusiveAction } from '@/hooks/guards';
import { TimeoutError } from '@/services/storage/timeout';

import { Dialog } from '../ui/Dialog';
import { useRetryDialog } from './useRetryDialog';

function getFailureKey(error: unknown) {
  if (error instanceof TimeoutError) return 'backup.readTimedOut';
  return error instanceof RangeError ? 'backup.exportTooLarge' : 'backup.exportFailed';
}

export function useExportBackup() {
  const { t } = useLocale();
  const actions = useActions();
  const runExclusively = useExclusiveAction();
  const offerRetry = useRetryDialog();
  const [isExporting, setIsExporting] = useState(false);

  async function shareBackup(): Promise<void> {
    const { shareResult, createdAt, isIncomplete } = await actions.exportBackup();
    if (shareResult === 'cancelled') return;
    if (isIncomplete) actions.showToast({ message: t('backup.incomplete'), isError: true });
    if (shareResult === 'shared') return;
    actions.openOverlay(
      <Dialog
        title={t('backup.confirmSavedTitle')}
        message={t('backup.confirmSavedMessage')}
        confirmLabel={t('backup.confirmSaved')}
        cancelLabel={t('backup.denySaved')}
        onConfirm={() => actions.recordBackup(createdAt)}
      />,
    );
  }

  function exportBackup(): void {
    void runExclusively(async () => {
      setIsExporting(true);
      await shareBackup().catch((error: unknown) =>
        offerRetry(error, t('backup.exportFailedTitle'), t(getFailureKey(error)), exportBackup),
      );
      setIsExporting(false);
    }, t('backup.exportFailed'));
  }

  return { exportBackup, isExporting };
}
