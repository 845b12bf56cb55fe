import type { ViewCaptureService } from '@/types/services';

interface FakeViewCapture extends ViewCaptureService {
  captureCount: number;
}

/** Returns `jpegBytes` for any mounted view, since Jest draws no views. */
export const createFakeViewCapture = (
  jpegBytes: Uint8Array,
): FakeViewCapture => {
  const viewCapture: FakeViewCapture = {
    captureCount: 0,
    captureView: async (view) => {
      if (!view.current) throw new Error('view.current is null');
      viewCapture.captureCount += 1;
      return jpegBytes;
    },
  };
  return viewCapture;
};
