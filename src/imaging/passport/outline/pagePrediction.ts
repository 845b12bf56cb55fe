import { toRadians } from '@/helpers/math';
import type { Matrix, Size } from '@/types/geometry';

import { getMidpoint } from '../../geometry';
import { composeMatrices, createTranslationMatrix } from '../../matrix';
import { type Mrz, ROW_SPAN_MM } from '../mrz/mrzGeometry';
import { DEFAULT_FOCAL_LENGTH_RATIO } from '../pageAspect';
import { PAGE_HEIGHT_MM } from '../passportTargets';

/** The point between the first characters of the two rows, in page millimeters. */
export const MRZ_ORIGIN_MM = { x: 7, y: PAGE_HEIGHT_MM - 13 };

/** The pose parameters that the MRZ, which fixes one line of the page in space, does not determine. */
export interface Viewpoint {
  /** The page's rotation about the MRZ, positive when its top is farther from the camera. */
  tiltDeg: number;
  /** As a fraction of the source's long side. */
  focalLengthRatio: number;
  /** How many millimeters the page's top moves to the right, which corrects an inexact `depthRatio`. */
  shear: number;
}

export const FRONTAL_VIEWPOINT: Viewpoint = {
  tiltDeg: 0,
  focalLengthRatio: DEFAULT_FOCAL_LENGTH_RATIO,
  shear: 0,
};

/** Returns the homography from page millimeters to source pixels. */
export const predictPage = (
  { characterCenters, depthRatio }: Mrz,
  sourceSize: Size,
  { tiltDeg, focalLengthRatio, shear }: Viewpoint,
): Matrix => {
  const [topLeft, topRight, bottomRight, bottomLeft] = characterCenters;
  const start = getMidpoint(topLeft, bottomLeft);
  const end = getMidpoint(topRight, bottomRight);
  const focalLength =
    focalLengthRatio * Math.max(sourceSize.width, sourceSize.height);
  const center = { x: sourceSize.width / 2, y: sourceSize.height / 2 };

  // Camera coordinates, in units that put the first column at a depth of focalLength.
  const origin = { x: start.x - center.x, y: start.y - center.y };
  const xAxis = {
    x: (depthRatio * (end.x - center.x) - origin.x) / ROW_SPAN_MM,
    y: (depthRatio * (end.y - center.y) - origin.y) / ROW_SPAN_MM,
    z: ((depthRatio - 1) * focalLength) / ROW_SPAN_MM,
  };

  // The y axis is perpendicular to the x axis and equally long.
  const planarLength = Math.hypot(xAxis.x, xAxis.y);
  const cosine =
    (Math.cos(toRadians(tiltDeg)) * Math.hypot(planarLength, xAxis.z)) /
    planarLength;
  const sine = Math.sin(toRadians(tiltDeg)) / planarLength;
  const yAxis = {
    x: sine * xAxis.z * xAxis.x - cosine * xAxis.y,
    y: sine * xAxis.z * xAxis.y + cosine * xAxis.x,
    z: -sine * planarLength ** 2,
  };

  // prettier-ignore
  const mrzToCamera: Matrix = [
    xAxis.x, yAxis.x, origin.x,
    xAxis.y, yAxis.y, origin.y,
    xAxis.z / focalLength, yAxis.z / focalLength, 1,
  ];
  // prettier-ignore
  const shearMatrix: Matrix = [
    1, -shear / MRZ_ORIGIN_MM.y, 0,
    0, 1, 0,
    0, 0, 1,
  ];
  return [
    createTranslationMatrix(-MRZ_ORIGIN_MM.x, -MRZ_ORIGIN_MM.y),
    shearMatrix,
    mrzToCamera,
    createTranslationMatrix(center.x, center.y),
  ].reduce(composeMatrices);
};
