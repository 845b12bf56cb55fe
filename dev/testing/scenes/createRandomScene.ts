import { getRectCorners } from '@/imaging/geometry';
import { isInside } from '@/imaging/passport/pixelSource';

import type { Scene } from './drawScene';
import { createProjection } from './projection';

const PHOTO_SIZES = [
  { width: 1200, height: 1600 },
  { width: 1600, height: 1200 },
];
const TABLE_COLORS = ['#6b4a2f', '#b07a3c', '#1c1c1e', '#8d9096', '#f2f0ea'];
const COVER_COLORS = ['#1b2a49', '#5a1626', '#17402c', '#151515'];
const FACING_COLORS = ['#e4e8e0', '#ead9cf', '#d5dcea', '#f0eee4'];
const SKIN_COLORS = ['#e6b89c', '#c68e6a', '#8d5a3c', '#4e3022'];

/** A phone's main camera in three photos of five, else its 2× or 3× zoom. */
const FOCAL_LENGTH_RATIOS = [0.72, 0.8, 0.88, 1.5, 2.3];

/** The page and 3 mm around it. */
const VISIBLE_CORNERS_MM = getRectCorners({ left: -3, top: -3, width: 131, height: 94 });

/**
 * Returns an open booklet whose data page lies wholly inside the photo. `random` returns values
 * from 0 to 1. With `hasThumb`, a thumb covers one end of the MRZ.
 */
export const createRandomScene = (random: () => number, hasThumb: boolean): Scene => {
  const pickNumber = (min: number, max: number): number => min + random() * (max - min);
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(random() * items.length)]!;

  const size = pickItem(PHOTO_SIZES);
  const scene: Scene = {
    size,
    center: { x: size.width * pickNumber(0.42, 0.58), y: size.height * pickNumber(0.42, 0.66) },
    width: size.width * pickNumber(0.5, 0.9),
    rollDeg: pickNumber(-12, 12) + pickItem([0, 0, 0, 0, 0, 90, 180, 270]),
    pitchDeg: pickNumber(-10, 45),
    yawDeg: pickNumber(-12, 12),
    focalLengthRatio: pickItem(FOCAL_LENGTH_RATIOS),
    tableColor: pickItem(TABLE_COLORS),
    booklet: {
      coverColor: pickItem(COVER_COLORS),
      coverMargin: pickNumber(0, 2),
      facingColor: pickItem(FACING_COLORS),
      facingAngleDeg: pickNumber(0, 45),
      foldOpacity: pickNumber(0.03, 0.35),
      bow: pickItem([0, 1]) * pickNumber(1, 6),
    },
    ...(hasThumb && {
      thumb: {
        x: pickItem([pickNumber(2, 12), pickNumber(113, 123)]),
        y: pickNumber(68, 82),
        color: pickItem(SKIN_COLORS),
      },
    }),
  };
  const project = createProjection(size, scene);
  return VISIBLE_CORNERS_MM.every((corner) => isInside(project(corner), size))
    ? scene
    : createRandomScene(random, hasThumb);
};
