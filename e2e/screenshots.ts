import { join } from 'node:path';

import { test } from '@playwright/test';

import type { Language } from '@/types/settings';

import { SCREEN_SCENARIOS } from './scenarios';
import { createDriver } from './scenarios/driver';
import { PHONES, setDisplay } from './support/display';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots/all');

type Variant = [
  phone: keyof typeof PHONES,
  colorScheme: 'light' | 'dark',
  fontScale: number,
];

/** One run per language captures each state in all of its variants, and continues in the last. */
const VARIANTS: [Language, Variant[]][] = [
  [
    'en',
    [
      ['small', 'dark', 1],
      ['medium', 'dark', 3.1],
      ['medium', 'dark', 1],
      ['large', 'dark', 1],
      ['large', 'light', 1],
      ['small', 'light', 1],
      ['medium', 'light', 1],
    ],
  ],
  [
    'de',
    [
      ['medium', 'light', 1],
      ['small', 'light', 1],
    ],
  ],
  ['ru', [['small', 'light', 3.1]]],
  ['ja', [['medium', 'light', 1]]],
  ['hi', [['medium', 'light', 1]]],
];

test.use({ deviceScaleFactor: 2 });

for (const [language, variants] of VARIANTS) {
  test.describe(`@${language}`, () => {
    test.use({ locale: language });

    for (const [scenarioName, runScenario] of Object.entries(
      SCREEN_SCENARIOS,
    )) {
      test(scenarioName, async ({ page }) => {
        test.slow();
        const session = await page.context().newCDPSession(page);
        const inspectState = async (stateName: string): Promise<void> => {
          for (const variant of variants) {
            const [phone, colorScheme, fontScale] = variant;
            const { insets } = PHONES[phone];
            await session.send('Emulation.setSafeAreaInsetsOverride', {
              insets,
            });
            await page.emulateMedia({ colorScheme });
            await setDisplay(page, phone, fontScale);
            await page.screenshot({
              path: join(
                OUTPUT_DIRECTORY,
                [language, ...variant].join('-'),
                `${stateName}.png`,
              ),
            });
          }
        };
        await runScenario(
          await createDriver(page, { language, fontScale: 1, inspectState }),
        );
      });
    }
  });
}
