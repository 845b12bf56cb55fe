import { Linking } from 'react-native';

import { linkingService } from './linking.service';

it('opens the system settings', async () => {
  await linkingService.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens a URL', async () => {
  await linkingService.openUrl('https://example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});
