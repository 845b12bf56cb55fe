/** The classifier's classes, in output order. */
export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const FILLER = '<';

/** A cell that is blank, partly hidden or flipped. */
export const NO_CHARACTER = ' ';

export const CLASSES = DIGITS + LETTERS + FILLER + NO_CHARACTER;

/**
 * The aligner's outputs, in order, with the size of one output unit. The first five correct a
 * `CellPose`: the center in cell pixels, the scales as logarithms. The last is 1 for a letter or
 * digit and otherwise 0.
 */
export const ALIGNER_UNITS = {
  x: 2,
  y: 2,
  logScaleX: 0.12,
  logScaleY: 0.12,
  shear: 0.15,
  alphanumeric: 1,
};

export type Alignment = typeof ALIGNER_UNITS;

export const ALIGNER_OUTPUTS = Object.keys(
  ALIGNER_UNITS,
) as (keyof Alignment)[];
