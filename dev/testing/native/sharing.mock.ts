/** expo-sharing 57.0.27 */
import { disk } from './disk';
import { createState } from './state';

export const shareSheet = createState(() => ({ sharedUris: [] as string[] }));

/** Resolves when the sheet closes, with or without a target. */
export const shareAsync = async (uri: string): Promise<void> => {
  if (!uri.startsWith('file://') || !disk.files.has(uri)) {
    throw new Error(`No local file at ${uri}`);
  }
  shareSheet.sharedUris.push(uri);
};
