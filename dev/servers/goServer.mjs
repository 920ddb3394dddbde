import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { createControlClient } from '../controlClient.mjs';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));
const READINESS_INTERVAL_MS = 100;

function getExecutablePath(outputDirectory) {
  return join(outputDirectory, process.platform === 'win32' ? 'kosong-dev.exe' : 'kosong-dev');
}

/** Compiles server/dev. `go run` is not used because it does not forward SIGTERM to the program. */
export async function buildGoServer(outputDirectory) {
  const compiler = spawn('go', ['build', '-o', getExecutablePath(outputDirectory), './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  const [exitCode] = await once(compiler, 'exit').catch(cause => {
    throw new Error('Cannot run go: install Go and add it to PATH.', { cause });
  });
  if (exitCode !== 0) {
    throw new Error(`go build ./dev exited with code ${exitCode}.`);
  }
}

/** Starts the executable in `outputDirectory`. `environment` must include DEV_CONTROL_ADDR. */
export function spawnGoServer({ outputDirectory, environment, stdio }) {
  const child = spawn(getExecutablePath(outputDirectory), {
    env: { ...process.env, ...environment },
    stdio,
  });
  const exitPromise = once(child, 'exit').then(([exitCode]) => exitCode);
  const control = createControlClient(`http://${environment.DEV_CONTROL_ADDR}`);

  return {
    exitPromise,
    /** Resolves to false if the process exits before its control address answers. */
    async waitUntilReady() {
      while (child.exitCode === null && child.signalCode === null) {
        if (await control.getState().catch(() => null)) {
          return true;
        }
        await setTimeout(READINESS_INTERVAL_MS);
      }
      return false;
    },
    async stop() {
      child.kill();
      await exitPromise;
    },
  };
}
