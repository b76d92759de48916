import { z } from 'zod/v3';

import { idSchema } from '../ids';
import { MAX_NAME_LENGTH } from '../squad/player';

export const STATS_PERIODS = ['all', 'today', 'fromDate'] as const;

export const teamSchema = z.object({
  id: idSchema,
  // name is empty until the coach enters one.
  name: z.string().max(MAX_NAME_LENGTH),
  statsPeriod: z.enum(STATS_PERIODS),
  // The first day of the "fromDate" period; null selects the latest 1 August.
  statsFromDate: z.string().date().nullable(),
  // True once the coach has used Change or chosen an interval.
  isChangeSignalEnabled: z.boolean(),
});

export type Team = z.infer<typeof teamSchema>;

export function createTeam(id: string, name = ''): Team {
  return { id, name, statsPeriod: 'all', statsFromDate: null, isChangeSignalEnabled: false };
}
