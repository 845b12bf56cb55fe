import type { PixelBuffer } from '../../raster';
import { toLumaImage } from '../luma';
import { type Color, getColorLuma } from '../pixelColor';
import type { Mask } from './masks';
import { getHairIndexes, getHeadHalfWidth, getRow, type Scene } from './scene';

export interface Classification {
  luma: Uint8Array;
  /** Pixels with the background's hue, in light or in shadow. */
  sameHue: Mask;
  /** Pixels that are neither the background's color nor that color under falling light. */
  foreground: Mask;
}

/** The frame's pixels above `MAX_DEPTH`, classified. */
export interface Segmentation extends Classification {
  rowCount: number;
  /** The estimated color with which the pixels were compared. */
  background: Color;
  /** The head and the foreground that extends from it: hair, a head covering, or an object behind it. */
  silhouette: Mask;
  /** The same, but only the pixels that differ from the background, and none that are assumed. */
  visibleSilhouette: Mask;
}

/** Just above the chin. Below it the shoulders can reach the frame's sides. */
const MAX_DEPTH = 0.85;

/** Flash falloff and soft shadows darken a wall by up to 1.5 stops. */
const MIN_LUMA_RATIO = 0.62;

/** The tolerance of red and of blue relative to luma, for mixed light and for clipping. */
const MAX_HUE_DIFFERENCE = 0.13;

/** Hair and coverings extend away from this point on the nose. */
const CENTER_DEPTH = 0.3;

/** Hair or a head covering this light merges with the background, so its width is assumed. */
const LIGHT_HAIR = { minLumaRatio: 0.5, minFraction: 0.25, minHalfWidth: 0.9 };

/** Light hair, and an object of its color, differ from the background's luma by at least this fraction. */
const MIN_LIGHT_HAIR_CONTRAST = 0.15;

/** Adds the foreground that can be reached from the head without turning back toward it. */
const traceSilhouette = (
  scene: Scene,
  foreground: Mask,
  hasLightHair: boolean,
): Mask => {
  const { width } = scene.frame;
  const rowCount = foreground.length / width;
  const maxHalfWidth = hasLightHair
    ? Math.max(scene.hairHalfWidth, LIGHT_HAIR.minHalfWidth * scene.eyeToChin)
    : undefined;
  const centerX = Math.round(scene.eyeCenter.x);
  const centerY = Math.min(rowCount - 1, getRow(scene, CENTER_DEPTH));
  const silhouette = new Uint8Array(foreground.length);
  const traceRow = (y: number, previousOffset: number): void => {
    const halfWidth = getHeadHalfWidth(scene, y, maxHalfWidth);
    for (const step of [-1, 1]) {
      for (let x = centerX; x >= 0 && x < width; x += step) {
        const index = y * width + x;
        const isAttached =
          silhouette[index - step] || silhouette[index + previousOffset];
        if (
          Math.abs(x - centerX) < halfWidth ||
          (foreground[index] && isAttached)
        )
          silhouette[index] = 1;
      }
    }
  };
  for (let y = centerY; y >= 0; y--) traceRow(y, width);
  for (let y = centerY + 1; y < rowCount; y++) traceRow(y, -width);
  return silhouette;
};

/** Compares each of `pixels` with `background`. */
export const classifyPixels = (
  pixels: PixelBuffer,
  background: Color,
): Classification => {
  const { data } = pixels;
  const luma = toLumaImage(pixels).data;
  const backgroundLuma = Math.max(1, getColorLuma(background));
  const redRatio = background[0] / backgroundLuma;
  const blueRatio = background[2] / backgroundLuma;
  const sameHue = new Uint8Array(luma.length);
  const foreground = new Uint8Array(luma.length);
  for (let index = 0; index < luma.length; index++) {
    const level = luma[index]!;
    const tolerance = MAX_HUE_DIFFERENCE * level;
    const hasSameHue =
      Math.abs(data[index * 4]! - redRatio * level) <= tolerance &&
      Math.abs(data[index * 4 + 2]! - blueRatio * level) <= tolerance;
    if (hasSameHue) sameHue[index] = 1;
    if (!hasSameHue || level < MIN_LUMA_RATIO * backgroundLuma)
      foreground[index] = 1;
  }
  return { luma, sameHue, foreground };
};

export const segmentScene = (scene: Scene, background: Color): Segmentation => {
  const rowCount = getRow(scene, MAX_DEPTH);
  const { luma, sameHue, foreground } = classifyPixels(
    { ...scene.frame, height: rowCount },
    background,
  );
  const backgroundLuma = getColorLuma(background);
  const hairIndexes = getHairIndexes(scene);
  const lightHairCount = hairIndexes.filter(
    (index) =>
      sameHue[index] &&
      luma[index]! >= LIGHT_HAIR.minLumaRatio * backgroundLuma,
  ).length;
  const hasLightHair =
    lightHairCount > LIGHT_HAIR.minFraction * hairIndexes.length;
  const silhouette = traceSilhouette(scene, foreground, hasLightHair);
  const hasContrast = (index: number): boolean =>
    Math.abs(luma[index]! - backgroundLuma) >
    MIN_LIGHT_HAIR_CONTRAST * backgroundLuma;
  const visible = hasLightHair
    ? foreground.map((value, index) => (hasContrast(index) ? 1 : value))
    : foreground;
  const traced = hasLightHair
    ? traceSilhouette(scene, visible, true)
    : silhouette;
  return {
    rowCount,
    background,
    luma,
    sameHue,
    foreground,
    silhouette,
    visibleSilhouette: traced.map((value, index) => value & visible[index]!),
  };
};
