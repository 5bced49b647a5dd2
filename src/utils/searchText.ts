const KATAKANA_OFFSET = 0x60;

/** Folds width, case, Latin diacritics, hiragana, white space and hyphens. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s\-\u2010-\u2015\u2212・]/g, '')
    .replace(/đ/g, 'd')
    .replace(/[ぁ-ゖ]/g, (hiragana) => String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET))
    .normalize('NFC');
}

/** Builds a search column. A folded term holds no space, so no match spans two values. */
export function buildSearchText(values: (string | null)[]): string {
  return values
    .filter((value): value is string => Boolean(value))
    .map(normalizeSearchText)
    .join(' ');
}
