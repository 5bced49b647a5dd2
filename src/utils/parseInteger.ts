const CURRENCY_AFFIX_PATTERN = /^(?:[¥\\]|jpy)\s*|\s*(?:円|日元|yên|yen|jpy)$/gi;
const PLAIN_DIGITS_PATTERN = /^\d+$/;
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([,.、 ])\d{3}(?:\1\d{3})*$/;

/** Parses a non-negative integer with optional full-width digits, thousands separators and yen sign. */
export function parseInteger(text: string): number | null {
  const digits = text.normalize('NFKC').trim().replace(CURRENCY_AFFIX_PATTERN, '');
  if (!PLAIN_DIGITS_PATTERN.test(digits) && !GROUPED_DIGITS_PATTERN.test(digits)) return null;
  const value = Number(digits.replace(/\D/g, ''));
  return Number.isSafeInteger(value) ? value : null;
}
