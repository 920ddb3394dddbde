import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { mergeConfig, preview } from 'vite';

import { spawnGoServer } from '../../../dev/servers/goServer.mjs';
import { createServerConfig, LOOPBACK_HOST } from '../../../dev/servers/viteConfig.mjs';
import { reserveDatastores } from './datastores.mjs';

const { E2E_BUILD_DIR, DEV_CHARGER_COUNT = '300' } = process.env;

async function findFreeAddresses(count) {
  const listeners = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(listeners.map(listener => once(listener, 'listening')));
  const addresses = listeners.map(listener => `${LOOPBACK_HOST}:${listener.address().port}`);
  await Promise.all(listeners.map(listener => once(listener.close(), 'close')));
  return addresses;
}

/**
 * The Go dev server on throwaway datastores, and the built preview in front of it. The Go server
 * runs after `startGoServer()`, and replays `snapshotDirectory` unless that is empty.
 */
export async function createBackend(snapshotDirectory) {
  const datastores = reserveDatastores();
  const [apiAddress, controlAddress] = await findFreeAddresses(2);
  const urls = { apiUrl: `http://${apiAddress}`, controlUrl: `http://${controlAddress}` };
  const logPath = join(E2E_BUILD_DIR, `${datastores.environment.REDIS_NAMESPACE}.log`);
  const logFile = await open(logPath, 'a');
  const previewServer = await preview(
    mergeConfig(createServerConfig({ port: 0, ...urls }), {
      configFile: false,
      logLevel: 'silent',
      build: { outDir: join(E2E_BUILD_DIR, 'preview') },
    }),
  );
  let goServer;

  async function stopGoServer() {
    await goServer?.stop();
    goServer = undefined;
  }

  return {
    ...urls,
    previewUrl: previewServer.resolvedUrls.local[0],
    logPath,
    /** Does nothing if the server is running. */
    async startGoServer() {
      goServer ??= spawnGoServer({
        outputDirectory: E2E_BUILD_DIR,
        environment: {
          ...datastores.environment,
          HTTP_ADDR: apiAddress,
          DEV_CONTROL_ADDR: controlAddress,
          DEV_CHARGER_COUNT,
          LTA_ACCOUNT_KEY: '',
          LTA_SNAPSHOT_DIR: snapshotDirectory,
        },
        stdio: ['ignore', logFile.fd, logFile.fd],
      });
      if (!(await goServer.waitUntilReady())) {
        throw new Error(`The Go dev server exited:\n${await readFile(logPath, 'utf8')}`);
      }
    },
    stopGoServer,
    async close() {
      await previewServer.close();
      await stopGoServer();
      await logFile.close();
      await datastores.remove();
    },
  };
}
