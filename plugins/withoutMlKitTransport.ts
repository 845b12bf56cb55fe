import type { ConfigPlugin } from 'expo/config-plugins';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const SERVICE_NAME =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit has no opt-out for its usage metrics. Without this service, Google's transport library
 * finds no backend and drops the events.
 */
const withoutMlKitTransport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(
      ensureToolsAvailable(modConfig.modResults),
    );
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    const attributes = { 'android:name': SERVICE_NAME, 'tools:node': 'remove' };
    application.service = [...otherServices, { $: attributes }];
    return modConfig;
  });

export default withoutMlKitTransport;
