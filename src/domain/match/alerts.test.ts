import {
  createLogCommand,
  createStartedMatch,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import { getAlerts, type MatchAlert } from './alerts';
import { replayMatch } from './replay';

const SUSPENSION: TimedCommand = [600, createLogCommand('twoMin', 'p7')];
const TIMEOUT: TimedCommand = [700, { type: 'callTimeout' }];
const HALF_ALERT: MatchAlert = { type: 'halfLengthReached' };
const SUSPENSION_ALERT: MatchAlert = { type: 'suspensionEnded', playerId: 'p7' };

test.each<[string, TimedCommand[], number, number, MatchAlert[]]>([
  ['before the half length', [], 1198, 1199, []],
  ['at the half length', [], 1199, 1200, [HALF_ALERT]],
  ['after the half length', [], 1200, 1201, []],
  ['before a suspension ends', [SUSPENSION], 718, 719, []],
  ['when a suspension ends', [SUSPENSION], 719, 720, [SUSPENSION_ALERT]],
  ['after a suspension ended', [SUSPENSION], 720, 721, []],
  ['120 s after a red card', [[600, createLogCommand('red', 'p7')]], 719, 720, [SUSPENSION_ALERT]],
  ['while a timeout stops a suspension', [SUSPENSION, TIMEOUT], 700, 759, []],
  [
    'when two suspensions end together',
    [SUSPENSION, [600, createLogCommand('twoMin', 'p8')]],
    719,
    720,
    [SUSPENSION_ALERT, { type: 'suspensionEnded', playerId: 'p8' }],
  ],
  [
    "when the opposition's suspension ends",
    [[600, { type: 'logEvent', details: { type: 'oppTwoMin' } }]],
    719,
    720,
    [{ type: 'oppSuspensionEnded' }],
  ],
  ['when a timeout ends', [TIMEOUT], 759, 760, [{ type: 'timeoutEnded' }]],
  ['after a timeout ended', [TIMEOUT], 760, 761, []],
  ['across two deadlines', [SUSPENSION], 610, 1300, [HALF_ALERT, SUSPENSION_ALERT]],
  ['when device time moves back', [SUSPENSION], 1300, 610, []],
])('getAlerts %s', (_, commands, previousSec, currentSec, expectedAlerts) => {
  const match = createStartedMatch(commands);
  const createSample = (offsetSec: number) => {
    const nowMs = toEpochMs(offsetSec);
    return { nowMs, replay: replayMatch(match, nowMs) };
  };
  expect(getAlerts(match, createSample(previousSec), createSample(currentSec))).toEqual(
    expectedAlerts,
  );
});
