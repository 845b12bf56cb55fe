import type { ComponentType } from 'react';

import { App } from '@/App';

import { createBrowserFakes } from './createBrowserFakes';
import { clearAllData, clearAppData } from './database';
import { notifyPreviewChange } from './events';
import { injectFaults } from './injectFaults';
import type { LaunchOptions } from './launchOptions';
import { createPreviewApi } from './previewApi';

/** Builds the fake services and returns the app with them injected. */
export const loadPhoneApp = async ({
  controls,
  actions,
}: LaunchOptions): Promise<ComponentType> => {
  if (actions.includes('erase')) await clearAllData();
  if (actions.includes('reinstall')) await clearAppData();

  const fakes = await createBrowserFakes(controls.os);
  const preview = await createPreviewApi(fakes, controls);
  if (actions.includes('approvePurchase')) {
    await preview.approvePendingPurchase();
  }
  window.addEventListener('languagechange', () =>
    fakes.device.setLanguageTags([...navigator.languages]),
  );
  window.preview = preview;
  notifyPreviewChange();

  const services = injectFaults(fakes, preview.getControls);
  const PhoneApp = () => <App services={services} />;
  return PhoneApp;
};
