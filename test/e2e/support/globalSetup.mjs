import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { build, mergeConfig } from 'vite';

import { buildGoServer } from '../../../dev/servers/goServer.mjs';
import { createCompilerConfig } from '../../../dev/servers/viteConfig.mjs';

/** Builds the server and the preview into E2E_BUILD_DIR, and returns the teardown. */
export default async function buildExecutables() {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'kosong-e2e-'));
  const removeBuildDirectory = () => rm(buildDirectory, { recursive: true });
  process.env.E2E_BUILD_DIR = buildDirectory;

  const results = await Promise.allSettled([
    buildGoServer(buildDirectory),
    build(
      mergeConfig(createCompilerConfig({ isDevelopment: false }), {
        logLevel: 'error',
        // Unminified code keeps the stack traces of a failed test readable.
        build: { outDir: join(buildDirectory, 'preview'), minify: false },
      }),
    ),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await removeBuildDirectory();
    throw failure.reason;
  }
  return removeBuildDirectory;
}
