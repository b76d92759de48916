import { LANGUAGES } from '@/domain/settings';

import { findClippedTexts } from './support/clipping';
import { saveScreenshot } from './support/screenshots';
import { expect, test } from './support/test';
import { VIEW_TRAVERSALS } from './support/views';

test.use({ viewport: { width: 360, height: 640 } });

for (const language of LANGUAGES) {
  for (const visitViews of VIEW_TRAVERSALS) {
    test(`no label is clipped in ${language} at 360x640 in ${visitViews.name}`, async ({
      app,
      page,
    }) => {
      const problems = new Map<string, string>();
      await visitViews(app, language, async (viewName) => {
        for (const problem of await findClippedTexts(page))
          problems.set(problem, problems.get(problem) ?? viewName);
        await saveScreenshot(page, `${language}-${viewName}`);
      });
      expect(Object.fromEntries(problems)).toEqual({});
    });
  }
}
