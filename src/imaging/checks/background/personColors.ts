import { createRange } from '@/helpers/math';

import { type Color, getColor, getColorDifference } from '../pixelColor';
import { getHairIndexes, getRow, readColors, type Scene } from './scene';

/** Samples from the positions at which only the person can be. */
export interface PersonColors {
  /** The hair, the head covering or the scalp. */
  hair: Color[];
  skin: Color[];
  /** Out to the shoulders, where a low object can be among them. */
  clothes: Color[];
  /** The clothes on the chest alone. */
  chest: Color[];
}

interface SampleGrid {
  depths: number[];
  columnCount: number;
  spacing: number;
  /** The rows descend outward by this much, to stay under the shoulders. */
  slope: number;
  /** Columns nearer to the head's axis are left out, since a neckline shows skin there. */
  minOffset?: number;
}

const GRIDS = {
  skin: { depths: [-0.35, 0.3, 0.5], columnCount: 3, spacing: 0.3, slope: 0 },
  clothes: {
    depths: [1.15, 1.3, 1.45, 1.6],
    columnCount: 21,
    spacing: 0.09,
    slope: 0.6,
  },
  chest: {
    depths: [1.8, 2],
    columnCount: 21,
    spacing: 0.09,
    slope: 0,
    minOffset: 0.5,
  },
} satisfies Record<string, SampleGrid>;

const MAX_COLOR_DIFFERENCE = 32;

/** In squares of `eyeToChin`: about 4 cm². */
export const MIN_OBJECT_AREA = 0.025;

/** Highlights in hair and the print on a head covering make up less of a region than this. */
const MIN_OBJECT_FRACTION = 0.4;

const sampleGrid = (
  scene: Scene,
  { depths, columnCount, spacing, slope, minOffset = 0 }: SampleGrid,
): Color[] => {
  const offsets = createRange(columnCount)
    .map((column) => (column - (columnCount - 1) / 2) * spacing)
    .filter((offset) => Math.abs(offset) >= minOffset);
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

export const samplePersonColors = (scene: Scene): PersonColors => ({
  hair: getHairIndexes(scene).map((index) => getColor(scene.frame, index)),
  skin: sampleGrid(scene, GRIDS.skin),
  clothes: sampleGrid(scene, GRIDS.clothes),
  chest: sampleGrid(scene, GRIDS.chest),
});

export const matchesAnyColor = (color: Color, palette: Color[]): boolean =>
  palette.some(
    (other) => getColorDifference(color, other) <= MAX_COLOR_DIFFERENCE,
  );

/** Returns those of `indexes` that match none of `getPalette(index)`, or none if they are too few for an object. */
export const findObjectByColor = (
  { frame, eyeToChin }: Scene,
  indexes: number[],
  getPalette: (index: number) => Color[],
): number[] => {
  const objectIndexes = indexes.filter(
    (index) => !matchesAnyColor(getColor(frame, index), getPalette(index)),
  );
  const minCount = Math.max(
    MIN_OBJECT_AREA * eyeToChin ** 2,
    MIN_OBJECT_FRACTION * indexes.length,
  );
  return objectIndexes.length >= minCount ? objectIndexes : [];
};
