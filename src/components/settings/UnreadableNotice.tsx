import { View } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useExclusiveAction } from '@/hooks/guards';
import { getRecordKind } from '@/services/storage/records';

import { RetryButton } from '../app/RetryButton';
import { StorageWarning } from '../app/StorageWarning';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';

const KIND_LABEL_KEYS = {
  teams: 'teams.title',
  players: 'tabs.squad',
  formations: 'settings.formations',
  settings: 'tabs.settings',
  match: 'match.unnamed',
} as const;

/**
 * Reports the stored records that could not be read. With isDismissible, Close hides this notice
 * only; without, it archives the damaged records, which clears them from every notice.
 */
export function UnreadableNotice({ isDismissible }: { isDismissible?: boolean }) {
  const { t } = useLocale();
  const actions = useActions();
  const runExclusively = useExclusiveAction();
  const records = useData((state) => state.unreadableRecords);
  const dismissedKeys = useData((state) => state.settings.dismissedRecordKeys);
  const hasPlayers = useData((state) => state.players.length > 0);
  if (records.every(({ key }) => isDismissible && dismissedKeys.includes(key))) return null;
  const details = records.map(
    ({ key, reason }) =>
      `${t(KIND_LABEL_KEYS[getRecordKind(key) ?? 'match'])}: ${t(`storage.${reason}`)}`,
  );
  const reasons = records.map((record) => record.reason);
  const squadRecords = records.filter(({ key }) => getRecordKind(key) === 'players');
  // Any other squad record may be intact, and newer than the rosters.
  const isSquadLost =
    squadRecords.length > 0 && squadRecords.every(({ reason }) => reason === 'damaged');
  // Clearing ends the offer to rebuild, which an empty squad must not lose to a wrong tap.
  const isClearable = reasons.includes('damaged') && (hasPlayers || !isSquadLost);

  async function recoverSquad(): Promise<void> {
    await actions.waitForHistory();
    const count = actions.rebuildSquad().length;
    actions.archiveDamagedRecords(squadRecords);
    actions.showToast({
      message: t('squad.added', { player: t('common.playerCount', { count }) }),
    });
  }

  function closeNotice(): void {
    if (isDismissible)
      actions.updateSettings({ dismissedRecordKeys: records.map(({ key }) => key) });
    else actions.archiveDamagedRecords(records);
  }

  return (
    <StorageWarning
      testID="unreadable-notice"
      title={t('storage.unreadableCount', { count: records.length })}
    >
      <AppText>{[...new Set(details)].join('\n')}</AppText>
      <AppText variant="caption">{t('storage.unreadableMessage')}</AppText>
      <View style={layout.buttonRow}>
        {reasons.includes('readFailed') && <RetryButton style={layout.wrappingButton} />}
        {isSquadLost && (
          <Button
            testID="rebuild-squad"
            label={t('storage.rebuildSquad')}
            onPress={() => runExclusively(recoverSquad, t('storage.historyFailedTitle'))}
            style={layout.wrappingButton}
          />
        )}
        {(isDismissible || isClearable) && (
          <Button
            testID={isDismissible ? 'dismiss-notice' : 'clear-notice'}
            label={t(isDismissible ? 'common.close' : 'storage.clearNotice')}
            onPress={closeNotice}
            style={layout.wrappingButton}
          />
        )}
      </View>
    </StorageWarning>
  );
}
