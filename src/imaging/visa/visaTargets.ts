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

export const VISA_SCALE_RANGE = { min: 1, max: 6 };

export const MAX_ROTATION_DEG = 15;

/**
 * Roll in the output, and the detector's yaw and pitch. ISO/IEC 19794-5 asks for 5° of yaw and
 * pitch; these limits add the detector's error, which is largest for pitch.
 */
export const MAX_POSE_DEG = { roll: 5, yaw: 15, pitch: 20 };

/** Output pixels per source pixel, for a crop of 333 × 500 px. Less is not visible. */
export const MAX_VISA_ENLARGEMENT = 1.2;
