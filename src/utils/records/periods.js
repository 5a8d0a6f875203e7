import dayjs from 'dayjs';

// A period is ALL_DATES, TODAY, YESTERDAY or a month such as "2027-01", in the device's time zone.

export const ALL_DATES = 'all';
export const TODAY = 'today';
export const YESTERDAY = 'yesterday';

const DAYS_AGO = { [TODAY]: 0, [YESTERDAY]: 1 };

export const monthStart = (month) => dayjs(`${month}-01`);

/** The period's first moment, and the first one after it. A day may have 23 or 25 hours. */
export function spanOf(period, now) {
  if (period === ALL_DATES) return { from: -Infinity, to: Infinity };
  const [moment, unit] =
    period in DAYS_AGO
      ? [dayjs(now).subtract(DAYS_AGO[period], 'day'), 'day']
      : [monthStart(period), 'month'];
  return { from: +moment.startOf(unit), to: +moment.add(1, unit).startOf(unit) };
}

const timeOf = ({ record }) => Date.parse(record.createdAt);

/** Among entries that are newest first, the index of the first that is older than `time`. */
function firstBefore(entries, time) {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (timeOf(entries[middle]) < time) high = middle;
    else low = middle + 1;
  }
  return low;
}

export const entriesIn = (entries, { from, to }) =>
  entries.slice(firstBefore(entries, to), firstBefore(entries, from));

/** The months that have entries, newest first. */
export function monthsOf(entries) {
  const months = [];
  for (let index = 0; index < entries.length;) {
    const start = dayjs(timeOf(entries[index])).startOf('month');
    months.push(start.format('YYYY-MM'));
    index = Math.max(index + 1, firstBefore(entries, +start));
  }
  return months;
}
