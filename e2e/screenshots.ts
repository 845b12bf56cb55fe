import { join } from 'node:path';

import { test } from '@playwright/test';

import type { Language } from '@/types/settings';

import { SCREEN_SCENARIOS } from './scenarios';
import { createDriver } from './scenarios/driver';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots/all');

const PHONES = {
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  medium: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  large: {
    viewport: { width: 430, height: 932 },
    insets: { top: 59, bottom: 34 },
  },
};

interface Variant {
  phone: keyof typeof PHONES;
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale: number;
}

const DEFAULT_VARIANT: Variant = {
  phone: 'medium',
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
};

const VARIANTS: Record<string, Partial<Variant>> = {
  'small-light': { phone: 'small' },
  'small-dark': { phone: 'small', colorScheme: 'dark' },
  'medium-light': {},
  'medium-dark': { colorScheme: 'dark' },
  'large-light': { phone: 'large' },
  'large-dark': { phone: 'large', colorScheme: 'dark' },
  'largest-text': { fontScale: 3.1, colorScheme: 'dark' },
  'largest-text-russian': { fontScale: 3.1, phone: 'small', language: 'ru' },
  german: { language: 'de' },
  japanese: { language: 'ja' },
  hindi: { language: 'hi' },
};

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  const { phone, colorScheme, language, fontScale } = {
    ...DEFAULT_VARIANT,
    ...variant,
  };
  const { viewport, insets } = PHONES[phone];

  test.describe(variantName, () => {
    test.use({ viewport, colorScheme, locale: language, deviceScaleFactor: 2 });

    for (const [scenarioName, runScenario] of Object.entries(
      SCREEN_SCENARIOS,
    )) {
      test(scenarioName, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const inspectState = async (stateName: string): Promise<void> => {
          await page.screenshot({
            path: join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`),
          });
        };
        await runScenario(
          await createDriver(page, { language, fontScale, inspectState }),
        );
      });
    }
  });
}
