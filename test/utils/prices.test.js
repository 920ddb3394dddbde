import { listPricedChargers, rankByPrice, summarizePrices } from '../../src/utils/prices';
import { buildCharger, buildLiveStatus, moveNorth } from '../support/builders';

const ORIGIN = { lat: 1.3, lng: 103.8 };

const rankNames = (chargers, options, order = 'cheapest') =>
  rankByPrice(listPricedChargers(chargers, { current: 'AC', ...options }), order).map(
    ({ name }) => name,
  );
const summarizeRates = prices => summarizePrices(prices.map(price => ({ price })));

describe('ranking', () => {
  const chargers = [
    buildCharger({ name: 'A', minAcPrice: 0.7, ...moveNorth(ORIGIN, 2900) }),
    buildCharger({ name: 'B', minAcPrice: 0.5, ...moveNorth(ORIGIN, 3100) }),
    buildCharger({ name: 'C', minAcPrice: null }),
  ];
  const tiedChargers = [
    buildCharger({ name: 'A', ...moveNorth(ORIGIN, 200) }),
    buildCharger({ name: 'B', ...moveNorth(ORIGIN, 100) }),
    buildCharger({ name: 'C', ...moveNorth(ORIGIN, 300), liveStatus: buildLiveStatus(2, 2) }),
  ];

  test('cheapest is ascending and omits chargers without a rate', () => {
    expect(rankNames(chargers)).toEqual(['B', 'A']);
  });

  test('priciest is descending', () => {
    expect(rankNames(chargers, {}, 'priciest')).toEqual(['A', 'B']);
  });

  test('near me keeps chargers within 3 km', () => {
    expect(rankNames(chargers, { origin: ORIGIN, isNearbyOnly: true })).toEqual(['A']);
  });

  test('ties order by distance when it is known', () => {
    expect(rankNames(tiedChargers, { origin: ORIGIN })).toEqual(['B', 'A', 'C']);
  });

  test('ties otherwise order by free count, then name', () => {
    expect(rankNames(tiedChargers)).toEqual(['C', 'A', 'B']);
  });

  test('has at most 20 chargers', () => {
    expect(rankNames(Array(25).fill(buildCharger()))).toHaveLength(20);
  });
});

describe('summary', () => {
  test('gives the lowest, median and highest rate', () => {
    expect(summarizeRates([1.0, 0.25, 0.5, 0.75])).toMatchObject({
      lowest: 0.25,
      median: 0.625,
      highest: 1,
    });
  });

  test.each([[[0.39, 0.5, 0.78, 0.78, 0.91]], [[0.7, 0.7]]])(
    'counts each of %j in a bin',
    prices => {
      const binCounts = summarizeRates(prices).bins.map(bin => bin.count);

      expect(binCounts.reduce((sum, count) => sum + count)).toBe(prices.length);
    },
  );
});
