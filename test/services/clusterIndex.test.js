import fc from 'fast-check';
import { createClusterIndex, createClusterIndexCache } from '../../src/services/clusterIndex';
import { getRegionZoom, SINGAPORE_REGION } from '../../src/utils/mapRegion';
import { buildCharger, buildLiveStatus, moveNorth } from '../support/builders';

const sortNumbers = numbers => [...numbers].sort((first, second) => first - second);

test('at any zoom, pins and clusters hold each charger of the queried area once', () => {
  // A coarse grid makes shared coordinates common.
  const position = fc.record({
    lat: fc.integer({ min: 0, max: 40 }).map(step => 1.25 + step * 0.005),
    lng: fc.integer({ min: 0, max: 40 }).map(step => 103.7 + step * 0.005),
  });
  const positionsInArea = fc.array(position, { maxLength: 600, size: 'max' });
  const zoomLevel = fc.double({ min: 0, max: 21, noNaN: true });

  fc.assert(
    fc.property(positionsInArea, zoomLevel, (positions, zoom) => {
      const groups = createClusterIndex(positions).findGroups(SINGAPORE_REGION, zoom);

      expect(sortNumbers(groups.flatMap(group => group.indexes))).toEqual([...positions.keys()]);
    }),
    { seed: 20270105, numRuns: 100 },
  );
});

test('chargers outside the queried area are left out', () => {
  const inside = buildCharger();
  const index = createClusterIndex([inside, moveNorth(inside, 5000)]);

  const groups = index.findGroups({ ...inside, latDelta: 0.02, lngDelta: 0.02 }, 15);

  expect(groups.map(group => group.indexes)).toEqual([[0]]);
});

test('the whole country on a 320 pt screen separates towns that are 12 km apart', () => {
  const charger = buildCharger();
  const index = createClusterIndex([charger, moveNorth(charger, 12_000)]);

  const groups = index.findGroups(SINGAPORE_REGION, getRegionZoom(SINGAPORE_REGION, 320));

  expect(groups).toHaveLength(2);
});

test('a dense area gives at most 150 groups', () => {
  const positions = Array.from({ length: 2500 }, (_, index) => ({
    lat: 1.25 + (index % 50) * 0.004,
    lng: 103.7 + Math.floor(index / 50) * 0.004,
  }));

  const groups = createClusterIndex(positions).findGroups(SINGAPORE_REGION, 17);

  expect(groups.length).toBeLessThanOrEqual(150);
});

test('chargers at one coordinate form a group that no zoom expands', () => {
  const index = createClusterIndex([buildCharger(), buildCharger()]);

  expect(index.findGroups(SINGAPORE_REGION, 21)).toMatchObject([
    { indexes: [0, 1], expansionZoom: null },
  ]);
});

test('a status refresh does not rebuild the index', () => {
  const getClusterIndex = createClusterIndexCache();
  const index = getClusterIndex([buildCharger()]);

  expect(getClusterIndex([buildCharger({ liveStatus: buildLiveStatus(0, 2) })])).toBe(index);
});

test('a moved charger rebuilds the index', () => {
  const getClusterIndex = createClusterIndexCache();
  const index = getClusterIndex([buildCharger()]);

  expect(getClusterIndex([buildCharger({ lat: 1.4 })])).not.toBe(index);
});
