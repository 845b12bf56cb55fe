import type { Size } from '@/types/geometry';
import type { MrzFailureCause } from '@/types/mrz';

import { findMaxBy, getMedian } from '../../statistics';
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

/** A local cause must explain this fraction of the uncertain cells. */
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

/** Returns the likely cause of the `uncertainCharacters` among `poses`, in an image of `size`. */
export const diagnoseFailure = (
  band: Band,
  poses: CellPose[],
  uncertainCharacters: DecodedCharacter[],
  size: Size,
): Diagnosis => {
  if (uncertainCharacters.length === 0) return { cause: 'checkDigits', poses };
  const paperColor = measurePaperColor(band, poses);
  const causes = uncertainCharacters.map(({ pose }) =>
    findLocalCause(band, pose, paperColor, size),
  );
  const getAffectedCharacters = (cause: MrzFailureCause): DecodedCharacter[] =>
    uncertainCharacters.filter((_, index) => causes[index] === cause);
  const cause = findMaxBy(
    LOCAL_CAUSES,
    (name) => getAffectedCharacters(name).length,
  );
  const affectedCharacters = getAffectedCharacters(cause);
  // A shadow or tinted paper changes the color too, but hides no character.
  const hasLocalCause =
    affectedCharacters.length >=
      MIN_EXPLAINED_FRACTION * uncertainCharacters.length &&
    (cause === 'cutOff' ||
      affectedCharacters.some(({ character }) => character === NO_CHARACTER));
  if (hasLocalCause)
    return { cause, poses: affectedCharacters.map(({ pose }) => pose) };

  const uncertainPoses = uncertainCharacters.map(({ pose }) => pose);
  return measureSharpness(band, uncertainPoses) < MIN_SHARP_STEP
    ? { cause: 'blur', poses }
    : { cause: 'unknown', poses: uncertainPoses };
};
