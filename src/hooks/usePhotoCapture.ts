import type { RefObject } from 'react';

import { AppError } from '@/types/errors';
import type { PhotoSource, ViewfinderHandle } from '@/types/services';

import { useActionContext } from './useActionContext';

/** Returns a function that captures a photo. On a camera failure it calls `onUnavailable` and returns null. */
export const usePhotoCapture = (
  viewfinderRef: RefObject<ViewfinderHandle | null>,
  onUnavailable: () => void,
): (() => Promise<PhotoSource | null>) => {
  const { errorLog, haptics } = useActionContext().services;

  return async () => {
    haptics.playFeedback('shutter');
    try {
      return (await viewfinderRef.current?.capturePhoto()) ?? null;
    } catch (error) {
      // An `AppError`, such as `storageFull`, has its own message and leaves the camera usable.
      if (error instanceof AppError) throw error;
      errorLog.recordError('camera.capture', error);
      onUnavailable();
      return null;
    }
  };
};
