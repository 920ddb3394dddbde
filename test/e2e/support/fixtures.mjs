import { test as baseTest, expect } from '@playwright/test';

import { createBackend } from './backend.mjs';
import { createDeviceDriver } from './device.mjs';
import { recordConsoleProblems } from './recorders.mjs';
import { createServerDriver } from './server.mjs';

const SEED_TIMEOUT_MS = 600_000;

export { expect };

export const test = baseTest.extend({
  snapshotDirectory: ['', { scope: 'worker', option: true }],

  backend: [
    async ({ snapshotDirectory }, use) => {
      const backend = await createBackend(snapshotDirectory);
      try {
        await backend.startGoServer();
        await use(backend);
      } finally {
        await backend.close();
      }
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],

  server: async ({ backend }, use, testInfo) => {
    const server = createServerDriver(backend);
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { path: backend.logPath, contentType: 'text/x-log' });
    }
    await server.reset();
  },

  context: async ({ context }, use) => {
    const problems = recordConsoleProblems(context);
    await use(context);
    expect(problems, 'console warnings and errors').toEqual([]);
  },

  device: async ({ page, backend }, use) => {
    await use(await createDeviceDriver(page, backend.previewUrl));
  },

  // Pages of one context share localStorage, which is the cloud store, and not sessionStorage.
  createDevice: async ({ context, backend }, use) => {
    await use(async () => createDeviceDriver(await context.newPage(), backend.previewUrl));
  },
});
