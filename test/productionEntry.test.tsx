import './nativeMocks';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  NativeModules,
  Platform,
  Vibration,
} from 'react-native';

import * as timelineRows from '@/domain/reports/timelineRows';

import {
  createLogCommand,
  createMatchFixture,
  createMatchInState,
  createStartedMatch,
} from './matchFixtures';
import {
  advanceTime,
  dragCard,
  emitAppState,
  emitBoardLayout,
  getCardPosition,
  launchApp,
  launchLiveMatch,
  openLiveMatch,
  pressElements,
  skipTime,
  storeMatch,
} from './nativeDriver';

const { announceForAccessibility } = AccessibilityInfo;

function expectText(testId: string, expectedText: string | RegExp): void {
  expect(screen.getByTestId(testId)).toHaveTextContent(expectedText);
}

async function enterText(testId: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime(0);
}

async function selectOption(testId: string, label: string): Promise<void> {
  if (Platform.OS === 'ios') await pressElements(`${testId}-face`);
  const picker = screen.getByTestId(testId);
  const itemIndex = picker.props.items.findIndex((item: { label: string }) => item.label === label);
  if (Platform.OS === 'ios') {
    fireEvent(picker, 'change', { nativeEvent: { newIndex: itemIndex } });
    await pressElements('confirm-picker');
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: itemIndex } });
    await advanceTime(0);
  }
}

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

  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(decodeURI(uri)).toMatch(/\/2025-03-22-Bækkelaget\.csv$/);
  expect(options).toMatchObject({ mimeType: 'text/csv' });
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
  // On both platforms, shareAsync resolves when the share sheet is cancelled.
  let cancelShare = () => {};
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise((resolve) => (cancelShare = resolve)));
  await pressElements('match-row', 'export-csv', 'export-csv');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  await act(async () => cancelShare());
  expect(screen.queryByTestId('toast')).toBeNull();

  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('share failed'));
  await pressElements('export-csv');
  expectText('toast', 'The report could not be exported. Try again.');

  await pressElements('export-csv');
  expect(shareAsync).toHaveBeenCalledTimes(3);
});

if (Platform.OS === 'android') {
  test('the back button closes an open sheet before it leaves the screen', async () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await launchLiveMatch(createStartedMatch());
    await pressElements('match-menu');
    expect(screen.getByTestId('close-sheet')).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByTestId('close-sheet')).toBeNull();
    expect(screen.getByTestId('board')).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByTestId('board')).toBeNull();
    expect(screen.getByTestId('new-match')).toBeOnTheScreen();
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

test('announces a refusal and a logged event, each with its haptic signal', async () => {
  await launchLiveMatch(createMatchFixture());
  await pressElements('log-opponent-goal');
  expect(announceForAccessibility).toHaveBeenLastCalledWith(
    'The match has not started. Tap Start first.',
  );
  expect(notificationAsync).toHaveBeenCalledWith('error');
  expect(impactAsync).not.toHaveBeenCalled();

  await pressElements('toggle-clock', 'lineup-card-7', 'event-goal');
  expect(announceForAccessibility).toHaveBeenLastCalledWith('Goal · 7 Sam');
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

test('announces a refused drop and returns the card', async () => {
  await launchLiveMatch(createStartedMatch([[0, createLogCommand('twoMin', 'p8')]]));
  const benchPosition = getCardPosition(8);
  await dragCard(8, 2);
  await advanceTime(0.5);

  expect(announceForAccessibility).toHaveBeenLastCalledWith('8 Hugo is suspended.');
  expect(getCardPosition(8)).toEqual(benchPosition);
});

test('a screen that throws shows the error boundary, and the match is intact after it', async () => {
  await launchLiveMatch(createStartedMatch());
  await pressElements('lineup-card-7', 'event-goal');
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const rowsSpy = jest.spyOn(timelineRows, 'getTimelineRows').mockImplementation(() => {
    throw new Error('render failed');
  });
  await pressElements('open-timeline');
  rowsSpy.mockRestore();
  errorSpy.mockClear();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await advanceClock(754);
  fireEvent.press(screen.getByRole('button', { name: 'Back to matches' }));
  await advanceTime(0);
  await openLiveMatch();
  expectText('own-score', '1');
  expectText('match-clock', '12:34');
});
