import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PaperProvider } from 'react-native-paper';
import { MarkerGraphic } from '../../src/components/map/MarkerGraphic';
import { darkTheme, lightTheme } from '../../src/config/theme';
import { PhoneMapView } from '../../src/platform/PhoneMapView';
import { SINGAPORE_REGION } from '../../src/utils/mapRegion';

let mockIsMapConfigured;

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'Marker',
}));
jest.mock('../../src/components/map/MarkerGraphic', () => ({ MarkerGraphic: jest.fn(() => null) }));
jest.mock('../../src/platform/environment', () => ({
  get isMapConfigured() {
    return mockIsMapConfigured;
  },
}));

const onMarkerPress = jest.fn();
const buildMarker = key => ({ key, lat: 1.3, lng: 103.8, appearance: { kind: 'pin' } });
const getNativeMap = () => screen.UNSAFE_getByType('NativeMap');

function renderMapWithRef() {
  const ref = createRef();
  const animateToRegion = jest.fn();
  render(createMap({ ref, onRegionChange: jest.fn() }), {
    createNodeMock: () => ({ animateToRegion }),
  });
  return { map: ref.current, animateToRegion };
}

function createMap({ theme = lightTheme, ...props } = {}) {
  return (
    <PaperProvider theme={theme}>
      <PhoneMapView
        initialRegion={SINGAPORE_REGION}
        markers={[]}
        onMarkerPress={onMarkerPress}
        {...props}
      />
    </PaperProvider>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  mockIsMapConfigured = true;
});

test('only a changed marker renders again', () => {
  render(createMap({ markers: [buildMarker('same'), buildMarker('old')] }));
  MarkerGraphic.mockClear();

  screen.rerender(createMap({ markers: [buildMarker('same'), buildMarker('new')] }));

  expect(MarkerGraphic).toHaveBeenCalledTimes(1);
});

test('the map follows the dark theme', () => {
  render(createMap({ theme: darkTheme }));

  expect(getNativeMap().props.userInterfaceStyle).toBe('dark');
});

test('a region change is reported in the fields of the app', () => {
  const onRegionChange = jest.fn();
  render(createMap({ onRegionChange }));

  fireEvent(getNativeMap(), 'regionChangeComplete', getNativeMap().props.initialRegion);

  expect(onRegionChange).toHaveBeenCalledWith(SINGAPORE_REGION);
});

test('a region requested before the native map is ready is applied when it is', () => {
  const { map, animateToRegion } = renderMapWithRef();
  map.animateToRegion({ ...SINGAPORE_REGION, lat: 1.4 });
  animateToRegion.mockClear();

  fireEvent(getNativeMap(), 'mapReady');

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 1.4 });
});

test('a region that the map has reached is not applied again when it reattaches', () => {
  const { map, animateToRegion } = renderMapWithRef();
  map.animateToRegion(SINGAPORE_REGION);
  fireEvent(getNativeMap(), 'regionChangeComplete', getNativeMap().props.initialRegion);
  animateToRegion.mockClear();

  fireEvent(getNativeMap(), 'mapReady');

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('a press on a marker is not also a press on the map', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  fireEvent(getNativeMap(), 'press', { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test('a build without a Maps key explains that and mounts no native map', () => {
  mockIsMapConfigured = false;

  render(createMap());

  expect(screen.getByText("The map isn't available")).toBeVisible();
  expect(screen.UNSAFE_queryByType('NativeMap')).toBeNull();
});
