import type { Locator } from '@playwright/test';

import type { Point } from '@/types/geometry';

// A recognizer starts only past its activation threshold, so the app receives less movement than
// these functions send. Assert the direction and a range, not an exact value.

const MOVE_COUNT = 16;

/** The distance in pixels from the center to each finger when a two-finger gesture starts. */
const FINGER_RADIUS = 60;

/** `getOffsets` returns each finger's offset from the target's center for a progress of 0 to 1. */
const performGesture = async (
  target: Locator,
  getOffsets: (progress: number) => Point[],
  beforeRelease?: () => Promise<void>,
): Promise<void> => {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible`);
  const page = target.page();
  const session = await page.context().newCDPSession(page);

  const sendTouches = (type: 'touchStart' | 'touchMove', progress: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: getOffsets(progress).map(({ x, y }, id) => ({
        id,
        x: box.x + box.width / 2 + x,
        y: box.y + box.height / 2 + y,
      })),
    });

  await sendTouches('touchStart', 0);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    await sendTouches('touchMove', moveIndex / MOVE_COUNT);
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
};

const getOppositeOffsets = (radius: number, radians: number): Point[] =>
  [radius, -radius].map((distance) => ({
    x: distance * Math.cos(radians),
    y: distance * Math.sin(radians),
  }));

/** Drags one finger from the target's center by `offset` pixels. */
export const dragElement = (
  target: Locator,
  offset: Point,
  beforeRelease?: () => Promise<void>,
): Promise<void> =>
  performGesture(
    target,
    (progress) => [{ x: offset.x * progress, y: offset.y * progress }],
    beforeRelease,
  );

/** Multiplies the distance between two fingers by `scale`. */
export const pinchElement = (target: Locator, scale: number): Promise<void> =>
  performGesture(target, (progress) =>
    getOppositeOffsets(FINGER_RADIUS * (1 + (scale - 1) * progress), 0),
  );

/** Rotates two fingers about the target's center; positive `degrees` is clockwise. */
export const rotateElement = (
  target: Locator,
  degrees: number,
): Promise<void> =>
  performGesture(target, (progress) =>
    getOppositeOffsets(FINGER_RADIUS, (degrees * progress * Math.PI) / 180),
  );
