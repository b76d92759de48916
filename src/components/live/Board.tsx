import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBenchCellRect, getBenchPage } from '@/domain/board/benchLayout';
import { getBoardLayout } from '@/domain/board/boardLayout';
import { getDropTargets } from '@/domain/board/drop';
import type { Rect, Size } from '@/domain/board/geometry';
import { useBenchOrder } from '@/hooks/useBenchOrder';
import {
  type MatchProps,
  useMatch,
  useMatchValue,
  useReplay,
  useReplayValue,
} from '@/hooks/useMatch';

import { CourtFloor } from '../court/CourtFloor';
import { NextChangeBar } from '../rotation/NextChangeBar';
import { RecentEvents } from '../timeline/RecentEvents';
import { layout } from '../ui/layout';
import { ToastOutlet } from '../ui/ToastOutlet';
import { Bench, BenchPager } from './Bench';
import { CardLayer } from './CardLayer';
import { ClockControls } from './ClockControls';
import { ClockNotice } from './ClockNotice';
import { CourtButtons } from './CourtButtons';
import { Scoreboard } from './Scoreboard';
import { useReplaySelection } from './useReplaySelection';

function LiveRecentEvents({ matchId, rect }: MatchProps & { rect: Rect }) {
  const match = useMatch(matchId);
  return <RecentEvents match={match} replay={useReplay(match)} rect={rect} />;
}

function useBoardLayout(matchId: string, size: Size, benchCellCount: number) {
  const format = useMatchValue(matchId, (match) => match.format);
  const slots = useMatchValue(matchId, (match) => match.slots);
  const isScoreKept = useMatchValue(matchId, (match) => match.isScoreKept);
  const playerCount = useReplayValue(
    matchId,
    ({ players }) => players.filter((player) => player.isAvailable).length,
  );
  const content = { format, slots, isScoreKept, playerCount, benchCellCount };
  return { slots, boardLayout: getBoardLayout(size, content) };
}

/** Re-renders when a card moves, and not for another event or a tick. */
export function Board({ matchId, size }: MatchProps & { size: Size }) {
  const { lineup, benchIds } = useReplaySelection(matchId, (replay) => ({
    lineup: replay.lineup,
    benchIds: replay.players
      .filter((player) => player.isAvailable && !player.slotId)
      .map((player) => player.playerId),
  }));
  const { order, setIsTouched, restartSortTimer } = useBenchOrder(matchId, benchIds);
  const { slots, boardLayout } = useBoardLayout(matchId, size, order.length);
  const [requestedPageIndex, setPageIndex] = useState(0);
  const { court, bench, notice, recentEvents } = boardLayout;
  const page = getBenchPage(bench, order, requestedPageIndex);

  return (
    <View onTouchStart={restartSortTimer} style={layout.fill}>
      <Scoreboard matchId={matchId} rect={boardLayout.scoreboard} />
      <CourtFloor rect={court.rect} goalDepth={boardLayout.goalDepth} />
      <View testID="court" style={[styles.positioned, court.rect]} />
      {notice && <ClockNotice matchId={matchId} rect={notice} courtRect={court.rect} />}
      <CourtButtons matchId={matchId} rect={boardLayout.courtButtons} />
      <Bench matchId={matchId} rect={bench.rect} isEmpty={order.length === 0} />
      <CardLayer
        matchId={matchId}
        boardLayout={boardLayout}
        targets={getDropTargets(boardLayout, slots, lineup, page.order)}
        onTouchChange={setIsTouched}
      />
      {page.pageCount > 1 && (
        <BenchPager
          {...page}
          rect={getBenchCellRect(bench, bench.capacity - 1)}
          onPress={() => setPageIndex(page.pageIndex + 1)}
        />
      )}
      <NextChangeBar matchId={matchId} rect={boardLayout.changeBar} />
      <ClockControls matchId={matchId} rect={boardLayout.controls} />
      {recentEvents && <LiveRecentEvents matchId={matchId} rect={recentEvents} />}
      <ToastOutlet style={[styles.positioned, boardLayout.toast, styles.toast]} />
    </View>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  // Above the cards, whose zIndex is at most 3.
  toast: { height: 'auto', zIndex: 4 },
});
