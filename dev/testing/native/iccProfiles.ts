/** Builds ICC profiles from the published D50 primaries and tone curves of common color spaces. */
import { createRange } from '@/helpers/math';

import { toUint32 } from './imageFiles';

const TAG_TABLE_OFFSET = 132;

const encodeFixed = (values: number[]): Buffer =>
  Buffer.concat(
    values.map((value) => toUint32(Math.round(value * 0x10000) >>> 0)),
  );

const createTag = (type: string, ...data: Buffer[]): Buffer =>
  Buffer.concat([Buffer.from(type), Buffer.alloc(4), ...data]);

const createParametricCurve = (
  functionType: number,
  values: number[],
): Buffer =>
  createTag('para', toUint32(functionType << 16), encodeFixed(values));

const createTableCurve = (entries: number[]): Buffer =>
  createTag(
    'curv',
    toUint32(entries.length),
    Buffer.from(Uint16Array.from(entries).buffer).swap16(),
    // Tags are padded to a multiple of 4 bytes.
    Buffer.alloc((entries.length % 2) * 2),
  );

const tabulateCurve = (toLinear: (x: number) => number): Buffer =>
  createTableCurve(
    createRange(1024).map((index) =>
      Math.round(toLinear(index / 1023) * 0xffff),
    ),
  );

/** `primaries` holds the XYZ values of red, green and blue. */
const createProfile = (primaries: number[][], curve: Buffer): Buffer => {
  const tags = primaries.flatMap((xyz, index): [string, Buffer][] => [
    [`${'rgb'[index]}XYZ`, createTag('XYZ ', encodeFixed(xyz))],
    [`${'rgb'[index]}TRC`, curve],
  ]);
  const header = Buffer.alloc(128);
  header.writeUInt8(4, 8);
  header.write('mntrRGB XYZ ', 12);
  header.write('acsp', 36);
  encodeFixed([0.9642, 1, 0.8249]).copy(header, 68);

  let offset = TAG_TABLE_OFFSET + tags.length * 12;
  const entries = tags.flatMap(([name, data]) => {
    offset += data.length;
    return [
      Buffer.from(name),
      toUint32(offset - data.length),
      toUint32(data.length),
    ];
  });
  const profile = Buffer.concat([
    header,
    toUint32(tags.length),
    ...entries,
    ...tags.map(([, data]) => data),
  ]);
  profile.writeUInt32BE(profile.length);
  return profile;
};

// prettier-ignore
const PRIMARIES = {
  srgb: [[0.43607, 0.22249, 0.01392], [0.38515, 0.71687, 0.09708], [0.14307, 0.06061, 0.7141]],
  p3: [[0.51512, 0.2412, -0.00105], [0.29198, 0.69225, 0.04189], [0.1571, 0.06657, 0.78407]],
  adobe: [[0.60974, 0.31111, 0.01947], [0.20528, 0.62567, 0.06087], [0.14919, 0.06322, 0.74457]],
  proPhoto: [[0.79767, 0.28804, 0], [0.13519, 0.71188, 0], [0.03134, 0.00009, 0.82491]],
  rec2020: [[0.67346, 0.27903, -0.00194], [0.16566, 0.67534, 0.02998], [0.1251, 0.04563, 0.79716]],
};

const SRGB_CURVE = createParametricCurve(
  3,
  [2.4, 0.94787, 0.05213, 0.0774, 0.04045],
);
const SRGB_TABLE = tabulateCurve((x) =>
  x < 0.04045 ? x / 12.92 : ((x + 0.055) / 1.055) ** 2.4,
);
const REC_709_CURVE = createParametricCurve(
  3,
  [2.22222, 0.90992, 0.09008, 0.22222, 0.081],
);

export const ICC_PROFILES = {
  sRGB: createProfile(PRIMARIES.srgb, SRGB_CURVE),
  'sRGB with a tabulated curve': createProfile(PRIMARIES.srgb, SRGB_TABLE),
  'Display P3': createProfile(PRIMARIES.p3, SRGB_CURVE),
  'Display P3 with a tabulated curve': createProfile(PRIMARIES.p3, SRGB_TABLE),
  'DCI-P3': createProfile(PRIMARIES.p3, createParametricCurve(0, [2.6])),
  'Adobe RGB': createProfile(PRIMARIES.adobe, createTableCurve([563])),
  'Adobe RGB with a tabulated curve': createProfile(
    PRIMARIES.adobe,
    tabulateCurve((x) => x ** 2.2),
  ),
  'ProPhoto RGB': createProfile(PRIMARIES.proPhoto, createTableCurve([461])),
  'Rec. 2020': createProfile(PRIMARIES.rec2020, REC_709_CURVE),
};
