export const VISA_OUTPUT_SIZE = { width: 400, height: 600 };

/** Fractions of the output height, except `maxCenterOffset`, a fraction of its width. */
export const VISA_TARGETS = {
  /** Crown to chin. The portal's own guide stops at `portalMax`. */
  headHeight: { min: 0.55, max: 0.7, default: 0.58, portalMax: 0.6 },
  /** Top edge to crown. */
  topMargin: { min: 0.08, max: 0.15, default: 0.13 },
  /** Center axis to the midpoint of the eyes. */
  maxCenterOffset: 0.05,
};

/**
 * The measured values at which the true ones meet `VISA_TARGETS` despite the measuring error. That
 * error is larger toward a taller head, since the outline leaves out sparse hair.
 */
export const CONCLUSIVE_RANGES = {
  headHeight: { min: 0.56, max: 0.673 },
  topMargin: { min: 0.092, max: 0.142 },
};

export const VISA_SCALE_RANGE = { min: 1, max: 6 };

export const MAX_ROTATION_DEG = 15;

/**
 * The limits of the roll in the output and of the detector's yaw and pitch. Pitch has the widest,
 * since it varies most with the shape of a face.
 */
export const MAX_POSE_DEG = { roll: 5, yaw: 15, pitch: 20 };

/** Output pixels per source pixel, for a crop of 333 × 500 px. Less is not visible. */
export const MAX_VISA_ENLARGEMENT = 1.2;
