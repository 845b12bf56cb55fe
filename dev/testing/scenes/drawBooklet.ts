import type { SkCanvas } from '@shopify/react-native-skia';

import { toRadians } from '@/helpers/math';
import {
  PAGE_HEIGHT_MM,
  PAGE_WIDTH_MM,
} from '@/imaging/passport/passportTargets';
import type { Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { withPaint } from '../passports/paint';
import {
  createPlaneHomography,
  PAGE_RECT,
  type Projection,
} from './projection';

/** The cover and the facing page of an open passport. Lengths are millimeters. */
export interface Booklet {
  coverColor: string;
  /** How far the cover extends beyond the pages. */
  coverMargin: number;
  facingColor: string;
  /** The facing page's angle to the table; 0 lies flat. */
  facingAngleDeg: number;
  /** The opacity of the shadow in the fold, from 0 to 1. */
  foldOpacity: number;
  /** The largest height of the data page above its corners. */
  bow: number;
}

const WORD_COLOR = '#50305070';

/** Fills `rect`, in the millimeters of the plane that `projectPoint` shows. */
export const fillRect = (
  graphics: Graphics,
  canvas: SkCanvas,
  projectPoint: Projection,
  {
    left,
    top,
    width,
    height,
    color,
    radius = 0,
  }: Rect & { color: string; radius?: number },
): void => {
  canvas.save();
  canvas.concat(createPlaneHomography(projectPoint));
  withPaint(graphics, color, (paint) =>
    canvas.drawRRect(
      { rect: { x: left, y: top, width, height }, rx: radius, ry: radius },
      paint,
    ),
  );
  canvas.restore();
};

/** Returns lines of words on the facing page, from 6 mm above the fold. */
const getWordRects = (): Rect[] => {
  const words: Rect[] = [];
  for (let top = -8; top > -70; top -= 4.5) {
    for (let left = 10; left < 105; left += words.at(-1)!.width + 1.5) {
      words.push({
        left,
        top,
        width: 3 + (Math.abs(left * top) % 7),
        height: 1.6,
      });
    }
  }
  return words;
};

/** Draws the cover and the facing page. */
export const drawBooklet = (
  graphics: Graphics,
  canvas: SkCanvas,
  projectPoint: Projection,
  { coverColor, coverMargin, facingColor, facingAngleDeg }: Booklet,
): void => {
  const angle = toRadians(facingAngleDeg);
  const projectFacingPage: Projection = ({ x, y }) =>
    projectPoint({ x, y: y * Math.cos(angle) }, -y * Math.sin(angle));
  const cover = {
    left: -coverMargin,
    top: 0,
    width: PAGE_WIDTH_MM + 2 * coverMargin,
    height: PAGE_HEIGHT_MM + coverMargin,
    color: coverColor,
  };
  fillRect(graphics, canvas, projectPoint, cover);
  [
    { ...cover, top: -cover.height },
    { ...PAGE_RECT, top: -PAGE_HEIGHT_MM, color: facingColor },
    ...getWordRects().map((word) => ({ ...word, color: WORD_COLOR })),
  ].forEach((rect) => fillRect(graphics, canvas, projectFacingPage, rect));
};
