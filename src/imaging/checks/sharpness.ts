import { createRange } from '@/helpers/math';
import type { CheckStatus } from '@/types/checks';

import type { PixelBuffer } from '../raster';
import { getPercentile, toLumaImage } from './luma';

/** The same region at two resolutions. */
export interface SharpnessSample {
  fine: PixelBuffer;
  /** `COARSE_REDUCTION` times smaller than `fine` on each axis. */
  coarse: PixelBuffer;
}

interface Gradients {
  x: Int16Array;
  y: Int16Array;
}

export const COARSE_REDUCTION = 4;

/**
 * An ideal step edge scores about 3, and a ramp wider than a coarse pixel scores 1.
 * The limit lies at a Gaussian blur of about 1.5 fine pixels.
 */
const MIN_SHARPNESS = 1.6;

/** Motion blurs one direction only, so the least sharp of these directions decides. */
const DIRECTION_COUNT = 8;

/** Bounds the running time; a larger sample is read on every nth row. */
const MAX_GRADIENT_COUNT = 60_000;

/** The Sobel response to a slope of one level per pixel. */
const SOBEL_GAIN = 8;

/** The weakest quarter of the gradients is noise; an edge is several times stronger. */
const NOISE_FRACTION = 0.25;
const EDGE_TO_NOISE_RATIO = 4;

/** In levels per coarse pixel. Below this the region is blank or black. */
const MIN_COARSE_SLOPE = 2;

/** Returns a reader that converts each row to luma once, on first use. */
const createRowReader = ({
  data,
  width,
}: PixelBuffer): ((row: number) => Uint8Array) => {
  const rows: Uint8Array[] = [];
  return (row) =>
    (rows[row] ??= toLumaImage({
      data: data.subarray(row * width * 4, (row + 1) * width * 4),
      width,
      height: 1,
    }).data);
};

/** Applies the Sobel operator to the luma of `pixels`. */
const computeGradients = (pixels: PixelBuffer): Gradients => {
  const { width, height } = pixels;
  const readRow = createRowReader(pixels);
  const rowStep = Math.ceil((width * height) / MAX_GRADIENT_COUNT);
  const length =
    Math.max(0, width - 2) * Math.max(0, Math.ceil((height - 2) / rowStep));
  const x = new Int16Array(length);
  const y = new Int16Array(length);
  let outputIndex = 0;
  for (let row = 1; row < height - 1; row += rowStep) {
    const above = readRow(row - 1);
    const middle = readRow(row);
    const below = readRow(row + 1);
    for (let column = 1; column < width - 1; column++) {
      const falling = below[column + 1]! - above[column - 1]!;
      const rising = above[column + 1]! - below[column - 1]!;
      x[outputIndex] =
        falling + rising + 2 * (middle[column + 1]! - middle[column - 1]!);
      y[outputIndex] = falling - rising + 2 * (below[column]! - above[column]!);
      outputIndex++;
    }
  }
  return { x, y };
};

const estimateNoise = ({ x, y }: Gradients): number => {
  const magnitudes = new Uint8ClampedArray(x.length);
  for (let index = 0; index < x.length; index++) {
    magnitudes[index] = Math.sqrt(
      x[index]! * x[index]! + y[index]! * y[index]!,
    );
  }
  return getPercentile(magnitudes, NOISE_FRACTION);
};

/**
 * Returns the fourth-power mean of the slope along each direction, in levels per pixel. The power
 * favors edges over shading. Gradients up to `minMagnitude` count as 0.
 */
const measureSlopes = ({ x, y }: Gradients, minMagnitude: number): number[] => {
  // (x cos + y sin)⁴ expands into five moments, so one pass serves every direction.
  let [x4, x3y, x2y2, xy3, y4] = [0, 0, 0, 0, 0];
  for (let index = 0; index < x.length; index++) {
    const xx = x[index]! * x[index]!;
    const yy = y[index]! * y[index]!;
    if (xx + yy <= minMagnitude * minMagnitude) continue;
    const xy = x[index]! * y[index]!;
    x4 += xx * xx;
    x3y += xx * xy;
    x2y2 += xx * yy;
    xy3 += xy * yy;
    y4 += yy * yy;
  }
  return createRange(DIRECTION_COUNT).map((index) => {
    const cosine = Math.cos((index * Math.PI) / DIRECTION_COUNT);
    const sine = Math.sin((index * Math.PI) / DIRECTION_COUNT);
    const sum =
      x4 * cosine ** 4 +
      4 * x3y * cosine ** 3 * sine +
      6 * x2y2 * cosine ** 2 * sine ** 2 +
      4 * xy3 * cosine * sine ** 3 +
      y4 * sine ** 4;
    return (Math.max(0, sum) / Math.max(1, x.length)) ** (1 / 4) / SOBEL_GAIN;
  });
};

/** Compares edge slopes at two resolutions. The ratio does not depend on contrast or brightness. */
export const checkBlur = ({ fine, coarse }: SharpnessSample): CheckStatus => {
  const coarseSlopes = measureSlopes(computeGradients(coarse), 0);
  if (Math.max(...coarseSlopes) < MIN_COARSE_SLOPE) return 'skipped';

  const gradients = computeGradients(fine);
  const isBlurred = measureSlopes(
    gradients,
    EDGE_TO_NOISE_RATIO * estimateNoise(gradients),
  ).some(
    (slope, direction) =>
      slope * COARSE_REDUCTION < MIN_SHARPNESS * coarseSlopes[direction]!,
  );
  return isBlurred ? 'warning' : 'passed';
};
