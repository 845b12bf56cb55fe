import { createReader, errors } from 'exifreader/core';
import { avif, gif, heic, jpeg, png, webp } from 'exifreader/formats';
import type { File } from 'expo-file-system';

import type { ColorSpace } from '@/types/color';
import type { Size } from '@/types/geometry';

import { readRange } from '../files/operations';
import { readEmbeddedProfile } from './embeddedProfile';
import { parseColorSpace } from './iccProfile';

/** Enough for the depth maps that some cameras store before a JPEG's frame header. */
const HEADER_BYTE_COUNT = 4e6;

const OPAQUE_FILE_TYPES = ['jpeg', 'heic'];

const FORMATS = [avif, gif, heic, jpeg, png, webp];

const sizeReader = createReader({ formats: FORMATS });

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

export const readColorSpace = (
  file: File,
  extension: 'jpg' | 'png',
): ColorSpace => {
  const profile = readEmbeddedProfile(readHeaderBytes(file), extension);
  return profile ? parseColorSpace(profile) : 'srgb';
};
