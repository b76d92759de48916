import { readFile } from 'node:fs/promises';

import { createLogCommand, createStartedMatch, toEpochMs } from '@test/matchFixtures';

import { expect, test } from './support/test';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test('a match, a day and a player are shared as a picture or a text', async ({ app, page }) => {
  const match = createStartedMatch([
    [60, createLogCommand('goal', 'p7')],
    [600, { type: 'endMatch' }],
  ]);
  await app.launchMatch(match, { nowMs: toEpochMs(3600) });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tap('open-share', 'share-picture'),
  ]);
  const png = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('2025-03-15-Fjellhammer.png');
  expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  expect(png.readUInt32BE(PNG_HEIGHT_OFFSET)).toBe(1350);

  const downloadText = async (...testIds: string[]) =>
    (await app.downloadFile(...testIds, 'share-text')).text;
  expect(await downloadText()).toMatch(/Our team – Fjellhammer\n1–0\n.*Jon, Sam, Zoë$/s);
  expect(await downloadText('share-option-goals')).toContain('Jon, Sam (1), Zoë');
  expect(await downloadText('share-option-score')).not.toMatch(/1–0|\(1\)/);
  expect(await downloadText('share-option-names')).not.toContain('Sam');
  expect(await downloadText('header-back', 'header-back', 'share-day')).toContain('1–0');

  const playerText = await downloadText('header-back', 'tab-stats', 'stats-row-7', 'share-player');
  expect(playerText).toContain('Sam\nPlaying time\n10 min');
  expect(playerText).not.toMatch(/Ada|1–0/);
});
