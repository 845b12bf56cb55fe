import type {
  SkColorFilter,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';

import type { Matrix, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

/** Unpremultiplied RGBA, four bytes per pixel, row by row. */
export interface PixelBuffer extends Size {
  data: Uint8Array;
}

export interface Transform {
  /** Maps input pixels to output pixels. */
  matrix: Matrix;
  size: Size;
  colorFilter?: SkColorFilter;
  /** `Linear`, the default, blends two mipmap levels: the smoothest and the slowest. */
  mipmap?: keyof Graphics['MipmapMode'];
  /** The color outside and behind the image; white by default. */
  background?: 'white' | 'transparent';
}

/** Calls `consumeResource` with a Skia object and disposes the object afterwards. */
export const withDisposal = <Resource extends { dispose(): void }, Result>(
  resource: Resource,
  consumeResource: (resource: Resource) => Result,
): Result => {
  try {
    return consumeResource(resource);
  } finally {
    resource.dispose();
  }
};

/** Creates a CPU surface. The caller disposes it. */
export const createSurface = (
  { Skia }: Graphics,
  { width, height }: Size,
): SkSurface => {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make failed for ${width}x${height}`);
  return surface;
};

/** Draws `image` on a CPU surface. The caller disposes the result. */
export const transformImage = (
  graphics: Graphics,
  image: SkImage,
  {
    matrix,
    size,
    colorFilter,
    mipmap = 'Linear',
    background = 'white',
  }: Transform,
): SkImage => {
  const { Skia, FilterMode, MipmapMode } = graphics;
  const surface = createSurface(graphics, size);
  return withDisposal(surface, () =>
    withDisposal(Skia.Paint(), (paint) => {
      // An antialiased border would blend the image's outermost pixels with the background.
      paint.setAntiAlias(false);
      if (colorFilter) paint.setColorFilter(colorFilter);
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color(background));
      canvas.concat(matrix);
      canvas.drawImageOptions(
        image,
        0,
        0,
        FilterMode.Linear,
        MipmapMode[mipmap],
        paint,
      );
      return surface.makeImageSnapshot();
    }),
  );
};

export const readPixels = (
  { AlphaType, ColorType }: Graphics,
  image: SkImage,
): PixelBuffer => {
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!(data instanceof Uint8Array)) {
    throw new Error(`readPixels failed for ${size.width}x${size.height}`);
  }
  return { ...size, data };
};

/** Returns the pixels of `image` after `transform`. */
export const samplePixels = (
  graphics: Graphics,
  image: SkImage,
  transform: Transform,
): PixelBuffer =>
  withDisposal(transformImage(graphics, image, transform), (sample) =>
    readPixels(graphics, sample),
  );
