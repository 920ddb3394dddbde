const API_PATH = /^\/api\/([^/]+)/;
const NETWORK_PATH = /^\/network\/([^/]+)\/(online|offline)$/;

/**
 * Vite plugin that proxies `/api/<deviceId>/...` to `apiUrl`. `PUT /network/<deviceId>/offline`
 * resets that device's requests and WebSockets, as a lost signal does, until `.../online`.
 */
export function createDeviceNetworkPlugin(apiUrl) {
  const offlineDeviceIds = new Set();
  const connections = new Set();

  function admitRequest(request, response) {
    const { socket } = request;
    const deviceId = request.url.match(API_PATH)?.[1];
    if (offlineDeviceIds.has(deviceId)) {
      socket.destroy();
      return false;
    }
    const connection = { deviceId, socket };
    connections.add(connection);
    // Tabs share keep-alive sockets, so a socket belongs to a device only until its response ends.
    // A WebSocket upgrade has no response.
    (response ?? socket).once('close', () => connections.delete(connection));
  }

  function handleNetworkRequest(request, response, next) {
    const [, deviceId, state] = request.url.match(NETWORK_PATH) ?? [];
    if (!deviceId || request.method !== 'PUT') {
      next();
      return;
    }
    if (state === 'online') {
      offlineDeviceIds.delete(deviceId);
    } else {
      offlineDeviceIds.add(deviceId);
      [...connections]
        .filter(connection => connection.deviceId === deviceId)
        .forEach(({ socket }) => socket.destroy());
    }
    response.writeHead(204).end();
  }

  function addMiddleware(server) {
    server.middlewares.use(handleNetworkRequest);
  }

  const proxy = {
    '/api/': {
      target: apiUrl,
      ws: true,
      bypass: admitRequest,
      rewrite: path => path.replace(API_PATH, ''),
      // Vite would answer 502, but a stopped server is unreachable from a phone.
      configure: server => server.on('error', (error, request) => request.socket.destroy()),
    },
  };

  return {
    name: 'device-network',
    config: () => ({ server: { proxy } }),
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
