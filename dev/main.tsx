import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ComponentType, lazy, Suspense, useEffect } from 'react';

import { readLaunchOptions } from './browser/launchOptions';
import { Shell } from './shell/Shell';

/** The smallest window that fits the phone frame and the control panel. */
const DESKTOP_QUERY = '(min-width: 860px) and (min-height: 520px)';

const launchOptions = readLaunchOptions();

const isDesktop =
  window.parent === window && window.matchMedia(DESKTOP_QUERY).matches;

const PhoneApp = lazy<ComponentType>(async () => {
  // Skia reads the global CanvasKit when it is imported, so nothing above may import Skia.
  Object.assign(globalThis, { CanvasKit: await window.CanvasKitInit() });
  const { loadPhoneApp } = await import('./browser/loadPhoneApp');
  return { default: await loadPhoneApp(launchOptions) };
});

const Preview = () => {
  useEffect(() => document.getElementById('loading')?.remove(), []);
  return isDesktop ? <Shell launchOptions={launchOptions} /> : <PhoneApp />;
};

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
