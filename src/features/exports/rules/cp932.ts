import Encoding from 'encoding-japanese';
import type { CsvEncoding } from './csv';

/** Code points that phone keyboards produce, and the code points under which CP932 has the same glyphs. */
const CP932_VARIANTS: Record<string, string> = {
  '\u301c': '\uff5e', // wave dash
  '\u2212': '\uff0d', // minus sign
  '\u00a5': '\uffe5', // yen sign
  '\u2013': '\u2015', // en dash
  '\u2014': '\u2015', // em dash
  '\u2016': '\u2225', // double vertical line
  '\u203e': '\uffe3', // overline
  '\u00a2': '\uffe0', // cent sign
  '\u00a3': '\uffe1', // pound sign
  '\u00ac': '\uffe2', // not sign
  '\u00b7': '\u30fb', // middle dot
};
const VARIANT_PATTERN = new RegExp(`[${Object.keys(CP932_VARIANTS).join('')}]`, 'g');

function replaceVariants(text: string): string {
  return text.replace(VARIANT_PATTERN, (character) => CP932_VARIANTS[character] ?? character);
}

function convertToCp932(text: string, fallback: 'error' | 'ignore'): number[] {
  return Encoding.convert(Encoding.stringToCode(text), { from: 'UNICODE', to: 'SJIS', fallback });
}

/** True when `text` survives a round trip through CP932, apart from the replacement of variants. */
export function isCp932Encodable(text: string): boolean {
  const expectedText = replaceVariants(text);
  const bytes = convertToCp932(expectedText, 'ignore');
  return Encoding.convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' }) === expectedText;
}

/** `encodeText` throws for a character that CP932 lacks, where the library's default writes `?`. */
export const CP932: CsvEncoding = {
  preamble: new Uint8Array(),
  encodeText: (text) => Uint8Array.from(convertToCp932(replaceVariants(text), 'error')),
};
