import { clamp, endOfDay, lightFormat, parseISO, setHours } from 'date-fns';
import type { DatePickerProps } from '../types';

interface PickerDates {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

/**
 * Native pickers work on instants in the phone's time zone, so each date is parsed as local time.
 * `value` is at noon, where a daylight saving transition cannot move it to another day.
 */
export function toPickerDates(dates: Pick<DatePickerProps, keyof PickerDates>): PickerDates {
  const minimumDate = parseISO(dates.minimumDate);
  const maximumDate = endOfDay(parseISO(dates.maximumDate));
  const value = clamp(setHours(parseISO(dates.value), 12), { start: minimumDate, end: maximumDate });
  return { value, minimumDate, maximumDate };
}

export function formatPickerDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
