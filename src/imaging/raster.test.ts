import { createPaint, drawImage, getRgb } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';

import { createTranslationMatrix } from './matrix';
import { readPixels, samplePixels, withDisposal } from './raster';

describe('withDisposal', () => {
  it('returns the result and disposes the resource', () => {
    const resource = { value: 7, dispose: jest.fn() };
    expect(withDisposal(resource, ({ value }) => value)).toBe(7);
    expect(resource.dispose).toHaveBeenCalledTimes(1);
  });

  it('disposes the resource when the callback throws', () => {
    const resource = { dispose: jest.fn() };
    const throwError = () => {
      throw new Error('read failed');
    };
    expect(() => withDisposal(resource, throwError)).toThrow('read failed');
    expect(resource.dispose).toHaveBeenCalledTimes(1);
  });
});

describe('readPixels', () => {
  it('returns channels in RGBA order', () => {
    const image = drawImage({ width: 1, height: 1 }, '#102030');
    expect([...readPixels(graphics, image).data]).toEqual([16, 32, 48, 255]);
  });
});

describe('samplePixels', () => {
  const image = drawImage({ width: 10, height: 10 }, 'blue', (canvas) =>
    canvas.drawRect({ x: 0, y: 0, width: 2, height: 2 }, createPaint('red')),
  );
  const pixels = samplePixels(graphics, image, {
    matrix: createTranslationMatrix(5, 3),
    size: { width: 20, height: 15 },
  });

  it('maps input pixels through the matrix', () => {
    expect(getRgb(pixels, 5, 3)).toEqual([255, 0, 0]);
    expect(getRgb(pixels, 7, 3)).toEqual([0, 0, 255]);
  });

  it('fills the area outside the input with white', () => {
    expect(getRgb(pixels, 4, 3)).toEqual([255, 255, 255]);
  });
});
