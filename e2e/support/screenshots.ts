import type { Page } from '@playwright/test';

/** Saves a screenshot for review if SCREENSHOT_DIRECTORY is set. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) await page.screenshot({ path: `${directory}/${name}.png` });
}
