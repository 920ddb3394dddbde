import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve('scripts/checkReleaseConfig.mjs');
const IOS_SETTINGS = { API_URL: 'https://api.example.com', IOS_GEOLOCATION_LICENSE: 'licence' };

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'kosong-release-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runCheck(platform, env) {
  return spawnSync(process.execPath, [SCRIPT_PATH, platform], {
    cwd: directory,
    encoding: 'utf8',
    env,
  });
}

test('passes with complete settings', () => {
  expect(runCheck('ios', IOS_SETTINGS).status).toBe(0);
});

test('reads settings from .env', () => {
  writeFileSync(path.join(directory, '.env'), 'API_URL=https://api.example.com\n');

  expect(runCheck('ios', { IOS_GEOLOCATION_LICENSE: 'licence' }).status).toBe(0);
});

test.each([
  ['ios', { API_URL: 'http://api.example.com' }, 'API_URL must start with https://'],
  ['ios', { IOS_GEOLOCATION_LICENSE: '' }, 'IOS_GEOLOCATION_LICENSE is not set'],
  ['android', {}, 'ANDROID_KEYSTORE_PATH is not set'],
  ['windows', {}, 'must be android or ios'],
])('fails for %s with the override %j', (platform, overrides, expectedMessage) => {
  const result = runCheck(platform, { ...IOS_SETTINGS, ...overrides });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});
