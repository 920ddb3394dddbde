// 10.0.2.2 is the Android emulator's alias for its host's loopback interface.
const DEVELOPMENT_URLS = { android: 'http://10.0.2.2:8080', ios: 'http://127.0.0.1:8080' };

/** Returns the server's base URL without a trailing slash. Throws if `configuredUrl` is unusable. */
export function resolveApiUrl({ configuredUrl = '', isDevelopment, platform }) {
  const url = configuredUrl.trim().replace(/\/+$/, '');
  if (isDevelopment && url === '') {
    return DEVELOPMENT_URLS[platform];
  }
  const schemes = isDevelopment ? ['http://', 'https://'] : ['https://'];
  if (!schemes.some(scheme => url.startsWith(scheme))) {
    throw new Error(`API_URL must start with ${schemes.join(' or ')}, received "${configuredUrl}"`);
  }
  return url;
}
