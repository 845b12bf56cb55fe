import type {
  SkColorFilter,
  SkImage,
  SkPaint,
  SkShader,
} from '@shopify/react-native-skia';

import type { RgbProfile, TransferFunction } from '@/types/color';
import type { Graphics } from '@/types/graphics';

import { createSurface, withDisposal } from './raster';

export const DISPLAY_P3: RgbProfile = {
  transfer: 'srgb',
  // prettier-ignore
  toSrgb: [
    1.22494, -0.22494, 0,
    -0.04206, 1.04206, 0,
    -0.01964, -0.07864, 1.09828,
  ],
};

/** Skia has a built-in filter, which is faster, for the sRGB curve only. */
const LINEARIZE_SKSL = `
uniform shader image;
uniform float g, a, b, c, d, e, f;

half4 main(float2 position) {
  float4 pixel = unpremul(image.eval(position));
  float3 x = pixel.rgb;
  float3 linear = mix(c * x + f, pow(max(a * x + b, 0), float3(g)) + e, step(d, x));
  return half4(linear * pixel.a, pixel.a);
}`;

const createLinearShader = (
  { Skia }: Graphics,
  imageShader: SkShader,
  { g, a, b, c, d, e, f }: TransferFunction,
): SkShader => {
  const effect = Skia.RuntimeEffect.Make(LINEARIZE_SKSL);
  if (!effect) throw new Error('LINEARIZE_SKSL does not compile');
  return withDisposal(effect, () =>
    effect.makeShaderWithChildren([g, a, b, c, d, e, f], [imageShader]),
  );
};

/** Applies `filters` in order and disposes them. */
const chainFilters = (
  { Skia }: Graphics,
  filters: SkColorFilter[],
): SkColorFilter =>
  filters.reduce((inner, outer) => {
    const chain = Skia.ColorFilter.MakeCompose(outer, inner);
    inner.dispose();
    outer.dispose();
    return chain;
  });

const createColorFilter = (
  graphics: Graphics,
  { transfer, toSrgb }: RgbProfile,
): SkColorFilter => {
  const { ColorFilter } = graphics.Skia;
  // prettier-ignore
  const colorMatrix = [
    ...toSrgb.slice(0, 3), 0, 0,
    ...toSrgb.slice(3, 6), 0, 0,
    ...toSrgb.slice(6, 9), 0, 0,
    0, 0, 0, 1, 0,
  ];
  return chainFilters(graphics, [
    ...(transfer === 'srgb' ? [ColorFilter.MakeSRGBToLinearGamma()] : []),
    ColorFilter.MakeMatrix(colorMatrix),
    ColorFilter.MakeLinearToSRGBGamma(),
  ]);
};

const createConversionPaint = (
  graphics: Graphics,
  image: SkImage,
  profile: RgbProfile,
): SkPaint => {
  const { Skia, FilterMode, MipmapMode, TileMode } = graphics;
  const paint = Skia.Paint();
  withDisposal(createColorFilter(graphics, profile), (filter) =>
    paint.setColorFilter(filter),
  );
  const imageShader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  const { transfer } = profile;
  const shader =
    transfer === 'srgb'
      ? imageShader
      : withDisposal(imageShader, () =>
          createLinearShader(graphics, imageShader, transfer),
        );
  withDisposal(shader, () => paint.setShader(shader));
  return paint;
};

/**
 * Returns `image` in sRGB, over white. Native Skia surfaces have no color space, so Skia does not
 * convert by itself. The caller disposes the result.
 */
export const convertToSrgb = (
  graphics: Graphics,
  image: SkImage,
  profile: RgbProfile,
): SkImage => {
  const size = { width: image.width(), height: image.height() };
  const surface = createSurface(graphics, size);
  return withDisposal(surface, () =>
    withDisposal(createConversionPaint(graphics, image, profile), (paint) => {
      const canvas = surface.getCanvas();
      canvas.clear(graphics.Skia.Color('white'));
      canvas.drawPaint(paint);
      return surface.makeImageSnapshot();
    }),
  );
};
