import type { Point, Size } from '@/types/geometry';
import type { MrzFailureCause } from '@/types/mrz';

import { CLIPPED_LEVEL } from '../../checks/luma';
import { transformPoint } from '../../matrix';
import { getMedian } from '../../statistics';
import { getPixelIndex } from '../pixelSource';
import { type Band, BAND_PITCH } from './band';
import type { CellPose } from './cell';

/** Where a cell's paper is probed, in band pixels: around the character, in the gaps between columns. */
const PROBE_OFFSETS = [-7, 7].flatMap((x) =>
  [-8, -3, 3, 8].map((y) => ({ x, y })),
);

/** Probes, of eight, that must differ from the typical paper. */
const MIN_PROBE_COUNT = 2;

/** A page corner outside the photo leaves a white gap of up to this many columns in the output. */
const MAX_GAP_COLUMNS = 3;

/** Relative to the typical paper: every channel's gain under glare, and any channel's change under an object. */
const MIN_GLARE_GAIN = 1.1;
const MIN_COVER_CHANGE = 0.2;

/** Returns red, green and blue at each probe, or null outside the image. */
const probePaper = ({ pixels }: Band, { x, y }: Point): (number[] | null)[] =>
  PROBE_OFFSETS.map((offset) => {
    const index = getPixelIndex(pixels, x + offset.x, y + offset.y);
    return index < 0 ? null : [...pixels.data.subarray(index, index + 3)];
  });

const isNearBorder = (band: Band, center: Point, size: Size): boolean => {
  const { x, y } = transformPoint(band.toSource, center);
  const pitch = BAND_PITCH * Math.hypot(band.toSource[0], band.toSource[3]);
  return (
    Math.min(x, y, size.width - x, size.height - y) < MAX_GAP_COLUMNS * pitch
  );
};

/** Compares the surroundings of one cell with the typical `paperColor`. Returns null when they match. */
export const findLocalCause = (
  band: Band,
  pose: CellPose,
  paperColor: number[],
  size: Size,
): MrzFailureCause | null => {
  const colors = probePaper(band, pose).filter((color) => color !== null);
  const hasMatchingProbes = (
    matchesColor: (color: number[], gains: number[]) => boolean,
  ): boolean =>
    colors.filter((color) =>
      matchesColor(
        color,
        color.map((level, channel) => level / paperColor[channel]!),
      ),
    ).length >= MIN_PROBE_COUNT;
  if (colors.length < PROBE_OFFSETS.length) return 'cutOff';
  const isWhite =
    Math.min(...paperColor) < CLIPPED_LEVEL &&
    hasMatchingProbes((color) => Math.min(...color) >= CLIPPED_LEVEL);
  if (isWhite) return isNearBorder(band, pose, size) ? 'cutOff' : 'glare';
  if (hasMatchingProbes((_, gains) => Math.min(...gains) > MIN_GLARE_GAIN)) {
    return 'glare';
  }
  return hasMatchingProbes((_, gains) =>
    gains.some((gain) => Math.abs(gain - 1) > MIN_COVER_CHANGE),
  )
    ? 'covered'
    : null;
};

/** Returns the median red, green and blue around `poses`. */
export const measurePaperColor = (band: Band, poses: CellPose[]): number[] => {
  const colors = poses
    .flatMap((pose) => probePaper(band, pose))
    .filter((color) => color !== null);
  return [0, 1, 2].map((channel) =>
    getMedian(colors.map((color) => color[channel]!)),
  );
};
