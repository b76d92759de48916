import { MAX_HALVES } from '../match/limits';
import type { Match } from '../match/match';
import { createRange } from '../math';
import { DEFAULT_ROTATION } from '../rotation/rotationSettings';
import { createTeam } from '../teams/team';
import { formatLocalDate } from '../time';
import type { Backup } from './backup';
import { migrateEvents } from './migrateEvents';

/** A backup, or the part of one that a stored record holds. It is validated after migration. */
export type MigrationData = Partial<Backup>;

function migrateMatchToVersion2(match: Match, teamId: string): Match {
  return {
    ...match,
    ...migrateEvents(match),
    teamId,
    isDateAutomatic: match.state === 'setup' && match.date === formatLocalDate(match.createdAt),
    startTime: null,
    halfLengthsSec: createRange(Math.min(match.halves, MAX_HALVES)).map(() => match.halfLengthSec),
    suspensionSec: 120,
    isScoreKept: true,
    rotation: DEFAULT_ROTATION,
    dayDepartures: null,
    wasPausedAtTimeout: false,
    halfEndedAt: null,
    confirmedClockSec: 0,
    clockCuts: [],
    breakEvents: null,
    shootout: null,
  };
}

function migrateToVersion2(data: MigrationData, teamId: string): MigrationData {
  return {
    ...data,
    kind: 'backup',
    teams: [createTeam(teamId)],
    players: data.players?.map((player) => ({ ...player, teamId })),
    settings: data.settings && {
      ...data.settings,
      currentTeamId: null,
      backupReminderDismissedAt: null,
    },
    matches: data.matches?.map((match) => migrateMatchToVersion2(match, teamId)),
  };
}

/** The migration at index i takes version i + 1 to version i + 2. */
const MIGRATIONS = [migrateToVersion2];

/** firstTeamId becomes the team of data from before there were teams. */
export function migrateData(
  data: MigrationData,
  version: number,
  firstTeamId: string,
): MigrationData {
  return MIGRATIONS.slice(version - 1).reduce(
    (result, migrate) => migrate(result, firstTeamId),
    data,
  );
}
