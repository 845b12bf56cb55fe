import { graphics } from '@dev/testing/graphics';
import { createImage } from '@dev/testing/passports/paint';

import { encodeJpeg } from './encode';

const noiseImage = createImage(graphics, {
  width: 200,
  height: 200,
  data: Uint8Array.from({ length: 200 * 200 * 4 }, (_, index) =>
    index % 4 === 3 ? 255 : Math.imul(index * index, 2654435761) >>> 24,
  ),
});
const encodeAtQuality = (quality) =>
  noiseImage.encodeToBytes(graphics.ImageFormat.JPEG, quality);

describe('encodeJpeg', () => {
  it('uses quality 90 when the file fits', () => {
    expect(encodeJpeg(graphics, noiseImage)).toEqual(encodeAtQuality(90));
  });

  it('steps down to the first quality that fits maxBytes', () => {
    const expected = encodeAtQuality(70);
    expect(encodeJpeg(graphics, noiseImage, expected.length)).toEqual(expected);
  });

  it('stops at quality 60', () => {
    expect(encodeJpeg(graphics, noiseImage, 1)).toEqual(encodeAtQuality(60));
  });
});
