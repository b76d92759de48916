import Constants from 'expo-constants';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ErrorInfo, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useActions, useServices } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { colors } from '@/theme';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormError } from '../ui/Field';
import { FileTextIcon, TriangleAlertIcon, UploadIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { RetryButton } from './RetryButton';

/** An ordinary launch ends before this, behind the splash screen. */
const INDICATOR_DELAY_MS = 2000;

/** Has no text, because the language is part of the data that is loading. */
export function LaunchIndicator() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsVisible(true);
      hideSplashScreen();
    }, INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible && <ActivityIndicator size="large" color={colors.accent} style={layout.fill} />;
}

export function OpenFailure() {
  const { t } = useLocale();
  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        icon={TriangleAlertIcon}
        title={t('storage.openFailedTitle')}
        message={t('storage.openFailedMessage')}
      >
        <RetryButton variant="primary" />
      </EmptyState>
    </SafeAreaView>
  );
}

function RenderFailure({ details, onReset }: { details: string; onReset(): void }) {
  const { t } = useLocale();
  const { closeOverlay, exportBackup } = useActions();
  const { shareText } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function returnToMatches(): void {
    closeOverlay();
    onReset();
  }

  // Toasts are drawn by the screens that this one replaces, so a failure is shown inline.
  async function runShare(share: () => Promise<unknown>, failureMessage: string): Promise<void> {
    setIsSharing(true);
    setErrorMessage(undefined);
    await share().catch((error: unknown) => {
      console.error(error);
      setErrorMessage(failureMessage);
    });
    setIsSharing(false);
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
          testID="export-backup"
          icon={UploadIcon}
          label={t('backup.export')}
          disabled={isSharing}
          onPress={() => runShare(exportBackup, t('backup.exportFailed'))}
        />
        <Button
          testID="share-error"
          icon={FileTextIcon}
          label={t('storage.shareDetails')}
          disabled={isSharing}
          onPress={() => runShare(() => shareText(details), t('storage.shareDetailsFailed'))}
        />
        <FormError message={errorMessage} />
      </EmptyState>
    </SafeAreaView>
  );
}

/** The stores live above this boundary, so remounting its children loses no data. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasError: false, details: '' };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  // React has already logged error to the console.
  componentDidCatch(error: Error | null, { componentStack }: ErrorInfo) {
    const environment = `Sevenline ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
    this.setState({ details: [environment, error?.stack ?? error, componentStack].join('\n') });
  }

  render() {
    const { hasError, details } = this.state;
    if (!hasError) return this.props.children;
    return <RenderFailure details={details} onReset={() => this.setState({ hasError: false })} />;
  }
}
