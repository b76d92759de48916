import { createPlayerFixtures, createStartedMatch } from '@test/matchFixtures';
import { findModelMismatches } from '@test/referenceModel';

import { FORMATS } from '@/domain/formations/formation';
import { type Match, matchSchema } from '@/domain/match/match';
import { replayMatch } from '@/domain/match/replay';
import { createRange } from '@/domain/math';

import type { AppDriver } from './support/AppDriver';
import { createRandom, findControls, selectControl } from './support/randomInput';
import { expect, test } from './support/test';

const INPUT_COUNT = process.env.FULL_TESTS ? 500 : 120;
const CHECK_INTERVAL = 20;
const BASE_SEED = Number(process.env.RANDOM_INPUT_SEED ?? 2025);

function expectInvariants(match: Match, nowMs: number): void {
  const replay = replayMatch(match, nowMs);
  expect(replayMatch(matchSchema.parse(match), nowMs)).toEqual(replay);
  const countEvents = (...types: string[]) =>
    match.events.filter(({ type }) => types.includes(type)).length;
  expect(replay).toMatchObject({
    ownScore: countEvents('goal', 'sevenGoal'),
    oppScore: countEvents('oppGoal'),
  });
  const courtIds = Object.values(replay.lineup);
  expect([...new Set(courtIds)]).toEqual(courtIds);
  expect(findModelMismatches(match, nowMs, replay.players)).toEqual([]);
}

async function sendRandomInput(app: AppDriver, getRandom: () => number): Promise<void> {
  const controls = await findControls(app.page);
  if (controls.some(({ testId }) => testId === 'reset-error'))
    throw new Error('the error boundary is shown');
  const { width, height } = app.page.viewportSize()!;
  const getRandomPoint = () => ({ x: getRandom() * width, y: getRandom() * height });
  const cards = controls.filter(({ testId }) => /^(lineup-card|empty-slot)/.test(testId));
  const selectPoint = (candidates: typeof controls, probability: number) =>
    (getRandom() < probability && selectControl(candidates, getRandom())) || getRandomPoint();

  // A drag outside the board would start a scroll, whose momentum no seed reproduces.
  if (cards.length === 0 || getRandom() < 0.7) return app.tapPoint(selectPoint(controls, 0.9));
  await app.beginDrag(selectPoint(cards, 0.95), selectPoint(cards, 0.65));
  await (getRandom() < 0.9 ? app.endDrag() : app.sendTouch('touchCancel'));
}

// CSS animations run on the real clock, so they would make the controls' positions vary by run.
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 300_000 });

for (const format of process.env.FULL_TESTS ? FORMATS : ([6] as const)) {
  const seed = BASE_SEED + format;
  test(`${INPUT_COUNT} random taps and drags in ${format}+1 break nothing (seed ${seed})`, async ({
    app,
  }) => {
    const getRandom = createRandom(seed);
    const eventTypesById = new Map<string, string>();
    await app.launchMatch(createStartedMatch([], { format, halves: 4, playerCount: 12 }), {
      data: { players: createPlayerFixtures(14) },
    });
    await app.getElement('court').waitFor();
    await app.runWithPausedTimers(async () => {
      for (const inputNumber of createRange(INPUT_COUNT)) {
        await app.finishTransitions();
        await sendRandomInput(app, getRandom);
        if (inputNumber % 5 === 0) await app.advanceTime(Math.floor(getRandom() * 40));
        if (inputNumber % CHECK_INTERVAL !== 0) continue;
        for (const match of await app.readStoredMatches()) {
          expectInvariants(match, app.nowMs);
          for (const { id, type } of match.events) eventTypesById.set(`${match.id}:${id}`, type);
        }
      }
    });
    await expect(app.getElement('reset-error')).toBeHidden();
    expect(eventTypesById.size).toBeGreaterThan(INPUT_COUNT / 20);
    expect(new Set(eventTypesById.values()).size).toBeGreaterThan(process.env.FULL_TESTS ? 6 : 2);
  });
}
