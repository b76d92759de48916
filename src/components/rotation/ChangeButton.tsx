import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { selectTeam } from '@/context/selectors';
import { createChangeCommand } from '@/domain/rotation/proposal';
import type { MatchProps } from '@/hooks/useMatch';
import { useGetRotationView, useRotationValue } from '@/hooks/useRotation';
import { sizes, spacing } from '@/theme';

import { useLiveCommands } from '../live/useLiveCommands';
import { Button } from '../ui/Button';
import { ArrowDownUpIcon } from '../ui/icons';

export const BUTTON_WIDTH = 96;
/** The next change's names appear under the thumb, so the button ignores taps for this long. */
const DISABLED_DURATION_MS = 3000;
const MIN_HEIGHT_FOR_ICON = 72;

/** Returns a function that turns on the signal before each change, for the match's team. */
export function useEnableChangeSignal(matchId: string): () => void {
  const { getData, getMatch, updateTeam } = useActions();
  return () => {
    const team = selectTeam(getData(), getMatch(matchId).teamId);
    if (!team.isChangeSignalEnabled) updateTeam(team.id, { isChangeSignalEnabled: true });
  };
}

export function ChangeButton({ matchId, height }: MatchProps & { height: number }) {
  const { t } = useLocale();
  const { getData } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const enableSignal = useEnableChangeSignal(matchId);
  const getView = useGetRotationView(matchId);
  const count = useRotationValue(matchId, (view) => view.pairs.length);
  const isSwapBack = useRotationValue(matchId, (view) => view.match.rotation.interval === 'off');
  const [changedAtMs, setChangedAtMs] = useState<number | null>(null);
  const isDisabled = useData(
    ({ nowMs }) => changedAtMs !== null && Math.abs(nowMs - changedAtMs) < DISABLED_DURATION_MS,
  );

  // A stopped clock has no ticks that would enable the button.
  useEffect(() => {
    if (changedAtMs === null) return;
    const timer = setTimeout(() => setChangedAtMs(null), DISABLED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [changedAtMs]);

  function applyChange(): void {
    const { match, pairs } = getView();
    if (!runLiveCommand(createChangeCommand(match, pairs))) return;
    setChangedAtMs(getData().nowMs);
    enableSignal();
  }

  if (count === 0) return null;
  const hasIcon = height >= MIN_HEIGHT_FOR_ICON;
  return (
    <Button
      testID="apply-change"
      variant="primary"
      isCompact
      ignoresDoubleTap
      disabled={isDisabled}
      icon={hasIcon ? ArrowDownUpIcon : undefined}
      label={isSwapBack ? t('rotation.swapBack') : t('rotation.change', { number: count })}
      onPress={applyChange}
      style={[styles.button, hasIcon && styles.inset]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: BUTTON_WIDTH, flexDirection: 'column', margin: -sizes.border, marginLeft: 0 },
  inset: { width: BUTTON_WIDTH - spacing.tiny, margin: spacing.tiny, marginLeft: 0 },
});
