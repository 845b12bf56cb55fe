import { expect, test } from '@playwright/test';

import { openEditor } from './scenarios/launch';
import { dragElement } from './support/gestures';

test.describe('320 × 568 at large text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a swipe below the viewport scrolls and keeps the crop', async ({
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
  const draggedHandle = getButton('Bottom right corner');
  const fixedHandle = getButton('Top right corner');
  const getOffset = async () => {
    const [from, to] = await Promise.all([
      draggedHandle.boundingBox(),
      fixedHandle.boundingBox(),
    ]);
    return { x: to!.x - from!.x, y: to!.y - from!.y };
  };

  await dragElement(draggedHandle, await getOffset());

  const { x, y } = await getOffset();
  expect(Math.hypot(x, y)).toBeGreaterThan(47);
});
