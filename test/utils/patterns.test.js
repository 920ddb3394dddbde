import { compareWithUsual, getPatternSlot, groupConsecutiveHours } from '../../src/utils/patterns';

test.each([
  ['2027-01-05T06:35:00Z', { weekday: 2, bucket: 29 }],
  ['2027-01-09T15:59:00Z', { weekday: 6, bucket: 47 }],
  ['2027-01-09T16:00:00Z', { weekday: 0, bucket: 0 }],
  // Los Angeles changes to daylight saving time in this hour.
  ['2027-03-14T10:00:00Z', { weekday: 0, bucket: 36 }],
])('%s is in the Singapore slot %j', (time, expectedSlot) => {
  expect(getPatternSlot(time)).toEqual(expectedSlot);
});

test('consecutive hours share one outline', () => {
  expect(groupConsecutiveHours([6, 7, 23])).toEqual([
    { startHour: 6, hourCount: 2 },
    { startHour: 23, hourCount: 1 },
  ]);
});

test.each([
  [{ free: 0, total: 4 }, 50, 'Busier than usual: 100% in use now, usually 50%.'],
  [{ free: 4, total: 4 }, 50, 'Quieter than usual: 0% in use now, usually 50%.'],
  [{ free: 2, total: 4 }, 60, 'About as busy as usual: 50% in use now, usually 60%.'],
  [{ free: 0, total: 0 }, 50, null],
  [{ free: 2, total: 4 }, null, null],
])('%j against a usual %s%% reads "%s"', (counts, usualPct, expectedText) => {
  expect(compareWithUsual(counts, usualPct)).toBe(expectedText);
});
