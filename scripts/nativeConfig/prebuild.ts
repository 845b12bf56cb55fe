import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  symlinkSync,
} from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from '../expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const outputDirectory = createTemporaryDirectory();

export const getOutputPath = (file: string): string =>
  path.join(outputDirectory, file);

export const hasOutput = (file: string): boolean =>
  existsSync(getOutputPath(file));

export const readOutput = (file: string): string =>
  readFileSync(getOutputPath(file), 'utf8');

/** Lists the generated files of both platforms whose path matches `pattern`. */
export const listOutputs = (pattern: RegExp): string[] =>
  ['android', 'ios']
    .flatMap((platform) =>
      readdirSync(getOutputPath(platform), {
        recursive: true,
        encoding: 'utf8',
      }).map((file) => path.join(platform, file)),
    )
    .filter((file) => pattern.test(file));

/** Generates both native projects in a temporary copy of the project. */
export const runPrebuild = (): void => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), getOutputPath(input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    getOutputPath('node_modules'),
  );
  runExpo(['prebuild', '--no-install'], outputDirectory);
};
