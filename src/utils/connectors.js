import { groupBy } from './array';
import { sortNaturally } from './text';

const getGroupKey = ({ plugType, current, powerKw, pricePerKwh }) =>
  [plugType, current, powerKw, pricePerKwh].join('/');

/** Groups connectors by plug type, current, power and rate: fastest group first, lots in order. */
export function groupConnectors(allConnectors) {
  const sortedConnectors = sortNaturally(allConnectors, ({ position }) => position);
  return groupBy(sortedConnectors, getGroupKey)
    .map(([key, connectors]) => {
      const { plugType, current, powerKw, pricePerKwh } = connectors[0];
      return { key, plugType, current, powerKw, pricePerKwh, connectors };
    })
    .sort((first, second) => second.powerKw - first.powerKw);
}

export const groupByPosition = connectors => groupBy(connectors, ({ position }) => position);

export const countByStatus = (connectors, status) =>
  connectors.filter(connector => connector.status === status).length;
