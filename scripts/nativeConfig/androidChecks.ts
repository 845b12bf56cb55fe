import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { getOutputPath, hasOutput, readOutput } from './prebuild';

const ANDROID_MAIN = 'android/app/src/main';

/** AsyncStorage, which holds the MRZ text, is in `database`. The images are in `file`. */
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const readManifest = (): Promise<AndroidConfig.Manifest.AndroidManifest> =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    getOutputPath(`${ANDROID_MAIN}/AndroidManifest.xml`),
  );

const readApplication =
  async (): Promise<AndroidConfig.Manifest.ManifestApplication> =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

const listPermissions = async (isRemoved: boolean): Promise<string[]> =>
  ((await readManifest()).manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

describe('Android', () => {
  it('declares only the permissions in use', async () => {
    assert.deepEqual(await listPermissions(false), [
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  it("removes the permissions that the libraries' manifests add", async () => {
    assert.deepEqual(await listPermissions(true), [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ]);
  });

  it('disables backups', async () => {
    const { $ } = await readApplication();
    assert.equal($['android:allowBackup'], 'false');
  });

  it('excludes all app data from cloud backup and device transfer', async () => {
    const { $ } = await readApplication();
    const resource = $['android:dataExtractionRules']?.replace('@', '');
    const rules = await XML.parseXMLAsync(
      readOutput(`${ANDROID_MAIN}/res/${resource}.xml`),
    );
    const exclude = BACKUP_DOMAINS.map((domain) => ({
      $: { domain, path: '.' },
    }));
    // The parser's objects have no prototype, which a strict comparison rejects.
    assert.deepEqual(structuredClone(rules['data-extraction-rules']), {
      'cloud-backup': [{ exclude }],
      'device-transfer': [{ exclude }],
    });
  });

  it("removes ML Kit's metrics transport", async () => {
    const { service } = await readApplication();
    const backend = service?.find(({ $ }) =>
      $['android:name'].endsWith('.TransportBackendDiscovery'),
    );
    assert.equal(backend?.$['tools:node'], 'remove');
  });

  it('sets the interface style to automatic', () => {
    const strings = readOutput(`${ANDROID_MAIN}/res/values/strings.xml`);
    assert.match(strings, /user_interface_style"[^>]*>automatic</);
  });

  it('has an adaptive icon with a monochrome layer', () => {
    const icon = readOutput(
      `${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`,
    );
    assert.match(icon, /<background.*<foreground.*<monochrome/s);
  });

  it('has a light and a dark splash image', () => {
    for (const qualifier of ['drawable-xxhdpi', 'drawable-night-xxhdpi']) {
      assert.ok(
        hasOutput(`${ANDROID_MAIN}/res/${qualifier}/splashscreen_logo.png`),
        qualifier,
      );
    }
  });
});
