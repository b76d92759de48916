import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { CourtLayout } from '@/domain/board/courtLayout';
import { type Drag, type DropTarget, resolveDrop } from '@/domain/board/drop';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useStableCallback } from '@/hooks/useStableCallback';

import type { DragController } from './useCardDrag';
import { useLiveCommands } from './useLiveCommands';

/** Android cancels the touch when its back gesture begins, and reports the gesture on release. */
const BACK_GESTURE_WINDOW_MS = 1500;

interface DragControllerOptions {
  matchId: string;
  targets: DropTarget[];
  court: CourtLayout;
  onTouchChange(isAnyCardTouched: boolean): void;
}

export function useDragController({
  matchId,
  targets,
  court,
  onTouchChange,
}: DragControllerOptions) {
  const { t } = useLocale();
  const { discardPreload, reportRefusal } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const drag = useSharedValue<Drag | null>(null);
  const raisedPlayerId = useSharedValue<string | null>(null);
  const sharedTargets = useSharedValue(targets);
  const touches = useRef({
    playerIds: new Set<string>(),
    changedAtMs: -Infinity,
  });
  const droppedPlayerId = useRef<string>(undefined);

  useEffect(() => sharedTargets.set(targets), [sharedTargets, targets]);

  // A drag from a card at the screen's edge can be taken for the back gesture.
  useAndroidBack(
    useCallback(
      () => Math.abs(Date.now() - touches.current.changedAtMs) < BACK_GESTURE_WINDOW_MS,
      [],
    ),
  );

  const handleTouchChange = useStableCallback((playerId: string, isTouched: boolean) => {
    const { playerIds } = touches.current;
    if (isTouched) playerIds.add(playerId);
    else playerIds.delete(playerId);
    touches.current.changedAtMs = Date.now();
    onTouchChange(playerIds.size > 0);
  });

  const handleDrop = useStableCallback((finalDrag: Drag) => {
    droppedPlayerId.current = finalDrag.playerId;
    setTimeout(() => (droppedPlayerId.current = undefined), 0);
    const command = resolveDrop(targets, finalDrag, court);
    if (command === 'courtFull') reportRefusal(t('refusals.courtFull'));
    else if (command) runLiveCommand(command);
  });

  const controller = useMemo<DragController>(
    () => ({
      drag,
      raisedPlayerId,
      onTouchChange: handleTouchChange,
      onDragStart: discardPreload,
      onDrop: handleDrop,
    }),
    [drag, raisedPlayerId, handleTouchChange, discardPreload, handleDrop],
  );

  return {
    controller,
    sharedTargets,
    /** True for the press event that a mouse sends at the end of a drag. */
    isBeingDropped: (playerId: string) => droppedPlayerId.current === playerId,
  };
}
