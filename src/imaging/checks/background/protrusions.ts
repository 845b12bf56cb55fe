import { interpolateValue } from '@/helpers/math';

import { type Color, getColor, getMedianColor } from '../pixelColor';
import { getDrapeEnvelope, subtractEnvelope } from './envelope';
import {
  dilateMask,
  erodeMask,
  findComponents,
  getPixelBounds,
  isMajority,
  type Mask,
} from './masks';
import { measureOutlineRoughness } from './outlineRoughness';
import { matchesAnyColor, type PersonColors } from './personColors';
import {
  getRow,
  getSkullCenter,
  MIN_SHOULDER_DEPTH,
  type Scene,
} from './scene';
import type { Segmentation } from './segmentation';

/** A part of the silhouette that neither lies close to the head nor hangs down from it. */
export interface Protrusion {
  indexes: number[];
  /** The median color. */
  color: Color;
}

/** In squares of `eyeToChin`. An ear or a tuft of hair protrudes less. */
const MIN_PROTRUSION_AREA = 0.008;

/** In pixels. Curls and a bun measure 0.3 to 3, and the outline of most furniture under 0.3. */
const MIN_HAIR_ROUGHNESS = 0.3;

/** Voluminous hair reaches at least this fraction as far on the head's other side. */
const MIN_MIRRORED_RADIUS = 0.85;

/** The wall shows through the outermost hair by about this much. */
const FRINGE_WALL_FRACTION = 0.15;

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

/** Returns whether `protrusion` is voluminous hair: of its color, on both sides, and with an irregular outline. */
const isHair = (
  scene: Scene,
  segmentation: Segmentation,
  person: PersonColors,
  solid: Mask,
  protrusion: Protrusion,
): boolean => {
  const hairColor = getMedianColor(person.hair);
  const fringeColor = hairColor.map((level, channel) =>
    interpolateValue(
      level,
      segmentation.background[channel]!,
      FRINGE_WALL_FRACTION,
    ),
  ) as Color;
  return (
    matchesAnyColor(protrusion.color, [hairColor, fringeColor]) &&
    // On a bald head, `hairColor` is the scalp's.
    !matchesAnyColor(protrusion.color, [getMedianColor(person.skin)]) &&
    isMirrored(scene, solid, protrusion) &&
    measureOutlineRoughness(scene, segmentation, solid, protrusion.indexes) >=
      MIN_HAIR_ROUGHNESS
  );
};

/** Returns the protrusions that are neither hair nor a shoulder. */
export const findProtrusions = (
  scene: Scene,
  segmentation: Segmentation,
  person: PersonColors,
): Protrusion[] => {
  const { frame, eyeToChin } = scene;
  const { width } = frame;
  // The morphological opening removes strands of hair.
  const solid = dilateMask(
    erodeMask(segmentation.visibleSilhouette, width, 1),
    width,
    1,
  );
  const outside = subtractEnvelope(
    scene,
    solid,
    getDrapeEnvelope(scene, solid),
  );
  return findComponents(outside, width)
    .filter(({ length }) => length >= MIN_PROTRUSION_AREA * eyeToChin ** 2)
    .map((indexes) => ({
      indexes,
      color: getMedianColor(indexes.map((index) => getColor(frame, index))),
    }))
    .filter(
      (protrusion) =>
        !isShoulder(scene, segmentation, person, protrusion) &&
        !isHair(scene, segmentation, person, solid, protrusion),
    );
};
