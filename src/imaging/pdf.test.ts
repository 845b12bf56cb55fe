import { drawImage } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';
import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

import { encodeJpeg } from './encode';
import { createPdf } from './pdf';

const LANDSCAPE = { width: 1600, height: 1126 };

const createJpeg = (size) => encodeJpeg(graphics, drawImage(size, 'teal'));

const readPdf = (bytes) =>
  PDFDocument.load(bytes, { throwOnInvalidObject: true });

const getImageStreams = (document) =>
  document.context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter(
      (object) =>
        object instanceof PDFRawStream &&
        object.dict.get(PDFName.of('Subtype')) === PDFName.of('Image'),
    );

const areBytesEqual = (first, second) => Buffer.compare(first, second) === 0;

describe('createPdf', () => {
  const jpegBytes = createJpeg(LANDSCAPE);

  it('writes one page', async () => {
    const document = await readPdf(await createPdf(jpegBytes, LANDSCAPE));
    expect(document.getPageCount()).toBe(1);
  });

  it('embeds the JPEG bytes unchanged', async () => {
    const document = await readPdf(await createPdf(jpegBytes, LANDSCAPE));
    const [stream] = getImageStreams(document);
    expect(areBytesEqual(stream.contents, jpegBytes)).toBe(true);
  });

  it('declares one JPEG image with the pixel size of the file', async () => {
    const document = await readPdf(await createPdf(jpegBytes, LANDSCAPE));
    const declarations = getImageStreams(document).map(({ dict }) =>
      ['Filter', 'Width', 'Height'].map((key) =>
        String(dict.get(PDFName.of(key))),
      ),
    );
    expect(declarations).toEqual([['/DCTDecode', '1600', '1126']]);
  });

  it.each([
    [LANDSCAPE, { width: 842, height: 593 }],
    [
      { width: 800, height: 1600 },
      { width: 421, height: 842 },
    ],
  ])('sets the page aspect ratio from size %j', async (size, expected) => {
    const document = await readPdf(await createPdf(createJpeg(size), size));
    expect(document.getPage(0).getSize()).toEqual(expected);
  });

  it('embeds a file of 2 MB', async () => {
    const paddedBytes = new Uint8Array(2_000_000).fill(1);
    paddedBytes.set(jpegBytes);
    const document = await readPdf(await createPdf(paddedBytes, LANDSCAPE));
    const [stream] = getImageStreams(document);
    expect(areBytesEqual(stream.contents, paddedBytes)).toBe(true);
  });

  it('rejects bytes that are not a JPEG', async () => {
    await expect(createPdf(Uint8Array.of(1, 2, 3), LANDSCAPE)).rejects.toThrow(
      'Invalid JPEG',
    );
  });
});
