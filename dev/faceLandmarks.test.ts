import { toRadians } from '@/helpers/math';
import { createRotationMatrix, transformPoint } from '@/imaging/matrix';

import { readLandmarks } from './faceLandmarks';

/** Returns 68 points with the eyes at y = 0 and the ears 140 px apart, translated by `earOffset`. */
const createPoints = (earOffset = { x: 0, y: 0 }, rollDeg = 0) =>
  Array.from({ length: 68 }, (_, index) => {
    if (index < 2) return { x: -70 + earOffset.x, y: 12.6 + earOffset.y };
    if (index === 15 || index === 16)
      return { x: 70 + earOffset.x, y: 12.6 + earOffset.y };
    if (index >= 36 && index < 48) return { x: index < 42 ? -30 : 30, y: 0 };
    return { x: 0, y: 110 };
  }).map((point) =>
    transformPoint(createRotationMatrix(toRadians(rollDeg)), point),
  );

it('returns no yaw or pitch for a rolled frontal face', () => {
  expect(readLandmarks(createPoints(undefined, 25))).toMatchObject({
    yawDeg: expect.closeTo(0),
    pitchDeg: expect.closeTo(0),
  });
});

it('returns a positive yaw when the eyes are right of the ears', () => {
  expect(readLandmarks(createPoints({ x: -20, y: 0 })).yawDeg).toBeGreaterThan(
    20,
  );
});

it('returns a positive pitch when the eyes are above the ears', () => {
  expect(readLandmarks(createPoints({ x: 0, y: 30 })).pitchDeg).toBeGreaterThan(
    20,
  );
});
