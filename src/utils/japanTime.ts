/**
 * Business dates are `YYYY-MM-DD` strings in Asia/Tokyo (UTC+9, no daylight saving) and months are `YYYY-MM`.
 * Nothing here depends on Intl or on the phone's time zone or calendar.
 */
const JAPAN_OFFSET_MS = 9 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Both ends are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns `instant` as ISO 8601 in Japan time, such as 2027-02-01T08:30:00+09:00. */
export function toJapanIsoString(instant: Date | string): string {
  const shifted = new Date(new Date(instant).getTime() + JAPAN_OFFSET_MS);
  return `${shifted.toISOString().slice(0, 19)}+09:00`;
}

export function toJapanDate(instant: Date | string): string {
  return toJapanIsoString(instant).slice(0, 10);
}

/** Returns `HH:mm`. */
export function toJapanTime(instant: Date | string): string {
  return toJapanIsoString(instant).slice(11, 16);
}

/** Returns the UTC instant at which `date` starts in Japan. */
export function getDayStart(date: string): string {
  return new Date(Date.parse(date) - JAPAN_OFFSET_MS).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}
