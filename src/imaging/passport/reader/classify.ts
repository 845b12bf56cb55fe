import { yieldToEventLoop } from '@/helpers/scheduling';

import type { Band } from './band';
import { type CellPose, sampleCell } from './cell';
import { applyNetwork, applySoftmax } from './network';
import { getNetwork } from './storedNetworks';

export interface Cell {
  pose: CellPose;
  /** In the order of `CLASSES`. */
  probabilities: Float32Array;
}

/** How the text is reversed in its band. Both flips together are a half turn. */
export interface Flip {
  isFlippedX: boolean;
  isFlippedY: boolean;
}

const reverseItemsIf = <Item>(isReversed: boolean, items: Item[]): Item[] =>
  isReversed ? [...items].reverse() : items;

const flipPoses = (
  poses: CellPose[][],
  { isFlippedX, isFlippedY }: Flip,
): CellPose[][] =>
  reverseItemsIf(isFlippedY, poses).map((row) =>
    reverseItemsIf(isFlippedX, row).map((pose) => ({
      ...pose,
      scaleX: isFlippedX ? -pose.scaleX : pose.scaleX,
      scaleY: isFlippedY ? -pose.scaleY : pose.scaleY,
      shear: isFlippedY ? -pose.shear : pose.shear,
    })),
  );

/** Yields, then returns the cells in the reading order of text that is reversed by `flip`. */
export const classifyCells = async (
  { gray }: Band,
  poses: CellPose[][],
  flip: Flip,
): Promise<Cell[][]> => {
  await yieldToEventLoop();
  const classifier = getNetwork('classifier');
  return flipPoses(poses, flip).map((row) =>
    row.map((pose) => ({
      pose,
      probabilities: applySoftmax(
        applyNetwork(classifier, sampleCell(gray, pose)),
      ),
    })),
  );
};
