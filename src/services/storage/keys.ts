const HEAD_PATTERN = /^sevenline:head:(\d+):(\d+):(\d+)$/;
const RECORD_PATTERN = /^sevenline:(\d+):(.+)$/;

/**
 * Selects the active dataset. A head is encoded entirely in its key, so one write switches
 * datasets and no damaged value can hide which is active. The highest revision wins.
 */
export interface Head {
  revision: number;
  datasetId: number;
  /** The dataset that the last restore, or its undo, replaced. */
  previousDatasetId: number | null;
}

export function getHeadKey({ revision, datasetId, previousDatasetId }: Head): string {
  return `sevenline:head:${revision}:${datasetId}:${previousDatasetId}`;
}

export function parseHeadKey(key: string): Head | null {
  const [, revision, datasetId, previousDatasetId] = HEAD_PATTERN.exec(key)?.map(Number) ?? [];
  if (revision === undefined) return null;
  return { revision, datasetId: datasetId!, previousDatasetId: previousDatasetId! };
}

export function findHead(keys: readonly string[]): Head {
  return keys
    .map(parseHeadKey)
    .reduce<Head>((latest, head) => (head && head.revision > latest.revision ? head : latest), {
      revision: 0,
      datasetId: 0,
      previousDatasetId: null,
    });
}

export function getRecordKey(datasetId: number, recordName: string): string {
  return `sevenline:${datasetId}:${recordName}`;
}

export function parseRecordKey(key: string): { datasetId: number; recordName: string } | null {
  const groups = RECORD_PATTERN.exec(key);
  return groups && { datasetId: Number(groups[1]), recordName: groups[2]! };
}
