import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { isStarted } from '@/domain/merge/matchCopies';
import type { CopySource, DeviceData } from '@/domain/merge/mergeTypes';
import { getActivePlayers } from '@/domain/squad/player';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

/** The totals of the file above those of the device. */
export function ContentsComparison(contents: Record<CopySource, DeviceData>) {
  const { t } = useLocale();
  return (
    <View style={[layout.box, layout.panelPadding, layout.stack]}>
      {(['file', 'device'] as const).map((source) => {
        const { matches, players } = contents[source];
        return (
          <View key={source} style={layout.row}>
            <View style={layout.fill}>
              <AppText variant="label">{t(`backup.${source}Copy`)}</AppText>
              <AppText variant="caption">
                {[
                  t('common.matchCount', { count: matches.length }),
                  t('common.playerCount', { count: getActivePlayers(players).length }),
                ].join(', ')}
              </AppText>
            </View>
            <AppText variant="panelTitle">
              {t('backup.playedCount', { count: matches.filter(isStarted).length })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
