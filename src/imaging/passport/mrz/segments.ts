import { toRadians } from '@/helpers/math';
import type { Point } from '@/types/geometry';

import type { RidgeMap } from './ridges';

export interface Segment {
  center: Point;
  /** A unit vector. */
  direction: Point;
  length: number;
}

/** Normals are compared as doubled angles, so that opposite directions are equal. */
const MIN_NORMAL_SIMILARITY = Math.cos(2 * toRadians(25));

/** Collects the connected pixels whose normal is similar to their mean, and clears them in `normals`. */
const growRegion = (
  normals: Float32Array,
  neighborOffsets: number[],
  seedIndex: number,
): number[] => {
  const region = [seedIndex];
  let sumX = Math.cos(2 * normals[seedIndex]!);
  let sumY = Math.sin(2 * normals[seedIndex]!);
  normals[seedIndex] = NaN;
  for (let regionIndex = 0; regionIndex < region.length; regionIndex++) {
    for (
      let neighborIndex = 0;
      neighborIndex < neighborOffsets.length;
      neighborIndex++
    ) {
      const index = region[regionIndex]! + neighborOffsets[neighborIndex]!;
      const normal = normals[index]!;
      if (Number.isNaN(normal)) continue;
      const x = Math.cos(2 * normal);
      const y = Math.sin(2 * normal);
      const similarity =
        (x * sumX + y * sumY) / Math.sqrt(sumX * sumX + sumY * sumY);
      if (similarity < MIN_NORMAL_SIMILARITY) continue;
      region.push(index);
      normals[index] = NaN;
      sumX += x;
      sumY += y;
    }
  }
  return region;
};

/** Returns the principal axis of the pixels in `region`. */
const fitSegment = (region: number[], width: number): Segment => {
  let [sumX, sumY, sumXx, sumXy, sumYy] = [0, 0, 0, 0, 0];
  for (const index of region) {
    const x = (index % width) + 0.5;
    const y = Math.floor(index / width) + 0.5;
    sumX += x;
    sumY += y;
    sumXx += x * x;
    sumXy += x * y;
    sumYy += y * y;
  }
  const center = { x: sumX / region.length, y: sumY / region.length };
  const xx = sumXx / region.length - center.x * center.x;
  const xy = sumXy / region.length - center.x * center.y;
  const yy = sumYy / region.length - center.y * center.y;
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  return {
    center,
    direction: { x: Math.cos(angle), y: Math.sin(angle) },
    // A uniform line of length L has a variance of L² / 12.
    length: Math.sqrt(12 * Math.hypot(2 * xy, xx - yy)),
  };
};

/** Joins ridge pixels into straight segments of at least `minLength` pixels. */
export const findSegments = (
  ridges: RidgeMap,
  minLength: number,
): Segment[] => {
  const { indices, width } = ridges;
  const remainingNormals = ridges.normals.slice();
  const neighborOffsets = [1, width - 1, width, width + 1].flatMap((offset) => [
    offset,
    -offset,
  ]);
  const segments: Segment[] = [];
  for (const index of indices) {
    if (Number.isNaN(remainingNormals[index])) continue;
    const region = growRegion(remainingNormals, neighborOffsets, index);
    if (region.length >= minLength) segments.push(fitSegment(region, width));
  }
  return segments.filter(({ length }) => length >= minLength);
};
