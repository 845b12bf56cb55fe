import { getColorLuma, getMedianColor } from '../pixelColor';
import { type Dome, listDomeHalfWidths, subtractEnvelope } from './envelope';
import { findForeignHues } from './foreignHues';
import { findComponents, isMajority } from './masks';
import {
  matchesAnyColor,
  MIN_OBJECT_AREA,
  type PersonColors,
} from './personColors';
import { findProtrusions, type Protrusion } from './protrusions';
import type { Findings, Scene } from './scene';
import type { Segmentation } from './segmentation';
import { SHADOW_LUMA_RATIO } from './shadows';

/** Outside it, a hue that the person does not have is not an eye, the lips or a pair of glasses. */
const SKULL: Dome = { halfWidth: 0.66, height: 0.9 };

/** In squares of `eyeToChin`. An earring is smaller. */
const MIN_FOREIGN_HUE_AREA = 0.02;

/** In 8-bit levels from the median luma. */
const MAX_FLAT_DEVIATION = 4;

/** Returns whether `protrusion` has the color of neither the person nor a shadow. */
const hasObjectColor = (
  { luma, sameHue, background }: Segmentation,
  { hair, skin }: PersonColors,
  { indexes, color }: Protrusion,
): boolean => {
  const medianLuma = getColorLuma(color);
  const minShadowLuma = SHADOW_LUMA_RATIO.min * getColorLuma(background);
  const isFlat = isMajority(
    indexes,
    (index) => Math.abs(luma[index]! - medianLuma) <= MAX_FLAT_DEVIATION,
  );
  const isShadow = isMajority(
    indexes,
    (index) => sameHue[index] && luma[index]! >= minShadowLuma,
  );
  // Highlights and prints vary, so a flat area must have the hair's main color.
  const hairColors = isFlat ? [getMedianColor(hair)] : hair;
  return !isShadow && !matchesAnyColor(color, [...hairColors, ...skin]);
};

/** Looks for objects that touch the head, also those that stay inside the frame. */
export const inspectTouchingShapes = (
  scene: Scene,
  segmentation: Segmentation,
  person: PersonColors,
): Findings => {
  const { rowCount, visibleSilhouette, background } = segmentation;
  const unitArea = scene.eyeToChin ** 2;
  const skull = listDomeHalfWidths(scene, SKULL, rowCount);
  const foreignHues = findForeignHues(
    scene,
    subtractEnvelope(scene, visibleSilhouette, [skull, skull]),
    [...person.hair, ...person.skin, ...person.clothes, background],
  );
  const protrusions = findProtrusions(scene, segmentation, person);
  const isObject = (protrusion: Protrusion): boolean =>
    isMajority(protrusion.indexes, (index) => foreignHues[index]) ||
    (protrusion.indexes.length >= MIN_OBJECT_AREA * unitArea &&
      hasObjectColor(segmentation, person, protrusion));
  return {
    objects: protrusions.filter(isObject).map(({ indexes }) => indexes),
    isAmbiguous:
      protrusions.length > 0 ||
      findComponents(foreignHues, scene.frame.width).some(
        ({ length }) => length >= MIN_FOREIGN_HUE_AREA * unitArea,
      ),
  };
};
