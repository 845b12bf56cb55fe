import { createServer } from 'node:net';

import { spawnExpo } from './expoCli.mjs';

const DEFAULT_PORT = 8081;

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

const expo = spawnExpo('start', ['--localhost', '--port', `${port}`]);
expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));

console.log(`\nBingkai preview: http://localhost:${port}`);
console.log('The first load bundles the app, which takes about a minute.\n');
