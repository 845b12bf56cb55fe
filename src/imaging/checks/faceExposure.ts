import type { CheckStatus } from '@/types/checks';

import type { PixelBuffer } from '../raster';
import { MIN_WALL_LEVEL } from './background';
import { getPercentile, type LumaImage } from './luma';

/** The brightest 10 pixels or so of the eye region: eye whites and catchlights on any skin. */
const HIGHLIGHT_FRACTION = 0.9997;

/** A white object is at this level when it is underexposed by 1.8 stops. */
const MIN_WHITE_LEVEL = 145;

/** A shirt collar is enough for the frame's white level; a wall covers at least 15% of the frame. */
const WHITE_FRACTION = 0.99;
const WALL_FRACTION = 0.85;

/** A white within 0.7 stops of clipping shows that the scene is well lit. */
const LIT_WHITE_LEVEL = 205;

/** A frame whose white level is further below the face's highlights holds no white reference. */
const MIN_WHITE_TO_HIGHLIGHT_RATIO = 0.7;

/** JPEG compression leaves a clipped channel a few levels under 255. */
const CLIPPED_LEVEL = 250;
const WHITE_LEVEL = 245;

/** Warm light clips red on well-exposed skin too; detail is lost once green is within half a stop. */
const WASHED_OUT_LEVEL = 220;

/** Shine on the nose and the forehead covers less of a face than this. */
const MAX_CLIPPED_SHARE = 0.15;

/** With fewer non-white pixels than this, the region shows a wall rather than a face. */
const MIN_SUBJECT_SHARE = 0.02;

/**
 * Judges exposure by what is white, never by the level of the skin. Dim eyes alone prove nothing,
 * since they may be closed or hidden, so a warning also needs a dim frame.
 */
export const checkFaceUnderexposure = (
  eyes: LumaImage,
  frame: LumaImage,
): CheckStatus => {
  const highlightLevel = getPercentile(eyes.data, HIGHLIGHT_FRACTION);
  if (highlightLevel >= MIN_WHITE_LEVEL) return 'passed';

  const whiteLevel = getPercentile(frame.data, WHITE_FRACTION);
  const isSceneLit =
    whiteLevel >= LIT_WHITE_LEVEL ||
    getPercentile(frame.data, WALL_FRACTION) >= MIN_WALL_LEVEL;
  const hasWhiteReference =
    whiteLevel >= MIN_WHITE_TO_HIGHLIGHT_RATIO * highlightLevel;
  return hasWhiteReference && !isSceneLit ? 'warning' : 'skipped';
};

/** Skin clips in red first. Neutral white is left out, since it may be wall or fabric. */
export const checkFaceOverexposure = ({
  data,
  width,
  height,
}: PixelBuffer): CheckStatus => {
  let subjectCount = 0;
  let clippedCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const red = data[offset]!;
    const green = data[offset + 1]!;
    if (Math.min(red, green, data[offset + 2]!) >= WHITE_LEVEL) continue;
    subjectCount++;
    if (red >= CLIPPED_LEVEL && green >= WASHED_OUT_LEVEL) clippedCount++;
  }
  if (subjectCount < MIN_SUBJECT_SHARE * width * height) return 'skipped';
  return clippedCount > MAX_CLIPPED_SHARE * subjectCount ? 'warning' : 'passed';
};
