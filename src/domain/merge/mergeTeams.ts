import type { Backup } from '../backup/backup';
import { getNameKey, MAX_NAME_LENGTH } from '../squad/player';
import type { Team } from '../teams/team';
import type { DeviceData, MergeOptions } from './mergeTypes';
import { getUniqueName } from './uniqueName';

/** One shared player or match id outweighs any number of shared names. */
const ID_WEIGHT = 10_000;

export interface TeamAssignment {
  fileTeam: Team;
  /** The team of the merged data that takes the contents of fileTeam. */
  team: Team;
  isAdded: boolean;
  /** The empty team that team replaces. */
  replacedTeam?: Team;
  /** The device's teams that the coach can choose among; empty if there is no choice. */
  selectableTeams: Team[];
}

function getProfiles({ teams, players, matches }: DeviceData) {
  return teams.map((team) => {
    const isInTeam = ({ teamId }: { teamId: string }) => teamId === team.id;
    const squad = players.filter(isInTeam);
    return {
      team,
      ids: new Set([...squad, ...matches.filter(isInTeam)].map(({ id }) => id)),
      nameKeys: new Set(squad.map(({ name }) => getNameKey(name))),
    };
  });
}

type Profile = ReturnType<typeof getProfiles>[number];

const countShared = (left: Set<string>, right: Set<string>) =>
  [...left].filter((value) => right.has(value)).length;

/** Returns 0 unless the teams seem to be one. Two squads can share a few first names by chance. */
function getSimilarity(left: Profile, right: Profile): number {
  const areNamed = !!left.team.name && !!right.team.name;
  const hasSameName = areNamed && getNameKey(left.team.name) === getNameKey(right.team.name);
  const squadSize = Math.min(left.nameKeys.size, right.nameKeys.size);
  const minNameCount = areNamed && !hasSameName ? squadSize / 2 : Math.min(2, squadSize);
  const nameCount = countShared(left.nameKeys, right.nameKeys);
  return (
    countShared(left.ids, right.ids) * ID_WEIGHT +
    (nameCount >= minNameCount ? nameCount : 0) +
    Number(hasSameName)
  );
}

/** Returns device team ids by file team id. Names alone never join two teams of the file. */
function proposeTeamIds(fileProfiles: Profile[], deviceProfiles: Profile[]): Map<string, string> {
  const pairs = fileProfiles
    .flatMap((source) =>
      deviceProfiles.map((target) => ({
        sourceId: source.team.id,
        targetId: target.team.id,
        similarity:
          source.team.id === target.team.id ? Number.MAX_VALUE : getSimilarity(source, target),
      })),
    )
    .filter(({ similarity }) => similarity > 0)
    .sort((left, right) => right.similarity - left.similarity);
  const teamIds = new Map<string, string>();
  for (const { sourceId, targetId, similarity } of pairs) {
    const isAvailable = similarity >= ID_WEIGHT || ![...teamIds.values()].includes(targetId);
    if (isAvailable && !teamIds.has(sourceId)) teamIds.set(sourceId, targetId);
  }
  return teamIds;
}

export function mergeTeams(device: DeviceData, file: Backup, options: MergeOptions) {
  const findTeam = (teamId?: string | null) => device.teams.find(({ id }) => id === teamId);
  // An unreadable record may belong to any team.
  const usedProfiles = getProfiles(device).filter(
    ({ ids }) => ids.size > 0 || device.unreadableRecords.length > 0,
  );
  const usedTeams = usedProfiles.map(({ team }) => team);
  const fileProfiles = getProfiles(file).filter(({ team, ids }) => ids.size > 0 || team.name);
  const proposedIds = proposeTeamIds(fileProfiles, usedProfiles);
  const sentMatchId = file.kind === 'match' ? file.matches[0]?.id : null;
  const sentMatchTeam = findTeam(device.matches.find(({ id }) => id === sentMatchId)?.teamId);
  const teams = [...device.teams];

  /** Writes team over previousTeam, or appends it, under a name that no other team has. */
  function storeTeam(team: Team, previousTeam?: Team): Team {
    const getLabel = ({ name }: Team) => name || options.defaultTeamName;
    const otherLabels = teams.filter((other) => other !== previousTeam).map(getLabel);
    const name = getUniqueName(getLabel(team), otherLabels, MAX_NAME_LENGTH);
    const storedTeam = name === getLabel(team) ? team : { ...team, name };
    teams[previousTeam ? teams.indexOf(previousTeam) : teams.length] = storedTeam;
    return storedTeam;
  }

  function findEmptyTeam({ name }: Team): Team | undefined {
    const emptyTeams = teams.filter(
      (team) => !usedTeams.includes(team) && !file.teams.some(({ id }) => id === team.id),
    );
    return (
      emptyTeams.find((team) => getNameKey(team.name) === getNameKey(name)) ??
      emptyTeams.find(({ id }) => id === device.settings.currentTeamId) ??
      emptyTeams[0]
    );
  }

  const assignments = fileProfiles.map(({ team: fileTeam }): TeamAssignment => {
    const { id, name, statsPeriod } = fileTeam;
    const knownTeam = sentMatchTeam ?? findTeam(id);
    const selectableTeams = knownTeam ? [] : usedTeams;
    const selectedId = options.teamIds[id] ?? proposedIds.get(id);
    const target = knownTeam ?? usedTeams.find((team) => team.id === selectedId);
    if (target) {
      const isNamedByFile = target.id === id && !target.name && name;
      const team = isNamedByFile ? storeTeam({ ...target, name }, target) : target;
      return { fileTeam, team, isAdded: false, selectableTeams };
    }
    const replacedTeam = findEmptyTeam(fileTeam);
    const team = storeTeam(
      {
        ...fileTeam,
        name: name || (replacedTeam?.name ?? ''),
        // "today" would hide the restored season.
        statsPeriod: statsPeriod === 'today' ? 'all' : statsPeriod,
      },
      replacedTeam,
    );
    return { fileTeam, team, isAdded: true, replacedTeam, selectableTeams };
  });
  return { teams, assignments, usedTeams };
}
