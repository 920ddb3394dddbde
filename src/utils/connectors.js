import { sortNaturally } from './text';

/** Groups connectors by plug type, current, power and rate: fastest group first, lots in order. */
export function groupConnectors(connectors) {
  const groupsByKey = new Map();
  for (const connector of sortNaturally(connectors, ({ position }) => position)) {
    const { plugType, current, powerKw, pricePerKwh } = connector;
    const key = [plugType, current, powerKw, pricePerKwh].join('/');
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { key, plugType, current, powerKw, pricePerKwh, connectors: [] });
    }
    groupsByKey.get(key).connectors.push(connector);
  }
  return [...groupsByKey.values()].sort((first, second) => second.powerKw - first.powerKw);
}

export const countByStatus = (connectors, status) =>
  connectors.filter(connector => connector.status === status).length;
