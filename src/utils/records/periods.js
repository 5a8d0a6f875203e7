import dayjs from 'dayjs';
import { strings } from '../words/strings';

// A period is ALL_DATES, TODAY, YESTERDAY or a month such as "2027-01", in the device's time zone.

export const ALL_DATES = 'all';
export const TODAY = 'today';
export const YESTERDAY = 'yesterday';

const DAYS_AGO = { [TODAY]: 0, [YESTERDAY]: 1 };

const NAMES = {
  [ALL_DATES]: strings.records.allDates,
  [TODAY]: strings.records.today,
  [YESTERDAY]: strings.records.yesterday,
};

export const NAMED_PERIODS = Object.keys(NAMES);

const monthStart = (month) => dayjs(`${month}-01`);

export const periodName = (period) => NAMES[period] ?? monthStart(period).format('MMMM YYYY');

/** A name that is still true tomorrow: a day goes by the date of a `record` in it. */
export const datesOf = (period, record) =>
  period in DAYS_AGO ? dayjs(record.createdAt).format('D MMMM YYYY') : periodName(period);

/**
 * Returns a test for whether an entry is in the period. A day may have 23 or 25 hours.
 * Stored times are ISO 8601 in UTC, so they compare as text.
 */
export function periodTest(period, now) {
  if (period === ALL_DATES) return () => true;
  const [moment, unit] =
    period in DAYS_AGO
      ? [dayjs(now).subtract(DAYS_AGO[period], 'day'), 'day']
      : [monthStart(period), 'month'];
  const from = moment.startOf(unit).toISOString();
  const to = moment.add(1, unit).startOf(unit).toISOString();
  return ({ record }) => record.createdAt >= from && record.createdAt < to;
}

/** The months of entries that are newest first. */
export function monthsOf(entries) {
  const months = [];
  let from;
  for (const { record } of entries) {
    if (from && record.createdAt >= from) continue;
    const start = dayjs(record.createdAt).startOf('month');
    months.push(start.format('YYYY-MM'));
    from = start.toISOString();
  }
  return months;
}
