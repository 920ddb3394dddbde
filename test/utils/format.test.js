import { formatDistance, formatPrice } from '../../src/utils/format';

test.each([
  [0.6, '$0.600'],
  [0.6976, '$0.698'],
  [0.7085, '$0.709'],
  [0.5005, '$0.501'],
])('formats the rate %d as %s', (price, expectedText) => {
  expect(formatPrice(price)).toBe(expectedText);
});

test.each([
  [243, '240 m'],
  [996, '1.0 km'],
  [2540, '2.5 km'],
  [1_234_000, '1,234 km'],
])('formats %d meters as %s', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});
