import { create } from 'zustand';

import type { DeviceService } from '@/types/services';

import { version } from '../package.json';

interface FakeDeviceOptions {
  platform: DeviceService['platform'];
  languageTags: string[];
  createId: () => string;
}

interface FakeDevice extends DeviceService {
  /** Changes the system languages and renders the components that read them. */
  setLanguageTags(languageTags: string[]): void;
}

export const createFakeDevice = ({
  platform,
  languageTags,
  createId,
}: FakeDeviceOptions): FakeDevice => {
  const useLanguageStore = create(() => ({ languageTags }));
  return {
    appVersion: version,
    platform,
    description: `Fake ${platform} device`,
    createId,
    useLanguageTags: () => useLanguageStore((state) => state.languageTags),
    setLanguageTags: (tags) =>
      useLanguageStore.setState({ languageTags: tags }),
  };
};
