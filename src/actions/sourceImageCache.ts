import type { SkImage } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/helpers/scheduling';
import { decodeImage } from '@/imaging/decode';
import { AppError } from '@/types/errors';
import type { ProjectSource } from '@/types/project';
import type { Services } from '@/types/services';

type SourceFile = Pick<ProjectSource, 'sourcePath' | 'sourceColorSpace'>;

interface SourceImageLease {
  image: Promise<SkImage>;
  release(): void;
}

/**
 * Shares one decoded image (up to 64 MB) between the editor, detection and rendering, and
 * disposes it when the last of them releases it.
 */
export interface SourceImageCache {
  retainImage(source: SourceFile): SourceImageLease;
  withImage<Result>(
    source: SourceFile,
    readImage: (image: SkImage) => Result | Promise<Result>,
  ): Promise<Result>;
}

export const createSourceImageCache = ({
  errorLog,
  fileSystem,
  graphics,
}: Services): SourceImageCache => {
  const entries = new Map<
    string,
    { image: Promise<SkImage>; leaseCount: number }
  >();

  const loadImage = async ({
    sourcePath,
    sourceColorSpace,
  }: SourceFile): Promise<SkImage> => {
    if (!(await fileSystem.hasFile(sourcePath))) {
      throw new AppError(
        'sourceMissing',
        `No file at sourcePath ${sourcePath}`,
      );
    }
    const bytes = await fileSystem.readFile(sourcePath);
    await yieldToEventLoop();
    return decodeImage(graphics, bytes, sourceColorSpace);
  };

  const retainImage = (source: SourceFile): SourceImageLease => {
    const entry = entries.get(source.sourcePath) ?? {
      image: loadImage(source),
      leaseCount: 0,
    };
    entries.set(source.sourcePath, entry);
    entry.leaseCount += 1;
    return {
      image: entry.image,
      release: () => {
        entry.leaseCount -= 1;
        if (entry.leaseCount > 0) return;
        entries.delete(source.sourcePath);
        entry.image.then(
          (image) => image.dispose(),
          (error: unknown) => errorLog.recordError('decodeSource', error),
        );
      },
    };
  };

  return {
    retainImage,
    withImage: async (source, readImage) => {
      const lease = retainImage(source);
      try {
        return await readImage(await lease.image);
      } finally {
        lease.release();
      }
    },
  };
};
