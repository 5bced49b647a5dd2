import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../constants/languages';
import { toJapanDate, toJapanTime } from './japanTime';

const LOCALES = { ja, en: enUS, 'zh-Hans': zhCN, vi };
const PATTERNS = {
  full: { ja: 'yyyy年M月d日', en: 'MMM d, yyyy', 'zh-Hans': 'yyyy年M月d日', vi: 'dd/MM/yyyy' },
  short: { ja: 'M月d日', en: 'MMM d', 'zh-Hans': 'M月d日', vi: 'dd/MM' },
  weekday: { ja: 'M月d日（E）', en: 'EEE, MMM d', 'zh-Hans': 'M月d日 EEE', vi: 'EEEE, dd/MM' },
  month: { ja: 'yyyy年M月', en: 'MMMM yyyy', 'zh-Hans': 'yyyy年M月', vi: "'Tháng' M/yyyy" },
} satisfies Record<string, Record<Language, string>>;
type DateStyle = keyof typeof PATTERNS;

/** Formats a `YYYY-MM-DD` date, or a `YYYY-MM` month with the `month` style. */
export function formatDate(date: string, language: Language, style: DateStyle = 'full'): string {
  return format(parseISO(date), PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Formats a stored UTC instant in Japan time. */
export function formatDateTime(instant: string, language: Language): string {
  return `${formatDate(toJapanDate(instant), language)} ${toJapanTime(instant)}`;
}
