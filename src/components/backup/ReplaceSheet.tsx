import type { RestoreSnapshot } from '@/context/backupActions';
import { useLocale } from '@/context/LocaleProvider';
import type { Backup } from '@/domain/backup/backup';
import { findDroppedMatches, findReplacedMatches } from '@/domain/merge/matchCopies';
import { LOCALES } from '@/locales/i18n';

import { AppText } from '../ui/AppText';
import { ContentsComparison } from './ContentsComparison';
import { DroppedMatchList, MatchList } from './MatchList';
import { ReviewSheet } from './ReviewSheet';

interface ReplaceSheetProps {
  file: Backup;
  snapshot: RestoreSnapshot;
  onConfirm(): void;
}

/** Confirms Replace everything, and names the played matches that it loses. */
export function ReplaceSheet({ file, snapshot, ...props }: ReplaceSheetProps) {
  const { t } = useLocale();
  const { device, keptMatches, nowMs } = snapshot;
  const { language } = file.settings;
  return (
    <ReviewSheet
      {...props}
      file={file}
      title={t('backup.replaceTitle')}
      message={t('backup.undoHint')}
      confirmLabel={t('backup.confirmReplace')}
      cancelLabel={t('common.back')}
      isDestructive
    >
      <ContentsComparison file={file} device={device} />
      {language !== device.settings.language && (
        <AppText testID="language-change" color="warning">
          {language === 'device'
            ? t('backup.languageFollowsDevice')
            : t('backup.languageChanges', { language: LOCALES[language].name })}
        </AppText>
      )}
      {device.unreadableRecords.length > 0 && (
        <AppText color="warning">{t('backup.replacesUnreadable')}</AppText>
      )}
      <DroppedMatchList
        items={findDroppedMatches(keptMatches, [...device.matches, ...file.matches])}
        nowMs={nowMs}
      />
      <MatchList
        testID="lost-matches"
        title={t('backup.lostMatches')}
        warning={t('backup.lostWarning')}
        items={findReplacedMatches(device.matches, file.matches, Date.parse(file.createdAt))}
        nowMs={nowMs}
      />
    </ReviewSheet>
  );
}
