import { createRange } from '@/helpers/math';
import { yieldToEventLoop } from '@/helpers/scheduling';
import type { CheckResult } from '@/types/checks';
import type { Rect } from '@/types/geometry';

import { toWarningResult } from '../checkResult';
import { getPercentile } from '../luma';
import { type Color, getChroma, getColorLuma } from '../pixelColor';
import { findAttachedObjects } from './attachedObjects';
import { inspectDetachedShapes } from './detachedObjects';
import { getPixelBounds } from './masks';
import { inspectNeckBand } from './neckObjects';
import { samplePersonColors } from './personColors';
import { getRow, type Scene } from './scene';
import { type Segmentation, segmentScene } from './segmentation';
import { findHardShadows } from './shadows';
import { hasSoftPatches } from './softPatches';
import { inspectTouchingShapes } from './touchingObjects';

export interface Lighting {
  /** The photo is too dark to tell a white wall from a gray one. */
  isDim: boolean;
  /** The light is too tinted to tell a white wall from a colored one. */
  isTinted: boolean;
}

/** A white wall underexposed by 1.5 stops. Darker walls look gray. */
const MIN_BACKGROUND_LUMA = 160;

/** Between the two levels, a gray wall and a white one in weak light look alike. */
const MIN_LIGHT_BACKGROUND_LUMA = 185;

/** Cream and pale blue are near 35. */
const MAX_BACKGROUND_CHROMA = 48;

/** In squares of `eyeToChin`. With less, the person fills the frame. */
const MIN_VISIBLE_AREA = 0.4;

/** Shadows and the falloff of a flash may darken this much of the background. */
const MAX_DARK_FRACTION = 0.25;

/** Level with the mouth. */
const JAW_DEPTH = 0.6;

const createWarning = (region?: Rect): CheckResult =>
  toWarningResult('background', {
    warning: 'backgroundNotPlain',
    remedy: 'retake',
    ...(region && { region }),
  });

/** Returns the bounds of the largest of `objects`, in fractions of the frame. */
const getLargestRegion = ({ frame }: Scene, objects: number[][]): Rect => {
  const largest = objects.reduce((first, second) =>
    second.length > first.length ? second : first,
  );
  const { left, top, width, height } = getPixelBounds(largest, frame.width);
  return {
    left: left / frame.width,
    top: top / frame.height,
    width: width / frame.width,
    height: height / frame.height,
  };
};

/**
 * Returns whether the silhouette reaches a side of the frame above the jaw. Wide hair, a raised shoulder
 * and an object of their color all do, and hide the background there.
 */
const isSideCovered = (scene: Scene, { silhouette }: Segmentation): boolean => {
  const { width } = scene.frame;
  return createRange(getRow(scene, JAW_DEPTH)).some(
    (row) => silhouette[row * width] || silhouette[(row + 1) * width - 1],
  );
};

/** Checks for a plain, light background above the shoulders. `color` is its estimated color. */
export const checkBackground = async (
  scene: Scene,
  color: Color,
  { isDim, isTinted }: Lighting,
): Promise<CheckResult> => {
  const isDark = getColorLuma(color) < MIN_BACKGROUND_LUMA;
  const isColored = getChroma(color) > MAX_BACKGROUND_CHROMA;
  if ((isDark && !isDim) || (isColored && !isTinted)) return createWarning();

  const segmentation = segmentScene(scene, color);
  await yieldToEventLoop();
  const person = samplePersonColors(scene);
  const neck = inspectNeckBand(scene, segmentation, person);
  await yieldToEventLoop();
  const touching = inspectTouchingShapes(scene, segmentation, person);
  await yieldToEventLoop();
  const findings = [neck, touching, inspectDetachedShapes(scene, segmentation)];
  const objects = [
    ...findAttachedObjects(scene, segmentation, person),
    ...findings.flatMap((finding) => finding.objects),
    ...findHardShadows(scene, segmentation, person),
  ];
  if (objects.length > 0)
    return createWarning(getLargestRegion(scene, objects));

  const visibleLuma = segmentation.luma.filter(
    (_, index) => !segmentation.silhouette[index],
  );
  if (visibleLuma.length < MIN_VISIBLE_AREA * scene.eyeToChin ** 2)
    return { topic: 'background', status: 'skipped' };
  if (
    !isDim &&
    getPercentile(visibleLuma, MAX_DARK_FRACTION) < MIN_BACKGROUND_LUMA
  )
    return createWarning();
  const isConclusive =
    !isDark &&
    getPercentile(visibleLuma, 0.5) >= MIN_LIGHT_BACKGROUND_LUMA &&
    !isTinted &&
    !findings.some(({ isAmbiguous }) => isAmbiguous) &&
    !isSideCovered(scene, segmentation) &&
    !hasSoftPatches(scene, segmentation);
  return { topic: 'background', status: isConclusive ? 'passed' : 'skipped' };
};
