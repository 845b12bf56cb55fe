import { createRange } from '@/helpers/math';

import type { Scene } from './scene';

/** The width of the strip that is examined along each side of the frame. */
export const STRIP_WIDTH = 0.25;

/** The strip ends outside the ears, and is not examined when too little of it remains. */
const MIN_STRIP_OFFSET = 0.78;
const MIN_STRIP_WIDTH = 0.1;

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
