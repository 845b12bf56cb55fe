import { getBounds, getDistance, getRectCorners } from '@/imaging/geometry';
import { transformPoint } from '@/imaging/matrix';
import { MIN_TOUCH_TARGET } from '@/theme/tokens';

import {
  getHandleCenters,
  getViewportMatrix,
  VIEWPORT_PADDING,
} from './viewportGeometry';

const viewportSize = { width: 390, height: 480 };

describe('getViewportMatrix', () => {
  it.each([
    [0, 'width'],
    [1, 'height'],
  ] as const)(
    'fills the padded viewport after %i quarter turns along its %s',
    (quarterTurns, side) => {
      const bounds = { left: 900, top: 1200, width: 600, height: 420 };

      const matrix = getViewportMatrix(bounds, viewportSize, quarterTurns);

      const rect = getBounds(
        getRectCorners(bounds).map((corner) => transformPoint(matrix, corner)),
      );
      expect(rect[side]).toBeCloseTo(viewportSize[side] - 2 * VIEWPORT_PADDING);
    },
  );
});

describe('getHandleCenters', () => {
  it('returns corners that are a touch target apart unchanged', () => {
    const corners = getRectCorners({ left: 0, top: 0, width: 200, height: 48 });

    expect(getHandleCenters(corners, viewportSize)).toEqual(corners);
  });

  it('keeps separated handles inside the viewport', () => {
    const corners = getRectCorners({
      left: 100,
      top: 32,
      width: 200,
      height: 2,
    });

    const { top } = getBounds(getHandleCenters(corners, viewportSize));

    expect(top).toBe(MIN_TOUCH_TARGET / 2);
  });

  it.each([
    [200, 10],
    [200, 0],
    [10, 10],
    [0, 0],
  ])('separates the handles of a %i × %i outline', (width, height) => {
    const centers = getHandleCenters(
      getRectCorners({ left: 100, top: 100, width, height }),
      viewportSize,
    );

    const distances = centers.flatMap((center, index) =>
      centers.slice(index + 1).map((other) => getDistance(center, other)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_TOUCH_TARGET);
  });
});
