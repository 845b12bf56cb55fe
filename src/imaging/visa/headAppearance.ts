import { clampValue } from '@/helpers/math';

import { getSampleIndex, type Ray, type RaySample } from './headRays';

/** Samples of this photo that are the head or the background by their position alone. */
export interface AppearanceModel {
  head: RaySample[];
  background: RaySample[];
}

/** In face units: forehead, hairline and the first hair, inside even a bald skull. */
const HEAD_RADII = [0.3, 0.45, 0.6];

/** In face units: where the background is certain beside the head, and above tall hair. */
const BACKGROUND_RADIUS = { side: 1.2, top: 1.8 };
const BACKGROUND_SPACING = 0.25;

/** A ray that leaves the source within this radius may end inside the head. */
const MIN_BACKGROUND_RADIUS = 0.7;

/** Samples closer than this many 8-bit levels count as the same material. */
const KERNEL_WIDTH = 10;

/**
 * The density of a color that was not sampled. It is higher for the head, since a hat or
 * dyed hair need not resemble the forehead.
 */
const UNSEEN_DENSITY = { head: 0.005, background: 0.0025 };

/** Odds beyond e² add no evidence, so that no single region decides the outline. */
const MAX_LOG_ODDS = 2;

const listHeadSamples = ({ samples }: Ray): RaySample[] =>
  HEAD_RADII.flatMap((radius) => samples[getSampleIndex(radius)] ?? []);

/** Returns the ray's last sample and those between it and the region that hair may fill. */
const listBackgroundSamples = ({ angle, samples }: Ray): RaySample[] => {
  if (samples.length <= getSampleIndex(MIN_BACKGROUND_RADIUS)) return [];
  const { side, top } = BACKGROUND_RADIUS;
  const lastIndex = samples.length - 1;
  // The fourth power confines the allowance for tall hair to the rays near the axis.
  const firstIndex = Math.min(
    lastIndex,
    getSampleIndex(side + (top - side) * Math.cos(angle) ** 4),
  );
  const spacing = getSampleIndex(BACKGROUND_SPACING);
  return samples.filter(
    (_, index) => index >= firstIndex && (lastIndex - index) % spacing === 0,
  );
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
  references: RaySample[],
  { luma, redGreen, yellowBlue, texture }: RaySample,
): number => {
  const squaredWidth = KERNEL_WIDTH * KERNEL_WIDTH;
  let density = 0;
  for (const reference of references) {
    const deltaLuma = reference.luma - luma;
    const deltaRedGreen = reference.redGreen - redGreen;
    const deltaYellowBlue = reference.yellowBlue - yellowBlue;
    const deltaTexture = reference.texture - texture;
    const squaredDistance =
      deltaLuma * deltaLuma +
      deltaRedGreen * deltaRedGreen +
      deltaYellowBlue * deltaYellowBlue +
      deltaTexture * deltaTexture;
    const weight = squaredWidth / (squaredWidth + squaredDistance);
    density += weight * weight;
  }
  return density / Math.max(1, references.length);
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
