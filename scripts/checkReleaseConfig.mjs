// Gradle and Xcode run this before a release build, so that a missing setting fails the build
// instead of the installed app.
import { existsSync } from 'node:fs';

const REQUIRED_SETTINGS = {
  android: [
    'ANDROID_GEOLOCATION_LICENSE',
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  ios: ['IOS_GEOLOCATION_LICENSE'],
};

function findProblems(platform, settings) {
  if (!Object.hasOwn(REQUIRED_SETTINGS, platform)) {
    return [`the platform argument must be android or ios, received "${platform}"`];
  }
  const problems = REQUIRED_SETTINGS[platform]
    .filter(name => !settings[name])
    .map(name => `${name} is not set`);
  const apiUrl = settings.API_URL ?? '';
  if (!apiUrl.trim().startsWith('https://')) {
    problems.push(`API_URL must start with https://, received "${apiUrl}"`);
  }
  return problems;
}

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

for (const problem of findProblems(process.argv[2], process.env)) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${problem} (see docs/phone.md)`);
  process.exitCode = 1;
}
