import { clampValue } from '@/helpers/math';

import { findBestPath } from './findBestPath';
import { type AppearanceModel, getHeadEvidence } from './headAppearance';
import {
  getColorDistance,
  getSampleIndex,
  getSamplePosition,
  type Ray,
  SAMPLES_PER_UNIT,
} from './headRays';

export interface OutlinePoint {
  /** Above the eyes, in face units. */
  height: number;
  /** Right of the axis, in face units. */
  offset: number;
  /** From the center of the skull, in face units. */
  radius: number;
  /** 0 to 1; null outside the source. */
  edgeStrength: number | null;
  /** `getHeadEvidence` just beyond the point; null outside the source. */
  outerEvidence: number | null;
}

/** In face units: from inside a bald skull to the top of a tall bun or turban. */
const OUTLINE_RADIUS = { min: 0.5, typical: 0.8, max: 2 };

/** The evidence that position alone gives. Appearance, at up to 1, overrules it. */
const MAX_POSITION_EVIDENCE = 0.25;

/**
 * The color step, in 8-bit levels, that gives an edge strength of 0.5. Strength saturates, so a
 * sharp hairline gains little over a faint outline.
 */
const HALF_STRENGTH_CONTRAST = 20;

/** The outline's edge is unknown outside the source: neither rewarded nor ruled out. */
const UNKNOWN_EDGE_STRENGTH = 0.5;

/** A full-strength edge is worth this thickness of certain head, in face units. */
const EDGE_WEIGHT = 0.4;

/** The cost of a radius change between adjacent rays, as a multiple of that change. */
const ROUGHNESS_WEIGHT = 1.2;

/** In face units: past the blur and the stray hairs at a true outline. */
const OUTER_DISTANCE = 0.08;

const FIRST_INDEX = getSampleIndex(OUTLINE_RADIUS.min);
const LAST_INDEX = getSampleIndex(OUTLINE_RADIUS.max);

const getEdgeStrength = ({ samples }: Ray, index: number): number | null => {
  const inner = samples[index - 1];
  const outer = samples[index + 1];
  if (!inner || !outer) return null;
  const contrast = getColorDistance(inner, outer);
  return contrast / (contrast + HALF_STRENGTH_CONTRAST);
};

const getPositionEvidence = (index: number): number =>
  clampValue(
    OUTLINE_RADIUS.typical - index / SAMPLES_PER_UNIT,
    -MAX_POSITION_EVIDENCE,
    MAX_POSITION_EVIDENCE,
  );

/** Scores each radius as the outline: the head evidence inside it plus the edge on it. */
const scoreRadii = (ray: Ray, model: AppearanceModel): number[] => {
  const scores: number[] = [];
  let enclosedEvidence = 0;
  for (let index = FIRST_INDEX; index <= LAST_INDEX; index += 1) {
    const sample = ray.samples[index];
    const evidence = sample ? getHeadEvidence(model, sample) : 0;
    enclosedEvidence +=
      (evidence + getPositionEvidence(index)) / SAMPLES_PER_UNIT;
    const edgeStrength = getEdgeStrength(ray, index) ?? UNKNOWN_EDGE_STRENGTH;
    scores.push(enclosedEvidence + EDGE_WEIGHT * edgeStrength);
  }
  return scores;
};

/** Returns the smooth outline that best separates the head from the background, a point per ray. */
export const traceHeadOutline = (
  rays: Ray[],
  model: AppearanceModel,
): OutlinePoint[] => {
  const path = findBestPath(
    rays.map((ray) => scoreRadii(ray, model)),
    ROUGHNESS_WEIGHT / SAMPLES_PER_UNIT,
  );
  return rays.map((ray, rayIndex) => {
    const index = FIRST_INDEX + (path[rayIndex] ?? 0);
    const outerSample = ray.samples[index + getSampleIndex(OUTER_DISTANCE)];
    return {
      ...getSamplePosition(ray, index),
      radius: index / SAMPLES_PER_UNIT,
      edgeStrength: getEdgeStrength(ray, index),
      outerEvidence: outerSample ? getHeadEvidence(model, outerSample) : null,
    };
  });
};
