/** Runs `expo export` for both platforms and asserts on the contents and size of each bundle. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_MEGABYTES = 7;
const MAX_ASSET_MEGABYTES = 3;

/** Source map paths start at the project root. */
const DEVELOPMENT_SOURCE =
  /^\/(dev|bench|e2e)\/|\/node_modules\/(bingkai-dev|canvaskit-wasm|@vladmandic|@tensorflow)\//;

/** The Hermes compiler has no build for Arm Linux. */
const HAS_BYTECODE = !(
  process.platform === 'linux' && process.arch === 'arm64'
);

type Platform = (typeof PLATFORMS)[number];

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const outputDirectory = createTemporaryDirectory();

const readJson = <Content>(file: string): Content =>
  JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));

const readPlatformFiles = (platform: Platform): PlatformFiles =>
  readJson<{ fileMetadata: Record<Platform, PlatformFiles> }>('metadata.json')
    .fileMetadata[platform];

const listSources = (platform: Platform): string[] =>
  readJson<{ sources: string[] }>(`${readPlatformFiles(platform).bundle}.map`)
    .sources;

const getMegabytes = (files: string[]): number =>
  [...new Set(files)].reduce(
    (sum, file) => sum + statSync(path.join(outputDirectory, file)).size,
    0,
  ) / 1e6;

before(() =>
  runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_BYTECODE ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    PROJECT_ROOT,
  ),
);

for (const platform of PLATFORMS) {
  describe(platform, () => {
    it('contains the native services', () => {
      assert.ok(
        listSources(platform).includes('/src/services/billing.service.ts'),
      );
    });

    it('contains no development code', () => {
      const sources = listSources(platform).filter((source) =>
        DEVELOPMENT_SOURCE.test(source),
      );
      assert.deepEqual(sources, []);
    });

    it(
      `has at most ${MAX_BYTECODE_MEGABYTES} MB of bytecode`,
      { skip: !HAS_BYTECODE },
      (context) => {
        const megabytes = getMegabytes([readPlatformFiles(platform).bundle]);
        context.diagnostic(`${megabytes.toFixed(2)} MB`);
        assert.ok(megabytes <= MAX_BYTECODE_MEGABYTES, `${megabytes} MB`);
      },
    );

    it(`has at most ${MAX_ASSET_MEGABYTES} MB of assets`, (context) => {
      const { assets } = readPlatformFiles(platform);
      const megabytes = getMegabytes(assets.map((asset) => asset.path));
      context.diagnostic(`${megabytes.toFixed(2)} MB`);
      assert.ok(megabytes <= MAX_ASSET_MEGABYTES, `${megabytes} MB`);
    });
  });
}
