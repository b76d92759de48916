import { useLocale } from '@/context/LocaleProvider';

import { IconButton } from '../ui/Button';
import { FolderOpenIcon } from '../ui/icons';
import { useRestore } from './useRestore';

/** Opens a sent match or a backup. */
export function OpenFileButton() {
  const { t } = useLocale();
  const { openFile } = useRestore();
  return (
    <IconButton
      testID="open-file"
      icon={FolderOpenIcon}
      label={t('backup.openFile')}
      onPress={openFile}
    />
  );
}
