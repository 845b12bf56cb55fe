import type { Size } from '@/types/geometry';

import { scaleToLongSide } from './geometry';

/** The long side of an A4 sheet in PDF points, so the page prints without scaling. */
const PAGE_LONG_SIDE = 842;

/** Writes a one-page PDF that `jpegBytes` fills, embedded without re-encoding. */
export const createPdf = async (
  jpegBytes: Uint8Array,
  size: Size,
): Promise<Uint8Array> => {
  // Evaluated on the first call, not at launch.
  const { pdf } = await import('tinypdf');
  const { width, height } = scaleToLongSide(size, PAGE_LONG_SIDE);
  const builder = pdf();
  builder.page(width, height, (page) =>
    page.image(jpegBytes, 0, 0, width, height),
  );
  return builder.build();
};
