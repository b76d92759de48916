import {
  createLogCommand,
  createMatchFixture,
  createMatchInState,
  createMoveCommand,
  createPlayerFixtures,
  createStartedMatch,
  type MatchFixtureOptions,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';
import Papa from 'papaparse';

import { expect, test } from './support/test';

const AFTER_MATCH = { nowMs: toEpochMs(3600) };

/** 2 x 10:00, 2–1. Hugo (8) replaces Sam (7) at 5:00; Zoë (9) and Jon (10) come on at half-time. */
function createPlayedMatch(options: MatchFixtureOptions = {}) {
  return createStartedMatch(
    [
      [60, createLogCommand('goal', 'p7')],
      [90, createLogCommand('miss', 'p7')],
      [120, OPP_GOAL_COMMAND],
      [300, createMoveCommand('p8', 'field6')],
      [400, createLogCommand('save', 'p1')],
      [600, { type: 'endHalf' }],
      [650, createMoveCommand('p9', 'field1')],
      [660, createMoveCommand('p10', 'field2')],
      [700, { type: 'start' }],
      [800, createLogCommand('sevenGoal', 'p9')],
      [1300, { type: 'endHalf' }],
    ],
    { halfLengthSec: 600, ...options },
  );
}

test('a missed late arrival can be added after full-time', async ({ app }) => {
  await app.launchMatch(createPlayedMatch(), {
    ...AFTER_MATCH,
    data: { players: createPlayerFixtures(11) },
  });
  await app.tap('open-timeline', 'add-event');
  await app.getElement('type-picker').selectOption('playerArrival');
  await app.getElement('player-picker').selectOption('p11');
  await app.getElement('minutes-input').fill('4');
  await app.tap('save-event', 'header-back');
  await expect(app.getElement('summary-row-11').getByTestId('cell-bench')).toHaveText('6:00');
});

test('Next match keeps its input after Back, and its match leads back to the tabs', async ({
  app,
}) => {
  await app.launchMatch(createPlayedMatch(), AFTER_MATCH);
  await app.tap('next-match');
  await app.getElement('opponent-input').fill('Oppsal');
  await app.tap('header-back', 'next-match');
  await expect(app.getElement('opponent-input')).toHaveValue('Oppsal');
  await app.tap('save-match', 'toggle-clock', 'header-back');
  await expect(app.getElement('match-row')).toHaveCount(2);
});

test('a half cannot be corrected to no time at all', async ({ app }) => {
  await app.launchMatch(createPlayedMatch(), AFTER_MATCH);
  await app.tap('open-timeline', 'edit-half-2');
  await app.getElement('minutes-input').fill('0');
  await app.tap('save-time');
  await expect(app.getElement('form-error')).toHaveText('Enter 1 to 60 minutes.');
  await app.expectStoredMatch({ halfDurationsSec: [600, 600] });
});

test.describe('Timeline', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchMatch(createPlayedMatch(), AFTER_MATCH);
    await app.tap('open-timeline');
  });

  test('editing the type, player, half and time reaches Summary', async ({ app }) => {
    await app.tap('timeline-miss');
    await app.fillFields({ 'type-picker': 'goal', 'player-picker': 'p4', 'half-picker': 2 });
    await app.fillTime(9, 5);
    await app.tap('save-event', 'timeline-sub');
    await app.fillTime(6, 0);
    await app.tap('save-event');
    await app.expectRows('timeline-goal', [/09:05.*4 Dina.*3–1/, /01:00.*7 Sam.*1–0/]);
    await app.tap('header-back');
    await app.expectTexts({ 'final-score': '3–1', 'half-time-score': 'Half-time 1–1' });
    await app.expectCells('summary-row-7', { misses: '0', court: '6:00', bench: '14:00' });
    await app.expectCells('summary-row-8', { court: '14:00', bench: '6:00' });
  });

  test('an event is added, deleted and restored by Undo', async ({ app }) => {
    await app.tap('add-event');
    await app.fillFields({ 'type-picker': 'yellow' });
    await app.tap('save-event');
    await app.expectTexts({ 'form-error': 'Choose a player.' });
    await app.fillFields({ 'player-picker': 'p5' });
    await app.tap('save-event', 'timeline-yellow');
    const [match] = await app.readStoredMatches();
    await app.tap('delete-event');
    await app.expectTexts({ toast: /Deleted: Yellow card/, 'timeline-yellow': [] });
    await app.tap('toast-undo');
    await app.expectTexts({ 'timeline-yellow': /10:00.*5 Emil/ });
    await app.expectStoredMatch(match!);
  });

  test('an invalid time or a save by a field player changes nothing', async ({ app }) => {
    await app.tap('timeline-goal');
    const invalidMessage = /Enter whole minutes/;
    const lateMessage = /This half only goes to 10:00/;
    for (const [minutes, seconds, message] of [
      ['1', '60', invalidMessage],
      ['10', '1', lateMessage],
      ['', '', invalidMessage],
      ['999', '', /Enter a time up to 60:00/],
      ['-1', '0', invalidMessage],
      ['1,5', '0', invalidMessage],
    ] as const) {
      await app.fillTime(minutes, seconds);
      await app.tap('save-event');
      await app.expectTexts({ 'form-error': message });
    }
    await app.fillTime(1, 0);
    await app.fillFields({ 'type-picker': 'save' });
    await app.tap('save-event');
    await app.expectTexts({ 'form-error': '7 Sam is not in goal at this time.' });
    await app.expectStoredMatch(createPlayedMatch());
  });

  test('substitutions made together are folded into one row', async ({ app }) => {
    await app.expectTexts({
      'timeline-group': /2 substitutions.*Zoë, Jon/,
      'timeline-sub': [/Hugo/],
    });
    await app.tap('timeline-group');
    await app.expectRows('timeline-sub', [
      /On: 10 Jon · Off: 3 Cleo/,
      /On: 9 Zoë · Off: 2 Ben/,
      /Hugo/,
    ]);
    await app.tap('timeline-group');
    await app.expectRows('timeline-sub', [/Hugo/]);
  });

  test('events that an edit made impossible are flagged', async ({ app }) => {
    await app.tap('add-event');
    await app.fillFields({ 'type-picker': 'red', 'player-picker': 'p8', 'half-picker': 1 });
    await app.fillTime(4, 0);
    await app.tap('save-event', 'add-event');
    await app.fillFields({
      'type-picker': 'sub',
      'player-picker': 'p7',
      'slot-picker': 'goalkeeper',
      'half-picker': 1,
    });
    await app.fillTime(6, 0);
    await app.tap('save-event');
    await expect(app.getText('1 Ada is not in goal at this time.')).toBeVisible();
    await expect(app.getText('8 Hugo has a red card.')).toBeVisible();
    await app.tap('header-back');
    await app.expectCells('summary-row-1', { saves: '1', court: '6:00' });
    await app.expectCells('summary-row-7', { court: '19:00' });
    await app.expectCells('summary-row-8', { red: '1', court: '0:00' });
  });

  test('shortening a half moves its later events back, and can be undone', async ({ app }) => {
    await app.tap('edit-half-1');
    await app.fillTime(6, 0);
    await app.tap('save-time');
    await app.expectTexts({ 'timeline-save': /06:00/ });
    await app.tap('toast-undo');
    await app.expectTexts({ 'timeline-save': /06:40/ });
    await app.tap('edit-half-2');
    await app.fillTime(12, 30);
    await app.tap('save-time', 'header-back');
    await app.expectCells('summary-row-1', { court: '22:30' });
  });
});

test('a match with no goals leads with playing time and is not a draw', async ({ app }) => {
  await app.launchMatch(createMatchInState('finished'));
  await expect(app.getText('Playing time')).toBeInViewport();
  await expect(app.getElement('final-score')).toBeHidden();
  await app.tap('header-back');
  await app.expectTexts({ 'match-row': /No score/ });
  await expect(app.getText(/drawn/)).toBeHidden();
});

test('the Summary leads to a goal without a scorer, and gives way when Full-time is undone', async ({
  app,
}) => {
  await app.launchMatch(createStartedMatch([], { halves: 1 }), { nowMs: toEpochMs(1200) });
  await app.tap('own-score', 'end-half', 'dialog-confirm');
  await app.expectTexts({ 'review-events': '1 goal has no scorer' });
  await app.tap('undo', 'end-half', 'dialog-confirm', 'review-events', 'undo', 'header-back');
  await expect(app.getElement('board')).toBeVisible();
});

test('a player who never came is removed from a finished match', async ({ app }) => {
  await app.launchMatch(createPlayedMatch({ playerCount: 11 }), AFTER_MATCH);
  await expect(app.getText('Fair share 12:00')).toBeVisible();
  await app.tap('match-menu', 'mark-absent', 'pick-player-11');
  await expect(app.getText('Fair share 13:20')).toBeVisible();
  await app.expectTexts({ 'summary-row-11': [] });
  await app.expectCells('summary-row-1', { saves: '1', conceded: '1', saveRatio: '50%' });
});

test('extra time and a shoot-out are named, and the throws count for no player', async ({
  app,
}) => {
  const match = createStartedMatch(
    [
      [750, { type: 'endHalf' }],
      [800, { type: 'start' }],
      [1550, { type: 'addExtraTime', periodCount: 1, lengthSec: 180 }],
      [1600, { type: 'start' }],
      [1630, createLogCommand('goal', 'p7')],
      [1700, OPP_GOAL_COMMAND],
      [1780, { type: 'startShootout' }],
      [1800, { type: 'logThrow', isGoal: true, playerId: 'p7' }],
      [1810, { type: 'logThrow', isGoal: false, playerId: null }],
      [1820, { type: 'endMatch' }],
    ],
    { halfLengthSec: 750 },
  );
  await app.launchMatch(match, AFTER_MATCH);
  await app.expectTexts({
    'final-score': '1–1 (1–0)',
    'extra-time-score': 'After extra time (0–0 at full-time)',
    'open-shootout': 'Shoot-out 1–0',
  });
  await app.expectCells('summary-row-7', { goals: '1', court: '28:00' });
});

test('a team that keeps no score sees playing time and no zeros', async ({ app }) => {
  await app.launchMatch(createMatchInState('finished', { isScoreKept: false }));
  await app.expectTexts({ 'summary-row-1': '1 Ada5:000:00', 'final-score': [] });
  await app.tap('header-back', 'tab-stats');
  await app.expectCells('stats-row-1', { court: '5:00', bench: '0:00' });
  await app.expectTexts({ 'sort-goals': [], 'sort-conceded': [] });
  await app.tap('stats-row-1');
  await app.expectTexts({
    'total-in-goal': '5:00',
    'total-goals': [],
    'total-saves': [],
    'form-chart': [],
  });
});

test('Stats uses hours for every time once one is long, and limits a clock left running', async ({
  app,
}) => {
  const longMatch = createStartedMatch(
    [
      [600, createMoveCommand('p8', 'field6')],
      [2400, { type: 'endMatch' }],
    ],
    { halfLengthSec: 2400 },
  );
  const matches = [
    createStartedMatch(),
    ...['m2', 'm3', 'm4', 'm5'].map((id) => ({ ...longMatch, id })),
  ];
  await app.launchApp({ data: { matches }, nowMs: toEpochMs(99_600) });
  await app.tap('tab-stats');
  await app.expectCells('stats-row-1', { court: '3:00 h', bench: '0:00 h' });
  await app.tap('stats-row-7');
  await app.expectTexts({ 'played-minutes': '60 min' });
});

test('deleting a match removes the toast whose buttons act on it', async ({ app }) => {
  await app.launchMatch(createStartedMatch());
  await app.tap('own-score', 'match-menu', 'delete-match', 'dialog-confirm');
  await expect(app.getText('No matches yet')).toBeVisible();
  // count does not wait, whereas toBeHidden would pass once the toast expires.
  expect(await app.getElement('toast-undo').count()).toBe(0);
});

test.describe('on a device with decimal commas', () => {
  test.use({ locale: 'de-DE' });

  test('both CSV dialects keep every name as text', async ({ app }) => {
    const names = ['Bjørn', '김민준', 'O\'Neil, "Jo"; Jr', '=1+1'];
    const players = createPlayerFixtures().map((player, index) => ({
      ...player,
      name: names[index] ?? player.name,
    }));
    await app.launchMatch(createPlayedMatch({ players }), AFTER_MATCH);
    for (const [dialect, delimiter, courtMin] of [
      ['comma', ',', '20.0'],
      ['semicolon', ';', '20,0'],
    ]) {
      const { text } = await app.downloadFile('export-csv', `csv-${dialect}`);
      const rows = Papa.parse<string[]>(text, { delimiter }).data;
      expect(text.startsWith(`\uFEFFnumber${delimiter}name`)).toBe(true);
      expect(rows.slice(1, 5).map((row) => row[1])).toEqual([...names.slice(0, 3), "'=1+1"]);
      expect(rows[1]![10]).toBe(courtMin);
      expect(rows).toContainEqual(['1', '00:05:00', 'sub', '8', 'Hugo', '7', 'Sam', '1', '1']);
    }
  });
});

test.describe('Stats', () => {
  test.beforeEach(async ({ app }) => {
    const matches = [
      createPlayedMatch(),
      createPlayedMatch({ id: 'm2', date: '2025-01-10' }),
      createPlayedMatch({ id: 'm3', date: '2024-04-01' }),
      createMatchFixture({ id: 'm4', opponent: 'Oppsal' }),
    ];
    await app.launchApp({ data: { matches }, ...AFTER_MATCH });
    await app.tap('tab-stats');
  });

  test('columns sort both ways with "–" last', async ({ app }) => {
    const dashes = Array<string>(8).fill('–');
    await app.tap('sort-shooting');
    await app.expectRows('cell-shooting', ['100%', '50%', ...dashes]);
    await app.tap('sort-shooting');
    await app.expectRows('cell-shooting', ['50%', '100%', ...dashes]);
    const courtTimes = [
      ...Array<string>(4).fill('60:00'),
      '45:00',
      ...Array<string>(4).fill('30:00'),
      '15:00',
    ];
    await app.tap('sort-court');
    await app.expectRows('cell-court', courtTimes);
    await app.tap('sort-court');
    await app.expectRows('cell-court', courtTimes.reverse());
  });

  test('the name column stays fixed while the others scroll', async ({ app }) => {
    const nameBox = await app.getText('7 Sam').boundingBox();
    await expect(app.getElement('sort-red')).not.toBeInViewport();
    await expect(app.getElement('more-columns')).toHaveCSS('opacity', '1');
    await app.getElement('sort-red').scrollIntoViewIfNeeded();
    await expect(app.getElement('more-columns')).toHaveCSS('opacity', '0');
    await expect.poll(async () => (await app.getText('7 Sam').boundingBox())!.x).toBe(nameBox!.x);
  });

  test('the period survives a restart, and the player card follows it', async ({ app, page }) => {
    await app.tap('period-fromDate');
    await page.reload();
    await app.tap('tab-stats', 'stats-row-7');
    await app.expectTexts({
      'period-fromDate': 'From 1 Aug',
      'player-appearances': '2 matches · 2 starts',
      'played-minutes': '10 min',
      'fair-minutes': 'of a fair 27',
      'total-deficit': '16:40 owed',
      'total-goals': '2',
      'player-match-row': [/Today.*5:00/, /10 Jan.*5:00/],
    });
    await app.tap('player-match-row');
    await app.expectTexts({ 'final-score': '2–1', 'playing-time-7': /5:00\s−8:20$/ });
  });

  test('sorting scrolls to the top, and shirt-number order can be restored', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await expect(app.getElement('sort-share')).toBeInViewport({ ratio: 1 });
    await app.getElement('stats-row-10').scrollIntoViewIfNeeded();
    await app.tap('sort-goals');
    await expect(app.getText('7 Sam')).toBeInViewport({ ratio: 1 });
    await app.tap('sort-number');
    await app.expectRows('cell-goals', [...'0000003030']);
  });

  test('the filters select started matches by date', async ({ app }) => {
    for (const [period, count] of [
      ['today', '1'],
      ['all', '3'],
      ['fromDate', '2'],
    ] as const) {
      await app.tap(`period-${period}`);
      await app.expectCells('stats-row-7', { matches: count, goals: count });
    }
    await app.tap('date-field');
    await app.fillFields({ 'date-input': '2025-03-16' });
    await app.tap('confirm-picker');
    await expect(app.getText('No matches in this period')).toBeVisible();
  });

  test('a former player keeps their history, and the next holder of the number has none', async ({
    app,
  }) => {
    await app.tap('tab-squad', 'edit-player-7', 'delete-player', 'dialog-confirm', 'add-player');
    await app.fillPlayer(7, 'Noor');
    await app.tap('save-player', 'edit-player-9');
    await app.fillPlayer(19, 'Zoë Berg');
    await app.tap('save-player', 'tab-stats');
    await app.expectTexts({ 'stats-row-former-7': /7 SamFormer player/ });
    await app.expectCells('stats-row-former-7', { goals: '3' });
    await app.expectCells('stats-row-7', { matches: '0', goals: '0', share: '–' });
    await app.expectCells('stats-row-19', { sevens: '3/3' });
  });

  test('deleting a match asks first and removes it from Stats and storage', async ({ app }) => {
    await app.tap('tab-matches');
    await app
      .getElement('match-row')
      .filter({ hasText: /Fjellhammer.*Today/ })
      .tap();
    await app.tap('match-menu', 'delete-match', 'dialog-cancel');
    await app.tap('match-menu', 'delete-match', 'dialog-confirm');
    await expect(app.getElement('match-row')).toHaveCount(3);
    await app.tap('tab-stats');
    await app.expectCells('stats-row-7', { matches: '2', goals: '2' });
    expect((await app.readStoredMatches()).map(({ id }) => id).sort()).toEqual(['m2', 'm3', 'm4']);
  });
});
