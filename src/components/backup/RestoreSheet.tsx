import { useState } from 'react';

import type { RestoreSnapshot } from '@/context/backupActions';
import { useLocale } from '@/context/LocaleProvider';
import type { Backup } from '@/domain/backup/backup';
import { findDroppedMatches } from '@/domain/merge/matchCopies';
import { mergeBackup } from '@/domain/merge/mergeBackup';
import { DEFAULT_CHOICES, type MergeOptions } from '@/domain/merge/mergeTypes';
import { hasFailedRead } from '@/domain/merge/mergeUnreadable';

import { Button } from '../ui/Button';
import { useOpenPicker } from '../ui/OverlayHost';
import { ContentsComparison } from './ContentsComparison';
import { DroppedMatchList, MatchList } from './MatchList';
import { MergeChanges } from './MergeChanges';
import { ReplaceSheet } from './ReplaceSheet';
import { ReviewSheet } from './ReviewSheet';

interface RestoreSheetProps {
  file: Backup;
  snapshot: RestoreSnapshot;
  onMerge(options: MergeOptions): void;
  onReplace(): void;
  /** Reads the device's data again. */
  onRetry(): void;
}

/** Previews the merge of a backup or a sent match. */
export function RestoreSheet({ file, snapshot, onMerge, onReplace, onRetry }: RestoreSheetProps) {
  const { t } = useLocale();
  const openNestedOverlay = useOpenPicker();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const { device, keptMatches, nowMs } = snapshot;
  const isBackup = file.kind === 'backup';
  const title = t(isBackup ? 'backup.restoreTitle' : 'backup.addMatchTitle');
  const replaceButton = isBackup && (
    <Button
      testID="replace-everything"
      variant="link"
      label={t('backup.replace')}
      onPress={() =>
        openNestedOverlay(<ReplaceSheet file={file} snapshot={snapshot} onConfirm={onReplace} />)
      }
    />
  );

  if (hasFailedRead(device)) {
    return (
      <ReviewSheet
        file={file}
        title={title}
        message={t('backup.mergeBlocked')}
        confirmLabel={t('common.tryAgain')}
        onConfirm={onRetry}
      >
        <ContentsComparison file={file} device={device} />
        {replaceButton}
      </ReviewSheet>
    );
  }

  const options = { ...choices, nowMs, defaultTeamName: t('match.unnamedTeam') };
  const result = mergeBackup(device, file, options);
  const { hasChanges } = result;
  const droppedMatches = hasChanges
    ? findDroppedMatches(keptMatches, [...device.matches, ...result.data.matches])
    : [];
  const hasOtherCopies = result.conflicts.length + result.skippedMatches.length > 0;
  const { addedMatches, addedPlayers } = result;
  // The lists can be scrolled out of view, so the button repeats their main count.
  const addLabel =
    addedMatches.length > 0
      ? t('backup.addMatches', { count: addedMatches.length })
      : t(addedPlayers.length > 0 ? 'backup.confirmMerge' : 'backup.confirmUpdate');
  const changeKey = droppedMatches.length > 0 ? 'backup.discardsKeptData' : 'backup.mergeHint';
  const noChangeKey = hasOtherCopies ? 'backup.keepsDeviceCopies' : 'backup.nothingNew';
  return (
    <ReviewSheet
      file={file}
      title={title}
      message={t(hasChanges ? changeKey : noChangeKey)}
      confirmLabel={hasChanges ? addLabel : t('common.done')}
      isDestructive={droppedMatches.length > 0}
      onConfirm={() => onMerge(options)}
    >
      <DroppedMatchList items={droppedMatches} nowMs={nowMs} />
      {isBackup && <ContentsComparison file={file} device={device} />}
      {!isBackup && !hasOtherCopies && addedMatches.length + result.updatedMatches.length === 0 && (
        <MatchList
          testID="known-matches"
          title={t('backup.deviceCopy')}
          items={file.matches}
          nowMs={nowMs}
        />
      )}
      <MergeChanges
        result={result}
        deviceTeams={device.teams}
        choices={choices}
        nowMs={nowMs}
        onChange={setChoices}
      />
      {replaceButton}
    </ReviewSheet>
  );
}
