import './nativeMocks';

import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createMatchInState } from './matchFixtures';
import { advanceTime, expectText, launchApp, pressElements, storeMatch } from './nativeDriver';

/** iOS reports the outcome of the share sheet. Android does not, so the app asks. */
async function exportBackup(isSaved: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    jest
      .mocked(Share.share)
      .mockResolvedValueOnce({ action: isSaved ? Share.sharedAction : Share.dismissedAction });
  } else {
    jest.mocked(shareAsync).mockResolvedValueOnce();
  }
  await pressElements('export-backup');
  if (Platform.OS === 'android') {
    expect(screen.getByText('Did you save the backup?')).toBeOnTheScreen();
    await pressElements(isSaved ? 'dialog-confirm' : 'dialog-cancel');
  }
  await advanceTime(1);
  expect(screen.queryByTestId(/^(toast|backdrop)$/)).toBeNull();
}

test.each([
  [false, /Not backed up yet/],
  [true, /Last backup: Today/],
])('a backup is recorded only if it was saved (%s)', async (isSaved, expectedStatus) => {
  await storeMatch(createMatchInState('finished'));
  await launchApp();
  await pressElements('tab-settings');
  await exportBackup(isSaved);
  expectText('export-backup', expectedStatus);

  screen.unmount();
  await launchApp();
  await pressElements('tab-settings');
  expectText('export-backup', expectedStatus);
});
