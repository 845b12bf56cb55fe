import { spawn } from 'node:child_process';
import { copyFileSync, cpSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Files that the browser loads by URL, outside the bundle. */
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm.wasm',
  '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm',
  '@vladmandic/face-api/dist/face-api.js',
  '@vladmandic/face-api/model/tiny_face_detector_model.bin',
  '@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json',
  '@vladmandic/face-api/model/face_landmark_68_model.bin',
  '@vladmandic/face-api/model/face_landmark_68_model-weights_manifest.json',
];

const { resolve: resolveModule } = createRequire(import.meta.url);
const projectDirectory = dirname(fileURLToPath(import.meta.url));

const copyVendorFiles = () => {
  const outputDirectory = join(projectDirectory, 'public/vendor');
  mkdirSync(outputDirectory, { recursive: true });
  for (const file of VENDOR_FILES) {
    copyFileSync(resolveModule(file), join(outputDirectory, basename(file)));
  }
  cpSync(join(projectDirectory, 'samples'), join(outputDirectory, 'samples'), {
    recursive: true,
    filter: (path) => !path.endsWith('.ts'),
  });
};

/** Runs `command` of the Expo CLI on dev/, offline. The child process ends with this one. */
export const spawnExpo = (command, options) => {
  copyVendorFiles();
  const expo = spawn(
    process.execPath,
    [resolveModule('expo/bin/cli'), command, ...options, projectDirectory],
    {
      // NativeWind's Tailwind process looks for its config in the working directory.
      cwd: dirname(projectDirectory),
      // Without a terminal on stdin, Expo never prompts.
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Without it, Expo downloads React Native DevTools even when offline.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      expo.kill('SIGTERM');
      process.exit();
    });
  }
  return expo;
};
