import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { MatchProps } from '@/hooks/useMatch';

import { UndoDialog } from '../clock/UndoDialog';
import { IconButton } from '../ui/Button';
import { UndoIcon } from '../ui/icons';

/** While mounted, it also asks the question of an Undo that comes from a toast. */
export function UndoButton({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { undoStep, openOverlay, retireOtherToasts, subscribeToUndoQuestions } = useActions();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) retireOtherToasts(matchId);
  }, [isFocused, matchId, retireOtherToasts]);
  useEffect(
    () => subscribeToUndoQuestions((step) => openOverlay(<UndoDialog transaction={step} />)),
    [openOverlay, subscribeToUndoQuestions],
  );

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
