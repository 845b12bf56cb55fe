import type { LinkingService } from '@/types/services';

interface FakeLinking extends LinkingService {
  readonly openedUrls: string[];
  openSettingsCount: number;
}

export const createFakeLinking = (onOpen?: () => void): FakeLinking => {
  const linking: FakeLinking = {
    openedUrls: [],
    openSettingsCount: 0,
    openSettings: async () => {
      linking.openSettingsCount += 1;
      onOpen?.();
    },
    openUrl: async (url) => {
      linking.openedUrls.push(url);
      onOpen?.();
    },
  };
  return linking;
};
