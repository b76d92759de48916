// Drives the production entry under a jest-expo preset, with fake timers.
import './nativeMocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Profiler } from 'react';
import { AppState, type AppStateStatus, DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/domain/board/geometry';
import type { Match } from '@/domain/match/match';

import '../index';
import { BASE_MS } from './matchFixtures';
import { createStorageEntries } from './memoryStorage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const RootComponent = jest.mocked(registerRootComponent).mock.calls[0]![0];
const BOARD_LAYOUT = { x: 0, y: 0, width: 390, height: 715 };
/** The pointer's distance from the left and top edges of a dragged card. */
const POINTER_OFFSET = 20;

/** Called once for each React commit. */
export const recordCommit = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers({ now: BASE_MS });
  await AsyncStorage.clear();
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState:${type}`, listener),
    );
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

export async function advanceTime(seconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Moves the device clock without running timers, as a suspended process observes it. */
export function skipTime(seconds: number): void {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

export function emitAppState(status: AppStateStatus): void {
  act(() => DeviceEventEmitter.emit('appState:change', status));
}

export async function pressElements(...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await advanceTime(0);
  }
}

export function expectText(testId: string, expectedText: string | RegExp): void {
  expect(screen.getByTestId(testId)).toHaveTextContent(expectedText);
}

export async function enterText(testId: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime(0);
}

export async function selectOption(testId: string, label: string): Promise<void> {
  await pressElements(`${testId}-face`);
  const picker = screen.getByTestId(testId, { includeHiddenElements: true });
  const itemIndex = picker.props.items.findIndex((item: { label: string }) => item.label === label);
  if (Platform.OS === 'ios') {
    fireEvent(picker, 'change', { nativeEvent: { newIndex: itemIndex } });
    await pressElements('confirm-picker');
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: itemIndex } });
    await advanceTime(0);
  }
}

export async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Runs action, during which the app must log at least one error. */
export async function expectLoggedError(action: () => Promise<void>): Promise<void> {
  const errorSpy = jest.mocked(console.error).mockImplementation(() => {});
  await action();
  expect(errorSpy).toHaveBeenCalled();
  errorSpy.mockRestore();
  jest.spyOn(console, 'error');
}

export async function launchApp(): Promise<void> {
  render(
    <Profiler id="app" onRender={recordCommit}>
      <RootComponent />
    </Profiler>,
  );
  await advanceTime(0);
}

export async function emitBoardLayout(): Promise<void> {
  fireEvent(screen.getByTestId('board'), 'layout', { nativeEvent: { layout: BOARD_LAYOUT } });
  await advanceTime(0);
}

export async function openLiveMatch(): Promise<void> {
  await pressElements('match-row');
  await emitBoardLayout();
}

export async function storeMatch(match: Match): Promise<void> {
  await AsyncStorage.multiSet(Object.entries(await createStorageEntries({ matches: [match] })));
}

/** Launches the app with match as the only match, and opens it. */
export async function launchLiveMatch(match: Match): Promise<void> {
  await storeMatch(match);
  await launchApp();
  await openLiveMatch();
}

/** Returns the card's top left corner on the board, from its animated transform. */
export function getCardPosition(shirtNumber: number): Point {
  let element = screen.getByTestId(`lineup-card-${shirtNumber}`);
  while (!element.props.jestAnimatedStyle) element = element.parent!;
  const transforms = getAnimatedStyle(element).transform as object[];
  const { translateX, translateY } = Object.assign({}, ...transforms);
  return { x: translateX, y: translateY };
}

export function createPanEvent(cardPosition: Point) {
  return {
    x: cardPosition.x + POINTER_OFFSET,
    y: cardPosition.y + POINTER_OFFSET,
  };
}

export async function dragCard(shirtNumber: number, targetShirtNumber: number): Promise<void> {
  const { playerId } = screen.UNSAFE_getAllByProps({ shirtNumber })[0]!.props;
  const sourceEvent = createPanEvent(getCardPosition(shirtNumber));
  const targetEvent = createPanEvent(getCardPosition(targetShirtNumber));
  fireGestureHandler(getByGestureTestId(`drag-${playerId}`), [
    { state: State.BEGAN, ...sourceEvent },
    { state: State.ACTIVE, ...sourceEvent },
    { state: State.ACTIVE, ...targetEvent },
    { state: State.END, ...targetEvent },
  ]);
  await advanceTime(0);
}
