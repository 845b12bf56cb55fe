import type { Matrix, Point } from '@/types/geometry';

import { invertMatrix } from '../../matrix';
import { findMaxBy, fitLine, getMedian, getRange } from '../../statistics';
import { COLUMN_COUNT } from './mrzGeometry';
import { MIN_RIDGE_CONTRAST } from './ridges';
import { MAX_STRETCH, NOMINAL_PITCH, type RowProfile } from './strip';

/** A local maximum of a row's ink, in strip pixels. */
export interface Peak extends Point {
  /** The fall to its two neighbors, as a fraction of its height. */
  sharpness: number;
}

/** A peak that lies on the grid. */
export interface Character extends Peak {
  column: number;
}

export interface Grid {
  /** Returns the center of `column`, which may be fractional, in strip pixels. */
  getCenter(column: number): Point;
}

/** As fractions of the pitch: how much a gap may differ from it, and a peak from its column. */
const MAX_GAP_CHANGE = 0.25;
const MAX_GRID_ERROR = 0.25;

/** Enough peaks to fix the pitch for the first extrapolation. */
const MIN_SEED_LENGTH = 6;

/** The grid is extrapolated by this many columns before it is fitted again. */
const GROWTH_STEP = 6;

/** Damps the perspective term while few characters are known; negligible for a whole row. */
const PERSPECTIVE_DAMPING = 1e5;

/** Flatter peaks are noise. */
const MIN_PEAK_SHARPNESS = 0.025;

export const getPitch = (grid: Grid, column: number): number =>
  grid.getCenter(column + 0.5).x - grid.getCenter(column - 0.5).x;

export const findPeaks = ({ ink, centerY }: RowProfile): Peak[] => {
  const peaks: Peak[] = [];
  for (let x = 1; x < ink.length - 1; x++) {
    const rise = ink[x]! - ink[x - 1]!;
    const fall = ink[x]! - ink[x + 1]!;
    if (rise <= 0 || fall < 0 || ink[x]! < MIN_RIDGE_CONTRAST) continue;
    const sharpness = (rise + fall) / ink[x]!;
    if (sharpness < MIN_PEAK_SHARPNESS) continue;
    // The vertex of the parabola through the three values.
    const vertexX = x + rise / (rise + fall);
    peaks.push({ x: vertexX, y: centerY[x]!, sharpness });
  }
  return peaks;
};

/** Returns the run of evenly spaced peaks that begins at `startIndex`. */
const getEvenRun = (peaks: Peak[], startIndex: number): Peak[] => {
  const first = peaks[startIndex]!;
  let lastIndex = startIndex + 1;
  for (; lastIndex + 1 < peaks.length; lastIndex++) {
    const pitch = (peaks[lastIndex]!.x - first.x) / (lastIndex - startIndex);
    const gap = peaks[lastIndex + 1]!.x - peaks[lastIndex]!.x;
    const stretch = Math.max(pitch / NOMINAL_PITCH, NOMINAL_PITCH / pitch);
    if (stretch > MAX_STRETCH * (1 + MAX_GAP_CHANGE)) break;
    if (Math.abs(gap / pitch - 1) > MAX_GAP_CHANGE) break;
  }
  return peaks.slice(startIndex, lastIndex + 1);
};

/** Fits x = (a + b·column) / (1 + c·column), an even grid in perspective, by least squares. */
export const fitGrid = (characters: Character[]): Grid => {
  const originX = getMedian(characters.map(({ x }) => x));
  const normalMatrix: Matrix = [0, 0, 0, 0, 0, 0, 0, 0, PERSPECTIVE_DAMPING];
  const moments = [0, 0, 0];
  for (const { x, column } of characters) {
    const terms = [1, column, -column * (x - originX)];
    for (let row = 0; row < 3; row++) {
      moments[row]! += terms[row]! * (x - originX);
      for (let index = 0; index < 3; index++) {
        normalMatrix[3 * row + index]! += terms[row]! * terms[index]!;
      }
    }
  }
  const inverse = invertMatrix(normalMatrix);
  const solveRow = (row: number): number =>
    moments.reduce(
      (sum, moment, index) => sum + inverse[3 * row + index]! * moment,
      0,
    );
  const [a, b, c] = [solveRow(0), solveRow(1), solveRow(2)];
  const getY = fitLine(characters);
  return {
    getCenter: (column) => {
      const x = originX + (a + b * column) / (1 + c * column);
      return { x, y: getY(x) };
    },
  };
};

/** Returns the peaks that lie on `grid` at one of the ascending `columns`. */
export const matchCharacters = (
  peaks: Peak[],
  grid: Grid,
  columns: number[],
): Character[] => {
  const characters: Character[] = [];
  let peakIndex = 0;
  for (const column of columns) {
    const { x, y } = grid.getCenter(column);
    const pitch = getPitch(grid, column);
    const tolerance = MAX_GRID_ERROR * pitch;
    while ((peaks[peakIndex]?.x ?? Infinity) < x - tolerance) peakIndex++;
    const peak = peaks[peakIndex];
    if (peak && peak.x <= x + tolerance && Math.abs(peak.y - y) < pitch / 2) {
      characters.push({ ...peak, column });
    }
  }
  return characters;
};

/** Grows a grid outward from the longest evenly spaced run of `peaks`, whose middle is column 0. */
export const findGrid = (peaks: Peak[]): Grid | null => {
  if (peaks.length < MIN_SEED_LENGTH) return null;
  const seedRun = findMaxBy(
    peaks.map((_, index) => getEvenRun(peaks, index)),
    (run) => run.length,
  );
  if (seedRun.length < MIN_SEED_LENGTH) return null;

  const seedRadius = seedRun.length >> 1;
  let grid = fitGrid(
    seedRun.map((peak, index) => ({ ...peak, column: index - seedRadius })),
  );
  for (
    let radius = seedRadius + GROWTH_STEP;
    radius < COLUMN_COUNT;
    radius += GROWTH_STEP
  ) {
    const characters = matchCharacters(peaks, grid, getRange(-radius, radius));
    if (characters.length < MIN_SEED_LENGTH) return null;
    grid = fitGrid(characters);
  }
  return grid;
};
