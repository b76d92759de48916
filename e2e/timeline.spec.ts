import {
  createMoveCommand,
  createStartedMatch,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';

/** Opens the Summary of a match of one half of 20:00. */
function launchFinishedMatch(app: AppDriver, commands: TimedCommand[]): Promise<void> {
  const match = createStartedMatch([...commands, [1200, { type: 'endMatch' }]]);
  return app.launchMatch(match, { nowMs: toEpochMs(1300) });
}

test('a substitution keeps its outgoing player when its time changes', async ({ app }) => {
  await launchFinishedMatch(app, [
    [360, createMoveCommand('p2', 'field2')],
    [420, createMoveCommand('p8', 'field2')],
  ]);
  await app.tap('open-timeline', 'timeline-sub');
  await app.fillTime(5, 0);
  await app.tap('header-back', 'dialog-cancel', 'save-event');
  await app.expectTexts({ 'timeline-sub': /05:00.*On: 8 Hugo · Off: 2 Ben/ });

  await app.tap('add-event');
  await app.fillFields({ 'type-picker': 'sub', 'player-picker': 'p9', 'slot-picker': 'p2' });
  await app.tap('save-event');
  await app.expectTexts({ 'form-error': '2 Ben is not on court at this time.' });
  await app.fillTime(3, 0);
  await app.expectTexts({ 'form-error': [] });
  await app.tap('save-event');
  await app.expectRows('timeline-sub', [/2 Ben is not on court/, /03:00.*On: 9 Zoë · Off: 2 Ben/]);
  await app.tap('toast-undo', 'header-back');
  await app.expectCells('summary-row-2', { court: '5:00' });
  await app.expectCells('summary-row-3', { court: '20:00' });
  await app.expectCells('summary-row-8', { court: '15:00' });
});

test('a Change is retimed and deleted as a whole', async ({ app }) => {
  await launchFinishedMatch(app, [
    [
      300,
      {
        type: 'movePlayers',
        moves: [
          { playerId: 'p8', slotId: 'field1' },
          { playerId: 'p9', slotId: 'field2' },
        ],
      },
    ],
  ]);
  await app.tap('open-timeline', 'edit-change');
  await app.fillTime(21, 0);
  await app.tap('save-event');
  await app.expectTexts({ 'form-error': 'This half only goes to 20:00.' });
  await app.fillTime(4, 0);
  await app.tap('save-event', 'edit-change', 'delete-event');
  await app.expectStoredMatch({ events: [] });
  await app.tap('undo', 'timeline-group');
  await app.expectRows('timeline-sub', [/04:00.*Zoë/, /04:00.*Hugo/]);
});

test('the Summary leads to the events that need a look, until none is left', async ({ app }) => {
  await launchFinishedMatch(app, [
    [100, { type: 'logEvent', details: { type: 'goal', playerId: null } }],
    [200, { type: 'logEvent', details: { type: 'oppGoal' } }],
    [300, createMoveCommand('p9', 'field1')],
    [600, createMoveCommand('p8', 'field1')],
    [700, { type: 'deleteEvent', eventId: 'e3' }],
  ]);
  await app.tap('review-events');
  await app.expectTexts({
    'event-conflict': '9 Zoë is not on court at this time.',
    'timeline-oppGoal': [],
  });
  await app.tap('timeline-sub', 'confirm-outgoing', 'save-event', 'timeline-goal', 'pick-player-7');
  await app.expectToast('Goal · 7 Sam');
  await expect(app.getText('Nothing left to check')).toBeVisible();
  await app.tap('show-all-events');
  await app.expectTexts({ 'timeline-sub': /Off: 2 Ben$/, 'timeline-oppGoal': /1–1/ });
});
