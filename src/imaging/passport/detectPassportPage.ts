import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';
import type { DetectedPage } from '@/types/passport';

import { findPage } from './findPage';
import { createPixelSource } from './pixelSource';

/**
 * Finds a passport's data page, or returns null when `image` shows no machine-readable zone.
 * It yields between steps, so `image` must stay undisposed until the promise settles.
 */
export const detectPassportPage = (
  graphics: Graphics,
  image: SkImage,
): Promise<DetectedPage | null> => findPage(createPixelSource(graphics, image));
