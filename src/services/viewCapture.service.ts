import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureService } from '@/types/services';

const JPEG_QUALITY = 0.95;

export const viewCaptureService: ViewCaptureService = {
  captureView: async (view) => {
    // The default result is a file, which Android may put in external storage.
    const base64 = await captureRef(view, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      result: 'base64',
    });
    return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  },
};
