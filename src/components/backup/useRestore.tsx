import { useActions, useI18n } from '@/context/appContext';
import type { RestoreSnapshot } from '@/context/backupActions';
import { useLocale } from '@/context/LocaleProvider';
import type { Backup } from '@/domain/backup/backup';
import { MAX_BACKUP_MB } from '@/domain/backup/limits';
import { useExclusiveAction } from '@/hooks/guards';
import { RestoreError } from '@/services/storage/activation';
import { TimeoutError } from '@/services/storage/timeout';

import { Dialog, ProgressDialog } from '../ui/Dialog';
import { RestoreSheet } from './RestoreSheet';
import { useRetryDialog } from './useRetryDialog';

const RESULT_KEYS = {
  backup: { changed: 'backup.restored', unchanged: 'backup.restoredUnchanged' },
  match: { changed: 'backup.matchAdded', unchanged: 'backup.matchUnchanged' },
} as const;

function getFailureKey(error: unknown) {
  if (error instanceof RangeError) return 'backup.mergeTooLarge';
  if (error instanceof TimeoutError) return 'backup.restoreTimedOut';
  if (!(error instanceof RestoreError)) return 'backup.restoreFailed';
  if (error.mayHaveChanged) return 'backup.restoreUncertain';
  return error.hasTimedOut ? 'backup.restoreTimedOut' : 'backup.restoreFailed';
}

export function useRestore() {
  const { t } = useLocale();
  // After a switch the data may have another language than t.
  const i18n = useI18n();
  const actions = useActions();
  const runExclusively = useExclusiveAction();
  const offerRetry = useRetryDialog();

  /** Blocks input while operation runs, and offers Try again if it rejects. */
  function runStep<Result>(
    message: string,
    operation: () => Promise<Result>,
    onSuccess: (result: Result) => void,
  ): void {
    actions.openOverlay(<ProgressDialog message={message} />);
    operation().then(onSuccess, (error: unknown) =>
      offerRetry(error, t('backup.restoreFailedTitle'), t(getFailureKey(error)), () =>
        runStep(message, operation, onSuccess),
      ),
    );
  }

  function runDatasetSwitch<Result>(
    operation: () => Promise<Result>,
    getMessage: (result: Result) => string,
  ): void {
    // A toast's Undo refers to the data that is being replaced.
    actions.hideToast();
    runStep(t('backup.restoring'), operation, (result) => {
      actions.closeOverlay();
      actions.showToast({ message: getMessage(result) });
    });
  }

  function reviewFile(file: Backup): void {
    runStep(t('backup.reading'), actions.loadRestoreSnapshot, (snapshot: RestoreSnapshot) =>
      actions.openOverlay(
        <RestoreSheet
          file={file}
          snapshot={snapshot}
          onRetry={() => reviewFile(file)}
          onMerge={(options) =>
            runDatasetSwitch(
              () => actions.mergeBackup(file, options),
              (hasChanges) => t(RESULT_KEYS[file.kind][hasChanges ? 'changed' : 'unchanged']),
            )
          }
          onReplace={() =>
            runDatasetSwitch(
              () => actions.restoreBackup(file),
              () => i18n.t('backup.restored'),
            )
          }
        />,
      ),
    );
  }

  async function pickFile(): Promise<void> {
    const result = await actions.pickBackup(() =>
      actions.openOverlay(<ProgressDialog message={t('backup.reading')} />),
    );
    if (!result) return;
    if (result.ok) return reviewFile(result.value);
    actions.closeOverlay();
    actions.showToast({
      message: t(`backup.${result.reason}`, { limit: MAX_BACKUP_MB }),
      isError: true,
    });
  }

  function openFile(): void {
    void runExclusively(
      () =>
        pickFile().catch((error: unknown) =>
          offerRetry(error, t('backup.restoreFailedTitle'), t('backup.readFailed'), openFile),
        ),
      t('backup.readFailed'),
    );
  }

  const confirmDatasetSwap = (action: 'undo' | 'redo') =>
    actions.openOverlay(
      <Dialog
        title={t(`backup.${action}Restore`)}
        caption={t(`backup.${action}RestoreHint`)}
        message={t('backup.swapHint')}
        confirmLabel={t('backup.confirmRestore')}
        onConfirm={() =>
          runDatasetSwitch(actions.toggleRestore, () =>
            i18n.t(action === 'undo' ? 'backup.restoreUndone' : 'backup.restored'),
          )
        }
      />,
    );

  return { openFile, confirmDatasetSwap };
}
