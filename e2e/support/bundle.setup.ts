import { expect, test as setup } from '@playwright/test';

import { openApp } from './app';

// Metro bundles on the first request. This takes that time out of the first test.
setup('the dev entry bundles and starts', async ({ page }) => {
  await openApp(page);
  await expect(page.locator('#root')).not.toBeEmpty();
});
