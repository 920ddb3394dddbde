import { prepareChargerList } from '../../src/services/chargerList';
import { filtersSlice } from '../../src/store/filtersSlice';
import { filterChargers, listFieldValues, sortChargers } from '../../src/utils/chargerSearch';
import { buildCharger, buildLiveStatus, buildMixedCharger, moveNorth } from '../support/builders';

const ORIGIN = { lat: 1.3, lng: 103.8 };

const prepareChargers = chargers => prepareChargerList({ chargers }).chargers;
const getNames = chargers => chargers.map(charger => charger.name);
const filterNames = (chargers, filters) =>
  getNames(
    filterChargers(prepareChargers(chargers), { ...filtersSlice.getInitialState(), ...filters }),
  );
const sortNames = (chargers, options) => getNames(sortChargers(prepareChargers(chargers), options));

describe('search', () => {
  const chargers = [
    buildCharger(),
    buildCharger({
      name: "Saint George's Hub",
      aliases: ['Riverside Bank'],
      address: '4 Kallang Way, Singapore 049178',
      district: 'Jurong East',
      region: 'West',
      operator: 'SP Mobility',
    }),
  ];

  test.each([
    ['part of the name', 'george'],
    ['the address', 'kallang way'],
    ['the postal code', '049178'],
    ['the district', 'Jurong East'],
    ['the region', 'west'],
    ['the operator', 'sp mob'],
    ['an alias', 'riverside'],
    ['any case', 'SAINT'],
    ['surrounding spaces', '  saint  '],
    ['a curly apostrophe', 'George’s'],
    ['words in any order', 'hub saint'],
    ['a pasted address', '4 Kallang Way, Singapore 049178'],
  ])('matches %s', (description, searchQuery) => {
    expect(filterNames(chargers, { searchQuery })).toEqual(["Saint George's Hub"]);
  });

  test('does not match words from different fields', () => {
    expect(filterNames(chargers, { searchQuery: 'Jurong West' })).toEqual([]);
  });

  test('treats pattern characters as text', () => {
    expect(filterNames(chargers, { searchQuery: 'charge+' })).toEqual(['Funan']);
  });
});

describe('filters', () => {
  const chargers = [
    buildCharger({ name: 'A', region: 'East', district: 'Bedok', operator: 'Volt' }),
    buildMixedCharger({ name: 'B', region: 'East', district: 'Tampines', operator: 'Shell' }),
    buildCharger({ name: 'C', region: 'West', district: 'Tuas', operator: 'MNL' }),
  ];

  test.each([
    [{ isDcOnly: true }, ['B']],
    [{ regions: ['East'] }, ['A', 'B']],
    [{ districts: ['Tuas'] }, ['C']],
    [{ operators: ['Volt', 'MNL'] }, ['A', 'C']],
    [{ regions: ['East'], operators: ['Volt', 'MNL'] }, ['A']],
  ])('%j keeps %j', (filters, expectedNames) => {
    expect(filterNames(chargers, filters)).toEqual(expectedNames);
  });

  test('lists the values of a field by frequency', () => {
    expect(listFieldValues([...chargers].reverse(), 'region')).toEqual(['East', 'West']);
  });
});

describe('sorting', () => {
  const chargers = [
    buildCharger({ name: 'A', ...moveNorth(ORIGIN, 100), liveStatus: buildLiveStatus(0, 2) }),
    buildCharger({ name: 'B', ...moveNorth(ORIGIN, 900) }),
    buildCharger({ name: 'C', ...moveNorth(ORIGIN, 500) }),
  ];

  test('orders numbers in names by value', () => {
    const blocks = [buildCharger({ name: 'Blk 10' }), buildCharger({ name: 'Blk 2' })];
    expect(sortNames(blocks, { sortMode: 'name' })).toEqual(['Blk 2', 'Blk 10']);
  });

  test('near me puts the nearest first', () => {
    expect(sortNames(chargers, { sortMode: 'nearMe', origin: ORIGIN })).toEqual(['A', 'C', 'B']);
  });

  test('near me falls back to name without a position', () => {
    expect(sortNames(chargers, { sortMode: 'nearMe', origin: null })).toEqual(['A', 'B', 'C']);
  });

  test('free now orders free chargers first, then by distance', () => {
    expect(sortNames(chargers, { sortMode: 'freeNow', origin: ORIGIN })).toEqual(['C', 'B', 'A']);
  });

  test('free now orders by name without a position', () => {
    expect(sortNames(chargers, { sortMode: 'freeNow', origin: null })).toEqual(['B', 'C', 'A']);
  });

  test('free now counts only the selected current', () => {
    const mixedChargers = [
      buildMixedCharger({ name: 'A' }),
      buildMixedCharger({ name: 'B', liveStatus: buildLiveStatus(1, 4, 1, 2) }),
    ];
    expect(sortNames(mixedChargers, { sortMode: 'freeNow', current: 'DC' })).toEqual(['B', 'A']);
  });
});
