import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** The directory is deleted when the process exits. */
export const createTemporaryDirectory = (): string => {
  const directory = mkdtempSync(path.join(tmpdir(), 'bingkai-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
};

/** Runs the Expo CLI without network access or prompts. Throws if the command fails. */
export const runExpo = (args: string[], projectDirectory: string): void => {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};
