import { StyleSheet, View } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getRecordKind } from '@/services/storage/records';
import { colors, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TriangleAlertIcon } from '../ui/icons';
import { layout } from '../ui/layout';

const KIND_LABEL_KEYS = {
  teams: 'teams.title',
  players: 'tabs.squad',
  formations: 'settings.formations',
  settings: 'tabs.settings',
  match: 'match.unnamed',
} as const;

/** Reports the stored records that could not be read. A dismissible notice stays dismissed. */
export function UnreadableNotice({ isDismissible }: { isDismissible?: boolean }) {
  const { t } = useLocale();
  const { loadData, waitForHistory, updateSettings, rebuildSquad, showToast } = useActions();
  const records = useData((state) => state.unreadableRecords);
  const dismissedKeys = useData((state) => state.settings.dismissedRecordKeys);
  if (records.every(({ key }) => isDismissible && dismissedKeys.includes(key))) return null;
  const details = records.map(
    ({ key, reason }) =>
      `${t(KIND_LABEL_KEYS[getRecordKind(key) ?? 'match'])}: ${t(`storage.${reason}`)}`,
  );

  async function recoverSquad(): Promise<void> {
    await waitForHistory();
    showToast({
      message: t('squad.added', {
        player: t('common.playerCount', { count: rebuildSquad().length }),
      }),
    });
  }

  return (
    <View
      testID="unreadable-notice"
      style={[layout.box, layout.panelPadding, layout.stack, styles.notice]}
    >
      <View style={layout.row}>
        <TriangleAlertIcon size={sizes.icon} color={colors.warning} />
        <AppText role="heading" variant="panelTitle" style={layout.fill}>
          {t('storage.unreadableCount', { count: records.length })}
        </AppText>
      </View>
      <AppText>{[...new Set(details)].join('\n')}</AppText>
      <AppText variant="caption">{t('storage.unreadableMessage')}</AppText>
      <View style={layout.buttonRow}>
        {records.some(({ reason }) => reason === 'readFailed') && (
          <Button
            testID="retry-load"
            label={t('common.tryAgain')}
            onPress={loadData}
            style={layout.wrappingButton}
          />
        )}
        {records.some(({ key }) => getRecordKind(key) === 'players') && (
          <Button
            testID="rebuild-squad"
            label={t('storage.rebuildSquad')}
            onPress={recoverSquad}
            style={layout.wrappingButton}
          />
        )}
        {isDismissible && (
          <Button
            testID="dismiss-notice"
            label={t('common.close')}
            onPress={() => updateSettings({ dismissedRecordKeys: records.map(({ key }) => key) })}
            style={layout.wrappingButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
});
