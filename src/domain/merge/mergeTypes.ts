import type { Backup } from '../backup/backup';

export type DeviceData = Omit<Backup, 'kind' | 'createdAt'>;
export type CopySource = 'device' | 'file';

/** What the coach has chosen. A missing entry takes the preselected value. */
export interface MergeChoices {
  /** The device's team id, by the file's. The file's own id selects a new team. */
  teamIds: Record<string, string>;
  /** By match id. */
  copySources: Record<string, CopySource>;
}

export interface MergeOptions extends MergeChoices {
  nowMs: number;
  /** The label of an unnamed team, from which a second unnamed team gets its name. */
  defaultTeamName: string;
}

export const DEFAULT_CHOICES: MergeChoices = { teamIds: {}, copySources: {} };
