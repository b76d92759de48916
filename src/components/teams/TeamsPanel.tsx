import { View } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { selectTeamMatches } from '@/context/selectors';
import { MAX_TEAM_COUNT } from '@/domain/backup/limits';
import { getActivePlayers } from '@/domain/squad/player';
import type { Team } from '@/domain/teams/team';
import { useExclusiveAction } from '@/hooks/guards';
import { useSquad } from '@/hooks/useTeam';
import { joinParts } from '@/locales/formatters';
import { getTeamLabel } from '@/locales/matchLabels';

import { IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { PencilIcon, PlusIcon, TrashIcon, UsersIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { PanelHeader } from '../ui/Panel';
import { TeamSheet } from './TeamSheet';

function TeamRow({ team, isDeletable }: { team: Team; isDeletable: boolean }) {
  const { t } = useLocale();
  const { deleteTeam, getData, openOverlay, showToast, waitForHistory } = useActions();
  const runExclusively = useExclusiveAction();
  const playerCount = getActivePlayers(useSquad(team.id)).length;
  const name = getTeamLabel(t, team);

  async function deleteAndReport(): Promise<void> {
    await deleteTeam(team.id);
    showToast({ message: t('teams.deleted', { name }) });
  }

  async function confirmDeletion(): Promise<void> {
    await waitForHistory();
    const matches = selectTeamMatches(getData(), team.id);
    const isPlaying = matches.some(({ state }) => state !== 'setup' && state !== 'finished');
    openOverlay(
      <Dialog
        title={t('teams.deleteTitle', { name })}
        caption={joinParts(
          t('common.playerCount', { count: playerCount }),
          t('common.matchCount', { count: matches.length }),
          isPlaying && t('teams.deleteRunning'),
        )}
        message={t('teams.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => runExclusively(deleteAndReport, t('teams.historyFailed'))}
      />,
    );
  }

  return (
    <ListRow
      testID="team-row"
      icon={UsersIcon}
      title={name}
      caption={t('common.playerCount', { count: playerCount })}
      actions={
        <>
          <IconButton
            testID="rename-team"
            icon={PencilIcon}
            label={`${t('teams.rename')}: ${name}`}
            onPress={() => openOverlay(<TeamSheet team={team} />)}
          />
          {isDeletable && (
            <IconButton
              testID="delete-team"
              icon={TrashIcon}
              label={`${t('common.delete')}: ${name}`}
              onPress={() => runExclusively(confirmDeletion, t('teams.historyFailed'))}
            />
          )}
        </>
      }
    />
  );
}

export function TeamsPanel() {
  const { t } = useLocale();
  const { openOverlay, showToast } = useActions();
  const teams = useData((state) => state.teams);
  return (
    <View>
      <PanelHeader title={t('teams.title')} />
      {teams.map((team) => (
        <TeamRow key={team.id} team={team} isDeletable={teams.length > 1} />
      ))}
      <ListRow
        testID="add-team"
        icon={PlusIcon}
        color="accent"
        title={t('teams.add')}
        onPress={() =>
          teams.length < MAX_TEAM_COUNT
            ? openOverlay(<TeamSheet />)
            : showToast({ message: t('teams.limitReached'), isError: true })
        }
      />
    </View>
  );
}
