import { AppError } from '@/types/errors';
import type { Size } from '@/types/geometry';

export const MAX_SOURCE_LONG_SIDE = 4000;
export const MIN_SOURCE_SIDE = 100;
export const MAX_FILE_MEGABYTES = 100;

export const assertFileSize = (byteCount: number): void => {
  if (byteCount === 0) throw new AppError('emptyFile', 'byteCount is 0');
  if (byteCount > MAX_FILE_MEGABYTES * 1e6) {
    throw new AppError(
      'fileTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_FILE_MEGABYTES} MB`,
    );
  }
};

export const assertImageSize = (
  { width, height }: Size,
  maxPixelCount: number,
): void => {
  if (Math.min(width, height) < MIN_SOURCE_SIDE) {
    throw new AppError(
      'imageTooSmall',
      `${width}x${height} has a side under ${MIN_SOURCE_SIDE} px`,
    );
  }
  if (width * height > maxPixelCount) {
    throw new AppError(
      'imageTooLarge',
      `${width}x${height} exceeds maxPixelCount ${maxPixelCount}`,
    );
  }
};
