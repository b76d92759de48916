const HEAD_PATTERN = /^sevenline:head:(\d+):(\d+):(\d+|null)$/;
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
  const groups = HEAD_PATTERN.exec(key);
  return (
    groups && {
      revision: Number(groups[1]),
      datasetId: Number(groups[2]),
      previousDatasetId: groups[3] === 'null' ? null : Number(groups[3]),
    }
  );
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

/** The key of a copy of damaged text. It belongs to no dataset, so no restore removes it. */
export function getArchiveKey(archiveId: string, recordName: string): string {
  return `sevenline:damaged:${archiveId}:${recordName.replace(':', '-')}`;
}
