import type { SkImage } from '@shopify/react-native-skia';

import { createRange } from '@/helpers/math';
import type { Point } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { HeadGeometry } from '@/types/visa';

import { getDistance } from '../../geometry';
import type { PixelBuffer } from '../../raster';
import { type Color, getBrightColor, getColor } from '../pixelColor';
import { sampleRegion, WHOLE_IMAGE } from '../sampleRegion';

/** The reduced output and the head in it. Lengths are pixels of `frame`. */
export interface Scene {
  frame: PixelBuffer;
  eyeCenter: Point;
  /** The unit of every length in this directory's constants; about 12 cm. */
  eyeToChin: number;
  crownY: number;
  isCrownTraced: boolean;
  /** From the head's axis to the farther side of the hair. */
  hairHalfWidth: number;
}

/** What an inspection of the scene found. */
export interface Findings {
  /** The frame's pixel indexes of each object. */
  objects: number[][];
  /** Something can be either the person or an object. */
  isAmbiguous: boolean;
}

/** Averaging removes sensor noise and the grain of plaster, and keeps a joint between tiles. */
const FRAME_SCALE = 1 / 3;

/** Skull and ears. The rest of the person is traced from there. */
const HEAD_HALF_WIDTH = 0.62;

/** The skull is widest at this height above the eyes. */
export const SKULL_CENTER_HEIGHT = 0.2;

/** Raised shoulders reach the frame's side at this depth or below. */
export const MIN_SHOULDER_DEPTH = 0.28;

/** The depths below the crown at which hair or a head covering is sampled. */
const HAIR_DEPTHS = [0.08, 0.16, 0.24];
const HAIR_ANGLE_COUNT = 13;
const MAX_HAIR_ANGLE = Math.PI / 3;

/** Hair can cover most of the frame's border, and a plain background is its brightest part. */
const BRIGHT_BORDER_FRACTION = 0.5;
const BORDER_INSETS = [1, 5];

export const sampleScene = (
  graphics: Graphics,
  output: SkImage,
  head: HeadGeometry,
): Scene => ({
  frame: sampleRegion(graphics, output, WHOLE_IMAGE, FRAME_SCALE),
  eyeCenter: {
    x: head.eyeCenter.x * FRAME_SCALE,
    y: head.eyeCenter.y * FRAME_SCALE,
  },
  eyeToChin: getDistance(head.eyeCenter, head.chin) * FRAME_SCALE,
  crownY: head.crown.y * FRAME_SCALE,
  hairHalfWidth:
    Math.max(...head.sides.map(({ x }) => Math.abs(x - head.eyeCenter.x))) *
    FRAME_SCALE,
  isCrownTraced: head.crownStatus === 'traced',
});

/** Returns the row at `depth` below the eyes, limited to the frame. */
export const getRow = (
  { frame, eyeCenter, eyeToChin }: Scene,
  depth: number,
): number =>
  Math.max(
    0,
    Math.min(frame.height, Math.round(eyeCenter.y + depth * eyeToChin)),
  );

export const getSkullCenter = ({ eyeCenter, eyeToChin }: Scene): Point => ({
  x: eyeCenter.x,
  y: eyeCenter.y - SKULL_CENTER_HEIGHT * eyeToChin,
});

/** Returns half the width, in `row`, of a dome over the eyes and a column below them. */
export const getHeadHalfWidth = (
  { eyeCenter, eyeToChin, crownY }: Scene,
  row: number,
  maxHalfWidth = HEAD_HALF_WIDTH * eyeToChin,
): number => {
  const height = Math.max(0, eyeCenter.y - row) / (eyeCenter.y - crownY);
  return maxHalfWidth * Math.sqrt(Math.max(0, 1 - height ** 2));
};

/** Returns the pixel indexes of those of `points` that lie inside the frame. */
const toIndexes = ({ frame }: Scene, points: Point[]): number[] =>
  points
    .filter(
      ({ x, y }) => x >= 0 && y >= 0 && x < frame.width && y < frame.height,
    )
    .map(({ x, y }) => Math.floor(y) * frame.width + Math.floor(x));

export const readColors = (scene: Scene, points: Point[]): Color[] =>
  toIndexes(scene, points).map((index) => getColor(scene.frame, index));

/** Returns pixel indexes of the hair, the head covering or the scalp, on arcs inside the top of the head. */
export const getHairIndexes = (scene: Scene): number[] => {
  const { eyeCenter, eyeToChin, crownY } = scene;
  const angles = createRange(HAIR_ANGLE_COUNT).map(
    (index) => ((2 * index) / (HAIR_ANGLE_COUNT - 1) - 1) * MAX_HAIR_ANGLE,
  );
  const eyeToCrown = eyeCenter.y - Math.max(0, crownY);
  return toIndexes(
    scene,
    HAIR_DEPTHS.flatMap((depth) =>
      angles.map((angle) => ({
        x:
          eyeCenter.x + (HEAD_HALF_WIDTH - depth) * eyeToChin * Math.sin(angle),
        y: eyeCenter.y - (eyeToCrown - depth * eyeToChin) * Math.cos(angle),
      })),
    ),
  );
};

/** Estimates the background's color from the frame's left and right borders above the eyes. */
export const estimateBackgroundColor = (scene: Scene): Color => {
  const columns = BORDER_INSETS.flatMap((inset) => [
    inset,
    scene.frame.width - 1 - inset,
  ]);
  const points = createRange(getRow(scene, 0)).flatMap((y) =>
    columns.map((x) => ({ x, y })),
  );
  return getBrightColor(readColors(scene, points), BRIGHT_BORDER_FRACTION);
};
