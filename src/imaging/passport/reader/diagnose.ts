import type { Size } from '@/types/geometry';
import type { MrzFailureCause } from '@/types/mrz';

import { findBest, getMedian } from '../statistics';
import { type Band } from './band';
import { CELL_WIDTH, type CellPose, sampleCell } from './cell';
import type { DecodedCharacter } from './decodeLines';
import { findLocalCause, measurePaperColor } from './localCause';
import { NO_CHARACTER } from './networkOutputs';

export interface Diagnosis {
  cause: MrzFailureCause;
  /** The cells to mark. */
  poses: CellPose[];
}

/** The causes that affect single cells. */
const LOCAL_CAUSES: MrzFailureCause[] = ['cutOff', 'glare', 'covered'];

/** A local cause must explain this fraction of the doubtful cells. */
const MIN_EXPLAINED_FRACTION = 0.3;

/** The steepest step between two pixels of a sharp cell is above this fraction of its contrast. */
const MIN_SHARP_STEP = 0.45;

const getSteepestStep = (cell: Float32Array, stride: number): number =>
  cell
    .subarray(stride)
    .reduce(
      (max, ink, index) => Math.max(max, Math.abs(ink - cell[index]!)),
      0,
    );

const measureSharpness = ({ gray }: Band, poses: CellPose[]): number =>
  getMedian(
    poses.map((pose) => {
      const cell = sampleCell(gray, pose);
      return Math.min(
        getSteepestStep(cell, 1),
        getSteepestStep(cell, CELL_WIDTH),
      );
    }),
  );

/** Returns why the `doubtful` characters among `poses` were not read, in an image of `size`. */
export const diagnoseFailure = (
  band: Band,
  poses: CellPose[],
  doubtful: DecodedCharacter[],
  size: Size,
): Diagnosis => {
  if (doubtful.length === 0) return { cause: 'checkDigits', poses };
  const paper = measurePaperColor(band, poses);
  const causes = doubtful.map(({ pose }) =>
    findLocalCause(band, pose, paper, size),
  );
  const getAffected = (cause: MrzFailureCause): DecodedCharacter[] =>
    doubtful.filter((_, index) => causes[index] === cause);
  const cause = findBest(LOCAL_CAUSES, (name) => getAffected(name).length);
  const affected = getAffected(cause);
  // A shadow or tinted paper changes the color too, but hides no character.
  const isExplained =
    affected.length >= MIN_EXPLAINED_FRACTION * doubtful.length &&
    (cause === 'cutOff' ||
      affected.some(({ character }) => character === NO_CHARACTER));
  if (isExplained) return { cause, poses: affected.map(({ pose }) => pose) };

  const doubtfulPoses = doubtful.map(({ pose }) => pose);
  return measureSharpness(band, doubtfulPoses) < MIN_SHARP_STEP
    ? { cause: 'blur', poses }
    : { cause: 'unknown', poses: doubtfulPoses };
};
