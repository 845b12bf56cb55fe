import type { Page } from '@playwright/test';

import type { ProjectKind } from '@/types/project';

import { createDriver, type Driver } from './driver';

/** Opens Home in English, with a driver that inspects no state. */
export const openHome = async (page: Page, fontScale = 1): Promise<Driver> => {
  const driver = await createDriver(page, {
    language: 'en',
    fontScale,
    inspectState: async () => undefined,
  });
  await driver.launchApp();
  return driver;
};

/** Imports the sample for `kind` and waits for the detection in its editor. */
export const openEditor = async (
  page: Page,
  kind: ProjectKind,
  fontScale = 1,
): Promise<Driver> => {
  const driver = await openHome(page, fontScale);
  await driver.importSample(kind, kind === 'visa' ? 'portrait' : 'passport');
  await driver.inspectState(
    'detected',
    kind === 'visa' ? 'Head size OK' : 'Page found',
  );
  return driver;
};
