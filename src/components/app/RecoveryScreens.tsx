import { Component, type ReactNode, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormError } from '../ui/Field';
import { TriangleAlertIcon } from '../ui/icons';
import { layout } from '../ui/layout';

export function OpenFailure() {
  const { t } = useLocale();
  const { loadData } = useActions();
  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        icon={TriangleAlertIcon}
        title={t('storage.openFailedTitle')}
        message={t('storage.openFailedMessage')}
      >
        <Button
          testID="retry-load"
          variant="primary"
          label={t('common.tryAgain')}
          onPress={loadData}
        />
      </EmptyState>
    </SafeAreaView>
  );
}

function RenderFailure({ onReset }: { onReset(): void }) {
  const { t } = useLocale();
  const { closeOverlay, exportBackup } = useActions();
  const [errorMessage, setErrorMessage] = useState<string>();

  function returnToMatches(): void {
    closeOverlay();
    onReset();
  }

  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        icon={TriangleAlertIcon}
        title={t('storage.crashTitle')}
        message={t('storage.crashMessage')}
      >
        <Button
          testID="reset-error"
          variant="primary"
          label={t('storage.backToMatches')}
          onPress={returnToMatches}
        />
        <Button
          label={t('backup.export')}
          onPress={() => exportBackup().catch(() => setErrorMessage(t('backup.exportFailed')))}
        />
        <FormError message={errorMessage} />
      </EmptyState>
    </SafeAreaView>
  );
}

/** The stores live above this boundary, so remounting its children loses no data. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailure onReset={() => this.setState({ hasError: false })} />;
  }
}
