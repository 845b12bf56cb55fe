import type * as ReactNativeSkia from '@shopify/react-native-skia';

/**
 * The Skia API and its enums. Importing Skia's root entry installs native bindings, so the
 * imaging code takes this object as a parameter and runs unchanged on CanvasKit in Node.
 */
export type Graphics = Pick<
  typeof ReactNativeSkia,
  | 'Skia'
  | 'AlphaType'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'TileMode'
>;
