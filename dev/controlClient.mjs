/** Client of the Go dev server's control routes, for the dev panel and the browser tests. */
export function createControlClient(baseUrl) {
  async function sendRequest(method, path, body) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: body && { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} responded ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  const getChargerPath = id => `/chargers/${encodeURIComponent(id)}`;

  return {
    getState: () => sendRequest('GET', '/state'),
    poll: () => sendRequest('POST', '/poll'),
    setFreeCount: (id, free, current) =>
      sendRequest('PUT', `${getChargerPath(id)}/free`, { free, current }),
    setRate: (id, current, pricePerKwh) =>
      sendRequest('PUT', `${getChargerPath(id)}/rate`, { current, pricePerKwh }),
    clearOverrides: () => sendRequest('DELETE', '/overrides'),
    setApiFault: mode => sendRequest('PUT', '/api-fault', { mode }),
    setPushRefusal: isRefused => sendRequest('PUT', '/push-refusal', { isRefused }),
    sendDigest: () => sendRequest('POST', '/digest'),
    listMail: () => sendRequest('GET', '/mail'),
  };
}
