import type { Page } from '@playwright/test';
import type axe from 'axe-core';
import { source as axeSource } from 'axe-core';

/** Must run before the first navigation. */
export const installAxe = async (page: Page): Promise<void> => {
  await page.addInitScript(axeSource);
};

/** Returns one line per element with a serious or critical violation. */
export const findAxeViolations = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const { violations } = await (
      window as unknown as { axe: typeof axe }
    ).axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
