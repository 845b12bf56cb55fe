import { createReader, errors } from 'exifreader/core';
import { avif, gif, heic, jpeg, png, webp } from 'exifreader/formats';
import { icc } from 'exifreader/groups';
import type { File } from 'expo-file-system';
import { unzlibSync } from 'fflate';

import type { ColorSpace } from '@/types/color';
import type { Size } from '@/types/geometry';

import { readRange } from '../files/operations';

/** Enough for the depth maps that some cameras store before a JPEG's frame header. */
const HEADER_BYTE_COUNT = 4e6;

const OPAQUE_FILE_TYPES = ['jpeg', 'heic'];

const FORMATS = [avif, gif, heic, jpeg, png, webp];

const sizeReader = createReader({ formats: FORMATS });

const profileReader = createReader({
  formats: [jpeg, png],
  groups: [icc],
  // A PNG's profile is compressed, and Hermes has no DecompressionStream.
  decompress: { deflate: async (data) => unzlibSync(data) },
});

export interface ImageHeader {
  /** The stored size, before any EXIF rotation; null where the reader cannot find it. */
  size: Size | null;
  mayBeTransparent: boolean;
}

const readHeaderBytes = (file: File): Uint8Array =>
  readRange(file, 0, HEADER_BYTE_COUNT);

export const readImageHeader = async (file: File): Promise<ImageHeader> => {
  try {
    const tags = await sizeReader.load(readHeaderBytes(file), {
      expanded: false,
    });
    const width = tags['Image Width']?.value;
    const height = tags['Image Height']?.value;
    return {
      size: width && height ? { width, height } : null,
      mayBeTransparent: !OPAQUE_FILE_TYPES.includes(tags.FileType?.value ?? ''),
    };
  } catch (error) {
    if (!(error instanceof errors.UnsupportedFormatError)) throw error;
    // The system decodes more formats than the reader knows, such as BMP and TIFF.
    return { size: null, mayBeTransparent: true };
  }
};

/** Reads the ICC profile of a JPEG or PNG. Encoders differ in how they word "Display P3". */
export const readColorSpace = async (file: File): Promise<ColorSpace> => {
  const tags = await profileReader.load(readHeaderBytes(file));
  const description = tags.icc?.['ICC Description']?.description;
  return description?.includes('P3') ? 'display-p3' : 'srgb';
};
