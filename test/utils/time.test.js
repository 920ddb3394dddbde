import { MINUTE_MS } from '../../src/config/constants';
import { formatDuration, formatTimestamp, isStatusStale } from '../../src/utils/time';

const TAKEN_AT = '2027-01-05T15:55:00Z';
const addMinutes = minuteCount => Date.parse(TAKEN_AT) + minuteCount * MINUTE_MS;

test('shows a time of today in Singapore time', () => {
  expect(formatTimestamp(TAKEN_AT, addMinutes(4))).toBe('23:55');
});

test('adds the date after midnight in Singapore', () => {
  expect(formatTimestamp(TAKEN_AT, addMinutes(6))).toBe('5 Jan, 23:55');
});

test.each([
  [15, false],
  [15.1, true],
])('status that is %d minutes old is stale: %s', (minuteCount, isExpectedStale) => {
  expect(isStatusStale(TAKEN_AT, addMinutes(minuteCount))).toBe(isExpectedStale);
});

test.each([
  [35, '35 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
  [4400, '3 days'],
])('formats %d minutes as %s', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expectedText);
});
