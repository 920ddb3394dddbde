import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { MAX_STATUS_AGE_MS, MINUTE_MS } from '../config/constants';

dayjs.extend(utc);

const SINGAPORE_UTC_OFFSET_HOURS = 8;

// A shifted UTC value, because dayjs's utcOffset() is an hour out near the phone's own DST changes.
/** Returns a dayjs value whose fields (hour, day, format) read as Singapore time. */
export const toSingaporeTime = time => dayjs.utc(time).add(SINGAPORE_UTC_OFFSET_HOURS, 'hour');

export const formatClockTime = time => toSingaporeTime(time).format('HH:mm');

export const formatDate = time => toSingaporeTime(time).format('D MMM YYYY');

/** "14:35", or "9 Jan, 14:35" when `time` is not on the day of `now`. */
export function formatTimestamp(time, now) {
  const isToday = formatDate(time) === formatDate(now);
  return toSingaporeTime(time).format(isToday ? 'HH:mm' : 'D MMM, HH:mm');
}

/** "35 min", "2 h 5 min" or "3 days". */
export function formatDuration(durationMs) {
  const minuteCount = Math.max(1, Math.floor(durationMs / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 48) {
    return `${Math.floor(hourCount / 24)} days`;
  }
  const minutePart = minuteCount % 60 > 0 ? `${minuteCount % 60} min` : '';
  return hourCount > 0 ? `${hourCount} h ${minutePart}`.trim() : minutePart;
}

export const isStatusStale = (takenAt, now) => now - Date.parse(takenAt) > MAX_STATUS_AGE_MS;

/** "today", "yesterday" or "3 days ago", by Singapore's calendar. */
export function formatDaysAgo(time, now) {
  const dayCount = toSingaporeTime(now)
    .startOf('day')
    .diff(toSingaporeTime(time).startOf('day'), 'day');
  return ['today', 'yesterday'][Math.max(dayCount, 0)] ?? `${dayCount} days ago`;
}

export const formatHour = (hour, minutes = '00') => `${String(hour).padStart(2, '0')}:${minutes}`;

export const formatBucket = bucket => formatHour(Math.floor(bucket / 2), bucket % 2 ? '30' : '00');

/** "06:00, 07:00 and 23:00". */
export function formatHours(hours) {
  const times = hours.map(hour => formatHour(hour));
  return `${times.slice(0, -1).join(', ')} and ${times.at(-1)}`;
}
