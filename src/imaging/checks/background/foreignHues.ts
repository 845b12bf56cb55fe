import { type Color, getColor, getColorLuma } from '../pixelColor';
import type { Mask } from './masks';
import type { Scene } from './scene';

/** Added to the luma by which chroma is divided, so that noise in dark pixels has no hue. */
const LUMA_OFFSET = 30;

/** The cell size of the hue plane. Hues in adjacent cells count as equal. */
const HUE_STEP = 0.14;

/** Exceeds the number of cells along one axis. */
const ROW_STRIDE = 256;
const NEIGHBOR_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap((offset) => [
  offset - 1,
  offset,
  offset + 1,
]);

/** Returns the cell of `color` in a plane of red and of blue relative to green, at any exposure. */
const getHueCell = (color: Color): number => {
  const step = HUE_STEP * (getColorLuma(color) + LUMA_OFFSET);
  return (
    Math.round((color[0] - color[1]) / step) * ROW_STRIDE +
    Math.round((color[2] - color[1]) / step)
  );
};

/** Returns the pixels of `mask` whose hue none of `palette` has. */
export const findForeignHues = (
  { frame }: Scene,
  mask: Mask,
  palette: Color[],
): Mask => {
  const knownCells = new Set(
    palette
      .map(getHueCell)
      .flatMap((cell) => NEIGHBOR_OFFSETS.map((offset) => cell + offset)),
  );
  return mask.map((value, index) =>
    value && !knownCells.has(getHueCell(getColor(frame, index))) ? 1 : 0,
  );
};
