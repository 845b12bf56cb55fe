import {
  clampValue,
  createRange,
  interpolateValue,
  toRadians,
} from '@/helpers/math';
import type { Point } from '@/types/geometry';

import { getMedian, getRange } from '../../statistics';
import type { Mask } from './masks';
import { getSkullCenter, type Scene } from './scene';
import type { Segmentation } from './segmentation';

/** Puts the rays about two pixels apart at the outline. */
const ANGLE_STEP = toRadians(2);

/** In pixels from the last solid pixel of a ray: the edge lies between the first and the last offset. */
const EDGE_STEP = 0.5;
const EDGE_OFFSETS = getRange(-2.5, 3.5, EDGE_STEP);

/** In 8-bit levels. Keeps noise from deciding where a faint edge lies. */
const MIN_EDGE_CONTRAST = 10;

const interpolateLuma = (
  luma: Uint8Array,
  width: number,
  { x, y }: Point,
): number => {
  const index = Math.floor(y) * width + Math.floor(x);
  const interpolateRow = (first: number): number =>
    interpolateValue(luma[first]!, luma[first + 1]!, x % 1);
  return interpolateValue(
    interpolateRow(index),
    interpolateRow(index + width),
    y % 1,
  );
};

/** Returns the distance from the skull's center to the outline of `solid`, or NaN where that leaves the frame. */
const measureRadius = (
  scene: Scene,
  { luma, rowCount }: Segmentation,
  solid: Mask,
  angle: number,
): number => {
  const { width } = scene.frame;
  const center = getSkullCenter(scene);
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  const getPoint = (radius: number): Point => ({
    x: center.x + radius * sine,
    y: center.y - radius * cosine,
  });
  let lastSolidRadius = 0;
  let radius = 0;
  for (; ; radius++) {
    const { x, y } = getPoint(radius);
    if (x < 0 || y < 0 || x >= width - 1 || y >= rowCount - 1) break;
    if (solid[Math.round(y) * width + Math.round(x)]) lastSolidRadius = radius;
  }
  if (lastSolidRadius + EDGE_OFFSETS.at(-1)! >= radius - 1) return NaN;

  const levels = EDGE_OFFSETS.map((offset) =>
    interpolateLuma(luma, width, getPoint(lastSolidRadius + offset)),
  );
  const wallLuma = levels.at(-1)!;
  const contrast = Math.max(MIN_EDGE_CONTRAST, wallLuma - levels[0]!);
  return levels.reduce(
    (sum, level) =>
      sum + EDGE_STEP * clampValue((wallLuma - level) / contrast, 0, 1),
    lastSolidRadius,
  );
};

/**
 * Returns the median third difference of the outline's radius along `indexes`, in pixels. It is near 0
 * for any smooth curve, and 0 when the outline lies outside the frame.
 */
export const measureOutlineRoughness = (
  scene: Scene,
  segmentation: Segmentation,
  solid: Mask,
  indexes: number[],
): number => {
  const { width } = scene.frame;
  const center = getSkullCenter(scene);
  const angles = indexes.map((index) =>
    Math.atan2(
      (index % width) - center.x,
      center.y - Math.floor(index / width),
    ),
  );
  const minAngle = Math.min(...angles);
  const rayCount = Math.ceil((Math.max(...angles) - minAngle) / ANGLE_STEP);
  const radii = createRange(rayCount).map((index) =>
    measureRadius(scene, segmentation, solid, minAngle + index * ANGLE_STEP),
  );
  const differences = radii
    .slice(3)
    .map((radius, index) =>
      Math.abs(
        radius - 3 * radii[index + 2]! + 3 * radii[index + 1]! - radii[index]!,
      ),
    )
    .filter((difference) => !Number.isNaN(difference));
  return getMedian(differences);
};
