import { graphics } from '@dev/testing/graphics';

import { encodeJpeg } from './encode';

const createNoiseImage = () => {
  const { Skia, AlphaType, ColorType } = graphics;
  const pixels = Uint8Array.from({ length: 200 * 200 * 4 }, (_, index) =>
    index % 4 === 3 ? 255 : Math.imul(index * index, 2654435761) >>> 24,
  );
  return Skia.Image.MakeImage(
    {
      width: 200,
      height: 200,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    },
    Skia.Data.fromBytes(pixels),
    200 * 4,
  );
};

const image = createNoiseImage();
const encodeAtQuality = (quality) =>
  image.encodeToBytes(graphics.ImageFormat.JPEG, quality);

describe('encodeJpeg', () => {
  it('uses quality 90 when the file fits', () => {
    expect(encodeJpeg(graphics, image)).toEqual(encodeAtQuality(90));
  });

  it('steps down to the first quality that fits maxBytes', () => {
    const expected = encodeAtQuality(70);
    expect(encodeJpeg(graphics, image, expected.length)).toEqual(expected);
  });

  it('stops at quality 60', () => {
    expect(encodeJpeg(graphics, image, 1)).toEqual(encodeAtQuality(60));
  });
});
