import { Platform } from 'react-native';
import { getChargerUrl, getSystemMapUrl } from '../../src/utils/links';
import { buildCharger } from '../support/builders';

test('a charger name stays text in the map link', () => {
  const url = getSystemMapUrl(buildCharger({ name: 'A&B (East) #1' }));
  expect(url).toBe('https://maps.apple.com/?ll=1.2913,103.85&q=A%26B%20%28East%29%20%231');
});

test('Android gets a geo link with the name as its label', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  const url = getSystemMapUrl(buildCharger({ name: 'Funan (B3)' }));

  platform.restore();
  expect(url).toBe('geo:1.2913,103.85?q=1.2913,103.85(Funan%20%28B3%29)');
});

test('a charger id stays one path segment in the app link', () => {
  expect(getChargerUrl('a/b?c')).toBe('kosong://chargers/a%2Fb%3Fc');
});
