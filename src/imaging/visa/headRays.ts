import { createRange, interpolateValue, toRadians } from '@/helpers/math';
import type { Size } from '@/types/geometry';

import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
} from '../matrix';
import type { PixelBuffer, Transform } from '../raster';
import { type FaceAxis, getFacePoint } from './faceAxis';

/** Luma and two opponent chroma channels, in 8-bit levels. */
export interface Color {
  luma: number;
  redGreen: number;
  yellowBlue: number;
}

export interface RaySample extends Color {
  /** Local luma variation, which tells hair from a wall of the same color. */
  texture: number;
}

/** Samples at one-pixel steps from the center of the skull, up to the source's edge. */
export interface Ray {
  /** Radians clockwise from the face's axis. */
  angle: number;
  samples: RaySample[];
}

// Lengths in this module are in face units: 1 is the distance from the eyes to the chin.
export const SAMPLES_PER_UNIT = 50;

/** The skull's top is nearly a circle about a point this far above the eyes. */
const ORIGIN_HEIGHT = 0.2;

/** Reaches past the tallest plausible hair, into the background. */
const RAY_LENGTH = 2.1;

/** The fan of rays ends just above the ears, where large hair is widest. */
const RAY_ANGLES = createRange(41).map((index) => toRadians(-80 + 4 * index));

/** Samples this close to the source's edge are blended with the surface's white. */
const EDGE_SAMPLE_COUNT = 2;

/** Scales log variation so that doubling it counts like a difference of 11 luma levels. */
const TEXTURE_GAIN = 16;

export const getSampleIndex = (radius: number): number =>
  Math.round(radius * SAMPLES_PER_UNIT);

/** Returns a sample's height above the eyes and its offset right of the axis, in face units. */
export const getSamplePosition = (
  { angle }: Ray,
  index: number,
): { height: number; offset: number } => ({
  height: ORIGIN_HEIGHT + (index / SAMPLES_PER_UNIT) * Math.cos(angle),
  offset: (index / SAMPLES_PER_UNIT) * Math.sin(angle),
});

/** The rays' origin in the buffer, with one pixel to spare for interpolation. */
const ORIGIN_PIXEL = getSampleIndex(RAY_LENGTH) + 1;

/** Returns the transform to a small, level buffer that covers every ray. */
export const getRayTransform = (axis: FaceAxis): Transform => {
  const origin = getFacePoint(axis, ORIGIN_HEIGHT);
  const scale = SAMPLES_PER_UNIT / axis.eyeToChin;
  const matrix = [
    createTranslationMatrix(-origin.x, -origin.y),
    createRotationMatrix(-toRadians(axis.rollDeg)),
    createScaleMatrix(scale, scale),
    createTranslationMatrix(ORIGIN_PIXEL + 0.5, ORIGIN_PIXEL + 0.5),
  ].reduce(composeMatrices);
  return {
    matrix,
    size: { width: 2 * ORIGIN_PIXEL + 1, height: ORIGIN_PIXEL + 2 },
  };
};

/** Returns how many samples of the ray at `angle` lie inside the source. */
const countSamples = (axis: FaceAxis, angle: number, size: Size): number => {
  const origin = getFacePoint(axis, ORIGIN_HEIGHT);
  const stepX = Math.sin(angle + toRadians(axis.rollDeg));
  const stepY = -Math.cos(angle + toRadians(axis.rollDeg));
  const edgeDistance = Math.min(
    (stepX < 0 ? origin.x : size.width - origin.x) / Math.abs(stepX),
    (stepY < 0 ? origin.y : size.height - origin.y) / Math.abs(stepY),
  );
  return Math.min(
    getSampleIndex(RAY_LENGTH),
    getSampleIndex(edgeDistance / axis.eyeToChin) - EDGE_SAMPLE_COUNT,
  );
};

const interpolateChannel = (
  { data, width }: PixelBuffer,
  x: number,
  y: number,
  channel: number,
): number => {
  const rightWeight = x % 1;
  const top = (Math.floor(y) * width + Math.floor(x)) * 4 + channel;
  const bottom = top + width * 4;
  return interpolateValue(
    interpolateValue(data[top] ?? 0, data[top + 4] ?? 0, rightWeight),
    interpolateValue(data[bottom] ?? 0, data[bottom + 4] ?? 0, rightWeight),
    y % 1,
  );
};

const interpolateColor = (pixels: PixelBuffer, x: number, y: number): Color => {
  const red = interpolateChannel(pixels, x, y, 0);
  const green = interpolateChannel(pixels, x, y, 1);
  const blue = interpolateChannel(pixels, x, y, 2);
  return {
    luma: (red + 2 * green + blue) / 4,
    redGreen: red - green,
    yellowBlue: (red + green) / 2 - blue,
  };
};

export const getColorDistance = (first: Color, second: Color): number =>
  Math.hypot(
    first.luma - second.luma,
    first.redGreen - second.redGreen,
    first.yellowBlue - second.yellowBlue,
  );

const getLumaDifference = (color: Color, other: Color | undefined): number =>
  other ? Math.abs(color.luma - other.luma) : 0;

/** Reads the fan of rays from `pixels`, the source after `getRayTransform(axis)`. */
export const readRays = (
  pixels: PixelBuffer,
  axis: FaceAxis,
  sourceSize: Size,
): Ray[] => {
  const colors = RAY_ANGLES.map((angle) =>
    createRange(countSamples(axis, angle, sourceSize)).map((index) =>
      interpolateColor(
        pixels,
        ORIGIN_PIXEL + index * Math.sin(angle),
        ORIGIN_PIXEL - index * Math.cos(angle),
      ),
    ),
  );
  return RAY_ANGLES.map((angle, rayIndex) => ({
    angle,
    samples: (colors[rayIndex] ?? []).map((color, index, rayColors) => {
      const variation =
        (getLumaDifference(color, rayColors[index - 2]) +
          getLumaDifference(color, colors[rayIndex - 1]?.[index]) +
          getLumaDifference(color, colors[rayIndex + 1]?.[index])) /
        3;
      const { luma, redGreen, yellowBlue } = color;
      return {
        luma,
        redGreen,
        yellowBlue,
        texture: TEXTURE_GAIN * Math.log1p(variation),
      };
    }),
  }));
};
