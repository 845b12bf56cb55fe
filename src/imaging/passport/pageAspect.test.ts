import {
  createProjection,
  PAGE_CORNERS_MM,
} from '@dev/testing/scenes/projection';
import * as fc from 'fast-check';

import { estimatePageAspect } from './pageAspect';
import { PASSPORT_ASPECT } from './passportTargets';
import { getSizeCorners } from './quad';

const SOURCE_SIZE = { width: 3000, height: 4000 };

const createTilt = (max) => fc.integer({ min: -max, max });

const getAspectError = (pose) => {
  const projectPoint = createProjection(SOURCE_SIZE, {
    center: { x: 1400, y: 2200 },
    width: 2200,
    ...pose,
  });
  const corners = PAGE_CORNERS_MM.map((corner) => projectPoint(corner));
  return Math.abs(
    estimatePageAspect(corners, SOURCE_SIZE) / PASSPORT_ASPECT - 1,
  );
};

describe('estimatePageAspect', () => {
  it('is exact at the assumed focal length', () => {
    const pose = fc.record({
      rollDeg: fc.nat(359),
      pitchDeg: createTilt(45),
      yawDeg: createTilt(45),
    });
    fc.assert(
      fc.property(pose, (value) => {
        expect(getAspectError(value)).toBeLessThan(1e-9);
      }),
      { seed: 9303 },
    );
  });

  it.each([0.7, 0.95])(
    'is within 5%% at a 30° tilt and a focal length ratio of %d',
    (focalLengthRatio) => {
      expect(getAspectError({ pitchDeg: 30, focalLengthRatio })).toBeLessThan(
        0.05,
      );
    },
  );

  it.each([1.5, 2.4])(
    'is within 2%% at a 40° tilt and a focal length ratio of %d',
    (focalLengthRatio) => {
      expect(
        getAspectError({ pitchDeg: 40, focalLengthRatio }),
      ).toBeLessThanOrEqual(0.02);
    },
  );

  it('returns 1 for a tilted square', () => {
    const projectPoint = createProjection(SOURCE_SIZE, {
      center: { x: 1500, y: 2000 },
      width: 2200,
      pitchDeg: 3,
    });
    const corners = getSizeCorners({ width: 88, height: 88 }).map((corner) =>
      projectPoint(corner),
    );
    expect(estimatePageAspect(corners, SOURCE_SIZE)).toBeCloseTo(1);
  });

  it('returns the aspect of the source for its own corners', () => {
    expect(estimatePageAspect(getSizeCorners(SOURCE_SIZE), SOURCE_SIZE)).toBe(
      0.75,
    );
  });
});
