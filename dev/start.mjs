import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { createServer, mergeConfig } from 'vite';

import { buildGoServer, spawnGoServer } from './servers/goServer.mjs';
import { createCompilerConfig, createServerConfig, LOOPBACK_HOST } from './servers/viteConfig.mjs';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../build', import.meta.url));

const {
  PREVIEW_PORT = '5173',
  HTTP_ADDR = `${LOOPBACK_HOST}:8080`,
  DEV_CONTROL_ADDR = `${LOOPBACK_HOST}:8090`,
} = process.env;

async function startPreview() {
  const preview = await createServer(
    mergeConfig(
      createCompilerConfig({ isDevelopment: true }),
      createServerConfig({
        port: Number(PREVIEW_PORT),
        apiUrl: `http://${HTTP_ADDR}`,
        controlUrl: `http://${DEV_CONTROL_ADDR}`,
      }),
    ),
  );
  await preview.listen().catch(async cause => {
    await preview.close();
    throw new Error(`Cannot start the preview (${cause.message}): set PREVIEW_PORT.`, { cause });
  });
  console.log(`\n  Preview  ${preview.resolvedUrls.local[0]}\n  API      http://${HTTP_ADDR}\n`);
  return preview;
}

/** Resolves to the Go server's exit code. That server prints its own start-up errors. */
async function runServers() {
  console.log('Building the server...');
  await buildGoServer(OUTPUT_DIRECTORY);
  const goServer = spawnGoServer({
    outputDirectory: OUTPUT_DIRECTORY,
    environment: { HTTP_ADDR, DEV_CONTROL_ADDR },
    stdio: 'inherit',
  });
  ['SIGINT', 'SIGTERM'].forEach(signal => once(process, signal).then(goServer.stop));

  try {
    if (await goServer.waitUntilReady()) {
      const preview = await startPreview();
      await goServer.exitPromise;
      await preview.close();
    }
    return await goServer.exitPromise;
  } finally {
    await goServer.stop();
  }
}

process.exitCode = await runServers().catch(error => {
  console.error(error.message);
  return 1;
});
