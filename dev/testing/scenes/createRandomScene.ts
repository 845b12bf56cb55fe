import { getRectCorners } from '@/imaging/geometry';
import { isInBounds } from '@/imaging/passport/pixelSource';

import type { Random } from '../passports/random';
import type { Scene } from './drawScene';
import { createProjection } from './projection';

const PHOTO_SIZES = [
  { width: 1200, height: 1600 },
  { width: 1600, height: 1200 },
];
const BACKGROUND_COLORS = [
  '#6b4a2f',
  '#b07a3c',
  '#1c1c1e',
  '#8d9096',
  '#f2f0ea',
];
const COVER_COLORS = ['#1b2a49', '#5a1626', '#17402c', '#151515'];
const FACING_COLORS = ['#e4e8e0', '#ead9cf', '#d5dcea', '#f0eee4'];
const SKIN_COLORS = ['#e6b89c', '#c68e6a', '#8d5a3c', '#4e3022'];

/** A phone's main camera in three photos of five, else its 2× or 3× zoom. */
const FOCAL_LENGTH_RATIOS = [0.72, 0.8, 0.88, 1.5, 2.3];

/** The page and 3 mm around it. */
const VISIBLE_CORNERS_MM = getRectCorners({
  left: -3,
  top: -3,
  width: 131,
  height: 94,
});

/**
 * Returns an open booklet whose data page lies wholly inside the photo.
 * With `hasThumb`, a thumb covers one end of the MRZ.
 */
export const createRandomScene = (random: Random, hasThumb: boolean): Scene => {
  const size = random.nextItem(PHOTO_SIZES);
  const scene: Scene = {
    size,
    center: {
      x: size.width * random.nextFloat(0.42, 0.58),
      y: size.height * random.nextFloat(0.42, 0.66),
    },
    width: size.width * random.nextFloat(0.5, 0.9),
    rollDeg:
      random.nextFloat(-12, 12) +
      random.nextItem([0, 0, 0, 0, 0, 90, 180, 270]),
    pitchDeg: random.nextFloat(-10, 45),
    yawDeg: random.nextFloat(-12, 12),
    focalLengthRatio: random.nextItem(FOCAL_LENGTH_RATIOS),
    backgroundColor: random.nextItem(BACKGROUND_COLORS),
    booklet: {
      coverColor: random.nextItem(COVER_COLORS),
      coverMargin: random.nextFloat(0, 2),
      facingColor: random.nextItem(FACING_COLORS),
      facingAngleDeg: random.nextFloat(0, 45),
      foldOpacity: random.nextFloat(0.03, 0.35),
      bow: random.nextItem([0, 1]) * random.nextFloat(1, 6),
    },
    ...(hasThumb && {
      thumb: {
        x: random.nextItem([
          random.nextFloat(2, 12),
          random.nextFloat(113, 123),
        ]),
        y: random.nextFloat(68, 82),
        color: random.nextItem(SKIN_COLORS),
      },
    }),
  };
  const projectPoint = createProjection(size, scene);
  return VISIBLE_CORNERS_MM.every((corner) =>
    isInBounds(projectPoint(corner), size),
  )
    ? scene
    : createRandomScene(random, hasThumb);
};
