import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import type { DeviceService } from '@/types/services';

const useLanguageTags = (): string[] => {
  const locales = useLocales();
  return useMemo(() => locales.map((locale) => locale.languageTag), [locales]);
};

export const deviceService: DeviceService = {
  appVersion: nativeApplicationVersion ?? '',
  createId: randomUUID,
  useLanguageTags,
};
