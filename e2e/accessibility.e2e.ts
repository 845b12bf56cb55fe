import { expect, type Page, test } from '@playwright/test';
import type axe from 'axe-core';
import { source as axeSource } from 'axe-core';

import { SCREEN_SCENARIOS } from './scenarios';
import { createDriver } from './scenarios/driver';

const findSeriousViolations = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const { violations } = await (
      window as unknown as { axe: typeof axe }
    ).axe.run();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds no serious violation in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [scenarioName, runScenario] of Object.entries(
      SCREEN_SCENARIOS,
    )) {
      test(scenarioName, async ({ page }) => {
        await page.addInitScript(axeSource);
        const inspectState = async (stateName: string): Promise<void> =>
          expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
        await runScenario(
          await createDriver(page, {
            language: 'en',
            fontScale: 1,
            inspectState,
          }),
        );
      });
    }
  });
}
