/** Tuesday, 14:35 in Singapore. */
export const SNAPSHOT_TIME = '2027-01-05T06:35:00Z';

const METERS_PER_DEGREE = 111_195;

export const moveNorth = ({ lat, lng }, meters) => ({ lat: lat + meters / METERS_PER_DEGREE, lng });

export const buildLiveStatus = (free, total, dcFree = 0, dcTotal = 0) => ({
  free,
  total,
  dcFree,
  dcTotal,
});

const AC_GROUP = {
  plugType: 'Type2',
  current: 'AC',
  powerKw: 22,
  pricePerKwh: 0.7,
  connectorCount: 2,
};
const DC_GROUP = {
  plugType: 'CCS2',
  current: 'DC',
  powerKw: 50,
  pricePerKwh: 0.8,
  connectorCount: 2,
};

/** An entry of /chargers with two AC connectors, one of them free. Its id follows its name. */
export function buildCharger({ name = 'Funan', ...overrides } = {}) {
  return {
    id: name.toLowerCase().replace(/\W+/g, '-'),
    name,
    address: '107 North Bridge Road, Singapore 179105',
    lat: 1.2913,
    lng: 103.85,
    district: 'Downtown Core',
    region: 'Central',
    operator: 'Charge+',
    connectorCount: 2,
    stallCount: 2,
    hasDC: false,
    minAcPrice: 0.7,
    minDcPrice: null,
    connectors: [AC_GROUP],
    liveStatus: buildLiveStatus(1, 2),
    ...overrides,
  };
}

/** As buildCharger, with two free AC connectors and two occupied DC connectors. */
export const buildMixedCharger = overrides =>
  buildCharger({
    connectorCount: 4,
    stallCount: 4,
    hasDC: true,
    minDcPrice: 0.8,
    connectors: [DC_GROUP, AC_GROUP],
    liveStatus: buildLiveStatus(2, 4, 0, 2),
    ...overrides,
  });

export const buildConnector = overrides => ({
  id: 'R1-001',
  plugType: 'Type2',
  current: 'AC',
  powerKw: 22,
  pricePerKwh: 0.7,
  position: 'B3 · Lot 41',
  status: 'available',
  statusSince: null,
  ...overrides,
});

/** The /chargers/:id response for `charger`, with lots numbered from 41. */
export function buildDetail(charger, overrides) {
  const connectors = charger.connectors
    .flatMap(({ connectorCount, ...fields }) => Array(connectorCount).fill(fields))
    .map((fields, index) =>
      buildConnector({ ...fields, id: `R1-${index}`, position: `B3 · Lot ${41 + index}` }),
    );
  return {
    ...charger,
    takenAt: SNAPSHOT_TIME,
    firstSeenAt: '2026-09-01T00:00:00Z',
    lastSeenAt: SNAPSHOT_TIME,
    removed: false,
    connectors,
    priceHistory: [],
    ...overrides,
  };
}
