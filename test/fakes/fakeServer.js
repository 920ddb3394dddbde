import axios, { AxiosError } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { buildDetail, SNAPSHOT_TIME } from '../support/builders';

const NOT_FOUND = [404, { code: 'not_found', message: 'not found' }];

const FAULTS = {
  error: () => [500, { code: 'internal', message: 'internal error' }],
  captivePortal: () => [200, '<html>Sign in to Wi-Fi</html>'],
  timeout: () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
  unreachable: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  pending: () => new Promise(() => {}),
};

/**
 * Answers the requests of every axios client that is created afterwards. Tests assign its fields:
 * `fault` is null or a key of FAULTS, and `responses` maps a path to a body that replaces the default.
 */
export function createFakeServer(chargers) {
  const mock = new MockAdapter(axios);
  const server = {
    chargers,
    takenAt: SNAPSHOT_TIME,
    fault: null,
    responses: {},
    requests: mock.history,
    listRequestPaths: () => mock.history.map(request => request.url),
    /** Adds a route. `reply(request)` returns `[status, body]`. */
    addRoute(method, path, reply) {
      mock[`on${method}`](path).reply(request =>
        server.fault ? FAULTS[server.fault]() : reply(request),
      );
    },
  };

  function getPublicBody(path) {
    const { takenAt } = server;
    if (path === '/chargers') {
      return { takenAt, chargers: server.chargers };
    }
    if (path === '/live-status') {
      const statuses = server.chargers.map(({ id, liveStatus, minAcPrice, minDcPrice }) => ({
        id,
        liveStatus,
        minAcPrice,
        minDcPrice,
      }));
      return { takenAt, chargers: statuses };
    }
    const charger = server.chargers.find(({ id }) => path === `/chargers/${id}`);
    return charger && buildDetail(charger, { takenAt });
  }

  server.addRoute('Get', /^\/(chargers|live-status|network|features)/, ({ url }) => {
    const body = server.responses[url] ?? getPublicBody(url);
    return body ? [200, body] : NOT_FOUND;
  });
  return server;
}
