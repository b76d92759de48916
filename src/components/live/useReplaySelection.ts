import { useMemo } from 'react';

import type { MatchReplay } from '@/domain/match/replay';
import { useReplayValue } from '@/hooks/useMatch';

/** As useReplayValue, for a small JSON value, whose identity changes only with its content. */
export function useReplaySelection<T extends object>(
  matchId: string,
  select: (replay: MatchReplay) => T,
): T {
  const json = useReplayValue(matchId, (replay) => JSON.stringify(select(replay)));
  return useMemo(() => JSON.parse(json), [json]);
}
