import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { Platform, type PlatformIOSStatic } from 'react-native';

import type { DeviceService } from '@/types/services';

const useLanguageTags = (): string[] => {
  const locales = useLocales();
  return useMemo(() => locales.map((locale) => locale.languageTag), [locales]);
};

/** On iOS, React Native reports only the kind of device, such as `phone`. */
const describeDevice = (): string => {
  if (Platform.OS === 'android') {
    const { Release, Manufacturer, Model } = Platform.constants;
    return `Android ${Release}, ${Manufacturer} ${Model}`;
  }
  const { systemName, osVersion, interfaceIdiom } = (
    Platform as PlatformIOSStatic
  ).constants;
  return `${systemName} ${osVersion}, ${interfaceIdiom}`;
};

export const deviceService: DeviceService = {
  appVersion: nativeApplicationVersion ?? '',
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  description: describeDevice(),
  createId: randomUUID,
  useLanguageTags,
};
