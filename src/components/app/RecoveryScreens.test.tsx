import '@test/nativeMocks';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProvider } from '@/context/AppProvider';
import { createFakeServices } from '@test/fakeServices';
import { createMemoryStorage } from '@test/memoryStorage';

import { ErrorBoundary } from './RecoveryScreens';

test('the crash screen shares the error and its component, and returns to the app', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices(createMemoryStorage());
  const error = new Error('matchId "m9" is not loaded');
  const getLabel = jest.fn((): string => {
    throw error;
  });
  function FailingScreen() {
    return <Text>{getLabel()}</Text>;
  }
  await render(
    <AppProvider services={services}>
      <ErrorBoundary>
        <FailingScreen />
      </ErrorBoundary>
    </AppProvider>,
  );
  await fireEvent.press(await screen.findByTestId('share-error'));
  expect(services.shareText.mock.lastCall?.[0]).toMatch(
    /^Sevenline.*"m9" is not loaded.*FailingScreen/s,
  );
  expect(logError.mock.calls.flat()).toContain(error);
  getLabel.mockReturnValue('Recovered');
  await fireEvent.press(screen.getByTestId('reset-error'));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
