import * as Linking from 'expo-linking';

import type { LinkingService } from '@/types/services';

export const linkingService: LinkingService = {
  openSettings: () => Linking.openSettings(),
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
};
