import { View } from 'react-native';

import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';

import { AppText } from '../ui/AppText';
import { LoadingState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { RetryButton } from './RetryButton';
import { StorageWarning } from './StorageWarning';

/** Shows that the earlier matches are loading or have timed out, and nothing once they are loaded. */
export function HistoryStatus() {
  const { t } = useLocale();
  const isLoaded = useData((state) => state.isHistoryLoaded);
  const hasFailure = useData((state) => state.hasHistoryFailure);
  if (isLoaded) return null;
  if (!hasFailure) return <LoadingState />;
  return (
    <View style={[layout.page, layout.pagePadding]}>
      <StorageWarning testID="history-failure" title={t('storage.historyFailedTitle')}>
        <AppText variant="caption">{t('storage.openFailedMessage')}</AppText>
        <RetryButton />
      </StorageWarning>
    </View>
  );
}
