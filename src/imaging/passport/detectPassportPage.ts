import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';
import type { DetectedPage, QuarterTurns } from '@/types/passport';

import { findMrz } from './mrz/findMrz';
import { getMrzOutline } from './mrz/mrzGeometry';
import { fitOutline } from './outline/fitOutline';
import { findPose } from './outline/pagePose';
import { createPixelSource } from './pixelSource';
import { findTopLeftIndex, shiftCorners } from './quad';

/**
 * Locates the machine-readable zone (MRZ), then fits the page's edges where it predicts them.
 * Returns null when `image` has no MRZ. It yields between steps, so `image` must stay undisposed
 * until the promise settles.
 */
export const detectPassportPage = async (
  graphics: Graphics,
  image: SkImage,
): Promise<DetectedPage | null> => {
  const source = createPixelSource(graphics, image);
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
