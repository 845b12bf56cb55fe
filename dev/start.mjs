import { spawn } from 'node:child_process';
import { copyFileSync, cpSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const DEFAULT_PORT = 8081;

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

const copyStaticFiles = () => {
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

const isPortFree = (port) =>
  new Promise((resolve, reject) => {
    const server = createServer()
      .once('error', (error) =>
        error.code === 'EADDRINUSE' ? resolve(false) : reject(error),
      )
      .listen(port, () => server.close(() => resolve(true)));
  });

const findFreePort = async (port) =>
  (await isPortFree(port)) ? port : findFreePort(port + 1);

const port = process.env.PORT
  ? Number(process.env.PORT)
  : await findFreePort(DEFAULT_PORT);
if (!(await isPortFree(port))) {
  console.error(`PORT ${port} is in use. Set another PORT, or none.`);
  process.exit(1);
}

copyStaticFiles();

const expo = spawn(
  process.execPath,
  [
    resolveModule('expo/bin/cli'),
    'start',
    projectDirectory,
    '--localhost',
    '--port',
    `${port}`,
  ],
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
  process.on(signal, () => expo.kill('SIGTERM'));
}
expo.on('exit', (exitCode) => process.exit(exitCode ?? (expo.killed ? 0 : 1)));

console.log(`\nBingkai preview: http://localhost:${port}`);
console.log('The first load bundles the app, which takes about a minute.\n');
