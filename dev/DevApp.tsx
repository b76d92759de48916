import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { XIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { restoreDataset } from '@/services/storage/restore';
import { colors, spacing } from '@/theme';

import App from '../App';
import { browserServices } from './browserServices';
import { createSampleData } from './sampleSeason';

async function loadSampleSeason(): Promise<void> {
  await restoreDataset(browserServices.storage, createSampleData(Date.now()));
  location.reload();
}

/** Shown above the app while storage is empty. */
function SampleOffer() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    void browserServices.storage
      .getAllKeys()
      .then((keys) => setIsVisible(!keys.some((key) => key.startsWith('sevenline:'))));
  }, []);
  if (!isVisible) return null;
  return (
    <View style={[layout.row, styles.offer]}>
      <AppText variant="caption" style={layout.fill}>
        Development build
      </AppText>
      <Button
        testID="load-sample"
        variant="link"
        label="Load a sample season"
        onPress={loadSampleSeason}
      />
      <IconButton icon={XIcon} label="Start empty" onPress={() => setIsVisible(false)} />
    </View>
  );
}

export function DevApp() {
  return (
    <View style={layout.fill}>
      {(__DEV__ || new URLSearchParams(location.search).has('sample')) && <SampleOffer />}
      <App services={browserServices} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingLeft: spacing.page, backgroundColor: colors.accentSurface },
});
