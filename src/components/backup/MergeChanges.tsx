import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getFormatLabel } from '@/domain/formations/formation';
import type { MergeResult } from '@/domain/merge/mergeBackup';
import type { MergeChoices } from '@/domain/merge/mergeTypes';
import type { Team } from '@/domain/teams/team';
import { joinParts } from '@/locales/formatters';
import { getTeamLabel } from '@/locales/matchLabels';

import { Badge } from '../ui/Badge';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { SelectField } from '../ui/SelectField';
import { ChangeList } from './ChangeList';
import { ConflictChoice } from './ConflictChoice';
import { MatchList } from './MatchList';

interface MergeChangesProps {
  result: MergeResult;
  deviceTeams: Team[];
  choices: MergeChoices;
  nowMs: number;
  onChange(choices: MergeChoices): void;
}

const isRenumbered = ({ player, fileShirtNumber }: MergeResult['addedPlayers'][number]) =>
  player.shirtNumber !== fileShirtNumber;

/** The choices of a merge, followed by what it adds and changes. */
export function MergeChanges({ result, deviceTeams, choices, nowMs, onChange }: MergeChangesProps) {
  const { t } = useLocale();
  const { assignments, conflicts } = result;
  return (
    <>
      {assignments
        .filter(({ selectableTeams }) => selectableTeams.length > 0)
        .map(({ fileTeam, team, selectableTeams }) => (
          <SelectField
            key={fileTeam.id}
            testID="merge-team-picker"
            label={
              fileTeam.name
                ? t('backup.namedTeamTarget', { team: fileTeam.name })
                : t('backup.teamTarget')
            }
            value={team.id}
            options={[
              ...selectableTeams.map((option) => ({
                value: option.id,
                label: getTeamLabel(t, option),
              })),
              { value: fileTeam.id, label: t('backup.newTeam') },
            ]}
            onChange={(teamId) =>
              onChange({ ...choices, teamIds: { ...choices.teamIds, [fileTeam.id]: teamId } })
            }
          />
        ))}
      {conflicts.length > 0 && (
        <Panel title={t('backup.conflicts')} caption={String(conflicts.length)}>
          <View style={layout.sections}>
            {conflicts.map((conflict) => (
              <ConflictChoice
                key={conflict.file.id}
                conflict={conflict}
                nowMs={nowMs}
                onSelect={(source) =>
                  onChange({
                    ...choices,
                    copySources: { ...choices.copySources, [conflict.file.id]: source },
                  })
                }
              />
            ))}
          </View>
        </Panel>
      )}
      <MatchList
        testID="skipped-matches"
        title={t('backup.skippedMatches')}
        warning={t('backup.skippedWarning')}
        items={result.skippedMatches}
        nowMs={nowMs}
      />
      <MatchList
        testID="updated-matches"
        title={t('backup.updatedMatches')}
        items={result.updatedMatches}
        nowMs={nowMs}
      />
      <MatchList
        testID="added-matches"
        title={t('backup.addedMatches')}
        items={result.addedMatches}
        nowMs={nowMs}
      />
      <ChangeList
        testID="added-players"
        title={t('backup.addedPlayers')}
        items={[...result.addedPlayers].sort(
          (left, right) => Number(isRenumbered(right)) - Number(isRenumbered(left)),
        )}
        getRow={(added) => ({
          leading: <Badge size="small" value={added.player.shirtNumber} />,
          title: added.player.name,
          caption: joinParts(
            isRenumbered(added) ? t('backup.numberTaken', { number: added.fileShirtNumber }) : '',
            added.player.deleted ? t('backup.formerPlayer') : '',
          ),
        })}
      />
      <ChangeList
        testID="added-teams"
        title={t('teams.title')}
        items={assignments.filter(
          // An unnamed team that replaces an empty one is no visible change.
          ({ team, replacedTeam }) => !deviceTeams.includes(team) && (team.name || !replacedTeam),
        )}
        getRow={({ team, isAdded, replacedTeam }) => ({
          title: getTeamLabel(t, team),
          caption: replacedTeam?.name
            ? t('backup.replacesEmptyTeam', { team: replacedTeam.name })
            : t(isAdded ? 'backup.newTeam' : 'backup.namesTeam'),
        })}
      />
      <ChangeList
        testID="added-formations"
        title={t('backup.addedFormations')}
        items={result.addedFormations}
        getRow={({ name, format }) => ({ title: name, caption: getFormatLabel(format) })}
      />
    </>
  );
}
