import { recoverTeams } from '@/domain/backup/recoverTeams';
import type { Match } from '@/domain/match/match';
import { summarizeMatch } from '@/domain/stats/matchSummary';
import { createTeam } from '@/domain/teams/team';
import { type Dataset, RECENT_MATCH_COUNT } from '@/services/storage/dataset';
import type { Head } from '@/services/storage/keys';
import { applyTimeout, STORAGE_TIMEOUT_MS, TimeoutError } from '@/services/storage/timeout';

import { type DataState, indexMatches } from './dataState';

/** The characters of history that are parsed in one turn of the event loop: one long match. */
const HISTORY_TASK_LENGTH = 10_000;
/** With an unfinished match, history waits this long so that opening the match is not slowed. */
const HISTORY_DELAY_MS = 500;
/** Above one call's timeout, so that the data opens without a single record that hangs. */
const OPEN_TIMEOUT_MS = STORAGE_TIMEOUT_MS + 1000;

const waitForDelay = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

function getRestoreAction({ datasetId, previousDatasetId }: Head): DataState['restoreAction'] {
  if (previousDatasetId === null) return null;
  return previousDatasetId < datasetId ? 'undo' : 'redo';
}

/** Brings the stored data into the state: the first screen's at once, and then the history. */
export function createDataLoader(
  openDataset: () => Promise<Dataset>,
  getState: () => DataState,
  updateState: (changes: Partial<DataState>) => void,
) {
  // Assigned before status becomes "ready", which precedes every write.
  let dataset: Dataset;
  let historyPromise = Promise.resolve();

  /** Adds loadedMatches to the state after changes, and any team that a player or match lacks. */
  function publishData(loadedMatches: Match[], changes: Partial<DataState> = {}): void {
    const state = { ...getState(), ...changes };
    const matches = [...loadedMatches, ...state.matches.values()];
    const teams = recoverTeams(state.teams, [...state.players, ...matches]);
    updateState({
      ...changes,
      ...indexMatches(matches),
      teams: teams.length > 0 ? teams : [createTeam(dataset.firstTeamId)],
      unreadableRecords: dataset.getUnreadableRecords(),
    });
    if (state.isHistoryLoaded) dataset.writeUnfinishedIds(getState().unfinishedIds);
  }

  /** Publishes the first batch and then all others together, since each update renders lists. */
  async function loadHistory(source: Dataset, delayMs: number): Promise<void> {
    const recordNames = source.historyRecordNames;
    const matches: Match[] = [];
    let parsedLength = 0;
    try {
      if (recordNames.length > 0) await waitForDelay(delayMs);
      for (let batchIndex = 0; recordNames.length > 0 && source === dataset; batchIndex += 1) {
        if (batchIndex === 1) publishData(matches.splice(0));
        for (const rawRecord of await source.readRecords(
          recordNames.slice(0, RECENT_MATCH_COUNT),
        )) {
          for (const match of source.loadRecord(rawRecord)) {
            // Fills the summary cache now, so that opening Stats replays nothing.
            summarizeMatch(match, getState().nowMs);
            matches.push(match);
          }
          recordNames.shift();
          parsedLength += rawRecord.rawText?.length ?? 0;
          if (parsedLength < HISTORY_TASK_LENGTH) continue;
          parsedLength = 0;
          await waitForDelay(0);
        }
      }
    } catch (error) {
      console.error(error);
    }
    const isHistoryLoaded = recordNames.length === 0;
    if (source === dataset)
      publishData(matches, { isHistoryLoaded, hasHistoryFailure: !isHistoryLoaded });
  }

  /** Opens the dataset that the head names. If it is the open one, the state is newer and stays. */
  async function openActiveDataset(): Promise<void> {
    // If dataset changes from this, a concurrent call has opened one in the meantime.
    const previousDataset = dataset;

    // Also runs after OPEN_TIMEOUT_MS, so that storage that is only slow still opens.
    function adoptDataset(opened: Dataset): void {
      if (dataset !== previousDataset) return;
      if (opened.head.datasetId === dataset?.head.datasetId)
        return updateState({ status: 'ready' });
      dataset = opened;
      publishData(dataset.launchMatches, {
        status: 'ready',
        ...dataset.getCollections(),
        matches: new Map(),
        undoLogs: {},
        isHistoryLoaded: false,
        hasHistoryFailure: false,
        restoreAction: getRestoreAction(dataset.head),
      });
      if (!dataset.isEmpty) dataset.storeFirstTeamId();
      historyPromise = loadHistory(
        dataset,
        getState().unfinishedIds.length > 0 ? HISTORY_DELAY_MS : 0,
      );
    }

    try {
      await applyTimeout(openDataset().then(adoptDataset), OPEN_TIMEOUT_MS);
    } catch (error) {
      console.error(error);
      if (dataset === previousDataset) updateState({ status: 'failed' });
    }
  }

  /** Resumes a history that has timed out. Rejects unless all of it is then loaded. */
  async function waitForHistory(): Promise<void> {
    if (getState().hasHistoryFailure) {
      updateState({ hasHistoryFailure: false });
      historyPromise = loadHistory(dataset, 0);
    }
    await historyPromise;
    if (!getState().isHistoryLoaded) throw new TimeoutError('isHistoryLoaded is false');
  }

  function retryFailedReads(source = dataset): Promise<void> {
    return source.retryFailedReads((matches) => {
      if (source === dataset) publishData(matches, source.getCollections());
    });
  }

  return {
    getDataset: () => dataset,
    openActiveDataset,
    waitForHistory,

    /** Opens the stored data or, once open, retries whatever has failed. Never rejects. */
    async loadData(): Promise<void> {
      const { status, hasHistoryFailure } = getState();
      if (status !== 'ready') return openActiveDataset();
      await Promise.all([retryFailedReads(), hasHistoryFailure && waitForHistory()]).catch(
        console.error,
      );
    },

    /** Loads the history and retries the failed reads. Rejects if storage does not respond. */
    async loadAllData(): Promise<void> {
      await waitForHistory();
      await retryFailedReads();
    },
  };
}
