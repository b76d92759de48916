import type { UnreadableRecord } from '@/domain/backup/backup';
import { getUnfinishedIds, type Match } from '@/domain/match/match';
import { EMPTY_UNDO_LOG, transformLoggedMatch } from '@/domain/match/undo';
import type { Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/services';
import { openDataset } from '@/services/storage/dataset';
import type { CollectionName, Collections } from '@/services/storage/records';
import { createWriteQueue } from '@/services/storage/writeQueue';

import { createDataLoader } from './dataLoader';
import { createInitialState, type DataState, indexMatches } from './dataState';
import { selectLoggedMatch } from './selectors';
import { createStore } from './store';

export type { DataState };
export type DataStore = ReturnType<typeof createDataStore>;

/** Holds the coach's data in memory, and writes every change to storage. */
export function createDataStore(storage: KeyValueStorage) {
  const store = createStore(createInitialState());
  const { getState } = store;
  const updateState = (changes: Partial<DataState>) =>
    store.setState({ ...getState(), ...changes });
  const writeQueue = createWriteQueue(storage, (hasWriteFailure) =>
    updateState({ hasWriteFailure }),
  );
  const { getDataset, ...loader } = createDataLoader(
    () => openDataset(storage, writeQueue),
    getState,
    updateState,
  );

  function setCollection<Name extends CollectionName>(name: Name, value: Collections[Name]): void {
    getDataset().writeCollection(name, value);
    updateState({ [name]: value });
  }

  /** A null match deletes it. */
  function setMatch(matchId: string, match: Match | null, undoLog = EMPTY_UNDO_LOG): void {
    getDataset().writeMatch(matchId, match);
    const state = getState();
    const matches = new Map(state.matches);
    if (match) matches.set(matchId, match);
    else matches.delete(matchId);
    const isUnfinished = match !== null && match.state !== 'finished';
    const isIndexCurrent = state.unfinishedIds.includes(matchId) === isUnfinished;
    const unfinishedIds = isIndexCurrent ? state.unfinishedIds : getUnfinishedIds(matches.values());
    getDataset().writeUnfinishedIds(unfinishedIds);
    const undoLogs = { ...state.undoLogs, [matchId]: undoLog };
    updateState({ matches, unfinishedIds, undoLogs });
  }

  /** Deletes the matches in one state update. */
  function deleteMatches(matchIds: readonly string[]): void {
    const matches = new Map(getState().matches);
    for (const matchId of matchIds) {
      matches.delete(matchId);
      getDataset().writeMatch(matchId, null);
    }
    updateState(indexMatches([...matches.values()]));
    getDataset().writeUnfinishedIds(getState().unfinishedIds);
  }

  /**
   * Applies a change that is no undo step, in one state update. transform returns its argument if
   * nothing changes, and neither finishes nor reopens a match.
   */
  function transformMatches(matchIds: Iterable<string>, transform: (match: Match) => Match): void {
    const state = getState();
    const changedMatches = [...matchIds]
      .map((matchId) => selectLoggedMatch(state, matchId))
      .filter(({ match }) => transform(match) !== match);
    if (changedMatches.length === 0) return;
    const matches = new Map(state.matches);
    const undoLogs = { ...state.undoLogs };
    for (const loggedMatch of changedMatches) {
      const { match, log } = transformLoggedMatch(loggedMatch, transform);
      getDataset().writeMatch(match.id, match);
      matches.set(match.id, match);
      if (match.id in undoLogs) undoLogs[match.id] = log;
    }
    updateState({ matches, undoLogs });
  }

  /** Moves the text of the damaged ones among records to an archive key, which ends their report. */
  function archiveDamagedRecords(records: readonly UnreadableRecord[]): void {
    for (const record of records) {
      if (record.reason !== 'damaged') continue;
      getDataset().archiveRecord(record, () =>
        updateState({ unreadableRecords: getDataset().getUnreadableRecords() }),
      );
    }
  }

  return {
    ...store,
    ...loader,
    setCollection,
    setMatch,
    deleteMatches,
    transformMatches,
    archiveDamagedRecords,
    setNowMs: (nowMs: number) => updateState({ nowMs }),
    updateSettings: (changes: Partial<Settings>) =>
      setCollection('settings', { ...getState().settings, ...changes }),
    hasPendingWrites: writeQueue.hasPendingWrites,
  };
}
