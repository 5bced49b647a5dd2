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
const MAX_ASCII_CODE = 0x7f;
const MAX_BYTES_PER_CHARACTER = 2;

interface Cp932Character {
  /** Empty when CP932 lacks the character. */
  bytes: number[];
  /** True when decoding `bytes` returns the character, or the variant that replaces it. */
  isReversible: boolean;
}

/** Indexed by UTF-16 code unit. Without a JIT, the library is too slow to convert every row. */
const characterCache: Cp932Character[] = [];

function convertCharacter(codeUnit: number): Cp932Character {
  const original = String.fromCharCode(codeUnit);
  const character = CP932_VARIANTS[original] ?? original;
  const bytes = Encoding.convert([character.charCodeAt(0)], {
    from: 'UNICODE',
    to: 'SJIS',
    fallback: 'ignore',
  });
  const decoded = Encoding.convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' });
  return (characterCache[codeUnit] = { bytes, isReversible: decoded === character });
}

/** True when `text` survives a round trip through CP932, apart from the replacement of variants. */
export function isCp932Encodable(text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    if (!(characterCache[codeUnit] ?? convertCharacter(codeUnit)).isReversible) return false;
  }
  return true;
}

/** Throws for a character that CP932 lacks, where the library's default writes `?`. */
function encodeCp932(text: string): Uint8Array {
  const output = new Uint8Array(text.length * MAX_BYTES_PER_CHARACTER);
  let byteCount = 0;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    if (codeUnit <= MAX_ASCII_CODE) {
      output[byteCount++] = codeUnit;
      continue;
    }
    const { bytes } = characterCache[codeUnit] ?? convertCharacter(codeUnit);
    if (bytes.length === 0)
      throw new Error(`CP932 lacks the code unit 0x${codeUnit.toString(16)} at index ${index}`);
    output[byteCount++] = bytes[0]!;
    if (bytes.length > 1) output[byteCount++] = bytes[1]!;
  }
  return output.slice(0, byteCount);
}

export const CP932: CsvEncoding = { preamble: new Uint8Array(), encodeText: encodeCp932 };
