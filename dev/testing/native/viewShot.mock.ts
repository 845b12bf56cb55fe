/** react-native-view-shot 5.1.0 */
import type { CaptureOptions } from 'react-native-view-shot';

import { disk, getCacheUri } from './disk';
import { createImageFile } from './imageFiles';

export const VIEW_SIZE = { width: 120, height: 180 };

export const captureRef = async (
  _view: unknown,
  { format = 'png', result = 'tmpfile' }: CaptureOptions,
): Promise<string> => {
  const bytes = createImageFile(VIEW_SIZE, format === 'jpg' ? 'jpeg' : 'png');
  if (result === 'base64') return Buffer.from(bytes).toString('base64');
  const uri = `${getCacheUri()}ReactNative-snapshot-image.${format}`;
  disk.files.set(uri, bytes);
  return uri;
};
