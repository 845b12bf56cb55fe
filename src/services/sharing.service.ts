import { shareAsync } from 'expo-sharing';

import type { SharedMimeType, SharingService } from '@/types/services';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'image/jpeg': 'public.jpeg',
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'text/plain': 'public.plain-text',
};

export const sharingService: SharingService = {
  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
};
