import { createRange } from '@/helpers/math';

import { type Color, getColor, getColorDifference } from '../pixelColor';
import { getRow, readColors, type Scene } from './scene';

/** The width of the strip that is examined along each side of the frame. */
export const STRIP_WIDTH = 0.25;

/** The strip ends outside the ears, and is not examined when too little of it remains. */
const MIN_STRIP_OFFSET = 0.78;
const MIN_STRIP_WIDTH = 0.1;

/** Clothes are sampled on a grid below the chin, whose rows slope outward to stay under the shoulders. */
const CLOTHES = {
  depths: [1.15, 1.3, 1.45, 1.6],
  columnCount: 21,
  spacing: 0.09,
  slope: 0.6,
};
const MAX_COLOR_DIFFERENCE = 32;

/** In squares of `eyeToChin`: about 4 cm². */
export const MIN_OBJECT_AREA = 0.025;

/** Highlights in hair and the print on a head covering make up less of a strip than this. */
const MIN_OBJECT_FRACTION = 0.4;

/** Returns the columns of each strip, which run inward from a side of the frame. */
export const getSideStrips = ({
  frame,
  eyeCenter,
  eyeToChin,
}: Scene): number[][] => {
  const leftColumns = createRange(Math.ceil(STRIP_WIDTH * eyeToChin));
  const rightColumns = leftColumns.map((inset) => frame.width - 1 - inset);
  const isBesideHead = (column: number): boolean =>
    Math.abs(column - eyeCenter.x) > MIN_STRIP_OFFSET * eyeToChin;
  return [leftColumns, rightColumns]
    .map((columns) => columns.filter(isBesideHead))
    .filter((columns) => columns.length >= MIN_STRIP_WIDTH * eyeToChin);
};

export const sampleClothesColors = (scene: Scene): Color[] => {
  const { depths, columnCount, spacing, slope } = CLOTHES;
  const offsets = createRange(columnCount).map(
    (column) => (column - (columnCount - 1) / 2) * spacing,
  );
  return readColors(
    scene,
    depths.flatMap((depth) =>
      offsets.map((offset) => ({
        x: scene.eyeCenter.x + offset * scene.eyeToChin,
        y: Math.min(
          scene.frame.height - 1,
          getRow(scene, depth + slope * Math.abs(offset)),
        ),
      })),
    ),
  );
};

/** Returns those of `indexes` that match none of `getPersonColors(index)`, or none if they are too few for an object. */
export const findObjectByColor = (
  { frame, eyeToChin }: Scene,
  indexes: number[],
  getPersonColors: (index: number) => Color[],
): number[] => {
  const objectIndexes = indexes.filter((index) => {
    const color = getColor(frame, index);
    return !getPersonColors(index).some(
      (other) => getColorDifference(color, other) <= MAX_COLOR_DIFFERENCE,
    );
  });
  const minCount = Math.max(
    MIN_OBJECT_AREA * eyeToChin ** 2,
    MIN_OBJECT_FRACTION * indexes.length,
  );
  return objectIndexes.length >= minCount ? objectIndexes : [];
};
