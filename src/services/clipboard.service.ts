import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '@/types/services';

export const clipboardService: ClipboardService = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
};
