import type { Size } from '@/types/geometry';
import type { LibraryPhoto } from '@/types/services';

export type SampleId = 'portrait' | 'passport' | 'landscape' | 'group';

export const SAMPLES: Record<SampleId, { fileName: string; size: Size }> = {
  portrait: { fileName: 'portrait.jpg', size: { width: 1200, height: 1600 } },
  passport: {
    fileName: 'passport-booklet.jpg',
    size: { width: 1500, height: 2000 },
  },
  landscape: { fileName: 'landscape.jpg', size: { width: 1600, height: 1200 } },
  group: { fileName: 'group.jpg', size: { width: 2000, height: 1500 } },
};

export const SAMPLE_IDS = Object.keys(SAMPLES) as SampleId[];

const NEWEST_PHOTO_TIME = Date.UTC(2026, 11, 15, 12);

/** A library of any size spans four years. */
const LIBRARY_TIME_SPAN_MS = 4 * 365 * 24 * 60 * 60 * 1000;

export const createSamplePhoto = (
  baseUri: string,
  id: SampleId,
): LibraryPhoto => ({
  id,
  uri: `${baseUri}/${SAMPLES[id].fileName}`,
  origin: 'library',
  size: SAMPLES[id].size,
  takenAt: NEWEST_PHOTO_TIME,
});

/** Repeats the samples up to `photoCount`. A repetition has an id such as `portrait-1`. */
export const createSamplePhotos = (
  baseUri: string,
  photoCount = SAMPLE_IDS.length,
): LibraryPhoto[] => {
  const photos = SAMPLE_IDS.map((id) => createSamplePhoto(baseUri, id));
  const cycleCount = Math.ceil(photoCount / photos.length);
  return Array.from({ length: cycleCount }, (_, cycle) =>
    photos.map((photo) =>
      cycle === 0 ? photo : { ...photo, id: `${photo.id}-${cycle}` },
    ),
  )
    .flat()
    .slice(0, photoCount)
    .map((photo, index) => ({
      ...photo,
      takenAt:
        NEWEST_PHOTO_TIME -
        Math.round((index / photoCount) * LIBRARY_TIME_SPAN_MS),
    }));
};
