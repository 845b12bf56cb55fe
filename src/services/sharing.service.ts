import { shareAsync } from 'expo-sharing';

import type { SharingService } from '@/types/services';

export const sharingService: SharingService = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
