/** Reads the matrix and the tone curve of an RGB profile, as ICC.1:2022 defines them. */
import { isDeepEqual } from '@/helpers/equality';
import { createRange } from '@/helpers/math';
import { composeMatrices } from '@/imaging/matrix';
import type { ColorSpace, RgbProfile, TransferFunction } from '@/types/color';
import type { Matrix } from '@/types/geometry';

import { createDataView, readAscii } from './embeddedProfile';

const TAG_COUNT_OFFSET = 128;
const TAG_ENTRY_LENGTH = 12;

/** Tag data starts with a 4-byte type and 4 reserved bytes. */
const TAG_HEADER_LENGTH = 8;

/** A curve's values follow its entry count or its function type. */
const CURVE_VALUES_OFFSET = TAG_HEADER_LENGTH + 4;

// prettier-ignore
const XYZ_D50_TO_SRGB: Matrix = [
  3.133856, -1.616867, -0.490615,
  -0.978768, 1.916142, 0.033454,
  0.071945, -0.228991, 1.405243,
];

const IDENTITY_MATRIX: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** Half of an 8-bit level. */
const TOLERANCE = 1 / 512;

const readTags = (profile: Uint8Array): Map<string, Uint8Array> => {
  const view = createDataView(profile);
  return new Map(
    createRange(view.getUint32(TAG_COUNT_OFFSET)).map((index) => {
      const entryOffset = TAG_COUNT_OFFSET + 4 + index * TAG_ENTRY_LENGTH;
      const start = view.getUint32(entryOffset + 4);
      const data = profile.subarray(
        start,
        start + view.getUint32(entryOffset + 8),
      );
      return [readAscii(profile, entryOffset, 4), data];
    }),
  );
};

/** Reads the signed 16.16 fixed-point numbers from `offset` to the end of `tag`. */
const readFixedNumbers = (tag: Uint8Array, offset: number): number[] =>
  createRange(Math.floor((tag.length - offset) / 4)).map(
    (index) => createDataView(tag).getInt32(offset + index * 4) / 0x10000,
  );

const evaluateTransfer = (
  { g, a, b, c, d, e, f }: TransferFunction,
  x: number,
): number => (x < d ? c * x + f : (a * x + b) ** g + e);

const linearizeSrgb = (x: number): number =>
  x < 0.04045 ? x / 12.92 : ((x + 0.055) / 1.055) ** 2.4;

const isSrgbCurve = (linearValues: number[]): boolean =>
  linearValues.every((value, index) => {
    const x = index / (linearValues.length - 1);
    return Math.abs(value - linearizeSrgb(x)) < TOLERANCE;
  });

const readParametricCurve = (tag: Uint8Array): TransferFunction => {
  const functionType = createDataView(tag).getUint16(TAG_HEADER_LENGTH);
  const [g = 1, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = readFixedNumbers(
    tag,
    CURVE_VALUES_OFFSET,
  );
  // Types 1 and 2 are constant below the root of `a·x + b`, and their `c` is an offset.
  return functionType === 1 || functionType === 2
    ? { g, a, b, c: 0, d: -b / a, e: c, f: c }
    : { g, a, b, c, d, e, f };
};

/** Returns null for a table other than the sRGB curve. */
const readCurve = (tag: Uint8Array): RgbProfile['transfer'] | null => {
  if (readAscii(tag, 0, 4) === 'para') {
    const transfer = readParametricCurve(tag);
    const values = createRange(256).map((level) =>
      evaluateTransfer(transfer, level / 255),
    );
    return isSrgbCurve(values) ? 'srgb' : transfer;
  }
  const view = createDataView(tag);
  const entries = createRange(view.getUint32(TAG_HEADER_LENGTH)).map((index) =>
    view.getUint16(CURVE_VALUES_OFFSET + index * 2),
  );
  if (entries.length <= 1) {
    // A single entry is the gamma in 8.8 fixed point, and no entry means a gamma of 1.
    const [gamma = 0x100] = entries;
    return { g: gamma / 0x100, a: 1, b: 0, c: 0, d: 0, e: 0, f: 0 };
  }
  return isSrgbCurve(entries.map((entry) => entry / 0xffff)) ? 'srgb' : null;
};

/** Returns the curve that all three channels share, or null. */
const readTransfer = (
  tags: Map<string, Uint8Array>,
): RgbProfile['transfer'] | null => {
  const [redCurve = null, ...otherCurves] = ['rTRC', 'gTRC', 'bTRC'].map(
    (name) => {
      const tag = tags.get(name);
      return tag ? readCurve(tag) : null;
    },
  );
  return otherCurves.every((curve) => isDeepEqual(curve, redCurve))
    ? redCurve
    : null;
};

const readSrgbMatrix = (tags: Map<string, Uint8Array>): Matrix | null => {
  const columns = ['rXYZ', 'gXYZ', 'bXYZ'].flatMap(
    (name) => tags.get(name) ?? [],
  );
  if (columns.length < 3) return null;
  const toXyz = createRange(3).flatMap((row) =>
    columns.map((tag) => readFixedNumbers(tag, TAG_HEADER_LENGTH)[row]),
  ) as Matrix;
  return composeMatrices(toXyz, XYZ_D50_TO_SRGB);
};

/**
 * Returns the color space of the pixels that Skia decodes from a file with `profile`. Skia keeps
 * the values of a profile with a matrix and one parametric curve, and converts any other to sRGB.
 */
export const parseColorSpace = (profile: Uint8Array): ColorSpace => {
  const tags = readTags(profile);
  const transfer = readTransfer(tags);
  const toSrgb = readSrgbMatrix(tags);
  if (!transfer || !toSrgb) return 'srgb';
  const isSrgb =
    transfer === 'srgb' &&
    toSrgb.every(
      (value, index) =>
        Math.abs(value - (IDENTITY_MATRIX[index] ?? 0)) < TOLERANCE,
    );
  return isSrgb ? 'srgb' : { transfer, toSrgb };
};
