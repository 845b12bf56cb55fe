import { yieldToEventLoop } from '@/helpers/scheduling';

import { getMedian } from '../statistics';
import type { Band } from './band';
import { type CellPose, sampleCell } from './cell';
import { applyNetwork, applySoftmax, decodeLayer, type Layer } from './network';
import {
  ALIGNER_OUTPUTS,
  ALIGNER_UNITS,
  type Alignment,
} from './networkOutputs';
import STORED_NETWORKS from './networks.json';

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

/** The second pass corrects what the first, from a poorer start, left. */
const ALIGNMENT_PASS_COUNT = 2;

/** A cell moves by the median of the corrections this many columns to either side. */
const SMOOTHING_RADIUS = 2;

const networkCache: Partial<Record<keyof typeof STORED_NETWORKS, Layer[]>> = {};

/** Decodes on first use, which keeps the work out of the app's launch. */
const getNetwork = (name: keyof typeof STORED_NETWORKS): Layer[] =>
  (networkCache[name] ??= STORED_NETWORKS[name].map(decodeLayer));

/** Yields, then runs one network pass over the cells. */
const mapCells = async <Result>(
  poses: CellPose[][],
  mapPose: (pose: CellPose) => Result,
): Promise<Result[][]> => {
  await yieldToEventLoop();
  return poses.map((row) => row.map(mapPose));
};

const estimateAlignment = ({ gray }: Band, pose: CellPose): Alignment => {
  const output = applyNetwork(getNetwork('aligner'), sampleCell(gray, pose));
  return Object.fromEntries(
    ALIGNER_OUTPUTS.map((name, index) => [
      name,
      output[index]! * ALIGNER_UNITS[name],
    ]),
  ) as Alignment;
};

const getMedianOf = (alignments: Alignment[], name: keyof Alignment): number =>
  getMedian(alignments.map((alignment) => alignment[name]));

/** Corrects each center by its neighborhood, and the shape by all letters and digits. */
const correctPoses = (
  poses: CellPose[][],
  alignments: Alignment[][],
): CellPose[][] => {
  const characters = alignments
    .flat()
    .filter(({ alphanumeric }) => alphanumeric > 0.5);
  const factorX = Math.exp(getMedianOf(characters, 'logScaleX'));
  const factorY = Math.exp(getMedianOf(characters, 'logScaleY'));
  const shearChange = getMedianOf(characters, 'shear');
  return poses.map((rowPoses, row) =>
    rowPoses.map(({ x, y, scaleX, scaleY, shear }, column) => {
      const neighbors = alignments[row]!.slice(
        Math.max(0, column - SMOOTHING_RADIUS),
        column + SMOOTHING_RADIUS + 1,
      );
      return {
        x: x + scaleX * getMedianOf(neighbors, 'x'),
        y: y + scaleY * getMedianOf(neighbors, 'y'),
        scaleX: scaleX * factorX,
        scaleY: scaleY * factorY,
        shear: shear + scaleX * shearChange,
      };
    }),
  );
};

/** Fits a cell to each character of `band`, which follows bowed, sheared and stretched rows. */
export const alignCells = async (band: Band): Promise<CellPose[][]> => {
  let poses = band.centers.map((row) =>
    row.map((center) => ({ ...center, scaleX: 1, scaleY: 1, shear: 0 })),
  );
  for (let pass = 0; pass < ALIGNMENT_PASS_COUNT; pass++) {
    const alignments = await mapCells(poses, (pose) =>
      estimateAlignment(band, pose),
    );
    poses = correctPoses(poses, alignments);
  }
  return poses;
};

const reverseIf = <Item>(isReversed: boolean, items: Item[]): Item[] =>
  isReversed ? [...items].reverse() : items;

const flipPoses = (
  poses: CellPose[][],
  { isFlippedX, isFlippedY }: Flip,
): CellPose[][] =>
  reverseIf(isFlippedY, poses).map((row) =>
    reverseIf(isFlippedX, row).map((pose) => ({
      ...pose,
      scaleX: isFlippedX ? -pose.scaleX : pose.scaleX,
      scaleY: isFlippedY ? -pose.scaleY : pose.scaleY,
      shear: isFlippedY ? -pose.shear : pose.shear,
    })),
  );

/** Returns the cells in the reading order of text that is reversed by `flip`. */
export const classifyCells = (
  { gray }: Band,
  poses: CellPose[][],
  flip: Flip,
): Promise<Cell[][]> =>
  mapCells(flipPoses(poses, flip), (pose) => ({
    pose,
    probabilities: applySoftmax(
      applyNetwork(getNetwork('classifier'), sampleCell(gray, pose)),
    ),
  }));
