import '@dev/testing/native/install';

import { drawImage, readRgb } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';
import { ICC_PROFILES } from '@dev/testing/native/iccProfiles';
import {
  createImageFile,
  decodeImageFile,
} from '@dev/testing/native/imageFiles';
import { encoder } from '@dev/testing/native/imageManipulator.mock';
import { addAsset } from '@dev/testing/native/mediaLibrary.mock';

import { decodeImage } from '@/imaging/decode';
import { colorSpaceSchema } from '@/stores/color.schema';

import { fileSystemService } from './fileSystem.service';
import { createImageImportService } from './imageImport.service';

const SIZE = { width: 200, height: 200 };
const SKIN_TONE = 'rgb(190, 150, 120)';

const importWithProfile = async (profile, format) => {
  encoder.profile = profile;
  const bytes = createImageFile(SIZE, format, drawImage(SIZE, SKIN_TONE));
  const { id } = addAsset({ bytes, filename: `portrait.${format}` });
  const { path, colorSpace } = await createImageImportService().importImage(
    { uri: id, origin: 'library', size: SIZE },
    'projects/source',
  );
  return { file: await fileSystemService.readFile(path), colorSpace };
};

/**
 * Returns a PNG of the values that the decoder passes to a phone's surface, which has no color
 * space. CanvasKit's surfaces are sRGB, so they would convert `file` by themselves.
 */
const removeColorSpace = (file) => {
  const { ref: image } = decodeImageFile(file) as never as { ref };
  const [red, green, blue] = image.readPixels(0, 0, {
    ...image.getImageInfo(),
    colorType: global.CanvasKit.ColorType.RGBA_8888,
    colorSpace: image.getColorSpace(),
  });
  return drawImage(SIZE, `rgb(${red}, ${green}, ${blue})`).encodeToBytes();
};

describe.each(['jpeg', 'png'])('a %s copy', (format) => {
  it.each(Object.keys(ICC_PROFILES))(
    'in %s decodes to the color that Skia computes from its profile',
    async (name) => {
      const { file, colorSpace } = await importWithProfile(
        ICC_PROFILES[name],
        format,
      );
      const expected = readRgb(decodeImageFile(file)!, 0, 0);

      const image = decodeImage(graphics, removeColorSpace(file), colorSpace);

      expect(readRgb(image, 0, 0)).toEqual(
        expected.map((level) => expect.closeTo(level, -0.5)),
      );
    },
  );
});

it.each(['sRGB', 'sRGB with a tabulated curve'])(
  'reports %s as srgb',
  async (name) => {
    const { colorSpace } = await importWithProfile(ICC_PROFILES[name], 'jpeg');

    expect(colorSpace).toBe('srgb');
  },
);

it('reports a color space that the stored format preserves', async () => {
  const { colorSpace } = await importWithProfile(
    ICC_PROFILES['Adobe RGB'],
    'jpeg',
  );

  const stored = colorSpaceSchema.parse(JSON.parse(JSON.stringify(colorSpace)));

  expect(stored).toEqual(colorSpace);
});
