import { findClearPixels, MARGINS } from './detachedObjects';
import type { Scene } from './scene';
import type { Segmentation } from './segmentation';

/** The distance of the second difference: wide enough to span the edge of an object far out of focus. */
const PATCH_DISTANCE = 0.15;

/** Second differences of luma, and of red minus blue. Folds in a sheet and mixed light stay under them. */
const MIN_PATCH_STRENGTH = { luma: 30, hue: 14 };

/** Loose strands of hair and the deepest folds affect less of the background than this. */
const MAX_PATCH_FRACTION = 0.07;

/** Patches are far wider than a pixel, so every nth is enough. */
const SAMPLE_STEP = 3;

/** Returns whether the background has patches without sharp edges, as a room out of focus or a curtain has. */
export const hasSoftPatches = (
  scene: Scene,
  segmentation: Segmentation,
): boolean => {
  const { data, width } = scene.frame;
  const clear = findClearPixels(scene, segmentation, MARGINS.outline);
  const distance = Math.round(PATCH_DISTANCE * scene.eyeToChin);
  const readLuma = (index: number): number => segmentation.luma[index]!;
  const readHue = (index: number): number =>
    data[index * 4]! - data[index * 4 + 2]!;
  const isPatch = (index: number, offset: number): boolean => {
    const getStrength = (read: (index: number) => number): number =>
      Math.abs(2 * read(index) - read(index - offset) - read(index + offset));
    return (
      getStrength(readLuma) >= MIN_PATCH_STRENGTH.luma ||
      getStrength(readHue) >= MIN_PATCH_STRENGTH.hue
    );
  };

  let sampleCount = 0;
  let patchCount = 0;
  for (let index = 0; index < clear.length; index += SAMPLE_STEP) {
    if (!clear[index]) continue;
    const x = index % width;
    const fitsRow = x >= distance && x < width - distance;
    const offsets = [distance * width, ...(fitsRow ? [distance] : [])].filter(
      (offset) => clear[index - offset] && clear[index + offset],
    );
    if (offsets.length > 0) sampleCount++;
    if (offsets.some((offset) => isPatch(index, offset))) patchCount++;
  }
  return patchCount > MAX_PATCH_FRACTION * sampleCount;
};
