import type { DetectedPage, QuarterTurns } from '@/types/passport';

import { findMrz } from './mrz/findMrz';
import { getMrzOutline } from './mrz/mrzGeometry';
import { fitOutline } from './outline/fitOutline';
import { findPose } from './outline/pagePose';
import type { PixelSource } from './pixelSource';
import { findTopLeftIndex, shiftCorners } from './quad';

/** Locates the machine-readable zone (MRZ), then fits the page's edges where it predicts them. */
export const findPage = async (
  source: PixelSource,
): Promise<DetectedPage | null> => {
  const mrz = await findMrz(source);
  if (!mrz) return null;
  const pose = await findPose(source, mrz);
  const uprightCorners = fitOutline(source, pose);
  const topLeftIndex = findTopLeftIndex(uprightCorners);
  return {
    corners: shiftCorners(uprightCorners, topLeftIndex),
    quarterTurns: topLeftIndex as QuarterTurns,
    mrzCorners: getMrzOutline(pose.mrz),
  };
};
