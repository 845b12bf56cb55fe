import type { Matrix, Point } from '@/types/geometry';

import { getDistance } from '../../geometry';
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
  invertMatrix,
  transformPoint,
} from '../../matrix';
import type { PixelBuffer } from '../../raster';
import { type GrayImage, toGrayImage } from '../mrz/grayImage';
import type { PixelSource } from '../pixelSource';

/** The MRZ resampled to `BAND_PITCH`, with its rows horizontal. */
export interface Band {
  pixels: PixelBuffer;
  gray: GrayImage;
  toSource: Matrix;
  /** The character centers by row and column, in band pixels. */
  centers: Point[][];
}

/** Band pixels per column. A stroke is then two pixels wide. */
export const BAND_PITCH = 14;

/** Around the outermost centers: half a cell, and room to align it. */
const BAND_MARGIN = 1.5 * BAND_PITCH;

/** Samples the area of `centers`, which are source pixels by row and column. */
export const sampleBand = (source: PixelSource, centers: Point[][]): Band => {
  const row = centers[0]!;
  const [first, last] = [row[0]!, row[row.length - 1]!];
  const scale = (BAND_PITCH * (row.length - 1)) / getDistance(first, last);
  const rotation = composeMatrices(
    createRotationMatrix(-Math.atan2(last.y - first.y, last.x - first.x)),
    createScaleMatrix(scale, scale),
  );
  const rotatedCenters = centers
    .flat()
    .map((point) => transformPoint(rotation, point));
  const xs = rotatedCenters.map(({ x }) => x);
  const ys = rotatedCenters.map(({ y }) => y);
  const left = Math.min(...xs) - BAND_MARGIN;
  const top = Math.min(...ys) - BAND_MARGIN;
  const matrix = composeMatrices(
    rotation,
    createTranslationMatrix(-left, -top),
  );
  const pixels = source.samplePixels(matrix, {
    width: Math.ceil(Math.max(...xs) + BAND_MARGIN - left),
    height: Math.ceil(Math.max(...ys) + BAND_MARGIN - top),
  });
  return {
    pixels,
    gray: toGrayImage(pixels),
    toSource: invertMatrix(matrix),
    centers: centers.map((points) =>
      points.map((point) => transformPoint(matrix, point)),
    ),
  };
};
