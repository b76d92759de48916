import './nativeMocks';

import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as board from '@/components/live/Board';
import * as appText from '@/components/ui/AppText';
import * as tappable from '@/components/ui/Tappable';

import { createMatchInState, createStartedMatch } from './matchFixtures';
import {
  advanceTime,
  createPanEvent,
  getCardPosition,
  launchLiveMatch,
  pressElements,
  recordCommit,
  skipTime,
} from './nativeDriver';

const boardSpy = jest.spyOn(board, 'Board');
const appTextSpy = jest.spyOn(appText, 'AppText');
const tappableSpy = jest.spyOn(tappable, 'Tappable');

/** Fails for a spy with no calls, which would make the assertions on it vacuous. */
function resetRenderCounts(): void {
  for (const spy of [boardSpy, appTextSpy, tappableSpy, recordCommit]) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }
}

test('a clock tick re-renders only the texts that change, in one commit', async () => {
  await launchLiveMatch(createStartedMatch());
  await advanceTime(2);
  resetRenderCounts();
  await advanceTime(1);

  expect(appTextSpy.mock.calls.map(([{ testID, children }]) => [testID, children])).toEqual([
    ['match-clock', '00:03'],
    ['even-share', 'Fair share 0:02'],
    ['next-change-countdown', expect.stringMatching(/^\d:\d\d$/)],
  ]);
  expect(screen.getByTestId('court-time-7')).toHaveTextContent('0:03');
  expect(recordCommit).toHaveBeenCalledTimes(1);
  expect(tappableSpy).toHaveBeenCalledTimes(0);
  expect(boardSpy).toHaveBeenCalledTimes(0);
});

test('a goal re-renders only the card of its scorer', async () => {
  await launchLiveMatch(createStartedMatch());
  await pressElements('lineup-card-7');
  resetRenderCounts();
  await pressElements('event-goal');

  const testIds = tappableSpy.mock.calls.map(([{ testID }]) => testID);
  expect(testIds.filter((testId) => testId?.startsWith('lineup-card'))).toEqual(['lineup-card-7']);
  expect(boardSpy).toHaveBeenCalledTimes(0);
});

test('the Event sheet renders hidden at touch-down, and the press only shows it', async () => {
  await launchLiveMatch(createStartedMatch());
  await fireEvent(screen.getByTestId('lineup-card-7'), 'touchStart');
  expect(screen.getByTestId('event-goal', { includeHiddenElements: true })).not.toBeVisible();
  resetRenderCounts();
  await pressElements('lineup-card-7');

  expect(screen.getByTestId('event-goal')).toBeVisible();
  expect(tappableSpy).toHaveBeenCalledTimes(0);
});

test('a stopped clock re-renders nothing', async () => {
  skipTime(300);
  await launchLiveMatch(createMatchInState('paused'));
  await advanceTime(1);
  resetRenderCounts();
  await advanceTime(120);

  expect(recordCommit).toHaveBeenCalledTimes(0);
});

test('moving a card over drop targets re-renders nothing', async () => {
  skipTime(300);
  await launchLiveMatch(createMatchInState('paused'));
  await advanceTime(1);
  const sourceEvent = createPanEvent(getCardPosition(7));
  // fireGestureHandler always ends the gesture, so the callbacks are called directly.
  const { onBegin, onStart, onUpdate } = getByGestureTestId('drag-p7').handlers;
  resetRenderCounts();

  onBegin!(sourceEvent as never);
  onStart!(sourceEvent as never);
  for (const targetPosition of [2, 1, 8].map(getCardPosition)) {
    onUpdate!(createPanEvent(targetPosition) as never);
    await advanceTime(0.1);
    expect(getCardPosition(7)).toEqual(targetPosition);
  }
  expect(recordCommit).toHaveBeenCalledTimes(0);
});
