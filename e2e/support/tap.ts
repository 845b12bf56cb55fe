import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_RADIUS, DOUBLE_TAP_TIMEOUT_MS } from '@/helpers/taps';
import type { Point } from '@/types/geometry';

const previousPositions = new WeakMap<Page, Point>();

/** Returns the center of `target` once it is enabled, in view and no longer moving. */
const getTapPosition = async (target: Locator): Promise<Point> => {
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
};

/** Taps `target`. Near the previous tap, it first waits for the double-tap timeout. */
export const tapElement = async (target: Locator): Promise<void> => {
  const page = target.page();
  const position = await getTapPosition(target);
  const previous = previousPositions.get(page) ?? { x: Infinity, y: Infinity };
  const distance = Math.hypot(position.x - previous.x, position.y - previous.y);
  if (distance <= DOUBLE_TAP_RADIUS + 1)
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  previousPositions.set(page, position);
  await target.tap();
};

/** Sends two touches to the position of `target`, even if another element replaces it after the first. */
export const doubleTapElement = async (
  target: Locator,
  intervalMs = 250,
): Promise<void> => {
  const page = target.page();
  const position = await getTapPosition(target);
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();
  // Explicit timestamps keep the interval exact on a loaded machine.
  const sendTap = async (delayMs: number): Promise<void> => {
    const timestamp = (startTime + delayMs) / 1000;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [position],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  };
  await sendTap(0);
  await page.waitForTimeout(intervalMs);
  await sendTap(intervalMs);
  await session.detach();
  previousPositions.set(page, position);
};
