import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import plist from '@expo/plist';

import { PROJECT_ROOT } from '../expoCli';
import { hasOutput, readOutput } from './prebuild';

const IOS_APP = 'ios/Bingkai';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const LANGUAGES = readdirSync(path.join(PROJECT_ROOT, 'src/i18n/locales'))
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

const readInfoPlist = (): ReturnType<typeof plist.parse> =>
  structuredClone(plist.parse(readOutput(`${IOS_APP}/Info.plist`)));

const readUsageTexts = (language: string): Map<string, string> => {
  const strings = readOutput(
    `${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`,
  );
  const entries = [...strings.matchAll(/^(\w+) = "(.+)";$/gm)];
  return new Map(entries.map(([, key = '', text = '']) => [key, text]));
};

describe('iOS', () => {
  it('declares a scene delegate, which iOS 27 requires', () => {
    const { UISceneConfigurations } =
      readInfoPlist().UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  it('does not start React Native in the app delegate', () => {
    const appDelegate = readOutput(`${IOS_APP}/AppDelegate.swift`);
    assert.match(
      appDelegate,
      /class AppDelegate.*ExpoReactNativeFactoryProvider/,
    );
    assert.doesNotMatch(appDelegate, /startReactNative/);
  });

  it('links GoogleMLKit 9', () => {
    assert.match(
      readOutput(
        'node_modules/@react-native-ml-kit/face-detection/RNMLKitFaceDetection.podspec',
      ),
      /"GoogleMLKit\/FaceDetection", "9\.0\.0"/,
    );
  });

  it("pins Google's domains, and no others, to an unmatchable key", () => {
    const pin = {
      NSIncludesSubdomains: true,
      NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': `${'A'.repeat(43)}=` }],
    };
    assert.deepEqual(readInfoPlist().NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSPinnedDomains: { 'googleapis.com': pin, 'google.com': pin },
    });
  });

  it('declares only the permissions in use', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(keys.sort(), USAGE_KEYS);
  });

  it('has the English usage texts in Info.plist', () => {
    const infoPlist = readInfoPlist();
    for (const [key, text] of readUsageTexts('en')) {
      assert.equal(infoPlist[key], text);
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

  it('excludes AsyncStorage, which holds the MRZ text, from backups', () => {
    assert.equal(readInfoPlist().RCTAsyncStorageExcludeFromBackup, true);
  });

  it('sets UIUserInterfaceStyle to Automatic', () => {
    assert.equal(readInfoPlist().UIUserInterfaceStyle, 'Automatic');
  });

  it('has a light, a dark and a tinted icon', () => {
    for (const variant of ['', '-dark', '-tinted']) {
      assert.ok(
        hasOutput(
          `${IOS_APP}/Images.xcassets/AppIcon.appiconset/App-Icon${variant}-1024x1024@1x.png`,
        ),
        `App-Icon${variant} is missing`,
      );
    }
  });

  it('has a light and a dark splash image', () => {
    for (const name of ['image', 'dark_image']) {
      assert.ok(
        hasOutput(
          `${IOS_APP}/Images.xcassets/SplashScreenLogo.imageset/${name}@3x.png`,
        ),
        name,
      );
    }
  });
});
