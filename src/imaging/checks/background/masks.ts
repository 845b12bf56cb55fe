import type { Rect } from '@/types/geometry';

/** One byte per pixel, row by row; 1 marks a member. */
export type Mask = Uint8Array;

export const invertMask = (mask: Mask): Mask => mask.map((value) => 1 - value);

/** Grows `mask` by `radius` pixels along both axes. */
export const dilateMask = (mask: Mask, width: number, radius: number): Mask => {
  const height = mask.length / width;
  const dilated = mask.slice();
  for (let index = 0; index < mask.length; index++) {
    if (!mask[index]) continue;
    const isInterior =
      mask[index - 1] &&
      mask[index + 1] &&
      mask[index - width] &&
      mask[index + width];
    if (isInterior) continue;
    const x = index % width;
    const y = (index - x) / width;
    const start = Math.max(0, x - radius);
    const end = Math.min(width, x + radius + 1);
    const lastRow = Math.min(height - 1, y + radius);
    for (let row = Math.max(0, y - radius); row <= lastRow; row++) {
      dilated.fill(1, row * width + start, row * width + end);
    }
  }
  return dilated;
};

/** Shrinks `mask` by `radius` pixels along both axes. */
export const erodeMask = (mask: Mask, width: number, radius: number): Mask =>
  invertMask(dilateMask(invertMask(mask), width, radius));

/** Returns the bounds of the pixels with `indexes`, which must not be empty. */
export const getPixelBounds = (indexes: number[], width: number): Rect => {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const index of indexes) {
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + 1);
    bottom = Math.max(bottom, y + 1);
  }
  return { left, top, width: right - left, height: bottom - top };
};

/** Returns the pixel indexes of each 8-connected component of `mask`. */
export const findComponents = (mask: Mask, width: number): number[][] => {
  const remaining = mask.slice();
  const components: number[][] = [];
  for (
    let seed = remaining.indexOf(1);
    seed >= 0;
    seed = remaining.indexOf(1, seed)
  ) {
    const component = [seed];
    remaining[seed] = 0;
    for (let position = 0; position < component.length; position++) {
      const index = component[position]!;
      const x = index % width;
      for (
        let stepX = x > 0 ? -1 : 0;
        stepX <= (x < width - 1 ? 1 : 0);
        stepX++
      ) {
        for (let stepY = -width; stepY <= width; stepY += width) {
          const neighbor = index + stepX + stepY;
          if (!remaining[neighbor]) continue;
          remaining[neighbor] = 0;
          component.push(neighbor);
        }
      }
    }
    components.push(component);
  }
  return components;
};

/** Applies `select` to the 3 × 3 neighborhood of each pixel, or the part of it inside the image. */
const filterNeighborhood = (
  luma: Uint8Array,
  width: number,
  select: (...levels: number[]) => number,
): Uint8Array => {
  const alongRows = new Uint8Array(luma.length);
  for (let index = 0; index < luma.length; index++) {
    const x = index % width;
    alongRows[index] = select(
      luma[x > 0 ? index - 1 : index]!,
      luma[index]!,
      luma[x < width - 1 ? index + 1 : index]!,
    );
  }
  return alongRows.map((level, index) =>
    select(
      alongRows[index - width] ?? level,
      level,
      alongRows[index + width] ?? level,
    ),
  );
};

/** The morphological closing of `luma`, which removes dark lines up to 4 pixels wide. */
export const closeLuma = (luma: Uint8Array, width: number): Uint8Array =>
  [Math.max, Math.max, Math.min, Math.min].reduce(
    (levels, select) => filterNeighborhood(levels, width, select),
    luma,
  );

/** Returns whether `isMember` holds for more than half of the pixels with `indexes`. */
export const isMajority = (
  indexes: number[],
  isMember: (index: number) => unknown,
): boolean => 2 * indexes.filter(isMember).length > indexes.length;
