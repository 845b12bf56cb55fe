import { useCallback, useEffect, useRef, useState } from 'react';

import type { LibraryAlbum, LibraryPhoto } from '@/types/services';

import { useActionContext } from './useActionContext';
import { useAppStateChange } from './useAppStateChange';

const PAGE_SIZE = 120;

export interface LibraryFilter {
  album: LibraryAlbum | null;
  /** The list starts at the end of this year and continues into earlier ones. */
  year: number | null;
}

interface PhotoPages {
  status: 'loading' | 'loaded' | 'failed';
  photos: LibraryPhoto[];
  /** Null after the last page. */
  nextOffset: number | null;
}

interface LibraryPhotos extends PhotoPages {
  loadNextPage(): void;
  reloadPhotos(): void;
}

/** A photo added between two requests shifts the offsets and repeats a photo. */
const appendNewPhotos = (
  photos: LibraryPhoto[],
  page: LibraryPhoto[],
): LibraryPhoto[] => {
  const knownIds = new Set(photos.map(({ id }) => id));
  return photos.concat(page.filter(({ id }) => !knownIds.has(id)));
};

/**
 * Pages through the library, and reloads when it changes or the app returns to the foreground.
 * Remount the caller when the filter changes.
 */
export const useLibraryPhotos = ({
  album,
  year,
}: LibraryFilter): LibraryPhotos => {
  const { errorLog, photoLibrary } = useActionContext().services;
  const [pages, setPages] = useState<PhotoPages>({
    status: 'loading',
    photos: [],
    nextOffset: null,
  });
  const pendingRequest = useRef<Promise<unknown> | null>(null);
  const loadedCount = useRef(0);

  const loadPhotos = useCallback(
    (offset: number, limit: number) => {
      const request = photoLibrary.listPhotos({
        offset,
        limit,
        albumId: album?.id,
        before: year === null ? undefined : new Date(year + 1, 0).getTime(),
      });
      pendingRequest.current = request;
      const finishRequest = (
        updatePages: (previous: PhotoPages) => PhotoPages,
      ): void => {
        if (pendingRequest.current !== request) return;
        pendingRequest.current = null;
        setPages(updatePages);
      };
      request.then(
        (page) => {
          loadedCount.current = offset + page.length;
          finishRequest(({ photos }) => ({
            status: 'loaded',
            photos: appendNewPhotos(offset === 0 ? [] : photos, page),
            nextOffset: page.length < limit ? null : offset + limit,
          }));
        },
        (error: unknown) => {
          errorLog.recordError('listPhotos', error);
          finishRequest((previous) => ({ ...previous, status: 'failed' }));
        },
      );
    },
    [errorLog, photoLibrary, album, year],
  );

  // A reload covers as many photos as are loaded, which keeps the scroll position.
  const reloadPhotos = useCallback(
    () => loadPhotos(0, Math.max(PAGE_SIZE, loadedCount.current)),
    [loadPhotos],
  );

  useEffect(() => {
    reloadPhotos();
    return photoLibrary.addChangeListener(reloadPhotos);
  }, [photoLibrary, reloadPhotos]);

  useAppStateChange((appState) => appState === 'active' && reloadPhotos());

  const loadNextPage = (): void => {
    if (pages.nextOffset !== null && !pendingRequest.current)
      loadPhotos(pages.nextOffset, PAGE_SIZE);
  };

  return { ...pages, loadNextPage, reloadPhotos };
};
