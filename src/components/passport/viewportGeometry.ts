import { getDistance, mapQuad } from '@/imaging/geometry';
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
} from '@/imaging/matrix';
import { MIN_TOUCH_TARGET } from '@/theme/tokens';
import type { Matrix, Point, Quad, Rect, Size } from '@/types/geometry';
import type { QuarterTurns } from '@/types/passport';

/** Keeps every handle's touch target inside the viewport and off the system's edge gestures. */
export const VIEWPORT_PADDING = 32;

export const MAGNIFIER_RADIUS = 56;
const MAGNIFIER_MARGIN = 12;

/** Maps source pixels to the viewport so that `bounds` fits it, rotated by `quarterTurns`. */
export const getViewportMatrix = (
  { left, top, width, height }: Rect,
  viewportSize: Size,
  quarterTurns: QuarterTurns,
): Matrix => {
  'worklet';
  const areAxesSwapped = quarterTurns % 2 === 1;
  const scale = Math.min(
    (viewportSize.width - 2 * VIEWPORT_PADDING) /
      (areAxesSwapped ? height : width),
    (viewportSize.height - 2 * VIEWPORT_PADDING) /
      (areAxesSwapped ? width : height),
  );
  return [
    createTranslationMatrix(-left - width / 2, -top - height / 2),
    createRotationMatrix((quarterTurns * Math.PI) / 2),
    createScaleMatrix(scale, scale),
    createTranslationMatrix(viewportSize.width / 2, viewportSize.height / 2),
  ].reduce((first, second) => composeMatrices(first, second));
};

/** Moves each corner away from any other corner within a touch target of it. */
const separateCorners = (corners: Quad): Quad => {
  'worklet';
  return mapQuad(corners, (corner, index) =>
    corners.reduce((center, other, otherIndex) => {
      const distance = getDistance(corner, other);
      if (otherIndex === index || distance >= MIN_TOUCH_TARGET) return center;
      // Coincident corners define no direction, so they separate horizontally by index.
      const direction =
        distance === 0
          ? { x: Math.sign(index - otherIndex), y: 0 }
          : {
              x: (corner.x - other.x) / distance,
              y: (corner.y - other.y) / distance,
            };
      const shift = (MIN_TOUCH_TARGET - distance) / 2;
      return {
        x: center.x + direction.x * shift,
        y: center.y + direction.y * shift,
      };
    }, corner),
  );
};

/** Returns the shift along one axis that keeps touch targets at `positions` within `length`. */
const getInwardShift = (positions: number[], length: number): number => {
  'worklet';
  const radius = MIN_TOUCH_TARGET / 2;
  return (
    Math.max(0, radius - Math.min(...positions)) -
    Math.max(0, Math.max(...positions) + radius - length)
  );
};

/**
 * Returns each handle's center: its corner, unless handles would overlap. Those are separated, and
 * then moved together into the viewport.
 */
export const getHandleCenters = (corners: Quad, viewportSize: Size): Quad => {
  'worklet';
  const centers = separateCorners(corners);
  const displaced = centers.filter(
    (center, index) => center !== corners[index],
  );
  const shiftX = getInwardShift(
    displaced.map(({ x }) => x),
    viewportSize.width,
  );
  const shiftY = getInwardShift(
    displaced.map(({ y }) => y),
    viewportSize.height,
  );
  return mapQuad(centers, (center) =>
    displaced.includes(center)
      ? { x: center.x + shiftX, y: center.y + shiftY }
      : center,
  );
};

/** Returns the top corner of the viewport on the side opposite to `corner`. */
export const getMagnifierCenter = (
  corner: Point,
  viewportSize: Size,
): Point => {
  'worklet';
  const inset = MAGNIFIER_MARGIN + MAGNIFIER_RADIUS;
  return {
    x: corner.x < viewportSize.width / 2 ? viewportSize.width - inset : inset,
    y: inset,
  };
};

/** Returns SVG path data for the closed polygon through `points`. */
export const getPolygonPath = (points: Point[]): string => {
  'worklet';
  return `M${points.map(({ x, y }) => `${x} ${y}`).join(' L')}Z`;
};
