import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';

export const graphicsService: Graphics = {
  Skia,
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
};
