import { BASE_MS } from '@test/matchFixtures';

import { DEFAULT_SETTINGS, type Language } from '@/domain/settings';

import { createSampleSeason } from '../../dev/sampleSeason';
import type { AppDriver } from './AppDriver';

type InspectView = (viewName: string) => Promise<void>;

/** Returns a function that taps testIds and then inspects the resulting view. */
function createVisitor(app: AppDriver, inspectView: InspectView) {
  return async (viewName: string, ...testIds: string[]) => {
    await app.tap(...testIds);
    await app.page.evaluate(async () => {
      // Views that measure themselves render their content one or two frames later.
      for (let frameIndex = 0; frameIndex < 4; frameIndex += 1)
        await new Promise(requestAnimationFrame);
      for (const animation of document.getAnimations()) animation.cancel();
    });
    await inspectView(viewName);
  };
}

export async function visitEmptyViews(
  app: AppDriver,
  language: Language,
  inspectView: InspectView,
) {
  const visitView = createVisitor(app, inspectView);
  await app.launchApp({ data: { players: [], settings: { ...DEFAULT_SETTINGS, language } } });
  await visitView('empty-matches', 'tab-matches');
  await visitView('empty-setup', 'new-match', 'save-match');
  await visitView('empty-squad', 'go-to-squad');
  await visitView('player-errors', 'add-player', 'save-player');
  await visitView('empty-import', 'close-sheet', 'import-squad');
  await app.getElement('import-text-input').fill('Saturday:\n7 Sam\n7 Zoë\nIda\n12 Lea');
  await visitView('import');
  await visitView('empty-stats', 'header-back', 'tab-stats');
  await visitView('empty-settings', 'tab-settings');
  await app.page.evaluate(() =>
    localStorage.setItem('sevenline:0:players:1', '{"schemaVersion":1,"pla'),
  );
  await app.page.reload();
  await visitView('unreadable', 'tab-matches');
}

export async function visitLiveViews(app: AppDriver, language: Language, inspectView: InspectView) {
  const visitView = createVisitor(app, inspectView);
  await launchSeason(app, language);
  await visitView('live-running', 'match-row');
  await visitView('event-sheet-goalkeeper', 'lineup-card-1');
  await visitView('substitute', 'event-sub');
  await visitView('event-sheet', 'close-sheet', 'lineup-card-7');
  await visitView('player-menu', 'player-menu');
  await visitView('shirt-number', 'change-number');
  await visitView('live-suspension', 'close-sheet', 'lineup-card-1', 'event-twoMin');
  await visitView('live-empty-goal', 'toast-action');
  await visitView('empty-slot', 'empty-slot-goalkeeper');
  await visitView('live-no-scorer', 'close-sheet', 'own-score');
  await visitView('scorer', 'toast-action');
  await visitView('live-timeout', 'close-sheet', 'call-timeout');
  await app.advanceTime(61);
  await visitView('live-timeout-over', 'add-minute');
  await visitView('live-stopped', 'toggle-clock', 'toggle-clock');
  await visitView('formations', 'change-formation');
  await visitView('save-formation', 'save-formation', 'save-field');
  await visitView('live-menu', 'close-sheet', 'match-menu');
  await visitView('late-arrival', 'late-arrival');
  await visitView('full-time-dialog', 'close-sheet', 'end-half');
  await app.tap('dialog-cancel', 'toggle-clock');
  await app.advanceTime(720);
  await visitView('live-overtime', 'add-minute');
  await visitView('trim-dialog', 'end-half');
  await visitView('edit-started-match', 'close-sheet', 'match-menu', 'edit-match');
  await app.getElement('halves-picker').selectOption('3');
  await visitView(
    'live-half-time',
    'save-match',
    'end-half',
    'dialog-confirm',
    'change-formation',
    'formation-6-0',
  );
}

export async function visitReviewViews(
  app: AppDriver,
  language: Language,
  inspectView: InspectView,
) {
  const visitView = createVisitor(app, inspectView);
  await launchSeason(app, language);
  await visitView('matches', 'tab-matches');
  await app.getElement('match-row').nth(1).tap();
  await visitView('summary');
  await app.getElement('summary-row-8').scrollIntoViewIfNeeded();
  await visitView('summary-table');
  await visitView('delete-match', 'match-menu', 'delete-match');
  await visitView('timeline', 'dialog-cancel', 'open-timeline');
  await visitView('half-duration', 'edit-half-2');
  await visitView('event-editor', 'close-sheet', 'timeline-sub');
  await visitView('setup', 'header-back', 'header-back', 'next-match');
  await app.getElement('setup-slot-goalkeeper').scrollIntoViewIfNeeded();
  await visitView('setup-lineup');
  await visitView('squad', 'header-back', 'header-back', 'tab-squad');
  await visitView('edit-player', 'edit-player-2');
  await visitView('stats', 'close-sheet', 'tab-stats');
  await visitView('stats-from-date', 'period-fromDate', 'sort-court');
  await visitView('player-card', 'stats-row-7');
  await app.getElement('total-red').scrollIntoViewIfNeeded();
  await visitView('player-card-totals');
  await visitView('settings', 'header-back', 'tab-settings');
  await app.pickBackup((await app.downloadFile('export-backup')).text);
  await app.getElement('dialog-confirm').waitFor();
  await visitView('restore-dialog');
}

function launchSeason(app: AppDriver, language: Language): Promise<void> {
  const season = createSampleSeason({ nowMs: BASE_MS, matchCount: 9, playerCount: 16 });
  return app.launchApp({ data: { ...season, settings: { ...season.settings, language } } });
}

/** Together these visit every screen and empty state, and the main sheets and dialogs. */
export const VIEW_TRAVERSALS = [visitEmptyViews, visitLiveViews, visitReviewViews];
