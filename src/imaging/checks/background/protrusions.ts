import { interpolateValue } from '@/helpers/math';

import {
  type Color,
  getColor,
  getColorLuma,
  getMedianColor,
} from '../pixelColor';
import {
  type Dome,
  getDrapeEnvelope,
  listDomeHalfWidths,
  subtractEnvelope,
} from './envelope';
import { findForeignHues } from './foreignHues';
import {
  dilateMask,
  erodeMask,
  findComponents,
  getPixelBounds,
  type Mask,
} from './masks';
import { measureOutlineRoughness } from './outlineRoughness';
import {
  matchesAnyColor,
  MIN_OBJECT_AREA,
  type PersonColors,
} from './personColors';
import {
  type Findings,
  getRow,
  getSkullCenter,
  MIN_SHOULDER_DEPTH,
  type Scene,
} from './scene';
import type { Segmentation } from './segmentation';
import { SHADOW_LUMA_RATIO } from './shadows';

/** A part of the silhouette that neither lies close to the head nor hangs down from it. */
interface Protrusion {
  indexes: number[];
  /** The median color. */
  color: Color;
}

/** Outside it, a hue that the person does not have is not an eye, the lips or a pair of glasses. */
const SKULL: Dome = { halfWidth: 0.66, height: 0.9 };

/** In squares of `eyeToChin`. An ear or a tuft of hair protrudes less, and an earring is smaller. */
const MIN_AREA = { protrusion: 0.008, foreignHue: 0.02 };

/** In pixels. Curls and a bun measure 0.3 to 3, and the outline of most furniture under 0.3. */
const MIN_HAIR_ROUGHNESS = 0.3;

/** Voluminous hair reaches at least this fraction as far on the head's other side. */
const MIN_MIRRORED_RADIUS = 0.85;

/** The wall shows through the outermost hair by about this much. */
const FRINGE_WALL_FRACTION = 0.15;

/** In 8-bit levels from the median luma. */
const MAX_FLAT_DEVIATION = 4;

const isMajority = (
  indexes: number[],
  isMember: (index: number) => unknown,
): boolean => 2 * indexes.filter(isMember).length > indexes.length;

const isShoulder = (
  scene: Scene,
  { rowCount }: Segmentation,
  { clothes }: PersonColors,
  { indexes, color }: Protrusion,
): boolean => {
  const { top, height } = getPixelBounds(indexes, scene.frame.width);
  return (
    top >= getRow(scene, MIN_SHOULDER_DEPTH) &&
    top + height === rowCount &&
    matchesAnyColor(color, clothes)
  );
};

const isMirrored = (
  scene: Scene,
  solid: Mask,
  { indexes }: Protrusion,
): boolean => {
  const { width } = scene.frame;
  const center = getSkullCenter(scene);
  return isMajority(indexes, (index) => {
    const x = center.x - MIN_MIRRORED_RADIUS * ((index % width) - center.x);
    const y =
      center.y + MIN_MIRRORED_RADIUS * (Math.floor(index / width) - center.y);
    return x >= 0 && x < width && solid[Math.round(y) * width + Math.floor(x)];
  });
};

/** Looks for objects that touch the head, also those that stay inside the frame. */
export const inspectProtrusions = (
  scene: Scene,
  segmentation: Segmentation,
  person: PersonColors,
  background: Color,
): Findings => {
  const { frame, eyeToChin } = scene;
  const { width } = frame;
  const { rowCount, visibleSilhouette, sameHue, luma } = segmentation;
  const findRegions = (mask: Mask, minArea: number): number[][] =>
    findComponents(mask, width).filter(
      ({ length }) => length >= minArea * eyeToChin ** 2,
    );

  // The morphological opening removes strands of hair.
  const solid = dilateMask(erodeMask(visibleSilhouette, width, 1), width, 1);
  const hairColor = getMedianColor(person.hair);
  const fringeColor = hairColor.map((level, channel) =>
    interpolateValue(level, background[channel]!, FRINGE_WALL_FRACTION),
  ) as Color;
  const isHair = (protrusion: Protrusion): boolean =>
    matchesAnyColor(protrusion.color, [hairColor, fringeColor]) &&
    // On a bald head, `hairColor` is the scalp's.
    !matchesAnyColor(protrusion.color, [getMedianColor(person.skin)]) &&
    isMirrored(scene, solid, protrusion) &&
    measureOutlineRoughness(scene, segmentation, solid, protrusion.indexes) >=
      MIN_HAIR_ROUGHNESS;
  const protrusions = findRegions(
    subtractEnvelope(scene, solid, getDrapeEnvelope(scene, solid)),
    MIN_AREA.protrusion,
  )
    .map((indexes) => ({
      indexes,
      color: getMedianColor(indexes.map((index) => getColor(frame, index))),
    }))
    .filter(
      (protrusion) =>
        !isShoulder(scene, segmentation, person, protrusion) &&
        !isHair(protrusion),
    );

  const skull = listDomeHalfWidths(scene, SKULL, rowCount);
  const foreignHues = findForeignHues(
    scene,
    subtractEnvelope(scene, visibleSilhouette, [skull, skull]),
    [...person.hair, ...person.skin, ...person.clothes, background],
  );
  const minShadowLuma = SHADOW_LUMA_RATIO.min * getColorLuma(background);
  const isFlat = ({ indexes, color }: Protrusion): boolean => {
    const medianLuma = getColorLuma(color);
    return isMajority(
      indexes,
      (index) => Math.abs(luma[index]! - medianLuma) <= MAX_FLAT_DEVIATION,
    );
  };
  const isObject = (protrusion: Protrusion): boolean => {
    const { indexes, color } = protrusion;
    // Highlights and prints vary, so a flat area must have the hair's main color.
    const hairColors = isFlat(protrusion) ? [hairColor] : person.hair;
    return (
      isMajority(indexes, (index) => foreignHues[index]) ||
      (indexes.length >= MIN_OBJECT_AREA * eyeToChin ** 2 &&
        !matchesAnyColor(color, [...hairColors, ...person.skin]) &&
        !isMajority(
          indexes,
          (index) => sameHue[index] && luma[index]! >= minShadowLuma,
        ))
    );
  };
  return {
    objects: protrusions.filter(isObject).map(({ indexes }) => indexes),
    isAmbiguous:
      protrusions.length > 0 ||
      findRegions(foreignHues, MIN_AREA.foreignHue).length > 0,
  };
};
