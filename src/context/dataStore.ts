import type { UnreadableRecord } from '@/domain/backup/backup';
import { getUnfinishedIds, type Match } from '@/domain/match/match';
import { EMPTY_UNDO_LOG, transformLoggedMatch, type UndoLog } from '@/domain/match/undo';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { summarizeMatch } from '@/domain/stats/matchSummary';
import { createTeam } from '@/domain/teams/team';
import { createId } from '@/services/createId';
import type { KeyValueStorage } from '@/services/services';
import { type Dataset, openDataset } from '@/services/storage/dataset';
import type { Head } from '@/services/storage/keys';
import type { CollectionName, Collections } from '@/services/storage/records';
import { createWriteQueue } from '@/services/storage/writeQueue';

import { selectLoggedMatch } from './selectors';
import { createStore } from './store';

/** The number of past matches that are parsed between two turns of the event loop. */
const HISTORY_BATCH_SIZE = 4;
/** With an unfinished match, history waits this long so that opening the match is not slowed. */
const HISTORY_DELAY_MS = 500;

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
  unreadableRecords: UnreadableRecord[];
  hasWriteFailure: boolean;
  /** What swapping the active and the kept dataset would do to the last restore. */
  restoreAction: 'undo' | 'redo' | null;
}

export type DataStore = ReturnType<typeof createDataStore>;

function getRestoreAction({ datasetId, previousDatasetId }: Head): DataState['restoreAction'] {
  if (previousDatasetId === null) return null;
  return previousDatasetId < datasetId ? 'undo' : 'redo';
}

function indexMatches(matches: Match[]): Pick<DataState, 'matches' | 'unfinishedIds'> {
  return {
    matches: new Map(matches.map((match) => [match.id, match])),
    unfinishedIds: getUnfinishedIds(matches),
  };
}

/** Holds the coach's data in memory, and writes every change to storage. */
export function createDataStore(storage: KeyValueStorage) {
  const store = createStore<DataState>({
    status: 'loading',
    nowMs: Date.now(),
    teams: [],
    players: [],
    formations: [],
    settings: DEFAULT_SETTINGS,
    ...indexMatches([]),
    undoLogs: {},
    isHistoryLoaded: false,
    unreadableRecords: [],
    hasWriteFailure: false,
    restoreAction: null,
  });
  const { getState } = store;
  const updateState = (changes: Partial<DataState>) =>
    store.setState({ ...getState(), ...changes });
  const writeQueue = createWriteQueue(storage, (hasWriteFailure) =>
    updateState({ hasWriteFailure }),
  );
  // Assigned before status becomes "ready", which precedes every write.
  let dataset: Dataset;
  let historyPromise = Promise.resolve();

  function addLoadedMatches(matches: Match[], changes: Partial<DataState>): void {
    updateState({
      ...changes,
      ...indexMatches([...matches, ...getState().matches.values()]),
      unreadableRecords: dataset.getUnreadableRecords(),
    });
    dataset.writeUnfinishedIds(getState().unfinishedIds);
  }

  async function loadHistory(source: Dataset): Promise<void> {
    const recordNames = [...source.historyRecordNames];
    const history: Match[] = [];
    let delayMs = getState().unfinishedIds.length > 0 ? HISTORY_DELAY_MS : 0;
    while (recordNames.length > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      delayMs = 0;
      const batch = await source.readMatches(recordNames.splice(0, HISTORY_BATCH_SIZE));
      if (source !== dataset) return;
      // Fills the summary cache now, so that opening Stats replays nothing.
      for (const match of batch) summarizeMatch(match, getState().nowMs);
      history.push(...batch);
    }
    addLoadedMatches(history, { isHistoryLoaded: true });
  }

  /** Opens the dataset that the head names. If it is the open one, the state is newer and stays. */
  async function openActiveDataset(): Promise<void> {
    const previousDataset = dataset;
    const opened = await openDataset(storage, writeQueue).catch(() => null);
    // A concurrent call has opened a dataset in the meantime.
    if (dataset !== previousDataset) return;
    if (!opened) return updateState({ status: 'failed' });
    if (opened.head.datasetId === dataset?.head.datasetId) return updateState({ status: 'ready' });
    dataset = opened;
    updateState({
      status: 'ready',
      ...dataset.collections,
      ...(dataset.collections.teams.length === 0 && { teams: [createTeam(createId())] }),
      ...indexMatches(dataset.launchMatches),
      undoLogs: {},
      isHistoryLoaded: false,
      unreadableRecords: dataset.getUnreadableRecords(),
      restoreAction: getRestoreAction(dataset.head),
    });
    if (dataset.collections.teams.length === 0) dataset.writeCollection('teams', getState().teams);
    historyPromise = loadHistory(dataset);
  }

  /** Opens the stored data, or retries its failed reads once open. Nothing loaded is read again. */
  async function loadData(): Promise<void> {
    if (getState().status !== 'ready') return openActiveDataset();
    const source = dataset;
    await source.retryFailedReads((collections, matches) => {
      if (source === dataset) addLoadedMatches(matches, collections);
    });
  }

  function setCollection<Name extends CollectionName>(name: Name, value: Collections[Name]): void {
    dataset.writeCollection(name, value);
    updateState({ [name]: value });
  }

  /** A null match deletes it. */
  function setMatch(matchId: string, match: Match | null, undoLog = EMPTY_UNDO_LOG): void {
    dataset.writeMatch(matchId, match);
    const state = getState();
    const matches = new Map(state.matches);
    if (match) matches.set(matchId, match);
    else matches.delete(matchId);
    const isUnfinished = match !== null && match.state !== 'finished';
    const isIndexCurrent = state.unfinishedIds.includes(matchId) === isUnfinished;
    const unfinishedIds = isIndexCurrent ? state.unfinishedIds : getUnfinishedIds(matches.values());
    dataset.writeUnfinishedIds(unfinishedIds);
    const undoLogs = { ...state.undoLogs, [matchId]: undoLog };
    updateState({ matches, unfinishedIds, undoLogs });
  }

  /** Applies a change that is no undo step. transform returns its argument if nothing changes. */
  function transformMatch(matchId: string, transform: (match: Match) => Match): void {
    const loggedMatch = selectLoggedMatch(getState(), matchId);
    if (transform(loggedMatch.match) === loggedMatch.match) return;
    const { match, log } = transformLoggedMatch(loggedMatch, transform);
    setMatch(matchId, match, log);
  }

  return {
    ...store,
    transformMatch,
    loadData,
    openActiveDataset,
    setCollection,
    setMatch,
    setNowMs: (nowMs: number) => updateState({ nowMs }),
    updateSettings: (changes: Partial<Settings>) =>
      setCollection('settings', { ...getState().settings, ...changes }),
    waitForHistory: () => historyPromise,
    hasPendingWrites: writeQueue.hasPendingWrites,
  };
}
