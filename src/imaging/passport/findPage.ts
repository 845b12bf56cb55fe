import { yieldToEventLoop } from '@/helpers/scheduling';
import type { DetectedPage, QuarterTurns } from '@/types/project';

import { findMrz } from './mrz/findMrz';
import { getMrzOutline } from './mrz/mrzGeometry';
import { fitOutline } from './outline/fitOutline';
import { orientMrz } from './outline/orientMrz';
import type { PixelSource } from './pixelSource';
import { findTopLeftIndex, shiftCorners } from './quad';

/** Locates the machine-readable zone (MRZ), then fits the page's edges where it predicts them. */
export const findPage = async (
  source: PixelSource,
): Promise<DetectedPage | null> => {
  const foundMrz = await findMrz(source);
  if (!foundMrz) return null;
  const mrz = await orientMrz(source, foundMrz);
  await yieldToEventLoop();
  const uprightCorners = fitOutline(source, mrz);
  const topLeftIndex = findTopLeftIndex(uprightCorners);
  return {
    corners: shiftCorners(uprightCorners, topLeftIndex),
    quarterTurns: topLeftIndex as QuarterTurns,
    mrzCorners: getMrzOutline(mrz),
  };
};
