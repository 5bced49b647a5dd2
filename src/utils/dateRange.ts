import type { Language } from '../constants/languages';
import { formatDate } from './formatDate';
import { addMonths, getMonth, getMonthRange, type DateRange } from './japanTime';

export const RANGE_PRESETS = ['today', 'thisMonth', 'lastMonth'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  if (preset === 'today') return { from: today, to: today };
  return getMonthRange(addMonths(getMonth(today), preset === 'lastMonth' ? -1 : 0));
}

export function findRangePreset(range: DateRange, today: string): RangePreset | null {
  const matchingPreset = RANGE_PRESETS.find((preset) => {
    const { from, to } = getPresetRange(preset, today);
    return from === range.from && to === range.to;
  });
  return matchingPreset ?? null;
}

export function isInSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** Omits the year when both ends are in the year of `today`. */
export function formatDateRange({ from, to }: DateRange, language: Language, today: string): string {
  const style = isInSameYear(from, today) && isInSameYear(to, today) ? 'short' : 'full';
  const dates = from === to ? [from] : [from, to];
  return dates.map((date) => formatDate(date, language, style)).join(' – ');
}
