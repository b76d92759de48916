import type { AppDriver } from './AppDriver';

/** The plan follows a command's paint, and is drawn in the frame after that. */
export async function waitForPlan(app: AppDriver): Promise<void> {
  await app.page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    }
  });
}

/** Starts a half, taps Change whenever it is due, and ends the half. Returns the taps on Change. */
export async function followRotation(app: AppDriver, halfLengthSec: number): Promise<number> {
  let tapCount = 0;
  let clockSec = 0;
  async function applyChange(): Promise<void> {
    await app.tap('apply-change');
    tapCount += 1;
  }
  await app.getElement('next-change').waitFor();
  await app.resumeAppAfter(30);
  await waitForPlan(app);
  if (await app.getElement('apply-change').count()) await applyChange();
  await app.tap('toggle-clock');
  for (;;) {
    await waitForPlan(app);
    const [text] = await app.getElement('next-change-countdown').allTextContents();
    if (!text) break;
    const delaySec = text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
    clockSec += delaySec;
    await app.resumeAppAfter(delaySec);
    await applyChange();
  }
  await app.resumeAppAfter(halfLengthSec - clockSec);
  await app.tap('end-half');
  return tapCount;
}
