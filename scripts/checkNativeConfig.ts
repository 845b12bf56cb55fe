/** Runs `expo prebuild` on a temporary copy of the project and asserts on the native projects. */
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  symlinkSync,
} from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const IOS_APP = 'ios/Bingkai';
const ANDROID_MAIN = 'android/app/src/main';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const LANGUAGES = readdirSync(path.join(PROJECT_ROOT, 'src/i18n/locales')).map(
  (fileName) => path.basename(fileName, '.json'),
);

const directory = createTemporaryDirectory();

const readOutput = (file: string): string =>
  readFileSync(path.join(directory, file), 'utf8');

const assertOutputExists = (file: string): void =>
  assert.ok(existsSync(path.join(directory, file)), `${file} is missing`);

const readManifest = (): Promise<AndroidConfig.Manifest.AndroidManifest> =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(directory, ANDROID_MAIN, 'AndroidManifest.xml'),
  );

const listPermissions = async (isRemoved: boolean): Promise<string[]> =>
  ((await readManifest()).manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

const readUsageTexts = (language: string): Map<string, string> => {
  const strings = readOutput(
    `${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`,
  );
  const entries = [...strings.matchAll(/^(\w+) = "(.+)";$/gm)];
  return new Map(entries.map(([, key = '', text = '']) => [key, text]));
};

before(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], directory);
});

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

  it('removes the permissions that libraries would merge in', async () => {
    assert.deepEqual(await listPermissions(true), [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ]);
  });

  it('disables backups', () => {
    const manifest = readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);
    assert.match(manifest, /android:allowBackup="false"/);
  });

  it('excludes files and the database from device transfer', () => {
    const manifest = readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);
    const rules = readOutput(
      `${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`,
    );
    assert.match(manifest, /dataExtractionRules="@xml\/data_extraction_rules"/);
    assert.match(rules, /<device-transfer>.*"file".*"database"/s);
  });

  it("removes ML Kit's metrics transport", () => {
    const manifest = readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);
    assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
  });

  it('follows the system appearance', () => {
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
      assertOutputExists(
        `${ANDROID_MAIN}/res/${qualifier}/splashscreen_logo.png`,
      );
    }
  });
});

describe('iOS', () => {
  it('declares only the permissions in use', () => {
    const keys = readOutput(`${IOS_APP}/Info.plist`).match(
      /NS\w+UsageDescription/g,
    );
    assert.deepEqual(keys?.sort(), USAGE_KEYS);
  });

  it('has the English usage texts in Info.plist', () => {
    const infoPlist = readOutput(`${IOS_APP}/Info.plist`);
    for (const [key, text] of readUsageTexts('en')) {
      assert.ok(infoPlist.includes(text), `${key} differs from en.json`);
    }
  });

  for (const language of LANGUAGES) {
    it(`has every usage text in ${language}`, () => {
      assert.deepEqual([...readUsageTexts(language).keys()].sort(), USAGE_KEYS);
    });
  }

  it('excludes the projects directory from backups', () => {
    assert.match(
      readOutput(`${IOS_APP}/AppDelegate.swift`),
      /didFinishLaunching.*"projects".*isExcludedFromBackup = true/s,
    );
  });

  it('follows the system appearance', () => {
    assert.match(
      readOutput(`${IOS_APP}/Info.plist`),
      /UIUserInterfaceStyle<\/key>\s*<string>Automatic</,
    );
  });

  it('has a light, a dark and a tinted icon', () => {
    for (const variant of ['', '-dark', '-tinted']) {
      assertOutputExists(
        `${IOS_APP}/Images.xcassets/AppIcon.appiconset/App-Icon${variant}-1024x1024@1x.png`,
      );
    }
  });

  it('has a light and a dark splash image', () => {
    for (const name of ['image', 'dark_image']) {
      assertOutputExists(
        `${IOS_APP}/Images.xcassets/SplashScreenLogo.imageset/${name}@3x.png`,
      );
    }
  });
});
