import type { Language } from '../constants/languages';

export function formatInteger(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, language === 'vi' ? '.' : ',');
}

/** Chinese readers take ¥ for yuan, so Chinese names the currency. */
export function formatYen(amount: number, language: Language): string {
  const digits = formatInteger(amount, language);
  if (language === 'zh-Hans') return `${digits}日元`;
  return language === 'vi' ? `${digits} yên` : `¥${digits}`;
}
