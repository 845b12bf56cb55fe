import type { Band } from './band';
import type { CellPose } from './cell';
import { classifyCells, type Flip } from './classify';
import { countCharacters, getRawLines, isMrzText } from './rawText';

export const NO_FLIP: Flip = { isFlippedX: false, isFlippedY: false };

const OTHER_FLIPS: Flip[] = [
  { isFlippedX: true, isFlippedY: true },
  { isFlippedX: true, isFlippedY: false },
  { isFlippedX: false, isFlippedY: true },
];

/** A flip must recognize this many times the upright reading's characters, so that noise cannot select one. */
const MIN_FLIP_GAIN = 1.15;

/** Returns the flip under which the most characters are recognized, and those characters. */
export const findOrientation = async (
  band: Band,
  poses: CellPose[][],
  uprightLines: string[],
): Promise<{ flip: Flip; rawLines: string[] }> => {
  let bestResult = { flip: NO_FLIP, rawLines: uprightLines };
  let bestCount = MIN_FLIP_GAIN * countCharacters(uprightLines);
  for (const flip of OTHER_FLIPS) {
    if (bestCount >= poses.flat().length) break;
    const rawLines = getRawLines(await classifyCells(band, poses, flip));
    if (!isMrzText(rawLines) || countCharacters(rawLines) <= bestCount)
      continue;
    bestResult = { flip, rawLines };
    bestCount = countCharacters(rawLines);
  }
  return bestResult;
};
