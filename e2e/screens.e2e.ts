import { expect, type Page, test } from '@playwright/test';

import { SCREEN_SCENARIOS } from './scenarios';
import { createDriver } from './scenarios/driver';
import { openApp, setControls } from './support/app';
import { findAxeViolations, installAxe } from './support/findAxeViolations';
import { findLayoutFaults } from './support/findLayoutFaults';
import { waitForLayout } from './support/waitForLayout';

const SMALL_PHONE = { width: 320, height: 568 };
const MEDIUM_PHONE = { width: 390, height: 844 };

/** The languages with the longest words. A run taps through its scenario at its last font scale. */
const RUNS = [
  { language: 'de', colorScheme: 'light', fontScales: [3.1, 2] },
  { language: 'ru', colorScheme: 'dark', fontScales: [2, 3.1] },
] as const;

const setDisplay = async (
  page: Page,
  viewport: typeof SMALL_PHONE,
  fontScale: number,
): Promise<void> => {
  await page.setViewportSize(viewport);
  await setControls(page, { fontScale });
  await waitForLayout(page);
};

test.use({ viewport: SMALL_PHONE });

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

// Reaching a state takes longer than inspecting it, so one visit serves every inspection.
for (const { language, colorScheme, fontScales } of RUNS) {
  test.describe(`no axe violation and no clipping (acceptance 12), ${language}, ${colorScheme}`, () => {
    test.use({ locale: language, colorScheme });

    for (const [scenarioName, runScenario] of Object.entries(
      SCREEN_SCENARIOS,
    )) {
      test(scenarioName, async ({ page }) => {
        const inspectState = async (stateName: string): Promise<void> => {
          await setDisplay(page, MEDIUM_PHONE, 1);
          expect.soft(await findAxeViolations(page), stateName).toEqual([]);
          for (const fontScale of fontScales) {
            await setDisplay(page, SMALL_PHONE, fontScale);
            expect
              .soft(
                await findLayoutFaults(page),
                `${stateName} at ${fontScale}`,
              )
              .toEqual([]);
          }
        };
        await installAxe(page);
        await runScenario(
          await createDriver(page, {
            language,
            fontScale: fontScales[1],
            inspectState,
          }),
        );
      });
    }
  });
}
