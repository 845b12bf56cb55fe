import '@dev/testing/native/install';

import { renderHook } from '@testing-library/react-native';

import { deviceService } from './device.service';

it('reports the version of the installed app', () => {
  expect(deviceService.appVersion).toBe('1.2.3');
});

it('creates a new id on each call', () => {
  expect(deviceService.createId()).not.toBe(deviceService.createId());
});

it('returns the language tags in order of preference', () => {
  const { result } = renderHook(deviceService.useLanguageTags);

  expect(result.current).toEqual(['en-AU', 'id-ID']);
});
