import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';

import { Button } from '../ui/Button';
import { TrashIcon } from '../ui/icons';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { ThrowButtons, ThrowerGrid } from './ThrowControls';

interface ThrowSheetProps {
  title: string;
  match: Match;
  throwIndex: number;
}

/** Corrects a throw that has been logged. Choosing another thrower saves at once. */
export function ThrowSheet({ title, match, throwIndex }: ThrowSheetProps) {
  const { t } = useLocale();
  const { runCommand, showUndoToast } = useActions();
  const closeAndRun = useCloseAndRun();
  const attempt = match.shootout!.throws[throwIndex]!;
  const runCorrection = (command: Command) =>
    closeAndRun(() => runCommand(match.id, command) && showUndoToast(match.id));
  const editThrow = (changes: Partial<typeof attempt>) =>
    runCorrection({ type: 'editThrow', throwIndex, ...attempt, ...changes });
  return (
    <Sheet title={title} caption={t(attempt.isGoal ? 'events.goal' : 'shootout.miss')}>
      {attempt.side === 'own' && (
        <ThrowerGrid
          matchId={match.id}
          selectedId={attempt.playerId}
          onChange={(playerId) => editThrow({ playerId })}
        />
      )}
      <ThrowButtons
        side={attempt.side}
        testIdPrefix="correct"
        onPress={(isGoal) => editThrow({ isGoal })}
      />
      <Button
        testID="delete-throw"
        variant="danger"
        icon={TrashIcon}
        label={t('shootout.deleteThrow')}
        onPress={() => runCorrection({ type: 'deleteThrow', throwIndex })}
      />
    </Sheet>
  );
}
