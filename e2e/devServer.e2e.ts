import { expect, test } from '@playwright/test';

import { openEditor } from './scenarios/launch';
import { openApp } from './support/app';

// Only this file runs on `npm run dev`. The others run on a production build, which is faster.

test('applies the Tailwind classes', async ({ page }) => {
  await openApp(page);
  await expect(page.locator('#root .flex-row').first()).toHaveCSS(
    'flex-direction',
    'row',
  );
});

test('logs no error from launch to Preview', async ({ page }) => {
  const errors: string[] = [];
  page.on('pageerror', ({ message }) => errors.push(message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  const { openPreview } = await openEditor(page, 'visa');
  await openPreview();

  expect(errors).toEqual([]);
});

test('requests no other origin', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openApp(page);
  await expect(page.getByText('Bingkai', { exact: true })).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});
