import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { addDays, type DateRange } from '../../../utils/japanTime';

const MAX_BUCKET_COUNT = 31;

interface DatedTotal {
  date: string;
  total: number;
}

export interface ChartBucket extends DateRange {
  total: number;
}

/** Ends `range` at `today`, unless it starts later or `dailyTotals` (ascending) has a later date. */
export function trimFutureDays(range: DateRange, dailyTotals: DatedTotal[], today: string): DateRange {
  const lastPurchaseDate = dailyTotals.at(-1)?.date ?? today;
  const lastDate = lastPurchaseDate > today ? lastPurchaseDate : today;
  return range.from <= lastDate && lastDate < range.to ? { from: range.from, to: lastDate } : range;
}

/** Splits `range` into at most `MAX_BUCKET_COUNT` buckets of equal length. The last one may be shorter. */
export function buildChartBuckets(range: DateRange, dailyTotals: DatedTotal[]): ChartBucket[] {
  const dayCount = differenceInCalendarDays(parseISO(range.to), parseISO(range.from)) + 1;
  const daysPerBucket = Math.ceil(dayCount / MAX_BUCKET_COUNT);
  return Array.from({ length: Math.ceil(dayCount / daysPerBucket) }, (_, index) => {
    const from = addDays(range.from, index * daysPerBucket);
    const to = addDays(range.from, Math.min((index + 1) * daysPerBucket, dayCount) - 1);
    const days = dailyTotals.filter(({ date }) => from <= date && date <= to);
    return { from, to, total: days.reduce((total, day) => total + day.total, 0) };
  });
}
