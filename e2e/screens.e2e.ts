import { expect, test } from '@playwright/test';

import { SCREEN_SCENARIOS } from './scenarios';
import { createDriver } from './scenarios/driver';
import { openApp } from './support/app';
import { PHONES, setDisplay } from './support/display';
import { findAxeViolations, installAxe } from './support/findAxeViolations';
import { findLayoutFaults } from './support/findLayoutFaults';

/** The languages with the longest words. Each run performs its taps at its first font scale. */
const RUNS = [
  { language: 'de', colorScheme: 'light', fontScales: [2, 3.1] },
  { language: 'ru', colorScheme: 'dark', fontScales: [3.1, 2] },
] as const;

test.use({ viewport: PHONES.small.viewport });

test('findLayoutFaults reports a label that does not wrap', async ({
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

// Reaching a state takes longer than inspecting it, so each state gets all inspections at once.
for (const { language, colorScheme, fontScales } of RUNS) {
  test.describe(`no axe violation and no clipping (acceptance 12), ${language}, ${colorScheme}`, () => {
    test.use({ locale: language, colorScheme });

    for (const [scenarioName, runScenario] of Object.entries(
      SCREEN_SCENARIOS,
    )) {
      test(scenarioName, async ({ page }) => {
        const inspectState = async (stateName: string): Promise<void> => {
          for (const fontScale of fontScales) {
            await setDisplay(page, 'small', fontScale);
            expect
              .soft(
                await findLayoutFaults(page),
                `${stateName} at ${fontScale}`,
              )
              .toEqual([]);
          }
          await setDisplay(page, 'medium', 1);
          expect.soft(await findAxeViolations(page), stateName).toEqual([]);
          await setDisplay(page, 'small', fontScales[0]);
        };
        await installAxe(page);
        await runScenario(
          await createDriver(page, {
            language,
            fontScale: fontScales[0],
            inspectState,
          }),
        );
      });
    }
  });
}
