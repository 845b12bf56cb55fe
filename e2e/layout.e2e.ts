import { expect, test } from '@playwright/test';

import { SCREEN_SCENARIOS } from './scenarios';
import { createDriver } from './scenarios/driver';
import { openApp } from './support/app';
import { findLayoutFaults } from './support/findLayoutFaults';

test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

test('the overflow detector reports a label that does not wrap', async ({
  page,
}) => {
  await openApp(page, { fontScale: 2 });
  await page.getByText('Start by creating').evaluate((label) => {
    label.style.whiteSpace = 'nowrap';
  });

  expect(await findLayoutFaults(page)).toEqual([
    expect.stringContaining('Start by creating'),
  ]);
});

for (const language of ['de', 'ru'] as const) {
  for (const fontScale of [2, 3.1]) {
    test.describe(`acceptance 12: nothing is clipped in ${language} at font scale ${fontScale}`, () => {
      test.use({ locale: language });

      for (const [scenarioName, runScenario] of Object.entries(
        SCREEN_SCENARIOS,
      )) {
        test(scenarioName, async ({ page }) => {
          const inspectState = async (stateName: string): Promise<void> =>
            expect.soft(await findLayoutFaults(page), stateName).toEqual([]);
          await runScenario(
            await createDriver(page, { language, fontScale, inspectState }),
          );
        });
      }
    });
  }
}
