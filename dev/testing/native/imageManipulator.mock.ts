/** expo-image-manipulator 57.0.23 */
import { randomUUID } from 'node:crypto';

import type { Size } from '@/types/geometry';

import type { Bitmap } from './bitmap';
import { decodeBitmap, SharedObject } from './bitmap';
import {
  createFullDiskError,
  disk,
  getCacheUri,
  IS_IOS,
  readDiskFile,
} from './disk';
import type { FileFormat } from './imageFiles';
import { addColorProfile, createImageFile } from './imageFiles';
import { loadPhotosAsset } from './mediaLibrary.mock';
import { createState } from './state';

export const encoder = createState(() => ({
  /** The ICC profile that saved files carry. */
  profile: null as Buffer | null,
}));

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** iOS writes atomically or throws. Android ignores a failed encoder and keeps the partial file. */
const saveBitmap = ({ width, height, content }: Bitmap, format: FileFormat) => {
  let file = createImageFile({ width, height }, format, content);
  if (encoder.profile) {
    file = addColorProfile(file, format, encoder.profile);
  }
  if (IS_IOS && file.length > disk.writableBytes) throw createFullDiskError();
  const uri = `${getCacheUri()}ImageManipulator/${randomUUID()}.${format}`;
  disk.files.set(uri, file.slice(0, disk.writableBytes));
  return { uri, width, height };
};

const loadBitmap = (source: string | Bitmap): Bitmap => {
  if (typeof source !== 'string') return source;
  return decodeBitmap(
    source.startsWith('ph://') ? loadPhotosAsset(source) : readDiskFile(source),
  );
};

class Context extends SharedObject {
  private size: Size | null = null;

  constructor(private readonly source: string | Bitmap) {
    super();
  }

  resize(size: Size): this {
    this.size = size;
    return this;
  }

  async renderAsync() {
    const { width, height, content } = loadBitmap(this.source);
    const bitmap = { width, height, content, ...this.size };
    return Object.assign(new SharedObject(), bitmap, {
      saveAsync: async ({ format }: { format: FileFormat }) =>
        saveBitmap(bitmap, format),
    });
  }
}

export const ImageManipulator = {
  manipulate: (source: string | Bitmap) => new Context(source),
};
