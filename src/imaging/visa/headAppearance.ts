import { clampValue } from '@/helpers/math';

import {
  getColorDistance,
  getSampleIndex,
  type Ray,
  type RaySample,
  SAMPLES_PER_UNIT,
} from './headRays';

interface Reference {
  sample: RaySample;
  /** Relative to the other references of its class. */
  weight: number;
}

/** Samples of this photo that are the head or the background by their position alone. */
export interface AppearanceModel {
  head: Reference[];
  background: Reference[];
}

/** In face units: forehead, hairline and the first hair, inside most bald skulls. */
const HEAD_RADII = [0.3, 0.45, 0.65];

/** In face units: where the background is expected beside the head, and above tall hair. */
const BACKGROUND_RADIUS = { side: 1.2, top: 1.8 };
const BACKGROUND_SPACING = 0.25;

/** A ray that leaves the source within this radius may end inside the head. */
const MIN_BACKGROUND_RADIUS = 0.7;

/**
 * A background sample's weight grows with this power of its radius, and the radius counts less by
 * `topDiscount` above the head. Hair that is very large or runs off the source reaches the nearer
 * samples, and would otherwise be learned as background.
 */
const BACKGROUND_WEIGHT = { exponent: 6, topDiscount: 0.3 };

/** Samples closer than this many 8-bit levels count as the same material. */
const KERNEL_WIDTH = 10;

/**
 * The density of a color that was not sampled. It is higher for the head, since a hat or
 * dyed hair need not resemble the forehead.
 */
const UNSEEN_DENSITY = { head: 0.007, background: 0.0025 };

/** Odds beyond e² add no evidence, so that no single region decides the outline. */
const MAX_LOG_ODDS = 2;

/** In 8-bit levels: the shading across one plain wall. */
const MAX_SHADING_DISTANCE = 40;

const listHeadSamples = ({ samples }: Ray): Reference[] =>
  HEAD_RADII.flatMap((radius) => samples[getSampleIndex(radius)] ?? []).map(
    (sample) => ({ sample, weight: 1 }),
  );

/** Returns the ray's last sample and those between it and the region that hair may fill. */
const listBackgroundSamples = ({ angle, samples }: Ray): Reference[] => {
  if (samples.length <= getSampleIndex(MIN_BACKGROUND_RADIUS)) return [];
  const { side, top } = BACKGROUND_RADIUS;
  const { exponent, topDiscount } = BACKGROUND_WEIGHT;
  // The fourth power confines the allowance for tall hair to the rays near the axis.
  const axisProximity = Math.cos(angle) ** 4;
  const lastIndex = samples.length - 1;
  const firstIndex = Math.min(
    lastIndex,
    getSampleIndex(side + (top - side) * axisProximity),
  );
  const spacing = getSampleIndex(BACKGROUND_SPACING);
  return samples.flatMap((sample, index) => {
    if (index < firstIndex || (lastIndex - index) % spacing !== 0) return [];
    const radius = index / SAMPLES_PER_UNIT / (1 + topDiscount * axisProximity);
    return { sample, weight: radius ** exponent };
  });
};

/** Samples a subset of `rays`, since the model's size multiplies the cost of scoring. */
export const createAppearanceModel = (rays: Ray[]): AppearanceModel => ({
  head: rays.filter((_, index) => index % 4 === 0).flatMap(listHeadSamples),
  background: rays
    .filter((_, index) => index % 2 === 0)
    .flatMap(listBackgroundSamples),
});

/** A kernel density estimate. The heavy-tailed kernel tolerates shading between samples. */
const estimateDensity = (
  references: Reference[],
  { luma, redGreen, yellowBlue, texture }: RaySample,
): number => {
  const squaredWidth = KERNEL_WIDTH * KERNEL_WIDTH;
  let density = 0;
  let totalWeight = 0;
  for (const { sample: reference, weight } of references) {
    const deltaLuma = reference.luma - luma;
    const deltaRedGreen = reference.redGreen - redGreen;
    const deltaYellowBlue = reference.yellowBlue - yellowBlue;
    const deltaTexture = reference.texture - texture;
    const squaredDistance =
      deltaLuma * deltaLuma +
      deltaRedGreen * deltaRedGreen +
      deltaYellowBlue * deltaYellowBlue +
      deltaTexture * deltaTexture;
    const similarity = squaredWidth / (squaredWidth + squaredDistance);
    density += weight * similarity * similarity;
    totalWeight += weight;
  }
  return totalWeight > 0 ? density / totalWeight : 0;
};

/** Returns `model` with only the background's most common color, as for a plain wall. */
export const keepDominantBackground = ({
  head,
  background,
}: AppearanceModel): AppearanceModel => {
  const densities = background.map(({ sample }) =>
    estimateDensity(background, sample),
  );
  const dominant = background[densities.indexOf(Math.max(...densities))];
  return {
    head,
    background: background.filter(
      ({ sample }) =>
        dominant &&
        getColorDistance(sample, dominant.sample) <= MAX_SHADING_DISTANCE,
    ),
  };
};

/** Returns 1 for a sample that looks like the head, down to -1 for the background. */
export const getHeadEvidence = (
  { head, background }: AppearanceModel,
  sample: RaySample,
): number => {
  const odds =
    (estimateDensity(head, sample) + UNSEEN_DENSITY.head) /
    (estimateDensity(background, sample) + UNSEEN_DENSITY.background);
  return clampValue(Math.log(odds) / MAX_LOG_ODDS, -1, 1);
};
