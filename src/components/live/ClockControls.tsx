import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import { isClockCommandAllowed } from '@/domain/match/clockCommands';
import { type MatchProps, useMatchValue } from '@/hooks/useMatch';

import { Button } from '../ui/Button';
import { PauseIcon, PlayIcon, PlusIcon, TimerIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { useLiveCommands } from './useLiveCommands';

const TOGGLE_TYPES = ['stop', 'resume', 'start'] as const;

export const ClockControls = memo(function ClockControls({
  matchId,
  rect,
}: MatchProps & { rect: Rect }) {
  const { t } = useLocale();
  const { runLiveCommand } = useLiveCommands(matchId);
  const canCallTimeout = useMatchValue(matchId, (match) =>
    isClockCommandAllowed('callTimeout', match),
  );
  const toggleType = useMatchValue(
    matchId,
    (match) => TOGGLE_TYPES.find((type) => isClockCommandAllowed(type, match)) ?? 'start',
  );
  const isScoreKept = useMatchValue(matchId, (match) => match.isScoreKept);
  const isStacked = rect.height > rect.width / 2;
  return (
    <View style={[styles.controls, !isStacked && styles.row, rect]}>
      <Button
        testID="call-timeout"
        isCompact
        icon={TimerIcon}
        label={t('live.timeout')}
        disabled={!canCallTimeout}
        onPress={() => runLiveCommand({ type: 'callTimeout' })}
        style={layout.fill}
      />
      <Button
        testID="toggle-clock"
        ignoresDoubleTap
        isCompact
        variant={toggleType === 'stop' ? 'primary' : 'solid'}
        icon={toggleType === 'stop' ? PauseIcon : PlayIcon}
        label={t(`live.${toggleType}`)}
        onPress={() => runLiveCommand({ type: toggleType })}
        style={layout.fill}
      />
      {isScoreKept && (
        <Button
          testID="log-opponent-goal"
          ignoresDoubleTap
          isCompact
          variant="opponent"
          icon={PlusIcon}
          label={t('live.oppGoal')}
          onPress={() => runLiveCommand({ type: 'logEvent', details: { type: 'oppGoal' } })}
          style={layout.fill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { position: 'absolute', gap: 6 },
  row: { flexDirection: 'row' },
});
