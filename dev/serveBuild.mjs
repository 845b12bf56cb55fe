/** Exports a production build of the preview to dist/ and serves it on `PORT`. */
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import serveStatic from 'serve-static';

import { spawnExpo } from './expoCli.mjs';

const outputDirectory = fileURLToPath(new URL('../dist', import.meta.url));

const [exitCode] = await once(
  spawnExpo('export', ['--no-minify', '--output-dir', outputDirectory]),
  'exit',
);
if (exitCode !== 0) process.exit(1);

const serveFile = serveStatic(outputDirectory);

// Any other path is a route of the app, for which `expo serve` would return 404.
const serveIndex = (response) =>
  createReadStream(join(outputDirectory, 'index.html')).pipe(
    response.setHeader('Content-Type', 'text/html'),
  );

createServer((request, response) =>
  serveFile(request, response, () => serveIndex(response)),
).listen(Number(process.env.PORT), 'localhost');
