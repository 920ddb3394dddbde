import { resolveApiUrl } from '../../src/platform/resolveApiUrl';

test.each([
  ['ios', 'http://127.0.0.1:8080'],
  ['android', 'http://10.0.2.2:8080'],
])('defaults to the development server on %s', (platform, expectedUrl) => {
  expect(resolveApiUrl({ isDevelopment: true, platform })).toBe(expectedUrl);
});

test('accepts HTTP in development', () => {
  const configuredUrl = 'http://192.168.1.20:8080';

  expect(resolveApiUrl({ configuredUrl, isDevelopment: true })).toBe(configuredUrl);
});

test('removes surrounding spaces and trailing slashes', () => {
  const configuredUrl = ' https://api.example.com// ';

  expect(resolveApiUrl({ configuredUrl, isDevelopment: false })).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
  'rejects %p in a release build',
  configuredUrl => {
    expect(() => resolveApiUrl({ configuredUrl, isDevelopment: false })).toThrow(
      'API_URL must start with https://',
    );
  },
);
