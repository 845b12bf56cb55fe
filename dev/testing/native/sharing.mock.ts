/** expo-sharing 57.0.27 */
import { readDiskFile } from './disk';
import { createState } from './state';

export const shareSheet = createState(() => ({
  sharedFiles: [] as { bytes: Uint8Array; mimeType: string }[],
}));

export const shareAsync = async (
  uri: string,
  { mimeType }: { mimeType: string },
): Promise<void> => {
  if (!uri.startsWith('file://')) {
    throw new Error('Only local file URLs are supported');
  }
  shareSheet.sharedFiles.push({ bytes: readDiskFile(uri), mimeType });
};
