import { yieldToEventLoop } from '@/helpers/scheduling';

import { fitLine, getMedian } from '../../statistics';
import type { Band } from './band';
import { type CellPose, sampleCell } from './cell';
import { applyNetwork } from './network';
import {
  ALIGNER_OUTPUTS,
  ALIGNER_UNITS,
  type Alignment,
} from './networkOutputs';
import { getNetwork } from './storedNetworks';

interface AlignmentPass {
  /** The aligner runs on every `columnStride`th column. */
  columnStride: number;
  /** A cell moves by the median of the corrections this many columns to either side. */
  radius: number;
}

interface ColumnAlignment {
  column: number;
  alignment: Alignment;
}

/** A coarse pass, then a fine one for the remaining error. */
const ALIGNMENT_PASSES: AlignmentPass[] = [
  { columnStride: 2, radius: 3 },
  { columnStride: 1, radius: 2 },
];

/** In columns. Over this distance a bowed row is straight to within a third of a pixel. */
const BASELINE_RADIUS = 9;

const estimateAlignment = ({ gray }: Band, pose: CellPose): Alignment => {
  const output = applyNetwork(getNetwork('aligner'), sampleCell(gray, pose));
  return Object.fromEntries(
    ALIGNER_OUTPUTS.map((name, index) => [
      name,
      output[index]! * ALIGNER_UNITS[name],
    ]),
  ) as Alignment;
};

const getMedianOutput = (
  estimates: ColumnAlignment[],
  name: keyof Alignment,
): number => getMedian(estimates.map(({ alignment }) => alignment[name]));

/** Corrects each center by its neighborhood, and the shape by all letters and digits. */
const correctPoses = (
  band: Band,
  poses: CellPose[][],
  { columnStride, radius }: AlignmentPass,
): CellPose[][] => {
  const estimates = poses.map((rowPoses) =>
    rowPoses.flatMap((pose, column) =>
      column % columnStride === 0
        ? { column, alignment: estimateAlignment(band, pose) }
        : [],
    ),
  );
  const characters = estimates
    .flat()
    .filter(({ alignment }) => alignment.alphanumeric > 0.5);
  const factorX = Math.exp(getMedianOutput(characters, 'logScaleX'));
  const factorY = Math.exp(getMedianOutput(characters, 'logScaleY'));
  const shearChange = getMedianOutput(characters, 'shear');
  return poses.map((rowPoses, row) =>
    rowPoses.map(({ x, y, scaleX, scaleY, shear }, column) => {
      const neighbors = estimates[row]!.filter(
        (estimate) => Math.abs(estimate.column - column) <= radius,
      );
      return {
        x: x + scaleX * getMedianOutput(neighbors, 'x'),
        y: y + scaleY * getMedianOutput(neighbors, 'y'),
        scaleX: scaleX * factorX,
        scaleY: scaleY * factorY,
        shear: shear + scaleX * shearChange,
      };
    }),
  );
};

/** Moves each center onto the line through its neighbors: the aligner misplaces characters whose top or bottom is hidden. */
const smoothBaseline = (row: CellPose[]): CellPose[] =>
  row.map((pose, column) => {
    const neighbors = row.slice(
      Math.max(0, column - BASELINE_RADIUS),
      column + BASELINE_RADIUS + 1,
    );
    return { ...pose, y: fitLine(neighbors)(pose.x) };
  });

/** Yields, then fits a cell to each character of `band`, which follows bowed, sheared and stretched rows. */
export const alignCells = async (band: Band): Promise<CellPose[][]> => {
  await yieldToEventLoop();
  let poses = band.centers.map((row) =>
    row.map(({ x, y }) => ({ x, y, scaleX: 1, scaleY: 1, shear: 0 })),
  );
  for (const pass of ALIGNMENT_PASSES) poses = correctPoses(band, poses, pass);
  return poses.map(smoothBaseline);
};
