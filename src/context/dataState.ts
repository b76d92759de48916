import type { UnreadableRecord } from '@/domain/backup/backup';
import { getUnfinishedIds, type Match } from '@/domain/match/match';
import type { UndoLog } from '@/domain/match/undo';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Collections } from '@/services/storage/records';

export interface DataState extends Collections {
  status: 'loading' | 'ready' | 'failed';
  /** The time of the latest tick or command, in epoch milliseconds. */
  nowMs: number;
  matches: ReadonlyMap<string, Match>;
  unfinishedIds: readonly string[];
  /** By match id; not stored. */
  undoLogs: Readonly<Record<string, UndoLog>>;
  /** False while matches holds only the unfinished and the newest matches. */
  isHistoryLoaded: boolean;
  /** True from a timeout in loading the history until the next attempt. */
  hasHistoryFailure: boolean;
  unreadableRecords: UnreadableRecord[];
  hasWriteFailure: boolean;
  /** What swapping the active and the kept dataset would do to the last restore. */
  restoreAction: 'undo' | 'redo' | null;
}

export function indexMatches(matches: Match[]): Pick<DataState, 'matches' | 'unfinishedIds'> {
  return {
    matches: new Map(matches.map((match) => [match.id, match])),
    unfinishedIds: getUnfinishedIds(matches),
  };
}

export function createInitialState(): DataState {
  return {
    status: 'loading',
    nowMs: Date.now(),
    teams: [],
    players: [],
    formations: [],
    settings: DEFAULT_SETTINGS,
    ...indexMatches([]),
    undoLogs: {},
    isHistoryLoaded: false,
    hasHistoryFailure: false,
    unreadableRecords: [],
    hasWriteFailure: false,
    restoreAction: null,
  };
}
