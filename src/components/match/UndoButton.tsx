import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { MatchProps } from '@/hooks/useMatch';

import { IconButton } from '../ui/Button';
import { UndoIcon } from '../ui/icons';

export function UndoButton({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { undoStep } = useActions();
  return (
    <IconButton
      testID="undo"
      ignoresDoubleTap
      icon={UndoIcon}
      label={t('common.undo')}
      onPress={() => undoStep(matchId)}
    />
  );
}
