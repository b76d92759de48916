import './nativeMocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AccessibilityInfo, NativeModules, Platform, Share, Vibration } from 'react-native';

import * as timelineRows from '@/domain/reports/timelineRows';

import { createLogCommand, createMatchInState, createStartedMatch } from './matchFixtures';
import {
  advanceTime,
  dragCard,
  emitAppState,
  emitBoardLayout,
  enterText,
  expectLoggedError,
  expectText,
  getCardPosition,
  launchApp,
  launchLiveMatch,
  openLiveMatch,
  pressAndroidBack,
  pressElements,
  selectOption,
  skipTime,
  storeMatch,
} from './nativeDriver';

const { announceForAccessibility } = AccessibilityInfo;

/** The native call that opens the share sheet for a file. */
const openShareSheet = (Platform.OS === 'ios' ? Share.share : shareAsync) as jest.Mock;
/** Android resolves without a value, whatever the user did. */
const CANCELLED_SHARE = Platform.select({ ios: { action: Share.dismissedAction } });

async function selectDate(date: Date): Promise<void> {
  if (Platform.OS === 'ios') {
    await pressElements('date-field');
    fireEvent(screen.UNSAFE_getByProps({ displayIOS: 'inline' }), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
    await pressElements('confirm-picker');
  } else {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({
      action: 'dateSetAction',
      timestamp: date.getTime(),
    });
    await pressElements('date-field');
  }
}

/** Runs the timers of the last second only. */
async function advanceClock(seconds: number): Promise<void> {
  skipTime(seconds - 1);
  await advanceTime(1);
}

test('runs a match from an empty install to the CSV export, and keeps it', async () => {
  await launchApp();
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);

  await pressElements('tab-squad', 'import-squad');
  await enterText('import-text-input', '1 Ada\n2 Ben\n3 Cleo\n4 Dina\n5 Emil');
  await pressElements('confirm-import', 'add-player');
  await enterText('player-number-input', '9');
  await enterText('player-name-input', 'Zoë');
  await pressElements('save-player', 'tab-matches', 'new-match');

  await enterText('opponent-input', 'Bækkelaget');
  await selectDate(new Date(2025, 2, 22));
  await selectOption('format-picker', '4+1');
  await enterText('half-length-input', '10');
  await pressElements('select-all-players', 'fill-slots', 'save-match');
  await emitBoardLayout();
  expectText('change-formation', /^4\+1/);

  await pressElements('toggle-clock');
  await advanceClock(90);
  await pressElements('lineup-card-2', 'event-goal');
  await advanceClock(150);
  await dragCard(9, 2);
  await advanceClock(360);
  await pressElements('end-half');
  expectText('clock-notice', /^Half-time 1–0/);

  await pressElements('toggle-clock');
  await advanceClock(30);
  await pressElements('log-opponent-goal');
  await advanceClock(570);
  await pressElements('end-half', 'dialog-confirm', 'export-csv');

  expect(openShareSheet).toHaveBeenCalledTimes(1);
  const [content] = openShareSheet.mock.lastCall;
  const uri = Platform.OS === 'ios' ? content.url : content;
  expect(decodeURI(uri)).toMatch(/\/2025-03-22-Bækkelaget\.csv$/);
  expect(
    Buffer.from(await new File(uri).bytes())
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\ufeffnumber,name,goals,sevenGoals,sevenMisses,misses,saves,twoMin,yellow,red,courtMin,benchMin',
    '1,Ada,0,0,0,0,0,0,0,0,20.0,0.0',
    '2,Ben,1,0,0,0,0,0,0,0,4.0,16.0',
    '3,Cleo,0,0,0,0,0,0,0,0,20.0,0.0',
    '4,Dina,0,0,0,0,0,0,0,0,20.0,0.0',
    '5,Emil,0,0,0,0,0,0,0,0,20.0,0.0',
    '9,Zoë,0,0,0,0,0,0,0,0,16.0,4.0',
    '',
    'half,time,type,number,name,outNumber,outName,ownScore,oppScore',
    '1,00:01:30,goal,2,Ben,,,1,0',
    '1,00:04:00,sub,9,Zoë,2,Ben,1,0',
    '2,00:00:30,oppGoal,,,,,1,1',
    '',
  ]);

  screen.unmount();
  await launchApp();
  await pressElements('match-row');
  expectText('final-score', '1–1');
});

test('a cancelled share shows no error, a failed one does, and neither blocks a retry', async () => {
  await storeMatch(createMatchInState('finished'));
  await launchApp();
  let cancelShare = () => {};
  openShareSheet.mockReturnValueOnce(
    new Promise((resolve) => (cancelShare = () => resolve(CANCELLED_SHARE))),
  );
  await pressElements('match-row', 'export-csv', 'export-csv');
  expect(openShareSheet).toHaveBeenCalledTimes(1);
  await act(async () => cancelShare());
  expect(screen.queryByTestId('toast')).toBeNull();

  openShareSheet.mockRejectedValueOnce(new Error('share failed'));
  await expectLoggedError(() => pressElements('export-csv'));
  expectText('toast', 'The report could not be exported. Try again.');

  await pressElements('export-csv');
  expect(openShareSheet).toHaveBeenCalledTimes(3);
});

test('a share sheet that never reports back does not block sharing for good', async () => {
  await storeMatch(createMatchInState('finished'));
  await launchApp();
  openShareSheet.mockReturnValueOnce(new Promise(() => {}));
  await pressElements('match-row', 'export-csv');
  await advanceTime(5);
  await pressElements('export-csv');

  expect(openShareSheet).toHaveBeenCalledTimes(2);
});

test('a cancelled file picker writes nothing, shows nothing and can be opened again', async () => {
  await storeMatch(createMatchInState('finished'));
  await launchApp();
  await pressElements('tab-settings');
  jest.mocked(AsyncStorage.setItem).mockClear();
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await pressElements('restore-backup', 'restore-backup');

  expect(getDocumentAsync).toHaveBeenCalledTimes(2);
  expect(screen.queryByTestId(/^(toast|backdrop)$/)).toBeNull();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('on a full disk the match continues as Not saved, and is saved when there is space', async () => {
  await launchLiveMatch(createStartedMatch());
  jest.mocked(console.error).mockImplementation(() => {});
  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    async () => {
      await pressElements('lineup-card-7', 'event-goal');
      await advanceTime(5);
    },
  );
  jest.mocked(console.error).mockClear();
  expectText('own-score', '1');
  expect(screen.getByTestId('not-saved')).toBeOnTheScreen();

  await advanceTime(5);
  expect(screen.queryByTestId('not-saved')).toBeNull();
  screen.unmount();
  await launchApp();
  await openLiveMatch();
  expectText('own-score', '1');
});

test('keeps the screen awake only while the live match is open', async () => {
  let lockCount = 0;
  jest.mocked(useKeepAwake).mockImplementation(function useCountedLock() {
    useEffect(() => {
      lockCount += 1;
      return () => void (lockCount -= 1);
    }, []);
  });
  await storeMatch(createStartedMatch());
  await launchApp();
  expect(lockCount).toBe(0);

  await openLiveMatch();
  expect(lockCount).toBe(1);
  await pressElements('open-timeline');
  expect(lockCount).toBe(1);

  await pressElements('header-back', 'header-back');
  expect(lockCount).toBe(0);
});

if (Platform.OS === 'android') {
  test('the back button asks before it discards a half-filled player', async () => {
    await launchApp();
    await pressElements('tab-squad', 'add-player');
    await enterText('player-name-input', 'Zoë');
    await pressAndroidBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(screen.getByTestId('player-name-input')).toHaveDisplayValue('Zoë');

    await pressAndroidBack();
    await pressElements('dialog-confirm', 'add-player');
    expect(screen.getByTestId('player-name-input')).toHaveDisplayValue('');
  });

  test('the back button keeps a half-filled new match as a draft', async () => {
    await storeMatch(createMatchInState('finished'));
    await launchApp();
    await pressElements('new-match');
    await enterText('opponent-input', 'Bækkelaget');
    await pressAndroidBack();
    await pressElements('new-match');

    expect(screen.getByTestId('opponent-input')).toHaveDisplayValue('Bækkelaget');
  });

  test('the back button closes an open sheet before it leaves the screen', async () => {
    await launchLiveMatch(createStartedMatch());
    await pressElements('match-menu');
    expect(screen.getByTestId('close-sheet')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(screen.queryByTestId('close-sheet')).toBeNull();
    expect(screen.getByTestId('board')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(screen.queryByTestId('board')).toBeNull();
    expect(screen.getByTestId('new-match')).toBeOnTheScreen();
  });

  test('an alert vibrates for over a second, so that it does not count as touch feedback', async () => {
    await launchLiveMatch(createStartedMatch());
    await advanceClock(1199);
    await advanceTime(1);
    const patternMs = jest.mocked(Vibration.vibrate).mock.lastCall![0] as number[];
    const vibrationsMs = patternMs.filter((_durationMs, index) => index % 2 === 1);

    expect(vibrationsMs.reduce((totalMs, durationMs) => totalMs + durationMs)).toBeGreaterThan(
      1000,
    );
  });
}

test.each([
  ['the half length', 1200, createStartedMatch()],
  ['the end of a timeout', 60, createStartedMatch([[0, { type: 'callTimeout' }]])],
  ['the end of a suspension', 120, createStartedMatch([[0, createLogCommand('twoMin', 'p7')]])],
])('vibrates once at %s', async (_deadline, deadlineSec, match) => {
  await launchLiveMatch(match);
  await advanceClock(deadlineSec - 1);
  expect(Vibration.vibrate).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);

  await advanceTime(2);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('shows the current time on return from the background, before any timer fires', async () => {
  await launchLiveMatch(createStartedMatch());
  emitAppState('background');
  skipTime(754);
  emitAppState('active');

  expectText('match-clock', '12:34');
  expectText('court-time-7', '12:34');
});

test('keeps the last event and the running clock when the app is killed in the background', async () => {
  await launchLiveMatch(createStartedMatch());
  await pressElements('lineup-card-7', 'event-goal');
  emitAppState('background');
  screen.unmount();
  jest.clearAllTimers();
  skipTime(300);
  await launchApp();
  await openLiveMatch();

  expectText('own-score', '1');
  expectText('match-clock', /^0?5:00$/);
});

test('announces a logged event with its haptic signal', async () => {
  await launchLiveMatch(createStartedMatch());
  await pressElements('lineup-card-7', 'event-goal');

  expect(announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Goal · 7 Sam'),
  );
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('announces a refused drop with its haptic signal, and returns the card', async () => {
  await launchLiveMatch(createStartedMatch([[0, createLogCommand('twoMin', 'p8')]]));
  const benchPosition = getCardPosition(8);
  await dragCard(8, 2);
  await advanceTime(0.5);

  expect(announceForAccessibility).toHaveBeenLastCalledWith('8 Hugo is suspended.');
  expect(notificationAsync).toHaveBeenCalledWith('error');
  expect(getCardPosition(8)).toEqual(benchPosition);
});

test('a screen that throws shows the error boundary, and the match is intact after it', async () => {
  await launchLiveMatch(createStartedMatch());
  await pressElements('lineup-card-7', 'event-goal');
  const rowsSpy = jest.spyOn(timelineRows, 'getTimelineRows').mockImplementation(() => {
    throw new Error('render failed');
  });
  await expectLoggedError(() => pressElements('open-timeline'));
  rowsSpy.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await advanceClock(754);
  fireEvent.press(screen.getByRole('button', { name: 'Back to matches' }));
  await advanceTime(0);
  await openLiveMatch();
  expectText('own-score', '1');
  expectText('match-clock', '12:34');
});
