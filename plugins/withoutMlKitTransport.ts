import type { ConfigPlugin } from 'expo/config-plugins';
import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

const SERVICE_NAME =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** GoogleDataTransport uploads to firebaselogging.googleapis.com and similar hosts. */
const BLOCKED_DOMAINS = ['googleapis.com', 'google.com'];

/** A SHA-256 digest of all zeros, which no public key has. */
const UNMATCHABLE_PIN = {
  NSIncludesSubdomains: true,
  NSPinnedLeafIdentities: [
    { 'SPKI-SHA256-BASE64': Buffer.alloc(32).toString('base64') },
  ],
};

/** App Transport Security refuses a pinned host whose key differs. StoreKit uses Apple's hosts. */
const withBlockedIosDomains: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults: infoPlist } = modConfig;
    infoPlist.NSAppTransportSecurity = {
      ...(infoPlist.NSAppTransportSecurity as object),
      NSPinnedDomains: Object.fromEntries(
        BLOCKED_DOMAINS.map((domain) => [domain, UNMATCHABLE_PIN]),
      ),
    };
    return modConfig;
  });

/** Without this service, Google's transport library finds no backend and drops the events. */
const withoutAndroidBackend: ConfigPlugin = (config) =>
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

/** ML Kit has no opt-out for its usage metrics, so this blocks their upload on both platforms. */
const withoutMlKitTransport: ConfigPlugin = (config) =>
  withPlugins(config, [withoutAndroidBackend, withBlockedIosDomains]);

export default withoutMlKitTransport;
