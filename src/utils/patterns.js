import { toSingaporeTime } from './time';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const BUSY_PCT = 60;
const QUIET_PCT = 30;
const USUAL_TOLERANCE_PCT = 20;

/** The Singapore weekday (0 is Sunday) and half-hour bucket of `time`. */
export function getPatternSlot(time) {
  const singaporeTime = toSingaporeTime(time);
  return {
    weekday: singaporeTime.day(),
    bucket: singaporeTime.hour() * 2 + Math.floor(singaporeTime.minute() / 30),
  };
}

export const formatOccupancy = occupancyPct =>
  occupancyPct === null ? 'not enough data' : `${Math.round(occupancyPct)}% in use`;

export const hasEnoughData = cells => cells.some(cell => cell.occupancyPct !== null);

/** True until every weekday has enough data to name its quietest hours. */
export const isPatternIncomplete = ({ quietestHoursByWeekday }) =>
  quietestHoursByWeekday.some(({ hours }) => hours.length === 0);

/** Turns ascending hours into runs of `{ startHour, hourCount }`. */
export function groupConsecutiveHours(hours) {
  const runs = [];
  for (const hour of hours) {
    if (hours.includes(hour - 1)) {
      runs.at(-1).hourCount += 1;
    } else {
      runs.push({ startHour: hour, hourCount: 1 });
    }
  }
  return runs;
}

/** A short phrase for the pattern at `time`, or null without enough data. */
export function describeUsualLevel(patterns, time) {
  const { weekday, bucket } = getPatternSlot(time);
  const { occupancyPct } = patterns.weekdays[weekday][bucket];
  if (occupancyPct === null) {
    return null;
  }
  if (occupancyPct >= BUSY_PCT) {
    return 'usually busy now';
  }
  return occupancyPct < QUIET_PCT ? 'usually quiet now' : 'usually fairly busy now';
}

/** Compares live counts with the usual occupancy. Returns null if either is unknown. */
export function compareWithUsual({ free, total }, usualPct) {
  if (total === 0 || usualPct === null) {
    return null;
  }
  const livePct = (100 * (total - free)) / total;
  const figures = `${formatOccupancy(livePct)} now, usually ${Math.round(usualPct)}%.`;
  if (Math.abs(livePct - usualPct) <= USUAL_TOLERANCE_PCT) {
    return `About as busy as usual: ${figures}`;
  }
  return `${livePct > usualPct ? 'Busier' : 'Quieter'} than usual: ${figures}`;
}
