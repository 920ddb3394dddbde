const API_URL = /^\w+:\/\/[^/]+\/api\/[^/]+/;
// React Native for Web logs these when the app uses a feature that only a phone has.
const PHONE_FEATURE_LOG = /^(Animated: `useNativeDriver`|BackHandler) is not supported/;
// The bottom sheet's findNodeHandle.web.ts logs this. Phones use another implementation.
const SHEET_WEB_LOG = 'could not find scrollable ref!';

// Chromium itself logs each failed request or socket. Tests cause those, and assert the app's reaction.
function isApiFailureLog(message) {
  const text = message.text();
  return (
    (text.startsWith('Failed to load resource') && API_URL.test(message.location().url)) ||
    text.startsWith('WebSocket connection to')
  );
}

/** Appends the warnings, errors and uncaught exceptions of every page in `context` to the result. */
export function recordConsoleProblems(context) {
  const problems = [];
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    const isExpected =
      isApiFailureLog(message) ||
      PHONE_FEATURE_LOG.test(message.text()) ||
      message.text() === SHEET_WEB_LOG;
    if (['warning', 'error'].includes(message.type()) && !isExpected) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  return problems;
}

/**
 * Appends `{ method, path, headers, body }` to the result for all that the app sends: API requests,
 * WebSocket frames (method `FRAME`), and requests to any other origin (`path` is then the URL).
 */
export function recordTraffic(page, previewUrl) {
  const traffic = [];
  const getPath = url => url.replace(API_URL, '');
  page.on('request', request => {
    const url = request.url();
    if (API_URL.test(url) || !url.startsWith(previewUrl)) {
      traffic.push({
        method: request.method(),
        path: getPath(url),
        headers: request.headers(),
        body: request.postData(),
      });
    }
  });
  page.on('websocket', socket => {
    const path = getPath(socket.url());
    traffic.push({ method: 'GET', path, headers: {}, body: null });
    socket.on('framesent', ({ payload }) =>
      traffic.push({ method: 'FRAME', path, headers: {}, body: payload.toString() }),
    );
  });
  return traffic;
}
