import { expect, type Page, test } from '@playwright/test';

import { createDriver, type Driver } from './scenarios/driver';
import { dragElement } from './support/gestures';

const openEditor = async (
  page: Page,
  kind: 'visa' | 'passport',
  fontScale = 1,
): Promise<Driver> => {
  const driver = await createDriver(page, {
    language: 'en',
    fontScale,
    inspectState: async () => {},
  });
  await driver.launchApp();
  await driver.importSample(kind, kind === 'visa' ? 'portrait' : 'passport');
  await driver.inspectState(
    'detected',
    kind === 'visa' ? 'Head size OK' : 'Page found',
  );
  return driver;
};

test.describe('320 × 568 at large text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a swipe below the picture scrolls and keeps the crop', async ({
    page,
  }) => {
    await openEditor(page, 'visa', 2);
    const panel = page.getByTestId('editor-panel');

    await dragElement(panel, { x: 0, y: -200 });

    expect(await panel.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(
      50,
    );
    await expect(page.getByText('Margin OK')).toBeAttached();
    await expect(page.getByTestId('viewport')).toBeInViewport({ ratio: 1 });
  });

  test('a vertical swipe on the slider keeps the brightness', async ({
    page,
  }) => {
    await openEditor(page, 'passport', 2);
    const slider = page.getByRole('slider');

    await dragElement(slider, { x: 30, y: 120 });

    await expect(slider).toHaveAttribute('aria-valuenow', '0');
  });
});

test('the handles of two coincident corners do not overlap', async ({
  page,
}) => {
  const { getButton } = await openEditor(page, 'passport');
  const moved = getButton('Bottom right corner');
  const fixed = getButton('Top right corner');
  const getOffset = async () => {
    const [from, to] = await Promise.all([
      moved.boundingBox(),
      fixed.boundingBox(),
    ]);
    return { x: to!.x - from!.x, y: to!.y - from!.y };
  };

  await dragElement(moved, await getOffset());

  const { x, y } = await getOffset();
  expect(Math.hypot(x, y)).toBeGreaterThan(47);
});
