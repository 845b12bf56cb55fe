import type { Page } from '@playwright/test';

import { setControls } from './app';
import { waitForLayout } from './waitForLayout';

export const PHONES = {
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

/** Changes the window and the text size of the running app, and waits for its new layout. */
export const setDisplay = async (
  page: Page,
  phone: keyof typeof PHONES,
  fontScale: number,
): Promise<void> => {
  await page.setViewportSize(PHONES[phone].viewport);
  await setControls(page, { fontScale });
  await waitForLayout(page);
};
