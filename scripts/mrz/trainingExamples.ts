import type { Random } from '@dev/testing/passports/random';

import { clampValue } from '@/helpers/math';
import {
  CELL_LENGTH,
  type CellPose,
  sampleCell,
} from '@/imaging/passport/reader/cell';
import {
  applySoftmax,
  type StoredLayer,
} from '@/imaging/passport/reader/network';
import {
  ALIGNER_OUTPUTS,
  ALIGNER_UNITS,
  type Alignment,
  CLASSES,
  FILLER,
  NO_CHARACTER,
} from '@/imaging/passport/reader/networkOutputs';

import type { TrainingBand } from './trainingBands';
import { type Example, trainNetwork } from './trainNetwork';

type PoseError = Omit<Alignment, 'alphanumeric'>;

/** The largest errors of the located grid, and of the aligned one. */
const GRID_ERROR = {
  x: 4.5,
  y: 7,
  logScaleX: 0.18,
  logScaleY: 0.3,
  shear: 0.25,
};
const ALIGNED_ERROR = {
  x: 1.3,
  y: 1.3,
  logScaleX: 0.1,
  logScaleY: 0.07,
  shear: 0.1,
};

/** Characters that resemble no character when they are upside down. */
const ASYMMETRIC_CHARACTERS = '47AFJPRTUVY';

const HUBER_DELTA = 0.5;

const createPoseError = (random: Random, maxError: PoseError): PoseError => {
  const magnitude = random.nextItem([0.4, 1]);
  return {
    x: magnitude * random.nextOffset(maxError.x),
    y: magnitude * random.nextOffset(maxError.y),
    logScaleX: magnitude * random.nextOffset(maxError.logScaleX),
    logScaleY: magnitude * random.nextOffset(maxError.logScaleY),
    shear: magnitude * random.nextOffset(maxError.shear),
  };
};

/** Returns the pose that `error`, as a correction, turns into `pose`. */
const applyPoseError = (pose: CellPose, error: PoseError): CellPose => {
  const scaleX = pose.scaleX / Math.exp(error.logScaleX);
  const scaleY = pose.scaleY / Math.exp(error.logScaleY);
  return {
    x: pose.x - error.x * scaleX,
    y: pose.y - error.y * scaleY,
    scaleX,
    scaleY,
    shear: pose.shear - error.shear * scaleX,
  };
};

/** Returns a random cell of `bands`, flipped along each axis with `flipProbability`. */
const sampleRandomCell = (
  bands: TrainingBand[],
  random: Random,
  error: PoseError,
  flipProbability: number,
) => {
  const { gray, cells } = random.nextItem(bands);
  const { label, pose } = random.nextItem(cells);
  const isFlippedX = random.nextBoolean(flipProbability);
  const isFlippedY = random.nextBoolean(flipProbability);
  const flippedPose = {
    ...pose,
    scaleX: isFlippedX ? -pose.scaleX : pose.scaleX,
    scaleY: isFlippedY ? -pose.scaleY : pose.scaleY,
  };
  const input = sampleCell(gray, applyPoseError(flippedPose, error));
  return { input, label, isFlippedX, isFlippedY };
};

/** Uses the Huber loss. A filler's size does not predict that of other characters, so its scales have no loss. */
const createAlignerExample = (
  bands: TrainingBand[],
  random: Random,
): Example => {
  const error = createPoseError(random, GRID_ERROR);
  const { input, label } = sampleRandomCell(bands, random, error, 0.1);
  const isAlphanumeric = label !== FILLER && label !== NO_CHARACTER;
  const target = { ...error, alphanumeric: Number(isAlphanumeric) };
  return {
    input,
    getGradient: (output) =>
      output.map((value, index) => {
        const name = ALIGNER_OUTPUTS[index]!;
        if (name.startsWith('logScale') && !isAlphanumeric) return 0;
        const residual = value - target[name] / ALIGNER_UNITS[name];
        return clampValue(residual, -HUBER_DELTA, HUBER_DELTA);
      }),
  };
};

/** Uses the cross-entropy loss. Flipped characters are used only where their label is `NO_CHARACTER`. */
const createClassifierExample = (
  bands: TrainingBand[],
  random: Random,
): Example => {
  const error = createPoseError(random, ALIGNED_ERROR);
  const cell = sampleRandomCell(bands, random, error, 0.04);
  const { input, label, isFlippedX, isFlippedY } = cell;
  const isReversed =
    (isFlippedX && label === FILLER) ||
    (isFlippedY && ASYMMETRIC_CHARACTERS.includes(label));
  if ((isFlippedX || isFlippedY) && !isReversed) {
    return createClassifierExample(bands, random);
  }
  const classIndex = CLASSES.indexOf(isReversed ? NO_CHARACTER : label);
  return {
    input,
    getGradient: (output) => {
      const gradient = applySoftmax(output);
      gradient[classIndex]! -= 1;
      return gradient;
    },
  };
};

export const trainAligner = (bands: TrainingBand[]): StoredLayer[] =>
  trainNetwork(
    [CELL_LENGTH, 48, 32, ALIGNER_OUTPUTS.length],
    2_000_000,
    (random) => createAlignerExample(bands, random),
  );

export const trainClassifier = (bands: TrainingBand[]): StoredLayer[] =>
  trainNetwork([CELL_LENGTH, 112, 80, CLASSES.length], 3_000_000, (random) =>
    createClassifierExample(bands, random),
  );
